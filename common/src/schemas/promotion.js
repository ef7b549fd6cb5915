import { z } from 'zod';
import { dateSchema } from './fields.js';

export const PROMOTION_DAY_COUNT = 30;

/** A listing's figures over the last PROMOTION_DAY_COUNT days of its time zone, today included. */
export const promotionSchema = z.object({
  publicUrl: z.string(),
  shareText: z.string(),
  viewCount: z.int(),
  shortlistCount: z.int(),
  enquiryCount: z.int(),
  enrolmentCount: z.int(),
  dailyViews: z.array(z.object({ date: dateSchema, viewCount: z.int() })),
});
