import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { configureClient } from '../api/client';
import { createQueryCache } from '../offline/queryCache';
import { startConnectivityMonitor } from '../services/connectivity';
import { useServices } from './ServicesContext';

const defaultOptions = {
  queries: {
    staleTime: 15_000,
    // Restored and prefetched queries have no observer, and must still be there when offline.
    gcTime: Infinity,
    retry: (failureCount, error) =>
      failureCount < 1 && (error.code === 'offline' || error.status >= 500),
  },
  // A write outside the outbox fails at once when offline, so the form can keep its text.
  mutations: { networkMode: 'always', gcTime: 0 },
};

const QueryCacheContext = createContext(null);

/** Provides the query client, and renders `children` once the stored cache is restored. */
export const DataProvider = ({ children }) => {
  const { apiUrl, httpAdapter, crashReporter } = useServices();
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  const [queryCache] = useState(() => createQueryCache(queryClient, AsyncStorage));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    configureClient({ apiUrl, httpAdapter });
    return startConnectivityMonitor(apiUrl);
  }, [apiUrl, httpAdapter]);

  useEffect(() => {
    if (isRestored) return queryCache.subscribe(crashReporter.recordError);
    queryCache
      .restore()
      .catch(crashReporter.recordError)
      .then(() => setIsRestored(true));
    return undefined;
  }, [queryCache, crashReporter, isRestored]);

  return (
    <QueryCacheContext value={queryCache}>
      <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>
    </QueryCacheContext>
  );
};

export const useQueryCache = () => useContext(QueryCacheContext);
