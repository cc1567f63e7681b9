// Where Firebase's two files are. Crashlytics is built in only when both are there.
const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const givenJson = process.env.GOOGLE_SERVICES_JSON;
const givenPlist = process.env.GOOGLE_SERVICES_PLIST;

const files = {
  android: resolve(__dirname, givenJson || 'google-services.json'),
  ios: resolve(__dirname, givenPlist || 'GoogleService-Info.plist'),
};

const missing = Object.values(files).filter((file) => !existsSync(file));
const isWanted = missing.length < 2 || givenJson || givenPlist;

// Building on without it would quietly ship an app that reports no crashes.
if (isWanted && missing.length > 0) {
  throw new Error(`Crashlytics needs both of Firebase's files. Missing: ${missing.join(', ')}`);
}

module.exports = isWanted ? files : null;
