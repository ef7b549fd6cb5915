import { getDateAtOffset } from '@chalklane/common/dates';
import { tzOffset } from '@date-fns/tz';

/**
 * @typedef {object} Clock The source of time for every business rule.
 * @property {() => Date} now
 */
export const systemClock = { now: () => new Date() };

/** Returns how many minutes the IANA zone `timeZone` is currently ahead of UTC. */
export const getUtcOffsetMinutes = ({ clock }, timeZone) => tzOffset(timeZone, clock.now());

/** Returns the current `YYYY-MM-DD` date in the IANA zone `timeZone`. */
export const getToday = (context, timeZone) =>
  getDateAtOffset(getUtcOffsetMinutes(context, timeZone), context.clock.now());
