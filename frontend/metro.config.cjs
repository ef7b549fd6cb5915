const { getDefaultConfig } = require('expo/metro-config');

// The address is inlined into the bundle, and an app without a valid one is offline for good.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!/^https?:\/\/.*[^/]$/.test(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the API's URL without a trailing slash, but is ${apiUrl}.`,
  );
}

const config = getDefaultConfig(__dirname);
// Metro's cache key ignores inlined variables, so a build could keep the previous build's address.
config.cacheVersion = apiUrl;

module.exports = config;
