import { queryRow, queryRows } from '../../platform/database.js';

const COLUMNS = `n.place_id, n.key, n.is_alias, n.name, n.parent_name, n.postcode, n.precision,
  n.lat, n.lng, n.prominence, n.country, r.code as state_code, r.name as state_name, r.time_zone,
  r.currency`;

const JOIN_REGION = 'join place_regions r on r.id = n.region_id';
const IN_COUNTRY = '(:country::text is null or country = :country)';
// Repeats the predicate of the index place_names_prominent.
const IS_PROMINENT = 'prominence >= 3.75';

const buildPrefixCondition = (prefix) => `key >= ${prefix} and key < ${prefix} || chr(1114111)`;

export const hasPlaces = async (db) => Boolean(await db('placeRegions').first('id'));

/** Lists the names that start with `prefix`, by prominence and closeness to `lat`, `lng`. */
export const listNamesByPrefix = (db, { prefix, isProminentOnly, ...bindings }) =>
  queryRows(
    db,
    `select ${COLUMNS} from (
       select * from (
         select * from place_names where key = :prefix
         union all
         select * from place_names where ${buildPrefixCondition(':prefix')} and key <> :prefix
           ${isProminentOnly ? `and ${IS_PROMINENT}` : ''}
       ) matches
       where ${IN_COUNTRY}
       order by prominence + (key = :prefix)::int - is_alias::int + (country = :preferredCountry)::int
         + coalesce(4 / (1 + 3 * (abs(lat - :lat::float8) + abs(lng - :lng::float8))), 0) desc
       limit :limit
     ) n ${JOIN_REGION}`,
    { prefix, ...bindings },
  );

/**
 * Lists the names whose key is among `keys`, and the prominent names that extend one of
 * `inexactKeys` or could be one edit from it: one edit leaves one half of a key intact.
 */
export const listNamesByKeys = (db, { keys, inexactKeys, country }) =>
  queryRows(
    db,
    `select ${COLUMNS} from (
       select * from place_names where key = any(:keys)
       union
       select candidate.* from unnest(:inexactKeys::text[]) typed, lateral (
         select * from place_names
         where ${IS_PROMINENT} and ${buildPrefixCondition('left(typed, 3)')} and ${IN_COUNTRY}
           and (starts_with(key, typed)
             or abs(length(key) - length(typed)) <= 1
               and (starts_with(key, left(typed, length(typed) / 2 + 1))
                 or right(key, length(typed) / 2 - 1) = right(typed, length(typed) / 2 - 1)))
         order by prominence - is_alias::int desc limit 25
       ) candidate
     ) n ${JOIN_REGION}
     where ${IN_COUNTRY}`,
    { keys, inexactKeys, country },
  );

/**
 * Returns the closest place in `cellRanges`, or undefined. The ranges are separate conditions so
 * that the planner estimates each from statistics.
 */
export const findClosestName = (db, { lat, lng }, cellRanges) =>
  queryRow(
    db,
    `select ${COLUMNS} from (
       select * from place_names
       where ${cellRanges.map(() => 'cell between ? and ?').join(' or ')}
       order by sind(lat) * sind(?) + cosd(lat) * cosd(?) * cosd(lng - ?::float8) desc, prominence desc
       limit 1
     ) n ${JOIN_REGION}`,
    [...cellRanges.flat(), lat, lat, lng],
  );
