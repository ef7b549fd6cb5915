import { joinCaption } from '@chalklane/common/text';

/** Lists `batches` for a SelectField, with each one's locality if they belong to several listings. */
export const listBatchOptions = (batches, listings) => {
  const hasSeveralListings = new Set(batches.map(({ listingId }) => listingId)).size > 1;
  return batches.map(({ id, name, listingId, archived }) => {
    const listing = hasSeveralListings && listings.find((other) => other.id === listingId);
    const listingLabel = listing && (listing.locality ?? listing.name);
    return { value: id, label: joinCaption([name, listingLabel, archived && 'archived']) };
  });
};
