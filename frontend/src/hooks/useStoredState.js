import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAuth } from '../context/AuthContext';
import { getAccountKey } from '../offline/storedSession';

/**
 * A JSON value that is kept on the device for the current account and shared by every caller with
 * the same `name`. Setting null deletes it. Updates render asynchronously, so a text input keeps
 * its own state and writes through. `setValue` also takes a function of the stored value or null.
 */
export const useStoredState = (name, defaultValue) => {
  const storageKey = getAccountKey(useAuth().user?.id, name);
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['storedState', storageKey],
    queryFn: async () => JSON.parse(await AsyncStorage.getItem(storageKey)),
    networkMode: 'always',
    staleTime: 'static',
    meta: { isTransient: true },
  });

  const setValue = useCallback(
    (update) => {
      const currentValue = queryClient.getQueryData(['storedState', storageKey]) ?? null;
      const value = typeof update === 'function' ? update(currentValue) : update;
      queryClient.setQueriesData({ queryKey: ['storedState', storageKey] }, value);
      return value === null
        ? AsyncStorage.removeItem(storageKey)
        : AsyncStorage.setItem(storageKey, JSON.stringify(value));
    },
    [queryClient, storageKey],
  );

  return { value: query.data ?? defaultValue, setValue, isLoaded: !query.isPending };
};
