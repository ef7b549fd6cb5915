import { getUtcOffsetMinutes } from '../../platform/clock.js';
import { requireFound } from '../../platform/errors.js';
import * as queries from './queries.js';

const addUtcOffset = (context, listing) => ({
  ...listing,
  utcOffsetMinutes: getUtcOffsetMinutes(context, listing.timeZone),
});

/** Returns the row of a listing that `user` owns, or throws NotFoundError. */
export const getOwnedListing = async (context, user, id) =>
  addUtcOffset(context, requireFound(await queries.findOwnedListing(context.db, user.id, id)));

/** Returns the rows of all listings that `user` owns, oldest first, or of `listingId` alone. */
export const listOwnedListings = async (context, user, listingId) => {
  if (listingId) return [await getOwnedListing(context, user, listingId)];
  const listings = await queries.listOwnedListings(context.db, user.id);
  return listings.map((listing) => addUtcOffset(context, listing));
};
