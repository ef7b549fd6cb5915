import { MAX_UNREAD_COUNT } from '@chalklane/common/schemas/notifications';
import { queryRow, queryRows } from '../../platform/database.js';
import { fetchPageByTimestamp } from '../../platform/pagination.js';

export const insertNotifications = (db, notifications, { pushId, createdAt }) =>
  db.raw(
    `insert into notifications
       (user_id, kind, title, body, path, actor_id, collapse_key, push_id, created_at)
     select "userId", kind, title, body, path, "actorId", "collapseKey", :pushId, :createdAt
     from json_to_recordset(:notifications) as n(
       "userId" uuid, kind text, title text, body text, path text, "actorId" uuid, "collapseKey" text)
     on conflict (user_id, collapse_key) where collapse_key is not null do update set
       title = excluded.title, body = excluded.body, push_id = excluded.push_id,
       created_at = excluded.created_at, read_at = null`,
    { notifications: JSON.stringify(notifications), pushId, createdAt },
  );

export const fetchNotificationPage = (db, userId, cursor) =>
  fetchPageByTimestamp(db('notifications').where({ userId }), {
    table: 'notifications',
    column: 'createdAt',
    direction: 'desc',
    cursor,
  });

export const findNotification = (db, userId, id) =>
  db('notifications').where({ userId, id }).first('id');

export const countUnreadNotifications = async (db, userId) => {
  const { count } = await queryRow(
    db,
    `select count(*) from (
       select from notifications where user_id = :userId and read_at is null limit :limit) unread`,
    { userId, limit: MAX_UNREAD_COUNT },
  );
  return count;
};

export const markNotificationsRead = (db, filter, readAt) =>
  db('notifications').where(filter).whereNull('readAt').update({ readAt });

/** An entry's path is compared without its query string. */
export const deleteNotifications = (db, userId, { kinds, paths }) =>
  db('notifications')
    .where({ userId })
    .whereIn('kind', kinds)
    .whereRaw('split_part(path, ?, 1) = any(?)', ['?', paths])
    .delete();

export const deleteNotificationsBefore = (db, cutoff) =>
  db('notifications').where('createdAt', '<', cutoff).delete();

/** Groups by text the unread entries of `pushId` whose recipients accept a push of that kind. */
export const listPendingPushes = (db, pushId) =>
  queryRows(
    db,
    `select n.title, n.body, array_agg(n.id) as ids, array_agg(distinct n.user_id) as user_ids
     from notifications n
     join users u on u.id = n.user_id
     left join notification_settings s on s.user_id = n.user_id
     where n.push_id = :pushId and n.read_at is null and u.push_enabled and u.suspended_at is null
       and n.kind <> all (coalesce(s.muted_push_kinds, '{}'))
     group by n.title, n.body`,
    { pushId },
  );

/** Clears `pushId` from the entries `ids`, or from all entries that have it. */
export const clearPushId = (db, pushId, ids) =>
  db('notifications')
    .where({ pushId })
    .modify((query) => ids && query.whereRaw('id = any(?)', [ids]))
    .update({ pushId: null });

export const findSettings = (db, userId) =>
  db('notificationSettings').where({ userId }).first('mutedPushKinds', 'mutedEmailKinds');

export const upsertSettings = (db, userId, changes) =>
  db('notificationSettings')
    .insert({ userId, ...changes })
    .onConflict('userId')
    .merge();

export const findActiveUser = (db, id) =>
  db('users').where({ id, suspendedAt: null }).first('id', 'email');

export const listNotificationsForExport = (db, userId) =>
  db('notifications')
    .where({ userId })
    .orderBy('createdAt')
    .select('kind', 'title', 'body', 'createdAt', 'readAt');
