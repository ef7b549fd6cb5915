import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { listStatuses } from '@chalklane/common/fees/lists';
import { dateSchema, idSchema } from '@chalklane/common/schemas/fields';
import { z } from 'zod';
import { buildPage, decodeCursor, PAGE_SIZE, textKeySchema } from '../../platform/pagination.js';
import { listOwnedListings } from '../listings/service.js';
import * as listQueries from './listQueries.js';
import { toFees } from './records.js';
import { getFeeTotals } from './totals.js';

const EXPORT_PAGE_SIZE = 750;

const feeKeySchema = z.tuple([dateSchema, textKeySchema, idSchema]);
const learnerFeeKeySchema = z.tuple([dateSchema, idSchema]);
const paymentKeySchema = z.tuple([dateSchema, z.int()]);

const getFeeSortKey = ({ dueDate, sortName, id }) => [dueDate, sortName, id];

/** Returns a page of a provider's records. The first page also has the totals. */
export const listFees = async (context, user, { cursor, pageSize = PAGE_SIZE, ...filters }) => {
  const afterKey = decodeCursor(cursor, feeKeySchema);
  const listings = await listOwnedListings(context, user, filters.listingId);
  const listingIds = listings.map(({ id }) => id);
  const [rows, totals] = await Promise.all([
    listQueries.listFees(context.db, listingIds, filters, { afterKey, limit: pageSize + 1 }),
    afterKey ? undefined : getFeeTotals(context, listings, filters),
  ]);
  return { ...buildPage(toFees(context, rows), getFeeSortKey, pageSize), totals };
};

/** Yields the `columns` of every record of `listings` that matches `filters`, in bounded arrays. */
export async function* iterateFeeRows(context, listings, filters, columns) {
  const listingIds = listings.map(({ id }) => id);
  const fetchPage = (afterKey) => {
    const page = listQueries.listFees(context.db, listingIds, filters, {
      afterKey,
      limit: EXPORT_PAGE_SIZE,
      columns,
    });
    // The consumer may stop before it awaits this page.
    page.catch(() => {});
    return page;
  };
  let nextPage = fetchPage(null);
  while (nextPage) {
    const rows = await nextPage;
    nextPage = rows.length === EXPORT_PAGE_SIZE && fetchPage(getFeeSortKey(rows.at(-1)));
    // Lets the next query be sent, so that PostgreSQL runs it while the consumer formats these rows.
    await yieldToEventLoop();
    if (rows.length > 0) yield rows;
  }
}

/** Returns a page of what a learner's students owe, oldest first, and the sum in each currency. */
export const listLearnerFees = async (context, user, { cursor }) => {
  const rows = await listQueries.listLearnerFees(context.db, user.id, listStatuses('unpaid'), {
    afterKey: decodeCursor(cursor, learnerFeeKeySchema),
    limit: PAGE_SIZE + 1,
  });
  return {
    ...buildPage(toFees(context, rows), ({ dueDate, id }) => [dueDate, id]),
    balances: await listQueries.sumLearnerBalances(context.db, user.id),
  };
};

export const listLearnerPayments = async ({ db }, user, { cursor }) => {
  const rows = await listQueries.listLearnerPayments(db, user.id, {
    afterKey: decodeCursor(cursor, paymentKeySchema),
    limit: PAGE_SIZE + 1,
  });
  return buildPage(rows, ({ paidAt, position }) => [paidAt, position]);
};
