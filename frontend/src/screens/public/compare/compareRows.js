/**
 * @typedef {object} CompareRow
 * @property {string} label
 * @property {string} [note]
 * @property {{value?: string, caption?: string, icon?: string, iconColor?: string}[]} cells
 * @property {boolean[]} [bestFlags] which cells hold the best value
 * @property {string} [bestLabel] what those cells are marked with
 */
import { getModeLabel } from '@chalklane/common/catalogue';
import {
  areFeesComparable,
  listFeesOfSharedPeriods,
  markBestValues,
  markLowestFees,
} from '@chalklane/common/compare';
import { formatDistance } from '@chalklane/common/geo';
import { formatLabels, summarizeListing } from '@chalklane/common/listings/format';
import { formatMoney } from '@chalklane/common/money';
import { formatRating } from '@chalklane/common/reviews';
import { formatCount } from '@chalklane/common/text';

const buildFeeRow = (label, fees) => ({
  label,
  note: !areFeesComparable(fees) && 'Different periods or currencies, so none is marked lowest.',
  cells: fees.map(({ amount, currency, period }) => ({
    value: formatMoney(amount, currency),
    caption: `per ${period}`,
  })),
  bestLabel: 'Lowest',
  bestFlags: markLowestFees(fees),
});

/** If the lowest fees can't be compared, the periods that all listings offer get rows of their own. */
const listFeeRows = (listings) => {
  const fees = listings.map(({ feeFrom, currency, feePeriod }) => ({
    amount: feeFrom,
    currency,
    period: feePeriod,
  }));
  const sharedFees = areFeesComparable(fees) ? [] : listFeesOfSharedPeriods(listings);
  return [
    buildFeeRow('Fee from', fees),
    ...sharedFees
      .filter(areFeesComparable)
      .map((periodFees) => buildFeeRow(`Fee per ${periodFees[0].period}`, periodFees)),
  ];
};

const buildDistanceRow = (listings) => ({
  label: 'Distance',
  cells: listings.map(({ distanceKm, locationApproximate, locality }) => ({
    value: distanceKm !== undefined && formatDistance(distanceKm, locationApproximate),
    caption: locality?.split(',')[0],
  })),
  bestLabel: 'Nearest',
  // Values are compared as shown, so that one of two equal figures is never marked.
  bestFlags: markBestValues(
    listings.map(({ distanceKm }) =>
      distanceKm === undefined ? null : Number(distanceKm.toFixed(1)),
    ),
    Math.min,
  ),
});

const buildRatingRow = (listings) => ({
  label: 'Rating',
  cells: listings.map(({ ratingAvg, ratingCount }) =>
    ratingCount > 0
      ? {
          icon: 'star',
          iconColor: 'accent',
          value: formatRating(ratingAvg),
          caption: formatCount(ratingCount, 'review'),
        }
      : { value: 'New' },
  ),
  bestLabel: 'Highest',
  bestFlags: markBestValues(
    listings.map(({ ratingAvg }) => (ratingAvg ? Number(formatRating(ratingAvg)) : null)),
    Math.max,
  ),
});

const buildExperienceRow = (listings) => ({
  label: 'Experience',
  cells: listings.map(({ experienceYears }) => ({
    value: experienceYears > 0 && formatCount(experienceYears, 'year'),
  })),
  bestLabel: 'Most',
  bestFlags: markBestValues(
    listings.map(({ experienceYears }) => experienceYears),
    Math.max,
  ),
});

/** @returns {CompareRow[]} */
export const listCompareRows = (listings) => [
  ...listFeeRows(listings),
  buildDistanceRow(listings),
  buildRatingRow(listings),
  buildExperienceRow(listings),
  {
    label: 'Verification',
    cells: listings.map(({ verified }) =>
      verified
        ? { icon: 'shield-checkmark', iconColor: 'success', value: 'Verified' }
        : { caption: 'Not verified' },
    ),
  },
  { label: 'Teaches', cells: listings.map((listing) => ({ caption: summarizeListing(listing) })) },
  {
    label: 'Where',
    cells: listings.map(({ modes }) => ({ caption: formatLabels(modes, getModeLabel) })),
  },
];
