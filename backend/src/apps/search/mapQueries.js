import { createBindings } from '../../platform/preparedReader.js';
import { MAX_SITE_DEGREES } from './mapTiles.js';
import { bindCellRuns, compileScans, limitToCircle, selectFromCells } from './scanSql.js';

const MAX_IDS_PER_SITE = 10;
const TILE_ROW_STRIDE = 1e8;

/**
 * Groups the matches inside `area` by tiles of `tileHeight` × `tileWidth` degrees. Longitudes are
 * measured eastwards from `area.west`, so they exceed 180 past the antimeridian. `listingIds` and
 * `planAmounts` are empty unless all matches of the tile lie within MAX_SITE_DEGREES.
 */
export const listTiles = (context, criteria, { area, scanBox, tileHeight, tileWidth }) => {
  const { bind, values } = createBindings();
  const { scans, squaredChord, planAmount } = compileScans(bind, criteria);
  const circleScans = limitToCircle(bind, scans, squaredChord, criteria.radiusKm);
  const west = bind(area.west, 'float8');
  const columns = `listing_id, ${planAmount} as plan_amount,
    degrees(asin(z)) as lat, degrees(atan2(y, x)) as signed_lng`;
  const isOneSite = `greatest(max(lat) - min(lat), max(lng) - min(lng)) <= ${MAX_SITE_DEGREES}`;
  const collectAtOneSite = (column) =>
    `case when ${isOneSite} then (array_agg(${column}))[:${MAX_IDS_PER_SITE}] else '{}' end`;
  const planAmounts = criteria.fee.period
    ? collectAtOneSite('plan_amount::float8')
    : "'{}'::float8[]";
  const isInArea = `lat between ${bind(area.south, 'float8')} and ${bind(area.north, 'float8')}
    and lng <= ${bind(area.east, 'float8')}`;
  const tile = `floor(lat / ${bind(tileHeight, 'float8')}) * ${TILE_ROW_STRIDE}
    + floor(lng / ${bind(tileWidth, 'float8')})`;
  // With `isInArea` as a `where` clause, the planner expects few rows and sorts them instead of hashing.
  return context.preparedReader.queryRows(
    `select count(*), avg(lat) as lat, avg(lng) as lng,
       min(lat) as south, max(lat) as north, min(lng) as west, max(lng) as east,
       ${collectAtOneSite('listing_id')} as "listingIds",
       ${planAmounts} as "planAmounts"
     from (
       select listing_id, plan_amount, lat, lng, case when ${isInArea} then ${tile} end as tile
       from (${selectFromCells(circleScans, columns, bindCellRuns(bind, scanBox))}) as match,
         lateral (select signed_lng + case when signed_lng < ${west} then 360 else 0 end) as point (lng)
       offset 0
     ) as tiled_match
     where tile is not null
     group by tile order by tile`,
    values,
  );
};
