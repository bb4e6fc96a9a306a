import { startBackend } from '@tornado/dev/backend';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { CHUNK_COUNTS, startLiveBackend } from '../../test/live-backend.ts';

let live;
let apiBackend;
beforeAll(async () => {
  live = await startLiveBackend();
  const environment = { ...live.environment, SERVER_ROLE: 'api', WORKER_THREADS: '1' };
  apiBackend = await startBackend({ clock: live.clock, environment });
});
afterAll(async () => {
  await apiBackend.stop();
  await live.stop();
});

/** The first sweep has ended, and the Doppler sweep of the same cut has started. */
async function startVolume() {
  const site = live.addLiveSite();
  const volume = await site.addVolume();
  volume.publishChunks(CHUNK_COUNTS.firstSweep + 2);
  const viewer = await site.connectViewer(undefined, apiBackend.url);
  return { site, volume, viewer, detail: await viewer.waitForDetail() };
}

describe('a volume in progress', () => {
  test('is listed with the products of the sweeps that have ended', async () => {
    const { site } = await startVolume();
    const [{ detail }] = await site.listScans();

    expect(detail.completeCutCount).toBe(0);
    expect(detail.cuts.map((cut) => Object.keys(cut.sweepTimesMs))).toEqual([['REF', 'ZDR']]);
  });

  test('has a detail that must not be cached', async () => {
    const { site } = await startVolume();
    const [scan] = await site.listScans();

    expect((await live.request(scan.detailPath)).headers.get('cache-control')).toBe('no-store');
  });

  test('has patches in a process that does not follow it', async () => {
    const { site, detail } = await startVolume();
    const patch = await site.fetchPatch(detail, {}, apiBackend.url);

    expect([...patch.codes]).toEqual(Array(720).fill([0, 1, 86, 166]).flat());
  });

  test('serves a sweep only once it has ended', async () => {
    const { site, volume, viewer, detail } = await startVolume();
    expect(await site.fetchPatch(detail, { product: 'VEL' })).toEqual({ status: 404 });

    volume.publishChunks(CHUNK_COUNTS.firstCut);
    await viewer.waitForDetail(({ completeCutCount }) => completeCutCount === 1);
    expect(await site.fetchPatch(detail, { product: 'VEL' })).toMatchObject({ azimuthCount: 720 });
  });
});

test('a volume keeps its revision when its archive file appears, which is never downloaded', async () => {
  const { site, volume, viewer, detail } = await startVolume();
  volume.publishChunks();
  await viewer.waitForVolumeEnd();
  volume.archiveFile();
  const scans = await site.listScans();

  expect(scans).toMatchObject([{ revision: detail.revision }]);
  expect(await site.fetchPatch(scans[0], { cutIndex: 1 })).toMatchObject({ azimuthCount: 360 });
  expect(live.countDownloads(scans[0])).toBe(0);
});

test('viewers in two processes get every wedge from one download of each chunk', async () => {
  const site = live.addLiveSite();
  (await site.addVolume()).publishChunks(4);
  const serverUrls = [live.url, apiBackend.url, live.url, apiBackend.url];
  const viewers = await Promise.all(serverUrls.map((url) => site.connectViewer(undefined, url)));
  await Promise.all(viewers.map((viewer) => viewer.waitForWedges(3)));

  expect(site.listChunkDownloads()).toHaveLength(4);
});
