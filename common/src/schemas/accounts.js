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
export const MAX_NAME_LENGTH = 80;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
});

/** `linkToken` comes from a social sign-in that needs its address confirmed. */
export const codeSignInSchema = codeVerificationSchema.extend({
  linkToken: z.string().max(4000).optional(),
});

export const SOCIAL_PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

/** The deep link to which the server passes a social provider's answer. */
export const SOCIAL_RETURN_PATH = 'auth/callback';

export const socialProviderParamsSchema = z.object({
  provider: z.enum(Object.keys(SOCIAL_PROVIDER_NAMES)),
});

export const socialAuthorizationSchema = z.object({
  authorizationEndpoint: z.string(),
  clientId: z.string(),
  redirectUri: z.string(),
  scopes: z.array(z.string()),
  extraParams: z.record(z.string(), z.string()),
});

export const socialGrantSchema = z.object({
  code: z.string().min(1).max(2000),
  codeVerifier: z.string().min(43).max(128),
  nonce: z.string().min(16).max(128),
  iss: z.string().max(200).optional(),
  name: createTextSchema({ max: MAX_NAME_LENGTH }).optional(),
});

/** `phone` is text as typed. The server reads it by the rules of the country of the user's home. */
export const profileFieldsSchema = z.object({
  name: createTextSchema({ min: 1, max: MAX_NAME_LENGTH, requiredMessage: 'Enter your name' }),
  phone: z.string().max(40, 'That is too long for a phone number').nullable(),
});

const isWholePoint = ({ homeLat, homeLng }) => typeof homeLat === typeof homeLng;

export const profileChangesSchema = profileFieldsSchema
  .extend({
    role: z.enum(['learner', 'provider']),
    photoId: idSchema.nullable(),
    homeLat: latitudeSchema.nullable(),
    homeLng: longitudeSchema.nullable(),
    homeLabel: createTextSchema({ max: 200 }).nullable(),
    pushEnabled: z.boolean(),
  })
  .partial()
  .refine(isWholePoint, { path: ['homeLat'], error: 'Give the latitude and longitude together' });

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  email: z.string(),
  role: z.enum(['learner', 'provider', 'admin']).nullable(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  phone: z.string().nullable(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  homeLabel: z.string().nullable(),
  pushEnabled: z.boolean(),
  createdAt: timestampSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
