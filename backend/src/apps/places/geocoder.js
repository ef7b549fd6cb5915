/**
 * Ranks the places that an address may mean, in two steps: the area on which most of its phrases
 * agree, then the most specific place in that area.
 */
import { getDistanceKm } from '@chalklane/common/geo';
import { listMatches } from './addressMatches.js';
import { arePhrasesOverlapping, findPostcodeCountry, listPhrases } from './addressPhrases.js';
import { getBiasScore } from './bias.js';
import { getTownRadiusKm } from './geometry.js';
import { getCountryName } from './labels.js';
import { toPlaceKey } from './placeKeys.js';

// Evidence is on the scale of prominence, where naming a town of a million people counts 6.
const POSTCODE_EVIDENCE = 6;
const LOCALITY_EVIDENCE_FACTOR = 0.65;
const CONTEXT_EVIDENCE = { parent: 1, state: 3, country: 3 };

const MAX_AREAS = 60;
const MIN_AREA_RADIUS_KM = 15;
const MAX_AREA_DEGREES = 0.6;
const AGREEMENT_KM = 3;
const MIN_SPECIFIC_SCORE = 0.15;

const MAX_SMALL_TOWN_PROMINENCE = Math.log10(100_000);

const DISTRICT_RADIUS_KM = 70;
const MIN_DISTRICT_WEIGHT = 0.75;
const MIN_OUTLYING_TOWN_PROMINENCE = Math.log10(20_000);

const COUNTRY_ALIASES = { AE: ['uae'], GB: ['uk'], US: ['us', 'usa'] };

const isTown = ({ place }) => place.precision === 'town';

const getEvidence = (match) => {
  if (match.phrase.isPostcode) return POSTCODE_EVIDENCE;
  return match.weight * match.place.prominence * (isTown(match) ? 1 : LOCALITY_EVIDENCE_FACTOR);
};

const getReachKm = (match) =>
  Math.max(MIN_AREA_RADIUS_KM, isTown(match) ? getTownRadiusKm(match.place) + 5 : 0);

const areInOneArea = (first, second) =>
  Math.abs(first.place.lat - second.place.lat) < MAX_AREA_DEGREES &&
  getDistanceKm(first.place, second.place) <= Math.max(getReachKm(first), getReachKm(second));

/** Keeps the earliest of `matches` for each word of the address, so that no word counts twice. */
const dropOverlaps = (matches) => {
  const kept = [];
  for (const match of matches) {
    if (!kept.some(({ phrase }) => arePhrasesOverlapping(phrase, match.phrase))) kept.push(match);
  }
  return kept;
};

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

const sortByScore = (values, getScore) =>
  values
    .map((value) => ({ value, score: getScore(value) }))
    .sort((first, second) => second.score - first.score)
    .map(({ value }) => value);

/** A name that the address repeats is evidence once, with its highest weight. */
const dropRepeats = (phrases) => [
  ...new Map(
    sortByScore(phrases, ({ weight }) => -weight).map((phrase) => [phrase.key, phrase]),
  ).values(),
];

// Bounded by the data's few thousand names of cities, districts, states and countries.
const keysByAreaName = new Map();

const getAreaKey = (name) => {
  if (!keysByAreaName.has(name)) keysByAreaName.set(name, toPlaceKey(name));
  return keysByAreaName.get(name);
};

/** Scores the town or district, state and country of a match that later phrases name. */
const getContextEvidence = ({ place, phrase }, phrases) => {
  const laterPhrases = phrases.filter(({ start }) => start >= phrase.end);
  if (laterPhrases.length === 0) return 0;
  const names = {
    parent: [place.parentName],
    state: [place.stateName, place.country === 'US' && place.stateCode],
    country: [getCountryName(place.country), ...(COUNTRY_ALIASES[place.country] ?? [])],
  };
  return sumValues(
    Object.entries(CONTEXT_EVIDENCE).map(([level, evidence]) => {
      const keys = names[level].filter(Boolean).map(getAreaKey);
      return laterPhrases.some(({ key }) => keys.includes(key)) ? evidence : 0;
    }),
  );
};

/** In "Khanna, Ludhiana", the second town names the district of the first, and is not the place. */
const isDistrictOf = (anchor, match) =>
  [anchor, match].every((town) => isTown(town) && town.weight >= MIN_DISTRICT_WEIGHT) &&
  anchor.place.prominence >= MIN_OUTLYING_TOWN_PROMINENCE &&
  match.phrase.start >= anchor.phrase.end &&
  getDistanceKm(anchor.place, match.place) <= DISTRICT_RADIUS_KM;

/** `matches` must be sorted by evidence. */
const buildArea = (anchor, matches) => {
  const members = matches.filter((match) => areInOneArea(anchor, match));
  const districts = matches.filter((match) => isDistrictOf(anchor, match));
  const countedMatches = dropOverlaps([anchor, ...members]);
  return {
    anchor,
    members,
    town: sortByScore(countedMatches.filter(isTown), getEvidence)[0],
    evidence:
      sumValues(dropOverlaps([...countedMatches, ...districts]).map(getEvidence)) +
      anchor.contextEvidence,
  };
};

/** Scores how far `other` confirms `match`: fully if it is its own postcode, else by distance. */
const getAgreement = (match, other) => {
  if (other.phrase.isPostcode && other.place.postcode === match.place.postcode) return other.weight;
  return other.weight / (1 + (getDistanceKm(match.place, other.place) / AGREEMENT_KM) ** 2);
};

const getSpecificScore = (match, specificMatches, town) => {
  const others = dropOverlaps([
    match,
    ...sortByScore(specificMatches, (other) => getAgreement(match, other)),
  ]).slice(1);
  const support = sumValues(others.map((other) => getAgreement(match, other)));
  // A postcode yields to a locality that it confirms, whose name makes the better label.
  if (match.phrase.isPostcode) return 1.1 + support / 2;
  const remoteness = town ? getDistanceKm(match.place, town.place) / getReachKm(town) : 0;
  return match.weight + support + 0.05 * (match.place.prominence - 4) - 0.9 * remoteness ** 2;
};

/** A small town's ZIP code also covers its countryside, while most of its addresses are in the town. */
const shiftZipCode = (place, town) => {
  const isZipCodeOfTown = place.country === 'US' && place.postcode && place.name === town.name;
  if (!isZipCodeOfTown || town.prominence > MAX_SMALL_TOWN_PROMINENCE) return place;
  return { ...place, lat: (place.lat + town.lat) / 2, lng: (place.lng + town.lng) / 2 };
};

/** Returns the best locality, postcode or suburb of an area, or else its town. */
const choosePlace = ({ anchor, members, town }) => {
  const townPhrases = members
    .filter(({ place }) => place.placeId === town?.place.placeId)
    .map(({ phrase }) => phrase);
  const specificMatches = members.filter(
    ({ phrase }) =>
      !townPhrases.some(({ start, end }) => phrase.start >= start && phrase.end <= end),
  );
  const getScore = (match) => getSpecificScore(match, specificMatches, town);
  const [best] = sortByScore(specificMatches, getScore);
  if (!best || getScore(best) < MIN_SPECIFIC_SCORE) return (town ?? anchor).place;
  return town ? shiftZipCode(best.place, town.place) : best.place;
};

/**
 * @param {{country?: string, isIncomplete?: boolean, bias: Bias, limit: number}} options
 * @returns {Promise<{place: object, evidence: number, score: number}[]>} distinct places, best first;
 *   `evidence` comes from the address alone, and `score` includes the bias
 */
export const rankAddressPlaces = async (db, address, { bias, limit, ...matchOptions }) => {
  const phrases = listPhrases(address);
  const postcodeCountry = findPostcodeCountry(address);
  const matches = sortByScore(
    await listMatches(db, dropRepeats(phrases), matchOptions),
    getEvidence,
  );
  const anchors = sortByScore(
    matches.map((match) => ({
      ...match,
      contextEvidence:
        getContextEvidence(match, phrases) +
        (match.place.country === postcodeCountry ? CONTEXT_EVIDENCE.country : 0),
    })),
    (match) => getEvidence(match) + match.contextEvidence + getBiasScore(match.place, bias),
  ).slice(0, MAX_AREAS);

  const getScore = (area) => area.evidence + getBiasScore(area.anchor.place, bias);
  const areas = anchors.map((anchor) => buildArea(anchor, matches));
  const results = new Map();
  for (const area of sortByScore(areas, getScore)) {
    if (results.size === limit) break;
    const place = choosePlace(area);
    if (results.has(place.placeId)) continue;
    results.set(place.placeId, { place, evidence: area.evidence, score: getScore(area) });
  }
  return [...results.values()];
};
