import { useQuery } from '@tanstack/react-query';
import * as batchesApi from '../api/batches';

export const batchKeys = {
  all: ['batches'],
  list: ['batches', 'list'],
  roster: (batchId) => ['batches', 'roster', batchId],
};

export const getBatchesOptions = () => ({
  queryKey: batchKeys.list,
  queryFn: batchesApi.listBatches,
});

export const getRosterOptions = (batchId) => ({
  queryKey: batchKeys.roster(batchId),
  queryFn: () => batchesApi.listRoster(batchId),
});

/** `data.items` holds every batch of the provider, of all listings, archived ones last. */
export const useBatches = () => useQuery(getBatchesOptions());

/** `data.items` holds every enrolment of the batch, ended ones too. It waits for a `batchId`. */
export const useRoster = (batchId) =>
  useQuery({ ...getRosterOptions(batchId), enabled: Boolean(batchId) });

/** Caches the batch list and every roster, so that a batch that was never opened works offline. */
export const prefetchBatchData = async (queryClient) => {
  await queryClient.fetchQuery(getBatchesOptions());
  let cursor = null;
  do {
    const requestedAt = Date.now();
    const page = await batchesApi.listRosters(cursor);
    // Signing out empties the cache; a reply that arrives afterwards must not refill it.
    if (!queryClient.getQueryData(batchKeys.list)) return;
    for (const { batchId, enrolments } of page.items) {
      const queryKey = batchKeys.roster(batchId);
      const hasNewerData = queryClient.getQueryState(queryKey)?.dataUpdatedAt > requestedAt;
      if (!hasNewerData)
        queryClient.setQueryData(queryKey, { items: enrolments, nextCursor: null });
    }
    cursor = page.nextCursor;
  } while (cursor);
};
