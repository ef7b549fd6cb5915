import { findSession } from '@chalklane/common/attendance/batchMonth';
import { getDateAtOffset, getMonth, getMonthRange } from '@chalklane/common/dates';
import { truncateText } from '@chalklane/common/text';
import { useMutation, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useAuth } from '../context/AuthContext';
import { useListingScope } from '../context/ListingScopeContext';
import { useOutbox, useOutboxEntries } from '../context/OutboxContext';
import {
  findMonthOfEnrolment,
  getBatchMonthOptions,
  getDeviceUtcOffset,
  getEnrolmentMonthOptions,
  listCachedMonths,
} from '../offline/attendanceCache';
import {
  buildRegisterWrite,
  getQueuedTotals,
  getSyncStatus,
  overlayQueuedMarks,
} from '../offline/queuedMarks';
import { useBatches } from './batches';
import { useNow } from './useNow';
import { useShareDownload } from './useShareDownload';

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };
// A file name may have 255 bytes, and a character takes up to four.
const MAX_FILE_NAME_LENGTH = 50;

/** Returns the `select` option that overlays queued marks on a BatchMonth. */
const useOverlay = () => {
  const entries = useOutboxEntries();
  return useCallback((batchMonth) => overlayQueuedMarks(batchMonth, entries), [entries]);
};

/** Reads `getOptions(month)`, where `month` defaults to the current one in the listing's zone. */
const useMonthQuery = (month, { getOptions, findCachedMonth }) => {
  const [utcOffsetMinutes, setUtcOffsetMinutes] = useState(
    () => findCachedMonth()?.utcOffsetMinutes ?? getDeviceUtcOffset(),
  );
  const today = getDateAtOffset(utcOffsetMinutes, useNow());
  const query = useQuery({ ...getOptions(month ?? getMonth(today)), select: useOverlay() });
  const [adoptedAt, setAdoptedAt] = useState(0);
  // Only newer data changes the offset: two cached months may disagree across a clock change.
  if (query.data && query.dataUpdatedAt > adoptedAt) {
    setAdoptedAt(query.dataUpdatedAt);
    setUtcOffsetMinutes(query.data.utcOffsetMinutes);
  }
  return { query, today };
};

/** Returns `{query, today}` for a BatchMonth with queued marks. `month` defaults to today's. */
export const useBatchMonth = (batchId, month) => {
  const queryClient = useQueryClient();
  return useMonthQuery(month, {
    getOptions: (queryMonth) => getBatchMonthOptions(queryClient, batchId, queryMonth),
    findCachedMonth: () =>
      listCachedMonths(queryClient).find((cached) => cached.batchId === batchId),
  });
};

/** Like `useBatchMonth`, for one enrolment. A provider's starts from the batch's cached month. */
export const useEnrolmentMonth = (enrolmentId, month) => {
  const queryClient = useQueryClient();
  const isProvider = useAuth().user.role === 'provider';
  return useMonthQuery(month, {
    getOptions: (queryMonth) => ({
      ...getEnrolmentMonthOptions(queryClient, enrolmentId, queryMonth),
      ...(isProvider && { meta: { isTransient: true }, gcTime: 0 }),
    }),
    findCachedMonth: () => findMonthOfEnrolment(queryClient, enrolmentId),
  });
};

/** A mutation of `{batchMonth, date, marks}` that resolves once the outbox has stored the save. */
export const useSaveRegister = () => {
  const outbox = useOutbox();
  return useMutation({
    mutationFn: ({ batchMonth, date, marks }) =>
      outbox.enqueue(buildRegisterWrite(batchMonth, date, marks)),
  });
};

export const useRegisterSyncStatus = (batchId, date) =>
  getSyncStatus(useOutboxEntries(), batchId, date);

/** Maps the id of each enrolment with a queued mark to its totals, with those marks counted. */
export const useQueuedTotals = () => {
  const queryClient = useQueryClient();
  const entries = useOutboxEntries();
  return useMemo(
    () => getQueuedTotals(listCachedMonths(queryClient), entries),
    [queryClient, entries],
  );
};

/** Lists `{batchId, date}` for today in each unarchived batch in scope, or null while loading. */
const useBatchDates = () => {
  const batches = useBatches().data?.items;
  const { listings, listingId, listingsQuery } = useListingScope();
  const now = useNow();
  if (!batches || !listingsQuery.data) return null;
  return listings
    .filter(({ id }) => !listingId || id === listingId)
    .flatMap((listing) =>
      batches
        .filter((batch) => batch.listingId === listing.id && !batch.archived)
        .map(({ id }) => ({ batchId: id, date: getDateAtOffset(listing.utcOffsetMinutes, now) })),
    );
};

/**
 * Lists today's classes, earliest first, each with its `syncStatus`. They come from the cached months,
 * which stay right after midnight; `serverSessions` fills in for batches that are not cached yet.
 * @returns {object[] | null} null while neither source is complete
 */
export const useTodaySessions = (serverSessions) => {
  const queryClient = useQueryClient();
  const entries = useOutboxEntries();
  const select = useOverlay();
  const batchDates = useBatchDates();
  const monthQueries = useQueries({
    queries: (batchDates ?? []).map(({ batchId, date }) => ({
      ...getBatchMonthOptions(queryClient, batchId, getMonth(date)),
      // The prefetch fills these in bulk.
      enabled: false,
      select,
    })),
  });
  if (!serverSessions && (!batchDates || monthQueries.some(({ data }) => !data))) return null;

  const mergeSession = ({ batchId, date }, index) => {
    const batchMonth = monthQueries[index].data;
    const cachedSession = batchMonth && findSession(batchMonth, date);
    const serverSession = serverSessions?.find(
      (session) => session.batchId === batchId && session.date === date,
    );
    const isTakenOnOtherDevice =
      serverSession?.isTaken &&
      !cachedSession?.isTaken &&
      getSyncStatus(entries, batchId, date) === 'synced';
    return (!batchMonth || isTakenOnOtherDevice ? serverSession : cachedSession) ?? [];
  };
  return (batchDates?.flatMap(mergeSession) ?? serverSessions)
    .map((session) => ({
      ...session,
      syncStatus: getSyncStatus(entries, session.batchId, session.date),
    }))
    .sort(
      (first, second) =>
        first.start.localeCompare(second.start) || first.batchName.localeCompare(second.batchName),
    );
};

/** Returns `shareRegister(batchMonth, 'csv' | 'pdf')`, which opens the share sheet, and `isPending`. */
export const useShareRegister = () => {
  const { mutate: shareDownload, isPending } = useShareDownload();
  const shareRegister = ({ batchId, batchName, month }, extension) =>
    shareDownload({
      url: `/batches/${batchId}/register.${extension}`,
      params: getMonthRange(month),
      fileName: `${truncateText(batchName, MAX_FILE_NAME_LENGTH)} ${month}.${extension}`,
      mimeType: MIME_TYPES[extension],
    });
  return { shareRegister, isPending };
};
