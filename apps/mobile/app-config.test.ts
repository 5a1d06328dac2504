import { execFileSync } from 'node:child_process';
import path from 'node:path';

// The configuration after every plugin has run, as the native projects receive it.
const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    cwd: path.dirname(require.resolve('./package.json')),
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://stories.example.test',
    },
  },
);
const config = JSON.parse(output);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('explains the iOS permissions that the app, its share sheet and its libraries need, in both languages', () => {
  const usageKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(infoPlist).toMatchObject(config.locales.en.ios);
  expect(Object.keys(config.locales.es.ios)).toEqual(usageKeys);
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('adopts the scene life cycle that iOS 27 requires', () => {
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
});

test('requests only the Android permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BILLING',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
  ]);
});

test("turns Android's cloud backup off, whatever a library's manifest declares", () => {
  expect(manifest.$).toHaveProperty(['xmlns:tools']);
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'tools:replace': 'android:allowBackup',
  });
});

test("opens the server's invite links", () => {
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];
  const verifiedFilter = intentFilters.find(({ $ }) => $?.['android:autoVerify'] === 'true');

  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:stories.example.test',
  ]);
  expect(verifiedFilter.data[0].$).toEqual({
    'android:scheme': 'https',
    'android:host': 'stories.example.test',
    'android:pathPrefix': '/join/',
  });
});
