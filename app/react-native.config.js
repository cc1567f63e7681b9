// Leaves native code out of the builds that have no use for it.
const firebaseFiles = require('./firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    // iOS lets no app hold a connection in the background.
    'react-native-background-actions': { platforms: { ios: null } },
    // Firebase could not start without its files.
    ...(!firebaseFiles && {
      '@react-native-firebase/app': UNLINKED,
      '@react-native-firebase/crashlytics': UNLINKED,
    }),
  },
};
