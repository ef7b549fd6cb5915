import { useNavigation } from '@react-navigation/native';
import { useConfirm } from '../../../context/DialogContext';
import { useListingScope } from '../../../context/ListingScopeContext';
import { useToast } from '../../../context/ToastContext';
import {
  useDeleteDraft,
  useDuplicateListing,
  usePublishListing,
  useStoredEdits,
  useUnpublishListing,
} from '../../../hooks/listings';

const UNPUBLISH_DIALOG = {
  title: 'Unpublish this listing?',
  message:
    'Learners will no longer find it. Your leads, batches and fees stay, and you can publish it again at any time.',
  confirmLabel: 'Unpublish',
};

const DELETE_DIALOG = {
  title: 'Delete this draft?',
  message: 'This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns the ActionSheet rows that apply to `listing`. */
export const useListingActions = ({ id, status }) => {
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { activateListing } = useListingScope();
  const { showToast, showError } = useToast();
  const storedEdits = useStoredEdits(id);
  const publishListing = usePublishListing();
  const unpublishListing = useUnpublishListing();
  const duplicateListing = useDuplicateListing();
  const deleteDraft = useDeleteDraft();

  const actions = [
    {
      statuses: ['local', 'draft', 'published', 'unpublished', 'taken_down'],
      title: 'Preview',
      icon: 'eye-outline',
      runAction: async () => navigation.navigate('ListingPreview', { listingId: id }),
    },
    {
      statuses: ['published'],
      title: 'Share and promote',
      icon: 'share-social-outline',
      async runAction() {
        await activateListing(id);
        navigation.navigate('Promote');
      },
    },
    {
      statuses: ['draft', 'published', 'unpublished'],
      title: 'Duplicate for another branch',
      subtitle: 'Copies everything but the address',
      icon: 'copy-outline',
      async runAction() {
        const copy = await duplicateListing.mutateAsync(id);
        navigation.navigate('ListingEditor', { listingId: copy.id });
      },
    },
    {
      statuses: ['unpublished'],
      title: 'Publish again',
      icon: 'radio-outline',
      async runAction() {
        await publishListing.mutateAsync(id);
        showToast('Your listing is live again');
      },
    },
    {
      statuses: ['published'],
      title: 'Unpublish',
      icon: 'eye-off-outline',
      tone: 'warning',
      async runAction() {
        if (!(await confirmAction(UNPUBLISH_DIALOG))) return;
        await unpublishListing.mutateAsync(id);
        showToast('Listing unpublished');
      },
    },
    {
      statuses: ['local', 'draft'],
      title: 'Delete draft',
      icon: 'trash-outline',
      tone: 'danger',
      async runAction() {
        if (!(await confirmAction(DELETE_DIALOG))) return;
        if (status === 'draft') await deleteDraft.mutateAsync(id);
        await storedEdits.setValue(null);
        showToast('Draft deleted');
      },
    },
  ];

  return actions
    .filter(({ statuses }) => statuses.includes(status))
    .map(({ statuses, runAction, ...row }) => ({
      ...row,
      onPress: () => runAction().catch(showError),
    }));
};
