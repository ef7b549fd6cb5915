/** When a batch meets. A `schedule` has the batch's `days`, `start`, `end` and `calendarEntries`. */
import { formatDate, getDayOfWeek, shiftDate } from '../dates.js';

export const NEXT_CLASS_SEARCH_DAYS = 400;

/** Returns the entry of `kind` that covers `date`. A leave must also be that of `studentId`. */
export const findCalendarEntry = ({ calendarEntries }, kind, date, studentId = null) =>
  calendarEntries.find(
    (entry) =>
      entry.kind === kind &&
      entry.studentId === studentId &&
      entry.from <= date &&
      date <= entry.to,
  );

/**
 * Returns what is planned on `date`: `times` if there is a class, and the calendar `entry` that
 * overrides the weekly days, if any. A cancellation wins over an extra class, and that over a holiday.
 * @returns {{times: {start: string, end: string} | null, entry: object | null}}
 */
export const getDayPlan = (schedule, date) => {
  const entry =
    findCalendarEntry(schedule, 'cancellation', date) ??
    findCalendarEntry(schedule, 'extra', date) ??
    findCalendarEntry(schedule, 'holiday', date) ??
    null;
  const hasClass = entry ? entry.kind === 'extra' : schedule.days.includes(getDayOfWeek(date));
  const { start, end } = entry ?? schedule;
  return { times: hasClass ? { start, end } : null, entry };
};

/** Whether `date` is between the enrolment's first and last day. */
export const isEnrolledOn = ({ joinedAt, leftAt }, date) =>
  joinedAt <= date && (leftAt === null || date <= leftAt);

/** Whether the enrolment's student is enrolled and not on leave on `date`. */
export const isExpectedOn = (schedule, enrolment, date) =>
  isEnrolledOn(enrolment, date) && !findCalendarEntry(schedule, 'leave', date, enrolment.studentId);

/**
 * Returns the first class of `enrolment` that has not ended by `time` on `today`.
 * @returns {{date: string, start: string, end: string} | null}
 */
export const findNextClass = (schedule, enrolment, { today, time }) => {
  for (let dayOffset = 0; dayOffset < NEXT_CLASS_SEARCH_DAYS; dayOffset += 1) {
    const date = shiftDate(today, dayOffset);
    if (enrolment.leftAt !== null && date > enrolment.leftAt) break;
    const { times } = getDayPlan(schedule, date);
    const isUpcoming = times && (date > today || times.end > time);
    if (isUpcoming && isExpectedOn(schedule, enrolment, date)) return { date, ...times };
  }
  return null;
};

/** "Mon, 11 Jan", or "Mon, 11 Jan – Fri, 15 Jan". */
export const formatDateRange = ({ from, to }) =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
