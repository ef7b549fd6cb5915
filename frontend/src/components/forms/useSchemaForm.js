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

/** Returns a press handler that validates `form`, awaits `onSubmit(values)` and shows its error. */
export const createSubmitHandler = (form, onSubmit) =>
  form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error);
    }
  });
