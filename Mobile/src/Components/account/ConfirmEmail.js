import { codeSchema } from '@clothing-rental/rules/schemas/account';
import { useMessages } from '../../Context/MessagesContext';
import { useSession } from '../../Context/SessionContext';
import { useChange } from '../../hooks/data/useServerData';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { accountApi } from '../../services/api/account';
import { Button } from '../controls/Button';
import { SubmitButton } from '../forms/Fields';
import { Card } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { ErrorNote } from '../status/Notes';
import { CodeField } from './CredentialFields';

/** Takes the code that was mailed to `address`. */
export function ConfirmEmail({ address, onConfirmed }) {
  const { member, confirmEmail, cancelEmailChange } = useSession();
  const { confirm } = useMessages();
  const form = useSchemaForm(codeSchema, { code: '' }, async (typed) => {
    await confirmEmail(typed);
    onConfirmed();
  });
  const resend = useChange(accountApi.mailConfirmCode, {
    onSuccess: () => confirm('A new code is on its way'),
  });
  const cancel = useChange(cancelEmailChange);

  return (
    <Card>
      <Text variant="small" tone="secondary">
        Enter the code that we sent to
      </Text>
      <Text variant="name">{address}</Text>
      <CodeField form={form} enterKeyHint="done" onSubmitEditing={() => form.submit()} />
      <SubmitButton form={form} label="Confirm email" />
      <ErrorNote error={resend.error ?? cancel.error} />
      <Button
        kind="text"
        label="Send another code"
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
      {member.pendingEmail && (
        <Button
          kind="text"
          label={`Keep ${member.email}`}
          isBusy={cancel.isPending}
          onPress={() => cancel.mutate()}
        />
      )}
    </Card>
  );
}
