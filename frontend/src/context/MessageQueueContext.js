import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { sendMessage } from '../api/leads';
import { leadKeys } from '../offline/leadKeys';
import { refetchQueries } from '../offline/liveUpdates';
import { getAccountKey } from '../offline/storedSession';
import { mergeMessages } from '../offline/threadCache';
import { useAuth } from './AuthContext';
import { useRunningOutbox } from './OutboxContext';

const MessageQueueContext = createContext(null);

/** Only a lost connection or session is retried silently; the sender sees any refusal. */
const isRetryable = ({ status }) => !status || status === 401;

const storeSentMessage = async (queryClient, message) => {
  const threadKey = leadKeys.thread(message.leadId);
  await refetchQueries(queryClient, [threadKey, leadKeys.detail(message.leadId), leadKeys.lists]);
  queryClient.setQueryData(threadKey, (thread) => thread && mergeMessages(thread, [message]));
};

/** An Outbox for messages, so that an unsent one survives its screen and a restart. */
export const MessageQueueProvider = ({ children }) => {
  const userId = useAuth().user?.id;
  const queryClient = useQueryClient();
  const options = useMemo(
    () => ({
      keyPrefix: getAccountKey(userId, 'message:'),
      isRetryable,
      sendEntry: ({ id, details }) => sendMessage({ ...details, clientId: id }),
      onReply: (_entry, message) => storeSentMessage(queryClient, message),
    }),
    [userId, queryClient],
  );
  return <MessageQueueContext value={useRunningOutbox(options)}>{children}</MessageQueueContext>;
};

/** @returns {Outbox} whose entries have `details: {leadId, text}` */
export const useMessageQueue = () => useContext(MessageQueueContext);
