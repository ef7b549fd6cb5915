import { useColors } from '@chalklane/frontend/src/styles/theme';
import { fonts } from '@chalklane/frontend/src/styles/typography';

const RING_DISTANCES_KM = [0.1, 0.25, 0.5, 1, 2, 5, 10, 25, 50];
const MIN_RING_RADIUS_PIXELS = 56;

const formatRingLabel = (distanceKm) =>
  distanceKm < 1 ? `${distanceKm * 1000} m` : `${distanceKm} km`;

/** Labelled rings around `center`, and a tinted disc if it has a `radiusKm`. */
export const DistanceRings = ({ projection, center }) => {
  const colors = useColors();
  const { x, y } = projection.toPixel(center);
  const pixelsPerKm = projection.getPixelsPerKm(center.lat);
  const { width, height } = projection.size;
  const farthestCorner = Math.hypot(Math.max(x, width - x), Math.max(y, height - y));
  const rings = RING_DISTANCES_KM.map((km) => ({ km, radius: km * pixelsPerKm })).filter(
    ({ radius }) => radius >= MIN_RING_RADIUS_PIXELS && radius <= farthestCorner,
  );
  return (
    <g transform={`translate(${x} ${y})`} stroke={colors.primary} fill={colors.primary}>
      {center.radiusKm && (
        <circle r={center.radiusKm * pixelsPerKm} fillOpacity={0.07} strokeWidth={1.5} />
      )}
      {rings.map(({ km, radius }) => (
        <g key={km}>
          <circle r={radius} fill="none" strokeOpacity={0.45} strokeDasharray="3 5" />
          <text
            y={4 - radius}
            textAnchor="middle"
            fontFamily={fonts.semibold}
            fontSize={11}
            stroke={colors.mutedTint}
            strokeWidth={5}
            strokeLinejoin="round"
            paintOrder="stroke"
          >
            {formatRingLabel(km)}
          </text>
        </g>
      ))}
    </g>
  );
};
