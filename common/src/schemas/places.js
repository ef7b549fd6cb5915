import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from './fields.js';

export const MAX_PLACE_QUERY_LENGTH = 500;

export const pointQuerySchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lng: z.coerce.number().pipe(longitudeSchema),
});

export const placeQuerySchema = pointQuerySchema.partial().extend({
  q: createTextSchema({
    min: 1,
    max: MAX_PLACE_QUERY_LENGTH,
    requiredMessage: 'Enter an area, a town or a postcode',
  }),
  country: z
    .string()
    .regex(/^[A-Za-z]{2}$/, 'Use a two-letter country code, such as IN')
    .toUpperCase()
    .optional(),
});

export const placeSchema = z.object({
  placeId: z.string(),
  label: z.string(),
  region: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(['locality', 'postcode', 'town']),
  country: z.string(),
  timeZone: z.string(),
  currency: z.string(),
});
