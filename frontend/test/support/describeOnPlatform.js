import { Platform } from 'react-native';

/** Defines tests under the preset of `platform` only. */
export const describeOnPlatform = (platform, defineTests) => {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
};
