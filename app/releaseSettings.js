// What the operator gives a phone build, through the environment.
const { env } = process;

// The most that Google Play takes.
const MAX_BUILD_NUMBER = 2_100_000_000;

function readBuildNumber() {
  const number = Number(env.APP_BUILD_NUMBER || 1);
  if (Number.isInteger(number) && number >= 1 && number <= MAX_BUILD_NUMBER) return number;
  throw new Error(`APP_BUILD_NUMBER must be a whole number from 1 to ${MAX_BUILD_NUMBER}`);
}

/** Both systems refuse plain http in a release, so such a build could never reach its server. */
function requireHttpsAddress() {
  if (/^https:\/\/[^/?#\s]+\/*$/i.test(env.EXPO_PUBLIC_API_URL ?? '')) return;
  throw new Error(
    'A release build needs EXPO_PUBLIC_API_URL to be the https address of the server, such as https://cars.example.com',
  );
}

module.exports = {
  appId: env.APP_ID || 'au.dealercarbuying.app',
  appleTeamId: env.APPLE_TEAM_ID || undefined,
  readBuildNumber,
  requireHttpsAddress,
};
