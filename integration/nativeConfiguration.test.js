import { execSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../dev/stack/paths';

let infoPlist;
let manifest;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

test('iOS asks for location only while the app is in use', () => {
  expect(
    Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key.includes('Location'),
    ),
  ).toEqual(['NSLocationWhenInUseUsageDescription']);
});

test('iOS has no background mode', () => {
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android has foreground location permissions only', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.filter((name) => name.includes('LOCATION')).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
});

test('Android keeps the database out of backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('neither platform mirrors the English screens on a right-to-left phone', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test.each(['', 'http://192.168.1.20:8000'])('a release build refuses the address "%s"', (url) => {
  const { stderr } = spawnSync(process.execPath, ['metro.config.js'], {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url },
    encoding: 'utf8',
  });

  expect(stderr).toContain(`must be an https:// URL in a release build, not "${url}"`);
});
