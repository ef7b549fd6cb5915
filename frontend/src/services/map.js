import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useColors, useIsDarkMode } from '../styles/theme';

/**
 * @typedef {object} MapService
 * @property {boolean} isAvailable `MapView` must not be rendered if this is false
 * @property {React.ComponentType<MapViewProps>} MapView
 *
 * @typedef {object} MapViewProps
 * @property {string} label for screen readers
 * @property {MapRegion} initialRegion
 * @property {React.Ref<{moveTo: (region: MapRegion) => void}>} [ref]
 * @property {MapMarker[]} markers later ones are drawn above earlier ones
 * @property {{lat: number, lng: number, radiusKm: number}} [circle]
 * @property {boolean} [isStatic] true passes every touch on to the parent view
 * @property {(region: MapRegion) => void} [onRegionChange] called when a movement ends
 * @property {(point: {lat: number, lng: number}) => void} [onPress] a tap outside the markers
 * @property {object} style
 *
 * @typedef {object} MapMarker
 * @property {string} key must change with `content`, which is rasterized once
 * @property {number} lat
 * @property {number} lng
 * @property {React.ReactNode} content centred on the point
 * @property {string} [label] for screen readers; required with `onPress`
 * @property {() => void} [onPress]
 */

const MOVE_DURATION_MS = 300;
const MARKER_TRACKING_MS = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_FILL_ALPHA = '14';

// Expo Go has a Google Maps key of its own on Android, and only Apple's map on iOS.
const provider = isRunningInExpoGo() && Platform.OS === 'ios' ? undefined : PROVIDER_GOOGLE;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

const toNativeRegion = (region) => ({
  ...toCoordinate(region),
  latitudeDelta: region.latSpan,
  longitudeDelta: region.lngSpan,
});

const toMapRegion = (nativeRegion) => ({
  ...toPoint(nativeRegion),
  latSpan: nativeRegion.latitudeDelta,
  // The library subtracts west from east, which is negative across the antimeridian.
  lngSpan: (nativeRegion.longitudeDelta + 360) % 360,
});

/**
 * A marker that never tracks its content can be rasterized before it is laid out, and stay blank.
 * One that always does is redrawn on every frame.
 */
const RasterizedMarker = ({ marker, zIndex }) => {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
};

const MapView = ({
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
  const colors = useColors();
  const colorScheme = useIsDarkMode() ? 'dark' : 'light';
  const nativeMapRef = useRef(null);

  useImperativeHandle(ref, () => ({
    moveTo: (region) =>
      nativeMapRef.current.animateToRegion(toNativeRegion(region), MOVE_DURATION_MS),
  }));

  const handlePress = ({ nativeEvent }) => {
    if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
  };

  return (
    <View style={[style, isStatic && styles.static]}>
      <NativeMapView
        ref={nativeMapRef}
        accessibilityLabel={label}
        provider={provider}
        initialRegion={toNativeRegion(initialRegion)}
        userInterfaceStyle={colorScheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(nativeRegion) => onRegionChange?.(toMapRegion(nativeRegion))}
        onPress={handlePress}
        onPoiClick={handlePress}
        style={StyleSheet.absoluteFill}
      >
        {circle && (
          <Circle
            center={toCoordinate(circle)}
            radius={circle.radiusKm * 1000}
            strokeColor={colors.primary}
            fillColor={colors.primary + CIRCLE_FILL_ALPHA}
          />
        )}
        {markers.map((marker, index) => (
          <RasterizedMarker key={`${colorScheme}:${marker.key}`} marker={marker} zIndex={index} />
        ))}
      </NativeMapView>
    </View>
  );
};

/** @type {MapService} Google's map crashes the app if it is rendered without a key. */
export const map = {
  isAvailable: isRunningInExpoGo() || Boolean(Constants.expoConfig?.extra?.hasMapKey[Platform.OS]),
  MapView,
};

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
