import { selectEnrolment } from '@chalklane/common/attendance/batchMonth';
import { getMonthRange, shiftDate } from '@chalklane/common/dates';
import { idSchema } from '@chalklane/common/schemas/fields';
import { requireFound } from '../../platform/errors.js';
import { buildPage, decodeCursor } from '../../platform/pagination.js';
import { listEnrolmentMarks, listMarkChanges } from './markQueries.js';
import { listSchedulePage } from './scheduleQueries.js';
import {
  addCalendarEntries,
  addLocalDates,
  getOwnedSchedule,
  getVisibleEnrolment,
} from './schedules.js';

const BATCHES_PER_PAGE = 10;
// The app derives the following months from a cached one, so it needs their entries too.
const ENTRY_LOOKAHEAD_DAYS = 366;

/** Adds the calendar entries, the enrolments and their marks in `range` to each of `schedules`. */
export const addMarks = async (context, schedules, range, enrolmentId) => {
  const batchIds = schedules.map(({ batchId }) => batchId);
  const entryRange = { from: range.from, to: shiftDate(range.to, ENTRY_LOOKAHEAD_DAYS) };
  const [enrolments, schedulesWithEntries] = await Promise.all([
    listEnrolmentMarks(context.db, batchIds, range, enrolmentId),
    addCalendarEntries(context, schedules, entryRange),
  ]);
  return schedulesWithEntries.map((schedule) => ({
    ...schedule,
    enrolments: enrolments.filter(({ batchId }) => batchId === schedule.batchId),
  }));
};

const buildBatchMonths = async (context, schedules, month, enrolmentId) =>
  (await addMarks(context, schedules, getMonthRange(month), enrolmentId)).map((batch) => ({
    ...batch,
    month,
    fetchedOn: batch.today,
  }));

/** Like `buildBatchMonths`, with each month's `markChanges`, which only the provider may read. */
const buildProviderMonths = async (context, schedules, month) => {
  const batchIds = schedules.map(({ batchId }) => batchId);
  const [batchMonths, markChanges] = await Promise.all([
    buildBatchMonths(context, schedules, month),
    listMarkChanges(context.db, batchIds, getMonthRange(month)),
  ]);
  return batchMonths.map((batchMonth) => ({
    ...batchMonth,
    markChanges: markChanges.filter(({ batchId }) => batchId === batchMonth.batchId),
  }));
};

export const getBatchMonth = async (context, user, batchId, month) => {
  const schedule = await getOwnedSchedule(context, user, batchId);
  return (await buildProviderMonths(context, [schedule], month))[0];
};

/** Returns a page of `month` for all unarchived batches of `user`. */
export const listBatchMonths = async (context, user, { month, cursor }) => {
  const afterId = decodeCursor(cursor, idSchema);
  const rows = await listSchedulePage(context.db, user.id, afterId, BATCHES_PER_PAGE + 1);
  const page = buildPage(rows, ({ batchId }) => batchId, BATCHES_PER_PAGE);
  const items = await buildProviderMonths(context, addLocalDates(context, page.items), month);
  return { ...page, items };
};

const removePrivateNotes = (batchMonth) => ({
  ...batchMonth,
  enrolments: batchMonth.enrolments.map((enrolment) => ({ ...enrolment, notes: {} })),
  calendarEntries: batchMonth.calendarEntries.map((entry) =>
    entry.kind === 'leave' ? { ...entry, note: '' } : entry,
  ),
});

/** Returns a BatchMonth that holds one enrolment. A learner's copy lacks the provider's notes. */
export const getEnrolmentMonth = async (context, user, enrolmentId, month) => {
  const enrolment = await getVisibleEnrolment(context, user, enrolmentId);
  const [batchMonth] = await buildBatchMonths(context, [enrolment], month, enrolmentId);
  const enrolmentMonth = selectEnrolment(batchMonth, requireFound(batchMonth.enrolments[0]));
  return enrolment.ownerId === user.id ? enrolmentMonth : removePrivateNotes(enrolmentMonth);
};
