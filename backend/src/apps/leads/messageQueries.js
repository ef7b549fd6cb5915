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
