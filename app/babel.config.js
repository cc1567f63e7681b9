// Expo's Babel preset. Jest cannot run import(), so tests load lazy screens with require.
module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['dynamic-import-node'] } },
};
