import { z } from 'zod';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '../invites.js';
import { enrolmentSchema, studentNameSchema, typedPhoneSchema } from './batches.js';
import { idSchema, pageQuerySchema, timestampSchema } from './fields.js';

export const studentQuerySchema = pageQuerySchema.extend({
  listingId: idSchema.optional(),
  learnerId: idSchema.optional(),
  q: z.string().max(100).default(''),
  filter: z.enum(['all', 'current', 'unlinked', 'former']).default('all'),
});

export const studentChangesSchema = z.object({
  name: studentNameSchema.optional(),
  phone: typedPhoneSchema,
});

const studentFieldsSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  learnerId: idSchema.nullable(),
});

export const studentSummarySchema = studentFieldsSchema.extend({ batchNames: z.array(z.string()) });

export const studentSchema = studentFieldsSchema.extend({
  isPhoneShared: enrolmentSchema.shape.isPhoneShared,
  learnerName: z.string().nullable(),
  leadId: idSchema.nullable(),
  inviteExpiresAt: timestampSchema.nullable(),
  enrolments: z.array(enrolmentSchema),
});

const inviteCodeSchema = z
  .string()
  .max(40)
  .overwrite((text) => text.replace(/[\s\p{Pd}]/gu, '').toUpperCase())
  .regex(
    new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`),
    `Enter the ${INVITE_CODE_LENGTH} letters and digits of your invite code`,
  );

export const inviteAcceptanceSchema = z.object({ code: inviteCodeSchema });

export const inviteSchema = z.object({
  code: z.string(),
  url: z.string(),
  expiresAt: timestampSchema,
});

export const acceptedInviteSchema = z.object({
  studentId: idSchema,
  studentName: z.string(),
  listingName: z.string(),
});
