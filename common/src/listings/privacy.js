import { toRadians } from '../geo.js';

// 300 m of latitude.
const GRID_DEGREES = 0.0027;

const roundToStep = (degrees, step, limit) => {
  const rounded = Number((Math.round(degrees / step) * step).toFixed(5));
  return Math.max(-limit, Math.min(limit, rounded));
};

/**
 * Rounds a point to a fixed grid of about 300 m. The longitude step depends on the rounded latitude
 * only, so every point of a cell gives the same result.
 */
export const roundToGrid = (point) => {
  const lat = roundToStep(point.lat, GRID_DEGREES, 90);
  return { lat, lng: roundToStep(point.lng, GRID_DEGREES / Math.cos(toRadians(lat)), 180) };
};

export const isAddressPrivateByDefault = (type) => type === 'tutor';

export const getPublicAddress = ({ address, addressPrivate, locality }) =>
  addressPrivate ? (locality ?? '') : address;

/** Returns the point that others see of the pin `{lat, lng}`, whose values are null if it is unset. */
export const getPublicPoint = ({ lat, lng }, addressPrivate) =>
  addressPrivate && lat !== null ? roundToGrid({ lat, lng }) : { lat, lng };
