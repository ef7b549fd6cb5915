import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@chalklane/common/durations';
import { getToday, getUtcOffsetMinutes } from '@chalklane/backend/platform/clock';
import { shiftDate } from '@chalklane/common/dates';
import {
  GENERAL_EXCHANGES,
  INSTITUTE_CONVERSATIONS,
  LEARNER,
  LEARNER_WITH_HOBBY_CLASS,
  LEARNER_WITH_INSTITUTE,
  LEARNER_WITH_TUTOR,
  PROVIDER,
  TUTOR_CONVERSATIONS,
} from '../conversations.js';
import { createRandom } from '../random.js';

/** Every third generated listing has answered enough enquiries to show a reply time. */
const RESPONSIVE_LISTING_INTERVAL = 3;
const REPLIES_PER_LISTING = 5;

/** An enquiry of an earlier day is sent in the late morning, whenever the demo data is loaded. */
const getStartTime = (context, { listing, ageHours }) => {
  if (ageHours < 48) return context.clock.now() - ageHours * HOUR_MS;
  const date = shiftDate(getToday(context, listing.timeZone), -Math.round(ageHours / 24));
  return new Date(`${date}T11:24Z`) - getUtcOffsetMinutes(context, listing.timeZone) * MINUTE_MS;
};

const buildMessages = (context, thread, leadId) => {
  const { listing, learner, lines, unreadCount = 0 } = thread;
  let time = getStartTime(context, thread);
  return lines.map(([sender, delayMinutes, text], index) => {
    time += delayMinutes * MINUTE_MS;
    return {
      leadId,
      senderId: sender === LEARNER ? learner.id : listing.ownerId,
      text,
      sentAt: new Date(time),
      readAt: index < lines.length - unreadCount ? new Date(time + MINUTE_MS) : null,
    };
  });
};

const buildLead = (context, thread, messages) => {
  const { listing, learner, lines, ageHours, unreadCount, followUpInDays, ...columns } = thread;
  const countUnreadFrom = (userId) =>
    messages.filter(({ senderId, readAt }) => senderId === userId && !readAt).length;
  return {
    ...columns,
    id: messages[0].leadId,
    listingId: listing.id,
    learnerId: learner.id,
    message: messages[0].text,
    followUpDate:
      followUpInDays === undefined
        ? null
        : shiftDate(getToday(context, listing.timeZone), followUpInDays),
    learnerUnreadCount: countUnreadFrom(listing.ownerId),
    providerUnreadCount: countUnreadFrom(learner.id),
    firstRepliedAt: messages.find(({ senderId }) => senderId === listing.ownerId)?.sentAt,
    lastMessageAt: messages.at(-1).sentAt,
    createdAt: messages[0].sentAt,
    updatedAt: messages.at(-1).sentAt,
  };
};

/** The provider's entry for the enquiry, and the learner's for the latest reply. */
const buildNotifications = ({ listing, learner }, messages) => {
  const buildEntry = ({ leadId, senderId, text, sentAt, readAt }, columns) => ({
    ...columns,
    actorId: senderId,
    body: text,
    path: `/leads/${leadId}`,
    createdAt: sentAt,
    readAt,
  });
  const lastReply = messages.findLast(({ senderId }) => senderId === listing.ownerId);
  return [
    buildEntry(messages[0], {
      userId: listing.ownerId,
      kind: 'lead',
      title: `New enquiry from ${learner.name}`,
    }),
    lastReply &&
      buildEntry(lastReply, {
        userId: learner.id,
        kind: 'message',
        title: listing.name,
        collapseKey: `thread:${lastReply.leadId}`,
      }),
  ].filter(Boolean);
};

const listAccountThreads = ({ accounts, parents, listings, tutorListing, instituteListings }) => [
  ...[
    { ...LEARNER_WITH_TUTOR, listing: tutorListing },
    { ...LEARNER_WITH_INSTITUTE, listing: instituteListings[1] },
    { ...LEARNER_WITH_HOBBY_CLASS, listing: listings.find(({ category }) => category === 'hobby') },
  ].map((thread) => ({ ...thread, learner: accounts.learner })),
  ...[
    ...TUTOR_CONVERSATIONS.map((conversation) => ({ ...conversation, listing: tutorListing })),
    ...INSTITUTE_CONVERSATIONS.map((conversation, index) => ({
      ...conversation,
      listing: instituteListings[index % instituteListings.length],
    })),
  ].map((thread, index) => ({ ...thread, learner: parents.at(-1 - index) })),
];

const listAnsweredThreads = ({ accounts, parents, listings }) => {
  const random = createRandom('leads');
  return listings
    .filter(({ ownerId }) => ![accounts.tutor.id, accounts.institute.id].includes(ownerId))
    .filter((_, index) => index % RESPONSIVE_LISTING_INTERVAL === 0)
    .flatMap((listing) => {
      const maxDelayMinutes = random.pickOne([14, 55, 240, 900]);
      return random.pickMany(parents, REPLIES_PER_LISTING).map((learner) => {
        const [enquiry, reply] = random.pickOne(GENERAL_EXCHANGES);
        const lines = [
          [LEARNER, 0, enquiry],
          [PROVIDER, random.getInteger(2, maxDelayMinutes), reply],
        ];
        const ageHours = random.getInteger(3, 40) * 24;
        return { listing, learner, lines, ageHours, status: 'contacted' };
      });
    });
};

/** Adds `demo.leads`: the rows of the leads in which a demo account takes part. */
export const seedRecords = async (context, demo) => {
  const { db } = context;
  const accountThreads = listAccountThreads(demo);
  const records = [...accountThreads, ...listAnsweredThreads(demo)].map((thread) => {
    const messages = buildMessages(context, thread, randomUUID());
    return { thread, messages, lead: buildLead(context, thread, messages) };
  });

  const leads = await db('leads')
    .insert(records.map(({ lead }) => lead))
    .returning('*');
  await db('messages').insert(records.flatMap(({ messages }) => messages));
  await db('notifications').insert(
    records
      .slice(0, accountThreads.length)
      .flatMap(({ thread, messages }) => buildNotifications(thread, messages)),
  );
  return { leads: leads.slice(0, accountThreads.length) };
};
