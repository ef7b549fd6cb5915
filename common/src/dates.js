/**
 * Calendar arithmetic and formatting. A date is `YYYY-MM-DD`, a month `YYYY-MM` and a time `HH:mm`,
 * all as text, so none of them depends on the time zone of the process.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
import { formatCount } from './text.js';

/** Indexed by day of week; 0 is Sunday. */
export const DAY_LABELS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Returns the date of a `Date` in the time zone of the process. */
export const toDateText = (localDate) => format(localDate, 'yyyy-MM-dd');

/** Returns the date at `instant` in a zone that is `utcOffsetMinutes` ahead of UTC. */
export const getDateAtOffset = (utcOffsetMinutes, instant = new Date()) =>
  new Date(instant.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);

export const shiftDate = (date, dayCount) => toDateText(addDays(parseISO(date), dayCount));

export const shiftMonth = (month, monthCount) =>
  format(addMonths(parseISO(month), monthCount), 'yyyy-MM');

export const getMonth = (date) => date.slice(0, 7);

export const getMonthRange = (month) => ({
  from: `${month}-01`,
  to: toDateText(endOfMonth(parseISO(month))),
});

export const getDayOfWeek = (date) => new Date(date).getUTCDay();

export const countDaysBetween = (from, to) =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

/** Lists the dates from `from` to `to`, both included. */
export const listDates = (from, to) =>
  Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => shiftDate(from, index));

/** "Mon, 11 Jan". Also accepts an ISO timestamp, which is read in the zone of the process. */
export const formatDate = (date) => format(parseISO(date), 'EEE, d MMM');

/** "11 Jan 2027" */
export const formatDateWithYear = (date) => format(parseISO(date), 'd MMM yyyy');

/** "January 2027" */
export const formatMonth = (month) => format(parseISO(month), 'MMMM yyyy');

/** "Jan" */
export const formatShortMonth = (month) => format(parseISO(month), 'MMM');

const LAST_MINUTE_OF_DAY = DAY_MS / MINUTE_MS - 1;

const toMinuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Returns the end of the `HH:mm` range once it is moved to `newStart`. It is 23:59 at the latest. */
export const getMovedEnd = ({ start, end }, newStart) => {
  const endMinute = toMinuteOfDay(newStart) + toMinuteOfDay(end) - toMinuteOfDay(start);
  return new Date(Math.min(endMinute, LAST_MINUTE_OF_DAY) * MINUTE_MS).toISOString().slice(11, 16);
};

/** "4:30 pm" */
export const formatTime = (time) => format(parseISO(`2000-01-01T${time}`), 'h:mm aaa');

/** "4:30 – 6:00 pm", or "11:00 am – 1:00 pm" across noon. */
export const formatTimeRange = (start, end) => {
  const [startClock, startPeriod] = formatTime(start).split(' ');
  const endText = formatTime(end);
  return `${endText.endsWith(startPeriod) ? startClock : formatTime(start)} – ${endText}`;
};

/** "Every day", "Mon–Fri" or "Mon, Wed, Fri". */
export const formatDays = (days) => {
  const orderedDays = DAYS_FROM_MONDAY.filter((day) => days.includes(day));
  if (orderedDays.length === 7) return 'Every day';
  const labels = orderedDays.map((day) => DAY_LABELS[day]);
  const firstIndex = DAYS_FROM_MONDAY.indexOf(orderedDays[0]);
  const lastIndex = DAYS_FROM_MONDAY.indexOf(orderedDays.at(-1));
  const isRange = labels.length > 2 && lastIndex - firstIndex === labels.length - 1;
  return isRange ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
};

/** "Just now", "5 min ago", "3 hours ago", "2 days ago", and the date after a week. */
export const formatTimeAgo = (timestamp, now = new Date()) => {
  const elapsedMs = now - new Date(timestamp);
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  if (elapsedMs < 7 * DAY_MS) return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
  return formatDateWithYear(timestamp);
};

const TIME_ZONE_NAMES = { 'Asia/Kolkata': 'India Standard Time', UTC: 'UTC' };

/** "India Standard Time" or "New York time", for an IANA `timeZone`. */
export const formatTimeZone = (timeZone) =>
  TIME_ZONE_NAMES[timeZone] ?? `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
