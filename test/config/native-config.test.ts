import { execFileSync } from 'node:child_process';

import { ROOT_DIRECTORY } from '@/scripts/root-directory';

interface XmlElement {
  $: Record<string, string>;
}

// Introspection runs every config plugin, including those that Expo applies without being asked.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = config._internal.modResults;
const usageDescriptionKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

test('iOS declares only the camera, contacts and adding a photo', () => {
  expect(usageDescriptionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test.each(usageDescriptionKeys)('%s has the app’s own text in both languages', (key) => {
  expect(ios.infoPlist[key]).toMatch(/^Hoopoe /);
  expect(config.locales.fa.ios[key]).toContain('هدهد');
});

test('iOS needs no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('Android requests only the camera, reading contacts, the network and vibration', () => {
  const permissions: XmlElement[] = android.manifest.manifest['uses-permission'];
  const requestedNames = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(requestedNames.sort()).toEqual(['CAMERA', 'INTERNET', 'READ_CONTACTS', 'VIBRATE']);
});

test('React Native does not mirror the layout by the device’s language', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
    _: 'false',
  });
});

test('Android views accept the direction that the app sets', () => {
  expect(android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('true');
});
