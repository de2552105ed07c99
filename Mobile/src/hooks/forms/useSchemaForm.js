import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useMessages } from '../../Context/MessagesContext';

function useMountedCheck() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return () => isMounted.current;
}

/**
 * A form checked by one of the schemas that the server also uses. `submit` calls `save` with the
 * parsed values; the server's errors land beside their fields, or else in `problem`.
 * @param options.followsValues takes up `defaultValues` again whenever they change
 */
export function useSchemaForm(schema, defaultValues, save, { followsValues } = {}) {
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues,
    values: followsValues ? defaultValues : undefined,
  });
  const { errors, isSubmitting, isDirty, submitCount } = form.formState;

  // Welcome has no message bar.
  const showError = useMessages()?.showError;
  const isMounted = useMountedCheck();

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch (error) {
      if (!isMounted()) showError?.({ message: `Your changes weren’t saved. ${error.message}` });
      const fields = Object.entries(error.details?.fields ?? {});
      const shown = fields.filter(([name]) => form.getValues(name) !== undefined);
      for (const [name, message] of shown) form.setError(name, { message });
      if (shown.length === 0) form.setError('root', { message: error.message });
    }
  });

  const hasFieldErrors = submitCount > 0 && Object.keys(errors).some((name) => name !== 'root');
  return { ...form, submit, isSubmitting, isDirty, hasFieldErrors, problem: errors.root };
}
