import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHasFirstScreenLoaded } from '../hooks/useHasFirstScreenLoaded';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useIsOnline } from '../hooks/useIsOnline';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { createEventHandler } from '../offline/liveUpdates';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

/** Registers the signed-in user for push, and keeps their queries live while the app is open. */
export const RealtimeProvider = ({ children }) => {
  const { apiUrl, realtime } = useServices();
  const queryClient = useQueryClient();
  const userId = useAuth().user?.id;
  const hasLaunched = useHasFirstScreenLoaded();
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
