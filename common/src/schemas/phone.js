import { z } from 'zod';
import { normalizePhone } from '../phone.js';

const INVALID_PHONE_MESSAGE = 'Enter a full phone number, such as +91 98450 12345';

/**
 * Converts a phone number as typed to E.164, and empty text or null to null. `country` applies to a
 * number without a calling code.
 */
export const createPhoneSchema = (country) =>
  z
    .string(INVALID_PHONE_MESSAGE)
    .trim()
    .max(40, { error: INVALID_PHONE_MESSAGE, abort: true })
    .refine((text) => text === '' || normalizePhone(text, country), INVALID_PHONE_MESSAGE)
    .transform((text) => normalizePhone(text, country))
    .nullable();
