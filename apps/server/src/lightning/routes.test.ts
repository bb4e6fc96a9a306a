import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt } from '@tornado/dev/clock';
import { hasRecordings } from '@tornado/dev/recordings';
import { simulateFlashes } from '@tornado/dev/weather/lightning/simulated-flashes';
import { decodeLightningBlock, getLightningPath } from '@tornado/model/lightning';
import { findSite } from '@tornado/model/sites';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

const clock = createClockStartingAt(Date.parse('2026-05-12T22:02Z'));
let backend: Awaited<ReturnType<typeof startBackend>>;
let plusHeaders: Record<string, string>;

function requestBlock(siteId: string, time: string, headers = plusHeaders) {
  return fetch(backend.url + getLightningPath(siteId, Date.parse(time)), { headers });
}

async function fetchBlock(siteId: string, time: string) {
  return decodeLightningBlock(await (await requestBlock(siteId, time)).bytes());
}

const listBucketRequests = () =>
  backend.weather.requestUrls.filter((url) => url.startsWith('/goes'));

beforeAll(async () => {
  backend = await startBackend({ clock, environment: { WORKER_THREADS: '1' } });
  // Holloman is at 106.1° W, on the boundary between the satellites.
  backend.weather.watchedSites.addSite('KHDX');
  plusHeaders = (await backend.createSession('plus')).headers;
});
afterEach(() => backend.weather.clearFaults());
afterAll(() => backend.stop());

test('Free is refused before anything is downloaded', async () => {
  const requestCount = listBucketRequests().length;
  const response = await requestBlock('KHDX', '2026-05-12T21:00Z', {});
  expect(await response.json()).toMatchObject({
    code: 'tier-required',
    details: { requiredTier: 'plus' },
  });
  expect(listBucketRequests()).toHaveLength(requestCount);
});

test('a flash that both satellites see is returned once, at its position and time', async () => {
  const { startTimeMs, flashes, gapTimesMs } = await fetchBlock('KHDX', '2026-05-12T21:55Z');

  const scene = backend.weather.simulator.getScene(findSite('KHDX'), startTimeMs);
  const simulated = Array.from({ length: 15 }, (_, index) =>
    simulateFlashes(scene, startTimeMs + index * 20_000),
  ).flat();
  const { east, west } = Object.groupBy(simulated, ({ lon }) => (lon < -106 ? 'west' : 'east'));
  expect(gapTimesMs).toEqual([]);
  expect(flashes).toEqual(
    [...east, ...west].map(({ lat, lon, timeMs }) => ({
      lat: expect.closeTo(lat, 2),
      lon: expect.closeTo(lon, 2),
      timeMs: expect.toSatisfy((actualMs) => Math.abs(actualMs - timeMs) <= 1001),
    })),
  );
});

test('a distant site gets no flashes and causes no second download', async () => {
  await fetchBlock('KHDX', '2026-05-12T21:55Z');
  const requestCount = listBucketRequests().length;
  expect(await fetchBlock('KLOT', '2026-05-12T21:55Z')).toMatchObject({
    flashes: [],
    gapTimesMs: [],
  });
  expect(listBucketRequests()).toHaveLength(requestCount);
});

test('an unreadable file is a gap until it can be read', async () => {
  backend.weather.addFault(/G18_s2026132215020/, 'truncate');
  const { gapTimesMs } = await fetchBlock('KHDX', '2026-05-12T21:50Z');
  expect(gapTimesMs).toEqual([Date.parse('2026-05-12T21:50:20Z')]);

  backend.weather.clearFaults();
  expect((await fetchBlock('KHDX', '2026-05-12T21:50Z')).gapTimesMs).toEqual([]);
});

test('an outage of the western satellite is a gap only for sites that need it', async () => {
  backend.weather.addFault(/goes18/, 'fail');
  expect((await fetchBlock('KHDX', '2026-05-12T20:00Z')).gapTimesMs).toHaveLength(15);
  expect((await fetchBlock('KLOT', '2026-05-12T20:00Z')).gapTimesMs).toEqual([]);
});

test('the current block is not cached, and gains files as they are published', async () => {
  const response = await requestBlock('KHDX', '2026-05-12T22:00Z');
  const earlierBlock = decodeLightningBlock(await response.bytes());
  clock.advanceTime(MS_PER_MINUTE);
  const laterBlock = await fetchBlock('KHDX', '2026-05-12T22:00Z');
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(laterBlock.flashes.length).toBeGreaterThan(earlierBlock.flashes.length);
});

test.each([
  ['before 2018', 'KTLX', '2013-05-20T20:00Z', 400],
  ['off the five-minute grid', 'KTLX', '2026-05-12T21:51Z', 400],
  ['in the future', 'KTLX', '2026-05-13T00:00Z', 404],
  ['in Alaska', 'PAHG', '2026-05-12T21:50Z', 404],
  ['in Hawaii before the western satellite', 'PHKI', '2018-07-02T04:30Z', 404],
])('a block %s is refused', async (_description, siteId, time, expectedStatus) => {
  expect((await requestBlock(siteId, time)).status).toBe(expectedStatus);
});

test.skipIf(!hasRecordings)(
  'the recorded minute of 2018 is found under its real keys',
  async () => {
    const { flashes, gapTimesMs } = await fetchBlock('KDLH', '2018-07-02T04:30Z');
    expect(gapTimesMs).toHaveLength(12);
    expect(flashes).toContainEqual({
      lat: expect.closeTo(47.986, 2),
      lon: expect.closeTo(-93.648, 2),
      timeMs: Date.parse('2018-07-02T04:33:00Z'),
    });
  },
);
