// Expo's Metro settings, which also find the rules workspace.
const { getDefaultConfig } = require('expo/metro-config');
const { requireHttpsAddress } = require('./releaseSettings');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Gradle, Xcode and `expo run` each bundle a release in their own way. Only these make no installer.
const isOnlyABundle = ['export', 'start'].includes(process.argv[2]);

config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
  if (!options.dev && options.platform !== 'web' && !isOnlyABundle) requireHttpsAddress();
  return getTransformOptions(entryFiles, options, ...rest);
};

// The address is written into a cached module, and under CI Expo keeps the cache between releases.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
