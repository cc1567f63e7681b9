// Expo's Babel preset, for the bundles and for Jest.
module.exports = { presets: ['babel-preset-expo'] };
