import { useMemo } from 'react';
import { QueryView, Toolbar } from '../../../components/layout';
import { getOtherParty } from '../../../components/leads/getOtherParty';
import { Notice } from '../../../components/ui';
import { useAuth } from '../../../context/AuthContext';
import { useReadReceipts, useThread, useUnsentMessages } from '../../../hooks/messages';
import { MessageList } from './MessageList';
import { buildThreadRows } from './threadRows';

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

/** Offline, a thread that was never opened has only the message that the inbox shows. */
const UncachedConversation = ({ lead }) => {
  const { lastMessage } = lead;
  const thread = useMemo(
    () => ({
      messages: [lastMessage],
      olderCursor: null,
      readThrough: lastMessage.readAt && lastMessage.sentAt,
    }),
    [lastMessage],
  );
  return (
    <>
      <Toolbar>
        <Notice
          tone="muted"
          icon="cloud-offline-outline"
          message="Any earlier messages will load when you’re connected again."
        />
      </Toolbar>
      <LoadedConversation lead={lead} thread={thread} />
    </>
  );
};

/** The live messages of `lead`, with the user's unsent ones after them. */
export const Conversation = ({ lead }) => {
  const threadQuery = useThread(lead.id);
  if (!threadQuery.data && threadQuery.isPaused) return <UncachedConversation lead={lead} />;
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
