/** Stored cells are built with these functions, so a change here needs the places to be reloaded. */
import { EARTH_RADIUS_KM, toRadians } from '@chalklane/common/geo';

const CELL_DEGREES = 0.2;
const ROW_COUNT = 900;
const COLUMN_COUNT = 1800;
const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

const getRow = (lat) => Math.min(ROW_COUNT - 1, Math.max(0, Math.floor((lat + 90) / CELL_DEGREES)));

const getColumn = (lng) => Math.floor((lng + 540) / CELL_DEGREES) % COLUMN_COUNT;

/** Returns the number of the grid cell that holds a point. Cells are numbered row by row. */
export const getCell = ({ lat, lng }) => getRow(lat) * COLUMN_COUNT + getColumn(lng);

const listColumnRanges = (lng, lngRadius) => {
  if (lngRadius >= 90) return [[0, COLUMN_COUNT - 1]];
  const west = getColumn(lng - lngRadius);
  const east = getColumn(lng + lngRadius);
  if (west <= east) return [[west, east]];
  return [
    [west, COLUMN_COUNT - 1],
    [0, east],
  ];
};

/** Lists inclusive `[firstCell, lastCell]` ranges that cover the circle around a point. */
export const listCellRanges = ({ lat, lng }, radiusKm) => {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const highestLat = Math.min(90, Math.abs(lat) + latRadius);
  const columnRanges = listColumnRanges(lng, latRadius / Math.cos(toRadians(highestLat)));
  const ranges = [];
  for (let row = getRow(lat - latRadius); row <= getRow(lat + latRadius); row += 1) {
    for (const range of columnRanges)
      ranges.push(range.map((column) => row * COLUMN_COUNT + column));
  }
  return ranges;
};

/** Estimates how far a town and its suburbs reach: 4 km for 100,000 people, 38 km for 10 million. */
export const getTownRadiusKm = ({ prominence }) => 0.012 * 10 ** (prominence / 2);
