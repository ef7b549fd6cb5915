import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { radius } from '../../styles/theme';
import { getRegionAround } from '../../utils/mapRegions';
import { Column, Text } from '../ui';
import { PinMarker } from './Markers';

const VIEW_RADIUS_KM = 0.8;

/** Shows `point` (`{lat, lng}`) and reports the point that the user taps. Empty without a map. */
export const PinPicker = ({ point: { lat, lng }, onChange }) => {
  const { isAvailable, MapView } = useServices().map;
  const mapRef = useRef(null);
  const visiblePointRef = useRef({ lat, lng });

  // A tapped point is in view already. One from a new address or from GPS may not be.
  useEffect(() => {
    if (visiblePointRef.current.lat === lat && visiblePointRef.current.lng === lng) return;
    visiblePointRef.current = { lat, lng };
    mapRef.current?.moveTo(getRegionAround({ lat, lng }, VIEW_RADIUS_KM));
  }, [lat, lng]);

  if (!isAvailable) return null;

  const movePin = (tappedPoint) => {
    visiblePointRef.current = tappedPoint;
    onChange(tappedPoint);
  };

  return (
    <Column gap="xs">
      <MapView
        ref={mapRef}
        label="Map with your pin"
        initialRegion={getRegionAround({ lat, lng }, VIEW_RADIUS_KM)}
        markers={[{ key: 'pin', lat, lng, content: <PinMarker /> }]}
        onPress={movePin}
        style={styles.map}
      />
      <Text variant="caption" color="muted">
        Tap the map to move the pin.
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.card, overflow: 'hidden' },
});
