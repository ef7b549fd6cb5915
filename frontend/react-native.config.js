// Firebase's pods fail to install and to build without a Google services file. `null` unlinks them.
const firebaseLinking = {
  platforms: {
    ...(!process.env.GOOGLE_SERVICES_JSON && { android: null }),
    ...(!process.env.GOOGLE_SERVICE_INFO_PLIST && { ios: null }),
  },
};

export default {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
