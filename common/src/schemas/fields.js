/** Field schemas that every domain composes. Their messages are shown to users unchanged. */
import { z } from 'zod';
import { isCurrency, MAX_AMOUNT } from '../money.js';

const LIMIT_UNITS = { string: ' characters', array: ' entries' };

const describeIssue = (issue) => {
  const unit = LIMIT_UNITS[issue.origin] ?? '';
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'This is required';
  }
  if (issue.code === 'too_small') return `Must be at least ${issue.minimum}${unit}`;
  if (issue.code === 'too_big') return `Must be at most ${issue.maximum}${unit}`;
  if (issue.code === 'invalid_value') return 'Choose one of the options';
  if (issue.expected === 'int') return 'Enter a whole number';
  if (issue.expected === 'number') return 'Enter a number';
  return 'This is not a valid value';
};

z.config({ customError: describeIssue });

/** Trimmed text of `min` to `max` characters. `requiredMessage` is shown when it is empty. */
export const createTextSchema = ({ min = 0, max, requiredMessage }) => {
  const describeEmptyInput = (issue) => (issue.input ? undefined : requiredMessage);
  return z
    .string({ error: describeEmptyInput })
    .trim()
    .min(min, { error: describeEmptyInput })
    .max(max);
};

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date('Choose a valid date')
  .refine((date) => date >= '2000' && date < '2100', 'Choose a date between 2000 and 2099');

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a valid month');

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a valid time');

// PostgreSQL refuses the year 0000, very long fractions and offsets of 16 hours or more, all of which
// ISO 8601 allows.
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .regex(/^(?!0000).*(Z|[+-](0\d|1[0-5]):\d\d)$/);

export const dayOfWeekSchema = z.int().min(0).max(6);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

export const amountSchema = z
  .int('Enter an amount, such as 2500')
  .min(0, 'The amount can’t be negative')
  .max(MAX_AMOUNT, 'That amount is too large');

export const currencySchema = z.string().refine(isCurrency, 'Choose a currency');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'Enter an e-mail address, such as name@example.com');

/** Narrows a provider's list to one listing. Without `listingId` it covers all of them. */
export const listingScopeQuerySchema = z.object({ listingId: idSchema.optional() });

export const pageQuerySchema = z.object({ cursor: z.string().max(500).optional() });

export const MAX_PAGE_SIZE = 250;

/** The query of a list that the app also fetches in large pages, for use offline. */
export const sizedPageQuerySchema = pageQuerySchema.extend({
  pageSize: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional(),
});

/** The reply of every list route. */
export const createPageSchema = (itemSchema) =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
