// Expo's settings for the iOS, Android and web builds.
const firebaseFiles = require('./firebaseFiles');
const { version } = require('./package.json');
const { appId, appleTeamId, readBuildNumber } = require('./releaseSettings');

const BRAND_RED = '#DC2626';

// Firebase needs static frameworks on iOS, and those need it from CocoaPods, not Swift packages.
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const FIREBASE_BUILD = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

// Libraries ask for these. WRITE_EXTERNAL_STORAGE stays, since the camera needs it up to Android 9.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

module.exports = {
  name: 'Dealer Car Buying',
  slug: 'dealer-car-buying',
  scheme: 'dealercarbuying',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(readBuildNumber()),
    appleTeamId,
    config: { usesNonExemptEncryption: false },
    supportsTablet: true,
    userInterfaceStyle: 'light',
    googleServicesFile: firebaseFiles?.ios,
  },
  android: {
    package: appId,
    versionCode: readBuildNumber(),
    // For "Stay connected".
    permissions: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE', 'WAKE_LOCK'],
    blockedPermissions: UNUSED_PERMISSIONS,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_RED },
    // The cache can hold a seller's phone number, which must not reach a cloud backup.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-AU', themeColor: BRAND_RED },
  experiments: { baseUrl: '/app' },
  plugins: [
    './plugins/localNotificationsOnly',
    // Built with the iOS 27 SDK, an app that does not use scenes is stopped at launch.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebaseFiles && FIREBASE_BUILD) } },
    ],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
    './plugins/lightTheme',
    './plugins/releaseSigning',
    './plugins/stayConnectedService',
    'expo-background-task',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_RED }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_RED },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Staff use the camera to photograph a car for its listing.',
        photosPermission: 'Staff choose photos of a car for its listing.',
        microphonePermission: false,
      },
    ],
  ],
};
