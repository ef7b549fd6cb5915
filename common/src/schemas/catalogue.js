import { z } from 'zod';

const entrySchema = z.object({
  key: z.string(),
  label: z.string(),
  aliases: z.array(z.string()).optional(),
  categories: z.array(z.string()).optional(),
});

const entriesSchema = z.array(entrySchema);

export const catalogueSchema = z.object({
  categories: z.array(entrySchema.extend({ subcategories: entriesSchema })),
  subcategories: entriesSchema,
  boards: entriesSchema,
  exams: entriesSchema,
  mediums: entriesSchema,
  levels: entriesSchema,
  facilities: entriesSchema,
  modes: entriesSchema,
});
