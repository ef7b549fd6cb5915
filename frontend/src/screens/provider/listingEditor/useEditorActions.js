import { listInvalidFields } from '@chalklane/common/listings/formChanges';
import { listMissingFields, UNPLACED_ADDRESS_MESSAGE } from '@chalklane/common/listings/publishing';
import { listVerifiedFieldChanges } from '@chalklane/common/verification';
import { useState } from 'react';
import { useConfirm } from '../../../context/DialogContext';
import { useToast } from '../../../context/ToastContext';
import { usePublishListing } from '../../../hooks/listings';

const BADGE_DIALOG = {
  title: 'Your verified badge will be hidden',
  message:
    'You changed the name, address or pin, so we need to check this listing again. The badge returns once it is approved.',
  confirmLabel: 'Save anyway',
  cancelLabel: 'Keep editing',
};

const PENDING_PHOTOS_ISSUE = { field: 'photos', message: 'Some photos haven’t been uploaded yet' };

const toVerifiedFields = ({ name, address, lat, lng }) => ({
  name,
  address,
  pinLat: lat,
  pinLng: lng,
});

/** In the editor, an address has no point until the provider has chosen one of its matches. */
const rewordIssue = (issue) =>
  issue.message === UNPLACED_ADDRESS_MESSAGE
    ? { ...issue, message: 'Choose the place that matches your address' }
    : issue;

/** Save and Publish. `issues` lists what stopped the last attempt, each as `{field, message}`. */
export const useEditorActions = ({ listingId, listing, editor, hasPendingPhotos }) => {
  const confirmAction = useConfirm();
  const { showToast, showError } = useToast();
  const publishMutation = usePublishListing();
  const [issues, setIssues] = useState([]);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const confirmBadgeLoss = () =>
    !listing?.verified ||
    listVerifiedFieldChanges(toVerifiedFields(listing), toVerifiedFields(editor.fields)).length ===
      0 ||
    confirmAction(BADGE_DIALOG);

  const submitForm = async ({ mustBeComplete, sendRequests }) => {
    editor.form.trigger();
    const currentIssues = [
      ...(mustBeComplete ? listMissingFields(editor.fields).map(rewordIssue) : []),
      ...listInvalidFields(editor.form.getValues()),
      ...(hasPendingPhotos ? [PENDING_PHOTOS_ISSUE] : []),
    ];
    setIssues(currentIssues);
    if (currentIssues.length > 0 || !(await confirmBadgeLoss())) return;
    setIsSubmitting(true);
    await sendRequests().catch(showError);
    setIsSubmitting(false);
  };

  const saveListing = () =>
    submitForm({
      mustBeComplete: listing.published,
      async sendRequests() {
        await editor.saveEdits();
        showToast(listing.published ? 'Your changes are live' : 'Changes saved');
      },
    });

  const publishListing = () =>
    submitForm({
      mustBeComplete: true,
      async sendRequests() {
        await editor.saveEdits({ isWhole: true });
        await publishMutation.mutateAsync(listingId);
      },
    });

  return {
    issues,
    isSubmitting,
    hasPublished: publishMutation.isSuccess,
    clearIssues: () => setIssues([]),
    saveListing,
    publishListing,
  };
};
