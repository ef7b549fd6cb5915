import { getAttendancePercent } from '@chalklane/common/attendance/marks';
import { findNextClass, NEXT_CLASS_SEARCH_DAYS } from '@chalklane/common/attendance/schedule';
import { shiftDate } from '@chalklane/common/dates';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { listLearnerEnrolments } from './scheduleQueries.js';
import { addCalendarEntries, addLocalDates, getTodayRange } from './schedules.js';
import { listEnrolmentTotals } from './totalQueries.js';

const NO_TOTALS = { markedCount: 0, attendedCount: 0, absenceStreak: 0 };

/** Lists every enrolment of the children that are linked to `user`, by child and batch name. */
export const listMyClasses = async (context, user) => {
  const rows = addLocalDates(context, await listLearnerEnrolments(context.db, user.id));
  const { from, to } = getTodayRange(context);
  const [enrolments, totalRows] = await Promise.all([
    addCalendarEntries(context, rows, { from, to: shiftDate(to, NEXT_CLASS_SEARCH_DAYS) }),
    listEnrolmentTotals(
      context.db,
      rows.map(({ enrolmentId }) => enrolmentId),
    ),
  ]);
  return enrolments.map((enrolment) => {
    const { enrolmentId, archived, leftAt, today, timeZone } = enrolment;
    const totals = totalRows.find((row) => row.enrolmentId === enrolmentId) ?? NO_TOTALS;
    const hasEnded = archived || (leftAt !== null && leftAt < today);
    const time = format(context.clock.now(), 'HH:mm', { in: tz(timeZone) });
    return {
      ...enrolment,
      ...totals,
      hasEnded,
      attendancePercent: getAttendancePercent(totals),
      nextClass: hasEnded ? null : findNextClass(enrolment, enrolment, { today, time }),
    };
  });
};
