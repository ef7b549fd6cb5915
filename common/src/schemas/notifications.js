import { z } from 'zod';
import { idSchema, timestampSchema } from './fields.js';

const NOTIFICATION_KINDS = [
  'lead',
  'message',
  'absence',
  'schedule',
  'enrolment',
  'fee',
  'update',
  'review',
  'verification',
  'account',
];

/** The kinds that go out by e-mail when they stay unread. */
export const EMAIL_KINDS = ['lead', 'message'];

/** A badge reads "99+" from here on, so counting stops. */
export const MAX_UNREAD_COUNT = 100;

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  path: z.string(),
  readAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

export const notificationSettingsSchema = z.object({
  mutedPushKinds: z.array(z.enum(NOTIFICATION_KINDS)).max(NOTIFICATION_KINDS.length),
  mutedEmailKinds: z.array(z.enum(EMAIL_KINDS)).max(EMAIL_KINDS.length),
});

export const unreadCountsSchema = z.object({ threadCount: z.int(), notificationCount: z.int() });
