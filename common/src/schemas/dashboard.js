import { z } from 'zod';
import { attendanceSummarySchema } from './attendance.js';
import { feeTotalsSchema } from './fees.js';
import { idSchema } from './fields.js';

const followUpSchema = z.object({
  id: idSchema,
  learnerName: z.string(),
  note: z.string(),
  followUpDate: z.string(),
});

const collectionSchema = feeTotalsSchema
  .pick({ listingId: true, currency: true, collected: true })
  .extend({ month: z.string() });

/** How far a provider has come. The ids are those of the first listing and batch, if there are any. */
const setupSchema = z.object({
  listingId: idSchema.nullable(),
  batchId: idSchema.nullable(),
  isPublished: z.boolean(),
  hasRequestedVerification: z.boolean(),
  hasLeads: z.boolean(),
  hasStudents: z.boolean(),
  hasFees: z.boolean(),
});

export const dashboardSchema = attendanceSummarySchema.extend({
  utcOffsetMinutes: z.int().nullable(),
  newLeadCount: z.int(),
  followUps: z.array(followUpSchema),
  feeTotals: z.array(feeTotalsSchema),
  pastCollections: z.array(collectionSchema),
  setup: setupSchema,
});
