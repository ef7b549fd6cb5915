import { useConfirm } from '../../context/DialogContext';
import { Sheet } from '../modals/Sheet';
import { SubmitButton } from './SubmitButton';
import { DISCARD_DIALOG, useHasUnsavedChanges } from './unsavedChanges';

/** A sheet that is one form. It closes after `onSubmit(values)` resolves to anything but false. */
export const FormSheet = ({
  form,
  submitLabel = 'Save',
  submitVariant,
  onSubmit,
  onClose,
  ...sheetProps
}) => {
  const confirmAction = useConfirm();
  const hasUnsavedChanges = useHasUnsavedChanges(form);

  const requestClose = async () => {
    if (!hasUnsavedChanges || (await confirmAction(DISCARD_DIALOG))) onClose();
  };

  const submitAndClose = async (values) => {
    if ((await onSubmit(values)) !== false) onClose();
  };

  return (
    <Sheet
      onClose={requestClose}
      footer={
        <SubmitButton
          form={form}
          title={submitLabel}
          variant={submitVariant}
          onSubmit={submitAndClose}
        />
      }
      {...sheetProps}
    />
  );
};
