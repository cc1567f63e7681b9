// Writes the native projects in a scratch copy of the app, without and with Firebase's files.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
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
};

function checkPrebuild(scratch, withFirebase) {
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
  }
  console.log(`Prebuild ${withFirebase ? 'with' : 'without'} Firebase's files: passed`);
}

const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
try {
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
  checkPrebuild(scratch, false);
  checkPrebuild(scratch, true);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
