import { retractAbsenceAlerts } from './alerts.js';
import { lockAttendance } from './lock.js';
import * as queries from './markQueries.js';
import { getVisibleEnrolment } from './schedules.js';

/**
 * Stores `changes`, keeps the values that they replace, and corrects the absence alerts that they make
 * untrue. The caller holds `lockAttendance`.
 */
export const writeMarks = async (context, changes, now = context.clock.now()) => {
  if (changes.length === 0) return;
  await queries.writeMarks(context.db, changes, now);
  await retractAbsenceAlerts(context, changes);
};

export const clearMarks = (context, marks) =>
  writeMarks(
    context,
    marks.map((row) => ({ ...row, previousMark: row.mark, mark: null, note: '' })),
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
