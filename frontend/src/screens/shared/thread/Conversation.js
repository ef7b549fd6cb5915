import { useMemo } from 'react';
import { QueryView, Toolbar } from '../../../components/layout';
import { getOtherParty } from '../../../components/leads/getOtherParty';
import { Notice } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useReadReceipts, useThread, useUnsentMessages } from '../../../hooks/messages';
import { mergeMessages } from '../../../offline/threadCache';
import { MessageList } from './MessageList';
import { buildThreadRows } from './threadRows';

const EMPTY_THREAD = { messages: [], olderCursor: null, readThrough: null };

const LoadedConversation = ({ lead, thread, isCurrent }) => {
  const { user } = useAuth();
  const unsentMessages = useUnsentMessages(lead.id);
  // A cached thread still names the message that was the first unread one on an earlier visit.
  const firstUnreadId = isCurrent ? thread.firstUnreadId : undefined;
  const rows = useMemo(
    () => buildThreadRows({ ...thread, firstUnreadId }, unsentMessages, user.id),
    [thread, firstUnreadId, unsentMessages, user.id],
  );
  useReadReceipts(lead.id, thread.messages);
  return (
    <MessageList
      lead={lead}
      rows={rows}
      olderCursor={thread.olderCursor}
      otherPartyName={getOtherParty(lead, user).name}
    />
  );
};

/** Offline, the inbox may hold a message that arrived after the thread was last cached. */
const IncompleteConversation = ({ lead, cachedThread = EMPTY_THREAD }) => {
  const { lastMessage } = lead;
  const thread = useMemo(
    () => mergeMessages(cachedThread, [lastMessage]),
    [cachedThread, lastMessage],
  );
  return (
    <>
      <Toolbar>
        <Notice
          tone="muted"
          icon="cloud-offline-outline"
          message="Any other messages will load when you’re connected again."
        />
      </Toolbar>
      <LoadedConversation lead={lead} thread={thread} />
    </>
  );
};

/** The live messages of `lead`, with the user's unsent ones after them. */
export const Conversation = ({ lead }) => {
  const threadQuery = useThread(lead.id);
  const isComplete = threadQuery.data?.messages.some(({ id }) => id === lead.lastMessage.id);
  if (threadQuery.isPaused && !isComplete) {
    return <IncompleteConversation lead={lead} cachedThread={threadQuery.data} />;
  }
  return (
    <QueryView query={threadQuery}>
      {(thread) => (
        <LoadedConversation
          lead={lead}
          thread={thread}
          isCurrent={threadQuery.isFetchedAfterMount}
        />
      )}
    </QueryView>
  );
};
