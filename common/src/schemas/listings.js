import { z } from 'zod';
import { idSchema, timestampSchema } from './fields.js';
import { listingFieldSchemas } from './listingFields.js';

const hasWholePin = ({ lat, lng }) => typeof lat === typeof lng;

const WHOLE_PIN_ISSUE = { path: ['lat'], error: 'A pin needs both a latitude and a longitude' };

/** `id` lets a device name its draft before the server has seen it. */
export const newListingSchema = z
  .object({ ...listingFieldSchemas, id: idSchema })
  .partial()
  .refine(hasWholePin, WHOLE_PIN_ISSUE);

export const listingChangesSchema = z
  .object({
    ...listingFieldSchemas,
    published: z.boolean().describe('false unpublishes; only the publish route publishes'),
  })
  .partial()
  .refine(hasWholePin, WHOLE_PIN_ISSUE);

const keysSchema = z.array(z.string());

/** A private address reads as its locality and rounded point for everyone but its owner. */
export const listingSchema = z.object({
  id: idSchema,
  ownerId: idSchema.nullable(),
  type: z.string(),
  name: z.string(),
  about: z.string(),
  category: z.string().nullable(),
  subcategories: keysSchema,
  modes: keysSchema,
  experienceYears: z.int(),
  facilities: keysSchema,
  qualifications: z.string(),
  freeDemo: z.boolean(),
  classFormats: keysSchema,
  ageGroups: keysSchema,
  tutorGender: z.string().nullable(),
  travelKm: z.int().nullable(),
  contactPhone: z.string().nullable(),
  address: z.string(),
  addressPrivate: z.boolean(),
  locality: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  locationApproximate: z.boolean(),
  placeId: z.string().nullable(),
  country: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  feeFrom: z.int().nullable(),
  feePeriod: z.string().nullable(),
  photos: z.array(z.string()),
  coverUrl: z.string().nullable(),
  published: z.boolean(),
  status: z.enum(['draft', 'published', 'unpublished', 'taken_down']),
  publicUrl: z.string(),
  verification: z.enum(['none', 'pending', 'verified', 'rejected']),
  verified: z.boolean(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.int(),
  updatedAt: timestampSchema,
  timings: z.array(
    z.object({
      id: idSchema,
      listingId: idSchema,
      dayOfWeek: z.int(),
      start: z.string(),
      end: z.string(),
      label: z.string(),
    }),
  ),
  feePlans: z.array(
    z.object({
      id: idSchema,
      listingId: idSchema,
      title: z.string(),
      amount: z.int(),
      period: z.string(),
    }),
  ),
  offerings: z.array(
    z.object({
      subject: z.string(),
      gradeFrom: z.int().nullable(),
      gradeTo: z.int().nullable(),
      level: z.string().nullable(),
      boards: keysSchema,
      mediums: keysSchema,
      exams: keysSchema,
    }),
  ),
});

export const ownListingSchema = listingSchema.extend({ currencyLocked: z.boolean() });

/** A row of `GET /my/listings`. The app derives a listing's "today" from `utcOffsetMinutes`. */
export const ownListingSummarySchema = listingSchema.extend({ utcOffsetMinutes: z.int() });
