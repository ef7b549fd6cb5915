const EXTENT_PIXELS = 4000;

const BOUNDING_SQUARE = [
  { x: -EXTENT_PIXELS, y: -EXTENT_PIXELS },
  { x: EXTENT_PIXELS, y: -EXTENT_PIXELS },
  { x: EXTENT_PIXELS, y: EXTENT_PIXELS },
  { x: -EXTENT_PIXELS, y: EXTENT_PIXELS },
];

const getSquaredDistance = (first, second) => (first.x - second.x) ** 2 + (first.y - second.y) ** 2;

/** Keeps the part of the convex `polygon` that is at least as close to `site` as to `otherSite`. */
const clipPolygon = (polygon, site, otherSite) => {
  // The difference of the squared distances is linear along an edge, and zero on the bisector.
  const getMargin = (vertex) =>
    getSquaredDistance(vertex, otherSite) - getSquaredDistance(vertex, site);
  if (polygon.every((vertex) => getMargin(vertex) >= 0)) return polygon;
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const [startMargin, endMargin] = [getMargin(start), getMargin(end)];
    const vertices = startMargin >= 0 ? [start] : [];
    if (startMargin * endMargin < 0) {
      const ratio = startMargin / (startMargin - endMargin);
      vertices.push({
        x: start.x + ratio * (end.x - start.x),
        y: start.y + ratio * (end.y - start.y),
      });
    }
    return vertices;
  });
};

/** Returns the polygon of the pixels that are closer to `site` than to any other of `sites`. */
export const getVoronoiCell = (site, sites) =>
  sites.reduce((polygon, otherSite) => clipPolygon(polygon, site, otherSite), BOUNDING_SQUARE);
