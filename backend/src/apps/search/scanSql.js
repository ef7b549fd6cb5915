/**
 * @typedef {object} Scan The SQL that finds the matches of one Alternative.
 * @property {string} term
 * @property {string[]} conditions
 * @property {object} impliedFilters left out of `conditions`, since all entries of `term` pass them
 * @property {boolean} hasNameMatch
 */
import { compileAlternative, compileFee } from './filterSql.js';
import { toSquaredChord, toUnitVector } from './geometry.js';
import { cellGrid } from './grids.js';
import { pickTerm } from './terms.js';

const compileSquaredChord = (bind, center) =>
  Object.entries(toUnitVector(center))
    .map(([axis, value]) => `(${axis} - ${bind(value, 'float8')})`)
    .map((difference) => `${difference} * ${difference}`)
    .join(' + ');

/** Returns a Scan per alternative, with every filter but the radius, and the sort expressions. */
export const compileScans = (bind, { center, fee, alternatives }) => {
  const squaredChord = compileSquaredChord(bind, center);
  const { conditions: feeConditions, feeKey, planAmount } = compileFee(bind, fee);
  const scans = alternatives.map((alternative) => {
    const { term, impliedFilter } = pickTerm(alternative);
    const isImplied = impliedFilter && Object.keys(alternative.filters).length === 1;
    const conditions = isImplied ? [] : compileAlternative(bind, alternative, squaredChord);
    return {
      term: bind(term, 'int4'),
      conditions: [...feeConditions, ...conditions],
      impliedFilters: isImplied ? alternative.filters : {},
      hasNameMatch: Boolean(alternative.nameMatch),
    };
  });
  return { scans, squaredChord, feeKey, planAmount };
};

export const addCondition = (scans, condition) =>
  scans.map((scan) => ({ ...scan, conditions: [...scan.conditions, condition] }));

export const limitToCircle = (bind, scans, squaredChord, radiusKm) =>
  addCondition(scans, `${squaredChord} <= ${bind(toSquaredChord(radiusKm), 'float8')}`);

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
      ({ term, conditions }) => `
        select entry.*
        from generate_series(${firstStart}, ${lastStart}, ${cellGrid.columnCount}) as run_start,
        lateral (
          select ${columns} from search_entries
          where term = ${term} and cell between run_start and run_start + ${extraColumnCount}
            and ${conditions.join(' and ')}
          offset 0
        ) as entry`,
    )
    .join(' union all ');
