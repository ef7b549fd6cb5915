import { EARTH_RADIUS_KM, toDegrees, toRadians } from '@chalklane/common/geo';

/** Returns the point `distanceKm` from `{lat, lng}` along a great circle. Bearing 0 is north. */
export const offsetPoint = ({ lat, lng }, distanceKm, bearingDegrees = 0) => {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const northward = Math.sin(angle) * Math.cos(toRadians(bearingDegrees));
  const x = Math.cos(angle) * Math.cos(toRadians(lat)) - northward * Math.sin(toRadians(lat));
  const y = Math.sin(angle) * Math.sin(toRadians(bearingDegrees));
  const z = Math.cos(angle) * Math.sin(toRadians(lat)) + northward * Math.cos(toRadians(lat));
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lng: ((lng + toDegrees(Math.atan2(y, x)) + 540) % 360) - 180,
  };
};

export const fetchResults = (client, parameters, path = '/listings') =>
  client.get(`${path}?${new URLSearchParams(parameters)}`);
