import { z } from 'zod';
import { DOCUMENT_KINDS } from '../verification.js';
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from './fields.js';

export const MAX_DOCUMENTS = 8;

const documentKindSchema = z.enum(Object.keys(DOCUMENT_KINDS));

const documentSchema = z.object({
  uploadId: idSchema,
  kind: documentKindSchema,
  fileName: createTextSchema({ min: 1, max: 255 }),
});

export const documentsInputSchema = z.object({
  documents: z.array(documentSchema).min(1, 'Add at least one document').max(MAX_DOCUMENTS),
});

export const approvalSchema = z.object({ version: z.int32() });

export const rejectionSchema = approvalSchema.extend({
  reason: createTextSchema({ min: 5, max: 500, requiredMessage: 'Tell the provider what to fix' }),
});

export const queueQuerySchema = pageQuerySchema.extend({
  status: z.enum(['pending', 'decided']).default('pending'),
});

export const verificationRequestSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  status: z.enum(['pending', 'approved', 'rejected']),
  version: z.int(),
  documents: z.array(documentSchema.extend({ contentType: z.string() })),
  docUrls: z.array(z.string()),
  reason: z.string().nullable(),
  reviewedBy: idSchema.nullable(),
  reviewedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export const verificationStateSchema = z.object({
  verification: z.enum(['none', 'pending', 'verified', 'rejected']),
  latestRequest: verificationRequestSchema.nullable(),
});

/** A request as a verifier sees it. `changes` compares the listing with its previous approval. */
export const queueEntrySchema = verificationRequestSchema.extend({
  ownerName: z.string(),
  reviewerName: z.string().nullable(),
  listing: z.object({
    name: z.string(),
    category: z.string().nullable(),
    address: z.string(),
    locality: z.string().nullable(),
    qualifications: z.string(),
    published: z.boolean(),
  }),
  changes: z.array(
    z.object({ label: z.string(), before: z.string().nullable(), after: z.string().nullable() }),
  ),
});

export const badgeSchema = z.object({
  checkedAt: timestampSchema,
  kinds: z.array(documentKindSchema),
  qualifications: z.string(),
});
