import { MAX_UPDATES_PER_DAY } from '@chalklane/common/schemas/updates';
import { truncateText } from '@chalklane/common/text';
import { getToday } from '../../platform/clock.js';
import { runInTransaction } from '../../platform/context.js';
import { acquireLock } from '../../platform/database.js';
import { ConflictError, NotFoundError, RateLimitError } from '../../platform/errors.js';
import { enqueueJob } from '../../platform/jobs.js';
import { getOwnedBatch } from '../batches/service.js';
import { getOwnedListing } from '../listings/service.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './queries.js';

const NOTIFICATION_BODY_LENGTH = 160;

/** Returns who an update to `listingId`, or to its batch `batchId`, would reach now. */
export const getAudience = async (context, user, { listingId, batchId }) => {
  const listing = await getOwnedListing(context, user, listingId);
  if (batchId && (await getOwnedBatch(context, user, batchId)).listingId !== listingId) {
    throw new NotFoundError();
  }
  const today = getToday(context, listing.timeZone);
  const sentCount = await queries.countUpdatesSentOn(context.db, listingId, today);
  return {
    ...(await queries.getAudience(context.db, { listingId, batchId })),
    today,
    remainingSendCount: MAX_UPDATES_PER_DAY - sentCount,
  };
};

/** Puts the update in every recipient's update feed, and queues their notifications. */
export const sendUpdate = async (context, user, fields) => {
  await acquireLock(context.db, `updates:${user.id}`);
  const { recipientCount, linkedCount, learnerIds, today, remainingSendCount } = await getAudience(
    context,
    user,
    fields,
  );
  if (recipientCount === 0) {
    throw new ConflictError('no_recipients', 'There are no active students to send this to');
  }
  if (remainingSendCount <= 0) {
    throw new RateLimitError(
      `You’ve sent today’s ${MAX_UPDATES_PER_DAY} updates. You can send more tomorrow.`,
    );
  }
  const update = {
    ...fields,
    sentAt: context.clock.now(),
    sentOn: today,
    recipientCount,
    linkedCount,
    accountCount: learnerIds.length,
  };
  const updateId = await queries.insertUpdate(context.db, update, learnerIds);
  await enqueueJob(context, 'notifyUpdateRecipients', { updateId });
  return updateId;
};

/** Creates an update's notifications, once however often the job runs. */
export const notifyUpdateRecipients = (jobContext, { updateId }) =>
  runInTransaction(jobContext, async (context) => {
    const { db, clock } = context;
    if ((await queries.markNotified(db, updateId, clock.now())) === 0) return;
    const update = await queries.findUpdate(db, updateId);
    const notification = {
      kind: 'update',
      actorId: update.ownerId,
      title: update.title,
      body: truncateText(`${update.listingName}: ${update.body}`, NOTIFICATION_BODY_LENGTH),
      path: '/updates',
    };
    const learnerIds = await queries.listUnreadLearnerIds(db, updateId);
    await createNotifications(
      context,
      learnerIds.map((userId) => ({ ...notification, userId })),
    );
  });
