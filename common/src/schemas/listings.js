import { z } from 'zod';
import { idSchema } from './fields.js';

/** A row of `GET /my/listings`. The app derives a listing's "today" from `utcOffsetMinutes`. */
export const ownListingSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  category: z.string().nullable(),
  locality: z.string().nullable(),
  published: z.boolean(),
  verification: z.enum(['none', 'pending', 'verified', 'rejected']),
  country: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  utcOffsetMinutes: z.int(),
});
