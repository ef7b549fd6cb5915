import { z } from 'zod';
import { createPageSchema, createTextSchema, idSchema, timestampSchema } from './fields.js';

export const MAX_REVIEW_LENGTH = 1000;

const starsSchema = z.int('Choose 1 to 5 stars').min(1).max(5);

const reviewTextSchema = createTextSchema({ max: MAX_REVIEW_LENGTH });

export const newReviewSchema = z.object({ stars: starsSchema, text: reviewTextSchema.default('') });

export const reviewChangesSchema = z
  .object({ stars: starsSchema, text: reviewTextSchema })
  .partial();

export const reviewReplySchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_REVIEW_LENGTH, requiredMessage: 'Write your reply' }),
});

export const reviewSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  learnerId: idSchema,
  reviewerName: z.string(),
  stars: z.int(),
  text: z.string(),
  reply: z.string().nullable(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});

export const reviewPageSchema = createPageSchema(reviewSchema).extend({
  listingName: z.string(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  starCounts: z.array(z.object({ stars: z.int(), count: z.int() })),
  ownReview: reviewSchema.nullable(),
  isBanned: z.boolean(),
  canReview: z.boolean(),
  canReply: z.boolean(),
});
