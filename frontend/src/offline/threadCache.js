import * as leadsApi from '../api/leads';

/**
 * @typedef {object} Thread The cached part of a conversation.
 * @property {object[]} messages oldest first
 * @property {string | null} olderCursor loads the page before `messages`
 * @property {string} syncedThrough no message up to this `sentAt` is missing. A message that the
 *   user has just sent does not advance it, since an unseen one may precede it.
 * @property {string | null} readThrough the other party has read the user's messages up to here
 * @property {string} [firstUnreadId] the first message that was unread when the thread was opened
 */

/** Returns `thread` with `messages` added, each once and in order. */
export const mergeMessages = (thread, messages) => {
  const messagesById = new Map([...thread.messages, ...messages].map((item) => [item.id, item]));
  return {
    ...thread,
    messages: [...messagesById.values()].sort((first, second) =>
      first.sentAt < second.sentAt ? -1 : 1,
    ),
  };
};

/** @returns {Thread} the thread that ends with a page of messages in descending order */
export const buildThread = ({ items, nextCursor, readThrough }) => {
  const messages = [...items].reverse();
  return {
    messages,
    olderCursor: nextCursor,
    syncedThrough: messages.at(-1).sentAt,
    readThrough,
  };
};

/** @returns {Promise<Thread>} the latest page of the thread */
export const fetchLatestMessages = async (leadId, userId) => {
  const thread = buildThread(await leadsApi.listMessages(leadId, { order: 'desc' }));
  const firstUnread = thread.messages.find(
    ({ senderId, readAt }) => senderId !== userId && !readAt,
  );
  return { ...thread, firstUnreadId: firstUnread?.id };
};

/**
 * Fetches what the cached thread has missed. `getThread()` is read again afterwards, since sending
 * and scrolling change the cache meanwhile.
 * @returns {Promise<Thread>}
 */
export const fetchMissedMessages = async (leadId, getThread) => {
  const since = getThread().syncedThrough;
  const messages = [];
  let page;
  do {
    page = await leadsApi.listMessages(leadId, { since, cursor: page?.nextCursor });
    messages.push(...page.items);
  } while (page.nextCursor);
  return {
    ...mergeMessages(getThread(), messages),
    syncedThrough: messages.at(-1)?.sentAt ?? since,
    readThrough: page.readThrough,
  };
};
