// Expo's Metro settings, which also find the rules workspace.
const { getDefaultConfig } = require('expo/metro-config');
const { requireHttpsAddress } = require('./releaseSettings');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Gradle and Xcode bundle with this command, so no way of making a release gets past the check.
const isForAnInstaller = process.argv.includes('export:embed');

config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
  if (isForAnInstaller && !options.dev) requireHttpsAddress();
  return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
