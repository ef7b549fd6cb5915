import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} recordError
 */

// Creating the instance installs the handler for uncaught errors. A build without the Google
// services files has no Firebase app, and drops its reports.
const crashlytics = getApps().length > 0 ? getCrashlytics() : null;

export const crashReporter = {
  recordError(error) {
    if (crashlytics) recordError(crashlytics, error);
  },
};
