import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app');
export const WEB_BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const SOURCE_HASH_PATH = path.join(WEB_BUILD_DIRECTORY, 'source-hash.txt');

const SOURCE_PATTERNS = ['package-lock.json', '{apps/mobile,dev/app,packages}/**'];
const EXCLUDED_PATTERNS = ['**/{node_modules,dist,test,ios,android}', '**/*.test.*'];

function hashSources(): string {
  const filePaths = globSync(SOURCE_PATTERNS, {
    cwd: ROOT_DIRECTORY,
    exclude: EXCLUDED_PATTERNS,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.resolve(ROOT_DIRECTORY, entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Exports the dev entry for the web, unless the last export was made from the same sources. */
export function buildWebApp(): void {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) return;

  rmSync(SOURCE_HASH_PATH, { force: true });
  // Without minification the build is quicker and stack traces keep their function names.
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}
