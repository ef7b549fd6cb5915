import { listListingCards, showFeePlan } from './cards.js';
import { createCriteria } from './criteria.js';
import { addDefaultCurrency } from './currency.js';
import { getBoundingBox } from './geometry.js';
import { listTiles } from './mapQueries.js';
import { mergeOverlappingTiles } from './mapTiles.js';
import { findMatches } from './pageQueries.js';

// On a phone, a tile is then a little larger than a price pin.
const TILE_ROW_COUNT = 9;
const TILE_COLUMN_COUNT = 5;
const MIN_TILE_DEGREES = 1e-5;

const wrapLongitude = (lng) => (lng > 180 ? lng - 360 : lng);

const planTiles = ({ center, radiusKm }, { south, north, west, east }) => {
  const circleBox = getBoundingBox(center, radiusKm);
  const crossesAntimeridian = west > east;
  const area = { south, north, west, east: crossesAntimeridian ? east + 360 : east };
  const scanBox = {
    south: Math.max(south, circleBox.south),
    north: Math.min(north, circleBox.north),
    west: crossesAntimeridian ? circleBox.west : Math.max(west, circleBox.west),
    east: crossesAntimeridian ? circleBox.east : Math.min(east, circleBox.east),
  };
  const isWholeWorld = north - south === 180;
  const frame = isWholeWorld ? circleBox : area;
  return {
    area,
    scanBox,
    tileHeight: Math.max(MIN_TILE_DEGREES, (frame.north - frame.south) / TILE_ROW_COUNT),
    tileWidth: Math.max(MIN_TILE_DEGREES, (frame.east - frame.west) / TILE_COLUMN_COUNT),
  };
};

const toCluster = ({ count, lat, lng, south, north, west, east }, listings) => ({
  count,
  lat,
  lng: wrapLongitude(lng),
  bounds: { south, north, west: wrapLongitude(west), east: wrapLongitude(east) },
  listings,
});

/** Returns the search's matches in the viewport: a pin for one alone in its tile, else a cluster. */
export const searchMap = async (context, query) => {
  const criteria = createCriteria(await addDefaultCurrency(context, query, findMatches));
  const tilePlan = planTiles(criteria, query);
  const tiles = mergeOverlappingTiles(await listTiles(context, criteria, tilePlan), tilePlan);
  const listingIds = tiles.flatMap((tile) => tile.listingIds);
  const cards = await listListingCards(context, listingIds, criteria.center);
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  // A listing that was unpublished between the two statements has no card.
  const listCards = (tile) =>
    tile.listingIds.flatMap((id, index) =>
      cardsById.has(id) ? showFeePlan(cardsById.get(id), criteria, tile.planAmounts[index]) : [],
    );
  return {
    pins: tiles.filter(({ count }) => count === 1).flatMap(listCards),
    clusters: tiles
      .filter(({ count }) => count > 1)
      .map((tile) => toCluster(tile, listCards(tile))),
    total: tiles.reduce((sum, { count }) => sum + count, 0),
  };
};
