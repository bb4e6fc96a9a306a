import { createTemporaryDatabase } from '@tornado/dev/database';
import { hasRecordings } from '@tornado/dev/recordings';
import { listArchivedStorms } from '@tornado/dev/simulation/archive-scene';
import { VOLUME_INTERVAL_MS } from '@tornado/dev/simulation/scan-plan';
import { getVortex } from '@tornado/dev/simulation/storm';
import { simulateTornadoWarnings } from '@tornado/dev/weather/alerts/simulated-alerts';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import { getDistanceM } from '@tornado/science/geodesy';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startArchiveBackend } from '../../test/archive-backend.ts';
import { smallVolume } from '../../test/radar-backend.ts';

/** Near Odessa, Texas, from 22:23 to 22:38 UTC. */
const EVENT_ID = 'tornado-20190520-2223-tx';
const OTHER_EVENT_ID = 'tornado-20190528-0241-oh';
const getTimeMs = (time) => Date.parse(`2019-05-20T${time}Z`);

let sharedBackend;
beforeAll(async () => {
  sharedBackend = await startArchiveBackend();
  sharedBackend.weather.simulator.limitVolumes(
    ['22:10', '22:25', '22:30', '22:35', '22:40'].map(getTimeMs),
  );
});
afterAll(() => sharedBackend.stop());

describe('the simulated storm', () => {
  const [{ site, supercell }] = listArchivedStorms(getTimeMs('22:23'));
  const getVolumeStartMs = (timeMs) => timeMs - (timeMs % VOLUME_INTERVAL_MS);
  let chart;

  beforeAll(async () => {
    chart = await sharedBackend.waitForChart(EVENT_ID);
  });

  test('has its known key moments', () => {
    const [[{ issueTimeMs }]] = simulateTornadoWarnings(site, supercell);
    expect(chart.keyMoments).toEqual({
      warning: { timeMs: getVolumeStartMs(issueTimeMs) + VOLUME_INTERVAL_MS },
      firstDebris: { timeMs: supercell.debrisStartTimeMs },
      peakRotation: { timeMs: getVolumeStartMs(supercell.peakTimeMs) },
    });
  });

  test('is followed to within 1 km in every pass', () => {
    const offsetsM = chart.samples.map(({ rotation, timeMs }) =>
      getDistanceM(rotation, getVortex(supercell, timeMs)),
    );
    expect(offsetsM).toHaveLength(10);
    expect(Math.max(...offsetsM)).toBeLessThan(1000);
  });

  test('opens at its peak once that is known', async () => {
    const { focus } = await sharedBackend.fetchReplay(EVENT_ID);
    expect(focus.timeMs).toBe(getVolumeStartMs(supercell.peakTimeMs));
  });
});

describe('the job', () => {
  async function startBucket(siteId, timesMs) {
    const bucket = await startMemoryBucket();
    onTestFinished(bucket.stop);
    for (const timeMs of timesMs)
      bucket.putObject(formatLevel2Key(siteId, timeMs, '_V06'), smallVolume.file);
    return {
      ...bucket,
      listDownloads: () => bucket.requestUrls.filter((url) => url.endsWith('_V06')),
    };
  }

  const startEventBucket = () => startBucket('KMAF', ['22:25', '22:30', '22:35'].map(getTimeMs));

  async function startBackendOn(bucket, environment = {}) {
    const backend = await startArchiveBackend({ LEVEL2_BUCKET_URL: bucket.url, ...environment });
    onTestFinished(backend.stop);
    return backend;
  }

  async function clearCacheTable(databaseUrl) {
    const pool = new pg.Pool({ connectionString: databaseUrl });
    await pool.query('truncate cache_entries');
    await pool.end();
  }

  test('downloads each volume once, however many people ask', async () => {
    const bucket = await startEventBucket();
    const backend = await startBackendOn(bucket);
    await Promise.all([1, 2, 3].map(() => backend.waitForChart(EVENT_ID)));
    expect(bucket.listDownloads()).toHaveLength(3);
  });

  test('resumes in another process with only the volume that failed', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const bucket = await startEventBucket();
    bucket.addFault(/_223500/, 'fail');
    const firstBackend = await startBackendOn(bucket, { DATABASE_URL: database.url });
    expect(await firstBackend.waitForChart(EVENT_ID, 'interrupted')).toMatchObject({
      analyzedVolumeCount: 2,
      volumeCount: 3,
      keyMoments: { peakRotation: { absenceReason: 'pending' } },
    });
    await firstBackend.stop();
    await clearCacheTable(database.url);

    bucket.clearFaults();
    const earlierDownloadCount = bucket.listDownloads().length;
    const secondBackend = await startBackendOn(bucket, { DATABASE_URL: database.url });
    await secondBackend.waitForChart(EVENT_ID);
    expect(bucket.listDownloads().slice(earlierDownloadCount)).toEqual([
      expect.stringContaining('_223500'),
    ]);
  });

  test('leaves the warning pending, not absent, while IEM fails', async () => {
    sharedBackend.weather.addFault(/sbw/, 'fail');
    onTestFinished(() => sharedBackend.weather.clearFaults());
    const { keyMoments } = await sharedBackend.waitForChart(OTHER_EVENT_ID, 'interrupted');
    expect(keyMoments.warning).toEqual({ absenceReason: 'pending' });
  });

  test('analyzes a featured storm that nobody has asked for', async () => {
    const bucket = await startBucket('KTLX', [Date.parse('1999-05-03T23:56Z')]);
    await startBackendOn(bucket, { FEATURED_ANALYSIS_DELAY_SECONDS: '0' });
    await vi.waitFor(() => expect(bucket.listDownloads()).toHaveLength(1), { timeout: 60_000 });
  });
});

describe.skipIf(!hasRecordings)('recordings of one volume', () => {
  test('Moore 2013 has debris in Moore, but too few scans to name a moment', async () => {
    const { samples, keyMoments } = await sharedBackend.waitForChart('tornado-20130520-1956-ok');
    expect(samples).toMatchObject([{ rotation: { hasPossibleDebris: true } }]);
    expect(getDistanceM(samples[0].rotation, { lat: 35.34, lon: -97.49 })).toBeLessThan(5000);
    expect(keyMoments).toMatchObject({
      firstDebris: { absenceReason: 'too-few-scans' },
      peakRotation: { absenceReason: 'too-few-scans' },
    });
  });

  test('Bridge Creek 1999 is before dual polarization and the warning archive', async () => {
    const { keyMoments } = await sharedBackend.waitForChart('tornado-19990503-2326-ok');
    expect(keyMoments).toMatchObject({
      warning: { absenceReason: 'before-warning-archive' },
      firstDebris: { absenceReason: 'no-dual-pol' },
    });
  });
});
