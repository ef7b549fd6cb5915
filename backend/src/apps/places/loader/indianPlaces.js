/** Builds India's localities and PIN codes from the directory of post offices. */
import { getDistanceKm } from '@chalklane/common/geo';
import { closest } from 'fastest-levenshtein';
import { getTownRadiusKm } from '../geometry.js';
import { joinKey, splitWords, toPlaceKey } from '../placeKeys.js';
import { findMinimum, indexByArea, indexByKeys } from './indexes.js';
import {
  getLocalityName,
  isNeighbourhoodName,
  isSortingCentre,
  toTitleCase,
} from './officeNames.js';
import { createPinLocator, getSortingDistrict } from './pinPoints.js';
import { readPostOffices } from './sources.js';
import { INDIA } from './towns.js';

const MIN_PARENT_PROMINENCE = Math.log10(20_000);
// GeoNames' populations predate the growth of many towns.
const PARENT_MARGIN_KM = 4;
const SAME_PLACE_KM = 8;

// An office that is farther than this from its PIN code's point is moved to that point.
const MAX_OFFICE_OFFSET_KM = 4;
const MAX_BRANCH_OFFSET_KM = 15;

const readOffices = () =>
  readPostOffices()
    .filter(({ officeName }) => !isSortingCentre(officeName))
    .map((office) => {
      const name = getLocalityName(office.officeName);
      return Object.assign(office, { name, key: toPlaceKey(name) });
    })
    .filter(({ key }) => key);

/** Returns `getStateCode(office)`. An office without a state takes its sorting district's. */
const createStateResolver = (offices, stateNames) => {
  const codesByName = new Map(
    [...stateNames]
      .filter(([code]) => code.startsWith(`${INDIA.country}.`))
      .map(([code, name]) => [name.toUpperCase(), code.split('.')[1]]),
  );
  const names = [...codesByName.keys()];
  const statesByDistrict = new Map(
    offices
      .filter(({ state }) => state)
      .map(({ postcode, state }) => [getSortingDistrict(postcode), state]),
  );
  return (office) => {
    const state = office.state ?? statesByDistrict.get(getSortingDistrict(office.postcode));
    return state ? (codesByName.get(state) ?? codesByName.get(closest(state, names))) : '';
  };
};

/** Between adjoining cities, one that the office's name, district or division names is preferred. */
const chooseParentTown = (towns, office, point) => {
  if (towns.length < 2) return towns[0];
  const nameKeys = splitWords(office.name).map((word) => joinKey([word]));
  const areaKey = toPlaceKey(`${office.district} ${office.division}`);
  return findMinimum(towns, (town) => {
    if (town.keys.some((key) => nameKeys.includes(key))) return 0;
    const isNamed = town.keys.some((key) => areaKey.includes(key));
    return (getDistanceKm(town, point) / getTownRadiusKm(town)) * (isNamed ? 0.5 : 1);
  });
};

const getOfficeRank = ({ name, isBranch, hasDelivery }) =>
  (isBranch ? 0 : 0.4) + (hasDelivery ? 0.2 : 0) - (isNeighbourhoodName(name) ? 0 : 0.3);

/** Converts "Sector 62 Noida" to "Sector 62" when its label ends with Noida anyway. */
const removeTownName = (name, town) => {
  const sector = name.match(/Sector \d+/)?.[0];
  return sector && town?.keys.includes(toPlaceKey(name.replace(sector, ''))) ? sector : name;
};

const buildLocality = (office, { pinPoint, stateCode, listParentTowns }) => {
  const maxOffsetKm = office.isBranch ? MAX_BRANCH_OFFSET_KM : MAX_OFFICE_OFFSET_KM;
  const hasOwnPoint = getDistanceKm(office, pinPoint) <= maxOffsetKm;
  const point = hasOwnPoint ? office : pinPoint;
  const parentTowns = listParentTowns(point).filter((town) => town.stateCode === stateCode);
  const town = chooseParentTown(parentTowns, office, point);
  const name = removeTownName(office.name, town);
  const isMainOffice = !office.isBranch && office.hasDelivery;
  return {
    name,
    keys: [name === office.name ? office.key : toPlaceKey(name)],
    precision: hasOwnPoint || !office.isBranch ? 'locality' : 'postcode',
    lat: point.lat,
    lng: point.lng,
    prominence: (town ? 1.3 + 0.4 * town.prominence : 2.4) + getOfficeRank(office),
    country: INDIA.country,
    stateCode,
    timeZone: INDIA.timeZone,
    parentName: town?.name ?? (office.district && toTitleCase(office.district)),
    postcode: office.postcode,
    namesSurroundings: (hasOwnPoint || isMainOffice) && isNeighbourhoodName(name),
  };
};

const buildPinCode = (mainOffice, pin) => ({
  ...buildLocality({ ...mainOffice, ...pin.pinPoint }, pin),
  keys: [mainOffice.postcode],
  precision: 'postcode',
  namesSurroundings: false,
});

/** @returns {SourcePlace[]} the PIN codes, and the localities that are not already among `towns` */
export const buildIndianPlaces = (towns, stateNames) => {
  const indianTowns = towns.filter(({ country }) => country === INDIA.country);
  const townsByKey = indexByKeys(indianTowns, ({ keys }) => new Set(keys));
  const listParentTowns = indexByArea(
    indianTowns.filter(
      ({ precision, prominence }) => precision === 'town' && prominence >= MIN_PARENT_PROMINENCE,
    ),
    (town) => getTownRadiusKm(town) + PARENT_MARGIN_KM,
  );
  const isKnownTown = (locality) =>
    townsByKey.get(locality.keys[0])?.some((town) => getDistanceKm(town, locality) < SAME_PLACE_KM);

  const offices = readOffices();
  const locatePin = createPinLocator(offices, townsByKey);
  const getStateCode = createStateResolver(offices, stateNames);

  return [...indexByKeys(offices, ({ postcode }) => [postcode])].flatMap(
    ([postcode, pinOffices]) => {
      const pinPoint = locatePin(postcode, pinOffices);
      if (!pinPoint) return [];
      const mainOffice = findMinimum(pinOffices, (office) => -getOfficeRank(office));
      const pin = { pinPoint, stateCode: getStateCode(mainOffice), listParentTowns };
      const localities = pinOffices.map((office) => buildLocality(office, pin));
      return [buildPinCode(mainOffice, pin), ...localities.filter((place) => !isKnownTown(place))];
    },
  );
};
