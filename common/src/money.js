import currencyCodes from 'currency-codes';

/** The largest amount, in minor units. Sums of many such amounts remain safe integers. */
export const MAX_AMOUNT = 100_000_000_000;

const decimalsByCurrency = new Map(currencyCodes.data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = currencyCodes.data.map(({ code, currency }) => ({
  code,
  name: currency,
}));

export const isCurrency = (currency) => decimalsByCurrency.has(currency);

/** Returns ISO 4217's number of decimals, which differs from `Intl`'s for IDR, PKR and others. */
export const getCurrencyDecimals = (currency) => decimalsByCurrency.get(currency);

// An optional currency sign or word, the number, then an optional "/-", sign or currency word.
const AMOUNT_PATTERN =
  /^(?:[a-z]{0,3}\p{Sc}|[a-z]{1,3}\.?)?\s*([\d,. ]+?)\s*(?:\/-|\p{Sc}|rs\.?|inr|rupees?)?$/iu;
// The last group has three digits, so a decimal comma ("12,50") is refused, not misread.
const NUMBER_PATTERN = /^(\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/;

/**
 * Parses typed text such as "Rs. 2500/-" into minor units, without floating-point arithmetic.
 * @returns {number | null} null if `text` is not one unambiguous, non-negative amount
 */
export const parseAmount = (text, currency) => {
  const numberText = text.replace(/\s+/g, ' ').trim().match(AMOUNT_PATTERN)?.[1];
  const match = numberText?.match(NUMBER_PATTERN);
  if (!match) return null;
  const [, wholeDigits, fractionDigits = ''] = match;
  const decimals = getCurrencyDecimals(currency);
  if (fractionDigits.length > decimals) return null;
  const amount = Number(wholeDigits.replace(/\D/g, '') + fractionDigits.padEnd(decimals, '0'));
  return Number.isSafeInteger(amount) ? amount : null;
};

/** Formats minor units without sign or grouping, for an input or a spreadsheet: "1024.35". */
export const formatPlainAmount = (amount, currency) => {
  const decimals = getCurrencyDecimals(currency);
  const scale = 10 ** decimals;
  return (amount / scale).toFixed(amount % scale === 0 ? 0 : decimals);
};

const formatters = new Map();

const getFormatter = (currency, decimals) => {
  const key = `${currency}:${decimals}`;
  if (!formatters.has(key)) {
    const formatter = new Intl.NumberFormat(currency === 'INR' ? 'en-IN' : 'en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatters.set(key, formatter);
  }
  return formatters.get(key);
};

/** Formats minor units for display: "₹1,20,000", or "₹1,024.35" when there is a fraction. */
export const formatMoney = (amount, currency) => {
  const decimals = getCurrencyDecimals(currency);
  const scale = 10 ** decimals;
  return getFormatter(currency, amount % scale === 0 ? 0 : decimals).format(amount / scale);
};
