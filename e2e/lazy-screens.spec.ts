// Reads the unminified web build, in which every component keeps its name.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { WEB_BUILD_DIRECTORY } from './support/web-build.ts';

const FEATURES_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile/src/features');
const SCREEN_NAME_PATTERN = /(?<=^export function )(\w+Screen|Storm3dView|ArView)\b/gm;

function readFiles(pattern: string) {
  return globSync(pattern).map((filePath) => ({
    fileName: path.basename(filePath),
    text: readFileSync(filePath, 'utf8'),
  }));
}

test('the start-up scripts hold no screen but Radar', () => {
  const screenNames = readFiles(`${FEATURES_DIRECTORY}/**/*.tsx`).flatMap(
    ({ text }) => text.match(SCREEN_NAME_PATTERN) ?? [],
  );
  const listScreenNames = ({ text }) =>
    screenNames.filter((name) => text.includes(`function ${name}(`));
  const html = readFileSync(`${WEB_BUILD_DIRECTORY}/index.html`, 'utf8');
  const scripts = readFiles(`${WEB_BUILD_DIRECTORY}/**/*.js`);
  // The entry imports the `app` chunk as soon as Skia has loaded.
  const startupScripts = scripts.filter(
    ({ fileName }) => html.includes(fileName) || fileName.startsWith('app-'),
  );

  expect(scripts.flatMap(listScreenNames).toSorted()).toEqual(screenNames.toSorted());
  expect(startupScripts.flatMap(listScreenNames)).toEqual(['RadarScreen']);
});
