import { execFile } from 'node:child_process';
import { cp, glob, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, test } from 'vitest';

// A feature that needs a permission adds it here, with the reason.
const ANDROID_PERMISSIONS = {
  'android.permission.INTERNET': 'weather data and shares',
  'android.permission.ACCESS_NETWORK_STATE': 'the offline banner',
  'android.permission.ACCESS_COARSE_LOCATION': 'the nearest radar',
  'android.permission.ACCESS_FINE_LOCATION': 'the position on the map',
  'android.permission.VIBRATE': 'haptic feedback',
  'android.permission.POST_NOTIFICATIONS': 'warning notifications',
  'android.permission.CAMERA': 'the AR view',
  'com.android.vending.BILLING': 'subscriptions',
};
const IOS_USAGE_DESCRIPTIONS = {
  NSLocationWhenInUseUsageDescription: 'the nearest radar and the position on the map',
  NSCameraUsageDescription: 'the AR view',
  NSPhotoLibraryAddUsageDescription: 'Save Image and Save Video in the system share sheet',
  NSLocalNetworkUsageDescription: 'expo-dev-client, whose build phase removes it from releases',
};

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const SERVER_HOST = 'radar.invalid';
const APP_PATH = 'apps/mobile';
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** Prebuild rewrites package.json, so it runs on a copy of the app. */
let copyDirectory: string;
let projectDirectory: string;

async function runCommand(command: string, args: string[]) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
    EXPO_PUBLIC_SERVER_URL: `https://${SERVER_HOST}`,
  };
  const commandPath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', command);
  return (await promisify(execFile)(commandPath, args, { cwd: projectDirectory, env })).stdout;
}

beforeAll(async () => {
  copyDirectory = await mkdtemp(path.join(tmpdir(), 'prebuild-'));
  projectDirectory = path.join(copyDirectory, APP_PATH);
  await cp(path.join(ROOT_DIRECTORY, APP_PATH), projectDirectory, { recursive: true });
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  await runCommand('expo', ['prebuild', '--no-install', '--clean']);
});
afterAll(() => rm(copyDirectory, { recursive: true }));

async function readPermissions(manifestPath: string) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

const readAppManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app', MANIFEST_PATH),
  );

const readAppPermissions = () =>
  readPermissions(path.join(projectDirectory, 'android/app', MANIFEST_PATH));

/** Gradle merges these into the app's manifest. */
async function readLibraryPermissions() {
  const runAutolinking = async (command: string) =>
    JSON.parse(
      await runCommand('expo-modules-autolinking', [command, '--platform', 'android', '--json']),
    );
  const libraries = [
    ...Object.values(await runAutolinking('search')),
    ...Object.values((await runAutolinking('react-native-config')).dependencies),
  ];
  const patterns = libraries.map((library) =>
    path.join(library.path ?? library.root, 'android', MANIFEST_PATH),
  );
  const permissions = [];
  for await (const manifestPath of glob(patterns)) {
    // Expo's reader rejects an empty manifest.
    if ((await readFile(manifestPath, 'utf8')).includes('uses-permission')) {
      permissions.push(...(await readPermissions(manifestPath)));
    }
  }
  return permissions;
}

async function readPlist(fileName: string) {
  return plist.parse(
    await readFile(path.join(projectDirectory, 'ios/TornadoRadar', fileName), 'utf8'),
  );
}

test('Android asks for exactly the permissions that the app uses', async () => {
  const permissions = [...(await readAppPermissions()), ...(await readLibraryPermissions())];
  const names = new Set(permissions.map(({ name }) => name));
  for (const { name, isBlocked } of permissions) if (isBlocked) names.delete(name);
  expect([...names].sort()).toEqual(Object.keys(ANDROID_PERMISSIONS).sort());
});

test('Android blocks the advertising id, whichever library asks for it', async () => {
  expect(await readAppPermissions()).toContainEqual({
    name: 'com.google.android.gms.permission.AD_ID',
    isBlocked: true,
  });
});

test('Android declares ARCore as optional', async () => {
  const manifest = await readAppManifest();
  expect(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.ar.core'),
  ).toBe('optional');
});

test.each(['android.hardware.camera', 'android.hardware.camera.autofocus'])(
  'Android declares %s as optional',
  async (name) => {
    const { manifest } = await readAppManifest();
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': name, 'android:required': 'false' },
    });
  },
);

test('iOS asks for exactly the permissions that the app uses', async () => {
  const keys = Object.keys(await readPlist('Info.plist')).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(keys.sort()).toEqual(Object.keys(IOS_USAGE_DESCRIPTIONS).sort());
});

test('Android opens the server’s share links', async () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAppManifest());
  const filter = activity['intent-filter'].find((entry) => entry.$?.['android:autoVerify']);
  expect(filter.data[0].$).toMatchObject({
    'android:scheme': 'https',
    'android:host': SERVER_HOST,
  });
});

test('iOS opens the server’s share links', async () => {
  const entitlements = await readPlist('TornadoRadar.entitlements');
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    `applinks:${SERVER_HOST}`,
  ]);
});

test('the iOS privacy manifest declares no tracking', async () => {
  const manifest = await readPlist('PrivacyInfo.xcprivacy');
  expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  expect(
    manifest.NSPrivacyCollectedDataTypes.filter((type) => type.NSPrivacyCollectedDataTypeTracking),
  ).toEqual([]);
});

test('the iOS privacy manifest links only account data to the user', async () => {
  const { NSPrivacyCollectedDataTypes: dataTypes } = await readPlist('PrivacyInfo.xcprivacy');
  const linkedTypes = dataTypes.filter((type) => type.NSPrivacyCollectedDataTypeLinked);
  expect(linkedTypes.map((type) => type.NSPrivacyCollectedDataType)).toEqual([
    'NSPrivacyCollectedDataTypeEmailAddress',
    'NSPrivacyCollectedDataTypeUserID',
    'NSPrivacyCollectedDataTypePurchaseHistory',
  ]);
});
