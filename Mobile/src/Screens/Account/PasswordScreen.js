import { passwordChangeSchema } from '@clothing-rental/rules/schemas/account';
import { PasswordField } from '../../Components/account/CredentialFields';
import { SubmitButton } from '../../Components/forms/Fields';
import { Card } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { useFinish } from '../../hooks/forms/useFinish';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { accountApi } from '../../services/api/account';

const BLANK = { currentPassword: '', newPassword: '' };

export function PasswordScreen() {
  const finish = useFinish();
  const form = useSchemaForm(passwordChangeSchema, BLANK, async (passwords) => {
    await accountApi.changePassword(passwords);
    finish('Password changed');
  });

  return (
    <Page title="Change password" footer={<SubmitButton form={form} label="Save" />}>
      <Scroll>
        <Text tone="secondary">A new password signs you out on your other devices.</Text>
        <Card>
          <PasswordField
            form={form}
            name="currentPassword"
            label="Current password"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <PasswordField form={form} name="newPassword" label="New password" isNew />
        </Card>
      </Scroll>
    </Page>
  );
}
