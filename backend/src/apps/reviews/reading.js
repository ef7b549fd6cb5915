import { formatReviewerName } from '@chalklane/common/reviews';
import { NotFoundError, requireFound } from '../../platform/errors.js';
import { hasEnrolment } from '../batches/service.js';
import * as queries from './queries.js';
import { summarizeRatings } from './ratings.js';

const toPublicReview = ({ learnerName, ...review }) => ({
  ...review,
  reviewerName: formatReviewerName(learnerName),
});

export const isEligibleReviewer = async (context, learnerId, listingId) =>
  (await hasEnrolment(context, learnerId, listingId)) ||
  queries.hasConvertedLead(context.db, learnerId, listingId);

export const getReview = async ({ db }, id) =>
  toPublicReview(requireFound(await queries.findReview(db, id)));

const getPermissions = async (context, user, listing) => {
  if (user?.role !== 'learner') {
    return {
      ownReview: null,
      isBanned: false,
      canReview: false,
      canReply: user?.id === listing.ownerId,
    };
  }
  const ownReview = await queries.findLearnerReview(context.db, user.id, listing.id);
  const isBanned = await queries.hasBan(context.db, user.id, listing.id);
  const isEligible = Boolean(ownReview) || (await isEligibleReviewer(context, user.id, listing.id));
  return {
    ownReview: ownReview ? toPublicReview(ownReview) : null,
    isBanned,
    canReview: isEligible && !isBanned,
    canReply: false,
  };
};

/**
 * Returns a page of reviews with the rating summary and what `user` (null for a guest) may do.
 * An unpublished listing's reviews are readable by its owner, its students and admins only.
 */
export const listReviews = async (context, user, listingId, cursor) => {
  const listing = requireFound(await queries.findListing(context.db, listingId));
  const permissions = await getPermissions(context, user, listing);
  const isReadable =
    listing.published || permissions.canReview || permissions.canReply || user?.role === 'admin';
  if (!isReadable) throw new NotFoundError();

  const { items, nextCursor } = await queries.fetchReviewPage(context.db, listingId, cursor);
  return {
    items: items.map(toPublicReview),
    nextCursor,
    ...(await summarizeRatings(context, listingId)),
    ...permissions,
    listingName: listing.name,
  };
};
