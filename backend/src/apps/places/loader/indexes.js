import { getDistanceKm } from '@chalklane/common/geo';
import { getCell, listCellRanges } from '../geometry.js';

/** Maps each key of `listKeys(value)` to the `values` that have it. */
export const indexByKeys = (values, listKeys) => {
  const index = new Map();
  for (const value of values) {
    for (const key of listKeys(value)) {
      if (index.has(key)) index.get(key).push(value);
      else index.set(key, [value]);
    }
  }
  return index;
};

/** Returns the element of `values` with the lowest `getCost(value)`, or undefined if it is empty. */
export const findMinimum = (values, getCost) => {
  let minimum;
  let lowestCost = Infinity;
  for (const value of values) {
    const cost = getCost(value);
    if (cost < lowestCost) {
      minimum = value;
      lowestCost = cost;
    }
  }
  return minimum;
};

function* listCells(point, radiusKm) {
  for (const [firstCell, lastCell] of listCellRanges(point, radiusKm)) {
    for (let cell = firstCell; cell <= lastCell; cell += 1) yield cell;
  }
}

/** Returns a function that lists the `places` whose circle of `getRadiusKm(place)` holds a point. */
export const indexByArea = (places, getRadiusKm) => {
  const placesByCell = indexByKeys(places, (place) => listCells(place, getRadiusKm(place)));
  return (point) =>
    (placesByCell.get(getCell(point)) ?? []).filter(
      (place) => getDistanceKm(place, point) <= getRadiusKm(place),
    );
};
