/** Reads and writes of the listing row alone, for other domains. */
import { getUtcOffsetMinutes } from '../../platform/clock.js';
import { requireFound } from '../../platform/errors.js';
import { indexListings } from '../search/service.js';
import * as queries from './queries.js';

export const addUtcOffset = (context, listing) => ({
  ...listing,
  utcOffsetMinutes: getUtcOffsetMinutes(context, listing.timeZone),
});

/** Returns the row of a listing that `user` owns, or throws NotFoundError. */
export const getOwnedListing = async (context, user, id) => {
  const listing = await queries.findListing(context.db, { id, ownerId: user.id });
  return addUtcOffset(context, requireFound(listing));
};

/** Returns the rows of all listings that `user` owns, oldest first, or of `listingId` alone. */
export const listOwnedListings = async (context, user, listingId) => {
  if (listingId) return [await getOwnedListing(context, user, listingId)];
  const listings = await queries.listOwnedListings(context.db, user.id);
  return listings.map((listing) => addUtcOffset(context, listing));
};

/** Returns the row of a published listing, or throws NotFoundError. */
export const getPublishedListing = async ({ db }, id) =>
  requireFound(await queries.findListing(db, { id, published: true }));

/** Returns the row, locked against other writers until the transaction ends, or throws NotFoundError. */
export const lockListing = async ({ db }, id) =>
  requireFound(await queries.lockListing(db, { id }));

/** Updates the rows that match `conditions`, brings the search index up to date and returns them. */
export const updateAndIndex = async (context, conditions, columns) => {
  const listings = await queries.updateListings(context.db, conditions, columns);
  const ids = listings.map(({ id }) => id);
  await indexListings(context, ids);
  return listings;
};

export const setListingRating = (context, id, { ratingAvg, ratingCount }) =>
  updateAndIndex(context, { id }, { ratingAvg, ratingCount });

export const setListingVerification = (context, id, verification) =>
  updateAndIndex(context, { id }, { verification });

/** Unpublishes a listing so that its owner cannot publish it again. */
export const takeDownListing = (context, id) =>
  updateAndIndex(context, { id }, { published: false, takenDownAt: context.clock.now() });

export const unpublishOwnedListings = (context, ownerId) =>
  updateAndIndex(context, { ownerId }, { published: false });
