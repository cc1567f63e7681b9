// Expo's settings for the iOS, Android and web builds.
const firebaseFiles = require('./firebaseFiles');
const { version } = require('./package.json');

const BRAND_RED = '#DC2626';
const APP_ID = 'au.dealercarbuying.app';

// Firebase needs static frameworks on iOS, and those need it from CocoaPods, not Swift packages.
const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

module.exports = {
  name: 'Dealer Car Buying',
  slug: 'dealer-car-buying',
  scheme: 'dealercarbuying',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    googleServicesFile: firebaseFiles?.ios,
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_RED },
    // The cache can hold a seller's phone number, which must not reach a cloud backup.
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-AU', themeColor: BRAND_RED },
  experiments: { baseUrl: '/app' },
  plugins: [
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
    './lightTheme',
    'expo-background-task',
    'expo-image',
    'expo-secure-store',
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
