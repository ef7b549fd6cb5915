import { getOwnedListing } from '../listings/service.js';
import { flagAbusiveText } from '../moderation/service.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './queries.js';
import { getReview } from './reading.js';

const getReceivedReview = async (context, user, id) => {
  const review = await getReview(context, id);
  return { review, listing: await getOwnedListing(context, user, review.listingId) };
};

/** Sets or replaces the one reply to a review. Replacing it does not notify the reviewer again. */
export const saveReply = async (context, user, id, text) => {
  const { review, listing } = await getReceivedReview(context, user, id);
  await queries.updateReview(context.db, id, { reply: text });
  await flagAbusiveText(context, { targetType: 'reply', targetId: id, authorId: user.id, text });
  if (review.reply !== null) return;
  await createNotifications(context, [
    {
      userId: review.learnerId,
      actorId: user.id,
      kind: 'review',
      title: 'Reply to your review',
      body: `${listing.name} replied to your review.`,
      path: `/listings/${listing.id}/reviews`,
    },
  ]);
};

/** Deletes any provider's reply, for moderation. */
export const removeReply = ({ db }, id) => queries.updateReview(db, id, { reply: null });

export const deleteOwnReply = async (context, user, id) => {
  const { review } = await getReceivedReview(context, user, id);
  await removeReply(context, review.id);
};
