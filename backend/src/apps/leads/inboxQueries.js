import { LEAD_STATUSES } from '@chalklane/common/leads/status';
import { MAX_STATUS_COUNT } from '@chalklane/common/schemas/leads';
import { MAX_UNREAD_COUNT } from '@chalklane/common/schemas/notifications';
import { queryRow, queryRows } from '../../platform/database.js';
import { filterByParty, selectLeads } from './queries.js';

/**
 * @typedef {object} InboxFilter
 * @property {string[]} statuses
 * @property {boolean} [unread]
 * @property {string} [searchText] matched in names, and in the messages of the threads that were
 *   active after `messageSearchCutoff`
 * @property {Date} messageSearchCutoff
 * @property {[string, string] | null} before the sort key of the previous page's last row
 * @property {number} limit
 */

const INBOX_ORDER = 'l.last_message_at desc, l.id desc';

const HAS_BLOCK = 'exists (select from blocks where blocker_id = ?? and blocked_id = ??)';

const selectLeadDetails = (db) =>
  selectLeads(db)
    .joinRaw(
      `cross join lateral (
         select * from messages where lead_id = l.id order by sent_at desc limit 1) last_message`,
    )
    .select('listing.timeZone', {
      listingPublished: 'listing.published',
      listingCountry: 'listing.country',
      listingPhone: 'listing.contactPhone',
      listingPhotoId: db.raw(
        '(select upload_id from listing_photos where listing_id = l.listing_id and position = 0)',
      ),
      learnerPhotoId: 'learner.photoId',
      learnerPhone: db.raw('case when l.share_phone then learner.phone end'),
      learnerHasBlocked: db.raw(HAS_BLOCK, ['l.learnerId', 'listing.ownerId']),
      providerHasBlocked: db.raw(HAS_BLOCK, ['listing.ownerId', 'l.learnerId']),
      lastMessageId: 'lastMessage.id',
      lastClientId: 'lastMessage.clientId',
      lastSenderId: 'lastMessage.senderId',
      lastText: 'lastMessage.text',
      lastSentAt: 'lastMessage.sentAt',
      lastReadAt: 'lastMessage.readAt',
    });

export const findLeadDetails = (db, userId, id) =>
  selectLeadDetails(db).where('l.id', id).modify(filterByParty, userId).first();

/** `namesSql` is an expression for the names to search, in lower case. */
const filterBySearch = (query, { searchText, messageSearchCutoff }, namesSql) =>
  query.whereRaw(
    `(strpos(${namesSql}, lower(:searchText)) > 0
      or (l.last_message_at > :messageSearchCutoff and (
        select true from messages m
        where m.lead_id = l.id and strpos(lower(m.text), lower(:searchText)) > 0 limit 1)))`,
    { searchText, messageSearchCutoff },
  );

const limitToPage = (query, { before, limit }) => {
  if (before) query.whereRaw('(l.last_message_at, l.id) < (?, ?)', before);
  query.orderByRaw(INBOX_ORDER).limit(limit);
};

export const listLearnerLeads = (db, learnerId, filter) => {
  const query = selectLeadDetails(db)
    .where('l.learnerId', learnerId)
    .whereIn('l.status', filter.statuses);
  if (filter.listingId) query.where('l.listingId', filter.listingId);
  if (filter.unread) query.whereRaw('l.learner_unread_count > 0');
  if (filter.searchText)
    query.modify(filterBySearch, filter, "lower(concat_ws(' ', listing.name, l.student_name))");
  return query.modify(limitToPage, filter);
};

/** Merges one short index range for each listing and status, however many leads there are. */
const selectLatestIds = (db, listingIds, filter) => {
  const range = db({ l: 'leads' })
    .select('l.id', 'l.lastMessageAt')
    .whereRaw('l.listing_id = owned.listing_id and l.status = selected.status')
    .modify(limitToPage, filter);
  return db.raw(
    `(select l.id
      from unnest(?::uuid[]) owned (listing_id), unnest(?::text[]) selected (status), lateral ? l
      order by ${INBOX_ORDER} limit ?)`,
    [listingIds, filter.statuses, range, filter.limit],
  );
};

const selectMatchingIds = (db, listingIds, filter) => {
  const query = db({ l: 'leads' })
    .select('l.id')
    .whereIn('l.listingId', listingIds)
    .whereIn('l.status', filter.statuses);
  if (filter.unread) query.whereRaw('l.provider_unread_count > 0');
  if (filter.searchText) query.modify(filterBySearch, filter, 'l.search_names');
  return query.modify(limitToPage, filter);
};

export const listProviderLeads = (db, listingIds, filter) => {
  const selectIds = filter.unread || filter.searchText ? selectMatchingIds : selectLatestIds;
  return selectLeadDetails(db)
    .whereRaw('l.id = any(array ?)', [selectIds(db, listingIds, filter)])
    .orderByRaw(INBOX_ORDER);
};

export const countLeadsByStatus = (db, listingIds) =>
  queryRows(
    db,
    `select s.status, (
       select count(*) from (
         select from leads l where l.listing_id = any(:listingIds) and l.status = s.status
         order by l.listing_id, l.last_message_at desc limit :limit) counted) as count
     from unnest(cast(:statuses as text[])) s (status)`,
    { listingIds, statuses: LEAD_STATUSES, limit: MAX_STATUS_COUNT },
  );

export const countUnreadThreads = async (db, userId) => {
  const { count } = await queryRow(
    db,
    `select count(*) from (
       select from leads where learner_id = :userId and learner_unread_count > 0
       union all
       select from leads l join listings listing on listing.id = l.listing_id
       where listing.owner_id = :userId and l.provider_unread_count > 0
       limit :limit) unread`,
    { userId, limit: MAX_UNREAD_COUNT },
  );
  return count;
};
