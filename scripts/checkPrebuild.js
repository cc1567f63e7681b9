// Writes the native projects in a scratch copy of the app, without and with Firebase's files, and
// checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { ROOT } from './programs.js';

const NOT_COPIED = ['node_modules', 'dist', '.expo', 'android', 'ios'];
const APP_ID = 'au.dealercarbuying.app';

// Sample files: they have Firebase's shape and belong to no project.
const SAMPLE_FILES = {
  'google-services.json': JSON.stringify({
    project_info: { project_id: 'sample' },
    client: [{ client_info: { android_client_info: { package_name: APP_ID } } }],
  }),
  'GoogleService-Info.plist': `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict><key>BUNDLE_ID</key><string>${APP_ID}</string></dict></plist>`,
};

const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  GOOGLE_SERVICES_JSON: '',
  GOOGLE_SERVICES_PLIST: '',
  APP_ID: '',
  APP_BUILD_NUMBER: '42',
  EXPO_PUBLIC_API_URL: 'http://cars.example.com',
};

const lastWordOf = (name) => name.split('.').at(-1);

async function checkAndroid(app) {
  const file = join(app, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const permissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => lastWordOf($['android:name']))
      .join(' ');
  assert.equal(
    permissions(false),
    'FOREGROUND_SERVICE FOREGROUND_SERVICE_SPECIAL_USE INTERNET VIBRATE WAKE_LOCK WRITE_EXTERNAL_STORAGE',
  );
  assert.equal(
    permissions(true),
    'ACCESS_WIFI_STATE READ_EXTERNAL_STORAGE RECORD_AUDIO SYSTEM_ALERT_WINDOW RECEIVE',
  );

  const [{ $: application, service: services }] = manifest.application;
  assert.equal(application['android:allowBackup'], 'false');
  const [{ $: service, property }] = services;
  assert.equal(service['android:foregroundServiceType'], 'specialUse');
  assert.equal(lastWordOf(property[0].$['android:name']), 'PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
  const source = `android/src/main/java/${service['android:name'].replaceAll('.', '/')}.java`;
  assert.ok(existsSync(join(ROOT, 'node_modules/react-native-background-actions', source)), source);
  const icon = 'android/app/src/main/res/drawable-hdpi/notification_icon.png';
  assert.ok(existsSync(join(app, icon)), "the service's icon");

  const gradle = readFileSync(join(app, 'android/app/build.gradle'), 'utf8');
  assert.match(gradle, /versionCode 42\b/);
  assert.match(gradle, /release\.signingConfig = signingConfigs\.release/);
}

function checkIos(app) {
  const read = (name) => readFileSync(join(app, 'ios/DealerCarBuying', name), 'utf8');
  const info = read('Info.plist').replaceAll(/\s/g, '');
  assert.doesNotMatch(read('DealerCarBuying.entitlements'), /aps-environment/);
  assert.match(read('AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  assert.match(info, /<string>EXExpoAppSceneDelegate</);
  assert.match(info, /UIBackgroundModes<\/key><array><string>processing<\/string><\/array>/);
  assert.match(info, /CFBundleVersion<\/key><string>42</);
  // The development client's build step takes the local network out of a release.
  assert.deepEqual(info.match(/(?<=<key>NS)\w+(?=UsageDescription)/g), [
    'Camera',
    'LocalNetwork',
    'PhotoLibrary',
  ]);
}

async function checkPrebuild(scratch, withFirebase) {
  const app = join(scratch, withFirebase ? 'with' : 'without');
  const run = (program, ...words) =>
    execFileSync(join(ROOT, 'node_modules/.bin', program), words, {
      cwd: app,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  const holds = (path, text) => readFileSync(join(app, path), 'utf8').includes(text);
  const isLinked = (platform) =>
    '@react-native-firebase/crashlytics' in
    JSON.parse(
      run('expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform),
    ).dependencies;

  const leftOut = [...NOT_COPIED, ...Object.keys(SAMPLE_FILES)];
  cpSync(join(ROOT, 'app'), app, {
    recursive: true,
    filter: (path) => !leftOut.includes(basename(path)),
  });
  if (withFirebase) {
    for (const [name, text] of Object.entries(SAMPLE_FILES)) writeFileSync(join(app, name), text);
  }
  run('expo', 'prebuild', '--no-install');

  await checkAndroid(app);
  checkIos(app);
  const traces = {
    gradlePlugin: holds('android/app/build.gradle', 'com.google.firebase.crashlytics'),
    iosStart: holds('ios/DealerCarBuying/AppDelegate.swift', 'FirebaseApp.configure()'),
    androidLinked: isLinked('android'),
    iosLinked: isLinked('ios'),
  };
  for (const [trace, found] of Object.entries(traces)) assert.equal(found, withFirebase, trace);
  assert.ok(
    holds('android/app/src/main/res/values/styles.xml', 'AppCompat.Light'),
    'light Android',
  );
  assert.ok(holds('ios/DealerCarBuying/Info.plist', '<string>Light</string>'), 'light iOS');
  if (withFirebase) {
    rmSync(join(app, 'google-services.json'));
    assert.throws(() => run('expo', 'prebuild', '--no-install'), /Missing: .*google-services.json/);
  } else {
    const refusal = /needs EXPO_PUBLIC_API_URL to be the https address/;
    // As Gradle bundles a release.
    const words = 'export:embed --platform android --dev false --entry-file index.js'.split(' ');
    assert.throws(() => run('expo', ...words, '--bundle-output', join(app, 'bundle.js')), refusal);
    // `expo run` bundles in its own process, and cannot get that far without a phone.
    const inProcess = `require('./metro.config').transformer.getTransformOptions([], { dev: false, platform: 'ios' })`;
    const options = { cwd: app, env, stdio: 'pipe' };
    assert.throws(
      () => execFileSync('node', ['-e', inProcess, 'expo', 'run:ios'], options),
      refusal,
    );
  }
  console.log(`Prebuild ${withFirebase ? 'with' : 'without'} Firebase's files: passed`);
}

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
try {
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  await checkPrebuild(scratch, false);
  await checkPrebuild(scratch, true);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
