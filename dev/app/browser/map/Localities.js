import { client } from '@chalklane/frontend/src/api/client';
import { TRANSIENT_QUERY } from '@chalklane/frontend/src/hooks/queryHelpers';
import { useColors } from '@chalklane/frontend/src/styles/theme';
import { fonts } from '@chalklane/frontend/src/styles/typography';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getVoronoiCell } from './voronoi';

const MIN_STEP_PIXELS = 48;
const MIN_STEP_DEGREES = 2 ** -8;
const AREA_TINTS = ['mutedTint', 'successTint', 'mutedTint', 'warningTint', 'tuitionTint'];
const CHARACTER_WIDTH = 6.5;
const LABEL_HEIGHT = 28;
const MARKER_WIDTH = 52;

/** Returns the bundled places around the view, each with its pixel, most prominent first. */
const useLocalities = (projection) => {
  const { lat, lng, lngSpan } = projection.region;
  // Steps are powers of two and the centre snaps to them, so small movements reuse one reply.
  const minStep = (MIN_STEP_PIXELS * lngSpan) / projection.size.width;
  const step = Math.max(MIN_STEP_DEGREES, 2 ** Math.ceil(Math.log2(minStep)));
  const snapToGrid = (degrees) => Math.round(degrees / (2 * step)) * 2 * step;
  const params = { lat: snapToGrid(lat), lng: snapToGrid(lng), step };
  const { data: localities = [] } = useQuery({
    queryKey: ['localities', params],
    queryFn: () => client.get('/dev/localities', { params }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    ...TRANSIENT_QUERY,
  });
  return localities
    .map((locality) => ({ ...locality, ...projection.toPixel(locality) }))
    .sort((first, second) => second.prominence - first.prominence);
};

/** Keeps the localities whose names overlap neither a marker nor an earlier name. */
const selectLabels = (localities, markerPixels) => {
  const boxes = markerPixels.map((pixel) => ({ ...pixel, width: MARKER_WIDTH }));
  for (const locality of localities) {
    const width = locality.name.length * CHARACTER_WIDTH;
    const isOverlapping = boxes.some(
      (box) =>
        Math.abs(box.x - locality.x) < (box.width + width) / 2 &&
        Math.abs(box.y - locality.y) < LABEL_HEIGHT,
    );
    if (!isOverlapping) boxes.push({ ...locality, width });
  }
  return boxes.slice(markerPixels.length);
};

/** The ground: each locality's name on the area that is nearest to it, with `children` in between. */
export const Localities = ({ projection, markers, children }) => {
  const colors = useColors();
  const localities = useLocalities(projection);
  return (
    <>
      <g stroke={colors.card} strokeWidth={3} strokeLinejoin="round" fillOpacity={0.4}>
        {localities.map((locality) => (
          <polygon
            key={locality.id}
            points={getVoronoiCell(locality, localities)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill={colors[AREA_TINTS[locality.id % AREA_TINTS.length]]}
          />
        ))}
      </g>
      {children}
      <g fill={colors.muted} fontFamily={fonts.regular} fontSize={11} textAnchor="middle">
        {selectLabels(localities, markers.map(projection.toPixel)).map(({ id, name, x, y }) => (
          <text key={id} x={x} y={y} dominantBaseline="middle">
            {name}
          </text>
        ))}
      </g>
    </>
  );
};
