import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { getProfile } from '../api/accounts';
import { addErrorListener, setSessionToken } from '../api/client';
import { useIsOnline } from '../hooks/useIsOnline';
import { clearStoredSession, loadStoredSession, storeUser } from '../offline/storedSession';
import { useQueryCache } from './DataContext';
import { useServices } from './ServicesContext';
import { useToast } from './ToastContext';

const AuthContext = createContext(null);

/** Holds the signed-in user, and renders `children` once the stored session has been read. */
export const AuthProvider = ({ children }) => {
  const { tokenStore, files, crashReporter } = useServices();
  const queryCache = useQueryCache();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const [isLoaded, setIsLoaded] = useState(false);
  const [user, setUser] = useState(null);
  const userId = user?.id;

  const updateUser = useCallback(async (nextUser) => {
    await storeUser(nextUser);
    setUser(nextUser);
  }, []);

  const startSession = useCallback(
    async (session) => {
      await tokenStore.setToken(session.token);
      setSessionToken(session.token);
      await queryCache.clear();
      await updateUser(session.user);
    },
    [tokenStore, queryCache, updateUser],
  );

  const endSession = useCallback(async () => {
    setSessionToken(null);
    setUser(null);
    await Promise.all([clearStoredSession(tokenStore), queryCache.clear(), files.deleteFiles()]);
  }, [tokenStore, queryCache, files]);

  useEffect(() => {
    loadStoredSession(tokenStore)
      .then((session) => {
        setSessionToken(session?.token ?? null);
        setUser(session?.user ?? null);
      }, crashReporter.recordError)
      .then(() => setIsLoaded(true));
  }, [tokenStore, crashReporter]);

  useEffect(() => {
    if (!userId) return undefined;
    return addErrorListener((error) => {
      if (error.status !== 401) return;
      endSession();
      showToast('Please sign in again', 'info');
    });
  }, [userId, endSession, showToast]);

  useEffect(() => {
    if (!userId || !isOnline) return undefined;
    let isCurrent = true;
    // If the refresh fails, the stored profile stays in use.
    getProfile().then(
      (profile) => isCurrent && updateUser(profile),
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [userId, isOnline, updateUser]);

  const value = useMemo(
    () => ({ user, updateUser, startSession, endSession }),
    [user, updateUser, startSession, endSession],
  );
  return <AuthContext value={value}>{isLoaded && children}</AuthContext>;
};

export const useAuth = () => useContext(AuthContext);
