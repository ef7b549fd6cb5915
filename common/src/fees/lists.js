/**
 * The filters, order and totals of `GET /fees`, for the app to apply to the records that it holds.
 * The server's SQL implements the same rules; a property test compares the two.
 *
 * @typedef {object} FeeFilters `listingId`, `batchId`, `studentId`, `month`, `status` and `q`, all optional
 *
 * @typedef {object} FeeTotals The figures of one listing. They ignore the filters `status` and `q`.
 * @property {string} listingId
 * @property {string} currency
 * @property {string | null} collectionMonth if set, `collected` counts payments of this month only
 *
 * @typedef {object} FeeTransition
 * @property {object | null} before null for a new record
 * @property {object | null} after null for a removed record
 */
import { getMonth } from '../dates.js';
import { FEE_STATUSES, listActiveCredits, sumProperty } from './record.js';

const UNPAID_STATUSES = ['due', 'overdue'];
const ZERO_FIGURES = { collected: 0, due: 0, dueCount: 0, overdue: 0, overdueCount: 0 };

/** Expands the `status` filter, which is a status, "unpaid" or undefined. */
export const listStatuses = (status) => {
  if (!status) return FEE_STATUSES;
  return status === 'unpaid' ? UNPAID_STATUSES : [status];
};

/** Unpaid records are listed oldest first, and every other list newest first. */
export const isOldestFirst = (status) => status === 'unpaid' || UNPAID_STATUSES.includes(status);

/** A month's or a student's records total all their payments; wider lists total this month's. */
export const isCollectionMonthly = ({ month, studentId }) => !month && !studentId;

const matchesTotalsFilters = (fee, filters) =>
  ['listingId', 'batchId', 'studentId'].every(
    (name) => !filters[name] || filters[name] === fee[name],
  ) &&
  (!filters.month || filters.month === getMonth(fee.dueDate));

const matchesFilters = (fee, filters) =>
  matchesTotalsFilters(fee, filters) &&
  listStatuses(filters.status).includes(fee.status) &&
  fee.studentName.toLowerCase().includes(filters.q?.toLowerCase() ?? '');

const compareText = (first, second) => Number(first > second) - Number(first < second);

const createComparator = ({ status }) => {
  const direction = isOldestFirst(status) ? 1 : -1;
  return (first, second) =>
    direction * compareText(first.dueDate, second.dueDate) ||
    compareText(first.studentName.toLowerCase(), second.studentName.toLowerCase()) ||
    compareText(first.id, second.id);
};

/** Sums the payments of `fee` that are dated in `month`, or all of them if `month` is null. */
export const sumPayments = (fee, month) =>
  sumProperty(
    listActiveCredits(fee, 'payment').filter(({ paidAt }) => !month || getMonth(paidAt) === month),
    'amount',
  );

const getFeeFigures = (fee, totals, filters) => {
  if (fee?.listingId !== totals.listingId || !matchesTotalsFilters(fee, filters)) {
    return ZERO_FIGURES;
  }
  const dueCount = Number(fee.status === 'due');
  const overdueCount = Number(fee.status === 'overdue');
  return {
    collected: sumPayments(fee, totals.collectionMonth),
    due: dueCount * fee.balance,
    dueCount,
    overdue: overdueCount * fee.balance,
    overdueCount,
  };
};

const addFigures = (totals, figures, factor = 1) => {
  const sums = { ...totals };
  for (const name of Object.keys(ZERO_FIGURES)) sums[name] += factor * figures[name];
  return sums;
};

/** Returns `listingTotals` (FeeTotals[]) as they are after one FeeTransition. */
export const adjustTotals = (listingTotals, { before, after }, filters = {}) =>
  listingTotals.map((totals) =>
    addFigures(
      addFigures(totals, getFeeFigures(before, totals, filters), -1),
      getFeeFigures(after, totals, filters),
    ),
  );

/** Adds up the FeeTotals of listings that share a currency. Different currencies stay apart. */
export const sumTotalsByCurrency = (listingTotals) => {
  const sums = new Map();
  for (const totals of listingTotals) {
    const { currency, collectionMonth } = totals;
    const sum = sums.get(currency) ?? { currency, collectionMonth, ...ZERO_FIGURES };
    sums.set(currency, addFigures(sum, totals));
  }
  return [...sums.values()];
};

/** Builds the whole reply of `GET /fees` from `fees`. `listings` are `{id, currency, today}`. */
export const buildFeeList = (fees, listings, filters) => ({
  items: fees.filter((fee) => matchesFilters(fee, filters)).sort(createComparator(filters)),
  nextCursor: null,
  totals: listings
    .filter(({ id }) => !filters.listingId || id === filters.listingId)
    .map(({ id, currency, today }) =>
      fees.reduce((totals, fee) => addFigures(totals, getFeeFigures(fee, totals, filters)), {
        listingId: id,
        currency,
        collectionMonth: isCollectionMonthly(filters) ? getMonth(today) : null,
        ...ZERO_FIGURES,
      }),
    ),
});

/** Returns the loaded part of a list, `{items, nextCursor, totals}`, as it is after `transitions`. */
export const adjustFeeList = (list, transitions, filters) => {
  const compareFees = createComparator(filters);
  const lastLoadedFee = list.nextCursor && list.items.at(-1);
  const changedIds = new Set(transitions.map(({ before, after }) => (before ?? after).id));
  const changedFees = transitions
    .map(({ after }) => after)
    .filter((fee) => fee && matchesFilters(fee, filters))
    // A record that sorts after the loaded pages arrives with a later page.
    .filter((fee) => !lastLoadedFee || compareFees(fee, lastLoadedFee) <= 0);
  return {
    ...list,
    items: [...list.items.filter(({ id }) => !changedIds.has(id)), ...changedFees].sort(
      compareFees,
    ),
    totals: transitions.reduce(
      (totals, transition) => adjustTotals(totals, transition, filters),
      list.totals,
    ),
  };
};
