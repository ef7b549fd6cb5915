import { getDistanceKm } from '@chalklane/common/geo';

/**
 * @typedef {object} Bias What is known about the user, for choosing between places of one name.
 * @property {string} preferredCountry
 * @property {{lat: number, lng: number}} [nearPoint]
 */

const COUNTRY_BONUS = 1.5;
const PROXIMITY_BONUS = 4;
const PROXIMITY_HALF_KM = 60;
const REGIONAL_KM = 1500;

/** Returns the points that `place` gains from `bias`, on the scale of prominence. */
export const getBiasScore = (place, { preferredCountry, nearPoint }) => {
  if (!nearPoint) return place.country === preferredCountry ? COUNTRY_BONUS : 0;
  const distanceKm = getDistanceKm(place, nearPoint);
  return (
    (PROXIMITY_BONUS - COUNTRY_BONUS) / (1 + distanceKm / PROXIMITY_HALF_KM) +
    COUNTRY_BONUS / (1 + (distanceKm / REGIONAL_KM) ** 4)
  );
};
