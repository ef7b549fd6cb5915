import { getCategoryLabel } from '@chalklane/common/catalogue';
import { getListingLabel, getListingName } from '@chalklane/common/listings/labels';
import { joinCaption } from '@chalklane/common/text';
import { useState } from 'react';
import { useListingScope } from '../../context/ListingScopeContext';
import { Toolbar } from '../layout';
import { ActionSheet } from '../modals/ActionSheet';
import { Chip, ChipGroup, Icon } from '../ui';

const ALL_LISTINGS = { id: null, name: 'All listings' };

/** Selects the listing that provider screens show. It is hidden for a provider with one listing. */
export const ListingSwitcher = ({ allowsAll = false }) => {
  const { listings, listingId, activeListing, selectListing, activateListing } = useListingScope();
  const [isOpen, setIsOpen] = useState(false);
  if (listings.length < 2) return null;

  const selected = allowsAll && !listingId ? ALL_LISTINGS : activeListing;
  const selectedLabel = getListingLabel(selected, listings);
  const actions = (allowsAll ? [ALL_LISTINGS, ...listings] : listings).map((listing) => ({
    id: listing.id,
    title: getListingName(listing),
    subtitle: joinCaption([listing.locality, getCategoryLabel(listing.category)]),
    icon: listing.id ? 'storefront-outline' : 'albums-outline',
    trailing: listing === selected && <Icon name="checkmark" color="primary" />,
    onPress: () => (allowsAll ? selectListing : activateListing)(listing.id),
  }));

  return (
    <Toolbar>
      <ChipGroup>
        <Chip
          icon="storefront-outline"
          trailingIcon="chevron-down"
          label={selectedLabel}
          aria-label={`Switch listing: ${selectedLabel}`}
          onPress={() => setIsOpen(true)}
        />
      </ChipGroup>
      {isOpen && (
        <ActionSheet title="Switch listing" actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </Toolbar>
  );
};
