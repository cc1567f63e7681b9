// A config plugin that gives "Stay connected" its type of foreground service, without which Android 14
// throws. The type dataSync would be stopped after six hours a day.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value':
          'Holds a connection to the self-hosted server, which uses no push service, to alert a dealer to new cars and won deals.',
      },
    },
  ],
};

module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const others = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== SERVICE.$['android:name'],
    );
    application.service = [...others, SERVICE];
    return manifest;
  });
