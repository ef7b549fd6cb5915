import { publishEvent } from '../../platform/events.js';
import * as queries from './queries.js';

/**
 * @typedef {object} NewNotification
 * @property {string} userId the recipient
 * @property {'lead'|'message'|'absence'|'schedule'|'enrolment'|'fee'|'update'|'review'|'verification'|'account'} kind
 * @property {string} title
 * @property {string} body
 * @property {string} path the app's deep-link path that the entry opens
 * @property {string} [actorId] the user whose name or text it holds; it is deleted with that account
 */

/** Adds feed entries in the caller's transaction, with a fixed number of queries. */
export const createNotifications = async (context, notifications) => {
  if (notifications.length === 0) return;
  await queries.insertNotifications(context.db, notifications, context.clock.now());
  const userIds = [...new Set(notifications.map(({ userId }) => userId))];
  await publishEvent(context, userIds, 'notification:new');
};
