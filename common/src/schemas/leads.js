import { z } from 'zod';
import { LEAD_STATUSES } from '../leads/status.js';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  sizedPageQuerySchema,
  timestampSchema,
} from './fields.js';

export const MAX_ENQUIRY_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 1000;
/** A status tab stops counting here, so the inbox opens in constant time. */
export const MAX_STATUS_COUNT = 1000;
export const MAX_THREADS_PER_REQUEST = 50;

const statusSchema = z.enum(LEAD_STATUSES);

/** On an open lead, an omitted or empty optional field keeps its current value. */
export const enquirySchema = z.object({
  listingId: idSchema,
  message: createTextSchema({
    min: 10,
    max: MAX_ENQUIRY_LENGTH,
    requiredMessage: 'Write a few words about what you need',
  }),
  preferredTime: createTextSchema({ max: 120 }).nullish(),
  studentName: createTextSchema({ max: 80 }).nullish(),
  sharePhone: z.boolean().optional(),
});

export const leadNoteSchema = z.object({
  note: createTextSchema({ max: MAX_NOTE_LENGTH }),
  followUpDate: dateSchema.nullable(),
});

/** `sharePhone` is the learner's to change, and the other fields are the provider's. */
export const leadChangesSchema = leadNoteSchema
  .extend({ status: statusSchema, sharePhone: z.boolean() })
  .partial();

export const leadsQuerySchema = sizedPageQuerySchema.extend({
  status: statusSchema.optional(),
  listingId: idSchema.optional(),
  unread: z.stringbool().optional(),
  q: createTextSchema({ max: 100 }).optional(),
});

/** `clientId` comes back in the message, so the sender's device can match it to its pending copy. */
export const newMessageSchema = z.object({
  text: createTextSchema({ min: 1, max: MAX_MESSAGE_LENGTH, requiredMessage: 'Write a message' }),
  clientId: idSchema.optional(),
});

export const messagesQuerySchema = pageQuerySchema.extend({
  since: timestampSchema.optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
});

export const threadsQuerySchema = z.object({
  leadIds: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_THREADS_PER_REQUEST)),
});

/** `through` is the `sentAt` of the last message that the reader has seen. */
export const readReceiptSchema = z.object({ through: timestampSchema });

export const messageSchema = z.object({
  id: idSchema,
  leadId: idSchema,
  senderId: idSchema,
  clientId: idSchema.nullable(),
  text: z.string(),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});

/** `readThrough` is the `sentAt` of the caller's last message that the other party has read. */
export const messagePageSchema = createPageSchema(messageSchema).extend({
  readThrough: timestampSchema.nullable(),
});

export const threadPageSchema = createPageSchema(messagePageSchema.extend({ leadId: idSchema }));

/** `learnerPhone` is present only while it is shared; `note` and `followUpDate` for the provider. */
export const leadSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  listingName: z.string(),
  listingLocality: z.string().nullable(),
  listingPhotoUrl: z.string().nullable(),
  listingPhone: z.string().nullable(),
  listingPublished: z.boolean(),
  listingCountry: z.string(),
  utcOffsetMinutes: z.int(),
  learnerId: idSchema,
  learnerName: z.string(),
  learnerPhotoUrl: z.string().nullable(),
  learnerPhone: z.string().optional(),
  studentName: z.string().nullable(),
  message: z.string(),
  preferredTime: z.string().nullable(),
  sharePhone: z.boolean(),
  status: statusSchema,
  note: z.string().optional(),
  followUpDate: z.string().nullable().optional(),
  lastMessage: messageSchema,
  unreadCount: z.int(),
  hasBlocked: z.boolean(),
  canSend: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** A provider's first page carries `statusCounts`, which no filter but `listingId` affects. */
export const leadPageSchema = createPageSchema(leadSchema).extend({
  statusCounts: z.record(statusSchema, z.int()).optional(),
});

export const listingEnquirySchema = z.object({
  replyTimeLabel: z.string().nullable(),
  openLead: leadSchema
    .pick({ id: true, sharePhone: true, studentName: true, preferredTime: true })
    .nullable(),
  latestLeadId: idSchema.nullable(),
});
