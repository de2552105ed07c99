import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useMember } from '../../Context/SessionContext';
import { useChange } from '../../hooks/data/useServerData';
import { feedApi } from '../../services/api/feed';
import { staffApi } from '../../services/api/staff';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { ConfirmSheet } from '../layout/ConfirmSheet';

const deleting = (what, send) => ({
  icon: 'trash-can-outline',
  action: `Delete ${what}`,
  message: 'This can’t be undone.',
  done: 'Deleted',
  send,
});

const blocking = (author) => ({
  icon: 'account-cancel-outline',
  action: `Block ${author.displayName}`,
  message:
    'You won’t see each other’s Looks, comments or reviews. She isn’t told, and you can undo it in Account.',
  done: 'Blocked',
  send: () => feedApi.block(author.id),
});

const reporting = (look) => ({
  icon: 'flag-outline',
  action: 'Report Look',
  message:
    'Report a Look that is unkind, unsafe or spam. Its author isn’t told who did. After three reports it is hidden until our staff have looked at it.',
  done: 'Reported. Thank you',
  send: () => feedApi.report(look.id),
});

export const removing = (look) => ({
  icon: 'eye-off-outline',
  action: 'Remove Look',
  message: 'It leaves the feed, its photos are deleted, and she is told. This can’t be undone.',
  done: 'Look removed',
  send: () => staffApi.moderate(look.id, 'removed'),
});

/** Asks before acting on a post. It is an icon, unless `buttonLabel` makes it a button. */
export function PostAction({ icon, tone, buttonLabel, send, done, onDone, ...wording }) {
  const { confirm } = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  const change = useChange(send, {
    refreshes: ['looks', 'comments', 'reviews', 'staff'],
    onSuccess() {
      setIsOpen(false);
      confirm(done);
      onDone?.();
    },
  });

  return (
    <>
      {buttonLabel ? (
        <Button kind="danger" small grow label={buttonLabel} onPress={open} />
      ) : (
        <IconButton icon={icon} size={20} tone={tone} label={wording.action} onPress={open} />
      )}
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

function choicesFor(look, viewer) {
  if (viewer.role === 'stylist') return [];
  if (viewer.role === 'ops') return [removing(look)];
  if (look.author.id === viewer.id) return [deleting('Look', () => feedApi.deleteLook(look.id))];
  return [reporting(look), blocking(look.author)];
}

export function LookActions({ look, onDone }) {
  return choicesFor(look, useMember()).map((choice) => (
    <PostAction key={choice.icon} tone="onHeader" onDone={onDone} {...choice} />
  ));
}

export function CommentAction({ comment }) {
  const viewer = useMember();
  if (viewer.role !== 'member') return null;
  if (comment.author.id !== viewer.id) return <BlockAction author={comment.author} />;
  return <PostAction {...deleting('comment', () => feedApi.deleteComment(comment))} />;
}

export function BlockAction({ author }) {
  return <PostAction {...blocking(author)} />;
}
