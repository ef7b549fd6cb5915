import { z } from 'zod';
import { FEE_STATUSES, PAYMENT_METHODS } from '../fees/record.js';
import {
  amountSchema,
  createPageSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  monthSchema,
  sizedPageQuerySchema,
} from './fields.js';

const MAX_BATCH_STUDENTS = 500;
const DUE_DAY_MESSAGE = 'Enter a day from 1 to 31';

const positiveAmountSchema = amountSchema.min(1, 'Enter an amount above zero');

// The app makes ids itself, so that a queued change can refer to an earlier one.
const deviceIdSchema = idSchema.optional();

export const feeTermsSchema = z.object({
  amount: positiveAmountSchema,
  dueDate: dateSchema,
  note: createTextSchema({ max: 120 }).nullish(),
});

// `currency` is the one that the amount was typed in. It is refused unless it is the listing's.
export const newFeeSchema = feeTermsSchema.extend({
  id: deviceIdSchema,
  enrolmentId: idSchema,
  currency: currencySchema.optional(),
});

export const newFeesSchema = newFeeSchema.omit({ id: true, enrolmentId: true }).extend({
  dues: z
    .array(z.object({ id: idSchema, enrolmentId: idSchema }))
    .min(1, 'Choose at least one student')
    .max(MAX_BATCH_STUDENTS),
});

export const feeCorrectionSchema = feeTermsSchema.partial();

export const paymentSchema = z.object({
  id: deviceIdSchema,
  amount: positiveAmountSchema,
  discount: amountSchema.optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  paidAt: dateSchema.optional(),
});

export const discountSchema = z.object({ id: deviceIdSchema, amount: positiveAmountSchema });

export const waiverSchema = z.object({ id: deviceIdSchema });

export const revertSchema = z.object({ creditId: idSchema });

export const feeScopeSchema = z.object({
  listingId: idSchema.optional(),
  batchId: idSchema.optional(),
  studentId: idSchema.optional(),
  month: monthSchema.optional(),
});

export const feeFiltersSchema = feeScopeSchema.extend({
  status: z.enum([...FEE_STATUSES, 'unpaid']).optional(),
  q: createTextSchema({ max: 100 }).optional(),
});

export const feeListQuerySchema = feeFiltersSchema.extend(sizedPageQuerySchema.shape);

export const overrideSchema = z.object({ enrolmentId: idSchema, amount: amountSchema });

export const monthlyFeeSettingsSchema = z.object({
  amount: positiveAmountSchema,
  currency: currencySchema.optional(),
  dueDay: z.int(DUE_DAY_MESSAGE).min(1, DUE_DAY_MESSAGE).max(31, DUE_DAY_MESSAGE),
  overrides: z.array(overrideSchema).max(MAX_BATCH_STUDENTS).default([]),
  firstMonth: monthSchema
    .optional()
    .describe('When the fee is switched on, a later month to start with'),
});

const creditSchema = z.object({
  id: z.string(),
  kind: z.enum(['payment', 'discount', 'waiver']),
  amount: z.int(),
  discount: z.int(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  paidAt: z.string().nullable(),
  receiptNumber: z.int().nullable(),
  recordedAt: z.string(),
  revertedAt: z.string().nullable(),
});

export const feeSchema = z.object({
  id: z.string(),
  enrolmentId: z.string(),
  amount: z.int(),
  currency: z.string(),
  dueDate: z.string(),
  status: z.enum(FEE_STATUSES),
  paidAt: z.string().nullable(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  note: z.string().nullable(),
  paidAmount: z.int(),
  discountedAmount: z.int(),
  waivedAmount: z.int(),
  balance: z.int(),
  credits: z.array(creditSchema),
  remindedOn: z.string().nullable(),
  studentId: z.string(),
  studentName: z.string(),
  hasApp: z.boolean(),
  batchId: z.string(),
  batchName: z.string(),
  listingId: z.string(),
  listingName: z.string(),
  utcOffsetMinutes: z.int(),
});

export const feeTotalsSchema = z.object({
  listingId: z.string(),
  currency: z.string(),
  collectionMonth: z.string().nullable(),
  collected: z.number(),
  due: z.number(),
  dueCount: z.int(),
  overdue: z.number(),
  overdueCount: z.int(),
});

/** `totals` has one entry for each listing, on the first page only. */
export const feePageSchema = createPageSchema(feeSchema).extend({
  totals: z.array(feeTotalsSchema).optional(),
});

export const learnerFeePageSchema = createPageSchema(feeSchema).extend({
  balances: z.array(z.object({ currency: z.string(), amount: z.number() })),
});

export const learnerPaymentSchema = creditSchema
  .pick({ id: true, amount: true, method: true, paidAt: true, receiptNumber: true })
  .extend({
    feeId: z.string(),
    ...feeSchema.pick({ currency: true, note: true, studentName: true, batchName: true }).shape,
  });

/** Counts overdue records. `feesWithoutApp` holds the oldest of those that `withoutAppCount` counts. */
export const reminderSummarySchema = z.object({
  readyCount: z.int(),
  remindedCount: z.int(),
  withoutAppCount: z.int(),
  feesWithoutApp: z.array(feeSchema),
});

export const monthlyFeeSchema = z.object({
  batchId: z.string(),
  amount: z.int(),
  currency: z.string(),
  dueDay: z.int(),
  firstMonth: z.string(),
  overrides: z.array(z.object({ enrolmentId: z.string(), amount: z.int() })),
});
