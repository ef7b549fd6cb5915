import { getDistanceKm } from '@chalklane/common/geo';
import { getTownRadiusKm } from '../geometry.js';
import { removeDiacritics, toPlaceKey } from '../placeKeys.js';
import { findMinimum, indexByArea } from './indexes.js';
import { readRecentTowns, readTowns } from './sources.js';

export const INDIA = { country: 'IN', timeZone: 'Asia/Kolkata' };

const MIN_POPULATION = 500;
const RECENT_TOWN_POPULATION = 6000;
const MIN_POPULATION_FOR_ALIASES = 50_000;
const MIN_CITY_PROMINENCE = Math.log10(100_000);
const MIN_METRO_PROMINENCE = Math.log10(1_000_000);
const SAME_POINT_KM = 0.1;
const RENAMED_TOWN_KM = 3;
const SAME_TOWN_KM = 12;

// Historical, abandoned and destroyed places.
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW', 'PPLCH'];

// Leaves out airport codes ("BLR") and machine transliterations, which GeoNames has in lowercase.
const LATIN_NAME = /^[A-Z][a-z][A-Za-z ]{2,}$/;
const INDIC_NAME = /^[\u0900-\u0d7f]/;

const listAliases = ({ country, population, alternateNames }) => {
  const isIndian = country === INDIA.country;
  if (!isIndian && population < MIN_POPULATION_FOR_ALIASES) return [];
  return alternateNames
    .split(',')
    .filter((name) => LATIN_NAME.test(name) || (isIndian && INDIC_NAME.test(name)));
};

const buildTown = (source, aliases) => ({
  // GeoNames marks long vowels in Indian names ("Karol Bāgh"), which nobody writes.
  name: source.country === INDIA.country ? removeDiacritics(source.name) : source.name,
  keys: [...new Set([source.name, ...aliases])].map(toPlaceKey),
  precision: 'town',
  lat: source.lat,
  lng: source.lng,
  prominence: Math.log10(Math.max(source.population, MIN_POPULATION)),
  country: source.country,
  stateCode: source.stateCode,
  timeZone: source.timeZone,
  featureCode: source.featureCode,
  namesSurroundings: true,
});

/** Applies renamings (Gurgaon to Gurugram) to `indianTowns`, and returns the towns that they lack. */
const mergeRecentTowns = (indianTowns) => {
  const listNearbyTowns = indexByArea(indianTowns, () => SAME_TOWN_KM);
  const addedTowns = [];
  for (const source of readRecentTowns(INDIA.country)) {
    const recentTown = buildTown(
      { ...source, ...INDIA, population: RECENT_TOWN_POPULATION, featureCode: 'PPL' },
      [],
    );
    const [key] = recentTown.keys;
    const nearbyTowns = listNearbyTowns(recentTown);
    const knownTown =
      nearbyTowns.find((town) => town.keys[0] === key) ??
      nearbyTowns.find((town) => getDistanceKm(town, recentTown) < SAME_POINT_KM) ??
      nearbyTowns.find((town) => town.keys.includes(key));
    if (!knownTown) {
      addedTowns.push(recentTown);
    } else if (getDistanceKm(knownTown, recentTown) < RENAMED_TOWN_KM) {
      knownTown.name = recentTown.name;
      knownTown.keys.unshift(key);
    }
  }
  return addedTowns;
};

/** GeoNames marks only some neighbourhoods as sections (PPLX); the others are plain places (PPL). */
const isNeighbourhood = (town, city) => {
  if (town.country !== city.country || town.stateCode !== city.stateCode) return false;
  if (town.featureCode === 'PPLX') return city.prominence > town.prominence;
  return (
    town.featureCode === 'PPL' &&
    city.prominence >= Math.max(MIN_METRO_PROMINENCE, town.prominence + 1.2) &&
    getDistanceKm(town, city) <= getTownRadiusKm(city) / 2
  );
};

const markNeighbourhoods = (towns) => {
  const listCities = indexByArea(
    towns.filter((town) => town.prominence >= MIN_CITY_PROMINENCE && town.featureCode !== 'PPLX'),
    getTownRadiusKm,
  );
  for (const town of towns) {
    const parent = findMinimum(
      listCities(town).filter((city) => isNeighbourhood(town, city)),
      (city) => getDistanceKm(town, city) / getTownRadiusKm(city),
    );
    if (parent) Object.assign(town, { precision: 'locality', parentName: parent.name });
  }
};

/** @returns {SourcePlace[]} the world's towns, and the neighbourhoods that GeoNames lists as towns */
export const buildTowns = () => {
  const knownTowns = readTowns()
    .filter(({ featureCode }) => !EXCLUDED_FEATURE_CODES.includes(featureCode))
    .map((source) => buildTown(source, [source.asciiName, ...listAliases(source)]));
  const towns = knownTowns.concat(
    mergeRecentTowns(knownTowns.filter(({ country }) => country === INDIA.country)),
  );
  markNeighbourhoods(towns);
  return towns;
};
