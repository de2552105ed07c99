import { signInSchema, signUpSchema } from '@clothing-rental/rules/schemas/account';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { Button } from '../controls/Button';
import { SubmitButton, TextField } from '../forms/Fields';
import { EmailField, PasswordField } from './CredentialFields';

/** @param onForgot gets the email that the user has typed so far */
export function CredentialsForm({ isNew, email, onForgot }) {
  const { signUp, signIn } = useSession();
  const blank = { displayName: '', email, password: '' };
  const form = useSchemaForm(isNew ? signUpSchema : signInSchema, blank, isNew ? signUp : signIn);

  return (
    <>
      {isNew && (
        <TextField
          form={form}
          name="displayName"
          label="Name"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <EmailField
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} name="password" label="Password" isNew={isNew} />
      <SubmitButton form={form} label={isNew ? 'Create account' : 'Sign in'} />
      {!isNew && (
        <Button
          kind="text"
          label="Forgot your password?"
          onPress={() => onForgot(form.getValues('email'))}
        />
      )}
    </>
  );
}
