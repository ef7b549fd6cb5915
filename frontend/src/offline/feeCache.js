/** Keeps the cached fee queries complete and current, so that they can be read offline. */
import { noop } from '@tanstack/react-query';
import { getDashboard } from '../api/dashboard';
import { listMonthlyFees } from '../api/fees';
import { dashboardKeys, feeKeys } from './feeKeys';
import { SNAPSHOT_QUERIES } from './feeSnapshot';
import { applyEntryToDashboard, applyEntryToList, applyEntryToMonthlyFees } from './queuedFees';

const ROOT_KEYS = [feeKeys.all, dashboardKeys.all];

export const MONTHLY_FEES_QUERY = { queryKey: feeKeys.monthly, queryFn: listMonthlyFees };

/** `listingId` is null for all listings. */
export const getDashboardOptions = (listingId) => ({
  queryKey: dashboardKeys.listing(listingId),
  queryFn: () => getDashboard(listingId),
});

/** Caches the fee snapshot, the monthly fees, and the Dashboard of each choice of listing. */
export const prefetchFeeData = async (queryClient) => {
  const fetchQueries = (queries) =>
    Promise.all(queries.map((options) => queryClient.query(options)));
  const [{ totals }] = await fetchQueries([...SNAPSHOT_QUERIES, MONTHLY_FEES_QUERY]);
  const listingIds = totals.length > 1 ? totals.map(({ listingId }) => listingId) : [];
  await fetchQueries([null, ...listingIds].map(getDashboardOptions));
};

export const mergeFeePages = ({ pages }) => ({
  ...pages[0],
  items: pages.flatMap(({ items }) => items),
  nextCursor: pages.at(-1).nextCursor,
});

const listCachedRecords = (data) => {
  if (!data) return [];
  return data.pages ? mergeFeePages(data).items : (data.items ?? [data]);
};

/** Returns the most recently fetched copy of a record in any fee query, or undefined. */
export const findCachedFee = (queryClient, feeId) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: feeKeys.all })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ state }) => listCachedRecords(state.data).find(({ id }) => id === feeId))
    .find(Boolean);

/** Replaces the data of each query under `queryKey` with `updateData(data, filters)`, at its old age. */
const updateQueries = (queryClient, queryKey, updateData) => {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt: updatedAt } = query.state;
    if (!data) continue;
    queryClient.setQueryData(query.queryKey, updateData(data, query.queryKey.at(-1)), {
      updatedAt,
    });
  }
};

/** Makes the queries refetch once the outbox has emptied, also if the server refuses a change. */
export const markFeeQueriesStale = (queryClient) => {
  for (const queryKey of ROOT_KEYS) {
    queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
};

/**
 * Cancels the reads in flight, whose replies may predate an accepted write, then calls `updateCache`
 * and marks the queries stale.
 */
const storeAcceptedWrite = async (queryClient, updateCache) => {
  await Promise.all(ROOT_KEYS.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  updateCache();
  for (const queryKey of ROOT_KEYS) queryClient.invalidateQueries({ queryKey });
};

const refreshSnapshot = (queryClient) => {
  for (const options of SNAPSHOT_QUERIES) queryClient.query(options).catch(noop);
};

export const handleFeeReply = async (queryClient, entry, reply) => {
  const savedFee = entry.details.change && reply ? reply : undefined;
  const wasFetchingSnapshot = queryClient.isFetching({ queryKey: feeKeys.snapshots }) > 0;
  const updateList = (list, filters) => applyEntryToList(list, filters, entry, savedFee);

  await storeAcceptedWrite(queryClient, () => {
    updateQueries(queryClient, feeKeys.snapshots, updateList);
    updateQueries(queryClient, feeKeys.lists, (data, filters) => {
      const list = updateList(mergeFeePages(data), filters);
      // The emptied pages make a refetch load as many pages as the user had scrolled through.
      const laterPages = data.pages
        .slice(1)
        .map(() => ({ items: [], nextCursor: list.nextCursor }));
      return { ...data, pages: [list, ...laterPages] };
    });
    updateQueries(queryClient, dashboardKeys.all, (dashboard) =>
      applyEntryToDashboard(dashboard, entry, savedFee),
    );
    if (savedFee) queryClient.setQueryData(feeKeys.detail(savedFee.id), savedFee);
  });
  if (wasFetchingSnapshot) refreshSnapshot(queryClient);
};

export const handleMonthlyFeeReply = async (queryClient, entry) => {
  await storeAcceptedWrite(queryClient, () =>
    updateQueries(queryClient, feeKeys.monthly, (page) => applyEntryToMonthlyFees(page, entry)),
  );
  // The server has raised this month's dues.
  refreshSnapshot(queryClient);
};
