// Stands in for the phone's native parts. Each test starts on a connected phone with empty storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { installLifecycle, setAppState } from './lifecycle';
import { sendOverNetwork, setNetwork } from './network';
import { resetSecureStore } from './secureStore';
import { resetTray } from './tray';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () => ({
  ...require('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener: require('./network').addNetworkListener,
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => require('./secureStore').expoSecureStore);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

jest.mock('expo/fetch', () => require('./streamingFetch'));
jest.mock('expo-notifications', () => require('./tray').expoNotifications);
jest.mock('expo-task-manager', () => ({ defineTask: require('./lifecycle').defineTask }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('../../src/config/serverUrl', () => require('./serverAddress').address);

// Hermes's Intl differs between phones, so the app must run without any.
delete global.Intl;
// Node has these, and Hermes does not or may not.
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

installLifecycle();

axios.defaults.adapter = sendOverNetwork;
axios.defaults.proxy = false;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  setAppState('active');
  resetTray();
  setNetwork({ isConnected: true, isInternetReachable: null });
  resetSecureStore();
  await AsyncStorage.clear();
});
