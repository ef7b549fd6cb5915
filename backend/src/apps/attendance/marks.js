import { acquireLock } from '../../platform/database.js';
import * as queries from './markQueries.js';
import { getVisibleEnrolment } from './schedules.js';

/** Serializes a listing's writes to marks and calendar entries, until the transaction ends. */
export const lockAttendance = ({ db }, listingId) => acquireLock(db, `attendance:${listingId}`);

/** Stores `changes` and keeps the values that they replace. The caller holds `lockAttendance`. */
export const writeMarks = async ({ db, clock }, changes, now = clock.now()) => {
  if (changes.length > 0) await queries.writeMarks(db, changes, now);
};

export const clearMarks = (context, marks) =>
  writeMarks(
    context,
    marks.map((row) => ({ ...row, mark: null, note: '' })),
  );

/** Counts the enrolment's marks before `range.joinedAt` or after `range.leftAt`. */
export const countMarksOutside = async ({ db }, enrolmentId, range) =>
  (await queries.listMarksOutside(db, enrolmentId, range)).length;

/** Clears the marks that `countMarksOutside` counts, in the caller's transaction. */
export const clearMarksOutside = async (context, user, enrolmentId, range) => {
  const { listingId } = await getVisibleEnrolment(context, user, enrolmentId);
  await lockAttendance(context, listingId);
  await clearMarks(context, await queries.listMarksOutside(context.db, enrolmentId, range));
};
