import { DAY_MS } from '@chalklane/common/durations';
import { requireFound } from '../../platform/errors.js';
import { publishEvent } from '../../platform/events.js';
import { enqueuePush } from './push.js';
import * as queries from './queries.js';

const RETENTION_MS = 180 * DAY_MS;

/**
 * @typedef {object} NewNotification
 * @property {string} userId the recipient
 * @property {'lead'|'message'|'absence'|'schedule'|'enrolment'|'fee'|'update'|'review'|'verification'|'account'} kind
 * @property {string} title
 * @property {string} body
 * @property {string} path the app's deep-link path that the entry opens
 * @property {string} [actorId] the user whose name or text it holds; it is deleted with that account
 * @property {string} [collapseKey] replaces the recipient's earlier entry with the same key
 */

/** Adds feed entries in the caller's transaction, with a fixed number of queries. */
export const createNotifications = async (context, notifications) => {
  if (notifications.length === 0) return;
  await queries.insertNotifications(context.db, notifications, {
    pushId: await enqueuePush(context, notifications),
    createdAt: context.clock.now(),
  });
  const userIds = [...new Set(notifications.map(({ userId }) => userId))];
  const kinds = [...new Set(notifications.map(({ kind }) => kind))];
  await publishEvent(context, userIds, 'notification:new', { kinds });
};

export const listNotifications = ({ db }, user, { cursor }) =>
  queries.fetchNotificationPage(db, user.id, cursor);

export const countUnreadNotifications = ({ db }, user) =>
  queries.countUnreadNotifications(db, user.id);

/** Marks the entries of `user` that match `filter` (`{id}` or `{path}`) as read, or all of them. */
export const markNotificationsRead = async (context, user, filter = {}) => {
  const changedCount = await queries.markNotificationsRead(
    context.db,
    { ...filter, userId: user.id },
    context.clock.now(),
  );
  if (changedCount > 0) await publishEvent(context, [user.id], 'notification:read');
};

export const markNotificationRead = async (context, user, id) => {
  requireFound(await queries.findNotification(context.db, user.id, id));
  await markNotificationsRead(context, user, { id });
};

/** Deletes the entries of `userId` that have one of `filter.kinds` and one of `filter.paths`. */
export const deleteNotifications = async (context, userId, filter) => {
  const deletedCount = await queries.deleteNotifications(context.db, userId, filter);
  if (deletedCount > 0) await publishEvent(context, [userId], 'notification:read');
};

export const deleteExpiredNotifications = ({ db, clock }) =>
  queries.deleteNotificationsBefore(db, new Date(clock.now() - RETENTION_MS));
