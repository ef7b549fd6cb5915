import { useQueryClient } from '@tanstack/react-query';
import { buildLeadList } from '../offline/cachedLeads';
import { leadKeys, useLeads } from './leads';
import { useIsOnline } from './useIsOnline';

/** Like `useLeads`. Offline, it filters the prefetched inbox, unless the fetched list is newer or longer. */
export const useProviderLeads = (filters) => {
  const query = useLeads(filters);
  const inbox = useQueryClient().getQueryState(leadKeys.list({}));
  const isOnline = useIsOnline();
  if (isOnline || !inbox?.data) return query;

  const isPartial = Boolean(inbox.data.pages.at(-1).nextCursor);
  const hasFetchedList = query.data && !query.isPlaceholderData;
  if (hasFetchedList && (isPartial || query.dataUpdatedAt >= inbox.dataUpdatedAt)) return query;
  const leads = inbox.data.pages.flatMap(({ items }) => items);
  return { ...query, data: buildLeadList(leads, filters, { isPartial }), hasNextPage: false };
};
