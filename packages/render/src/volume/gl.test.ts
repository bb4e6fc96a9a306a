import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { expect, it } from 'vitest';

function findNames(filePattern: string, namePattern: RegExp): Set<string> {
  const source = globSync(filePattern)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  return new Set([...source.matchAll(namePattern)].map(([, name]) => name));
}

const bridgeDirectory = `${dirname(createRequire(import.meta.url).resolve('expo-gl/package.json'))}/common`;

it.each([
  ['calls', /\bgl\.([a-z]\w+)\(/g, '*.cpp', /^(?:SIMPLE_)?NATIVE_METHOD\(\s*(\w+)/gm],
  ['constants', /\bgl\.([A-Z]\w+)/g, 'EXWebGLConstants.def', /^GL_CONSTANT\((\w+)/gm],
])('uses only %s that expo-gl implements on phones', (_, usePattern, files, definitionPattern) => {
  const usedNames = findNames(`${import.meta.dirname}/*.ts`, usePattern);
  const implementedNames = findNames(`${bridgeDirectory}/${files}`, definitionPattern);

  expect(usedNames.size).toBeGreaterThan(20);
  expect([...usedNames.difference(implementedNames)]).toEqual([]);
});
