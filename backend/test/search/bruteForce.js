/** The reference for search: haversine over every listing, sharing no code with the index. */
import { getCategory } from '@chalklane/common/catalogue';
import { getDistanceKm } from '@chalklane/common/geo';

const listGroupSubjects = (group) =>
  getCategory('hobby')
    .groups.find(({ key }) => key === group)
    .subcategories.map(({ key }) => key);

const isOfferingMatch = (offering, { subcategory, group, grade, board, exam, medium }) =>
  (!subcategory || offering.subject === subcategory) &&
  (!group || listGroupSubjects(group).includes(offering.subject)) &&
  (!grade || (offering.gradeFrom <= grade && grade <= offering.gradeTo)) &&
  (!board || offering.boards.includes(board)) &&
  (!exam || offering.exams.includes(exam)) &&
  (!medium || offering.mediums.includes(medium));

const isFilterMatch = (listing, filters) =>
  (!filters.category || listing.category === filters.category) &&
  (!filters.mode || listing.modes.includes(filters.mode)) &&
  (filters.mode !== 'home_visit' || listing.distanceKm <= (listing.travelKm ?? Infinity)) &&
  (!filters.gender || listing.tutorGender === filters.gender) &&
  (!filters.freeDemo || listing.freeDemo) &&
  (!filters.verified || listing.verification === 'verified') &&
  listing.offerings.some((offering) => isOfferingMatch(offering, filters));

/** Typed texts and what each must find. `passes(filters)` applies them under the parameters. */
export const TEXT_RULES = {
  maths: (_name, passes) => passes({ subcategory: 'mathematics' }),
  '10th cbse maths': (_name, passes) =>
    passes({ subcategory: 'mathematics', grade: 10, board: 'cbse' }),
  'home tutor': (_name, passes) => passes({ mode: 'home_visit' }),
  sharm: (name, passes) => name.includes('Sharm') && passes({}),
  'the maths academy': (name, passes) =>
    passes({ subcategory: 'mathematics' }) || (name === 'The Maths Academy' && passes({})),
  'sharma maths': (name, passes) =>
    (name.includes('Sharma') && passes({ subcategory: 'mathematics' })) ||
    (name === 'Sharma Maths Academy' && passes({})),
};

const isTextAndFilterMatch = (listing, query) => {
  const passes = (textFilters) => isFilterMatch(listing, { ...textFilters, ...query });
  return query.q ? TEXT_RULES[query.q](listing.name, passes) : passes({});
};

/** Returns the amount that the search filters and sorts on, or Infinity if none is in its range. */
const getMatchingFee = (listing, { feeMin = 0, feeMax = Infinity, feePeriod }) => {
  const amounts = feePeriod
    ? listing.feePlans.filter(({ period }) => period === feePeriod).map(({ amount }) => amount)
    : [listing.feeFrom];
  return Math.min(...amounts.filter((amount) => amount >= feeMin && amount <= feeMax));
};

/** Rounds to a micrometre, so that one point written in two ways (180 and -180) is a tie. */
const roundDistance = (distanceKm) => Math.round(distanceKm * 1e9);

const COMPARATORS = {
  distance: (first, second) => roundDistance(first.distanceKm - second.distanceKm),
  fee: (first, second) => first.currency.localeCompare(second.currency) || first.fee - second.fee,
  rating: (first, second) =>
    (second.ratingAvg ?? 0) - (first.ratingAvg ?? 0) || second.ratingCount - first.ratingCount,
};

/** Returns all matches of `query` in order, each with its `distanceKm` and `fee`. */
export const searchByBruteForce = (listings, query) =>
  listings
    .filter((listing) => listing.published && getDistanceKm(query, listing) <= query.radius)
    .map((listing) => ({
      ...listing,
      distanceKm: getDistanceKm(query, listing),
      fee: getMatchingFee(listing, query),
    }))
    .filter(
      (listing) =>
        listing.fee < Infinity &&
        (!query.currency || listing.currency === query.currency) &&
        isTextAndFilterMatch(listing, query),
    )
    .sort(
      (first, second) => COMPARATORS[query.sort](first, second) || (first.id < second.id ? -1 : 1),
    );
