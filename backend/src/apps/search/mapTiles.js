// The size of the largest marker on a phone, as fractions of a tile.
const MARKER_WIDTH = 0.85;
const MARKER_HEIGHT = 0.5;

/** About 50 m, which is less than the app's closest zoom can split. */
export const MAX_SITE_DEGREES = 0.0005;

const isOneSite = ({ south, north, west, east }) =>
  Math.max(north - south, east - west) <= MAX_SITE_DEGREES;

const combineTiles = (first, second) => {
  const count = first.count + second.count;
  return {
    count,
    lat: (first.lat * first.count + second.lat * second.count) / count,
    lng: (first.lng * first.count + second.lng * second.count) / count,
    south: Math.min(first.south, second.south),
    north: Math.max(first.north, second.north),
    west: Math.min(first.west, second.west),
    east: Math.max(first.east, second.east),
    listingIds: [...first.listingIds, ...second.listingIds],
    planAmounts: [...first.planAmounts, ...second.planAmounts],
  };
};

/** Merges rows of `listTiles` until no marker covers another, which happens near a tile's edge. */
export const mergeOverlappingTiles = (tiles, { tileWidth, tileHeight }) => {
  const mergedTiles = [];
  const pendingTiles = [...tiles];
  while (pendingTiles.length > 0) {
    const tile = pendingTiles.pop();
    const index = mergedTiles.findIndex(
      ({ lat, lng }) =>
        Math.abs(lat - tile.lat) < MARKER_HEIGHT * tileHeight &&
        Math.abs(lng - tile.lng) < MARKER_WIDTH * tileWidth,
    );
    if (index < 0) mergedTiles.push(tile);
    else pendingTiles.push(combineTiles(tile, mergedTiles.splice(index, 1)[0]));
  }
  return mergedTiles.map((tile) => (isOneSite(tile) ? tile : { ...tile, listingIds: [] }));
};
