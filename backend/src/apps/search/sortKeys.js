/** Packs each two-part order into one safe integer, so that one index column holds it. */
import { FEE_PERIODS } from '@chalklane/common/catalogue';
import { MAX_AMOUNT } from '@chalklane/common/money';

export const AMOUNT_STRIDE = MAX_AMOUNT + 1;
const RATING_PRECISION = 1e8;
const RATING_COUNT_STRIDE = 1e6;

/** Orders by currency code, then amount, so that amounts are never compared across currencies. */
export const getFeeKey = (currency, amount) => parseInt(currency, 36) * AMOUNT_STRIDE + amount;

/** Orders a listing's fee plans by period, then amount. */
export const getPlanKey = (period, amount) =>
  FEE_PERIODS.findIndex(({ key }) => key === period) * AMOUNT_STRIDE + amount;

/** Orders by highest average, then most reviews. Unrated listings come last. */
export const getRatingKey = ({ ratingAvg, ratingCount }) =>
  ratingCount === 0
    ? 0
    : -(Math.round(ratingAvg * RATING_PRECISION) * RATING_COUNT_STRIDE + ratingCount);
