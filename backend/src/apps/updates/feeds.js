import { NotFoundError } from '../../platform/errors.js';
import { listOwnedListings } from '../listings/service.js';
import { markNotificationsRead } from '../notifications/service.js';
import * as queries from './queries.js';

export const getSentUpdate = async ({ db }, user, id) => {
  const update = await queries.findUpdate(db, id);
  if (update?.ownerId !== user.id) throw new NotFoundError();
  return update;
};

export const listSentUpdates = async (context, user, { listingId, cursor }) => {
  const listingIds = (await listOwnedListings(context, user, listingId)).map(({ id }) => id);
  return queries.fetchSentPage(context.db, listingIds, cursor);
};

export const listReceivedUpdates = async ({ db }, user, { cursor }) => ({
  ...(await queries.fetchReceivedPage(db, user.id, cursor)),
  unreadCount: await queries.countUnreadUpdates(db, user.id),
});

/** Reading the last unread update also clears the updates' entries from the bell's count. */
export const markUpdatesRead = async (context, user, ids) => {
  await queries.markUpdatesRead(context.db, user.id, ids, context.clock.now());
  if ((await queries.countUnreadUpdates(context.db, user.id)) === 0) {
    await markNotificationsRead(context, user, { path: '/updates' });
  }
};
