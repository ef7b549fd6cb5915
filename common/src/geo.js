export const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the great-circle (haversine) distance between two `{lat, lng}` points. */
export const getDistanceKm = (from, to) => {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** "5.0 km", or "about 5.0 km" for a point that was matched on its town alone. */
export const formatDistance = (distanceKm, isApproximate = false) =>
  `${isApproximate ? 'about ' : ''}${distanceKm.toFixed(1)} km`;
