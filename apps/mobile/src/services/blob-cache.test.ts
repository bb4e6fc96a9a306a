import { expect, test } from 'vitest';

import { openMemoryConnection } from '../../test/node-sqlite-connection';
import { createBlobCache } from './blob-cache';
import { createStorage } from './database';

const BLOB = new Uint8Array(10_000).fill(7);
/** Room for two blobs. */
const MAX_BYTES = 25_000;

function createServices(openConnection = openMemoryConnection) {
  let timeMs = 1000;
  return { storage: createStorage(openConnection), clock: { getTimeMs: () => timeMs++ } };
}

test('returns the latest bytes stored under a key, with their time', async () => {
  const cache = createBlobCache(createServices(), 'tiles', MAX_BYTES);
  await cache.putBlob('a', BLOB);
  await cache.putBlob('a', Uint8Array.of(1, 2));

  expect(await cache.getBlob('a')).toEqual({ bytes: Uint8Array.of(1, 2), storedAtMs: 1001 });
});

test('an empty blob is a hit', async () => {
  const cache = createBlobCache(createServices(), 'tiles', MAX_BYTES);
  await cache.putBlob('a', new Uint8Array());

  expect((await cache.getBlob('a'))?.bytes).toHaveLength(0);
});

test('evicts the least recently used blob', async () => {
  const cache = createBlobCache(createServices(), 'tiles', MAX_BYTES);
  await cache.putBlob('a', BLOB);
  await cache.putBlob('b', BLOB);
  await cache.getBlob('a');

  await cache.putBlob('c', BLOB);

  const blobs = await Promise.all(['a', 'b', 'c'].map((key) => cache.getBlob(key)));
  expect(blobs.map(Boolean)).toEqual([true, false, true]);
});

test('eviction deletes the bytes from the database', async () => {
  const connection = await openMemoryConnection();
  const cache = createBlobCache(
    createServices(async () => connection),
    'tiles',
    MAX_BYTES,
  );

  for (let index = 0; index < 10; index++) await cache.putBlob(String(index), BLOB);

  expect(await connection.getRows('SELECT id FROM cache_blobs')).toHaveLength(2);
});

test('a blob larger than the cache evicts nothing', async () => {
  const cache = createBlobCache(createServices(), 'tiles', MAX_BYTES);
  await cache.putBlob('a', BLOB);

  await cache.putBlob('b', new Uint8Array(MAX_BYTES));

  expect(await cache.getBlob('a')).toBeDefined();
});

test('one namespace never evicts another', async () => {
  const services = createServices();
  const tiles = createBlobCache(services, 'tiles', MAX_BYTES);
  const sweeps = createBlobCache(services, 'sweeps', MAX_BYTES);
  await tiles.putBlob('a', BLOB);

  for (const key of ['a', 'b', 'c']) await sweeps.putBlob(key, BLOB);

  expect(await tiles.getBlob('a')).toBeDefined();
});

test('a failing disk only causes misses', async () => {
  const services = createServices(() => Promise.reject(new Error('SQLITE_FULL')));
  const cache = createBlobCache(services, 'tiles', MAX_BYTES);
  await cache.putBlob('a', BLOB);

  expect(await cache.getBlob('a')).toBeUndefined();
});

test('a read does not wait for a backlog of writes in another namespace', async () => {
  const services = createServices();
  const busyCache = createBlobCache(services, 'busy', MAX_BYTES);
  let writeCount = 0;
  for (let index = 0; index < 20; index++) {
    void busyCache.putBlob(String(index), new Uint8Array(1)).then(() => writeCount++);
  }

  await createBlobCache(services, 'idle', MAX_BYTES).getBlob('key');

  expect(writeCount).toBeLessThan(3);
});
