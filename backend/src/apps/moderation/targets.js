import { requireFound } from '../../platform/errors.js';
import { getReportableMessage } from '../leads/service.js';
import { getPublishedListing } from '../listings/service.js';
import { getReview } from '../reviews/service.js';

const TARGET_LOADERS = {
  async listing(context, _user, id) {
    const { ownerId, name, about } = await getPublishedListing(context, id);
    return { authorId: ownerId, excerpt: `${name}\n${about}`.trim() };
  },

  async review(context, _user, id) {
    const { learnerId, text } = await getReview(context, id);
    return { authorId: learnerId, excerpt: text };
  },

  async reply(context, _user, reviewId) {
    const { listingId, reply } = await getReview(context, reviewId);
    const { ownerId } = await getPublishedListing(context, listingId);
    return { authorId: ownerId, excerpt: requireFound(reply) };
  },

  async message(context, user, id) {
    const { senderId, text } = await getReportableMessage(context, user, id);
    return { authorId: senderId, excerpt: text };
  },
};

/** Returns the `{authorId, excerpt}` of something that `user` can see, or throws NotFoundError. */
export const loadTarget = (context, user, targetType, targetId) =>
  TARGET_LOADERS[targetType](context, user, targetId);
