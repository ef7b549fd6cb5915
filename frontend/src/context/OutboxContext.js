import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { checkHealth, sendOutboxEntry } from '../api/system';
import { Outbox } from '../offline/outbox';
import { replyHandlers } from '../offline/replyHandlers';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

const OutboxContext = createContext(null);

/** Runs an Outbox for the current account. `options` must be memoized; see its constructor. */
export const useRunningOutbox = (options) => {
  const userId = useAuth().user?.id ?? 'guest';
  const { crashReporter } = useServices();

  const outbox = useMemo(
    () =>
      new Outbox({
        userId,
        storage: AsyncStorage,
        generateId: randomUUID,
        checkHealth,
        onError: crashReporter.recordError,
        ...options,
      }),
    [userId, crashReporter, options],
  );

  useEffect(() => {
    outbox.start().catch(crashReporter.recordError);
    const listenerRemovers = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isActive) => isActive && outbox.flush()),
    );
    return () => {
      listenerRemovers.forEach((removeListener) => removeListener());
      outbox.stop();
    };
  }, [outbox, crashReporter]);

  return outbox;
};

export const OutboxProvider = ({ children }) => {
  const queryClient = useQueryClient();
  const options = useMemo(
    () => ({
      sendEntry: sendOutboxEntry,
      onReply: (entry, reply) => replyHandlers[entry.kind](queryClient, entry, reply),
    }),
    [queryClient],
  );
  return <OutboxContext value={useRunningOutbox(options)}>{children}</OutboxContext>;
};

export const useOutbox = () => useContext(OutboxContext);

/** @returns {OutboxEntry[]} the unsent entries, oldest first */
export const useOutboxEntries = () => {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
};
