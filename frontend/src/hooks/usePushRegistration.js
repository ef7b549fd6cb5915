import { useEffect, useRef } from 'react';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';

/**
 * @typedef {object} PushGateway The app's half of push delivery; the server's half has `send`.
 * @property {(userId: string) => Promise<void>} register makes this device receive the user's pushes
 * @property {(userId: string) => Promise<void>} [unregister] called when their session ends
 */

/** Keeps the PushGateway, if one was handed in, informed of the signed-in user. */
export const usePushRegistration = (canRegister) => {
  const { pushGateway, crashReporter } = useServices();
  const userId = useAuth().user?.id;

  useEffect(() => {
    if (!userId || !canRegister) return;
    pushGateway?.register(userId).catch(crashReporter.recordError);
  }, [userId, canRegister, pushGateway, crashReporter]);

  // Not an effect's clean-up: Android unmounts the app when it is closed, and push must outlast that.
  const previousUserIdRef = useRef(userId);
  useEffect(() => {
    const previousUserId = previousUserIdRef.current;
    previousUserIdRef.current = userId;
    if (!previousUserId || previousUserId === userId) return;
    pushGateway?.unregister?.(previousUserId).catch(crashReporter.recordError);
  }, [userId, pushGateway, crashReporter]);
};
