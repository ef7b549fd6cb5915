/** Compiles filters to conditions on `search_entries`. Every value is bound, never put in the text. */
import { MAX_AMOUNT } from '@chalklane/common/money';
import { listNamePatterns } from './criteria.js';
import { encodeFacets, isOfferingFilter } from './facets.js';
import { AMOUNT_STRIDE, getFeeKey, getPlanKey } from './sortKeys.js';

export const compileFilters = (bind, filters, squaredChord) => {
  const names = Object.keys(filters);
  if (names.length === 0) return [];
  const mask = bind(encodeFacets(filters), 'varbit');
  const conditions = [`facets & ${mask} = ${mask}`];
  if (filters.mode === 'home_visit') conditions.push(`${squaredChord} <= travel_squared_chord`);
  if (names.filter(isOfferingFilter).length > 1) {
    conditions.push(`(offering_facets is null
      or ${mask} in (select unnest(offering_facets) & ${mask}))`);
  }
  return conditions;
};

/** Returns the conditions of an Alternative. `squaredChord` is the SQL for a row's distance. */
export const compileAlternative = (bind, alternative, squaredChord) => {
  const conditions = compileFilters(bind, alternative.filters, squaredChord);
  if (alternative.nameMatch) {
    conditions.push(`name_text like all (${bind(listNamePatterns(alternative), 'text[]')})`);
  }
  if (alternative.excluded) {
    const excludedConditions = compileAlternative(bind, alternative.excluded, squaredChord);
    conditions.push(`not (${excludedConditions.join(' and ')})`);
  }
  return conditions;
};

const compileFeeKeyRange = (bind, currency, min, max) =>
  `fee_key between ${bind(getFeeKey(currency, min), 'int8')} and ${bind(getFeeKey(currency, max), 'int8')}`;

/** Returns the conditions of a fee range, and the SQL for a row's fee order and matching plan. */
export const compileFee = (bind, { min, max, period, currency }) => {
  if (!period) {
    const conditions = currency ? [compileFeeKeyRange(bind, currency, min, max)] : [];
    return { conditions, feeKey: 'fee_key', planAmount: 'null::int8' };
  }
  // `plan_keys` is sorted, so width_bucket finds the cheapest plan at or above `min` by bisection.
  const keyBelowMin = bind(getPlanKey(period, min) - 1, 'int8');
  const planKey = `plan_keys[width_bucket(${keyBelowMin}, plan_keys) + 1]`;
  const planAmount = `${planKey} % ${AMOUNT_STRIDE}`;
  return {
    conditions: [
      `${planKey} <= ${bind(getPlanKey(period, max), 'int8')}`,
      ...(currency ? [compileFeeKeyRange(bind, currency, 0, MAX_AMOUNT)] : []),
    ],
    feeKey: `fee_key - fee_key % ${AMOUNT_STRIDE} + ${planAmount}`,
    planAmount,
  };
};
