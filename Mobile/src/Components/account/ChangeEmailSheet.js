import { emailChangeSchema } from '@clothing-rental/rules/schemas/account';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { SubmitButton } from '../forms/Fields';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';
import { EmailField, PasswordField } from './CredentialFields';

/** @param email what the field starts with, so that a slip can be corrected in place */
export function ChangeEmailSheet({ email, onClose }) {
  const { member, changeEmail } = useSession();
  const form = useSchemaForm(emailChangeSchema, { email, password: '' }, async (change) => {
    await changeEmail(change);
    onClose();
  });

  return (
    <Sheet
      title="Change your email"
      isBusy={form.isSubmitting}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Send a code" />}
    >
      <Text variant="small" tone="secondary">
        {`You sign in with ${member.email} until the new address is confirmed.`}
      </Text>
      <EmailField
        form={form}
        label="New email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} name="password" label="Password" />
    </Sheet>
  );
}
