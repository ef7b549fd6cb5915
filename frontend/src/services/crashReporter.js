import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} recordError
 */

/** @returns {CrashReporter} one that drops its reports, in a build without a Google services file */
export const createCrashReporter = () => {
  if (!Constants.expoConfig?.extra?.hasFirebase[Platform.OS]) return { recordError: () => {} };

  // Required here because the package needs its native module, which such a build does not link.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  // Creating the instance installs the handler for uncaught errors.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
};
