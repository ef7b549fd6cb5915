import * as queries from './queries.js';
import { deleteReview } from './writing.js';

export const exportPersonalData = async ({ db }, user) =>
  user.role === 'provider'
    ? { reviewReplies: await queries.listOwnerReplies(db, user.id) }
    : { reviews: await queries.listLearnerReviews(db, user.id) };

export const countPersonalData = async ({ db }, user) => [
  { count: (await queries.listLearnerReviews(db, user.id)).length, singular: 'review' },
];

export const deletePersonalData = async (context, user) => {
  for (const review of await queries.listLearnerReviews(context.db, user.id)) {
    await deleteReview(context, review);
  }
  await queries.clearOwnerReplies(context.db, user.id);
};
