import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A react-hook-form form that is validated by `schema`, the same zod schema as the route's. */
export const useSchemaForm = (schema, defaultValues) =>
  useForm({ resolver: zodResolver(schema), defaultValues });

/** Shows the server's field messages under their fields, and any other error above the button. */
const showSubmitError = (form, error) => {
  const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
    ([name]) => form.getValues(name) !== undefined,
  );
  for (const [name, message] of fieldErrors)
    form.setError(name, { message }, { shouldFocus: true });
  if (fieldErrors.length === 0) form.setError('root', { message: error.message });
};

// The second press of a double tap can arrive before the button has rendered as disabled.
const submittingControls = new WeakSet();

/** Returns a press handler that validates `form`, awaits `onSubmit(values)` and shows its error. */
export const createSubmitHandler = (form, onSubmit) => {
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error);
    }
  });
  return async () => {
    if (submittingControls.has(form.control)) return;
    submittingControls.add(form.control);
    await submitForm().finally(() => submittingControls.delete(form.control));
  };
};
