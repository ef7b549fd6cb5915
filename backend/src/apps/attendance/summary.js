import { getAttendancePercent } from '@chalklane/common/attendance/marks';
import { getDayPlan } from '@chalklane/common/attendance/schedule';
import { getMonth } from '@chalklane/common/dates';
import { getToday } from '../../platform/clock.js';
import { addCalendarEntries, getTodayRange, listActiveSchedules } from './schedules.js';
import * as queries from './totalQueries.js';

/** @returns {Promise<Map<string, number | null>>} each enrolment's percentage, null without marks */
export const getAttendancePercents = async ({ db }, enrolmentIds) => {
  const percents = new Map(enrolmentIds.map((id) => [id, null]));
  for (const totals of await queries.listEnrolmentTotals(db, enrolmentIds)) {
    percents.set(totals.enrolmentId, getAttendancePercent(totals));
  }
  return percents;
};

const listTodaySessions = async (context, listings) => {
  const batches = await listActiveSchedules(context, listings);
  const schedules = await addCalendarEntries(context, batches, getTodayRange(context));
  const dayCounts = await queries.listDayCounts(
    context.db,
    schedules.map(({ batchId }) => batchId),
    schedules.map(({ today }) => today),
  );
  const countsByBatch = new Map(dayCounts.map((counts) => [counts.batchId, counts]));
  return schedules
    .flatMap((schedule) => {
      const { batchId, batchName, today, start, end } = schedule;
      const { times } = getDayPlan(schedule, today);
      const counts = countsByBatch.get(batchId);
      if (!times && !counts.isTaken) return [];
      return { batchName, date: today, start, end, ...times, ...counts };
    })
    .sort((first, second) => first.start.localeCompare(second.start));
};

const getMonthPercent = async (context, listings) =>
  getAttendancePercent(
    await queries.sumTotalsSince(
      context.db,
      listings.map(({ id }) => id),
      listings.map(({ timeZone }) => `${getMonth(getToday(context, timeZone))}-01`),
    ),
  );

/** Returns today's classes, earliest first, and this month's percentage: `attendanceSummarySchema`. */
export const getAttendanceSummary = async (context, listings) => ({
  todaySessions: await listTodaySessions(context, listings),
  monthPercent: await getMonthPercent(context, listings),
});
