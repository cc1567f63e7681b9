// A config plugin that signs Android's release builds with the operator's key. Expo's template would
// use the debug key that every project shares. Gradle reads the variables, so no file holds a password.
const { withAppBuildGradle } = require('expo/config-plugins');

const SIGNING = `
android {
    signingConfigs {
        release {
            storeFile file(System.getenv('ANDROID_KEYSTORE') ?: 'ANDROID_KEYSTORE-is-not-set')
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
