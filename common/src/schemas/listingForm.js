import { z } from 'zod';
import { BLANK_TIMING, resetHiddenFields } from '../listings/formValues.js';
import { describeOfferingScope } from '../listings/format.js';
import { expandOfferingGroups } from '../listings/offerings.js';
import { amountSchema, dayOfWeekSchema } from './fields.js';
import {
  createTimingSchema,
  feePlanSchema,
  LISTING_LIMITS,
  listingFieldSchemas,
} from './listingFields.js';
import { createPhoneSchema } from './phone.js';

// A row that is still blank is valid and is not saved. One that has been started must be finished.

const offeringGroupSchema = z
  .looseObject({ subjects: listingFieldSchemas.subcategories })
  .refine((group) => group.subjects.length > 0 || describeOfferingScope(group) === '', {
    path: ['subjects'],
    error: 'Choose at least one subject',
  });

const hasBlankTimes = ({ start, end, label }) =>
  start === BLANK_TIMING.start && end === BLANK_TIMING.end && label === '';

const timingGroupSchema = createTimingSchema({ days: z.array(dayOfWeekSchema) }).refine(
  (group) => group.days.length > 0 || hasBlankTimes(group),
  { path: ['days'], error: 'Choose at least one day' },
);

const feePlanRowSchema = feePlanSchema
  .extend({ amount: amountSchema.nullable() })
  .refine(({ title, amount }) => amount !== null || title === '', {
    path: ['amount'],
    error: 'Enter an amount, such as 2500',
  });

const formSchema = z.object({
  ...listingFieldSchemas,
  experienceYears: listingFieldSchemas.experienceYears.nullable(),
  offerings: z
    .array(offeringGroupSchema)
    .refine(
      (groups) => expandOfferingGroups(groups).length <= LISTING_LIMITS.offeringCount,
      `Add at most ${LISTING_LIMITS.offeringCount} subjects`,
    ),
  timings: z.array(timingGroupSchema),
  feePlans: z.array(feePlanRowSchema),
});

/** Validates the values of `toFormValues`. `country` applies to a phone without a calling code. */
export const createListingFormSchema = (country) =>
  z.preprocess(resetHiddenFields, formSchema.extend({ contactPhone: createPhoneSchema(country) }));
