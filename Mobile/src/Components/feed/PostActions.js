import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useMember } from '../../Context/SessionContext';
import { useChange } from '../../hooks/data/useServerData';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Column } from '../layout/Boxes';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';
import { ErrorNote } from '../status/Notes';
import { lookChoices } from './postChoices';

/** The state of a sheet that asks before one of `postChoices`, and the `change` that takes it. */
function useChoiceSheet(onDone) {
  const { confirm } = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const change = useChange((choice) => choice.send(), {
    refreshes: queryKeys.afterPostAction,
    onSuccess(_reply, choice) {
      setIsOpen(false);
      confirm(choice.done);
      onDone?.();
    },
  });

  function close() {
    change.reset();
    setIsOpen(false);
  }
  return { isOpen, open: () => setIsOpen(true), close, change };
}

/** Asks before acting on a post. It is an icon, unless `buttonLabel` makes it a button. */
export function PostAction({ choice, tone, buttonLabel, onDone }) {
  const { isOpen, open, close, change } = useChoiceSheet(onDone);
  const { icon, action, message } = choice;
  return (
    <>
      {buttonLabel ? (
        <Button kind="danger" small grow label={buttonLabel} onPress={open} />
      ) : (
        <IconButton icon={icon} size={20} tone={tone} label={action} onPress={open} />
      )}
      {isOpen && (
        <ConfirmSheet
          title={`${action}?`}
          message={message}
          action={action}
          kind="danger"
          change={change}
          input={choice}
          onClose={close}
        />
      )}
    </>
  );
}

function ChoiceMenu({ title, choices }) {
  const { isOpen, open, close, change } = useChoiceSheet();
  return (
    <>
      <IconButton icon="dots-horizontal" size={20} label={`Options: ${title}`} onPress={open} />
      {isOpen && (
        <Sheet
          title={title}
          isBusy={change.isPending}
          onClose={close}
          footer={change.error && <ErrorNote error={change.error} />}
        >
          {choices.map((choice) => {
            const isSending = change.isPending && change.variables.icon === choice.icon;
            return (
              <Column key={choice.icon} gap={6}>
                <Button
                  kind="danger"
                  icon={choice.icon}
                  label={choice.action}
                  isBusy={isSending}
                  disabled={change.isPending && !isSending}
                  onPress={() => change.mutate(choice)}
                />
                <Text variant="small" tone="secondary">
                  {choice.message}
                </Text>
              </Column>
            );
          })}
        </Sheet>
      )}
    </>
  );
}

/** A byline has room for one icon, so several choices share a sheet. */
export function BylineActions({ title, choices }) {
  if (choices.length === 0) return null;
  if (choices.length === 1) return <PostAction choice={choices[0]} />;
  return <ChoiceMenu title={title} choices={choices} />;
}

export function LookActions({ look, onDone }) {
  return lookChoices(useMember(), look).map((choice) => (
    <PostAction key={choice.icon} choice={choice} tone="onHeader" onDone={onDone} />
  ));
}
