import { HOUR_MS, MINUTE_MS } from '@chalklane/common/durations';
import { getLeadBranchName } from '@chalklane/common/leads/format';
import { formatCount } from '@chalklane/common/text';
import { enqueueJob } from '../../platform/jobs.js';
import { sendNotificationEmail } from '../notifications/service.js';
import * as messageQueries from './messageQueries.js';
import { getPartyName, getThreadPath } from './parties.js';
import * as queries from './queries.js';

const EMAIL_DELAY_MS = 3 * MINUTE_MS;
/** While an e-mailed message stays unread, those that follow within this time join its burst. */
const BURST_WINDOW_MS = HOUR_MS;
const MAX_QUOTED_MESSAGES = 5;

/** @param {{leadId: string, recipientId: string}} thread */
export const scheduleUnreadEmail = (context, thread, delayMs = EMAIL_DELAY_MS) =>
  enqueueJob(context, 'sendUnreadEmail', thread, {
    delayMs,
    key: `unreadEmail:${thread.leadId}:${thread.recipientId}`,
  });

const quoteMessage = ({ text }) => text.replace(/^/gm, '> ');

const composeEmail = ({ settings }, lead, messages, isEnquiry) => {
  const senderName = getPartyName(lead, messages[0].senderId).replace(/\s+/g, ' ');
  const omittedCount = messages.length - MAX_QUOTED_MESSAGES;
  const paragraphs = [
    isEnquiry
      ? `${senderName} sent an enquiry to ${getLeadBranchName(lead)}:`
      : `${senderName} wrote:`,
    ...messages.slice(0, MAX_QUOTED_MESSAGES).map(quoteMessage),
    omittedCount > 0 && `… and ${formatCount(omittedCount, 'more message')}.`,
    `Reply in Chalklane (a reply to this e-mail won’t reach them):\n${settings.publicUrl}/open${getThreadPath(lead)}`,
  ];
  return {
    kind: isEnquiry ? 'lead' : 'message',
    subject: isEnquiry
      ? `New enquiry from ${senderName}`
      : `${formatCount(messages.length, 'new message')} from ${senderName}`,
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
};

/** E-mails the messages of `thread` that have stayed unread for EMAIL_DELAY_MS, once for a burst. */
export const sendUnreadEmail = async (context, thread) => {
  const { db, clock } = context;
  const now = clock.now();
  const lead = await queries.findLead(db, thread.recipientId, thread.leadId);
  if (!lead?.providerId || (await queries.findBlockBetween(db, lead))) return;

  const unreadMessages = await messageQueries.listUnreadMessages(db, thread);
  const isBurstEmailed = unreadMessages.some(
    ({ emailedAt }) => emailedAt && now - new Date(emailedAt) < BURST_WINDOW_MS,
  );
  const messages = unreadMessages.filter(({ emailedAt }) => !emailedAt);
  if (isBurstEmailed || messages.length === 0) return;

  // The job may have been queued for an earlier message, which has since been read.
  const remainingDelayMs = EMAIL_DELAY_MS - (now - new Date(messages[0].sentAt));
  if (remainingDelayMs > 0) {
    await scheduleUnreadEmail(context, thread, remainingDelayMs);
    return;
  }

  const [enquiry] = await messageQueries.listMessages(db, lead.id, { order: 'asc', limit: 1 });
  await sendNotificationEmail(context, {
    userId: thread.recipientId,
    ...composeEmail(context, lead, messages, messages[0].id === enquiry.id),
  });
  await messageQueries.updateUnreadMessages(db, thread, messages.at(-1).sentAt, { emailedAt: now });
};
