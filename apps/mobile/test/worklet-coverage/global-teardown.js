const { globSync, readFileSync, rmSync } = require('node:fs');
const path = require('node:path');

const { transformSync } = require('@babel/core');

const SOURCE_PATTERNS = ['src/**/*.{ts,tsx}', '../../packages/*/src/**/*.{ts,tsx}'];
const EXCLUDED_PATTERN = /\.(web|test)\.tsx?$|\/test\//;
/** The Babel plugin makes worklets of marked functions and of these libraries' callbacks. */
const WORKLET_SOURCE_PATTERN = /'worklet'|'react-native-(reanimated|worklets|gesture-handler)'/;
const HASH_ASSIGNMENT_PATTERN = /([\w$]+)\.__workletHash ?= ?(\d+)/g;

/** Compiles the sources for a phone, and lists every worklet in them. */
function listSourceWorklets(appDirectory) {
  return globSync(SOURCE_PATTERNS, { cwd: appDirectory }).flatMap((relativePath) => {
    const filename = path.resolve(appDirectory, relativePath);
    const source = readFileSync(filename, 'utf8');
    if (EXCLUDED_PATTERN.test(relativePath) || !WORKLET_SOURCE_PATTERN.test(source)) return [];
    const caller = { name: 'metro', platform: 'ios', supportsReactCompiler: true };
    const { code } = transformSync(source, { filename, cwd: appDirectory, caller });
    return [...code.matchAll(HASH_ASSIGNMENT_PATTERN)].map(([, name, hash]) => ({
      description: `${name} in ${relativePath}`,
      hash,
    }));
  });
}

/** Fails a run of the whole suite if it never created, and so never checked, some worklet. */
module.exports = function checkWorkletCoverage(config) {
  const checkedHashes = new Set(readFileSync(process.env.WORKLET_LOG_PATH, 'utf8').split('\n'));
  rmSync(path.dirname(process.env.WORKLET_LOG_PATH), { recursive: true });
  if (config.testPathPatterns.isSet() || config.testNamePattern || config.onlyChanged) return;

  const worklets = listSourceWorklets(config.rootDir);
  if (worklets.length === 0) throw new Error('HASH_ASSIGNMENT_PATTERN matched no worklet');
  const uncheckedWorklets = worklets.filter(({ hash }) => !checkedHashes.has(hash));
  if (uncheckedWorklets.length > 0) {
    const descriptions = uncheckedWorklets.map(({ description }) => description);
    throw new Error(`No test creates these worklets:\n${descriptions.join('\n')}`);
  }
  console.log(`Checked all ${worklets.length} worklets.`);
};
