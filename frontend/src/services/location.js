import { MINUTE_MS, SECOND_MS } from '@chalklane/common/durations';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const RECENT_POSITION = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 200 };

/** Resolves to true if the app may read the location. `canPrompt` allows the system's dialog. */
export const checkLocationPermission = async ({ canPrompt = false } = {}) => {
  const { granted } = await (canPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  return granted;
};

/** `getCurrentPositionAsync` has no timeout of its own, and indoors it may never settle. */
const getTimedFix = (canPrompt) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: canPrompt,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** @returns {Promise<{lat: number, lng: number} | null>} null without permission or without a fix */
export const getDevicePosition = async ({ canPrompt = false } = {}) => {
  try {
    if (!(await checkLocationPermission({ canPrompt }))) return null;
    const position =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION)) ?? (await getTimedFix(canPrompt));
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  } catch {
    // expo-location rejects when the phone's location services are switched off.
    return null;
  }
};
