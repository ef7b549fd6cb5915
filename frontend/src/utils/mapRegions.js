import { EARTH_RADIUS_KM, toRadians } from '@chalklane/common/geo';

/**
 * @typedef {object} MapRegion A rectangle of the map: its centre, and its size in degrees.
 * @property {number} lat
 * @property {number} lng
 * @property {number} latSpan
 * @property {number} lngSpan
 */

const KM_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM;

/** Maps any longitude into [-180, 180). */
export const wrapLongitude = (lng) => lng - 360 * Math.floor((lng + 180) / 360);

/** @returns {MapRegion} the bounding box of the circle of `radiusKm` around the point */
export const getRegionAround = ({ lat, lng }, radiusKm) => {
  const latSpan = (2 * radiusKm) / KM_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: Math.min(180, latSpan / Math.cos(toRadians(lat))) };
};
