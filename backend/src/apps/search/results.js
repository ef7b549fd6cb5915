import { getDistanceKm } from '@chalklane/common/geo';
import { idSchema } from '@chalklane/common/schemas/fields';
import { MAX_RADIUS_KM, MAX_TOTAL } from '@chalklane/common/schemas/search';
import { z } from 'zod';
import { buildPage, decodeCursor, PAGE_SIZE } from '../../platform/pagination.js';
import { extendJson, serializeCard, showFeePlan, toCard } from './cards.js';
import { createCriteria } from './criteria.js';
import { addDefaultCurrency } from './currency.js';
import * as queries from './pageQueries.js';

const WIDER_RADII_KM = [2, 5, 10, 15, 20, 30, 40, MAX_RADIUS_KM];

/** The last match's sort key and id, and the first page's total, which later pages repeat. */
const cursorSchema = z.tuple([
  z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER),
  idSchema,
  z.int().min(0).max(MAX_TOTAL),
]);

const findWiderRadius = async (context, criteria, findMatches) => {
  if (criteria.radiusKm === MAX_RADIUS_KM) return null;
  const widestCriteria = { ...criteria, radiusKm: MAX_RADIUS_KM, sort: 'distance' };
  const [nearest] = await findMatches(context, widestCriteria, { limit: 1 });
  if (!nearest) return null;
  const distanceKm = getDistanceKm(criteria.center, nearest);
  return WIDER_RADII_KM.find((radiusKm) => radiusKm > distanceKm) ?? MAX_RADIUS_KM;
};

const serializeMatch = (context, criteria, match) => {
  if (!criteria.fee.period) return serializeCard(context, match, criteria.center);
  const card = toCard(context, match, criteria.center);
  return JSON.stringify(showFeePlan(card, criteria, match.planAmount));
};

/**
 * Returns a page of results as the JSON text of `searchPageSchema`. `findMatches` is the storage
 * query, which the benchmark replaces with its baselines.
 */
export const searchListings = async (context, query, findMatches = queries.findMatches) => {
  const cursor = decodeCursor(query.cursor, cursorSchema);
  const criteria = createCriteria(await addDefaultCurrency(context, query, findMatches));
  const matches = await findMatches(context, criteria, {
    after: cursor?.slice(0, 2),
    limit: PAGE_SIZE + 1,
    needsTotal: !cursor,
  });
  const total = cursor ? cursor[2] : (matches[0]?.total ?? 0);
  const { items, nextCursor } = buildPage(matches, ({ sortKey, id }) => [sortKey, id, total]);
  const itemsJson = items.map((match) => serializeMatch(context, criteria, match)).join(',');
  const widerRadius = total === 0 ? await findWiderRadius(context, criteria, findMatches) : null;
  return extendJson(`{"items":[${itemsJson}]}`, { nextCursor, total, widerRadius });
};
