import { FEE_PERIODS } from './catalogue.js';

export const MIN_COMPARED_LISTINGS = 2;
export const MAX_COMPARED_LISTINGS = 3;

/**
 * Marks the best of `values`, which `pickBest` (`Math.min` or `Math.max`) selects. Null is a missing
 * value. Nothing is marked unless two known values differ.
 * @returns {boolean[]}
 */
export const markBestValues = (values, pickBest) => {
  const knownValues = new Set(values.filter((value) => value !== null));
  return values.map((value) => knownValues.size > 1 && value === pickBest(...knownValues));
};

/** Fees, each `{amount, currency, period}`, are comparable in one currency and one period only. */
export const areFeesComparable = (fees) =>
  fees.every(({ currency, period }) => currency === fees[0].currency && period === fees[0].period);

export const markLowestFees = (fees) =>
  markBestValues(
    fees.map(({ amount }) => (areFeesComparable(fees) ? amount : null)),
    Math.min,
  );

const findLowestFee = ({ feePlans, currency }, period) => {
  const amounts = feePlans.filter((plan) => plan.period === period).map(({ amount }) => amount);
  return amounts.length === 0 ? null : { amount: Math.min(...amounts), currency, period };
};

/** For each period that all `listings` offer, lists the lowest fee of each listing. */
export const listFeesOfSharedPeriods = (listings) =>
  FEE_PERIODS.map(({ key }) => listings.map((listing) => findLowestFee(listing, key))).filter(
    (fees) => !fees.includes(null),
  );
