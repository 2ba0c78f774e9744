import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { tint } from '@/constants/theme';

type Permission = { $: Record<string, string | undefined> };

const run = (bin: string, ...args: string[]) =>
  JSON.parse(
    execFileSync(process.execPath, [require.resolve(bin), ...args, '--json'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  );

const config = run('expo/bin/cli', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = (pattern: RegExp) =>
  ([...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']] as Permission[])
    .map(({ $ }) => $)
    .filter((permission) => pattern.test(permission['android:name'] ?? ''));

test('the microphone is never asked for', () => {
  expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  expect(permissions(/RECORD_AUDIO/).map((permission) => permission['tools:node'])).toEqual(['remove']);
});

test('location is not asked for on iOS, nor on Android 12 and later', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.startsWith('NSLocation'))).toEqual([]);
  expect(permissions(/LOCATION/).map((permission) => permission['android:maxSdkVersion'])).toEqual([
    '30',
    '30',
  ]);
  expect(permissions(/BLUETOOTH_SCAN/)[0]['android:usesPermissionFlags']).toBe('neverForLocation');
});

test('each permission says what it is for', () => {
  expect(ios.infoPlist).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('site'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('projects'),
    NSBluetoothAlwaysUsageDescription: expect.stringContaining('laser'),
  });
});

test('Android’s storage cap is raised, and iOS backs the library up', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('the app has its identifiers, runs on tablets, and starts in the theme’s colours', () => {
  expect(config).toMatchObject({
    backgroundColor: tint.page,
    ios: { bundleIdentifier: 'com.stonemeasuringcad.app', supportsTablet: true },
    android: { package: 'com.stonemeasuringcad.app', adaptiveIcon: { backgroundColor: tint.ink } },
  });
  expect(android.colors.resources.color).toContainEqual({
    $: { name: 'splashscreen_background' },
    _: tint.page,
  });
});

test('Android does not restart the app when a meter connects as a keyboard', () => {
  const changes = manifest.application[0].activity[0].$['android:configChanges'].split('|');
  expect(changes).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation', 'orientation']),
  );
});

describe('patched modules', () => {
  const source = (path: string, module = 'expo-image-picker') =>
    readFileSync(`node_modules/${module}/${path}`, 'utf8');

  test('printing holds its task until it ends', () => {
    expect(source('android/src/main/java/expo/modules/print/PrintModule.kt', 'expo-print')).toMatch(
      /renderTasks\.add\(renderTask\)[^]*finally \{\s*renderTasks\.remove\(renderTask\)/,
    );
  });

  test('the image picker has its two fixes', () => {
    expect(source('ios/MediaHandler.swift')).toContain('contains(.livePhotos) && itemProvider.canLoadObject');
    expect(source('android/src/main/java/expo/modules/imagepicker/contracts/CameraContract.kt')).toContain(
      'FLAG_GRANT_WRITE_URI_PERMISSION',
    );
  });

  // They ship precompiled, which would leave the patches out. The setting is expo.autolinking in package.json.
  test.each(['android', 'apple'])('are built from source for %s', (platform) => {
    const { configuration } = run('expo/bin/autolinking', 'resolve', '--platform', platform);
    expect(configuration?.buildFromSource).toEqual(['expo-image-picker', 'expo-print']);
  });
});
