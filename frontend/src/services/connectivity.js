import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { addErrorListener } from '../api/client';

/** Tells TanStack Query when the API is reachable and the app is active. Returns the stop function. */
export const startConnectivityMonitor = (apiUrl) => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  // `isInternetReachable` is null while the probe runs, which counts as online.
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const removeErrorListener = addErrorListener((error) => {
    if (!error.status && onlineManager.isOnline()) NetInfo.refresh();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    // iOS reports 'inactive' under a permission dialog or the Control Centre, with the app in view.
    focusManager.setFocused(state !== 'background');
    // A suspended app misses network changes, and its last probe may have been cut off.
    if (state === 'active') NetInfo.refresh();
  });

  return () => {
    removeNetworkListener();
    removeErrorListener();
    appStateSubscription.remove();
  };
};
