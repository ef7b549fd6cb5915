import { z } from 'zod';
import { REPORT_REASONS, REPORT_TARGETS } from '../moderation.js';
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from './fields.js';

export const MAX_REPORT_NOTE_LENGTH = 500;

export const reportInputSchema = z.object({
  targetType: z.enum(Object.keys(REPORT_TARGETS)),
  targetId: idSchema,
  reason: z.enum(Object.keys(REPORT_REASONS), 'Choose a reason'),
  note: createTextSchema({ max: MAX_REPORT_NOTE_LENGTH }).default(''),
});

export const resolutionInputSchema = z.object({
  resolution: z.enum(['dismiss', 'remove_review', 'remove_reply', 'take_down', 'suspend']),
});

export const reportQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'resolved']).default('open'),
});

export const reportReceiptSchema = z.object({ id: idSchema });

export const reportSchema = reportInputSchema
  .pick({ targetType: true, targetId: true, reason: true })
  .extend({
    id: idSchema,
    note: z.string(),
    excerpt: z.string(),
    authorName: z.string(),
    reporterName: z.string().nullable(),
    resolution: resolutionInputSchema.shape.resolution.nullable(),
    resolvedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  });
