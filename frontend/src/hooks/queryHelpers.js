import { MINUTE_MS } from '@chalklane/common/durations';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

/** Options for a query that is not worth keeping offline, such as one keyed on typed text. */
export const TRANSIENT_QUERY = { meta: { isTransient: true }, gcTime: 5 * MINUTE_MS };

/** Options of an infinite query over a list route. `fetchPage(cursor)` returns `{items, nextCursor}`. */
export const createPagedOptions = ({ fetchPage, ...options }) => ({
  queryFn: ({ pageParam }) => fetchPage(pageParam),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  ...options,
});

const mergePages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** Reads a list route page by page. `data` is the first page, with the `items` of all loaded pages. */
export const usePagedQuery = (options) =>
  useInfiniteQuery({ select: mergePages, ...createPagedOptions(options) });

/** A mutation that refetches the queries under each of `queryKeys` after it succeeds. */
export const useInvalidatingMutation = (sendRequest, queryKeys) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(variables),
    onSuccess: () => {
      for (const queryKey of queryKeys) queryClient.invalidateQueries({ queryKey });
    },
  });
};
