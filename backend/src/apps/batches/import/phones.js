import { normalizePhone } from '@chalklane/common/phone';
import { countDigits, toAsciiDigits } from './cells.js';

const SCIENTIFIC_NUMBER = /^(\d)[.,](\d+)e\+?(\d{1,2})$/i;
const NUMBER_WITH_ZERO_FRACTION = /^(\d[\d,.' ]{6,})[.,]00?$/;
const NUMBER_SEPARATOR = /[/,;&]| or | and /i;
const MIN_PHONE_DIGITS = 6;

/** True for a number such as 9.84501E+09, whose last digits a spreadsheet dropped on saving. */
export const isRoundedNumber = (text) => {
  const [, , fractionDigits, exponent] = text.match(SCIENTIFIC_NUMBER) ?? [];
  return fractionDigits?.length < Number(exponent);
};

/** Lists the ways to read `text`: whole, as a formatted number, or as several numbers. */
const listReadings = (text) => [
  text
    .replace(SCIENTIFIC_NUMBER, '$1$2')
    .replace(NUMBER_WITH_ZERO_FRACTION, '$1')
    .replace(/[,'’]/g, ''),
  ...text.split(NUMBER_SEPARATOR, 3),
];

/** Returns the first valid number in the cell `text`, in E.164, or null. */
export const parsePhoneCell = (text, country) => {
  if (countDigits(text) < MIN_PHONE_DIGITS || isRoundedNumber(text)) return null;
  for (const reading of new Set(listReadings(toAsciiDigits(text)))) {
    const phone = normalizePhone(reading, country);
    if (phone) return phone;
  }
  return null;
};
