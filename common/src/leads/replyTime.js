import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations.js';

const MIN_REPLY_COUNT = 5;

/** The longest delay that is advertised. A lead that is still new after it counts as unanswered. */
export const MAX_REPLY_DELAY_MS = 2 * DAY_MS;

const REPLY_TIME_BOUNDS = [
  { maxDelayMs: 15 * MINUTE_MS, text: '15 minutes' },
  { maxDelayMs: HOUR_MS, text: 'an hour' },
  { maxDelayMs: 6 * HOUR_MS, text: 'a few hours' },
  { maxDelayMs: DAY_MS, text: 'a day' },
  { maxDelayMs: MAX_REPLY_DELAY_MS, text: '2 days' },
];

/**
 * Names the shortest bound within which more than half of the enquiries were answered.
 * @param {(number | null)[]} delaysMs each enquiry's time to its first reply; null if it got none
 * @returns {string | null} null with fewer than five replies, or if no bound holds
 */
export const describeReplyTime = (delaysMs) => {
  const replyDelaysMs = delaysMs.filter((delayMs) => delayMs !== null);
  if (replyDelaysMs.length < MIN_REPLY_COUNT) return null;
  const bound = REPLY_TIME_BOUNDS.find(
    ({ maxDelayMs }) =>
      replyDelaysMs.filter((delayMs) => delayMs <= maxDelayMs).length > delaysMs.length / 2,
  );
  return bound ? `Usually replies within ${bound.text}` : null;
};
