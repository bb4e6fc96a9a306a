import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const AUTOLINKING_COMMAND = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo-modules-autolinking');
const ENTRY_DIRECTORIES = ['apps/mobile', 'dev/app'];
const MODULES_DIRECTORY = 'apps/mobile/modules';

/** Runs an autolinking command as the native builds do, and returns each entry's result. */
function runAutolinking(rootDirectory: string, command: string, platform: string) {
  return Promise.all(
    ENTRY_DIRECTORIES.map(async (entryDirectory) => {
      const { stdout } = await promisify(execFile)(
        AUTOLINKING_COMMAND,
        [command, '--platform', platform, '--json'],
        { cwd: path.join(rootDirectory, entryDirectory) },
      );
      return JSON.parse(stdout);
    }),
  );
}

/** A copy of both entries' manifests with one new local module, which leaves the source untouched. */
let copyDirectory: string;

beforeAll(async () => {
  copyDirectory = await mkdtemp(path.join(tmpdir(), 'autolinking-'));
  for (const entryDirectory of ENTRY_DIRECTORIES) {
    const manifestPath = path.join(entryDirectory, 'package.json');
    await cp(path.join(ROOT_DIRECTORY, manifestPath), path.join(copyDirectory, manifestPath));
  }
  const moduleDirectory = path.join(copyDirectory, MODULES_DIRECTORY, 'new-module');
  await mkdir(moduleDirectory, { recursive: true });
  await writeFile(
    path.join(moduleDirectory, 'expo-module.config.json'),
    JSON.stringify({ platforms: ['apple', 'android'] }),
  );
});

afterAll(() => rm(copyDirectory, { recursive: true }));

describe.each(['ios', 'android'])('on %s', (platform) => {
  test("both entries link the same Expo modules, including the app's local ones", async () => {
    const localModuleNames = await readdir(path.join(ROOT_DIRECTORY, MODULES_DIRECTORY)).catch(
      () => [],
    );
    const results = await runAutolinking(ROOT_DIRECTORY, 'search', platform);
    const [appModuleNames, devModuleNames] = results.map((modules) => Object.keys(modules).sort());

    expect(appModuleNames).toEqual(
      expect.arrayContaining([
        'expo-dev-client',
        'expo-location',
        'expo-sqlite',
        ...localModuleNames,
      ]),
    );
    expect(devModuleNames).toEqual(appModuleNames);
  });

  test('both entries link the same React Native libraries', async () => {
    const results = await runAutolinking(ROOT_DIRECTORY, 'react-native-config', platform);
    const [appLibraryNames, devLibraryNames] = results.map(({ dependencies }) =>
      Object.keys(dependencies).sort(),
    );

    expect(appLibraryNames).toEqual(
      expect.arrayContaining(['@shopify/react-native-skia', 'react-native-reanimated']),
    );
    expect(devLibraryNames).toEqual(appLibraryNames);
  });

  test('both entries find a newly added local module', async () => {
    const [appModules, devModules] = await runAutolinking(copyDirectory, 'search', platform);
    expect(appModules).toHaveProperty('new-module');
    expect(devModules).toHaveProperty('new-module');
  });
});

test.each([
  ['apple', 'ArTrackingModule'],
  ['android', 'com.tornadoradar.artracking.ArTrackingModule'],
])('both entries register the AR module class on %s', async (platform, className) => {
  for (const { modules } of await runAutolinking(ROOT_DIRECTORY, 'resolve', platform)) {
    const arModule = modules.find(({ packageName }) => packageName === 'ar-tracking');
    expect(JSON.stringify(arModule)).toContain(`"${className}"`);
  }
});
