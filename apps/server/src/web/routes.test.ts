import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { startBackend } from '@tornado/dev/backend';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startServer } from '../server.ts';

const SCRIPT_NAME = `index-${'0a'.repeat(16)}.js`;

let backend;
let buildDirectory;
beforeAll(async () => {
  buildDirectory = await mkdtempDisposable(path.join(tmpdir(), 'web-build-'));
  await writeBuildFile('index.html', '<title>1</title>');
  await writeBuildFile('favicon.ico', 'icon');
  await writeBuildFile(SCRIPT_NAME, 'uncompressed');
  await writeBuildFile(`${SCRIPT_NAME}.br`, brotliCompressSync('precompressed'));
  backend = await startBackend({
    environment: {
      WEB_BUILD_DIRECTORY: buildDirectory.path,
      SERVER_ROLE: 'api',
      WORKER_THREADS: '1',
    },
  });
});
afterAll(async () => {
  await backend.stop();
  await buildDirectory.remove();
});

const writeBuildFile = (name, content) => writeFile(path.join(buildDirectory.path, name), content);
const fetchPath = (urlPath, headers = {}) => fetch(backend.url + urlPath, { headers });

test('a hashed file is immutable', async () => {
  const { headers } = await fetchPath(`/${SCRIPT_NAME}`);
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('a precompressed copy is sent to a client that accepts it', async () => {
  const response = await fetchPath(`/${SCRIPT_NAME}`, { 'accept-encoding': 'br' });
  expect(response.headers.get('content-type')).toContain('javascript');
  expect(await response.text()).toBe('precompressed');
});

test.each(['/', '/?share=1', '/index.html', '/favicon.ico'])(
  '%s is revalidated',
  async (urlPath) => {
    const response = await fetchPath(urlPath);
    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-cache']);
  },
);

test('the page is sent again only when its content has changed', async () => {
  const headers = { 'if-none-match': (await fetchPath('/')).headers.get('etag') };
  expect((await fetchPath('/', headers)).status).toBe(304);
  await writeBuildFile('index.html', '<title>2</title>');
  expect(await (await fetchPath('/', headers)).text()).toBe('<title>2</title>');
});

test('a chunk of another release is a 404 that no cache stores', async () => {
  const response = await fetchPath(`/index-${'0b'.repeat(16)}.js`);
  expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test('the page may run only its own scripts, and fetch only from here and the tile host', async () => {
  const policy = (await fetchPath('/')).headers.get('content-security-policy');
  expect(policy.split('; ')).toEqual(
    expect.arrayContaining([
      "script-src 'self' 'wasm-unsafe-eval'",
      `connect-src 'self' data: blob: ${backend.weather.url}`,
    ]),
  );
});

test.each(['/', `/${SCRIPT_NAME}`, '/time', '/privacy', '/shares/1', '/unknown'])(
  '%s has the security headers',
  async (urlPath) => {
    expect(Object.fromEntries((await fetchPath(urlPath)).headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  },
);

test('the server refuses to start without the build, and names the command', async () => {
  const WEB_BUILD_DIRECTORY = path.join(buildDirectory.path, 'missing');
  const environment = { ...backend.environment, WEB_BUILD_DIRECTORY };
  await expect(startServer({ environment })).rejects.toThrow('Run "npm run build"');
});
