import { listMissingFields } from '@chalklane/common/listings/publishing';
import { ConflictError } from '../../platform/errors.js';

/** A draft is a listing that has never been published. */
export const getStatus = ({ published, firstPublishedAt, takenDownAt }) => {
  if (published) return 'published';
  if (takenDownAt) return 'taken_down';
  return firstPublishedAt ? 'unpublished' : 'draft';
};

/** @throws {ConflictError} naming every field that `listing` lacks to be published */
export const assertComplete = (listing) => {
  const missingFields = listMissingFields(listing);
  if (missingFields.length === 0) return;
  const fields = Object.fromEntries(missingFields.map(({ field, message }) => [field, message]));
  throw new ConflictError('listing_incomplete', Object.values(fields).join('. '), { fields });
};

export const assertNotTakenDown = ({ settings }, listing) => {
  if (!listing.takenDownAt) return;
  throw new ConflictError(
    'listing_taken_down',
    `Chalklane took this listing down. Write to ${settings.contactEmail} to have it reviewed.`,
  );
};
