/** Compiles Criteria to SQL over `search_entries`. Every value is bound, never put in the text. */
import { MAX_AMOUNT } from '@chalklane/common/money';
import { listNamePatterns } from './criteria.js';
import { encodeFacets, isOfferingFilter } from './facets.js';
import { toSquaredChord, toUnitVector } from './geometry.js';
import { cellGrid } from './grids.js';
import { AMOUNT_STRIDE, getFeeKey, getPlanKey } from './sortKeys.js';
import { pickTerm } from './terms.js';

const compileSquaredChord = (bind, center) =>
  Object.entries(toUnitVector(center))
    .map(([axis, value]) => `(${axis} - ${bind(value, 'float8')})`)
    .map((difference) => `${difference} * ${difference}`)
    .join(' + ');

const compileFilters = (bind, filters, squaredChord) => {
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

const compileAlternative = (bind, alternative, squaredChord) => [
  ...(alternative.nameMatch
    ? [`name_text like all (${bind(listNamePatterns(alternative), 'text[]')})`]
    : []),
  ...compileFilters(bind, alternative.filters, squaredChord),
];

const compileFeeKeyRange = (bind, currency, min, max) =>
  `fee_key between ${bind(getFeeKey(currency, min), 'int8')} and ${bind(getFeeKey(currency, max), 'int8')}`;

const compileFee = (bind, { min, max, period, currency }) => {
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

/**
 * @returns {{squaredChord: string, feeKey: string, planAmount: string, scans: Scan[]}} expressions,
 *   and for each alternative a Scan: `{term, condition, hasNameMatch}`
 */
export const compileCriteria = (bind, { center, radiusKm, fee, alternatives }) => {
  const squaredChord = compileSquaredChord(bind, center);
  const { conditions: feeConditions, feeKey, planAmount } = compileFee(bind, fee);
  const radiusCondition = `${squaredChord} <= ${bind(toSquaredChord(radiusKm), 'float8')}`;
  const scans = alternatives.map((alternative) => {
    const conditions = [
      ...feeConditions,
      ...compileAlternative(bind, alternative, squaredChord),
      radiusCondition,
    ];
    if (alternative.excluded) {
      const excludedConditions = compileAlternative(bind, alternative.excluded, squaredChord);
      conditions.push(`not (${excludedConditions.join(' and ')})`);
    }
    return {
      term: bind(pickTerm(alternative), 'text'),
      condition: conditions.join(' and '),
      hasNameMatch: Boolean(alternative.nameMatch),
    };
  });
  return { squaredChord, feeKey, planAmount, scans };
};

/** Binds the runs of cells that cover `box`, for `selectFromCells`. */
export const bindCellRuns = (bind, box) => {
  const { firstStart, lastStart, extraColumnCount } = cellGrid.getRuns(box);
  return {
    firstStart: bind(firstStart, 'int4'),
    lastStart: bind(lastStart, 'int4'),
    extraColumnCount: bind(extraColumnCount, 'int4'),
  };
};

/**
 * Selects `columns` of the matches of `scans`, with one index range per run of cells. `offset 0`
 * keeps the planner from flattening the subquery into another kind of join.
 */
export const selectFromCells = (scans, columns, { firstStart, lastStart, extraColumnCount }) =>
  scans
    .map(
      ({ term, condition }) => `
        select entry.*
        from generate_series(${firstStart}, ${lastStart}, ${cellGrid.columnCount}) as run_start,
        lateral (
          select ${columns} from search_entries
          where term = ${term} and cell between run_start and run_start + ${extraColumnCount}
            and ${condition}
          offset 0
        ) as entry`,
    )
    .join(' union all ');
