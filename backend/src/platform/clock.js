import { getDateAtOffset } from '@chalklane/common/dates';
import { MINUTE_MS } from '@chalklane/common/durations';
import { tzOffset } from '@date-fns/tz';

/**
 * @typedef {object} Clock The source of time for every business rule.
 * @property {() => Date} now
 */
export const systemClock = { now: () => new Date() };

// A lookup formats a date through Intl, and a list needs one for each row.
const offsetsByZone = new Map();

/** Returns how many minutes the IANA zone `timeZone` is currently ahead of UTC. */
export const getUtcOffsetMinutes = ({ clock }, timeZone) => {
  const now = clock.now();
  const minute = Math.floor(now / MINUTE_MS);
  if (offsetsByZone.get(timeZone)?.minute !== minute) {
    offsetsByZone.set(timeZone, { minute, offset: tzOffset(timeZone, now) });
  }
  return offsetsByZone.get(timeZone).offset;
};

/** Returns the current `YYYY-MM-DD` date in the IANA zone `timeZone`. */
export const getToday = (context, timeZone) =>
  getDateAtOffset(getUtcOffsetMinutes(context, timeZone), context.clock.now());
