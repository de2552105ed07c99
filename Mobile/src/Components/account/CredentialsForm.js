import { signInSchema, signUpSchema } from '@clothing-rental/rules/schemas/account';
import { useState } from 'react';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { IconButton } from '../controls/IconButton';
import { SubmitButton, TextField } from '../forms/Fields';

const BLANK = { displayName: '', email: '', password: '' };
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export function CredentialsForm({ isNew }) {
  const { signUp, signIn } = useSession();
  const [showsPassword, setShowsPassword] = useState(false);
  const form = useSchemaForm(isNew ? signUpSchema : signInSchema, BLANK, isNew ? signUp : signIn);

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
      <TextField
        {...AS_TYPED}
        form={form}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...AS_TYPED}
        form={form}
        name="password"
        label="Password"
        placeholder={isNew ? 'At least 8 characters' : undefined}
        secureTextEntry={!showsPassword}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={() => form.submit()}
        trailing={
          <IconButton
            icon={showsPassword ? 'eye-off-outline' : 'eye-outline'}
            label={showsPassword ? 'Hide password' : 'Show password'}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      <SubmitButton form={form} label={isNew ? 'Create account' : 'Sign in'} />
    </>
  );
}
