import { countRows, queryRow } from '../../platform/database.js';
import { selectOwnedListingIds } from '../../platform/ownership.js';
import { fetchPageByTimestamp } from '../../platform/pagination.js';

/** Returns the audience's `recipientCount`, its `linkedCount` and its distinct `learnerIds`. */
export const getAudience = (db, { listingId, batchId }) =>
  queryRow(
    db,
    `select count(*) as recipient_count, count(s.learner_id) as linked_count,
       coalesce(json_agg(distinct s.learner_id) filter (where s.learner_id is not null), '[]')
         as learner_ids
     from students s
     where s.listing_id = :listingId and s.id in (
       select e.student_id from enrolments e join batches b on b.id = e.batch_id
       where b.listing_id = :listingId and not b.archived and e.status = 'active'
         ${batchId ? 'and b.id = :batchId' : ''}
     )`,
    { listingId, batchId: batchId ?? null },
  );

export const countUpdatesSentOn = (db, listingId, sentOn) =>
  countRows(db('updates').where({ listingId, sentOn }));

export const insertUpdate = async (db, update, learnerIds) => {
  const [{ id }] = await db('updates').insert(update).returning('id');
  await db.raw(
    `insert into update_recipients (update_id, learner_id)
     select :id, unnest(cast(:learnerIds as uuid[]))`,
    { id, learnerIds },
  );
  return id;
};

const selectUpdates = (db) =>
  db('updates as u')
    .join('listings as l', 'l.id', 'u.listingId')
    .leftJoin('batches as b', 'b.id', 'u.batchId')
    .select('u.*', 'l.name as listingName', 'l.ownerId', 'b.name as batchName');

const fetchNewestFirst = (query, cursor) =>
  fetchPageByTimestamp(query, { table: 'u', column: 'sentAt', direction: 'desc', cursor });

export const findUpdate = (db, id) => selectUpdates(db).where('u.id', id).first();

export const listSentUpdates = (db, listingIds) =>
  selectUpdates(db).whereIn('u.listingId', listingIds);

export const listReceivedUpdates = (db, learnerId) =>
  selectUpdates(db)
    .join('updateRecipients as r', 'r.updateId', 'u.id')
    .select('r.readAt')
    .where('r.learnerId', learnerId);

export const fetchSentPage = (db, listingIds, cursor) =>
  fetchNewestFirst(listSentUpdates(db, listingIds), cursor);

export const fetchReceivedPage = (db, learnerId, cursor) =>
  fetchNewestFirst(listReceivedUpdates(db, learnerId), cursor);

export const countUnreadUpdates = (db, learnerId) =>
  countRows(db('updateRecipients').where({ learnerId, readAt: null }));

/** Locks the updates in id order, so that learners who read the same ones cannot deadlock. */
export const markUpdatesRead = (db, learnerId, ids, now) =>
  db.raw(
    `with newly_read as (
       update update_recipients set read_at = :now
       where learner_id = :learnerId and update_id = any(:ids) and read_at is null
       returning update_id
     ), locked as (
       select id from updates where id in (table newly_read) order by id for no key update
     )
     update updates set read_count = read_count + 1 where id in (table locked)`,
    { learnerId, ids, now },
  );

/** @returns {Promise<number>} 0 if the update is gone or its notifications already exist */
export const markNotified = (db, id, notifiedAt) =>
  db('updates').where({ id, notifiedAt: null }).update({ notifiedAt });

export const listUnreadLearnerIds = async (db, updateId) =>
  (await db('updateRecipients').where({ updateId, readAt: null }).select('learnerId')).map(
    ({ learnerId }) => learnerId,
  );

const selectOwnedUpdates = (db, ownerId) =>
  db('updates').whereIn('listingId', selectOwnedListingIds(db, ownerId));

export const countOwnedUpdates = (db, ownerId) => countRows(selectOwnedUpdates(db, ownerId));

export const deleteOwnedUpdates = (db, ownerId) => selectOwnedUpdates(db, ownerId).delete();
