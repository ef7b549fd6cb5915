import {
  applyMarks,
  deriveLaterMonth,
  selectEnrolment,
} from '@chalklane/common/attendance/batchMonth';
import { getDateAtOffset, getMonth, shiftMonth } from '@chalklane/common/dates';
import { DAY_MS } from '@chalklane/common/durations';
import { noop } from '@tanstack/react-query';
import * as attendanceApi from '../api/attendance';
import { storePrefetchedData } from './prefetchedData';

// The stored cache expires after 60 days, which span at most three month boundaries.
const MAX_DERIVED_MONTHS = 3;

export const attendanceKeys = {
  all: ['attendance'],
  batchMonths: ['attendance', 'batch'],
  batch: (batchId) => ['attendance', 'batch', batchId],
  batchMonth: (batchId, month) => ['attendance', 'batch', batchId, month],
  enrolmentMonths: ['attendance', 'enrolment'],
  enrolmentMonth: (enrolmentId, month) => ['attendance', 'enrolment', enrolmentId, month],
  reports: ['attendance', 'reports'],
  report: (name, params) => ['attendance', 'reports', name, params],
  holidays: (listingId) => ['attendance', 'holidays', listingId],
};

export const listCachedMonths = (queryClient) =>
  queryClient
    .getQueriesData({ queryKey: attendanceKeys.batchMonths })
    .flatMap(([, batchMonth]) => batchMonth ?? []);

/** Returns the cached month, or derives it if it began after the batch was last fetched. */
const findBatchMonth = (queryClient, batchId, month) => {
  for (let distance = 0; distance <= MAX_DERIVED_MONTHS; distance += 1) {
    const queryKey = attendanceKeys.batchMonth(batchId, shiftMonth(month, -distance));
    const cached = queryClient.getQueryData(queryKey);
    if (cached?.month === month) return cached;
    if (cached && month >= getMonth(cached.fetchedOn)) return deriveLaterMonth(cached, month);
  }
  return undefined;
};

export const getBatchMonthOptions = (queryClient, batchId, month) => ({
  queryKey: attendanceKeys.batchMonth(batchId, month),
  queryFn: () => attendanceApi.getBatchMonth(batchId, month),
  initialData: () => findBatchMonth(queryClient, batchId, month),
  initialDataUpdatedAt: 0,
});

const findEnrolment = (batchMonth, enrolmentId) =>
  batchMonth?.enrolments.find((enrolment) => enrolment.enrolmentId === enrolmentId);

/** Returns any cached month that holds the enrolment. */
export const findMonthOfEnrolment = (queryClient, enrolmentId) =>
  listCachedMonths(queryClient).find((batchMonth) => findEnrolment(batchMonth, enrolmentId));

export const getEnrolmentMonthOptions = (queryClient, enrolmentId, month) => ({
  queryKey: attendanceKeys.enrolmentMonth(enrolmentId, month),
  queryFn: () => attendanceApi.getEnrolmentMonth(enrolmentId, month),
  initialData: () => {
    const batchId = findMonthOfEnrolment(queryClient, enrolmentId)?.batchId;
    const batchMonth = batchId && findBatchMonth(queryClient, batchId, month);
    const enrolment = findEnrolment(batchMonth, enrolmentId);
    return enrolment && selectEnrolment(batchMonth, enrolment);
  },
  initialDataUpdatedAt: 0,
});

export const getInsightsOptions = (listingId) => ({
  queryKey: attendanceKeys.report('insights', { listingId }),
  queryFn: () => attendanceApi.getInsights(listingId),
});

export const getTrendsOptions = (listingId) => ({
  queryKey: attendanceKeys.report('trends', { listingId }),
  queryFn: () => attendanceApi.listBatchTrends(listingId),
});

const storePrefetchedMonth = (queryClient, batchMonth, requestedAt) => {
  const { batchId, month, fetchedOn } = batchMonth;
  const queryKey = attendanceKeys.batchMonth(batchId, month);
  const isStored = storePrefetchedData(queryClient, queryKey, batchMonth, requestedAt);
  if (!isStored || month !== getMonth(fetchedOn)) return;

  // A month that was opened ahead of time would otherwise begin with the roster of that day.
  for (let distance = 1; distance <= MAX_DERIVED_MONTHS; distance += 1) {
    const laterMonth = shiftMonth(month, distance);
    queryClient.setQueryData(
      attendanceKeys.batchMonth(batchId, laterMonth),
      (cached) => cached && deriveLaterMonth(batchMonth, laterMonth),
      { updatedAt: requestedAt },
    );
  }
};

/** Caches `month` of every unarchived batch, and returns the fetched months. */
const prefetchMonth = async (queryClient, month) => {
  const batchMonths = [];
  let cursor = null;
  do {
    const requestedAt = Date.now();
    const page = await attendanceApi.listBatchMonths(month, cursor);
    for (const batchMonth of page.items) storePrefetchedMonth(queryClient, batchMonth, requestedAt);
    batchMonths.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return batchMonths;
};

/** The device's offset, which stands in for a listing's until the first reply names that. */
export const getDeviceUtcOffset = () => -new Date().getTimezoneOffset();

/** Caches each batch's current month, once a day its previous month, and the reports. */
export const prefetchAttendanceData = async (queryClient) => {
  const deviceMonth = getMonth(getDateAtOffset(getDeviceUtcOffset()));
  const otherMonths = new Set();
  for (const { batchId, fetchedOn } of await prefetchMonth(queryClient, deviceMonth)) {
    const previousMonth = shiftMonth(getMonth(fetchedOn), -1);
    const state = queryClient.getQueryState(attendanceKeys.batchMonth(batchId, previousMonth));
    otherMonths.add(getMonth(fetchedOn));
    if (Date.now() - (state?.dataUpdatedAt ?? 0) > DAY_MS) otherMonths.add(previousMonth);
  }
  otherMonths.delete(deviceMonth);
  for (const month of otherMonths) await prefetchMonth(queryClient, month);
  await queryClient.query(getInsightsOptions());
  await queryClient.query(getTrendsOptions());
};

/** Writes an accepted register into the cached months, and refetches what the server derives. */
export const handleRegisterReply = async (queryClient, entry, reply) => {
  const { batchId, date } = entry.request.data;
  const monthOptions = getBatchMonthOptions(queryClient, batchId, getMonth(date));
  // After a restart, a derived month is not in the cache until a screen reads it.
  if (!queryClient.getQueryData(monthOptions.queryKey)) {
    queryClient.setQueryData(monthOptions.queryKey, monthOptions.initialData());
  }
  const monthKeys = [attendanceKeys.batch(batchId), attendanceKeys.enrolmentMonths];
  for (const queryKey of monthKeys) {
    // A fetch that began before the write would replace the marks with older data.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData({ queryKey }, (batchMonth) =>
      batchMonth?.batchId === batchId && batchMonth.month === getMonth(date)
        ? applyMarks(batchMonth, date, reply.items)
        : undefined,
    );
  }
  const derivedKeys = [attendanceKeys.reports, ['dashboard'], ['batches'], ['students']];
  for (const queryKey of [...monthKeys, ...derivedKeys])
    queryClient.invalidateQueries({ queryKey });
  // The register may be closed by now, and its month may have been derived or be days old.
  queryClient.query(monthOptions).catch(noop);
};
