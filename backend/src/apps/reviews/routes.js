import { idParamsSchema, pageQuerySchema } from '@chalklane/common/schemas/fields';
import {
  newReviewSchema,
  reviewChangesSchema,
  reviewPageSchema,
  reviewReplySchema,
  reviewSchema,
} from '@chalklane/common/schemas/reviews';
import * as reviews from './service.js';

export const routes = [
  {
    method: 'GET',
    url: '/listings/:id/reviews',
    summary: 'The reviews of a listing, newest first, with the count of each star value',
    isPublic: true,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: reviewPageSchema,
    respond: (context, { user, params, query }) =>
      reviews.listReviews(context, user, params.id, query.cursor),
  },
  {
    method: 'POST',
    url: '/listings/:id/reviews',
    summary: 'Review a listing, once, after an enrolment or a converted lead',
    roles: ['learner'],
    params: idParamsSchema,
    body: newReviewSchema,
    response: reviewSchema,
    status: 201,
    write: (context, { user, params, body }) =>
      reviews.createReview(context, user, params.id, body),
    respond: (context, _request, { recordId }) => reviews.getReview(context, recordId),
  },
  {
    method: 'PATCH',
    url: '/reviews/:id',
    summary: 'Edit one’s own review',
    roles: ['learner'],
    params: idParamsSchema,
    body: reviewChangesSchema,
    response: reviewSchema,
    write: (context, { user, params, body }) =>
      reviews.updateReview(context, user, params.id, body),
    respond: (context, { params }) => reviews.getReview(context, params.id),
  },
  {
    method: 'DELETE',
    url: '/reviews/:id',
    summary: 'Delete one’s own review',
    roles: ['learner'],
    params: idParamsSchema,
    write: (context, { user, params }) => reviews.deleteOwnReview(context, user, params.id),
  },
  {
    method: 'PUT',
    url: '/reviews/:id/reply',
    summary: 'Set the provider’s one reply to a review',
    roles: ['provider'],
    params: idParamsSchema,
    body: reviewReplySchema,
    response: reviewSchema,
    write: (context, { user, params, body }) =>
      reviews.saveReply(context, user, params.id, body.text),
    respond: (context, { params }) => reviews.getReview(context, params.id),
  },
  {
    method: 'DELETE',
    url: '/reviews/:id/reply',
    summary: 'Delete the provider’s reply to a review',
    roles: ['provider'],
    params: idParamsSchema,
    write: (context, { user, params }) => reviews.deleteOwnReply(context, user, params.id),
  },
];
