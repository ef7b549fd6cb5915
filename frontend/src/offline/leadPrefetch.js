import { MAX_THREADS_PER_REQUEST } from '@chalklane/common/schemas/leads';
import { hashKey } from '@tanstack/react-query';
import * as leadsApi from '../api/leads';
import { getLeadsOptions } from '../hooks/leads';
import { createPagedOptions } from '../hooks/queryHelpers';
import { leadKeys } from './leadKeys';
import { fetchListPrefix, storePrefetchedData } from './prefetchedData';
import { buildThread } from './threadCache';

// The snapshot is one row of the stored cache, and this keeps it within the row size limit.
const MAX_SNAPSHOT_LEADS = 500;

/** An open thread keeps itself current, and may hold older pages that a replacement would drop. */
const isThreadOutdated = (queryClient, { id, lastMessage }) => {
  const query = queryClient.getQueryCache().get(hashKey(leadKeys.thread(id)));
  return !query?.isActive() && query?.state.data?.syncedThrough !== lastMessage.sentAt;
};

const prefetchThreads = async (queryClient, leads) => {
  const outdatedLeads = leads.filter((lead) => isThreadOutdated(queryClient, lead));
  for (let offset = 0; offset < outdatedLeads.length; offset += MAX_THREADS_PER_REQUEST) {
    const requestedLeads = outdatedLeads.slice(offset, offset + MAX_THREADS_PER_REQUEST);
    const requestedAt = Date.now();
    const { items: pages } = await leadsApi.listThreads(requestedLeads.map(({ id }) => id));
    for (const page of pages) {
      storePrefetchedData(
        queryClient,
        leadKeys.thread(page.leadId),
        buildThread(page),
        requestedAt,
      );
    }
  }
};

/** Updates the leads that were opened, and removes those that a complete `snapshot` shows to be deleted. */
const reconcileOpenedLeads = (queryClient, snapshot, requestedAt) => {
  const leadsById = new Map(snapshot.items.map((lead) => [lead.id, lead]));
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: leadKeys.details })) {
    const lead = leadsById.get(queryKey.at(-1));
    if (lead) storePrefetchedData(queryClient, queryKey, lead, requestedAt);
  }
  if (snapshot.nextCursor) return;
  const isDeleted = ({ queryKey, state }) =>
    !leadsById.has(queryKey.at(-1)) && state.dataUpdatedAt < requestedAt;
  for (const queryKey of [leadKeys.details, leadKeys.threads]) {
    queryClient.removeQueries({ queryKey, type: 'inactive', predicate: isDeleted });
  }
};

/** Caches the inbox's first page, and the most recently active leads with their latest messages. */
export const prefetchLeadData = async (queryClient) => {
  await queryClient.infiniteQuery(createPagedOptions(getLeadsOptions({})));
  const requestedAt = Date.now();
  const snapshot = await fetchListPrefix(leadsApi.listLeads, MAX_SNAPSHOT_LEADS);
  storePrefetchedData(queryClient, leadKeys.snapshot, snapshot, requestedAt);
  reconcileOpenedLeads(queryClient, snapshot, requestedAt);
  await prefetchThreads(queryClient, snapshot.items);
};
