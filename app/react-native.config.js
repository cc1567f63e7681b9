// Leaves Firebase's native code out of a build that lacks its files, where it could not start.
const firebaseFiles = require('./firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
