import { getCategoryLabel } from '../catalogue.js';
import { joinCaption } from '../text.js';

export const getListingName = ({ name }) => name || 'Untitled listing';

const getAreaName = ({ locality }) => locality?.split(',')[0] || 'No address yet';

const filterEqual = (listings, listing, getValue) =>
  listings.filter((other) => getValue(other) === getValue(listing));

/**
 * Returns a label that distinguishes `listing` among its provider's `listings`: the name if that is
 * unique, else the area, then the category, then a number. A name that all of them share is omitted.
 */
export const getListingLabel = (listing, listings) => {
  const name = getListingName(listing);
  const withSameName = filterEqual(listings, listing, getListingName);
  if (withSameName.length < 2) return name;

  const inSameArea = filterEqual(withSameName, listing, getAreaName);
  const inSameCategory = filterEqual(inSameArea, listing, ({ category }) => category);
  return joinCaption([
    getAreaName(listing),
    inSameCategory.length < inSameArea.length && getCategoryLabel(listing.category),
    inSameCategory.length > 1 && inSameCategory.findIndex(({ id }) => id === listing.id) + 1,
    withSameName.length < listings.length && name,
  ]);
};
