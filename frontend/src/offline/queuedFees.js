/**
 * Shows fee changes that are still in the outbox on top of the server's data. The `details` of a
 * FEE_KIND entry are `{newFees}`, or `{fee, change}` with the record as it was before the change.
 */
import { getDateAtOffset } from '@chalklane/common/dates';
import { adjustFeeList, adjustTotals, sumPayments } from '@chalklane/common/fees/lists';
import { applyFeeChange, FeeRuleError } from '@chalklane/common/fees/record';

export const FEE_KIND = 'fee';
export const MONTHLY_FEE_KIND = 'monthlyFee';

export const getFeeScope = (feeId) => `fee:${feeId}`;

/** @returns {ChangeTime} */
export const getChangeTime = (fee, instant = new Date()) => ({
  now: instant.toISOString(),
  today: getDateAtOffset(fee.utcOffsetMinutes, instant),
});

/** Omits the entries that the server has refused, and those that wait behind a refused one. */
export const listSendableEntries = (entries, kind) => {
  const blockedScopes = new Set();
  return entries.filter((entry) => {
    const isBlocked = entry.failure || entry.scopes.some((scope) => blockedScopes.has(scope));
    if (isBlocked) entry.scopes.forEach((scope) => blockedScopes.add(scope));
    return entry.kind === kind && !isBlocked;
  });
};

/** @returns {'synced' | 'queued' | 'failed'} */
export const getFeeSyncStatus = (entries, feeId) => {
  const feeEntries = entries.filter(({ scopes }) => scopes.includes(getFeeScope(feeId)));
  if (feeEntries.length === 0) return 'synced';
  return feeEntries.some(({ failure }) => failure) ? 'failed' : 'queued';
};

/**
 * Lists what `entry` does to data that holds `knownFees`. `savedFee` is the server's reply to a
 * change, once there is one.
 * @returns {FeeTransition[]}
 */
const listTransitions = ({ details, createdAt }, knownFees, savedFee) => {
  if (details.newFees) {
    const knownIds = new Set(knownFees.map(({ id }) => id));
    return details.newFees
      .filter(({ id }) => !knownIds.has(id))
      .map((after) => ({ before: null, after }));
  }
  const before = knownFees.find(({ id }) => id === details.fee.id) ?? details.fee;
  if (savedFee) return [{ before, after: savedFee }];
  try {
    const time = getChangeTime(before, new Date(createdAt));
    return [{ before, after: applyFeeChange(before, details.change, time) }];
  } catch (error) {
    // Another device has changed the record, so the server will refuse this entry too.
    if (error instanceof FeeRuleError) return [];
    throw error;
  }
};

/** @returns the record `feeId` after `entry`: undefined if it is unknown, null if it is removed */
export const applyEntryToFee = (fee, feeId, entry) => {
  if (!entry.scopes.includes(getFeeScope(feeId))) return fee;
  const transition = listTransitions(entry, fee ? [fee] : []).find(
    ({ before, after }) => (before ?? after).id === feeId,
  );
  return transition ? transition.after : fee;
};

// An accepted entry is written to the cache before it leaves the outbox. `appliedEntryId` keeps the
// overlay from adding it to the totals a second time in between.

export const applyEntryToList = (list, filters, entry, savedFee) => {
  if (list.appliedEntryId === entry.id) return list;
  const transitions = listTransitions(entry, list.items, savedFee);
  return { ...adjustFeeList(list, transitions, filters), appliedEntryId: entry.id };
};

const adjustCollection = (collection, { before, after }) => {
  const sumCollected = (fee) =>
    fee?.listingId === collection.listingId ? sumPayments(fee, collection.month) : 0;
  const collected = collection.collected - sumCollected(before) + sumCollected(after);
  return { ...collection, collected };
};

export const applyEntryToDashboard = (dashboard, entry, savedFee) => {
  if (dashboard.appliedEntryId === entry.id) return dashboard;
  const transitions = listTransitions(entry, [], savedFee);
  return {
    ...dashboard,
    appliedEntryId: entry.id,
    feeTotals: transitions.reduce(
      (totals, transition) => adjustTotals(totals, transition),
      dashboard.feeTotals,
    ),
    pastCollections: dashboard.pastCollections.map((collection) =>
      transitions.reduce(adjustCollection, collection),
    ),
  };
};

/** The `details` of a MONTHLY_FEE_KIND entry are `{batchId, settings}`; null settings stop the fee. */
export const applyEntryToMonthlyFees = (page, { details: { batchId, settings } }) => {
  const otherItems = page.items.filter((monthlyFee) => monthlyFee.batchId !== batchId);
  return { ...page, items: settings ? [...otherItems, { batchId, ...settings }] : otherItems };
};
