/**
 * A BatchMonth (`batchMonthSchema`) is one batch's schedule, calendar entries and enrolments, with
 * their marks in one month. The register, the calendars, the month view and the exports derive from it.
 */
import { getMonthRange, listDates } from '../dates.js';
import { countMarks } from './marks.js';
import { findCalendarEntry, getDayPlan, isEnrolledOn, isExpectedOn } from './schedule.js';

const ENTRY_STATUSES = { holiday: 'holiday', cancellation: 'cancelled' };

export const listMonthDates = (month) => {
  const { from, to } = getMonthRange(month);
  return listDates(from, to);
};

const isEnrolledDuring = ({ joinedAt, leftAt }, { from, to }) =>
  joinedAt <= to && (leftAt === null || leftAt >= from);

/** Lists the enrolments that overlap `range` or have a mark in it. */
export const listEnrolmentsInRange = ({ enrolments }, range) =>
  enrolments.filter(
    (enrolment) =>
      isEnrolledDuring(enrolment, range) ||
      Object.keys(enrolment.marks).some((date) => range.from <= date && date <= range.to),
  );

/** Lists the register of `date`: those enrolled on that day, and anyone else with a stored mark. */
export const listRegisterRows = (batchMonth, date) =>
  batchMonth.enrolments
    .filter((enrolment) => isEnrolledOn(enrolment, date) || enrolment.marks[date])
    .map(({ enrolmentId, studentId, studentName, marks, notes }) => ({
      enrolmentId,
      studentName,
      mark: marks[date] ?? null,
      note: notes[date] ?? '',
      onLeave: Boolean(findCalendarEntry(batchMonth, 'leave', date, studentId)),
    }));

/** @returns {'taken' | 'missed' | 'due' | 'upcoming' | 'holiday' | 'cancelled' | 'none'} */
export const getDayStatus = (batchMonth, date, today) => {
  const { enrolments, archived, createdOn } = batchMonth;
  if (enrolments.some(({ marks }) => marks[date])) return 'taken';
  const { times, entry } = getDayPlan(batchMonth, date);
  if (!times) return ENTRY_STATUSES[entry?.kind] ?? 'none';
  const hasStudents = enrolments.some((enrolment) => isExpectedOn(batchMonth, enrolment, date));
  if (archived || date < createdOn || !hasStudents) return 'none';
  if (date === today) return 'due';
  return date < today ? 'missed' : 'upcoming';
};

/** @returns {'present' | 'absent' | 'late' | 'leave' | 'upcoming' | 'holiday' | 'cancelled' | 'none'} */
export const getEnrolmentDayStatus = (batchMonth, enrolment, date, today) => {
  if (enrolment.marks[date]) return enrolment.marks[date];
  if (!isEnrolledOn(enrolment, date)) return 'none';
  const { times, entry } = getDayPlan(batchMonth, date);
  if (!times && entry) return ENTRY_STATUSES[entry.kind];
  if (!isExpectedOn(batchMonth, enrolment, date)) return 'leave';
  return times && date >= today && !batchMonth.archived ? 'upcoming' : 'none';
};

/** Returns the batch's class on `date`, shaped like an item of `todaySessions`, or null. */
export const findSession = (batchMonth, date) => {
  const { batchId, batchName, start, end, enrolments } = batchMonth;
  const { times } = getDayPlan(batchMonth, date);
  const counts = countMarks(enrolments.map(({ marks }) => marks[date]));
  const isTaken = counts.markedCount > 0;
  if (!times && !isTaken) return null;
  const studentCount = enrolments.filter((enrolment) => isEnrolledOn(enrolment, date)).length;
  return { batchId, batchName, date, start, end, ...times, studentCount, isTaken, counts };
};

const setValue = (valuesByDate, date, value) => {
  const { [date]: replacedValue, ...otherValues } = valuesByDate;
  return value ? { ...otherValues, [date]: value } : otherValues;
};

/** Returns `batchMonth` with `changes` (`{enrolmentId, mark, note}`) on `date`. It is idempotent. */
export const applyMarks = (batchMonth, date, changes) => {
  const changesById = new Map(changes.map((change) => [change.enrolmentId, change]));
  const applyChange = (enrolment) => {
    const change = changesById.get(enrolment.enrolmentId);
    if (!change) return enrolment;
    const removed = countMarks([enrolment.marks[date]]);
    const added = countMarks([change.mark]);
    return {
      ...enrolment,
      marks: setValue(enrolment.marks, date, change.mark),
      notes: setValue(enrolment.notes, date, change.mark && change.note),
      markedCount: enrolment.markedCount - removed.markedCount + added.markedCount,
      attendedCount: enrolment.attendedCount - removed.attendedCount + added.attendedCount,
    };
  };
  return { ...batchMonth, enrolments: batchMonth.enrolments.map(applyChange) };
};

/** Carries the roster and schedule of `batchMonth` into a later `month`, without marks. */
export const deriveLaterMonth = (batchMonth, month) => ({
  ...batchMonth,
  month,
  enrolments: batchMonth.enrolments.map((enrolment) => ({ ...enrolment, marks: {}, notes: {} })),
});

/** Narrows `batchMonth` to one of its enrolments, and to the calendar entries that concern that one. */
export const selectEnrolment = (batchMonth, enrolment) => ({
  ...batchMonth,
  enrolments: [enrolment],
  calendarEntries: batchMonth.calendarEntries.filter((entry) =>
    entry.kind === 'leave'
      ? entry.studentId === enrolment.studentId
      : isEnrolledDuring(enrolment, entry),
  ),
});
