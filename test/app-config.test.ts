import { execFileSync } from 'node:child_process';

import { LANGUAGES } from '@/domain/languages';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  })
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

type ManifestElement = { $: Record<string, string> };

function listAndroidPermissions({ isBlocked }: { isBlocked: boolean }) {
  const elements: ManifestElement[] = manifest['uses-permission'];
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'] ?? '')
    .sort();
}

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    expect(listAndroidPermissions({ isBlocked: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the microphone, overlay, storage and push permissions of its libraries', () => {
    expect(listAndroidPermissions({ isBlocked: true })).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('opts out of system backup and device transfer', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

describe('iOS', () => {
  test('has usage descriptions for the camera and photos only', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('has no entitlement and no background mode', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('lists every app language', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual([...LANGUAGES].sort());
  });

  test('has permission texts for every app language', () => {
    const texts = {
      NSCameraUsageDescription: expect.stringMatching(/\S/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/\S/),
    };

    expect(config.locales).toEqual(
      Object.fromEntries(LANGUAGES.map((tag) => [tag, { ios: texts }]))
    );
  });
});
