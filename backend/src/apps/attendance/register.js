import { isEnrolledOn } from '@chalklane/common/attendance/schedule';
import { formatDate } from '@chalklane/common/dates';
import { ConflictError, requireFound } from '../../platform/errors.js';
import { scheduleAbsenceAlerts } from './alerts.js';
import { lockAttendance } from './lock.js';
import * as queries from './markQueries.js';
import { writeMarks } from './marks.js';
import { getOwnedSchedule } from './schedules.js';

/** Lists those enrolled on `date`, and anyone else with a stored mark. It stores nothing. */
export const listRegister = async (context, user, { batchId, date }) => {
  await getOwnedSchedule(context, user, batchId);
  const rows = await queries.listDayRows(context.db, batchId, date);
  return rows.filter((row) => row.mark || isEnrolledOn(row, date));
};

/** Lists the corrections to the register of `date`, newest first. */
export const listRegisterChanges = async (context, user, { batchId, date }) => {
  await getOwnedSchedule(context, user, batchId);
  return queries.listMarkChanges(context.db, [batchId], { from: date, to: date });
};

const assertOnRoster = (row, mark) => {
  requireFound(row);
  if (mark && !row.mark && !isEnrolledOn(row, row.date)) {
    throw new ConflictError(
      'not_enrolled',
      `${row.studentName} was not in this batch on ${formatDate(row.date)}`,
    );
  }
};

/** Merges each of `marks` into its stored row, and drops those that change nothing. */
const listChanges = (rowsById, marks) =>
  marks.flatMap(({ enrolmentId, mark, note: requestedNote }) => {
    const row = rowsById.get(enrolmentId);
    if (!row) return [];
    const note = mark ? (requestedNote ?? row.note) : '';
    if (mark === row.mark && note === row.note) return [];
    return { ...row, previousMark: row.mark, mark, note };
  });

/** Overwrites the rows that `marks` name, and leaves the rest of the register as it is. */
export const saveRegister = async (context, user, { batchId, date, marks, allowStaleRoster }) => {
  const schedule = await getOwnedSchedule(context, user, batchId);
  if (date > schedule.today) {
    throw new ConflictError('future_date', 'Attendance can’t be marked for a future date');
  }
  await lockAttendance(context, schedule.listingId);
  const rows = await queries.listDayRows(context.db, batchId, date);
  const rowsById = new Map(rows.map((row) => [row.enrolmentId, row]));
  if (!allowStaleRoster) {
    for (const { enrolmentId, mark } of marks) assertOnRoster(rowsById.get(enrolmentId), mark);
  }

  const changes = listChanges(rowsById, marks);
  const markedAt = context.clock.now();
  await writeMarks(context, changes, markedAt);
  await scheduleAbsenceAlerts(context, schedule, { date, changes, markedAt });
};
