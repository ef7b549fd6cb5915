/**
 * Web Mercator. A camera is `{x, y, scale}`: its centre on a world of 1 × 1, and the width of that
 * world in pixels. A size is the view's `{width, height}`, and a pixel is `{x, y}` within the view.
 */
import { EARTH_RADIUS_KM, toRadians } from '@chalklane/common/geo';
import { wrapLongitude } from '@chalklane/frontend/src/utils/mapRegions';

const MAX_LATITUDE = 85;
const MIN_SCALE = 2 ** 15;
const MAX_SCALE = 2 ** 26;

const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

const toWorldY = (lat) =>
  -Math.asinh(Math.tan(toRadians(clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE)))) / (2 * Math.PI);

const toLatitude = (worldY) => Math.atan(Math.sinh(-2 * Math.PI * worldY)) / toRadians(1);

/** Returns the closest camera that shows all of the MapRegion. */
export const fitCamera = ({ lat, lng, latSpan, lngSpan }, size) => {
  const worldHeight = toWorldY(lat - latSpan / 2) - toWorldY(lat + latSpan / 2);
  const scale = Math.min((size.width * 360) / lngSpan, size.height / worldHeight);
  return { x: lng / 360, y: toWorldY(lat), scale: clampValue(scale, MIN_SCALE, MAX_SCALE) };
};

/** Zooms by `zoomFactor` and pans so that the point under pixel `from` ends under pixel `to`. */
export const moveCamera = (camera, size, { from, to, zoomFactor }) => {
  const scale = clampValue(camera.scale * zoomFactor, MIN_SCALE, MAX_SCALE);
  return {
    x: camera.x + (from.x - size.width / 2) / camera.scale - (to.x - size.width / 2) / scale,
    y: camera.y + (from.y - size.height / 2) / camera.scale - (to.y - size.height / 2) / scale,
    scale,
  };
};

export const createProjection = (camera, size) => {
  const toPoint = ({ x, y }) => ({
    lat: toLatitude(camera.y + (y - size.height / 2) / camera.scale),
    lng: wrapLongitude(360 * (camera.x + (x - size.width / 2) / camera.scale)),
  });
  const center = toPoint({ x: size.width / 2, y: size.height / 2 });
  return {
    size,
    toPoint,
    toPixel: ({ lat, lng }) => ({
      x: size.width / 2 + (wrapLongitude(lng - center.lng) / 360) * camera.scale,
      y: size.height / 2 + (toWorldY(lat) - camera.y) * camera.scale,
    }),
    getPixelsPerKm: (lat) =>
      camera.scale / (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(lat))),
    region: {
      ...center,
      latSpan: toPoint({ x: 0, y: 0 }).lat - toPoint({ x: 0, y: size.height }).lat,
      lngSpan: (size.width * 360) / camera.scale,
    },
  };
};
