import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import * as leadsApi from '../api/leads';
import { useAuth } from '../context/AuthContext';
import { useMessageQueue } from '../context/MessageQueueContext';
import { leadKeys } from '../offline/leadKeys';
import { refetchQueries } from '../offline/liveUpdates';
import { fetchLatestMessages, fetchMissedMessages, mergeMessages } from '../offline/threadCache';
import { notificationKeys } from './notifications';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useStoredState } from './useStoredState';

/**
 * Reads a Thread. Opening it replaces the cached messages with the latest page, which bounds the
 * cache and drops deleted messages. Every later fetch asks only for what is new.
 */
export const useThread = (leadId) => {
  const userId = useAuth().user.id;
  const openedLeadIdRef = useRef(null);
  return useQuery({
    queryKey: leadKeys.thread(leadId),
    queryFn: async ({ client, queryKey, signal }) => {
      const getThread = () => client.getQueryData(queryKey);
      if (openedLeadIdRef.current === leadId) return fetchMissedMessages(leadId, getThread);
      const thread = await fetchLatestMessages(leadId, userId);
      if (!signal.aborted) openedLeadIdRef.current = leadId;
      return thread;
    },
    staleTime: 0,
  });
};

/** A mutation of a Thread's `olderCursor`, which adds that page to the cached thread. */
export const useLoadOlderMessages = (leadId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cursor) => leadsApi.listMessages(leadId, { order: 'desc', cursor }),
    onSuccess: ({ items, nextCursor }, cursor) => {
      // If the thread was replaced meanwhile, the page would leave a gap in it.
      queryClient.setQueryData(leadKeys.thread(leadId), (thread) =>
        thread?.olderCursor === cursor
          ? { ...mergeMessages(thread, items), olderCursor: nextCursor }
          : undefined,
      );
    },
  });
};

/** Marks the received `messages` as read while the user can see them. */
export const useReadReceipts = (leadId, messages) => {
  const userId = useAuth().user.id;
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const { mutate: markThreadRead } = useMutation({
    mutationFn: (through) => leadsApi.markThreadRead(leadId, through),
    onSuccess: () => refetchQueries(queryClient, [leadKeys.lists, notificationKeys.all]),
    retry: 2,
  });

  const lastReceived = messages.filter(({ senderId }) => senderId !== userId).at(-1);
  const unreadThrough = lastReceived?.readAt === null ? lastReceived.sentAt : null;
  useEffect(() => {
    if (unreadThrough && isFocused && isAppActive && isOnline) markThreadRead(unreadThrough);
  }, [unreadThrough, isFocused, isAppActive, isOnline, markThreadRead]);
};

/** @returns {OutboxEntry[]} the thread's messages that the server has not accepted, oldest first */
export const useUnsentMessages = (leadId) => {
  const queue = useMessageQueue();
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  return useMemo(
    () => entries.filter(({ details }) => details.leadId === leadId),
    [entries, leadId],
  );
};

/** Returns `sendMessage(text)`, which resolves once the message is stored on the device. */
export const useSendMessage = (leadId) => {
  const queue = useMessageQueue();
  // Without scopes, a refused message does not hold back the ones after it.
  return (text) => queue.enqueue({ kind: 'message', scopes: [], details: { leadId, text } });
};

export const useDraft = (leadId) => useStoredState(`draft:${leadId}`, '');
