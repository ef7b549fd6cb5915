const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, but Android would mirror its layout on a phone set to Urdu or Arabic. */
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
