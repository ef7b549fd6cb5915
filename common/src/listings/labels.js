import { getCategoryLabel } from '../catalogue.js';
import { joinCaption } from '../text.js';

export const getListingName = ({ name }) => name || 'Untitled listing';

const getAreaName = ({ locality }) => locality?.split(',')[0] || 'No address yet';

/** Removes the area from a name such as "Vidya, Hebbal", so that it compares equal to other branches'. */
const getBaseName = (listing) => {
  const name = getListingName(listing);
  const area = getAreaName(listing);
  const baseName = name.endsWith(area)
    ? name.slice(0, -area.length).replace(/[\s,–-]+$/, '')
    : name;
  return baseName || name;
};

/** "Vidya Academy, Baner": the name with the area, which tells branches apart. */
export const getBranchName = (listing) =>
  listing.locality ? `${getBaseName(listing)}, ${getAreaName(listing)}` : getListingName(listing);

const filterEqual = (listings, listing, getValue) =>
  listings.filter((other) => getValue(other) === getValue(listing));

/**
 * Returns a label that distinguishes `listing` among its provider's `listings`: the name if that is
 * unique, else the area, then the category, then a number. A name that all of them share is omitted.
 */
export const getListingLabel = (listing, listings) => {
  const withSameName = filterEqual(listings, listing, getBaseName);
  if (withSameName.length < 2) return getListingName(listing);

  const inSameArea = filterEqual(withSameName, listing, getAreaName);
  const inSameCategory = filterEqual(inSameArea, listing, ({ category }) => category);
  return joinCaption([
    getAreaName(listing),
    inSameCategory.length < inSameArea.length && getCategoryLabel(listing.category),
    inSameCategory.length > 1 && inSameCategory.findIndex(({ id }) => id === listing.id) + 1,
    withSameName.length < listings.length && getBaseName(listing),
  ]);
};
