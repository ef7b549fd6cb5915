import { z } from 'zod';
import { createTextSchema, dateSchema, dayOfWeekSchema, idSchema, timeSchema } from './fields.js';

export const MAX_CAPACITY = 500;

const batchFieldsSchema = z.object({
  name: createTextSchema({ min: 1, max: 80, requiredMessage: 'Enter a name for the batch' }),
  subject: createTextSchema({ max: 80 }).optional(),
  days: z
    .array(dayOfWeekSchema)
    .min(1, 'Choose at least one day')
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  start: timeSchema,
  end: timeSchema,
  capacity: z.int().min(1).max(MAX_CAPACITY),
  archived: z.boolean().optional(),
});

export const END_TIME_MESSAGE = 'End after the start time';

export const newBatchSchema = batchFieldsSchema
  .extend({ listingId: idSchema })
  .refine(({ start, end }) => start < end, { path: ['end'], error: END_TIME_MESSAGE });

export const batchChangesSchema = batchFieldsSchema.partial();

export const batchSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  name: z.string(),
  subject: z.string(),
  days: z.array(z.int()),
  start: z.string(),
  end: z.string(),
  capacity: z.int(),
  archived: z.boolean(),
  activeCount: z.int(),
  createdAt: z.string(),
});

export const studentNameSchema = createTextSchema({
  min: 1,
  max: 80,
  requiredMessage: 'Enter the student’s name',
}).overwrite((name) => name.replace(/\s+/g, ' '));

/** A phone number as typed. The server reads it by the listing's country. */
export const typedPhoneSchema = z.string().trim().max(40).nullish();

/** `studentId` enrols an existing student of the listing, in place of a name and phone. */
export const newEnrolmentSchema = z
  .object({
    studentId: idSchema.optional(),
    studentName: studentNameSchema.optional(),
    studentPhone: typedPhoneSchema,
    joinedAt: dateSchema.optional(),
  })
  .refine(({ studentId, studentName }) => studentId || studentName, {
    path: ['studentName'],
    error: 'Enter the student’s name',
  });

const enrolmentStatusSchema = z.enum(['active', 'left']);

export const enrolmentChangesSchema = z
  .object({
    status: enrolmentStatusSchema,
    joinedAt: dateSchema,
    leftAt: dateSchema.nullable(),
    clearMarks: z.boolean(),
  })
  .partial()
  .refine(({ status, leftAt }) => !(status === 'active' && leftAt), {
    path: ['leftAt'],
    error: 'An active student has no last day',
  });

const batchChoiceSchema = z.uuid('Choose a batch').toLowerCase();

export const placementSchema = z.object({
  batchId: batchChoiceSchema,
  joinedAt: dateSchema.optional(),
});

export const leadConversionSchema = placementSchema.extend({
  studentName: studentNameSchema.optional(),
});

export const enrolmentSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  studentId: idSchema,
  studentName: z.string(),
  studentPhone: z.string().nullable(),
  isPhoneShared: z.boolean().describe('The number is the learner’s own, shared through a lead'),
  learnerId: idSchema.nullable(),
  leadId: idSchema.nullable(),
  status: enrolmentStatusSchema,
  joinedAt: z.string(),
  leftAt: z.string().nullable(),
  attendancePercent: z.int().nullable(),
});
