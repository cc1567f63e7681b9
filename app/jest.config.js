// Runs every test twice: as the iOS app and as the Android app.
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
];

const project = ({ watchPlugins: _onlyValidAtTheTop, ...preset }) => ({
  ...preset,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/device.js'],
  transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${SHIPPED_UNCOMPILED.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The Node build of axios makes real requests, where the preset's fetch and XHR are stubs.
  moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
});

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  testTimeout: 120_000,
  // RTK Query keeps a minute's timer for each query that a closed screen leaves in its cache.
  forceExit: true,
};
