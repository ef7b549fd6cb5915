import { countFreeSeats, describeFullBatch } from '@chalklane/common/batches';
import { END_TIME_MESSAGE } from '@chalklane/common/schemas/batches';
import { formatCount } from '@chalklane/common/text';
import { acquireLock } from '../../platform/database.js';
import { ConflictError, requireFound, ValidationError } from '../../platform/errors.js';
import { getOwnedListing, listOwnedListings } from '../listings/service.js';
import * as queries from './batchQueries.js';

const MAX_BATCHES_PER_LISTING = 500;

/**
 * Serializes the roster writes of the provider `user` until the transaction ends. Call it before
 * reading. One lock covers seat counts, student matching and both batches of a transfer.
 */
export const lockRosters = ({ db }, user) => acquireLock(db, `rosters:${user.id}`);

/** Returns the batch's row with `activeCount, listingName, timeZone, currency, country`, or 404. */
export const getOwnedBatch = async ({ db }, user, id) =>
  requireFound(await queries.findOwnedBatch(db, user.id, id));

export const listBatches = async (context, user, listingId) => {
  const listings = await listOwnedListings(context, user, listingId);
  return queries.listBatches(
    context.db,
    listings.map(({ id }) => id),
  );
};

export const assertNotArchived = (batch) => {
  if (batch.archived) {
    throw new ConflictError(
      'batch_archived',
      `${batch.name} is archived. Restore it to add students.`,
    );
  }
};

export const assertFreeSeat = (batch) => {
  assertNotArchived(batch);
  if (countFreeSeats(batch) <= 0) throw new ConflictError('batch_full', describeFullBatch(batch));
};

export const createBatch = async (context, user, fields) => {
  await lockRosters(context, user);
  const listing = await getOwnedListing(context, user, fields.listingId);
  if ((await queries.countBatches(context.db, listing.id)) >= MAX_BATCHES_PER_LISTING) {
    throw new ConflictError(
      'too_many_batches',
      `A listing holds up to ${MAX_BATCHES_PER_LISTING} batches. Restore and rename an archived one.`,
    );
  }
  return queries.insertBatch(context.db, { ...fields, createdAt: context.clock.now() });
};

export const updateBatch = async (context, user, id, changes) => {
  await lockRosters(context, user);
  const batch = { ...(await getOwnedBatch(context, user, id)), ...changes };
  if (batch.start >= batch.end) throw new ValidationError({ end: END_TIME_MESSAGE });
  if (countFreeSeats(batch) < 0) {
    const message = `The capacity can’t be below the ${formatCount(batch.activeCount, 'student')} in this batch`;
    throw new ConflictError('capacity_below_roster', message, { fields: { capacity: message } });
  }
  await queries.updateBatch(context.db, id, changes);
};
