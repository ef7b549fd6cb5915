import { formatDays, formatTimeRange } from './dates.js';
import { formatCount, joinCaption } from './text.js';

export const countFreeSeats = ({ capacity, activeCount }) => capacity - activeCount;

export const describeFullBatch = ({ name, capacity }) =>
  `${name} is full: its capacity is ${formatCount(capacity, 'student')}. Raise the capacity or choose another batch.`;

/** Returns the form in which two spellings of a student's name are compared. */
export const getNameKey = (name) =>
  name
    .normalize('NFKC')
    .replace(/['‘’]|\u200C|\u200D/g, '')
    .replace(/[\s.,‐–—-]+/g, ' ')
    .trim()
    .toLowerCase();

/**
 * A student matches if the name contains all `words`, or the E.164 phone contains `digits`.
 * `digits` is null unless `text` is a part of a phone number.
 */
export const parseStudentSearch = (text) => {
  const digits = text.replace(/[\s()+-]/g, '').replace(/^0/, '');
  return {
    words: text.toLowerCase().split(/\s+/).filter(Boolean),
    digits: /^\d+$/.test(digits) ? digits : null,
  };
};

/** Leaving frees the seat at once, so the last day is `today` at most, unless `joinedAt` is later. */
export const getLatestLeavingDate = (joinedAt, today) => (joinedAt > today ? joinedAt : today);

/** "Mon, Wed, Fri · 4:30 – 6:00 pm" */
export const describeSchedule = ({ days, start, end }) =>
  joinCaption([formatDays(days), formatTimeRange(start, end)]);

/** "Full" or "3 seats free" */
export const describeFreeSeats = (batch) =>
  countFreeSeats(batch) > 0 ? `${formatCount(countFreeSeats(batch), 'seat')} free` : 'Full';
