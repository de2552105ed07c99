import { useState } from 'react';
import { IconButton } from '../controls/IconButton';
import { TextField } from '../forms/Fields';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

export function EmailField(field) {
  return (
    <TextField
      {...AS_TYPED}
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      {...field}
    />
  );
}

export function CodeField(field) {
  return (
    <TextField
      name="code"
      label="Code"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...field}
    />
  );
}

/** @param isNew whether the user is choosing it, and not recalling it */
export function PasswordField({ isNew, ...field }) {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      {...AS_TYPED}
      placeholder={isNew ? 'At least 8 characters' : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      onSubmitEditing={() => field.form.submit()}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={`${isShown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
