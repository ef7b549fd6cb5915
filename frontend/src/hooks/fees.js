import { formatReceiptNumber } from '@chalklane/common/fees/format';
import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as feesApi from '../api/fees';
import { useOutboxEntries } from '../context/OutboxContext';
import { findCachedFee, mergeFeePages, MONTHLY_FEES_QUERY } from '../offline/feeCache';
import { feeKeys } from '../offline/feeKeys';
import { buildSnapshotList, SNAPSHOT_QUERIES } from '../offline/feeSnapshot';
import {
  applyEntryToFee,
  applyEntryToList,
  applyEntryToMonthlyFees,
  FEE_KIND,
  getFeeSyncStatus,
  listSendableEntries,
  MONTHLY_FEE_KIND,
} from '../offline/queuedFees';
import { useOwnListings } from './listings';
import { TRANSIENT_QUERY, useInvalidatingMutation, usePagedQuery } from './queryHelpers';
import { useIsOnline } from './useIsOnline';
import { useShareDownload } from './useShareDownload';

export const useQueuedEntries = (kind) => {
  const entries = useOutboxEntries();
  return useMemo(() => listSendableEntries(entries, kind), [entries, kind]);
};

export const useFeeSyncStatus = (feeId) => getFeeSyncStatus(useOutboxEntries(), feeId);

export const useHasUnsentFeeChanges = () =>
  useOutboxEntries().some(({ kind }) => kind === FEE_KIND);

const combineSnapshotParts = (results) => ({
  parts: results.map(({ data }) => data),
  updatedAt: Math.min(...results.map(({ dataUpdatedAt }) => dataUpdatedAt)),
});

/** Reads the snapshot from the cache only; `prefetchFeeData` fetches it. */
const useSnapshotList = (filters, isNeeded) => {
  const listings = useOwnListings().data?.items;
  const { parts, updatedAt } = useQueries({
    queries: SNAPSHOT_QUERIES.map((options) => ({ ...options, enabled: false })),
    combine: combineSnapshotParts,
  });
  return useMemo(() => {
    if (!isNeeded || !listings || !parts.every(Boolean)) return undefined;
    return { ...buildSnapshotList(parts, listings, filters), updatedAt };
  }, [isNeeded, listings, parts, filters, updatedAt]);
};

/** Prefers the list that has more of the records, and of two complete lists the newer one. */
const chooseOfflineList = ({ data: fetchedList, dataUpdatedAt }, snapshotList) => {
  if (!fetchedList || !snapshotList) return fetchedList ?? snapshotList;
  const isSnapshotBetter = fetchedList.nextCursor
    ? snapshotList.items.length > fetchedList.items.length
    : !snapshotList.isPartial && snapshotList.updatedAt > dataUpdatedAt;
  if (!isSnapshotBetter) return fetchedList;
  const totals = snapshotList.totals.length > 0 ? snapshotList.totals : fetchedList.totals;
  return { ...snapshotList, totals };
};

/** Shows the snapshot's records while a list loads. Only the server can say that there are none. */
const toPlaceholderList = (snapshotList) =>
  snapshotList?.items.length > 0 ? { ...snapshotList, isPartial: false } : undefined;

/**
 * A provider's records and totals, with the queued changes applied. `filters` must be memoized.
 * While changes are queued the list is not refetched, since the new totals might already hold one.
 */
export const useFeeList = (filters) => {
  const entries = useQueuedEntries(FEE_KIND);
  const isOnline = useIsOnline();
  const query = usePagedQuery({
    queryKey: feeKeys.list(filters),
    fetchPage: (cursor) => feesApi.listFees({ ...filters, cursor }),
    select: mergeFeePages,
    enabled: ({ state }) => entries.length === 0 || !state.data,
    ...(filters.q && TRANSIENT_QUERY),
  });
  const isUnreachable = !isOnline || query.failureCount > 0;
  const snapshotList = useSnapshotList(filters, isUnreachable || !query.data);
  const list = isUnreachable
    ? chooseOfflineList(query, snapshotList)
    : (query.data ?? toPlaceholderList(snapshotList));
  const data = useMemo(
    () => list && entries.reduce((result, entry) => applyEntryToList(result, filters, entry), list),
    [list, entries, filters],
  );
  return { ...query, data };
};

/** One record, with the queued changes applied. `data` is null once its removal is queued. */
export const useFee = (feeId) => {
  const queryClient = useQueryClient();
  const entries = useQueuedEntries(FEE_KIND);
  const query = useQuery({
    queryKey: feeKeys.detail(feeId),
    queryFn: () => feesApi.getFee(feeId),
    // A record that was created on this device may not be on the server yet.
    enabled: getFeeSyncStatus(entries, feeId) === 'synced',
  });
  const cachedFee = findCachedFee(queryClient, feeId);
  return {
    ...query,
    data: entries.reduce((fee, entry) => applyEntryToFee(fee, feeId, entry), cachedFee),
  };
};

/** The monthly fees of all batches, with the queued changes applied. */
export const useMonthlyFees = () => {
  const entries = useQueuedEntries(MONTHLY_FEE_KIND);
  const query = useQuery(MONTHLY_FEES_QUERY);
  return { ...query, data: query.data && entries.reduce(applyEntryToMonthlyFees, query.data) };
};

export const useLearnerFees = () =>
  usePagedQuery({ queryKey: feeKeys.learnerFees, fetchPage: feesApi.listLearnerFees });

export const useLearnerPayments = () =>
  usePagedQuery({ queryKey: feeKeys.learnerPayments, fetchPage: feesApi.listLearnerPayments });

export const useReminderSummary = (scope) =>
  useQuery({
    queryKey: feeKeys.reminders(scope),
    queryFn: () => feesApi.getReminderSummary(scope),
    ...TRANSIENT_QUERY,
    // A reminder for a fee that has been paid since must never be offered from the cache.
    gcTime: 0,
  });

export const useSendReminder = () => useInvalidatingMutation(feesApi.sendReminder, [feeKeys.all]);

export const useSendOverdueReminders = () =>
  useInvalidatingMutation(feesApi.sendOverdueReminders, [feeKeys.all]);

export const useShareReceipt = (payment) => {
  const { mutate, isPending } = useShareDownload();
  const shareReceipt = () =>
    mutate({
      url: `/payments/${payment.id}/receipt.pdf`,
      fileName: `receipt-${formatReceiptNumber(payment.receiptNumber)}.pdf`,
      mimeType: 'application/pdf',
    });
  return { shareReceipt, isPending };
};

export const useShareLedger = (filters) => {
  const { mutate, isPending } = useShareDownload();
  const shareLedger = () =>
    mutate({
      url: '/fees/ledger.csv',
      params: filters,
      fileName: filters.month ? `fee-ledger-${filters.month}.csv` : 'fee-ledger.csv',
      mimeType: 'text/csv',
    });
  return { shareLedger, isPending };
};
