import { useQueryClient } from '@tanstack/react-query';
import { buildLeadList, listCachedLeads } from '../offline/cachedLeads';
import { leadKeys } from '../offline/leadKeys';
import { useLeads } from './leads';
import { useIsOnline } from './useIsOnline';

/** Like `useLeads`. Offline, it builds the list from all cached leads. */
export const useProviderLeads = (filters) => {
  const query = useLeads(filters);
  const queryClient = useQueryClient();
  const snapshot = queryClient.getQueryData(leadKeys.snapshot);
  const isOnline = useIsOnline();
  if (isOnline || !snapshot) return query;

  const isPartial = snapshot.nextCursor !== null;
  const data = buildLeadList(listCachedLeads(queryClient), filters, { isPartial });
  return { ...query, data, hasNextPage: false };
};
