import { GRADES } from '@chalklane/common/catalogue';
import {
  groupOfferings,
  listAllOfferings,
  listOfferedSubjects,
} from '@chalklane/common/listings/offerings';
import { MAX_RADIUS_KM } from '@chalklane/common/schemas/search';
import { SUBJECT_GROUPS } from '@chalklane/common/search/filters';
import { splitWords } from '@chalklane/common/search/words';
import { createCardJson } from './cards.js';
import { toNameText } from './criteria.js';
import { encodeFacets } from './facets.js';
import { toSquaredChord, toUnitVector } from './geometry.js';
import { cellGrid, zoneGrid } from './grids.js';
import { getFeeKey, getPlanKey, getRatingKey } from './sortKeys.js';
import { listTerms } from './terms.js';

/** Increase this with any change to what is stored; the index is then rebuilt at the next start. */
export const DOCUMENT_VERSION = 1;

const getListingFacets = (listing) => ({
  category: listing.category,
  mode: listing.modes,
  gender: listing.tutorGender,
  freeDemo: listing.freeDemo,
  verified: listing.verification === 'verified',
});

const getOfferingFacets = ({ subjects, gradeFrom, gradeTo, boards, exams, mediums }) => ({
  subcategory: subjects,
  group: SUBJECT_GROUPS.filter(({ subcategories }) =>
    subcategories.some(({ key }) => subjects.includes(key)),
  ).map(({ key }) => key),
  grade: gradeFrom === null ? [] : GRADES.filter((grade) => grade >= gradeFrom && grade <= gradeTo),
  board: boards,
  exam: exams,
  medium: mediums,
});

/** Returns all that search stores about `listing`: a row with `offerings`, `feePlans`, `coverId`. */
export const createDocument = (listing) => {
  const offerings = listAllOfferings(listing);
  const nameWords = splitWords(listing.name);
  const listingFacets = getListingFacets(listing);
  const facetsByOffering = groupOfferings(offerings).map(getOfferingFacets);
  return {
    listingId: listing.id,
    cardJson: createCardJson(listing),
    coverId: listing.coverId,
    lat: listing.lat,
    lng: listing.lng,
    terms: listTerms({
      category: listing.category,
      subjects: listOfferedSubjects(offerings),
      nameWords,
    }),
    ...toUnitVector(listing),
    cell: cellGrid.getNumber(listing.lat, listing.lng),
    zone: zoneGrid.getNumber(listing.lat, listing.lng),
    feeKey: getFeeKey(listing.currency, listing.feeFrom),
    ratingKey: getRatingKey(listing),
    travelSquaredChord: toSquaredChord(listing.travelKm ?? MAX_RADIUS_KM),
    facets: encodeFacets(listingFacets, ...facetsByOffering),
    // With one scope for all subjects, `facets` is already exact.
    offeringFacets:
      facetsByOffering.length > 1
        ? facetsByOffering.map((offeringFacets) => encodeFacets(listingFacets, offeringFacets))
        : null,
    planKeys: listing.feePlans
      .map(({ period, amount }) => getPlanKey(period, amount))
      .sort((first, second) => first - second),
    nameText: toNameText(nameWords),
  };
};
