import { decodePatch } from '@tornado/model/patch';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { readError, startRadarBackend } from '../../test/radar-backend.ts';

let radar;
beforeAll(async () => {
  radar = await startRadarBackend();
});
afterAll(() => radar.stop());

async function requestPatch(address, headers) {
  return radar.request((await radar.addScan()).getPatchPath(address), headers);
}

test.each([
  ['REF', [10, 50]],
  ['VEL', [-20, 20]],
])('serves the values of %s', async (product, expectedValues) => {
  const { codes, scale, offset } = decodePatch(await (await requestPatch({ product })).bytes());
  expect([...codes.subarray(2, 4)].map((code) => (code - offset) / scale)).toEqual(expectedValues);
});

test.each([
  ['full', { firstAzimuthDeg: 0, azimuthCount: 720, gateCount: 4 }],
  ['overview', { firstAzimuthDeg: 0, azimuthCount: 360, gateCount: 1 }],
  ['az345-375_km0-20', { firstAzimuthDeg: 345, azimuthCount: 60, gateCount: 4 }],
])('serves the region %s', async (region, expectedGeometry) => {
  expect(decodePatch(await (await requestPatch({ region })).bytes())).toMatchObject(
    expectedGeometry,
  );
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', null],
])('answers Accept-Encoding "%s" with %s', async (acceptEncoding, expectedEncoding) => {
  const response = await requestPatch({}, { 'accept-encoding': acceptEncoding });
  expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
  expect(decodePatch(await response.bytes()).azimuthCount).toBe(720);
});

test('lets shared caches keep a live patch for each encoding', async () => {
  const { headers } = await requestPatch();
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  expect(headers.get('vary')).toBe('accept-encoding');
});

test.each([
  [{ product: 'CC' }, { status: 404, code: 'not-found' }],
  [{ cutIndex: 2 }, { status: 404, code: 'not-found' }],
  [{ revision: 'previous' }, { status: 404, code: 'stale-revision' }],
  [{ product: 'XYZ' }, { status: 400, code: 'invalid-request' }],
  [{ region: 'az1-2_km3-4' }, { status: 400, code: 'invalid-request' }],
])('answers %j with %j', async (address, expectedError) => {
  expect(await readError(await requestPatch(address))).toEqual(expectedError);
});

test('serves the newest patch with its immutable path', async () => {
  const site = radar.addSite();
  const scan = (await radar.listScans(site)).at(-1);

  const response = await radar.request(`/sites/${site.siteId}/newest/REF/overview`);

  const path = scan.getPatchPath({ product: 'REF', region: 'overview' });
  expect(response.headers.get('content-location')).toBe(path);
  expect(await response.bytes()).toEqual(await (await radar.request(path)).bytes());
});

test('serves new patches of a decoded volume while the bucket is down', async () => {
  const site = radar.addSite();
  const [scan] = await radar.listScans(site);
  await radar.request(scan.detailPath);
  radar.bucket.addFault(new RegExp(site.siteId), 'fail');
  radar.clock.advanceTime(MS_PER_MINUTE);

  expect((await radar.request(scan.getPatchPath())).status).toBe(200);
});
