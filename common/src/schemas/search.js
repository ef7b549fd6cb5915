import { z } from 'zod';
import {
  BOARDS,
  CATEGORIES,
  EXAMS,
  FEE_PERIODS,
  GENDERS,
  GRADES,
  MEDIUMS,
  MODES,
  SUBCATEGORIES,
} from '../catalogue.js';
import { SUBJECT_GROUPS } from '../search/filters.js';
import {
  amountSchema,
  createPageSchema,
  currencySchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
} from './fields.js';

export const MIN_RADIUS_KM = 1;
const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const MAX_QUERY_LENGTH = 120;

/** A search's `total` stops here, and is then shown as "1,000+". */
export const MAX_TOTAL = 1000;

// `z.coerce.number()` would read "" and " " as 0, and "0x10" as 16.
const DECIMAL_PATTERN = /^-?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

const createNumberParameter = (schema) =>
  z.preprocess((value) => (DECIMAL_PATTERN.test(value) ? Number(value) : value), schema);

const createKeyParameter = (entries) => z.enum(entries.map(({ key }) => key)).optional();

const pointShape = {
  lat: createNumberParameter(latitudeSchema),
  lng: createNumberParameter(longitudeSchema),
};

const querySchema = z.string().trim().max(MAX_QUERY_LENGTH);

/** The parameters that the list and the map share. */
const searchShape = {
  ...pointShape,
  radius: createNumberParameter(z.number().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM))
    .default(DEFAULT_RADIUS_KM)
    .describe('In km'),
  q: querySchema.optional().describe('Typed text. Other parameters override the filters in it.'),
  category: createKeyParameter(CATEGORIES),
  group: createKeyParameter(SUBJECT_GROUPS),
  subcategory: createKeyParameter(SUBCATEGORIES),
  grade: createNumberParameter(z.int().min(GRADES[0]).max(GRADES.at(-1))).optional(),
  board: createKeyParameter(BOARDS),
  exam: createKeyParameter(EXAMS),
  medium: createKeyParameter(MEDIUMS),
  mode: createKeyParameter(MODES),
  gender: createKeyParameter(GENDERS),
  freeDemo: z.stringbool().optional(),
  verified: z.stringbool().optional(),
  feeMin: createNumberParameter(amountSchema).optional().describe('In minor units'),
  feeMax: createNumberParameter(amountSchema).optional().describe('In minor units'),
  feePeriod: createKeyParameter(FEE_PERIODS).describe(
    'Looks at the plans of this period. A card then shows its cheapest matching plan.',
  ),
  currency: currencySchema
    .optional()
    .describe('Keeps listings in this currency. A fee range defaults to the one used nearby.'),
  sort: z.enum(['distance', 'fee', 'rating']).default('distance'),
};

const createSearchSchema = (shape) =>
  z
    .object({ ...searchShape, ...shape })
    .refine(({ feeMin = 0, feeMax = Infinity }) => feeMin <= feeMax, {
      path: ['feeMax'],
      error: 'The highest fee can’t be below the lowest',
    });

export const searchQuerySchema = createSearchSchema(pageQuerySchema.shape);

/** The viewport defaults to the whole circle. `west` exceeds `east` across the antimeridian. */
export const mapQuerySchema = createSearchSchema({
  south: pointShape.lat.default(-90),
  north: pointShape.lat.default(90),
  west: pointShape.lng.default(-180),
  east: pointShape.lng.default(180),
}).refine(({ south, north }) => south <= north, {
  path: ['north'],
  error: 'The map’s north edge can’t be below its south edge',
});

export const suggestionQuerySchema = z.object({ ...pointShape, q: querySchema });

/** `distanceKm` is absent where there is no search point, as in a shortlist. */
export const listingCardSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.string(),
  category: z.string(),
  summary: z.string(),
  locality: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  locationApproximate: z.boolean(),
  distanceKm: z.number().optional(),
  coverUrl: z.string().nullable(),
  feeFrom: z.number(),
  feePeriod: z.string(),
  currency: z.string(),
  verified: z.boolean(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  modes: z.array(z.string()),
  freeDemo: z.boolean(),
  experienceYears: z.number(),
});

export const searchPageSchema = createPageSchema(listingCardSchema).extend({
  total: z.int(),
  widerRadius: z.int().nullable().describe('On an empty first page, a radius that has results'),
});

const mapClusterSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  bounds: z.object({ south: z.number(), north: z.number(), west: z.number(), east: z.number() }),
  listings: z
    .array(listingCardSchema)
    .describe('The first ten if all share one point, which no zoom can split; otherwise empty'),
});

export const searchMapSchema = z.object({
  pins: z.array(listingCardSchema),
  clusters: z.array(mapClusterSchema),
  total: z.int().describe('All matches in the viewport'),
});
