/** Finds one page of matches, and their count, in one statement that reads few index rows. */
import { MAX_TOTAL } from '@chalklane/common/schemas/search';
import { createBindings } from '../../platform/preparedReader.js';
import { getBoundingBox, toDistanceKm, toSquaredChord } from './geometry.js';
import { cellGrid, zoneGrid } from './grids.js';
import { bindCellRuns, compileCriteria, selectFromCells } from './matchSql.js';
import { UNIVERSAL_TERM } from './terms.js';

const RING_OFFSETS_KM = [0.4, 1.2, 3.5, 10];
const START_POSITION = [Number.MIN_SAFE_INTEGER, '00000000-0000-0000-0000-000000000000'];

const addCondition = (scans, condition) =>
  scans.map((scan) => ({ ...scan, condition: `${condition} and ${scan.condition}` }));

/** Splits the circle into rings that widen outwards from the distance `startKm`. */
const listRings = ({ center, radiusKm }, startKm) => {
  const innerRadii = RING_OFFSETS_KM.map((offsetKm) => startKm + offsetKm);
  const radii = [...innerRadii.filter((ringKm) => ringKm < radiusKm), radiusKm];
  return radii.map((ringKm, index) => ({
    innerEdge: index === 0 ? -1 : toSquaredChord(radii[index - 1]),
    outerEdge: toSquaredChord(ringKm),
    ...cellGrid.getRuns(getBoundingBox(center, ringKm)),
  }));
};

/** Sorts one ring at a time. The outer limit stops the scan at the ring that fills the page. */
const planDistancePage = (bind, criteria, { after, limit, needsTotal }) => {
  const { squaredChord, planAmount, scans } = compileCriteria(bind, criteria);
  const rings = listRings(criteria, toDistanceKm(Math.max(0, after[0])));
  const ringScans = addCondition(
    scans,
    `${squaredChord} <= ring."outerEdge" and ${squaredChord} > ring."innerEdge"
     and (${squaredChord}, listing_id) > (${bind(after[0], 'float8')}, ${bind(after[1], 'uuid')})`,
  );
  const columns = `listing_id, ${squaredChord} as sort_key, ${planAmount} as plan_amount`;
  const ringRuns = {
    firstStart: 'ring."firstStart"',
    lastStart: 'ring."lastStart"',
    extraColumnCount: 'ring."extraColumnCount"',
  };
  const countMatches = () => {
    const runs = bindCellRuns(bind, getBoundingBox(criteria.center, criteria.radiusKm));
    return `select count(*) from (${selectFromCells(scans, '', runs)} limit ${MAX_TOTAL}) as match`;
  };
  return `
    select nearest.*, (${needsTotal ? countMatches() : 'null'}) as total
    from rows from (
      json_to_recordset(${bind(JSON.stringify(rings), 'json')}) as ("innerEdge" float8,
        "outerEdge" float8, "firstStart" int4, "lastStart" int4, "extraColumnCount" int4)
    ) with ordinality as ring,
    lateral (
      ${selectFromCells(ringScans, columns, ringRuns)} order by sort_key, listing_id limit ${limit}
    ) as nearest
    order by ring.ordinality limit ${limit}`;
};

/** Selects each zone's best matches from the index on `sortKey`, none worse than the sample's. */
const selectFromZones = (bind, { condition }, { columns, sortKey, box, limit }) => `
  select entry.* from unnest(${bind(zoneGrid.listNumbers(box), 'int4[]')}) as zone_number,
  lateral (
    select ${columns} from search_entries
    where term = '${UNIVERSAL_TERM}' and zone = zone_number
      and ${sortKey} <= (select max(sort_key) from sample_page) and ${condition}
    order by ${sortKey}, listing_id limit ${limit}
  ) as entry`;

/**
 * Reads a sample of up to MAX_TOTAL matches. A smaller sample holds them all, and is sorted. A full
 * one gives the worst key that the page can have, which bounds the scans of the zones.
 */
const planRankedPage = (bind, criteria, { after, limit }) => {
  const { feeKey, planAmount, scans: allScans } = compileCriteria(bind, criteria);
  const sortKey = criteria.sort === 'fee' ? feeKey : 'rating_key';
  const scans = addCondition(
    allScans,
    `(${sortKey}, listing_id) > (${bind(Math.floor(after[0]), 'int8')}, ${bind(after[1], 'uuid')})`,
  );
  const columns = `listing_id, ${sortKey} as sort_key, ${planAmount} as plan_amount`;
  const box = getBoundingBox(criteria.center, criteria.radiusKm);
  const runs = bindCellRuns(bind, box);
  // The zone indexes hold neither names nor fee plans.
  const candidates = scans.map((scan) =>
    scan.hasNameMatch || criteria.fee.period
      ? selectFromCells([scan], columns, runs)
      : selectFromZones(bind, scan, { columns, sortKey, box, limit }),
  );
  return `
    with sample as (${selectFromCells(scans, columns, runs)} limit ${MAX_TOTAL}),
      sample_page as (select * from sample order by sort_key, listing_id limit ${limit}),
      sample_size as (select count(*) from sample)
    select *, (table sample_size) as total from (
      select * from sample_page where (table sample_size) < ${MAX_TOTAL}
      union all
      select * from (${candidates.join(' union all ')}) as candidate
      where (table sample_size) = ${MAX_TOTAL}
    ) as match
    order by sort_key, listing_id limit ${limit}`;
};

/**
 * @param {Criteria} criteria
 * @param {{after?: [number, string], limit: number, needsTotal?: boolean}} options `after` is the
 *   sort key and id of the previous page's last match
 * @returns {Promise<{card: object, sortKey: number, planAmount: ?number, total: ?number}[]>}
 */
export const findMatches = (context, criteria, { after, limit, needsTotal }) => {
  const { bind, values } = createBindings();
  const planPage = criteria.sort === 'distance' ? planDistancePage : planRankedPage;
  const page = planPage(bind, criteria, { after: after ?? START_POSITION, limit, needsTotal });
  return context.preparedReader.queryRows(
    `select sort_key as "sortKey", plan_amount as "planAmount", total,
       (select card from search_cards where listing_id = page.listing_id) as card
     from (${page}) as page order by sort_key, listing_id`,
    values,
  );
};
