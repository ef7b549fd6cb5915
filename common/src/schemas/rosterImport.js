import { z } from 'zod';
import { dateSchema } from './fields.js';

export const MAX_IMPORT_ROWS = 2000;
export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);

export const importQuerySchema = z.object({
  preview: z.stringbool().optional().describe('true stores nothing'),
  sheetIndex: z.coerce.number().int().min(0).max(1000).optional(),
  dateOrder: dateOrderSchema.optional().describe('Default: as the listing’s country writes dates'),
  joinedAt: dateSchema.optional().describe('For rows without a date. Default: today'),
});

const importRowSchema = z.object({
  line: z.int(),
  outcome: z.enum([
    'new',
    'existing',
    'enrolled',
    'left',
    'duplicate',
    'full',
    'invalid',
    'skipped',
  ]),
  studentName: z.string(),
  studentPhone: z.string().nullable(),
  joinedAt: z.string().nullable(),
  message: z.string().nullable(),
});

export const importResultSchema = z.object({
  items: z.array(importRowSchema),
  nextCursor: z.null(),
  addedCount: z.int().describe('The rows whose outcome is `new` or `existing`'),
  headings: z
    .object({ name: z.array(z.string()), phone: z.array(z.string()), date: z.array(z.string()) })
    .nullable()
    .describe('The headings of the columns that were read, or null without a header'),
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  dateOrder: dateOrderSchema.nullable().describe('null if the file contradicts the default'),
  hasAmbiguousDates: z.boolean(),
  hasUndatedRows: z.boolean(),
});
