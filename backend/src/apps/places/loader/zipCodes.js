import { getDistanceKm } from '@chalklane/common/geo';
import { getCell } from '../geometry.js';
import { findMinimum, indexByKeys } from './indexes.js';
import { readZipCodes } from './sources.js';

const ZIP_CODE_PROMINENCE = 2.5;

/**
 * Each ZIP code takes its time zone from a town nearby. Military codes have no state and are omitted.
 * @returns {SourcePlace[]}
 */
export const buildZipCodes = (towns) => {
  const usTowns = towns.filter(({ country }) => country === 'US');
  const townsByState = indexByKeys(usTowns, ({ stateCode }) => [stateCode]);
  const townsByCell = indexByKeys(usTowns, (town) => [getCell(town)]);
  return readZipCodes()
    .filter(({ stateCode }) => stateCode && townsByState.has(stateCode))
    .map((zipCode) => {
      const nearbyTown = findMinimum(
        townsByCell.get(getCell(zipCode)) ?? townsByState.get(zipCode.stateCode),
        (town) => getDistanceKm(town, zipCode),
      );
      return Object.assign(zipCode, {
        keys: [zipCode.postcode],
        precision: 'postcode',
        prominence: ZIP_CODE_PROMINENCE,
        country: 'US',
        timeZone: nearbyTown.timeZone,
        namesSurroundings: false,
      });
    });
};
