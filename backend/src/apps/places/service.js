import { getDistanceKm } from '@chalklane/common/geo';
import { DEFAULT_COUNTRY } from '@chalklane/common/phone';
import { acquireLock } from '../../platform/database.js';
import { getBiasScore } from './bias.js';
import { rankAddressPlaces } from './geocoder.js';
import { listCellRanges } from './geometry.js';
import { toPlace } from './labels.js';
import { joinKey, splitWords } from './placeKeys.js';
import * as queries from './queries.js';

const MAX_SUGGESTIONS = 8;
const PREFIX_CANDIDATE_COUNT = 40;
// A shorter prefix matches tens of thousands of villages, so it searches prominent places only.
const MIN_FULL_PREFIX_LENGTH = 4;
const MAX_SUGGESTION_SCORE_GAP = 2.5;

const MIN_GEOCODE_EVIDENCE = 2.6;
const MIN_GEOCODE_LEAD = 0.25;
const SAME_AREA_KM = 50;

// The last radius covers the whole Earth.
const NEAREST_RADII_KM = [5, 50, 200, 500, 1000, 1800, 3000, 5000, 20_100];

/** Loads the bundled places unless they are loaded. Concurrent callers wait for the first. */
export const ensurePlacesLoaded = async ({ db }, reportProgress) => {
  if (await queries.hasPlaces(db)) return;
  await db.transaction(async (transaction) => {
    await acquireLock(transaction, 'places:load');
    if (await queries.hasPlaces(transaction)) return;
    const { loadPlaces } = await import('./loader/loadPlaces.js');
    await loadPlaces(transaction, reportProgress);
  });
  await db.raw('vacuum (freeze, analyze) place_names, place_regions');
};

/** Favours a name that is spelt as typed, and a finished name over a longer one. */
const getSpellingScore = (row, typedWords) => {
  const isSpeltAsTyped = splitWords(row.name).join('').startsWith(typedWords.join(''));
  const isFinished = row.key === joinKey(typedWords) && row.key.length >= MIN_FULL_PREFIX_LENGTH;
  return (isSpeltAsTyped ? 1.5 : 0) + (isFinished ? 1 : 0);
};

const completeName = async (db, text, { country, bias }) => {
  const words = splitWords(text);
  const prefix = joinKey(words);
  if (!prefix || /,\s*\S/.test(text)) return [];
  const rows = await queries.listNamesByPrefix(db, {
    prefix,
    isProminentOnly: prefix.length < MIN_FULL_PREFIX_LENGTH,
    country,
    preferredCountry: bias.preferredCountry,
    lat: bias.nearPoint?.lat ?? null,
    lng: bias.nearPoint?.lng ?? null,
    limit: PREFIX_CANDIDATE_COUNT,
  });
  return rows
    .map((row) => ({
      row,
      score: row.prominence + getSpellingScore(row, words) + getBiasScore(row, bias),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ row }) => row);
};

const completeAddress = async (db, text, options) => {
  const results = await rankAddressPlaces(db, text, {
    ...options,
    isIncomplete: true,
    limit: MAX_SUGGESTIONS,
  });
  return results
    .filter(({ score }) => results[0].score - score <= MAX_SUGGESTION_SCORE_GAP)
    .map(({ place }) => place);
};

/**
 * Lists the places that `q`, a prefix or a whole address, may mean, best first. `country` limits
 * the results, and `lat`, `lng` favour those nearby.
 */
export const searchPlaces = async ({ db }, { q, country = null, lat, lng }) => {
  const nearPoint = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const options = { country, bias: { preferredCountry: DEFAULT_COUNTRY, nearPoint } };
  const nameRows = await completeName(db, q, options);
  const places = (nameRows.length > 0 ? nameRows : await completeAddress(db, q, options)).map(
    toPlace,
  );
  const isFirstWithLabel = (place) =>
    place === places.find(({ label, region }) => label === place.label && region === place.region);
  return places.filter(isFirstWithLabel).slice(0, MAX_SUGGESTIONS);
};

/**
 * Returns the place of `address`, or null if it names none or could equally mean distant ones.
 * `country` is a preference: an address that clearly lies elsewhere is placed there.
 */
export const geocodeAddress = async ({ db }, { address, country }) => {
  const results = await rankAddressPlaces(db, address, {
    bias: { preferredCountry: country ?? DEFAULT_COUNTRY },
    limit: MAX_SUGGESTIONS,
  });
  const [best] = results;
  if (!best || best.evidence < MIN_GEOCODE_EVIDENCE) return null;
  const rival = results.find(({ place }) => getDistanceKm(place, best.place) > SAME_AREA_KM);
  return rival && best.score - rival.score < MIN_GEOCODE_LEAD ? null : toPlace(best.place);
};

/** Returns the locality or town that is closest to `point`, anywhere on Earth. */
export const findNearestPlace = async ({ db }, point) => {
  for (const radiusKm of NEAREST_RADII_KM) {
    const row = await queries.findClosestName(db, point, listCellRanges(point, radiusKm));
    if (row && getDistanceKm(point, row) <= radiusKm) return toPlace(row);
  }
  throw new Error('The place_names table is empty; run `npm run manage -- migrate`');
};
