import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { readError, smallVolume, startRadarBackend } from '../../test/radar-backend.ts';

const MINUTES_PER_DAY = 1440;

let radar;
beforeAll(async () => {
  radar = await startRadarBackend();
});
afterAll(() => radar.stop());

const listAges = (count, newestMinutes) =>
  Array.from({ length: count }, (_, index) => newestMinutes + 5 * index);
const requestJson = async (path) => (await radar.request(path)).json();

test('lists the radar sites', async () => {
  const { sites } = await requestJson('/sites');
  expect(sites.find((site) => site.id === 'KTLX').lat).toBeCloseTo(35.333, 2);
});

test('describes the patch route in OpenAPI', async () => {
  const { paths } = await requestJson('/openapi.json');
  const { get } =
    paths['/sites/{siteId}/scans/{scanId}/{revision}/cuts/{cutIndex}/{product}/{region}'];
  expect(get.responses[200].content).toHaveProperty('application/octet-stream');
});

describe('the scan list', () => {
  test('is the last 12 volumes across 00Z, oldest first', async () => {
    const scans = await radar.listScans(radar.addSite(listAges(20, 5)));
    const agesMinutes = scans.map(
      (scan) => (radar.clock.getTimeMs() - scan.startTimeMs) / MS_PER_MINUTE,
    );
    expect(agesMinutes).toEqual(listAges(12, 5).reverse());
  });

  test('holds the last volumes of a radar that stopped days ago', async () => {
    expect(await radar.listScans(radar.addSite(listAges(20, 9 * MINUTES_PER_DAY)))).toHaveLength(
      12,
    );
  });

  test('is empty for a radar with no volumes', async () => {
    expect(await requestJson(radar.addSite([]).listPath)).toEqual({
      serverTimeMs: radar.clock.getTimeMs(),
      scans: [],
    });
  });

  test('skips objects that are not volumes', async () => {
    const site = radar.addSite([5]);
    for (const suffix of ['_000100_V06_MDM', '_000200.tar']) {
      radar.bucket.putObject(site.keys[0].replace(/_\d{6}_V06/, suffix), Buffer.from('other'));
    }
    expect(await radar.listScans(site)).toHaveLength(1);
  });

  test('includes volumes past the first page of the listing', async () => {
    const site = radar.addSite([10, 5]);
    for (let index = 0; index < 1000; index++) {
      radar.bucket.putObject(`${site.keys[0]}_MDM${index}`, Buffer.from('other'));
    }
    expect(await radar.listScans(site)).toHaveLength(2);
  });

  test('lists each day once for many concurrent viewers', async () => {
    const site = radar.addSite(listAges(12, 5));
    await Promise.all(Array.from({ length: 20 }, () => radar.listScans(site)));
    expect(radar.bucket.requestUrls.filter((url) => url.includes(site.siteId))).toHaveLength(2);
  });

  test('gains a new volume within 10 seconds', async () => {
    const site = radar.addSite([5]);
    await radar.listScans(site);
    radar.bucket.putObject(site.keys[0].replace(/_\d{6}_/, '_001900_'), smallVolume.file);
    radar.clock.advanceTime(10 * MS_PER_SECOND);
    expect(await radar.listScans(site)).toHaveLength(2);
  });

  test.each(['fail', 'truncate', 'corrupt'])(
    'is an error, not empty, on a %s fault',
    async (faultMode) => {
      const site = radar.addSite();
      radar.bucket.addFault(new RegExp(site.siteId), faultMode);
      expect(await readError(await radar.request(site.listPath))).toEqual({
        status: 502,
        code: 'upstream-unavailable',
      });
    },
  );

  test('carries the detail of a decoded volume', async () => {
    const site = radar.addSite();
    const [scan] = await radar.listScans(site);
    const detail = await requestJson(scan.detailPath);
    await expect
      .poll(async () => (await radar.listScans(site))[0].detail, { timeout: 20_000 })
      .toEqual(detail);
  });
});

describe('a scan detail', () => {
  test('gives each product the time of its own sweep', async () => {
    const { vcp, cuts } = await requestJson((await radar.addScan()).detailPath);
    const { REF, ZDR, VEL } = cuts[0].sweepTimesMs;
    expect({ vcp, tiltsDeg: cuts.map((cut) => cut.tiltDeg) }).toEqual({
      vcp: 212,
      tiltsDeg: [0.5, 19.5],
    });
    expect(ZDR).toBe(REF);
    expect(VEL).toBeGreaterThan(REF);
  });

  test('lists the good cuts and the problems of a truncated file', async () => {
    const scan = await radar.addScan(smallVolume.file.subarray(0, smallVolume.file.length / 2));
    expect(await requestJson(scan.detailPath)).toMatchObject({
      cuts: [{ tiltDeg: 0.5 }],
      problems: [{ code: 'truncated-record' }, { code: 'incomplete-volume' }],
    });
  });

  test('reports an unreadable file without downloading it again', async () => {
    const scan = await radar.addScan(Buffer.from('Not a radar volume'));
    await radar.request(scan.detailPath);
    expect(await requestJson(scan.detailPath)).toMatchObject({
      cuts: [],
      problems: [{ code: 'unreadable-file' }],
    });
    expect(radar.countDownloads(scan)).toBe(1);
  });

  test.each(['fail', 'truncate', 'corrupt'])(
    'does not cache a download with a %s fault',
    async (faultMode) => {
      const scan = await radar.addScan();
      radar.bucket.addFault(scan.objectPattern, faultMode);
      expect((await radar.request(scan.detailPath)).status).toBe(502);

      radar.bucket.clearFaults();
      expect(await requestJson(scan.detailPath)).toMatchObject({ cuts: [{}, {}], problems: [] });
    },
  );

  test.each([
    ['/sites/KTLX/scans/20240507_000001', 404],
    ['/sites/KTLX/scans/20241399_000000', 400],
    ['/sites/KTLX/scans/20240230_000000', 400],
    ['/sites/ZZZZ/scans/20240507_000001', 400],
  ])('answers %s with %i', async (path, expectedStatus) => {
    expect((await radar.request(path)).status).toBe(expectedStatus);
  });

  test.each([
    { ageMinutes: 120, newerScanCount: 12, expectedScope: 'public' },
    { ageMinutes: 121, newerScanCount: 11, expectedScope: 'public' },
    { ageMinutes: 121, newerScanCount: 12, expectedScope: 'private' },
  ])(
    'is $expectedScope at $ageMinutes minutes with $newerScanCount newer scans',
    async ({ ageMinutes, newerScanCount, expectedScope }) => {
      const site = radar.addSite([ageMinutes, ...listAges(newerScanCount, 5)]);
      const [scanId] = /\d{8}_\d{6}/.exec(site.keys[0]);
      const { headers } = await radar.createSession('pro');
      const response = await radar.request(`${site.listPath}/${scanId}`, headers);
      expect(response.headers.get('cache-control')).toContain(expectedScope);
    },
  );

  test('an archived scan is refused below Pro, even when it is cached', async () => {
    const scan = await radar.addScan();
    const paths = [scan.detailPath, scan.getPatchPath(), `${scan.detailPath}/official-markers`];
    for (const path of paths) await radar.request(path);
    radar.clock.advanceTime(20 * MS_PER_DAY);

    const { headers } = await radar.createSession('plus');
    for (const path of paths) {
      const expectedError = { status: 403, code: 'tier-required' };
      expect(await readError(await radar.request(path))).toEqual(expectedError);
      expect(await readError(await radar.request(path, headers))).toEqual(expectedError);
    }
  });
});
