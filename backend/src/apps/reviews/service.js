export { getReview, listReviews } from './reading.js';
export { deleteOwnReply, removeReply, saveReply } from './replies.js';
export {
  banReviewAuthor,
  createReview,
  deleteOwnReview,
  removeReview,
  updateReview,
} from './writing.js';
