import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const DEFAULT_COUNTRY = 'IN';

/**
 * Converts a typed phone number to E.164. `country` applies when `text` has no calling code.
 * @returns {string | null} null if `text` is not a valid number
 */
export const normalizePhone = (text, country = DEFAULT_COUNTRY) => {
  const phone = parsePhoneNumberFromString(text, country);
  return phone?.isValid() ? phone.number : null;
};

/** Formats an E.164 number for display: "+91 98450 12345". */
export const formatPhone = (phone) => parsePhoneNumberFromString(phone).formatInternational();
