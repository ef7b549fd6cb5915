/** Decides where each Indian PIN code lies. Many offices have a point that is far from the truth. */
import { getDistanceKm } from '@chalklane/common/geo';
import pinDirectory from 'pincode-lat-long';
import { findMinimum, indexByKeys } from './indexes.js';

const MAX_KM_FROM_SORTING_DISTRICT = 150;
const AGREEMENT_KM = 4;

const VOTE_WEIGHTS = { directory: 1.6, namesakeTown: 1.6, office: 1, branchOffice: 0.4 };

const isInIndia = ({ lat, lng }) => lat > 6 && lat < 37.5 && lng > 68 && lng < 97.5;

const getMedian = (values) => values.sort((first, second) => first - second)[values.length >> 1];

/** The first three digits of a PIN code name its sorting district. */
export const getSortingDistrict = (postcode) => postcode.slice(0, 3);

const getDirectoryPoint = (postcode) => {
  const entry = pinDirectory.getlatlong(postcode);
  return { lat: entry?.lat, lng: entry?.long };
};

const mapDistrictCentres = (offices) => {
  const officesByDistrict = indexByKeys(offices.filter(isInIndia), ({ postcode }) => [
    getSortingDistrict(postcode),
  ]);
  return new Map(
    Array.from(officesByDistrict, ([district, members]) => [
      district,
      {
        lat: getMedian(members.map(({ lat }) => lat)),
        lng: getMedian(members.map(({ lng }) => lng)),
      },
    ]),
  );
};

const createVote = ({ lat, lng }, weight) => ({ lat, lng, weight });

/** Offices that share one point were copied from each other, and so have one vote. */
const listOfficeVotes = (offices) =>
  Array.from(indexByKeys(offices, ({ lat }) => [lat]).values(), (copies) =>
    createVote(
      copies[0],
      copies.every(({ isBranch }) => isBranch) ? VOTE_WEIGHTS.branchOffice : VOTE_WEIGHTS.office,
    ),
  );

const getSupport = (point, votes) =>
  votes.reduce(
    (sum, vote) => sum + vote.weight / (1 + (getDistanceKm(point, vote) / AGREEMENT_KM) ** 2),
    0,
  );

/**
 * Returns `locatePin(postcode, pinOffices)`: the point on which the PIN's offices, the towns of the
 * same names and a second directory agree most, or undefined if none of them is plausible.
 */
export const createPinLocator = (offices, townsByKey) => {
  const districtCentres = mapDistrictCentres(offices);
  return (postcode, pinOffices) => {
    const districtCentre = districtCentres.get(getSortingDistrict(postcode));
    if (!districtCentre) return undefined;
    const namesakeTowns = pinOffices
      .filter(({ isBranch }) => !isBranch)
      .flatMap(({ key }) => townsByKey.get(key) ?? []);
    const votes = [
      createVote(getDirectoryPoint(postcode), VOTE_WEIGHTS.directory),
      ...namesakeTowns.map((town) => createVote(town, VOTE_WEIGHTS.namesakeTown)),
      ...listOfficeVotes(pinOffices),
    ].filter(
      (vote) =>
        isInIndia(vote) && getDistanceKm(vote, districtCentre) <= MAX_KM_FROM_SORTING_DISTRICT,
    );
    return findMinimum(votes, (vote) => -getSupport(vote, votes));
  };
};
