import { useFormState } from 'react-hook-form';
import { Button, Notice } from '../ui';
import { createSubmitHandler } from './useSchemaForm';

/** Submits `form`, with a spinner while `onSubmit` runs and its error above the button. */
export const SubmitButton = ({ form, onSubmit, ...buttonProps }) => {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <Button
        loading={isSubmitting}
        onPress={createSubmitHandler(form, onSubmit)}
        {...buttonProps}
      />
    </>
  );
};
