import { Card, Divider, IconButton, Touchable } from '@chalklane/frontend/src/components/ui';
import { createStyles, spacing } from '@chalklane/frontend/src/styles/theme';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { DistanceRings } from './DistanceRings';
import { Localities } from './Localities';
import { createProjection, fitCamera, moveCamera } from './projection';
import { useMapGestures } from './useMapGestures';

const SETTLE_DELAY_MS = 150;
const BUTTON_ZOOM_FACTOR = 2;

const Marker = ({ projection, marker }) => {
  const styles = useStyles();
  const { x, y } = projection.toPixel(marker);
  if (x < 0 || y < 0 || x > projection.size.width || y > projection.size.height) return null;
  const style = [styles.marker, { left: x, top: y }];
  if (!marker.onPress) return <View style={[style, styles.static]}>{marker.content}</View>;
  return (
    <Touchable aria-label={marker.label} onPress={marker.onPress} style={style}>
      {marker.content}
    </Touchable>
  );
};

/** The browser's MapView: true positions on a drawn ground, without tiles. See `services/map.js`. */
export const MapView = ({
  ref,
  label,
  initialRegion,
  markers,
  circle,
  isStatic = false,
  onRegionChange,
  onPress,
  style,
}) => {
  const styles = useStyles();
  const elementRef = useRef(null);
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);
  const projection = useMemo(() => size && createProjection(camera, size), [camera, size]);
  const ringCenter = circle ?? markers[0];

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen below the top one has no size.
    if (layout.width === 0 || layout.height === 0) return;
    setSize({ width: layout.width, height: layout.height });
    setCamera((current) => current ?? fitCamera(initialRegion, layout));
  };
  const applyMovement = (movement) => setCamera((current) => moveCamera(current, size, movement));
  const zoomAtCenter = (zoomFactor) => {
    const center = { x: size.width / 2, y: size.height / 2 };
    applyMovement({ from: center, to: center, zoomFactor });
  };

  useImperativeHandle(ref, () => ({
    moveTo: (region) => size && setCamera(fitCamera(region, size)),
  }));
  useMapGestures(elementRef, {
    onMove: applyMovement,
    onTap: (pixel) => onPress?.(projection.toPoint(pixel)),
  });

  const reportRegion = useEffectEvent((region) => onRegionChange?.(region));
  useEffect(() => {
    if (!projection) return undefined;
    const timer = setTimeout(() => reportRegion(projection.region), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [projection]);

  return (
    <View
      ref={elementRef}
      role="application"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.map, isStatic && styles.static, style]}
    >
      {projection && (
        <>
          <svg aria-hidden {...size} style={{ position: 'absolute' }}>
            <Localities projection={projection} markers={markers}>
              {ringCenter && <DistanceRings projection={projection} center={ringCenter} />}
            </Localities>
          </svg>
          {markers.map((marker) => (
            <Marker key={marker.key} projection={projection} marker={marker} />
          ))}
        </>
      )}
      {!isStatic && (
        <Card isPadded={false} style={styles.zoomButtons}>
          <IconButton icon="add" label="Zoom in" onPress={() => zoomAtCenter(BUTTON_ZOOM_FACTOR)} />
          <Divider />
          <IconButton
            icon="remove"
            label="Zoom out"
            onPress={() => zoomAtCenter(1 / BUTTON_ZOOM_FACTOR)}
          />
        </Card>
      )}
    </View>
  );
};

const useStyles = createStyles((colors) => ({
  map: {
    overflow: 'hidden',
    backgroundColor: colors.mutedTint,
    cursor: 'grab',
    touchAction: 'none',
    userSelect: 'none',
  },
  static: { pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: 'max-content',
    transform: 'translate(-50%, -50%)',
    filter: `drop-shadow(0 1px 2px ${colors.shadow})`,
  },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
