/**
 * Points are stored as unit vectors. The squared chord between two of them grows with their
 * great-circle distance, so it filters and orders as haversine does, without trigonometry per row.
 */
import { EARTH_RADIUS_KM, toDegrees, toRadians } from '@chalklane/common/geo';

/** Covers rounding errors at a bounding box's edge: about a centimetre. */
const MARGIN_DEGREES = 1e-7;

// Rounds to about a nanometre. PostgreSQL raises an error when the square of a tiny value underflows.
const roundComponent = (value) => Math.round(value / Number.EPSILON) * Number.EPSILON;

export const toUnitVector = ({ lat, lng }) => ({
  x: roundComponent(Math.cos(toRadians(lat)) * Math.cos(toRadians(lng))),
  y: roundComponent(Math.cos(toRadians(lat)) * Math.sin(toRadians(lng))),
  z: roundComponent(Math.sin(toRadians(lat))),
});

export const toSquaredChord = (distanceKm) => (2 * Math.sin(distanceKm / EARTH_RADIUS_KM / 2)) ** 2;

export const toDistanceKm = (squaredChord) =>
  2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(squaredChord) / 2);

/** Returns a circle's bounds. It spans all longitudes if it covers a pole or the antimeridian. */
export const getBoundingBox = ({ lat, lng }, radiusKm) => {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latOffset = toDegrees(angle) + MARGIN_DEGREES;
  const south = Math.max(-90, lat - latOffset);
  const north = Math.min(90, lat + latOffset);
  const coversPole = south === -90 || north === 90;
  const lngOffset = coversPole
    ? 180
    : toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat)))) + MARGIN_DEGREES;
  if (Math.abs(lng) + lngOffset >= 180) return { south, north, west: -180, east: 180 };
  return { south, north, west: lng - lngOffset, east: lng + lngOffset };
};
