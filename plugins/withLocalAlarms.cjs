// Native settings that app.json cannot express. Listed first there, because mods run last to first.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const SCHEDULE_EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';

function editManifest(config) {
  const { manifest } = config.modResults;
  // Android 12 needs this for exact alarms. USE_EXACT_ALARM takes over from Android 13.
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(
      permission => permission.$['android:name'] !== SCHEDULE_EXACT_ALARM
    ),
    { $: { 'android:name': SCHEDULE_EXACT_ALARM, 'android:maxSdkVersion': '32' } }
  ];
  // Some rosters are served only over http.
  AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$['android:usesCleartextTraffic'] =
    'true';
  return config;
}

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

module.exports = config =>
  withEntitlementsPlist(withAndroidManifest(config, editManifest), removePushEntitlement);
