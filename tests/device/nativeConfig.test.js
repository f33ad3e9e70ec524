import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

let ios;
let manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
    }
  );
  const { modResults } = JSON.parse(output)._internal;
  ios = modResults.ios;
  manifest = modResults.android.manifest.manifest;
});

const permissions = isRemoved =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(
      ({ $ }) =>
        $['android:name'].split('.').at(-1) +
        (!isRemoved && $['android:maxSdkVersion'] ? ` to ${$['android:maxSdkVersion']}` : '')
    )
    .sort();

test('Android asks for these permissions and no others', () => {
  expect(permissions(false)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM to 32',
    'USE_EXACT_ALARM',
    'VIBRATE'
  ]);
});

test('Android removes the permissions that libraries would merge in', () => {
  expect(permissions(true)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'AD_ID',
    'BIND_GET_INSTALL_REFERRER_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE'
  ]);
});

test('nothing is backed up, and http addresses work', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': 'true'
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test('iOS has these entitlements, and no push', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': ['group.app.flightcrewalarm']
  });
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
  // The development client adds this one, and strips it from release builds.
  expect(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription'
  ]);
});

test("the alarm sound is just under iOS's 30 seconds", () => {
  const wav = readFileSync('assets/sounds/show_up.wav');
  expect((wav.length - 44) / wav.readUInt32LE(28)).toBe(29);
});
