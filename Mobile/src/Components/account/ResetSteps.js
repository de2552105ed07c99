import {
  emailSchema,
  passwordResetSchema,
  RESET_CODE_MINUTES,
} from '@clothing-rental/rules/schemas/account';
import { useState } from 'react';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { accountApi } from '../../services/api/account';
import { pendingReset } from '../../services/pendingReset';
import { Button } from '../controls/Button';
import { SubmitButton } from '../forms/Fields';
import { Text } from '../layout/Text';
import { CodeField, EmailField, PasswordField } from './CredentialFields';

function AskForCode({ email, onStep }) {
  const form = useSchemaForm(emailSchema, { email }, async (request) => {
    await accountApi.mailResetCode(request);
    await pendingReset.remember(request.email);
    onStep({ name: 'sent', email: request.email });
  });
  return (
    <>
      <Text variant="small">We’ll email you a code with which to choose a new one.</Text>
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={() => form.submit()} />
      <SubmitButton form={form} label="Email me a code" />
      <Button
        kind="text"
        label="I already have a code"
        onPress={() => onStep({ name: 'hasCode', email: form.getValues('email') })}
      />
    </>
  );
}

function UseCode({ email, wasSent, onStep }) {
  const { resetPassword } = useSession();
  const form = useSchemaForm(
    passwordResetSchema,
    { email, code: '', password: '' },
    async (reset) => {
      await resetPassword(reset);
      await pendingReset.forget();
    },
  );
  return (
    <>
      {wasSent ? (
        <Text variant="small" role="status">
          {`If you have confirmed ${email}, a code is on its way. It works for ${RESET_CODE_MINUTES} minutes. If none comes, contact us and we’ll give you one.`}
        </Text>
      ) : (
        <EmailField form={form} enterKeyHint="next" onSubmitEditing={() => form.setFocus('code')} />
      )}
      <CodeField form={form} />
      <PasswordField form={form} name="password" label="New password" isNew />
      <SubmitButton form={form} label="Save and sign in" />
      <Button
        kind="text"
        label="Send another code"
        onPress={() => onStep({ name: 'ask', email: form.getValues('email') })}
      />
    </>
  );
}

/** @param start the step to open on: its `name` ('ask', 'sent' or 'hasCode') and an `email` */
export function ResetSteps({ start, onCancel }) {
  const [{ name, email }, setStep] = useState(start);

  function cancel() {
    pendingReset.forget();
    onCancel();
  }

  return (
    <>
      <Text variant="title" role="heading">
        Reset your password
      </Text>
      {name === 'ask' ? (
        <AskForCode email={email} onStep={setStep} />
      ) : (
        <UseCode email={email} wasSent={name === 'sent'} onStep={setStep} />
      )}
      <Button kind="text" label="Back to sign in" onPress={cancel} />
    </>
  );
}
