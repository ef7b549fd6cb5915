import { useQuery } from '@tanstack/react-query';
import { ApiError, NOT_FOUND_ERROR } from '../api/ApiError';
import * as batchesApi from '../api/batches';
import { storePrefetchedData } from '../offline/prefetchedData';
import { useInvalidatingMutation } from './queryHelpers';

export const batchKeys = {
  all: ['batches'],
  list: ['batches', 'list'],
  roster: (batchId) => ['batches', 'roster', batchId],
};

const DEPENDENT_KEYS = [
  batchKeys.all,
  ['students'],
  ['attendance'],
  ['fees'],
  ['leads'],
  ['updates'],
  ['dashboard'],
];

const getBatchesOptions = () => ({
  queryKey: batchKeys.list,
  queryFn: batchesApi.listBatches,
});

const getRosterOptions = (batchId) => ({
  queryKey: batchKeys.roster(batchId),
  queryFn: () => batchesApi.listRoster(batchId),
});

/** `data.items` holds every batch of the provider, of all listings, archived ones last. */
export const useBatches = () => useQuery(getBatchesOptions());

/** Reads one batch from the list. A batch that the fetched list lacks is reported as a 404. */
export const useBatch = (batchId) => {
  const query = useBatches();
  const data = query.data?.items.find(({ id }) => id === batchId);
  const isMissing = !data && query.isSuccess && query.fetchStatus === 'idle';
  const error = isMissing ? new ApiError(NOT_FOUND_ERROR, 404) : query.error;
  return { ...query, data, error };
};

/** `data.items` holds every enrolment of the batch, ended ones too. It waits for a `batchId`. */
export const useRoster = (batchId) =>
  useQuery({ ...getRosterOptions(batchId), enabled: Boolean(batchId) });

/** A mutation that changes a batch or its students. */
export const useRosterMutation = (sendRequest) =>
  useInvalidatingMutation(sendRequest, DEPENDENT_KEYS);

/** A mutation of the batch's fields. Without `batchId`, it creates the batch. */
export const useSaveBatch = (batchId) =>
  useRosterMutation((fields) =>
    batchId ? batchesApi.updateBatch(batchId, fields) : batchesApi.createBatch(fields),
  );

/** Caches the batch list and every roster, so that a batch that was never opened works offline. */
export const prefetchBatchData = async (queryClient) => {
  await queryClient.query(getBatchesOptions());
  let cursor = null;
  do {
    const requestedAt = Date.now();
    const page = await batchesApi.listRosters(cursor);
    for (const { batchId, enrolments } of page.items) {
      const roster = { items: enrolments, nextCursor: null };
      storePrefetchedData(queryClient, batchKeys.roster(batchId), roster, requestedAt);
    }
    cursor = page.nextCursor;
  } while (cursor);
};
