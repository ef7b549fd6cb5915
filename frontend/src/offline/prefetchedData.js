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
