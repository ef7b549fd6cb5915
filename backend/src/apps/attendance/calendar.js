import { formatDateRange, getDayPlan } from '@chalklane/common/attendance/schedule';
import { formatCount } from '@chalklane/common/text';
import { ConflictError, requireFound } from '../../platform/errors.js';
import { getOwnedListing } from '../listings/service.js';
import * as queries from './calendarQueries.js';
import { announceClassChange } from './classChanges.js';
import { retractHoliday } from './holidayNotices.js';
import { lockAttendance } from './lock.js';
import { listCoveredMarks } from './markQueries.js';
import { clearMarks } from './marks.js';
import { addCalendarEntries, getOwnedSchedule, getVisibleEnrolment } from './schedules.js';

const MAX_LISTED_HOLIDAYS = 500;

const OVERLAP_MESSAGES = {
  holiday: (other) => `These days overlap “${other.note}” (${formatDateRange(other)})`,
  leave: (other) => `This student already has leave on ${formatDateRange(other)}`,
  cancellation: () => 'This class is already cancelled',
  extra: () => 'There is already an extra class on this day',
};

/** Converts a request into a row, or throws NotFoundError if its target is not `user`'s. */
const buildEntry = async (context, user, request) => {
  const { kind, date, from = date, to = date, start, end, note } = request;
  const entry = { kind, from, to, start, end, note, batchId: null, studentId: null };
  if (kind === 'holiday') {
    return { ...entry, listingId: (await getOwnedListing(context, user, request.listingId)).id };
  }
  if (kind === 'leave') {
    const { listingId, studentId } = await getVisibleEnrolment(context, user, request.enrolmentId);
    return { ...entry, listingId, studentId };
  }
  const { listingId, batchId } = await getOwnedSchedule(context, user, request.batchId);
  return { ...entry, listingId, batchId };
};

const assertNoOverlap = async ({ db }, entry) => {
  const other = await queries.findOverlappingEntry(db, entry);
  if (other) throw new ConflictError('overlapping_entry', OVERLAP_MESSAGES[entry.kind](other));
};

/** Returns the batch of `entry` with the `times` and `entry` that are planned for its day. */
const getClassDay = async (context, user, entry) => {
  const batch = await getOwnedSchedule(context, user, entry.batchId);
  const [schedule] = await addCalendarEntries(context, [batch], entry);
  return { schedule, date: entry.from, ...getDayPlan(schedule, entry.from) };
};

const assertFitsSchedule = ({ kind }, { times, entry }) => {
  if (kind === 'cancellation' && !times) {
    throw new ConflictError('no_class', 'There is no class to cancel on this day');
  }
  if (kind === 'extra' && times) {
    throw new ConflictError('class_exists', 'This batch already has a class on this day');
  }
  if (kind === 'extra' && entry?.kind === 'cancellation') {
    throw new ConflictError(
      'class_cancelled',
      'This day’s class is cancelled. Restore it instead.',
    );
  }
};

const resolveCoveredMarks = async (context, entry, shouldClear) => {
  if (entry.kind === 'extra' || shouldClear === false) return;
  const marks = await listCoveredMarks(context.db, entry);
  if (marks.length > 0 && !shouldClear) {
    throw new ConflictError(
      'covers_marks',
      `This covers ${formatCount(marks.length, 'attendance mark')}. Choose to keep or clear them.`,
      { markCount: marks.length },
    );
  }
  await clearMarks(context, marks);
};

/** Adds a holiday, a leave, a cancellation or an extra class, and returns its id. */
export const createCalendarEntry = async (context, user, request) => {
  const entry = await buildEntry(context, user, request);
  await lockAttendance(context, entry.listingId);
  await assertNoOverlap(context, entry);
  const dayBefore = entry.batchId && (await getClassDay(context, user, entry));
  if (dayBefore) assertFitsSchedule(entry, dayBefore);
  await resolveCoveredMarks(context, entry, request.clearMarks);
  const id = await queries.insertEntry(context.db, entry);
  if (dayBefore) {
    await announceClassChange(context, user, dayBefore, await getClassDay(context, user, entry));
  }
  return id;
};

export const getCalendarEntry = async ({ db }, user, id) =>
  requireFound(await queries.findOwnedEntry(db, user.id, id));

export const deleteCalendarEntry = async (context, user, id) => {
  const entry = await getCalendarEntry(context, user, id);
  await lockAttendance(context, entry.listingId);
  const dayBefore = entry.batchId && (await getClassDay(context, user, entry));
  if (entry.announcedAt) await retractHoliday(context, entry);
  await queries.deleteEntry(context.db, id);
  if (dayBefore) {
    await announceClassChange(context, user, dayBefore, await getClassDay(context, user, entry));
  }
};

/** Lists a listing's holidays, latest first. */
export const listHolidays = async (context, user, listingId) => {
  await getOwnedListing(context, user, listingId);
  return queries.listHolidays(context.db, listingId, MAX_LISTED_HOLIDAYS);
};
