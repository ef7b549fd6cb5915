import { createPageSchema, idSchema, timestampSchema } from './fields.js';
import { listingCardSchema } from './search.js';

export const shortlistSchema = createPageSchema(
  listingCardSchema.extend({ userId: idSchema, listingId: idSchema, addedAt: timestampSchema }),
);
