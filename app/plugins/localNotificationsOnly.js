// A config plugin that takes back what Expo's own plugins claim on iOS and the app never uses: Apple's
// push service and background fetch. Changes run in reverse order, so it must be listed before those.
const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const withoutFetch = (config) =>
  withInfoPlist(config, (info) => {
    info.modResults.UIBackgroundModes = ['processing'];
    return info;
  });

module.exports = (config) => withoutFetch(withoutPush(config));
