import { DAY_MS } from '@chalklane/common/durations';
import { describeReplyTime, MAX_REPLY_DELAY_MS } from '@chalklane/common/leads/replyTime';
import { acquireLock } from '../../platform/database.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { getPublishedListing } from '../listings/service.js';
import { assertCanSend } from './blocks.js';
import { appendMessage } from './messages.js';
import { publishToParties } from './parties.js';
import * as queries from './queries.js';

const REPLY_TIME_SAMPLE_SIZE = 50;

const LEADS_PER_DAY = {
  name: 'leadsPerDay',
  max: 20,
  windowMs: DAY_MS,
  message:
    'You can send 20 new enquiries a day. Try again tomorrow; your conversations stay open meanwhile.',
};

/** Serializes the transactions that could give one learner and listing an open lead. */
export const acquireOpenLeadLock = ({ db }, { listingId, learnerId }) =>
  acquireLock(db, `openLead:${listingId}:${learnerId}`);

const createLead = async (context, pair, message) => {
  await consumeRateLimit(context, LEADS_PER_DAY, pair.learnerId);
  const now = context.clock.now();
  await queries.insertLead(context.db, { ...pair, message, createdAt: now, lastMessageAt: now });
  const lead = await queries.lockOpenLead(context.db, pair);
  await publishToParties(context, lead, 'lead:new');
  return lead;
};

/** Opens a lead, or appends `enquiry` to the learner's open lead on that listing. Returns its id. */
export const sendEnquiry = async (context, user, enquiry) => {
  const listing = await getPublishedListing(context, enquiry.listingId);
  await assertCanSend(context, user, { learnerId: user.id, providerId: listing.ownerId });

  const pair = { listingId: listing.id, learnerId: user.id };
  await acquireOpenLeadLock(context, pair);
  const openLead = await queries.lockOpenLead(context.db, pair);
  const lead = openLead ?? (await createLead(context, pair, enquiry.message));

  await queries.updateLead(context.db, lead.id, {
    sharePhone: enquiry.sharePhone ?? lead.sharePhone,
    studentName: enquiry.studentName || lead.studentName,
    preferredTime: enquiry.preferredTime || lead.preferredTime,
  });
  if (openLead) await publishToParties(context, lead, 'lead:changed');
  await appendMessage(context, user, lead, { text: enquiry.message, isFirstMessage: !openLead });
  return lead.id;
};

/** Returns a published listing's reply time, and the open and latest leads of `user`, if any. */
export const getListingEnquiry = async (context, user, listingId) => {
  const { db, clock } = context;
  await getPublishedListing(context, listingId);
  const delays = await queries.listReplyDelays(db, {
    listingId,
    unansweredCutoff: new Date(clock.now() - MAX_REPLY_DELAY_MS),
    limit: REPLY_TIME_SAMPLE_SIZE,
  });
  const pair = user && { listingId, learnerId: user.id };
  const openLead = pair && (await queries.findOpenLead(db, pair));
  const latestLeadId = pair && (await queries.findLatestLeadId(db, pair));
  return {
    replyTimeLabel: describeReplyTime(delays.map(({ delayMs }) => delayMs)),
    openLead: openLead ?? null,
    latestLeadId: latestLeadId ?? null,
  };
};
