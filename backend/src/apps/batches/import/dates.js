import { shiftDate, toDateText } from '@chalklane/common/dates';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { toAsciiDigits } from './cells.js';

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP', 'FM', 'MH', 'PW'];

// A date cell that has lost its format holds the number of days since this date.
const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_DATE = /^([3-7]\d{4})(?:[.,]\d+)?$/;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME_OF_DAY = /[ T]\d{1,2}:\d\d.*$/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th)(?: of)?/i;

const UNAMBIGUOUS_FORMATS = [
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d{4} [a-z]{3,} \d\d?$/, 'yyyy MMMM d'],
  [/^\d\d? [a-z]{3,} \d{4}$/, 'd MMMM yyyy'],
  [/^[a-z]{3,} \d\d? \d{4}$/, 'MMMM d yyyy'],
];
const YEAR_LAST_NUMBERS = /^\d\d? \d\d? \d{4}$/;

/** Reduces "Mon, 5th Sept ’26 10:30" to "5 sep 2026". */
const simplifyDate = (text) => {
  const parts =
    toAsciiDigits(text)
      .replace(TIME_OF_DAY, '')
      .replace(WEEKDAY, '')
      .replace(ORDINAL_SUFFIX, '')
      .toLowerCase()
      .match(/\d+|[a-z]+/g) ?? [];
  return parts
    .join(' ')
    .replace(/\bsept\b/, 'sep')
    .replace(/^(?!\d{4})(\w+ \w+) (\d\d)$/, '$1 20$2');
};

const parseWithFormat = (text, format) => {
  const date = parse(text, format, new Date(0));
  return isValid(date) ? toDateText(date) : null;
};

const parseUnambiguousDate = (text) => {
  const serial = text.match(SERIAL_DATE)?.[1];
  if (serial) return shiftDate(SPREADSHEET_EPOCH, Number(serial));
  const simpleText = simplifyDate(text);
  const [, format] = UNAMBIGUOUS_FORMATS.find(([pattern]) => pattern.test(simpleText)) ?? [];
  return format ? parseWithFormat(simpleText, format) : null;
};

/** Returns `{dayFirst, monthFirst}`: the date that `text` is in each order, or null if it is none. */
export const parseDateCell = (text) => {
  const simpleText = simplifyDate(text);
  if (YEAR_LAST_NUMBERS.test(simpleText)) {
    return {
      dayFirst: parseWithFormat(simpleText, 'd M yyyy'),
      monthFirst: parseWithFormat(simpleText, 'M d yyyy'),
    };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date };
};

/** True if `text` is recognizable as a date without a heading, which a bare number is not. */
export const isWrittenDate = (text) =>
  !/^\d+(?:[.,]\d+)?$/.test(text) && Object.values(parseDateCell(text)).some(Boolean);

export const isAmbiguousDate = ({ dayFirst, monthFirst }) =>
  dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;

/** Returns the order of `country`, or null if one of `readings` is a date in the other order only. */
export const getDefaultDateOrder = (country, readings) => {
  const order = MONTH_FIRST_COUNTRIES.includes(country) ? 'monthFirst' : 'dayFirst';
  const isContradicted = readings.some(
    (reading) => !reading[order] && (reading.dayFirst || reading.monthFirst),
  );
  return isContradicted ? null : order;
};
