import { useController } from 'react-hook-form';
import { Button } from '../controls/Button';
import { ChipGroup } from '../controls/Chips';
import { ErrorNote } from '../status/Notes';
import { Input, Labelled } from './Input';

/* Controls bound to a field of a form from `useSchemaForm`. */

// A tap on the next control blurs the field, and an error shown at once would move that control.
const TAP_MS = 250;

export function TextField({ form, name, ...input }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={() => setTimeout(onBlur, TAP_MS)}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

export function ChoiceField({ form, name, label, hint, ...chips }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} value={field.value} onChange={field.onChange} {...chips} />
    </Labelled>
  );
}

/** @param isLong whether a field with an error may be scrolled out of sight */
export function SubmitButton({ form, label, isLong }) {
  const checkAbove = isLong && form.hasFieldErrors && { message: 'Check the marked fields.' };
  return (
    <>
      <ErrorNote error={form.problem ?? checkAbove} />
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
