import { buildQuickReplies } from '@chalklane/common/leads/replies';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { usePublicListing } from '../../../hooks/publicListings';

/** Offers replies built from the lead's listing. `onSelect(text)` receives the chosen one. */
export const QuickRepliesSheet = ({ lead, onSelect, onClose }) => {
  const { data: listing } = usePublicListing(lead.listingId);
  const actions = buildQuickReplies(lead, listing).map(({ icon, title, text }) => ({
    icon,
    title,
    subtitle: text,
    onPress: () => onSelect(text),
  }));
  return <ActionSheet title="Quick replies" actions={actions} onClose={onClose} />;
};
