import { randomUUID } from 'node:crypto';
import { enqueueJob } from '../../platform/jobs.js';
import * as queries from './queries.js';

/**
 * @typedef {object} PushGateway The server's half of push delivery. An entry point hands it to
 *   `createContext`; the app's half has `register(userId)`.
 * @property {(userIds: string[], title: string, body: string) => Promise<void>} send is called again
 *   later, with backoff, if it rejects
 */

/** A collapsible entry waits this long, so a reader who is in the thread gets no push. */
const COLLAPSIBLE_DELAY_MS = 2000;

/** Queues a push job and returns the id that its entries must carry, or null without a gateway. */
export const enqueuePush = async (context, notifications) => {
  if (!context.pushGateway) return null;
  const pushId = randomUUID();
  const delayMs = notifications.every(({ collapseKey }) => collapseKey) ? COLLAPSIBLE_DELAY_MS : 0;
  await enqueueJob(context, 'sendPushes', { pushId }, { delayMs });
  return pushId;
};

/** Records each delivered text at once, so a retry sends only those that the gateway refused. */
export const sendPushes = async ({ db, pushGateway, logger }, { pushId }) => {
  const pushes = pushGateway ? await queries.listPendingPushes(db, pushId) : [];
  let failureCount = 0;
  for (const { ids, userIds, title, body } of pushes) {
    try {
      await pushGateway.send(userIds, title, body);
      await queries.clearPushId(db, pushId, ids);
    } catch (error) {
      // The job queue stores a thrown message, and the gateway's may quote `title` or `body`.
      logger.warn({ type: error.name, code: error.code }, 'PushGateway.send failed');
      failureCount += 1;
    }
  }
  if (failureCount > 0) {
    throw new Error(`PushGateway.send failed for ${failureCount} of ${pushes.length} pushes`);
  }
  await queries.clearPushId(db, pushId);
};
