const { getDefaultConfig } = require('expo/metro-config');
const { assertReleaseApiUrl } = require('./scripts/releaseApiUrl.cjs');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Xcode, Gradle and `npm run bundle` all bundle through Metro, so one check covers them.
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev) {
    assertReleaseApiUrl(apiUrl);
  }
  return getTransformOptions(entryFiles, options, getDependencies);
};

// Babel inlines apiUrl, so a cached module from an earlier build can contain another server's URL.
config.cacheVersion = `${config.cacheVersion}:${apiUrl}`;

module.exports = config;
