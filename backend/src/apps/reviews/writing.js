import { DAY_MS } from '@chalklane/common/durations';
import { formatReviewerName } from '@chalklane/common/reviews';
import { formatCount } from '@chalklane/common/text';
import { ConflictError, NotFoundError } from '../../platform/errors.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { lockListing } from '../listings/service.js';
import { flagAbusiveText } from '../moderation/service.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './queries.js';
import { recomputeRating } from './ratings.js';
import { getReview, isEligibleReviewer } from './reading.js';

// Each new review notifies the provider, also when it replaces a deleted one.
const NEW_REVIEW_LIMIT = {
  name: 'newReviews',
  max: 20,
  windowMs: DAY_MS,
  message: 'You’ve written a lot of reviews today. Please try again tomorrow.',
};

const assertEligible = async (context, user, listing) => {
  if (!listing.ownerId) throw new NotFoundError();
  if (await queries.hasBan(context.db, user.id, listing.id)) {
    throw new ConflictError(
      'review_removed',
      'Our staff removed your review, so you can’t review this listing again',
    );
  }
  if (await isEligibleReviewer(context, user.id, listing.id)) return;
  if (!listing.published) throw new NotFoundError();
  throw new ConflictError(
    'not_enrolled',
    'You can write a review once you have joined a class here',
  );
};

const notifyOwner = (context, listing, reviewer, stars) =>
  createNotifications(context, [
    {
      userId: listing.ownerId,
      actorId: reviewer.id,
      kind: 'review',
      title: 'New review',
      body: `${formatReviewerName(reviewer.name)} gave ${listing.name} ${formatCount(stars, 'star')}.`,
      path: `/listings/${listing.id}/reviews`,
    },
  ]);

const getOwnReview = async (context, user, id) => {
  const review = await getReview(context, id);
  if (review.learnerId !== user.id) throw new NotFoundError();
  return review;
};

export const createReview = async (context, user, listingId, { stars, text }) => {
  const listing = await lockListing(context, listingId);
  await assertEligible(context, user, listing);
  const id = await queries.insertReview(context.db, {
    listingId,
    learnerId: user.id,
    stars,
    text,
    createdAt: context.clock.now(),
  });
  if (!id) {
    throw new ConflictError(
      'already_reviewed',
      'You’ve already written a review. Edit it instead.',
    );
  }
  await consumeRateLimit(context, NEW_REVIEW_LIMIT, user.id);
  await recomputeRating(context, listingId);
  await flagAbusiveText(context, { targetType: 'review', targetId: id, authorId: user.id, text });
  await notifyOwner(context, listing, user, stars);
  return id;
};

export const updateReview = async (context, user, id, changes) => {
  const review = await getOwnReview(context, user, id);
  const { stars, text } = { ...review, ...changes };
  if (stars === review.stars && text === review.text) return;
  await lockListing(context, review.listingId);
  await queries.updateReview(context.db, id, { ...changes, editedAt: context.clock.now() });
  await recomputeRating(context, review.listingId);
  await flagAbusiveText(context, { targetType: 'review', targetId: id, authorId: user.id, text });
};

/** Stops the author of the review `id` from reviewing its listing again. */
export const banReviewAuthor = ({ db }, id) => queries.insertAuthorBan(db, id);

export const deleteReview = async (context, { id, listingId }) => {
  await lockListing(context, listingId);
  await queries.deleteReview(context.db, id);
  await recomputeRating(context, listingId);
};

export const deleteOwnReview = async (context, user, id) =>
  deleteReview(context, await getOwnReview(context, user, id));

/** Deletes any learner's review, for moderation, unless its author already has. */
export const removeReview = async (context, id) => {
  const review = await queries.findReview(context.db, id);
  if (review) await deleteReview(context, review);
};
