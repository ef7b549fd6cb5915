import { MINUTE_MS } from '@chalklane/common/durations';
import { isSameDay } from 'date-fns/isSameDay';

/**
 * @typedef {object} ThreadRow
 * @property {string} key stays the same when an unsent message is accepted
 * @property {string} text
 * @property {string} sentAt
 * @property {boolean} isOwn
 * @property {string} [messageId] once the server has the message
 * @property {OutboxEntry} [entry] until then
 * @property {'sending' | 'failed' | 'sent' | 'read'} [deliveryState] for the user's own messages
 * @property {boolean} [isFirstUnread]
 * @property {boolean} startsDay
 * @property {boolean} startsGroup a group is a run of messages by one sender, close in time
 */

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

const buildMessageRow = (message, { readThrough, firstUnreadId }, userId) => {
  const isOwn = message.senderId === userId;
  const isRead = readThrough !== null && message.sentAt <= readThrough;
  return {
    key: (isOwn && message.clientId) || message.id,
    messageId: message.id,
    text: message.text,
    sentAt: message.sentAt,
    isOwn,
    ...(isOwn && { deliveryState: isRead ? 'read' : 'sent' }),
    isFirstUnread: message.id === firstUnreadId,
  };
};

const buildUnsentRow = (entry) => ({
  key: entry.id,
  entry,
  text: entry.details.text,
  sentAt: entry.createdAt,
  isOwn: true,
  deliveryState: entry.failure ? 'failed' : 'sending',
});

const addGrouping = (row, previousRow) => {
  const sentAt = new Date(row.sentAt);
  const startsDay = !previousRow || !isSameDay(new Date(previousRow.sentAt), sentAt);
  const startsGroup =
    startsDay ||
    previousRow.isOwn !== row.isOwn ||
    sentAt - new Date(previousRow.sentAt) > MAX_GROUP_GAP_MS;
  return { ...row, startsDay, startsGroup };
};

/** @returns {ThreadRow[]} the messages of `thread`, then the `unsentEntries` that are not among them */
export const buildThreadRows = (thread, unsentEntries, userId) => {
  const messageRows = thread.messages.map((message) => buildMessageRow(message, thread, userId));
  const storedKeys = new Set(messageRows.map(({ key }) => key));
  const unsentRows = unsentEntries.filter(({ id }) => !storedKeys.has(id)).map(buildUnsentRow);
  return [...messageRows, ...unsentRows].map((row, index, rows) =>
    addGrouping(row, rows[index - 1]),
  );
};
