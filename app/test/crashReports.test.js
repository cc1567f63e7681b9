// Crash reports through Firebase's own JavaScript, down to a stand-in for its native modules.
import { render, screen, waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import App from '../App';
import { reportCrash, startCrashReports } from '../src/services/crashReports';
import { launchAs } from './support/dealer';
import { startServer } from './support/server';
import { press } from './support/steps';

const PERSONAL = 'No deal for Sam Sample\n    at 0491 570 006, sam@example.com';

let mockCrashing = false;
jest.mock('../src/components/display/Logo', () => () => {
  if (mockCrashing) throw new TypeError('No deal for Sam Sample');
  return null;
});

const crashlytics = {
  getConstants: () => ({
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  }),
  setAttribute: async () => {},
  setUserId: jest.fn(async () => {}),
  recordErrorPromise: jest.fn(async () => {}),
};

const NATIVE_MODULES = {
  NativeRNFBTurboCrashlytics: crashlytics,
  NativeRNFBTurboApp: {
    getConstants: () => ({
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
    }),
    addListener() {},
    removeListeners() {},
  },
};

const phonesOwnHandler = jest.fn();
const trackRejections = jest.fn();
let server;

beforeAll(async () => {
  server = await startServer();
});

async function expectCleanReport(message) {
  await waitFor(() => expect(crashlytics.recordErrorPromise).toHaveBeenCalledTimes(1));
  const [report] = crashlytics.recordErrorPromise.mock.calls.pop();
  expect(report.message).toBe(message);
  expect(JSON.stringify(report)).not.toMatch(/Sam\b|0491|example\.com/);
  return report;
}

test('a build without Firebase reports nothing and does not fail', async () => {
  startCrashReports();
  await reportCrash(new Error(PERSONAL));
  expect(crashlytics.recordErrorPromise).not.toHaveBeenCalled();
});

describe('a build with Firebase', () => {
  beforeAll(() => {
    for (const method of ['get', 'getEnforcing']) {
      const find = TurboModuleRegistry[method];
      jest
        .spyOn(TurboModuleRegistry, method)
        .mockImplementation((name) => NATIVE_MODULES[name] ?? find(name));
    }
    globalThis.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
    ErrorUtils.setGlobalHandler(phonesOwnHandler);
    startCrashReports();
  });

  test('records an unhandled error with its frames and without its message', async () => {
    await ErrorUtils.getGlobalHandler()(new RangeError(PERSONAL), true);
    const { frames } = await expectCleanReport('RangeError');
    expect(frames[0].file).toContain('crashReports.test.js');
    expect(phonesOwnHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
  });

  test('records an unhandled rejection of any value', async () => {
    const [[{ onUnhandled }]] = trackRejections.mock.calls;
    onUnhandled(1, { code: 'invalid', message: PERSONAL });
    await expectCleanReport('Thrown object');
  });

  test('records what the error boundary catches, and Retry starts over', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    mockCrashing = true;
    render(<App />);
    await expectCleanReport('TypeError');
    quiet.mockRestore();

    mockCrashing = false;
    await press('Retry');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('sets the member id, clears it at sign-out, and is silent when that fails', async () => {
    const dealer = await server.addDealer();
    await launchAs(dealer);
    expect(crashlytics.setUserId).toHaveBeenLastCalledWith(dealer.me.id);

    crashlytics.setUserId.mockRejectedValueOnce(new Error('Not sent'));
    await press('Settings');
    await press('Sign out');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
    expect(crashlytics.setUserId).toHaveBeenLastCalledWith('');
  });
});
