import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useConfirm } from '../../context/DialogContext';

export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you changed here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** False during a submit, so that the submit handler can navigate away. */
export const useHasUnsavedChanges = (form) => {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return isDirty && !isSubmitting;
};

/** Asks before the screen is left, by any means, while `hasUnsavedChanges` is true. */
export const useUnsavedChangesGuard = (hasUnsavedChanges, onDiscard) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!(await confirmAction(DISCARD_DIALOG))) return;
    navigation.dispatch(data.action);
    onDiscard?.();
  });
};
