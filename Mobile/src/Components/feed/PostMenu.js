import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useMember } from '../../Context/SessionContext';
import { useChange } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';
import { IconButton } from '../controls/IconButton';
import { ConfirmSheet } from '../layout/ConfirmSheet';

function choiceFor(isHers, { post, what, remove }) {
  if (isHers) {
    return {
      icon: 'trash-can-outline',
      action: `Delete ${what}`,
      message: 'This can’t be undone.',
      send: remove,
      done: 'Deleted',
    };
  }
  return {
    icon: 'account-cancel-outline',
    action: `Block ${post.author.displayName}`,
    message:
      'You won’t see each other’s Looks or comments. She isn’t told, and you can undo it in Account.',
    send: () => feedApi.block(post.author.id),
    done: 'Blocked',
  };
}

/**
 * Deletes a Look or comment of her own, or blocks the author of another's.
 * @param subject the `post`, `what` it is, and how to `remove` it
 */
export function PostMenu({ onGone, tone, ...subject }) {
  const member = useMember();
  const { confirm } = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, send, done, ...wording } = choiceFor(subject.post.author.id === member.id, subject);
  const change = useChange(send, {
    refreshes: ['looks', 'comments'],
    onSuccess() {
      setIsOpen(false);
      confirm(done);
      onGone?.();
    },
  });
  if (member.role !== 'member') return null;

  return (
    <>
      <IconButton
        icon={icon}
        size={20}
        tone={tone}
        label={wording.action}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          {...wording}
          title={`${wording.action}?`}
          kind="danger"
          change={change}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
