import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { createEventHandler } from '../offline/liveUpdates';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

const LAUNCH_IDLE_MS = 400;

/** Turns true once no query has been fetching for LAUNCH_IDLE_MS, so the first screen loads first. */
const useHasLaunched = () => {
  const [hasLaunched, setHasLaunched] = useState(false);
  const isFetching = useIsFetching() > 0;
  useEffect(() => {
    if (hasLaunched || isFetching) return undefined;
    const timer = setTimeout(() => setHasLaunched(true), LAUNCH_IDLE_MS);
    return () => clearTimeout(timer);
  }, [hasLaunched, isFetching]);
  return hasLaunched;
};

/** Registers the signed-in user for push, and keeps their queries live while the app is open. */
export const RealtimeProvider = ({ children }) => {
  const { apiUrl, realtime } = useServices();
  const queryClient = useQueryClient();
  const userId = useAuth().user?.id;
  const hasLaunched = useHasLaunched();
  const isOnline = useIsOnline();
  // iOS suspends a socket in the background without closing it.
  const isAppActive = useIsAppActive();
  const canConnect = hasLaunched && isOnline && isAppActive;

  useEffect(() => {
    if (!userId || !canConnect) return undefined;
    return realtime.connect(apiUrl, createEventHandler(queryClient));
  }, [userId, canConnect, realtime, apiUrl, queryClient]);

  usePushRegistration(hasLaunched && isOnline);

  return children;
};
