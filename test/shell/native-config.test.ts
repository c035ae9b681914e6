import { existsSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { ROOT, runExpo } from '../../dev/server/expo';

const readConfig = (type: string, env: Record<string, string>) =>
  runExpo('app', ['config', '--type', type, '--json'], { env: { TIDECALL_BUILD: '', ...env } });

let config, infoPlist, manifest;
beforeAll(async () => {
  const { stdout } = await readConfig('introspect', {
    TIDECALL_API_URL: ' https://tidecall.example/ ',
    TIDECALL_BUILD_NUMBER: ' 1010003 ',
    TIDECALL_APP_ID: 'org.example.tidecall',
  });
  config = JSON.parse(stdout);
  ({ infoPlist } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

test('the build takes its identifier and its server from the environment', () => {
  expect([config.ios.bundleIdentifier, manifest.$.package]).toEqual(
    Array(2).fill('org.example.tidecall'),
  );
  expect(config.extra.apiUrl).toBe('https://tidecall.example');
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('every icon and font that it names is there', () => {
  const { _internal, ...publicConfig } = config;
  const files = JSON.stringify(publicConfig).match(/(?<=")\.[^"]+\.(png|ttf)/g);
  expect(files.length).toBeGreaterThan(8);
  expect(files.filter((file) => !existsSync(path.join(ROOT, 'app', file)))).toEqual([]);
});

test('iOS explains camera, photos, location in use and linked motion code, in three languages', () => {
  const permissionNames = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(permissionNames.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of permissionNames) {
    const texts = ['en', 'zh-Hant', 'zh-Hans'].map((language) => config.locales[language].ios[key]);
    expect(new Set(texts.filter(Boolean)).size).toBe(3);
  }
  expect(infoPlist.UIBackgroundModes).not.toContain('location');
});

test('Android asks for no microphone, overlay, photo library or background location', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(permissionNames).toContain('android.permission.ACCESS_FINE_LOCATION');
  expect(permissionNames).toContain('android.permission.WAKE_LOCK');
  expect(
    permissionNames.filter((name) => /AUDIO|READ_MEDIA|ALERT_WINDOW|BACKGROUND/.test(name)),
  ).toEqual([]);
});

test('the storage permissions end at Android 12', () => {
  const limits = manifest['uses-permission']
    .filter(({ $ }) => $['android:name'].endsWith('EXTERNAL_STORAGE'))
    .map(({ $ }) => $['android:maxSdkVersion']);
  expect(limits).toEqual(['32', '32']);
});

test('both platforms take TIDECALL_BUILD_NUMBER', () => {
  expect([infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['1010003', 1010003]);
});

test('the default build number encodes the version', async () => {
  const { stdout } = await readConfig('public', { TIDECALL_API_URL: 'https://tidecall.example' });
  const { version, ios, android } = JSON.parse(stdout);
  const expected = `${version.replace(/\.(\d+)/g, (_, part) => part.padStart(2, '0'))}00`;
  expect([ios.buildNumber, android.versionCode]).toEqual([expected, Number(expected)]);
});

test('a build number that is not an integer is refused', () =>
  expect(
    readConfig('public', {
      TIDECALL_API_URL: 'https://tidecall.example',
      TIDECALL_BUILD_NUMBER: '1.1',
    }),
  ).rejects.toThrow('TIDECALL_BUILD_NUMBER must be an integer'));

test('iOS has a scene manifest', () => {
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
});

test("Android's background service is a short service", () => {
  expect(manifest.application[0].service).toContainEqual({
    $: {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'shortService',
    },
  });
});

test.each(['', 'http://tidecall.example'])('a release refuses the API address "%s"', (apiUrl) =>
  expect(readConfig('public', { TIDECALL_API_URL: apiUrl })).rejects.toThrow(
    'Set TIDECALL_API_URL to the https address',
  ),
);
