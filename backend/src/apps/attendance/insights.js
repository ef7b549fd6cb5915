import {
  DEFAULT_THRESHOLD_PERCENT,
  getAttendancePercent,
  MIN_ABSENCE_STREAK,
  MIN_MARKS_FOR_THRESHOLD,
  MISSED_REGISTER_DAYS,
} from '@chalklane/common/attendance/marks';
import { getDayPlan } from '@chalklane/common/attendance/schedule';
import { getMonth, listDates, shiftDate, shiftMonth } from '@chalklane/common/dates';
import { listOwnedListings } from '../listings/service.js';
import { addCalendarEntries, getTodayRange, listActiveSchedules } from './schedules.js';
import * as queries from './totalQueries.js';

const MAX_LIST_ITEMS = 100;
const TREND_MONTH_COUNT = 6;

const listBatchIds = (schedules) => schedules.map(({ batchId }) => batchId);

/** Maps each distinct `today` of `schedules` to `getValue(today)`. */
const mapByToday = (schedules, getValue) =>
  new Map([...new Set(schedules.map(({ today }) => today))].map((day) => [day, getValue(day)]));

const listMissedRegisters = async (context, schedules) => {
  const { from, to } = getTodayRange(context);
  const range = { from: shiftDate(from, -MISSED_REGISTER_DAYS), to };
  const recentDates = mapByToday(schedules, (today) =>
    listDates(shiftDate(today, -MISSED_REGISTER_DAYS), shiftDate(today, -1)),
  );
  const classes = (await addCalendarEntries(context, schedules, range)).flatMap((schedule) => {
    const { batchId, batchName, createdOn, today } = schedule;
    return recentDates.get(today).flatMap((date) => {
      const { times } = getDayPlan(schedule, date);
      return times && date >= createdOn ? { batchId, batchName, date, ...times } : [];
    });
  });
  const registers = await queries.filterUnmarkedClasses(context.db, classes);
  registers.sort((first, second) => second.date.localeCompare(first.date));
  return { items: registers.slice(0, MAX_LIST_ITEMS), total: registers.length };
};

/** Lists the registers not taken, the students under the threshold, and runs of absences. */
export const getInsights = async (context, user, listingId) => {
  const { db } = context;
  const listings = await listOwnedListings(context, user, listingId);
  const schedules = await listActiveSchedules(context, listings);
  const thresholdPercent = (await queries.findThreshold(db, user.id)) ?? DEFAULT_THRESHOLD_PERCENT;
  const scope = { batchIds: listBatchIds(schedules), limit: MAX_LIST_ITEMS };
  const [missedRegisters, lowRows, streakRows] = await Promise.all([
    listMissedRegisters(context, schedules),
    queries.listEnrolmentsUnderThreshold(db, {
      ...scope,
      thresholdPercent,
      minMarks: MIN_MARKS_FOR_THRESHOLD,
    }),
    queries.listAbsenceStreaks(db, { ...scope, minStreak: MIN_ABSENCE_STREAK }),
  ]);

  const batchNames = new Map(schedules.map(({ batchId, batchName }) => [batchId, batchName]));
  const buildList = (rows) => ({
    items: rows.map((row) => ({ ...row, batchName: batchNames.get(row.batchId) })),
    total: rows[0]?.total ?? 0,
  });
  return {
    thresholdPercent,
    missedRegisters,
    lowAttendance: buildList(lowRows),
    absenceStreaks: buildList(streakRows),
  };
};

const listTrendMonths = (today) =>
  Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    shiftMonth(getMonth(today), index + 1 - TREND_MONTH_COUNT),
  );

/** Lists each unarchived batch with its percentage in each of the last six months. */
export const listBatchTrends = async (context, user, listingId) => {
  const listings = await listOwnedListings(context, user, listingId);
  const schedules = await listActiveSchedules(context, listings);
  const [firstMonth] = listTrendMonths(getTodayRange(context).from);
  const rows = await queries.listMonthlyTotals(
    context.db,
    listBatchIds(schedules),
    `${firstMonth}-01`,
  );
  const percents = new Map(
    rows.map((row) => [`${row.batchId}:${row.month}`, getAttendancePercent(row)]),
  );
  const trendMonths = mapByToday(schedules, listTrendMonths);
  return schedules.map(({ batchId, batchName, today }) => ({
    batchId,
    batchName,
    months: trendMonths
      .get(today)
      .map((month) => ({ month, percent: percents.get(`${batchId}:${month}`) ?? null })),
  }));
};

export const setThreshold = async ({ db }, user, thresholdPercent) => {
  await queries.upsertThreshold(db, user.id, thresholdPercent);
};
