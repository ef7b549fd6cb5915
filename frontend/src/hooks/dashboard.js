import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useListingSelection } from '../context/ListingScopeContext';
import { getDashboardOptions } from '../offline/feeCache';
import { applyEntryToDashboard, FEE_KIND } from '../offline/queuedFees';
import { useQueuedEntries } from './fees';

/** The Dashboard of the selected listing, with the queued fee changes applied. It makes one call. */
export const useDashboard = () => {
  const { selectedId, isLoaded, selectListing } = useListingSelection();
  const entries = useQueuedEntries(FEE_KIND);
  const query = useQuery({
    ...getDashboardOptions(selectedId),
    // While changes are queued, refetched totals might already hold one of them.
    enabled: ({ state }) => isLoaded && (entries.length === 0 || !state.data),
  });

  const isListingGone = selectedId !== null && query.error?.status === 404;
  useEffect(() => {
    if (isListingGone) selectListing(null);
  }, [isListingGone, selectListing]);

  const dashboard = isLoaded ? query.data : undefined;
  return {
    ...query,
    data:
      dashboard &&
      entries.reduce((result, entry) => applyEntryToDashboard(result, entry), dashboard),
  };
};
