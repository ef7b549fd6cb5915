import { MINUTE_MS } from '@chalklane/common/durations';
import { timestampSchema } from '@chalklane/common/schemas/fields';
import { truncateText } from '@chalklane/common/text';
import { NotFoundError, requireFound } from '../../platform/errors.js';
import { buildPage, decodeCursor } from '../../platform/pagination.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { createNotifications, markNotificationsRead } from '../notifications/service.js';
import { assertCanSend } from './blocks.js';
import * as messageQueries from './messageQueries.js';
import {
  getOtherPartyId,
  getPartyLead,
  getPartyName,
  getThreadPath,
  getUnreadColumn,
  lockPartyLead,
  publishToParties,
} from './parties.js';
import * as queries from './queries.js';
import { scheduleUnreadEmail } from './unreadEmail.js';

const MESSAGE_PAGE_SIZE = 50;
const PREVIEW_LENGTH = 140;

const MESSAGES_PER_MINUTE = {
  name: 'messagesPerMinute',
  max: 30,
  windowMs: MINUTE_MS,
  message: 'You can send 30 messages a minute. Wait a moment and try again.',
};

/**
 * Under the lead's row lock, a thread's `sentAt` values strictly increase in commit order, whatever
 * each process's clock says. So `?since=` cannot skip a message that ties or commits late.
 */
const getNextSentAt = ({ clock }, lead) =>
  new Date(Math.max(clock.now(), new Date(lead.lastMessageAt).getTime() + 1));

const recordProviderReply = async (context, lead, sentAt) => {
  if (lead.firstRepliedAt) return;
  await queries.updateLead(context.db, lead.id, {
    firstRepliedAt: sentAt,
    status: lead.status === 'new' ? 'contacted' : lead.status,
  });
  await publishToParties(context, lead, 'lead:changed');
};

const buildNotification = (lead, message, isFirstMessage) => {
  const senderName = getPartyName(lead, message.senderId);
  return {
    userId: getOtherPartyId(lead, message.senderId),
    actorId: message.senderId,
    body: truncateText(message.text, PREVIEW_LENGTH),
    path: getThreadPath(lead),
    ...(isFirstMessage
      ? { kind: 'lead', title: `New enquiry from ${senderName}` }
      : { kind: 'message', title: senderName, collapseKey: `thread:${lead.id}` }),
  };
};

/** Stores a message and notifies the other party. The caller holds the row lock of `lead`. */
export const appendMessage = async (context, sender, lead, { text, clientId, isFirstMessage }) => {
  await consumeRateLimit(context, MESSAGES_PER_MINUTE, sender.id);
  const sentAt = getNextSentAt(context, lead);
  const message = await messageQueries.insertMessage(context.db, {
    leadId: lead.id,
    senderId: sender.id,
    clientId,
    text,
    sentAt,
  });

  const recipientId = getOtherPartyId(lead, sender.id);
  const unreadColumn = getUnreadColumn(lead, recipientId);
  await queries.updateLead(context.db, lead.id, {
    lastMessageAt: sentAt,
    updatedAt: sentAt,
    [unreadColumn]: lead[unreadColumn] + 1,
  });
  if (sender.id === lead.providerId) await recordProviderReply(context, lead, sentAt);

  await publishToParties(context, lead, 'message:new', { messageId: message.id });
  await createNotifications(context, [buildNotification(lead, message, isFirstMessage)]);
  await scheduleUnreadEmail(context, { leadId: lead.id, recipientId });
  return message.id;
};

export const sendMessage = async (context, user, leadId, newMessage) => {
  const lead = await lockPartyLead(context, user, leadId);
  await assertCanSend(context, user, lead);
  return appendMessage(context, user, lead, newMessage);
};

/** Returns a message of a thread of which `user` is a party, or throws NotFoundError. */
export const getMessage = async (context, user, messageId) => {
  const message = requireFound(await messageQueries.findMessage(context.db, messageId));
  await getPartyLead(context, user, message.leadId);
  return message;
};

/** Returns a message that `user` received, or throws NotFoundError. */
export const getReportableMessage = async (context, user, messageId) => {
  const { id, senderId, text } = await getMessage(context, user, messageId);
  if (senderId === user.id) throw new NotFoundError();
  return { id, senderId, text };
};

const buildMessagePage = (rows, readThrough) => ({
  ...buildPage(rows, ({ sentAt }) => sentAt, MESSAGE_PAGE_SIZE),
  readThrough,
});

export const listMessages = async (context, user, leadId, { since, cursor, order }) => {
  await getPartyLead(context, user, leadId);
  const rows = await messageQueries.listMessages(context.db, leadId, {
    since: since && new Date(since),
    cursorTime: decodeCursor(cursor, timestampSchema),
    order,
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  const lastReadMessage = await messageQueries.findLastReadMessage(context.db, {
    leadId,
    senderId: user.id,
  });
  return buildMessagePage(rows, lastReadMessage?.sentAt ?? null);
};

/** Returns the latest page of each of `leadIds`, and omits a lead that is missing or someone else's. */
export const listThreads = async ({ db }, user, leadIds) => {
  const rows = await messageQueries.listLatestMessages(db, user.id, leadIds, MESSAGE_PAGE_SIZE + 1);
  return leadIds.flatMap((leadId) => {
    const messages = rows.filter((row) => row.leadId === leadId);
    if (messages.length === 0) return [];
    return { leadId, ...buildMessagePage(messages, messages[0].readThrough) };
  });
};

/** Marks the messages that `user` received up to the timestamp `through` as read. */
export const markThreadRead = async (context, user, leadId, through) => {
  const lead = await lockPartyLead(context, user, leadId);
  const readCount = await messageQueries.updateUnreadMessages(
    context.db,
    { leadId, recipientId: user.id },
    new Date(through),
    { readAt: context.clock.now() },
  );
  if (readCount === 0) return;

  const unreadColumn = getUnreadColumn(lead, user.id);
  const unreadCount = lead[unreadColumn] - readCount;
  await queries.updateLead(context.db, leadId, { [unreadColumn]: unreadCount });
  await publishToParties(context, lead, 'message:read');
  if (unreadCount === 0) await markNotificationsRead(context, user, { path: getThreadPath(lead) });
};
