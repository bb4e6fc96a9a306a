import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { createDiskCache } from './disk-cache.ts';

let directory;
beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'disk-cache-'));
});
afterEach(() => rm(directory, { recursive: true }));

it('returns what another cache stored in the same directory', async () => {
  await createDiskCache(directory, 100).readOrCreate('key', async () => Buffer.from('first'));

  const bytes = await createDiskCache(directory, 100).readOrCreate('key', async () =>
    Buffer.from('second'),
  );

  expect(String(bytes)).toBe('first');
});

it('keeps no more files than fit in maxBytes', async () => {
  const cache = createDiskCache(directory, 100);

  for (const key of ['a', 'b', 'c', 'd'])
    await cache.readOrCreate(key, async () => Buffer.alloc(40));

  expect(await readdir(directory)).toHaveLength(2);
});
