import { getCurrencyDecimals } from '../money.js';

export const DEFAULT_FEE_TITLES = {
  session: 'Single session',
  month: 'Monthly fee',
  term: 'Term fee',
  course: 'Full course',
};

export const fillFeeTitles = (feePlans) =>
  feePlans.map((plan) => ({ ...plan, title: plan.title || DEFAULT_FEE_TITLES[plan.period] }));

/** Returns the smallest amount with its period. Of equal amounts, the first plan counts. */
export const getLowestFee = (feePlans) => {
  const [plan] = [...feePlans].sort((first, second) => first.amount - second.amount);
  return { feeFrom: plan?.amount ?? null, feePeriod: plan?.period ?? null };
};

/** Keeps the figures as typed when the currency changes: ₹3,000 becomes ¥3,000, not ¥300,000. */
export const rescaleFeePlans = (feePlans, fromCurrency, toCurrency) => {
  const scale = 10 ** (getCurrencyDecimals(toCurrency) - getCurrencyDecimals(fromCurrency));
  return feePlans.map((plan) => ({
    ...plan,
    amount: plan.amount && Math.round(plan.amount * scale),
  }));
};
