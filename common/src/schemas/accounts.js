import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields.js';

export const SIGN_IN_CODE_LENGTH = 6;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
});

export const profileChangesSchema = z
  .object({
    role: z.enum(['learner', 'provider']),
    name: createTextSchema({ min: 1, max: 80, requiredMessage: 'Enter your name' }),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    pushEnabled: z.boolean(),
  })
  .partial();

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: z.enum(['learner', 'provider', 'admin']).nullable(),
  name: z.string(),
  phone: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeLabel: z.string().nullable(),
  pushEnabled: z.boolean(),
  createdAt: timestampSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
