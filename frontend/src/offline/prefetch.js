import { MINUTE_MS } from '@chalklane/common/durations';
import { useQuery } from '@tanstack/react-query';
import { useAuth } from '../context/AuthContext';
import { prefetchBatchData } from '../hooks/batches';
import { prefetchNotificationData } from '../hooks/notifications';
import { useHasFirstScreenLoaded } from '../hooks/useHasFirstScreenLoaded';
import { attendanceKeys, prefetchAttendanceData } from './attendanceCache';
import { prefetchFeeData } from './feeCache';
import { prefetchLeadData } from './leadPrefetch';
import { prefetchListingData } from './listingPrefetch';

/** Each is `(queryClient) => Promise`, and caches one domain's provider data in a few calls. */
const PREFETCHERS = [
  // Registers come first, in case the signal lasts only a moment.
  prefetchAttendanceData,
  prefetchBatchData,
  prefetchFeeData,
  prefetchListingData,
  prefetchLeadData,
  prefetchNotificationData,
];

const PREFETCH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_RETRY_COUNT = 2;

const runPrefetchers = async ({ client }) => {
  const results = await Promise.allSettled(PREFETCHERS.map((prefetchData) => prefetchData(client)));
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return null;
};

/**
 * As a query, the prefetch repeats on reconnect and in the foreground. Its key is under attendance's
 * root, which every change to a batch, a roster or the calendar invalidates, so it repeats then too.
 */
const ProviderPrefetcher = () => {
  useQuery({
    queryKey: [...attendanceKeys.all, 'prefetch'],
    queryFn: runPrefetchers,
    enabled: useHasFirstScreenLoaded(),
    // Without data, an invalidation during the first run would not start another.
    initialData: null,
    initialDataUpdatedAt: 0,
    staleTime: PREFETCH_INTERVAL_MS,
    refetchOnReconnect: 'always',
    retry: MAX_RETRY_COUNT,
    meta: { isTransient: true },
  });
  return null;
};

/** Fetches a signed-in provider's data ahead, so that screens never opened still work offline. */
export const Prefetcher = () => {
  const { user } = useAuth();
  return user?.role === 'provider' ? <ProviderPrefetcher key={user.id} /> : null;
};
