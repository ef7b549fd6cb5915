import { z } from 'zod';
import { idSchema } from './fields.js';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const uploadQuerySchema = z.object({ kind: z.enum(['photo', 'document']).default('photo') });

export const uploadSchema = z.object({ id: idSchema, url: z.string() });

export const toThumbnailUrl = (photoUrl) => `${photoUrl}/thumbnail`;

/** Takes the `url` or the `id` that `POST /uploads` returned, and outputs the id. */
export const uploadReferenceSchema = z
  .string()
  .max(500)
  .overwrite((reference) => reference.split('/uploads/').at(-1).toLowerCase())
  .refine((id) => idSchema.safeParse(id).success, 'Upload this file first');
