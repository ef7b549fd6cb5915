import { getDateAtOffset } from '@chalklane/common/dates';
import { getToday } from '../../platform/clock.js';
import * as queries from './queries.js';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/**
 * Marks as overdue each due record whose date has passed in its listing's time zone. It keeps no
 * state, so one run catches up after any downtime.
 */
export const markOverdueFees = async (context) => {
  const latestDate = getDateAtOffset(MAX_UTC_OFFSET_MINUTES, context.clock.now());
  for (const { timeZone } of await queries.listDueTimeZones(context.db, latestDate)) {
    await queries.markOverdue(context.db, timeZone, getToday(context, timeZone));
  }
};

/** Call it after the listing's time zone changes, which can move its date back as well as forward. */
export const recomputeOverdueFees = (context, { id, timeZone }) =>
  queries.updateUnpaidStatuses(context.db, id, getToday(context, timeZone));
