import { MAX_PAGE_SIZE } from '@chalklane/common/schemas/fields';

/**
 * Fetches the first `maxItemCount` items of a list as one page. Its `nextCursor` is null if they are
 * the whole list. `fetchPage({cursor, pageSize})` calls the list's route.
 */
export const fetchListPrefix = async (fetchPage, maxItemCount) => {
  let list = await fetchPage({ pageSize: MAX_PAGE_SIZE });
  while (list.nextCursor && list.items.length < maxItemCount) {
    const page = await fetchPage({ cursor: list.nextCursor, pageSize: MAX_PAGE_SIZE });
    list = { ...list, items: [...list.items, ...page.items], nextCursor: page.nextCursor };
  }
  return list;
};

/**
 * Caches one query's `data` from a bulk reply, dated `requestedAt`, since it may lack a write that
 * the server accepted during the request. Returns false, storing nothing, if the cached data is newer.
 */
export const storePrefetchedData = (queryClient, queryKey, data, requestedAt) => {
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  // A timestamp in the future comes from a device clock that has since been set back.
  if (updatedAt >= requestedAt && updatedAt <= Date.now()) return false;
  queryClient.setQueryData(queryKey, data, { updatedAt: requestedAt });
  return true;
};
