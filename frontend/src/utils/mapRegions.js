import { EARTH_RADIUS_KM, toRadians } from '@chalklane/common/geo';

/**
 * @typedef {object} MapRegion A rectangle of the map: its centre, and its size in degrees.
 * @property {number} lat
 * @property {number} lng
 * @property {number} latSpan
 * @property {number} lngSpan
 */

const KM_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM;
const MIN_SPAN_DEGREES = 0.001;
const MARGIN_FACTOR = 1.6;

/** Maps any longitude into [-180, 180). */
export const wrapLongitude = (lng) => lng - 360 * Math.floor((lng + 180) / 360);

/** @returns {MapRegion} the bounding box of the circle of `radiusKm` around the point */
export const getRegionAround = ({ lat, lng }, radiusKm) => {
  const latSpan = (2 * radiusKm) / KM_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: Math.min(180, latSpan / Math.cos(toRadians(lat))) };
};

/** `west` exceeds `east` if the region crosses the antimeridian. */
export const getRegionBounds = ({ lat, lng, latSpan, lngSpan }) => ({
  south: Math.max(-90, lat - latSpan / 2),
  north: Math.min(90, lat + latSpan / 2),
  west: wrapLongitude(lng - lngSpan / 2),
  east: wrapLongitude(lng + lngSpan / 2),
});

/** @returns {MapRegion} `bounds` with a margin, so that the markers on its edges are in view */
export const getRegionContaining = ({ south, north, west, east }) => {
  const width = (east - west + 360) % 360;
  return {
    lat: (south + north) / 2,
    lng: wrapLongitude(west + width / 2),
    latSpan: Math.max(MIN_SPAN_DEGREES, (north - south) * MARGIN_FACTOR),
    lngSpan: Math.max(MIN_SPAN_DEGREES, width * MARGIN_FACTOR),
  };
};

/** Returns the distances from the region's centre to its nearer and to its farther edges. */
export const getRegionRadii = ({ lat, latSpan, lngSpan }) => {
  const radii = [latSpan, lngSpan * Math.cos(toRadians(lat))].map(
    (span) => (span * KM_PER_DEGREE) / 2,
  );
  return { innerKm: Math.min(...radii), outerKm: Math.max(...radii) };
};
