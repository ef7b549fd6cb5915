import { APP_SCHEME, PALETTES } from '@chalklane/common/brand';

const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;

const APPLICATION_ID = 'app.chalklane';

// Prebuild throws if Firebase's plugins are listed without the platform's Google services file.
const firebasePlugins =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST
    ? [
        // Firebase's Swift packages refuse static linkage, so CocoaPods installs it instead.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        [
          'expo-build-properties',
          { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
      ]
    : [];

// Expo's template and libraries declare these. The system's pickers need no storage permission.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
];

// Asset paths start at the parent directory so that they resolve from every workspace.
export default {
  name: 'Chalklane',
  slug: 'chalklane',
  version: '1.1.0',
  scheme: APP_SCHEME,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../frontend/assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: '../frontend/assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.board,
    },
  },
  extra: {
    hasFirebase: {
      android: Boolean(GOOGLE_SERVICES_JSON),
      ios: Boolean(GOOGLE_SERVICE_INFO_PLIST),
    },
    hasMapKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: '../frontend/assets/adaptive-icon.png',
        imageWidth: 220,
        backgroundColor: PALETTES.light.board,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Chalklane uses your location to find classes near you and to place your listing.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Chalklane uses the photos that you choose for your profile and listings.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
    '@chalklane/frontend/plugins/withLeftToRightLayout.cjs',
    '@chalklane/frontend/plugins/withStorageLimit.cjs',
    ...firebasePlugins,
  ],
};
