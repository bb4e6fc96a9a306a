import { decodeCrossSection } from '@tornado/model/cross-section';
import { decodeGrid } from '@tornado/model/grid';
import { getCrossSectionPath, getGridPath } from '@tornado/model/grid-api';
import { afterAll, expect, it } from 'vitest';

import { readError, startRadarBackend } from '../../test/radar-backend.ts';

const BOX = { eastM: 0, northM: 0, widthM: 88_000 };
const LINE = { start: { eastM: 0, northM: 0 }, end: { eastM: 4000, northM: 0 } };

const backend = await startRadarBackend();
afterAll(backend.stop);
const { headers } = await backend.createSession('pro');
const site = backend.addSite([60, 10, 5]);
const [oldScan, previousScan, scan] = await backend.listScans(site);
const address = { ...site, ...scan, motion: { headingDeg: 60, speedMps: 0 }, cutCount: 2 };
const gridPath = getGridPath(address, 'REF', 'coarse', BOX);
const sectionPath = getCrossSectionPath(address, 'VEL', LINE);

const ROUTES = [
  ['grid', gridPath],
  ['cross-section', sectionPath],
];

async function fetchBytes(path) {
  return (await backend.request(path, headers)).bytes();
}

async function fetchTiltsDeg(changes) {
  const path = getGridPath({ ...address, ...changes }, 'REF', 'coarse', BOX);
  return decodeGrid(await fetchBytes(path)).elevationsDeg.map((angle) => Number(angle.toFixed(1)));
}

it('grids every tilt of a scan', async () => {
  expect(await fetchTiltsDeg({})).toEqual([0.5, 19.5]);
});

it('uses only the cuts that the URL counts', async () => {
  expect(await fetchTiltsDeg({ cutCount: 1 })).toEqual([0.5]);
});

it('takes the tilts that a scan has not reached from the previous one', async () => {
  expect(await fetchTiltsDeg({ cutCount: 1, earlierScanId: previousScan.scanId })).toEqual([
    0.5, 19.5,
  ]);
});

it('serves the gates of any product as a cross-section', async () => {
  const { codes, scale, offset } = decodeCrossSection(await fetchBytes(sectionPath));
  expect([...new Set(codes)]).toContain(-20 * scale + offset);
});

it.each(ROUTES)('caches a %s privately', async (_, path) => {
  const response = await backend.request(path, headers);
  expect(response.headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
});

it.each(ROUTES)('refuses a %s below Pro, even once it is cached', async (_, path) => {
  await fetchBytes(path);
  const response = await backend.request(path, (await backend.createSession('plus')).headers);
  expect(await readError(response)).toEqual({ status: 403, code: 'tier-required' });
});

it.each([
  ['a product that the scan lacks', gridPath.replace('REF', 'CC'), 404],
  ['more cuts than the scan has', gridPath.replace('cutCount=2', 'cutCount=3'), 404],
  ['an earlier scan that is too old', `${gridPath}&earlierScanId=${oldScan.scanId}`, 404],
  ['a scan as its own earlier scan', `${gridPath}&earlierScanId=${scan.scanId}`, 404],
  ['a width that is not offered', gridPath.replace('88000', '90000'), 400],
  ['a centre between the steps', gridPath.replace('eastM=0', 'eastM=1'), 400],
  ['a centre out of range', gridPath.replace('eastM=0', 'eastM=2000000'), 400],
  ['a speed that is not a number', gridPath.replace('speedMps=0', 'speedMps=fast'), 400],
])('rejects %s', async (_, path, expectedStatus) => {
  expect((await backend.request(path, headers)).status).toBe(expectedStatus);
});
