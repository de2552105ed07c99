import { Button } from '../controls/Button';
import { ErrorNote } from '../status/Notes';
import { Sheet } from './Sheet';
import { Text } from './Text';

/**
 * Asks before a change, and shows its progress and failure.
 * @param change a mutation from `useChange`, run with `input`
 */
export function ConfirmSheet({ change, input, action, kind, disabled, message, ...sheet }) {
  function close() {
    change.reset();
    sheet.onClose();
  }

  return (
    <Sheet
      title={sheet.title}
      onClose={close}
      isBusy={change.isPending}
      footer={
        <>
          <ErrorNote error={change.error} />
          <Button
            label={action}
            kind={kind}
            disabled={disabled}
            isBusy={change.isPending}
            onPress={() => change.mutate(input)}
          />
        </>
      }
    >
      {message && <Text>{message}</Text>}
      {sheet.children}
    </Sheet>
  );
}
