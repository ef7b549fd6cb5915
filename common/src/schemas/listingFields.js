/** The limits of a listing's fields. The routes and the editor's form both compose these. */
import { z } from 'zod';
import {
  AGE_GROUPS,
  BOARDS,
  CATEGORIES,
  CLASS_FORMATS,
  EXAMS,
  FEE_PERIODS,
  GENDERS,
  LEVELS,
  LISTING_TYPES,
  MEDIUMS,
  MODES,
  SUBCATEGORIES,
} from '../catalogue.js';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  dayOfWeekSchema,
  latitudeSchema,
  longitudeSchema,
  timeSchema,
} from './fields.js';
import { uploadReferenceSchema } from './uploads.js';

export const LISTING_LIMITS = {
  minNameLength: 3,
  aboutLength: 2000,
  subcategoryCount: 100,
  offeringCount: 100,
  timingCount: 70,
  feePlanCount: 20,
  facilityCount: 40,
  photoCount: 10,
};

const createKeySchema = (entries) => z.enum(entries.map(({ key }) => key));

const createSetSchema = (itemSchema, maxCount, message) =>
  z
    .array(itemSchema)
    .max(maxCount, message)
    .overwrite((items) => [...new Set(items)]);

const createKeySetSchema = (entries) =>
  createSetSchema(createKeySchema(entries), 2 * entries.length);

// Abbreviations and offsets are excluded: PostgreSQL and Intl read "IST" and "+05:30" differently.
const TIME_ZONE_PATTERN = /^(UTC|[A-Z][A-Za-z]+(\/[\w+-]+){1,2})$/;

const isTimeZone = (timeZone) => {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return TIME_ZONE_PATTERN.test(timeZone);
  } catch {
    return false;
  }
};

const gradeSchema = z.int().min(1).max(12).nullable().default(null);

const offeringSchema = z
  .object({
    subject: createKeySchema(SUBCATEGORIES),
    gradeFrom: gradeSchema,
    gradeTo: gradeSchema,
    level: createKeySchema(LEVELS).nullable().default(null),
    boards: createKeySetSchema(BOARDS).default([]),
    mediums: createKeySetSchema(MEDIUMS).default([]),
    exams: createKeySetSchema(EXAMS).default([]),
  })
  .refine(({ gradeFrom, gradeTo }) => (gradeFrom === null) === (gradeTo === null), {
    path: ['gradeTo'],
    error: 'Choose both the first and the last class',
  })
  .refine(({ gradeFrom, gradeTo }) => gradeFrom <= gradeTo, {
    path: ['gradeTo'],
    error: 'The last class can’t be below the first',
  });

/** A time range with a label. `dayShape` holds the field that names its day or days. */
export const createTimingSchema = (dayShape) =>
  z
    .object({
      ...dayShape,
      start: timeSchema,
      end: timeSchema,
      label: createTextSchema({ max: 60 }).default(''),
    })
    .refine(({ start, end }) => start < end, { path: ['end'], error: 'Must be after the start' });

export const feePlanSchema = z.object({
  title: createTextSchema({ max: 80 }).default(''),
  amount: amountSchema,
  period: createKeySchema(FEE_PERIODS),
});

/** A key of the catalogue, or the provider's own words. */
export const facilitySchema = createTextSchema({
  min: 1,
  max: 40,
  requiredMessage: 'Enter a facility',
});

/** Every field may be empty, since a draft is saved as it is typed. */
export const listingFieldSchemas = {
  type: createKeySchema(LISTING_TYPES),
  name: createTextSchema({ max: 80 }).refine(
    (name) => name === '' || [...name].length >= LISTING_LIMITS.minNameLength,
    `Must be at least ${LISTING_LIMITS.minNameLength} characters`,
  ),
  about: createTextSchema({ max: LISTING_LIMITS.aboutLength }),
  category: createKeySchema(CATEGORIES).nullable(),
  subcategories: createSetSchema(createKeySchema(SUBCATEGORIES), LISTING_LIMITS.subcategoryCount),
  offerings: z
    .array(offeringSchema)
    .max(LISTING_LIMITS.offeringCount, `Add at most ${LISTING_LIMITS.offeringCount} subjects`),
  modes: createKeySetSchema(MODES),
  experienceYears: z.int().min(0).max(60),
  facilities: createSetSchema(facilitySchema, LISTING_LIMITS.facilityCount),
  qualifications: createTextSchema({ max: 200 }),
  freeDemo: z.boolean(),
  classFormats: createKeySetSchema(CLASS_FORMATS),
  ageGroups: createKeySetSchema(AGE_GROUPS),
  tutorGender: createKeySchema(GENDERS).nullable(),
  travelKm: z.int().min(1).max(50).nullable(),
  contactPhone: createTextSchema({ max: 30 }).nullable(),
  address: createTextSchema({ max: 300 }),
  addressPrivate: z.boolean(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  locationApproximate: z.boolean(),
  timeZone: z.string().max(60).refine(isTimeZone, 'Choose a time zone'),
  currency: currencySchema,
  timings: z
    .array(createTimingSchema({ dayOfWeek: dayOfWeekSchema }))
    .max(LISTING_LIMITS.timingCount, `Add at most ${LISTING_LIMITS.timingCount} classes a week`),
  feePlans: z.array(feePlanSchema).max(LISTING_LIMITS.feePlanCount),
  photos: createSetSchema(
    uploadReferenceSchema,
    LISTING_LIMITS.photoCount,
    `Add at most ${LISTING_LIMITS.photoCount} photos`,
  ),
};
