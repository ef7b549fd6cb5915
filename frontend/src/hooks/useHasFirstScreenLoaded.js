import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

/** Becomes true once a query of the first screen has loaded and no other is in flight. */
export const useHasFirstScreenLoaded = () => {
  const queryClient = useQueryClient();
  const [hasLoaded, setHasLoaded] = useState(false);
  useEffect(() => {
    if (hasLoaded) return undefined;
    let hasReply = false;
    return queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (!['success', 'error'].includes(action?.type) || action.manual) return;
      hasReply ||= !query.meta?.isTransient;
      if (hasReply && queryClient.isFetching() === 0) setHasLoaded(true);
    });
  }, [queryClient, hasLoaded]);
  // The delay lets the screen draw before background requests compete with it.
  return useDebouncedValue(hasLoaded);
};
