/** Finds one page of matches, and their count, in one statement that reads few index rows. */
import { MAX_TOTAL } from '@chalklane/common/schemas/search';
import { createBindings } from '../../platform/preparedReader.js';
import { selectWithCards } from './cardQueries.js';
import { compileFilters } from './filterSql.js';
import { getBoundingBox, toDistanceKm, toSquaredChord } from './geometry.js';
import { cellGrid, zoneGrid } from './grids.js';
import {
  addCondition,
  bindCellRuns,
  compileScans,
  limitToCircle,
  selectFromCells,
} from './scanSql.js';
import { UNIVERSAL_TERM } from './terms.js';

const RING_OFFSETS_KM = [0.4, 1.2, 3.5, 10];
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const START_POSITION = [Number.MIN_SAFE_INTEGER, LAST_ID];
const ORDER = 'order by sort_key, listing_id';

/** Splits the circle into rings that widen outwards from the position `after`. */
const listRings = ({ center, radiusKm }, [afterKey, afterId]) => {
  const startKm = toDistanceKm(Math.max(0, afterKey));
  const innerRadii = RING_OFFSETS_KM.map((offsetKm) => startKm + offsetKm);
  const radii = [...innerRadii.filter((ringKm) => ringKm < radiusKm), radiusKm];
  return radii.map((ringKm, index) => ({
    afterKey: index === 0 ? afterKey : toSquaredChord(radii[index - 1]),
    afterId: index === 0 ? afterId : LAST_ID,
    lastKey: toSquaredChord(ringKm),
    ...cellGrid.getRuns(getBoundingBox(center, ringKm)),
  }));
};

/** Sorts one ring at a time. The outer limit ends the scan at the ring that fills the page. */
const selectFromRings = ({ bind, criteria, scans, sortKey, columns, after, limit }) => {
  const ringScans = addCondition(
    scans,
    `${sortKey} <= "lastKey" and (${sortKey}, listing_id) > ("afterKey", "afterId")`,
  );
  const ringRuns = {
    firstStart: '"firstStart"',
    lastStart: '"lastStart"',
    extraColumnCount: '"extraColumnCount"',
  };
  return `
    select nearest.* from rows from (
      json_to_recordset(${bind(JSON.stringify(listRings(criteria, after)), 'json')})
      as ("afterKey" float8, "afterId" uuid, "lastKey" float8,
        "firstStart" int4, "lastStart" int4, "extraColumnCount" int4)
    ) with ordinality as ring,
    lateral (${selectFromCells(ringScans, columns, ringRuns)} ${ORDER} limit ${limit}) as nearest
    order by ring.ordinality limit ${limit}`;
};

/**
 * Selects each zone's best matches from its fee or rating index, none worse than the sample's. That
 * bound holds for the fee of one period too, which is never below the listing's lowest fee.
 */
const selectFromZones = ({ bind, criteria, squaredChord, columns, limit }, scan, box) => {
  const indexedKey = criteria.sort === 'fee' ? 'fee_key' : 'rating_key';
  const conditions = [
    `term = ${UNIVERSAL_TERM} and zone = zone_number`,
    `${indexedKey} <= (select max(sort_key) from sample_page)`,
    ...compileFilters(bind, scan.impliedFilters, squaredChord),
    ...scan.conditions,
  ];
  return `
    select entry.* from unnest(${bind(zoneGrid.listNumbers(box), 'int4[]')}) as zone_number,
    lateral (
      select ${columns} from search_entries where ${conditions.join(' and ')} ${ORDER} limit ${limit}
    ) as entry`;
};

/**
 * Counts the matches by reading a sample of up to MAX_TOTAL. A smaller sample holds them all, and is
 * sorted. After a full one, rings or zones find the page without reading the other matches.
 */
const selectCountedPage = (plan) => {
  const { bind, criteria, squaredChord, sortKey, columns, after, limit } = plan;
  const box = getBoundingBox(criteria.center, criteria.radiusKm);
  const runs = bindCellRuns(bind, box);
  let scans = limitToCircle(bind, plan.scans, squaredChord, criteria.radiusKm);
  let candidates;
  if (criteria.sort === 'distance') {
    candidates = selectFromRings(plan);
  } else {
    const position = `(${bind(Math.floor(after[0]), 'int8')}, ${bind(after[1], 'uuid')})`;
    scans = addCondition(scans, `(${sortKey}, listing_id) > ${position}`);
    // The zone indexes hold no names.
    const selectCandidates = (scan) =>
      scan.hasNameMatch ? selectFromCells([scan], columns, runs) : selectFromZones(plan, scan, box);
    candidates = scans.map(selectCandidates).join(' union all ');
  }
  return `
    with sample as (${selectFromCells(scans, columns, runs)} limit ${MAX_TOTAL}),
      sample_page as (select * from sample ${ORDER} limit ${limit}),
      sample_size as (select count(*) as total from sample)
    select page.*, total from sample_size, lateral (
      select * from sample_page where total < ${MAX_TOTAL}
      union all
      (select * from (${candidates}) as candidate where total = ${MAX_TOTAL} ${ORDER} limit ${limit})
    ) as page`;
};

/**
 * @param {Criteria} criteria
 * @param {object} options
 * @param {number} options.limit
 * @param {[number, string]} [options.after] the sort key and id of the previous page's last match
 * @param {boolean} [options.needsTotal] for a first page only
 * @returns {Promise<(CardRow & {sortKey: number, planAmount: ?number, total: ?number})[]>}
 */
export const findMatches = (context, criteria, { limit, after = START_POSITION, needsTotal }) => {
  const { bind, values } = createBindings();
  const { scans, squaredChord, feeKey, planAmount } = compileScans(bind, criteria);
  const sortKey = { distance: squaredChord, fee: feeKey, rating: 'rating_key' }[criteria.sort];
  const columns = `listing_id, ${sortKey} as sort_key, ${planAmount} as plan_amount`;
  const plan = { bind, criteria, scans, squaredChord, sortKey, columns, after, limit };
  const page =
    criteria.sort === 'distance' && !needsTotal
      ? `select *, null as total from (${selectFromRings(plan)}) as page`
      : selectCountedPage(plan);
  return context.preparedReader.queryRows(selectWithCards(page), values);
};
