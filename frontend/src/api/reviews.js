import { client } from './client';

export const listReviews = (listingId, cursor) =>
  client.get(`/listings/${listingId}/reviews`, { params: { cursor } });

export const createReview = ({ listingId, ...review }) =>
  client.post(`/listings/${listingId}/reviews`, review);

export const updateReview = ({ id, ...changes }) => client.patch(`/reviews/${id}`, changes);

export const deleteReview = (id) => client.delete(`/reviews/${id}`);

export const saveReply = ({ id, text }) => client.put(`/reviews/${id}/reply`, { text });

export const deleteReply = (id) => client.delete(`/reviews/${id}/reply`);
