import { getMonth, shiftMonth } from '@chalklane/common/dates';
import { isCollectionMonthly, listStatuses } from '@chalklane/common/fees/lists';
import { getToday } from '../../platform/clock.js';
import * as listQueries from './listQueries.js';
import * as queries from './queries.js';

const PAST_MONTH_OFFSETS = [-5, -4, -3, -2, -1];

const getPeriod = (context, listing, monthOffset = 0) => ({
  listingId: listing.id,
  currency: listing.currency,
  month: shiftMonth(getMonth(getToday(context, listing.timeZone)), monthOffset),
});

/** @returns {Promise<FeeTotals[]>} one entry for each of `listings` */
export const getFeeTotals = async (context, listings, filters) => {
  const { db } = context;
  const isMonthly = isCollectionMonthly(filters);
  const listingIds = listings.map(({ id }) => id);
  const periods = listings.map((listing) => getPeriod(context, listing));
  const [feeSums, paymentSums] = await Promise.all([
    listQueries.sumFees(db, listingIds, listStatuses(isMonthly ? 'unpaid' : undefined), filters),
    isMonthly ? listQueries.sumPayments(db, periods, filters.batchId) : [],
  ]);
  return periods.map(({ listingId, currency, month }, index) => ({
    listingId,
    currency,
    collectionMonth: isMonthly ? month : null,
    ...feeSums[index],
    ...paymentSums[index],
  }));
};

/** The Dashboard's figures: the current totals, and the collection of each of five past months. */
export const getFeeSummary = async (context, listings) => {
  const listingIds = listings.map(({ id }) => id);
  const periods = listings.flatMap((listing) =>
    PAST_MONTH_OFFSETS.map((monthOffset) => getPeriod(context, listing, monthOffset)),
  );
  const [feeTotals, paymentSums, hasFees] = await Promise.all([
    getFeeTotals(context, listings, {}),
    listQueries.sumPayments(context.db, periods),
    queries.hasFeeRecords(context.db, listingIds),
  ]);
  const pastCollections = periods.map((period, index) => ({ ...period, ...paymentSums[index] }));
  return { feeTotals, pastCollections, hasFees };
};
