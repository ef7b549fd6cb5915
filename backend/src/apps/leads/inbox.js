import { DAY_MS } from '@chalklane/common/durations';
import { LEAD_STATUSES } from '@chalklane/common/leads/status';
import { getToday, getUtcOffsetMinutes } from '../../platform/clock.js';
import { requireFound } from '../../platform/errors.js';
import {
  buildPage,
  decodeCursor,
  PAGE_SIZE,
  timestampKeySchema,
} from '../../platform/pagination.js';
import { listOwnedListings } from '../listings/service.js';
import { countUnreadNotifications } from '../notifications/service.js';
import { getThumbnailUrl } from '../uploads/service.js';
import * as inboxQueries from './inboxQueries.js';
import { getUnreadColumn } from './parties.js';
import * as queries from './queries.js';

const MESSAGE_SEARCH_WINDOW_MS = 90 * DAY_MS;
const MAX_FOLLOW_UPS = 20;

/** Builds a lead as `user` may see it from a row of `inboxQueries`. */
const presentLead = (context, user, row) => {
  const isProvider = user.id === row.providerId;
  return {
    ...row,
    note: isProvider ? row.note : undefined,
    followUpDate: isProvider ? row.followUpDate : undefined,
    learnerPhone: row.learnerPhone ?? undefined,
    learnerPhotoUrl: row.learnerPhotoId && getThumbnailUrl(context, row.learnerPhotoId),
    listingPhotoUrl: row.listingPhotoId && getThumbnailUrl(context, row.listingPhotoId),
    listingPhone: row.listingPublished ? row.listingPhone : null,
    utcOffsetMinutes: getUtcOffsetMinutes(context, row.timeZone),
    unreadCount: row[getUnreadColumn(row, user.id)],
    hasBlocked: isProvider ? row.providerHasBlocked : row.learnerHasBlocked,
    canSend: row.providerId !== null && !row.providerHasBlocked && !row.learnerHasBlocked,
    lastMessage: {
      id: row.lastMessageId,
      leadId: row.id,
      senderId: row.lastSenderId,
      clientId: row.lastClientId,
      text: row.lastText,
      sentAt: row.lastSentAt,
      readAt: row.lastReadAt,
    },
  };
};

export const getLead = async (context, user, leadId) => {
  const row = requireFound(await inboxQueries.findLeadDetails(context.db, user.id, leadId));
  return presentLead(context, user, row);
};

const buildLeadPage = (context, user, rows, pageSize) =>
  buildPage(
    rows.map((row) => presentLead(context, user, row)),
    ({ lastMessageAt, id }) => [lastMessageAt, id],
    pageSize,
  );

const getStatusCounts = async ({ db }, listingIds) => {
  const rows = await inboxQueries.countLeadsByStatus(db, listingIds);
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
};

/** Lists the leads of `user`, most recent message first. */
export const listLeads = async (context, user, query) => {
  const { status, listingId, unread, q, cursor, pageSize = PAGE_SIZE } = query;
  const filter = {
    statuses: status ? [status] : LEAD_STATUSES,
    unread,
    searchText: q,
    messageSearchCutoff: new Date(context.clock.now() - MESSAGE_SEARCH_WINDOW_MS),
    before: decodeCursor(cursor, timestampKeySchema),
    limit: pageSize + 1,
  };
  if (user.role === 'learner') {
    const rows = await inboxQueries.listLearnerLeads(context.db, user.id, { ...filter, listingId });
    return buildLeadPage(context, user, rows, pageSize);
  }

  const listingIds = (await listOwnedListings(context, user, listingId)).map(({ id }) => id);
  const [rows, statusCounts] = await Promise.all([
    inboxQueries.listProviderLeads(context.db, listingIds, filter),
    cursor ? undefined : getStatusCounts(context, listingIds),
  ]);
  return { ...buildLeadPage(context, user, rows, pageSize), statusCounts };
};

export const getUnreadCounts = async (context, user) => ({
  threadCount: await inboxQueries.countUnreadThreads(context.db, user.id),
  notificationCount: await countUnreadNotifications(context, user),
});

/** Returns the Dashboard's figures for `listings` (rows): new leads, and follow-ups that are due. */
export const getLeadSummary = async (context, listings) => {
  const listingIds = listings.map(({ id }) => id);
  return {
    newLeadCount: await queries.countNewLeads(context.db, listingIds),
    followUps: await queries.listDueFollowUps(context.db, {
      listingIds,
      todays: listings.map(({ timeZone }) => getToday(context, timeZone)),
      limit: MAX_FOLLOW_UPS,
    }),
  };
};
