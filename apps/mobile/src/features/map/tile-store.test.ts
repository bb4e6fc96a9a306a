import { startBackend } from '@tornado/dev/backend';
import { MS_PER_DAY } from '@tornado/model/units';
import { skia } from '@tornado/render/test/headless';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { openMemoryConnection } from '../../../test/node-sqlite-connection';
import { createApiClient } from '../../services/api-client';
import { createStorage } from '../../services/database';
import { createTileClient } from './tile-client';
import { TileStore } from './tile-store';

/** Near the middle of TILE, south of Oklahoma City. */
const CENTER = { lat: 35.17, lon: -97.38 };
const TILE = { z: 9, x: 117, y: 202 };
const POLL_OPTIONS = { timeout: 20_000 };

let backend: Awaited<ReturnType<typeof startBackend>>;
beforeAll(async () => {
  backend = await startBackend();
});
afterEach(() => backend.weather.clearFaults());
afterAll(() => backend.stop());

function openStore({ storage = createStorage(openMemoryConnection), zoom = 9, timeMs = 0 } = {}) {
  const api = createApiClient(backend.url);
  const getAccessToken = vi.fn(async () => 'token');
  api.setTokenProvider({ getAccessToken, refreshAccessToken: getAccessToken });
  const requestBytes = vi.spyOn(api, 'requestBytes');
  const store = new TileStore(
    skia,
    createTileClient({ api, storage, clock: { getTimeMs: () => timeMs } }),
  );
  const listener = vi.fn();
  store.setView(listener, { camera: { ...CENTER, zoom }, viewport: { width: 100, height: 100 } });
  return {
    store,
    storage,
    getAccessToken,
    getTileUrls: () =>
      requestBytes.mock.calls.map(([url]) => url).filter((url) => url.endsWith('.pbf')),
    async waitForTile() {
      await expect.poll(() => listener.mock.calls.length, POLL_OPTIONS).toBeGreaterThan(0);
      return store.getTileSet()?.getTile(TILE);
    },
  };
}

async function createStorageWithTile() {
  const { storage, waitForTile } = openStore();
  await waitForTile();
  return storage;
}

test('loads only the tile in view, from the address that the server names', async () => {
  const { waitForTile, getTileUrls } = openStore();

  expect((await waitForTile()).paths.size).toBeGreaterThan(0);
  expect(getTileUrls()).toEqual([expect.stringContaining('/9/117/202.pbf')]);
});

test('never asks for the user’s token', async () => {
  const { waitForTile, getAccessToken } = openStore();
  await waitForTile();

  expect(getAccessToken).not.toHaveBeenCalled();
});

test.each([
  [29, 0],
  [31, 1],
])('a relaunch after %i days downloads %i tiles', async (dayCount, expectedCount) => {
  const storage = await createStorageWithTile();

  const { waitForTile, getTileUrls } = openStore({ storage, timeMs: dayCount * MS_PER_DAY });
  await waitForTile();

  expect(getTileUrls()).toHaveLength(expectedCount);
});

test('a cached tile does not wait for a stalled provider', async () => {
  const storage = await createStorageWithTile();
  backend.weather.addFault(/tiles/, 'stall');

  expect(await openStore({ storage }).waitForTile()).toBeDefined();
});

test.each(['fail', 'reset', 'truncate', 'corrupt', 'wrong-schema', 'empty'] as const)(
  'an expired tile is used after a %s fault',
  async (mode) => {
    const storage = await createStorageWithTile();
    backend.weather.addFault(/tiles/, mode);

    const tile = await openStore({ storage, timeMs: 99 * MS_PER_DAY }).waitForTile();

    expect(tile.paths.size).toBeGreaterThan(0);
  },
);

test('an empty tile is downloaded again after a relaunch', async () => {
  backend.weather.addFault(/\.pbf/, 'empty');
  const storage = await createStorageWithTile();
  backend.weather.clearFaults();

  const tile = await openStore({ storage }).waitForTile();

  expect(tile.paths.size).toBeGreaterThan(0);
});

test('a cached ancestor replaces tiles that cannot be downloaded', async () => {
  const storage = await createStorageWithTile();
  backend.weather.addFault(/tiles/, 'fail');

  expect(await openStore({ storage, zoom: 12 }).waitForTile()).toBeDefined();
});

test('a retry loads the tile that failed', async () => {
  backend.weather.addFault(/\.pbf/, 'fail');
  const { store, waitForTile, getTileUrls } = openStore();
  await expect.poll(() => getTileUrls().at(-1), POLL_OPTIONS).toContain('/0/0/0.pbf');

  backend.weather.clearFaults();
  store.retryFailedDownloads();

  expect(await waitForTile()).toBeDefined();
});

test('a view is reported as failed when the tile host sends an error page', async () => {
  backend.weather.addFault(/\.pbf/, 'corrupt');
  const { store } = openStore();
  const view = { camera: { ...CENTER, zoom: 9 }, viewport: { width: 100, height: 100 } };

  await expect.poll(() => store.getViewStatus(view), POLL_OPTIONS).toBe('failed');
});
