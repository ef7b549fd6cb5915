import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { useChangeFee } from '../../../hooks/feeWrites';

/**
 * Returns a function that asks with `dialog`, queues `change` for `fee` and shows `successMessage`.
 * It resolves to true if the change was queued.
 */
export const useConfirmedChange = (fee) => {
  const confirmAction = useConfirm();
  const changeFee = useChangeFee();
  const { showToast, showError } = useToast();
  return async ({ dialog, change, successMessage }) => {
    if (!(await confirmAction(dialog))) return false;
    try {
      await changeFee(fee, change);
    } catch (error) {
      showError(error);
      return false;
    }
    showToast(successMessage);
    return true;
  };
};
