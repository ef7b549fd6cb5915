import { useConfirm } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';

/**
 * Returns `requestDeletion(reviewId)`, which asks, runs `mutation` and reports the outcome in a
 * toast. It resolves to true if the `noun` ("review" or "reply") was deleted.
 */
export const useConfirmedDeletion = (noun, mutation) => {
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  return async (reviewId) => {
    const isConfirmed = await confirmAction({
      title: `Delete your ${noun}?`,
      message: 'It will be removed from the listing. You can write a new one later.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await mutation.mutateAsync(reviewId);
      showToast(`Your ${noun} is deleted`);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
};
