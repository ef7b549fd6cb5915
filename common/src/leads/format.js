/** Message times, in the time zone of the device that shows them. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDate, formatDateWithYear } from '../dates.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.js';
import { getBranchName } from '../listings/labels.js';
import { formatCount } from '../text.js';

const countDaysAgo = (timestamp, now) => differenceInCalendarDays(now, new Date(timestamp));

const isSameYear = (timestamp, now) => new Date(timestamp).getFullYear() === now.getFullYear();

/** "4:30 pm" */
export const formatMessageTime = (timestamp) => format(new Date(timestamp), 'h:mm aaa');

/** "Today", "Yesterday", "Mon, 11 Jan", or "11 Jan 2025" in another year. */
export const formatMessageDay = (timestamp, now) => {
  const dayCount = countDaysAgo(timestamp, now);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return isSameYear(timestamp, now) ? formatDate(timestamp) : formatDateWithYear(timestamp);
};

/** "4:30 pm" today, then "Yesterday", "Mon" within a week, "11 Jan", or "11 Jan 2025". */
export const formatInboxTime = (timestamp, now) => {
  const dayCount = countDaysAgo(timestamp, now);
  if (dayCount <= 0) return formatMessageTime(timestamp);
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return format(new Date(timestamp), 'EEE');
  return isSameYear(timestamp, now)
    ? format(new Date(timestamp), 'd MMM')
    : formatDateWithYear(timestamp);
};

/** "Just in", "Waiting 5 min", "Waiting 3 hours" or "Waiting 2 days". */
export const formatWaitingTime = (createdAt, now) => {
  const elapsedMs = now - new Date(createdAt);
  if (elapsedMs < MINUTE_MS) return 'Just in';
  if (elapsedMs < HOUR_MS) return `Waiting ${Math.floor(elapsedMs / MINUTE_MS)} min`;
  if (elapsedMs < DAY_MS) return `Waiting ${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')}`;
  return `Waiting ${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')}`;
};

export const getLeadBranchName = ({ listingName, listingLocality }) =>
  getBranchName({ name: listingName, locality: listingLocality });
