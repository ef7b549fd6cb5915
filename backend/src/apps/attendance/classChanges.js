import { formatDate, formatTimeRange, getMonth } from '@chalklane/common/dates';
import { DAY_MS } from '@chalklane/common/durations';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { createNotifications } from '../notifications/service.js';
import { listLinkedEnrolments } from './calendarQueries.js';

const CLASS_CHANGE_LIMIT = {
  name: 'classChanges',
  max: 30,
  windowMs: DAY_MS,
  message: 'This batch’s classes have been changed 30 times today. Try again tomorrow.',
};

const getChangeLabel = ({ times, entry }) => {
  if (!times) return 'Class cancelled';
  return entry ? 'Extra class' : 'Class back on';
};

/**
 * Tells a batch's linked accounts that a class of today or later was cancelled, added or restored.
 * `dayBefore` and `dayAfter` are the day's plans, each with its `schedule` and `date`.
 */
export const announceClassChange = async (context, user, dayBefore, dayAfter) => {
  const { schedule, date, times, entry } = dayAfter;
  if (schedule.archived || date < schedule.today) return;
  if (Boolean(times) === Boolean(dayBefore.times)) return;
  await consumeRateLimit(context, CLASS_CHANGE_LIMIT, schedule.batchId);
  const { start, end } = times ?? dayBefore.times;
  const summary = `${formatDate(date)}, ${formatTimeRange(start, end)}, at ${schedule.listingName}`;
  const enrolments = await listLinkedEnrolments(context.db, schedule.batchId, date);
  await createNotifications(
    context,
    enrolments.map(({ learnerId, enrolmentId }) => ({
      userId: learnerId,
      actorId: user.id,
      kind: 'schedule',
      title: `${getChangeLabel(dayAfter)}: ${schedule.batchName}`,
      body: entry?.note ? `${summary}. ${entry.note}` : summary,
      path: `/enrolments/${enrolmentId}?month=${getMonth(date)}`,
    })),
  );
};
