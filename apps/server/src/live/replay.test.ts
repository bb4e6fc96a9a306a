import { hash } from 'node:crypto';

import { startBackend } from '@tornado/dev/backend';
import { readFileOrChunks } from '@tornado/dev/inspect/read-input';
import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { getLiveSupercell } from '@tornado/dev/simulation/scene';
import { getVortex } from '@tornado/dev/simulation/storm';
import { listRecordedChunkSets } from '@tornado/dev/weather/chunk-sets';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { encodePatch } from '@tornado/model/patch';
import { getPatchPath } from '@tornado/model/radar-api';
import { findSite } from '@tornado/model/sites';
import { groupSweepsIntoCuts } from '@tornado/science/cuts';
import { getDistanceM } from '@tornado/science/geodesy';
import { createFullPatch } from '@tornado/science/patches/full-patch';
import { findProductSweep } from '@tornado/science/patches/products';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { FAST_LIVE_SETTINGS, isolateSite } from '../../test/live-backend.ts';
import { connectViewer, NO_WEDGES } from '../../test/live-viewer.ts';

let timeMs = Date.parse('2026-05-12T22:00:38Z');
let backend;
beforeAll(async () => {
  const clock = { getTimeMs: () => timeMs };
  backend = await startBackend({ clock, environment: FAST_LIVE_SETTINGS });
  backend.weather.chunks.startPublishing();
});
afterAll(() => backend.stop());

function watchSite(siteId) {
  isolateSite(backend.weather, siteId);
  // Proves that every result comes from chunks.
  backend.weather.addFault(/^\/level2\/\d/, 'fail');
  return connectViewer(backend.url, siteId, NO_WEDGES);
}

test('the simulated tornado is detected as soon as the first cut ends', async () => {
  const viewer = await watchSite('KTLX');
  const { scanId, revision } = await viewer.waitForDetail(
    (detail) => detail.completeCutCount === 1,
  );
  const path = `/sites/KTLX/scans/${scanId}/${revision}/cuts/0/rotation`;
  const { frames } = await (await fetch(backend.url + path)).json();

  const vortex = getVortex(getLiveSupercell(findSite('KTLX'), timeMs), timeMs);
  expect(getDistanceM(frames[0].circulations[0], vortex)).toBeLessThan(1000);
});

describe.skipIf(!hasRecordings)('a recorded chunk set gives the sweeps of its joined file', () => {
  test.each([
    ['KHDX', 351, 'stops in its third sweep', 1],
    // In time order, because a follower never goes back in time.
    ['KLOT', 940, 'SAILS', 15],
    ['KLOT', 901, 'clear air', 9],
    ['KSRX', 804, 'ends early', 12],
    ['TORD', 185, 'TDWR', 15],
  ])('%s/%i, %s', async (siteId, volumeNumber, _description, cutCount) => {
    const chunkSet = listRecordedChunkSets().find((set) => set.volumeNumber === volumeNumber);
    const lastChunk = chunkSet.chunks.at(-1);
    timeMs = chunkSet.startTimeMs + lastChunk.offsetMs;
    const viewer = await watchSite(siteId);
    const detail = await viewer.waitForDetail(
      ({ startTimeMs, completeCutCount }) =>
        startTimeMs === chunkSet.startTimeMs &&
        completeCutCount === (lastChunk.type === 'E' ? undefined : cutCount),
    );

    const directory = getRecordingPath('radar/level2-chunks', siteId, String(volumeNumber));
    const { volume } = await decodeLevel2(await readFileOrChunks(directory));
    expect(detail.cuts).toHaveLength(cutCount);
    for (const cut of groupSweepsIntoCuts(volume.sweeps).slice(0, cutCount)) {
      for (const product of ['REF', 'RAW_VEL'].filter((name) => findProductSweep(cut, name))) {
        const address = { ...detail, ...cut, siteId, product, region: 'full' };
        const headers = { 'accept-encoding': 'identity' };
        const body = await (await fetch(backend.url + getPatchPath(address), { headers })).bytes();
        const expectedBody = encodePatch(createFullPatch(findProductSweep(cut, product), product));
        expect(hash('md5', body)).toBe(hash('md5', expectedBody));
      }
    }
  });
});
