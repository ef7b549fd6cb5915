import * as reviewsApi from '../api/reviews';
import { useInvalidatingMutation, usePagedQuery } from './queryHelpers';

const REVIEW_KEYS = [['reviews']];
const RATING_KEYS = [...REVIEW_KEYS, ['listings'], ['search'], ['shortlist']];

/** `data` holds the loaded reviews, the rating summary, and what the current user may do. */
export const useReviews = (listingId) =>
  usePagedQuery({
    queryKey: ['reviews', listingId],
    fetchPage: (cursor) => reviewsApi.listReviews(listingId, cursor),
  });

export const useCreateReview = () => useInvalidatingMutation(reviewsApi.createReview, RATING_KEYS);

export const useUpdateReview = () => useInvalidatingMutation(reviewsApi.updateReview, RATING_KEYS);

export const useDeleteReview = () => useInvalidatingMutation(reviewsApi.deleteReview, RATING_KEYS);

export const useSaveReply = () => useInvalidatingMutation(reviewsApi.saveReply, REVIEW_KEYS);

export const useDeleteReply = () => useInvalidatingMutation(reviewsApi.deleteReply, REVIEW_KEYS);
