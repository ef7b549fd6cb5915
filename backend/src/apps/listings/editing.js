/** What an owner does to a listing. Each function runs in the request's transaction. */
import { randomUUID } from 'node:crypto';
import { listingChangesSchema } from '@chalklane/common/schemas/listings';
import { ConflictError, requireFound } from '../../platform/errors.js';
import { recomputeOverdueFees } from '../fees/service.js';
import { flagAbusiveText } from '../moderation/service.js';
import { getOwnedUploads } from '../uploads/service.js';
import { handleListingEdit } from '../verification/service.js';
import { resolveChanges } from './changes.js';
import * as queries from './queries.js';
import { updateAndIndex } from './records.js';
import { assertComplete, assertNotTakenDown, getStatus } from './status.js';

/** The children are read after the lock is held, so they include the previous holder's save. */
const lockOwnedListing = async ({ db }, user, id) => {
  requireFound(await queries.lockListing(db, { id, ownerId: user.id }));
  return queries.findListingWithChildren(db, { id });
};

const moderateTexts = (context, listing) =>
  flagAbusiveText(context, {
    targetType: 'listing',
    targetId: listing.id,
    authorId: listing.ownerId,
    text: [
      listing.name,
      listing.about,
      listing.qualifications,
      !listing.addressPrivate && listing.address,
      ...listing.facilities,
      ...new Set(listing.timings.map(({ label }) => label)),
      ...listing.feePlans.map(({ title }) => title),
    ]
      .filter(Boolean)
      .join('\n'),
  });

export const updateListing = async (context, user, id, changes) => {
  const before = await lockOwnedListing(context, user, id);
  const addedPhotoIds = changes.photos?.filter((photoId) => !before.photoIds.includes(photoId));
  if (addedPhotoIds) await getOwnedUploads(context, user, addedPhotoIds, 'photo');
  const { columns, children } = await resolveChanges(context, before, changes);
  const after = {
    ...before,
    ...columns,
    timings: children.timings ?? before.timings,
    feePlans: children.feePlans ?? before.feePlans,
  };
  if (after.published) assertComplete(after);

  await queries.replaceChildren(context.db, id, children);
  await updateAndIndex(context, { id }, columns);
  await handleListingEdit(context, before, after);
  if (after.timeZone !== before.timeZone) await recomputeOverdueFees(context, after);
  if (after.published) await moderateTexts(context, after);
};

/** Creates a draft and returns its id. If `user` already owns `id`, that listing is updated. */
export const createListing = async (context, user, { id = randomUUID(), ...fields }) => {
  await queries.insertListing(context.db, { id, ownerId: user.id, createdAt: context.clock.now() });
  await updateListing(context, user, id, fields);
  return id;
};

export const publishListing = async (context, user, id) => {
  const listing = await lockOwnedListing(context, user, id);
  if (listing.published) return;
  assertNotTakenDown(context, listing);
  assertComplete(listing);
  const now = context.clock.now();
  const firstPublishedAt = listing.firstPublishedAt ?? now;
  await updateAndIndex(context, { id }, { published: true, firstPublishedAt, updatedAt: now });
  await moderateTexts(context, listing);
};

export const unpublishListing = (context, user, id) =>
  updateListing(context, user, id, { published: false });

/** Copies the editable fields, except the address and pin, into a new draft, and returns its id. */
export const duplicateListing = async (context, user, sourceId) => {
  const source = await lockOwnedListing(context, user, sourceId);
  assertNotTakenDown(context, source);
  const { address, lat, lng, country, currency, timeZone, photoIds, ...fields } = source;
  const id = randomUUID();
  // Inserted, not passed as changes, so that the branch's own address presets them again.
  await queries.insertListing(context.db, {
    id,
    ownerId: user.id,
    country,
    currency,
    timeZone,
    createdAt: context.clock.now(),
  });
  const changes = listingChangesSchema.parse({ ...fields, photos: photoIds });
  await updateListing(context, user, id, changes);
  return id;
};

/** Only a draft without batches can be deleted, so no lead, mark or fee is ever lost with one. */
export const deleteDraft = async (context, user, id) => {
  const listing = await lockOwnedListing(context, user, id);
  if (getStatus(listing) !== 'draft') {
    throw new ConflictError('not_a_draft', 'Only a draft can be deleted. Unpublish this instead.');
  }
  if ((await queries.lockAndCountBatches(context.db, id)) > 0) {
    throw new ConflictError(
      'listing_has_batches',
      'This draft has batches, so it can’t be deleted',
    );
  }
  await queries.deleteListing(context.db, id);
};
