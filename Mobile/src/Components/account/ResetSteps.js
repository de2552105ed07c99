import {
  passwordResetSchema,
  RESET_CODE_MINUTES,
  resetRequestSchema,
} from '@clothing-rental/rules/schemas/account';
import { useState } from 'react';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { accountApi } from '../../services/api/account';
import { Button } from '../controls/Button';
import { SubmitButton, TextField } from '../forms/Fields';
import { Text } from '../layout/Text';
import { EmailField, PasswordField } from './CredentialFields';

function AskForCode({ email, onSent }) {
  const form = useSchemaForm(resetRequestSchema, { email }, async (request) => {
    await accountApi.mailResetCode(request);
    onSent(request.email);
  });
  return (
    <>
      <Text variant="small">We’ll email you a code with which to choose a new one.</Text>
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={() => form.submit()} />
      <SubmitButton form={form} label="Email me a code" />
    </>
  );
}

function UseCode({ email, onResend }) {
  const { resetPassword } = useSession();
  const form = useSchemaForm(passwordResetSchema, { email, code: '', password: '' }, resetPassword);
  return (
    <>
      <Text variant="small" role="status">
        {`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_MINUTES} minutes.`}
      </Text>
      <TextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField form={form} name="password" label="New password" isNew />
      <SubmitButton form={form} label="Save and sign in" />
      <Button kind="text" label="Send another code" onPress={onResend} />
    </>
  );
}

export function ResetSteps({ email: typedEmail, onCancel }) {
  const [{ email, isSent }, setStep] = useState({ email: typedEmail, isSent: false });
  return (
    <>
      <Text variant="title" role="heading">
        Reset your password
      </Text>
      {isSent ? (
        <UseCode email={email} onResend={() => setStep({ email, isSent: false })} />
      ) : (
        <AskForCode email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
      )}
      <Button kind="text" label="Back to sign in" onPress={onCancel} />
    </>
  );
}
