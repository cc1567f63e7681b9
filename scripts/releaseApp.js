// Makes a signed release of the phone app: npm run release-app -- android|ios <build number>
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import releaseSettings from '../app/releaseSettings.js';
import { ROOT, runProgram } from './programs.js';

const APP = path.join(ROOT, 'app');
const XCODE_NAME = 'DealerCarBuying';

const EXPORT_OPTIONS = `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict>
  <key>method</key><string>app-store-connect</string>
  <key>manageAppVersionAndBuildNumber</key><false/>
</dict></plist>
`;

async function run(folder, program, ...words) {
  const succeeded = await runProgram(program, words, { cwd: path.join(APP, folder) });
  if (!succeeded) throw new Error(`${program} failed; see the messages above.`);
}

async function buildAndroid() {
  await run('android', './gradlew', 'app:bundleRelease', 'app:assembleRelease');
  return [
    'app/android/app/build/outputs/bundle/release/app-release.aab, for Google Play',
    'app/android/app/build/outputs/apk/release/app-release.apk, to hand out yourself',
  ];
}

async function buildIos() {
  const xcodebuild = (...words) =>
    run(
      'ios',
      'xcodebuild',
      ...words,
      '-archivePath',
      'release/app.xcarchive',
      '-allowProvisioningUpdates',
    );
  await xcodebuild(
    'archive',
    ...['-workspace', `${XCODE_NAME}.xcworkspace`, '-scheme', XCODE_NAME],
    ...['-configuration', 'Release', '-destination', 'generic/platform=iOS'],
  );
  mkdirSync(path.join(APP, 'ios/release'), { recursive: true });
  writeFileSync(path.join(APP, 'ios/release/options.plist'), EXPORT_OPTIONS);
  await xcodebuild(
    '-exportArchive',
    '-exportOptionsPlist',
    'release/options.plist',
    '-exportPath',
    'release',
  );
  return [`app/ios/release/${XCODE_NAME}.ipa, for App Store Connect`];
}

const PLATFORMS = {
  android: {
    needs: ['ANDROID_KEYSTORE', 'ANDROID_KEYSTORE_PASSWORD', 'ANDROID_KEY_ALIAS'],
    build: buildAndroid,
  },
  ios: { needs: ['APPLE_TEAM_ID'], build: buildIos },
};

async function release(platform, buildNumber) {
  const { env } = process;
  if (!Object.hasOwn(PLATFORMS, platform) || !buildNumber) {
    throw new Error('Usage: npm run release-app -- android|ios <build number>');
  }
  env.APP_BUILD_NUMBER = buildNumber;
  releaseSettings.readBuildNumber();
  releaseSettings.requireHttpsAddress();
  const missing = PLATFORMS[platform].needs.filter((name) => !env[name]);
  if (missing.length) throw new Error(`Set ${missing.join(', ')}. See docs/releasing.md.`);
  // Gradle would look for a relative path in a folder of its own.
  env.ANDROID_KEYSTORE &&= path.resolve(env.ANDROID_KEYSTORE);

  await run('.', 'npx', 'expo', 'prebuild', '--clean', '--platform', platform);
  const files = await PLATFORMS[platform].build();
  console.log(`Made build ${buildNumber}:\n  ${files.join('\n  ')}`);
}

await release(...process.argv.slice(2)).catch(({ message }) => {
  console.error(message);
  process.exitCode = 1;
});
