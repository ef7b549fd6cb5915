import { createPhoneSchema } from '@chalklane/common/schemas/phone';
import { ValidationError } from './errors.js';

/**
 * Converts the typed `text` of the request field `fieldName` to E.164, by the rules of `country`.
 * @returns {string | null | undefined} null if `text` is empty or null, undefined if it is omitted
 */
export const parsePhoneField = (fieldName, text, country) => {
  const { data: phone, error } = createPhoneSchema(country).optional().safeParse(text);
  if (error) throw new ValidationError({ [fieldName]: error.issues[0].message });
  return phone;
};
