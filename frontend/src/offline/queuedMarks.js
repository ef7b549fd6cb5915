/** Saved registers as outbox entries, and their overlay on cached data. */
import { applyMarks } from '@chalklane/common/attendance/batchMonth';
import { formatDate, getMonth } from '@chalklane/common/dates';
import { formatCount, joinCaption } from '@chalklane/common/text';

export const REGISTER_KIND = 'attendance.save';

/** Returns the outbox write that saves `marks`, each `{enrolmentId, mark, note}`. */
export const buildRegisterWrite = ({ batchId, batchName }, date, marks) => ({
  kind: REGISTER_KIND,
  label: joinCaption([batchName, formatDate(date), formatCount(marks.length, 'attendance mark')]),
  request: {
    method: 'PUT',
    url: '/attendance',
    // The roster may change before this is sent, which must not cost the register.
    data: { batchId, date, marks, allowStaleRoster: true },
  },
  scopes: [`register:${batchId}:${date}`],
});

/** Lists the queued saves, oldest first, as `{batchId, date, marks, failure}`. */
const listQueuedSaves = (entries) =>
  entries
    .filter(({ kind }) => kind === REGISTER_KIND)
    .map(({ request, failure }) => ({ ...request.data, failure }));

/** @returns {'synced' | 'queued' | 'failed'} */
export const getSyncStatus = (entries, batchId, date) => {
  const saves = listQueuedSaves(entries).filter(
    (save) => save.batchId === batchId && save.date === date,
  );
  if (saves.some(({ failure }) => failure)) return 'failed';
  return saves.length > 0 ? 'queued' : 'synced';
};

/** Returns `batchMonth` as it will be once the server has accepted `entries`. */
export const overlayQueuedMarks = (batchMonth, entries) =>
  listQueuedSaves(entries)
    .filter(
      ({ batchId, date }) => batchId === batchMonth.batchId && getMonth(date) === batchMonth.month,
    )
    .reduce((result, { date, marks }) => applyMarks(result, date, marks), batchMonth);

/** Maps each enrolment id to its rows in `batchMonths`, in the order of `batchMonths`. */
const groupEnrolments = (batchMonths) => {
  const rowsById = new Map();
  for (const { batchId, batchName, listingId, enrolments } of batchMonths) {
    for (const enrolment of enrolments) {
      const rows = rowsById.get(enrolment.enrolmentId) ?? [];
      rowsById.set(enrolment.enrolmentId, [
        ...rows,
        { ...enrolment, batchId, batchName, listingId },
      ]);
    }
  }
  return rowsById;
};

const listMarksNewestFirst = (rows) =>
  rows
    .flatMap(({ marks }) => Object.entries(marks))
    .sort(([firstDate], [secondDate]) => secondDate.localeCompare(firstDate))
    .map(([, mark]) => mark);

const getAbsenceStreak = (storedRows, queuedRows) => {
  const marks = listMarksNewestFirst(queuedRows);
  const attendedIndex = marks.findIndex((mark) => mark !== 'absent');
  if (attendedIndex >= 0) return attendedIndex;
  const uncachedCount = storedRows.at(-1).absenceStreak - listMarksNewestFirst(storedRows).length;
  return marks.length + Math.max(0, uncachedCount);
};

/**
 * Maps each enrolment that has a queued mark to its all-time totals with those marks counted.
 * The latest of `cachedMonths` has the freshest totals; every month adds its own difference.
 */
export const getQueuedTotals = (cachedMonths, entries) => {
  const saves = listQueuedSaves(entries);
  const batchMonths = cachedMonths
    .filter(({ batchId }) => saves.some((save) => save.batchId === batchId))
    .sort((first, second) => first.month.localeCompare(second.month));
  const stored = groupEnrolments(batchMonths);
  const queued = groupEnrolments(batchMonths.map((month) => overlayQueuedMarks(month, entries)));
  const enrolmentIds = saves.flatMap(({ marks }) => marks.map(({ enrolmentId }) => enrolmentId));

  const getTotals = (id) => {
    const sumField = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);
    const latest = stored.get(id).at(-1);
    const getTotal = (name) =>
      latest[name] + sumField(queued.get(id), name) - sumField(stored.get(id), name);
    return {
      ...latest,
      markedCount: getTotal('markedCount'),
      attendedCount: getTotal('attendedCount'),
      absenceStreak: getAbsenceStreak(stored.get(id), queued.get(id)),
    };
  };
  return new Map(
    [...new Set(enrolmentIds)].filter((id) => stored.has(id)).map((id) => [id, getTotals(id)]),
  );
};
