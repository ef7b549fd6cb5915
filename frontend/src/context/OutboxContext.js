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

export const OutboxProvider = ({ children }) => {
  const userId = useAuth().user?.id ?? 'guest';
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();

  const outbox = useMemo(
    () =>
      new Outbox({
        userId,
        storage: AsyncStorage,
        generateId: randomUUID,
        sendEntry: sendOutboxEntry,
        checkHealth,
        onReply: (entry, reply) => replyHandlers[entry.kind](queryClient, entry, reply),
        onError: crashReporter.recordError,
      }),
    [userId, queryClient, crashReporter],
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

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
};

export const useOutbox = () => useContext(OutboxContext);

/** @returns {OutboxEntry[]} the unsent entries, oldest first */
export const useOutboxEntries = () => {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
};
