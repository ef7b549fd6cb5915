import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './fields.js';

export const MAX_UPDATES_PER_DAY = 20;
export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 1000;

/** Without `batchId`, the audience is all students of the listing. */
export const audienceQuerySchema = z.object({ listingId: idSchema, batchId: idSchema.nullish() });

export const newUpdateSchema = audienceQuerySchema.extend({
  title: createTextSchema({ min: 1, max: MAX_TITLE_LENGTH, requiredMessage: 'Enter a title' }),
  body: createTextSchema({ min: 1, max: MAX_BODY_LENGTH, requiredMessage: 'Write your message' }),
});

const recipientCountsSchema = z.object({
  recipientCount: z.int().describe('The students with an active enrolment, each counted once'),
  linkedCount: z.int().describe('Those of them who are linked to an account'),
});

export const audienceSchema = recipientCountsSchema.extend({ remainingSendCount: z.int() });

const updateFieldsSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  listingName: z.string(),
  batchId: idSchema.nullable(),
  batchName: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  sentAt: timestampSchema,
});

export const sentUpdateSchema = updateFieldsSchema.extend({
  ...recipientCountsSchema.shape,
  accountCount: z.int().describe('The accounts that received it; siblings share one'),
  readCount: z.int(),
});

export const receivedUpdateSchema = updateFieldsSchema.extend({
  readAt: timestampSchema.nullable(),
});

export const readUpdatesSchema = z.object({ ids: z.array(idSchema).min(1).max(100) });
