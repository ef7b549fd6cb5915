import { queryRows } from '../../platform/database.js';

export const insertMessage = async (db, message) => {
  const [stored] = await db('messages').insert(message).returning('*');
  return stored;
};

export const findMessage = (db, id) => db('messages').where({ id }).first();

/** `cursorTime` is the `sentAt` of the previous page's last row in `order`, or null. */
export const listMessages = (db, leadId, { since, cursorTime, order, limit }) => {
  const query = db('messages').where({ leadId });
  if (since) query.where('sentAt', '>', since);
  if (cursorTime) query.where('sentAt', order === 'asc' ? '>' : '<', cursorTime);
  return query.orderBy('sentAt', order).limit(limit);
};

/**
 * Lists the latest `limit` messages, newest first, of each of `leadIds` of which `userId` is a party.
 * Each row has its thread's `readThrough`.
 */
export const listLatestMessages = (db, userId, leadIds, limit) =>
  queryRows(
    db,
    `select m.*, receipt.read_through
     from leads l join listings listing on listing.id = l.listing_id
     cross join lateral (
       select max(sent_at) as read_through from messages
       where lead_id = l.id and sender_id = :userId and read_at is not null) receipt
     cross join lateral (
       select * from messages where lead_id = l.id order by sent_at desc limit :limit) m
     where l.id = any(:leadIds) and :userId in (l.learner_id, listing.owner_id)
     order by m.sent_at desc`,
    { userId, leadIds, limit },
  );

export const findLastReadMessage = (db, { leadId, senderId }) =>
  db('messages')
    .where({ leadId, senderId })
    .whereNotNull('readAt')
    .orderBy('sentAt', 'desc')
    .first();

const selectUnreadMessages = (db, { leadId, recipientId }) =>
  db('messages').where({ leadId, readAt: null }).whereNot({ senderId: recipientId });

export const listUnreadMessages = (db, thread) =>
  selectUnreadMessages(db, thread).orderBy('sentAt');

/** Applies `changes` to the unread messages sent up to `through`, and returns their number. */
export const updateUnreadMessages = (db, thread, through, changes) =>
  selectUnreadMessages(db, thread).where('sentAt', '<=', through).update(changes);
