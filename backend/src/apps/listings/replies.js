/** Builds the Listing that the API returns, which depends on who reads it. */
import { getPublicAddress } from '@chalklane/common/listings/privacy';
import { NotFoundError, requireFound } from '../../platform/errors.js';
import { hasFeeRecords } from '../fees/service.js';
import { getThumbnailUrl, getUploadUrl } from '../uploads/service.js';
import * as queries from './queries.js';
import { addUtcOffset } from './records.js';
import { getStatus } from './status.js';

const buildSharedFields = (context, listing) => {
  const { pinLat, pinLng, photoIds, explicitFields, ...fields } = listing;
  return {
    ...fields,
    photos: photoIds.map((id) => getUploadUrl(context, id)),
    coverUrl: photoIds.length > 0 ? getThumbnailUrl(context, photoIds[0]) : null,
    status: getStatus(listing),
    verified: listing.verification === 'verified',
    publicUrl: `${context.settings.publicUrl}/l/${listing.id}`,
  };
};

const buildOwnerReply = (context, listing) => ({
  ...buildSharedFields(context, listing),
  lat: listing.pinLat,
  lng: listing.pinLng,
});

const buildPublicReply = (context, listing, user) => ({
  ...buildSharedFields(context, listing),
  address: getPublicAddress(listing),
  placeId: listing.addressPrivate ? null : listing.placeId,
  contactPhone: user ? listing.contactPhone : null,
});

/** Returns the Listing as `user` (null for a guest) may see it. Admins also see unpublished ones. */
export const getListing = async (context, user, id) => {
  const listing = requireFound(await queries.findListingWithChildren(context.db, { id }));
  if (user && user.id === listing.ownerId) return buildOwnerReply(context, listing);
  if (!listing.published && user?.role !== 'admin') throw new NotFoundError();
  return buildPublicReply(context, listing, user);
};

export const getEditableListing = async (context, user, id) => {
  const listing = await queries.findListingWithChildren(context.db, { id, ownerId: user.id });
  return {
    ...buildOwnerReply(context, requireFound(listing)),
    currencyLocked: await hasFeeRecords(context, id),
  };
};

export const listOwnerReplies = async (context, user) => {
  const listings = await queries.listOwnedListingsWithChildren(context.db, user.id);
  return listings.map((listing) => addUtcOffset(context, buildOwnerReply(context, listing)));
};
