import {
  getAgeGroupLabel,
  getCategoryLabel,
  getClassFormatLabel,
  getFacilityLabel,
  getListingTypeLabel,
  getModeLabel,
  getSubcategoryLabel,
} from '@chalklane/common/catalogue';
import { formatDays, formatTimeRange } from '@chalklane/common/dates';
import {
  describeOfferingScope,
  formatFee,
  formatLabels,
  groupTimings,
  summarizeListing,
} from '@chalklane/common/listings/format';
import { groupOfferings, listAllOfferings } from '@chalklane/common/listings/offerings';
import { formatCount } from '@chalklane/common/text';

/** Puts a listing, as a guest sees it, into the words of the public page and the poster. */
export const describeListing = (listing) => ({
  category: getCategoryLabel(listing.category),
  summary: summarizeListing(listing),
  place: [getListingTypeLabel(listing.type), listing.locality].filter(Boolean).join(' in '),
  lowestFee: formatFee(listing.feeFrom, listing.currency, listing.feePeriod),
  highlights: [
    listing.freeDemo && 'Free demo class',
    listing.experienceYears > 0 && `${formatCount(listing.experienceYears, 'year')} of experience`,
    ...listing.modes.map(getModeLabel),
    ...listing.classFormats.map(getClassFormatLabel),
    ...listing.ageGroups.map(getAgeGroupLabel),
  ].filter(Boolean),
  subjects: groupOfferings(listAllOfferings(listing)).map((group) => ({
    title: formatLabels(group.subjects, getSubcategoryLabel),
    caption: describeOfferingScope(group),
  })),
  fees: listing.feePlans.map(({ title, amount, period }) => ({
    title,
    value: formatFee(amount, listing.currency, period),
  })),
  timings: groupTimings(listing.timings).map(({ days, start, end, label }) => ({
    title: formatDays(days),
    caption: label,
    value: formatTimeRange(start, end),
  })),
  facilities: listing.facilities.map(getFacilityLabel),
});
