import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { expect, test } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const IMPORT_PATTERN = /(?:^import (?!type )[^;]*from |new URL\()'((?:\.|@tornado\/)[^']+)'/gm;
const EXPORT_PATTERN = /^export (?:async )?(?:function\*?|const) (\w+)/gm;
const COMMENT_PATTERN = /\/\*[^]*?\*\/|\/\/.*/g;
const PARSER_NAME_PATTERN = /^(parse|decode|unpack|tokenize|inflate|unzip)[A-Z]/;
/** Elsewhere these verbs mean input and output. */
const FORMATS_PARSER_NAME_PATTERN = /^(read|open)[A-Z]/;

/** These read no input from outside, or only call a parser that has a target. */
const EXEMPT_NAMES = [
  'decodeMarkerProduct',
  'decodeRainfall',
  'decodeTile',
  'parseEnvironment',
  'parseJsonBody',
  'parseSettings',
  'readModelColumn',
  'unpackNode',
];

const readCode = (filePath) => readFileSync(filePath, 'utf8').replaceAll(COMMENT_PATTERN, '');

/** `entryPath` and the modules of this repository that it imports, directly or not. */
function listImportedPaths(entryPath: string): string[] {
  const filePaths = new Set([entryPath]);
  for (const filePath of filePaths) {
    for (const [, specifier] of readCode(filePath).matchAll(IMPORT_PATTERN)) {
      const isModule = specifier.startsWith('@') || specifier.endsWith('.ts');
      if (isModule) filePaths.add(createRequire(filePath).resolve(specifier));
    }
  }
  return [...filePaths];
}

function listParserNames(): string[] {
  const exclude = ['**/*.test.*', '**/test/**'];
  const sourcePaths = globSync('{packages,apps}/*/src/**/*.ts', { cwd: ROOT_DIRECTORY, exclude });
  return sourcePaths.flatMap((sourcePath) => {
    const isInFormats = sourcePath.startsWith(path.join('packages', 'formats'));
    return [...readCode(path.join(ROOT_DIRECTORY, sourcePath)).matchAll(EXPORT_PATTERN)]
      .map(([, name]) => name)
      .filter(
        (name) =>
          PARSER_NAME_PATTERN.test(name) || (isInFormats && FORMATS_PARSER_NAME_PATTERN.test(name)),
      );
  });
}

test('every exported parser is used by a mutation target or by a module that one imports', () => {
  const usedNames = new Set(
    listImportedPaths(path.join(import.meta.dirname, 'targets/all.ts')).flatMap((filePath) =>
      readCode(filePath).replaceAll(EXPORT_PATTERN, '').split(/\W+/),
    ),
  );
  const uncoveredNames = listParserNames().filter((name) => !usedNames.has(name));
  expect(uncoveredNames.sort()).toEqual(EXEMPT_NAMES);
});
