import { getDateAtOffset, shiftDate } from '@chalklane/common/dates';
import { getUtcOffsetMinutes } from '../../platform/clock.js';
import { requireFound } from '../../platform/errors.js';
import { listBatchEntries } from './calendarQueries.js';
import * as queries from './scheduleQueries.js';

/** Returns the range that holds the current date of every time zone. */
export const getTodayRange = ({ clock }) => {
  const utcToday = getDateAtOffset(0, clock.now());
  return { from: shiftDate(utcToday, -1), to: shiftDate(utcToday, 1) };
};

/** Adds the listing's `utcOffsetMinutes`, and `today` and `createdOn` in its zone, to batch rows. */
export const addLocalDates = (context, batches) =>
  batches.map((batch) => {
    const utcOffsetMinutes = getUtcOffsetMinutes(context, batch.timeZone);
    return {
      ...batch,
      utcOffsetMinutes,
      today: getDateAtOffset(utcOffsetMinutes, context.clock.now()),
      createdOn: getDateAtOffset(utcOffsetMinutes, new Date(batch.createdAt)),
    };
  });

/** Adds the `calendarEntries` that overlap `range` to batch rows, in one query. */
export const addCalendarEntries = async ({ db }, batches, range) => {
  const entriesByBatch = new Map(batches.map(({ batchId }) => [batchId, []]));
  for (const entry of await listBatchEntries(db, [...entriesByBatch.keys()], range)) {
    entriesByBatch.get(entry.targetBatchId).push(entry);
  }
  return batches.map((batch) => ({ ...batch, calendarEntries: entriesByBatch.get(batch.batchId) }));
};

/** Returns a batch of `user` with its local dates, or throws NotFoundError. */
export const getOwnedSchedule = async (context, user, batchId) => {
  const batch = requireFound(await queries.findOwnedSchedule(context.db, user.id, batchId));
  return addLocalDates(context, [batch])[0];
};

/** Returns an enrolment, with its batch, to its provider or linked learner, or throws NotFoundError. */
export const getVisibleEnrolment = async (context, user, enrolmentId) => {
  const row = requireFound(await queries.findVisibleEnrolment(context.db, user.id, enrolmentId));
  return addLocalDates(context, [row])[0];
};

/** Lists the unarchived batches of `listings` with their local dates, by name. */
export const listActiveSchedules = async (context, listings) => {
  const listingIds = listings.map(({ id }) => id);
  return addLocalDates(context, await queries.listActiveSchedules(context.db, listingIds));
};
