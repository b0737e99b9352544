const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit has no switch for its usage reports. The library that uploads them finds its destination through this entry.
const REPORT_DESTINATIONS = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Keeps the Google libraries inside the scanner and expo-notifications from calling Google on Android. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
    );
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== REPORT_DESTINATIONS),
      { $: { 'android:name': REPORT_DESTINATIONS, 'tools:node': 'remove' } },
    ];
    return mod;
  });
