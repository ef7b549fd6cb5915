import { getListingLabel } from '@chalklane/common/listings/labels';
import { joinCaption } from '@chalklane/common/text';

/** Lists `batches` for a SelectField, with each one's listing if they belong to several. */
export const listBatchOptions = (batches, listings) => {
  const hasSeveralListings = new Set(batches.map(({ listingId }) => listingId)).size > 1;
  return batches.map(({ id, name, listingId, archived }) => {
    const listing = hasSeveralListings && listings.find((other) => other.id === listingId);
    const listingLabel = listing && getListingLabel(listing, listings);
    return { value: id, label: joinCaption([name, listingLabel, archived && 'archived']) };
  });
};
