import { CODE_NOT_SCANNED } from '@tornado/model/patch';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  CHUNK_COUNTS,
  isolateSite,
  listChunkBodies,
  startLiveBackend,
  TIMEOUT_STEP_MS,
} from '../../test/live-backend.ts';
import { NO_WEDGES } from '../../test/live-viewer.ts';

let live;
beforeAll(async () => {
  live = await startLiveBackend({ LIVE_POLL_INTERVAL_MS: '10', WORKER_THREADS: '1' });
});
afterAll(() => live.stop());

/** Resolves once the follower has logged what it can of the first `chunkCount` chunks. */
async function followVolume({ fault = null, chunkCount, ...volumeOptions } = {}) {
  const site = live.addLiveSite();
  isolateSite(live.weather, site.siteId);
  site.setFault(fault);
  const volume = await site.addVolume(volumeOptions);
  volume.publishChunks(chunkCount);
  const viewer = await site.connectViewer(NO_WEDGES);
  await site.waitForPoll();
  return { site, volume, viewer };
}

async function publishNextVolume(site, volumeNumber, delayMs = TIMEOUT_STEP_MS) {
  live.clock.advanceTime(delayMs);
  const volume = await site.addVolume({ volumeNumber });
  volume.publishChunks();
  return volume;
}

const waitForVolume = (viewer, { startTimeMs }) =>
  viewer.waitForDetail((detail) => detail.startTimeMs === startTimeMs && detail.cuts.length === 2);
const listProblemCodes = (detail) => detail.problems.map(({ code }) => code);
const countUnscannedRows = ({ codes, gateCount }) =>
  codes.filter((code) => code === CODE_NOT_SCANNED).length / gateCount;

describe('the next volume is found', () => {
  test('in directory 1 after directory 999', async () => {
    const { site, viewer } = await followVolume({ volumeNumber: 999 });
    await waitForVolume(viewer, await publishNextVolume(site, 1));

    expect(await site.listScans()).toHaveLength(2);
  });

  test('among leftovers from the previous lap, none of which is downloaded', async () => {
    const { site, viewer } = await followVolume({ fault: 'leftovers' });
    await waitForVolume(viewer, await publishNextVolume(site, 2));

    expect(site.listChunkDownloads()).toHaveLength(2 * CHUNK_COUNTS.volume);
  });

  test('when the radar restarts at another volume number', async () => {
    const { site, viewer } = await followVolume();
    await waitForVolume(viewer, await publishNextVolume(site, 37, 2 * MS_PER_MINUTE));

    expect(await site.listScans()).toHaveLength(2);
  });

  test('after hours of silence', async () => {
    const { site, viewer } = await followVolume({ chunkCount: 3 });
    live.clock.advanceTime(5 * MS_PER_HOUR);
    await site.waitForPoll();
    await waitForVolume(viewer, await publishNextVolume(site, 2));

    expect(await site.listScans()).toHaveLength(1);
  });

  test('across 00Z', async () => {
    live.clock.advanceTime(MS_PER_DAY - (live.clock.getTimeMs() % MS_PER_DAY) - 5000);
    const { site, viewer } = await followVolume();
    await waitForVolume(viewer, await publishNextVolume(site, 2));

    const scanIds = (await site.listScans()).map(({ scanId }) => scanId);
    expect(scanIds).toEqual(['20240507_235955', '20240508_000006']);
  });
});

test('a late chunk is waited for, and leaves no gap', async () => {
  const { viewer } = await followVolume({ fault: 'late-chunk' });
  live.clock.advanceTime(9000);

  expect((await viewer.waitForVolumeEnd()).problems).toEqual([]);
});

test.each(['missing-chunk', 'invalid-chunk'])('a %s becomes an unscanned sector', async (fault) => {
  const { site, viewer } = await followVolume({ fault });
  live.clock.advanceTime(TIMEOUT_STEP_MS);
  const detail = await viewer.waitForVolumeEnd();

  expect(listProblemCodes(detail)).toEqual(['missing-radials']);
  expect(countUnscannedRows(await site.fetchPatch(detail))).toBe(120);
});

test('the archive file replaces a volume with a gap, under a new revision', async () => {
  const { site, volume, viewer } = await followVolume({ fault: 'missing-chunk' });
  live.clock.advanceTime(TIMEOUT_STEP_MS);
  const liveDetail = await viewer.waitForVolumeEnd();
  volume.archiveFile();
  const [scan] = await site.listScans();

  expect(countUnscannedRows(await site.fetchPatch(scan))).toBe(0);
  expect(countUnscannedRows(await site.fetchPatch(liveDetail))).toBe(120);
});

test('a volume without its start chunk still has its cuts', async () => {
  const { viewer } = await followVolume({ fault: 'missing-start' });
  live.clock.advanceTime(TIMEOUT_STEP_MS);

  expect((await viewer.waitForVolumeEnd()).cuts.map((cut) => cut.tiltDeg)).toEqual([0.5, 19.5]);
});

test('a volume without its end chunk ends when the next one starts', async () => {
  const { site, viewer } = await followVolume({ fault: 'missing-end' });
  await publishNextVolume(site, 2);

  expect(listProblemCodes(await viewer.waitForVolumeEnd())).toEqual(['incomplete-volume']);
});

test('a volume that ends after its first cut has only that cut', async () => {
  const bodies = listChunkBodies().slice(0, CHUNK_COUNTS.firstCut);
  const { viewer } = await followVolume({ bodies });

  expect((await viewer.waitForVolumeEnd()).cuts).toHaveLength(1);
});

describe('when the chunk feed fails in the middle of a volume', () => {
  async function interruptVolume(faultMode) {
    const followed = await followVolume({ chunkCount: CHUNK_COUNTS.firstSweep });
    live.weather.addFault(new RegExp(`^/chunks/.*${followed.site.siteId}`), faultMode);
    followed.volume.publishChunks();
    return followed;
  }

  test('the archive file completes it under the same revision', async () => {
    const { site, volume, viewer } = await interruptVolume('fail');
    const { revision } = await viewer.waitForDetail();
    volume.archiveFile();
    const [scan] = await site.listScans();
    const detail = await (await live.request(scan.detailPath)).json();

    expect(detail).toMatchObject({ revision, cuts: [{ tiltDeg: 0.5 }, { tiltDeg: 19.5 }] });
  });

  test.each(['fail', 'reset', 'truncate', 'corrupt', 'wrong-schema', 'empty'])(
    'following resumes after a %s fault',
    async (mode) => {
      const { site, viewer } = await interruptVolume(mode);
      await site.waitForPoll();
      live.weather.clearFaults();

      expect((await viewer.waitForVolumeEnd()).problems).toEqual([]);
    },
  );
});

describe('when the archive bucket fails', () => {
  async function interruptArchive() {
    const followed = await followVolume({ chunkCount: CHUNK_COUNTS.firstCut });
    const detail = await followed.viewer.waitForDetail();
    live.bucket.addFault(new RegExp(followed.site.siteId), 'fail');
    return { ...followed, detail };
  }

  test('a followed volume is still listed', async () => {
    const { site, detail } = await interruptArchive();
    expect(await site.listScans()).toMatchObject([{ revision: detail.revision }]);
  });

  test('a followed volume still has its detail', async () => {
    const { site, detail } = await interruptArchive();
    expect((await live.request(`/sites/${site.siteId}/scans/${detail.scanId}`)).status).toBe(200);
  });

  test('the list is an error once the chunks have stopped too', async () => {
    const { site } = await interruptArchive();
    live.clock.advanceTime(11 * MS_PER_MINUTE);
    expect((await live.request(`/sites/${site.siteId}/scans`)).status).toBe(502);
  });
});
