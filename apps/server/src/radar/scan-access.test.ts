import { createSmallVolume } from '@tornado/dev/simulation/small-volume';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import {
  getMeltingLayerPath,
  getRotationPath,
  getStormMotionPath,
} from '@tornado/model/analysis-api';
import { getEventReplayPath, getSiteSpanPath } from '@tornado/model/archive-api';
import { findFeaturedStorm } from '@tornado/model/catalogue-featured';
import { getCrossSectionPath, getGridPath } from '@tornado/model/grid-api';
import { GRID_WIDTHS_M, gridResolutionSchema } from '@tornado/model/grid';
import { getLifeChartPath } from '@tornado/model/life-chart';
import { getOfficialMarkersPath } from '@tornado/model/official-markers';
import { getPatchPath, getScanStartTimeMs } from '@tornado/model/radar-api';
import { afterAll, describe, expect, test } from 'vitest';

import { startArchiveBackend } from '../../test/archive-backend.ts';
import { readError } from '../../test/radar-backend.ts';

const JOPLIN = findFeaturedStorm('tornado-20110522-2234-mo');
const UNFEATURED_EVENT_ID = 'tornado-20190520-2223-tx';
const FEATURED_SCAN = { siteId: 'KSGF', scanId: '20110522_224348' };
const EARLIER_SCAN = { siteId: 'KSGF', scanId: '20110522_180000' };
const OTHER_SITE_SCAN = { siteId: 'KINX', scanId: '20110522_224348' };
const REFUSAL = { status: 403, code: 'tier-required' };

/** Has every moment, so that every route has an answer. */
const dualPolVolume = await createSmallVolume(() =>
  ['REF', 'VEL', 'ZDR', 'PHI', 'RHO'].map((name) => ({
    name,
    scale: 2,
    offset: 66,
    codes: Uint8Array.of(0, 1, 68, 68),
  })),
);
const bucket = await startMemoryBucket();
for (const { siteId, scanId } of [FEATURED_SCAN, EARLIER_SCAN, OTHER_SITE_SCAN]) {
  bucket.putObject(formatLevel2Key(siteId, getScanStartTimeMs(scanId), '_V06'), dualPolVolume.file);
}
const backend = await startArchiveBackend({ LEVEL2_BUCKET_URL: bucket.url });
const headersByTier = { free: {}, plus: (await backend.createSession('plus')).headers };
afterAll(() => Promise.all([backend.stop(), bucket.stop()]));

/** One path for each route whose tier depends on its scan. */
async function listScanPaths({ siteId, scanId }) {
  const detailPath = `/sites/${siteId}/scans/${scanId}`;
  const { revision } = await backend.fetchJson(detailPath);
  const cut = { siteId, scanId, revision, cutIndex: 0 };
  const volume = { ...cut, motion: { headingDeg: 60, speedMps: 0 }, cutCount: 2 };
  const origin = { eastM: 0, northM: 0 };
  return [
    detailPath,
    getPatchPath({ ...cut, product: 'REF', region: 'overview' }),
    getRotationPath(cut),
    getStormMotionPath(cut),
    getMeltingLayerPath(cut),
    getOfficialMarkersPath(siteId, scanId),
    getGridPath(volume, 'REF', gridResolutionSchema.options[0], {
      ...origin,
      widthM: GRID_WIDTHS_M[0],
    }),
    getCrossSectionPath(volume, 'REF', { start: origin, end: { eastM: 10_000, northM: 0 } }),
  ];
}

/** The routes under a scan that need Ultra, whichever scan it is. */
function listFormulaPaths(scan) {
  const revisionPath = `/sites/${scan.siteId}/scans/${scan.scanId}/${scan.revision}`;
  const product = { expression: 'REF', colorTable: { stops: [{ value: 0 }, { value: 1 }] } };
  const volume = { ...scan, motion: { headingDeg: 60, speedMps: 0 }, cutCount: 2 };
  const line = { start: { eastM: 0, northM: 0 }, end: { eastM: 10_000, northM: 0 } };
  return [
    `${revisionPath}/cuts/0/formula/overview?expression=REF&min=0&max=1`,
    `${revisionPath}/cuts/0/formula-summary?expression=REF`,
    getCrossSectionPath(volume, product, line),
  ];
}

function listSpanPaths(span) {
  return ['scans', 'warnings', 'watches', 'storm-reports'].map((resource) =>
    getSiteSpanPath(span, resource),
  );
}

async function expectRefusals(paths, headers) {
  for (const path of paths) {
    expect(await readError(await backend.request(path, headers)), path).toEqual(REFUSAL);
  }
}

async function expectCacheScope(paths, expectedScope, headers) {
  for (const path of paths) {
    const response = await backend.request(path, headers);
    expect(response.status, path).toBe(200);
    expect(response.headers.get('cache-control'), path).toContain(expectedScope);
  }
}

test('these tests cover every route under a scan', async () => {
  const { paths } = await backend.fetchJson('/openapi.json');
  const scanRoutes = Object.keys(paths).filter((path) => path.includes('{scanId}'));
  const testedPaths = [...(await listScanPaths(FEATURED_SCAN)), ...listFormulaPaths(FEATURED_SCAN)];
  expect(scanRoutes).toHaveLength(testedPaths.length);
});

test('a featured scan does not unlock formulas', async () => {
  const { siteId, scanId } = FEATURED_SCAN;
  const { revision } = await backend.fetchJson(`/sites/${siteId}/scans/${scanId}`);
  await expectRefusals(listFormulaPaths({ siteId, scanId, revision }), headersByTier.plus);
});

test('a featured storm needs no token, 3D included, and caches publicly', async () => {
  const paths = [
    ...(await listScanPaths(FEATURED_SCAN)),
    ...listSpanPaths(JOPLIN),
    getEventReplayPath(JOPLIN.eventId),
  ];
  await expectCacheScope(paths, 'public', headersByTier.free);
});

test('Pro gets any other scan, cached privately', async () => {
  const paths = [
    ...(await listScanPaths(OTHER_SITE_SCAN)),
    ...listSpanPaths({ ...JOPLIN, siteId: 'KINX' }),
    getEventReplayPath(UNFEATURED_EVENT_ID),
  ];
  await expectCacheScope(paths, 'private');
});

describe.each(['free', 'plus'])('%s is refused', (tier) => {
  const headers = headersByTier[tier];

  test('a featured site outside its hours', async () => {
    await expectRefusals(await listScanPaths(EARLIER_SCAN), headers);
  });

  test('another site during featured hours, also after Pro has filled the caches', async () => {
    const paths = await listScanPaths(OTHER_SITE_SCAN);
    await Promise.all(paths.map((path) => backend.request(path)));
    await expectRefusals(paths, headers);
  });

  test('a span that exceeds the featured hours at either end', async () => {
    const spans = [
      { ...JOPLIN, startTimeMs: JOPLIN.startTimeMs - 1 },
      { ...JOPLIN, endTimeMs: JOPLIN.endTimeMs + 1 },
    ];
    await expectRefusals(spans.flatMap(listSpanPaths), headers);
  });

  test('a span whose query names a featured site and event', async () => {
    const path = getSiteSpanPath({ ...JOPLIN, siteId: 'KINX' }, 'scans');
    await expectRefusals([`${path}&siteId=KSGF&eventId=${JOPLIN.eventId}&tier=pro`], headers);
  });

  test('the replay and life chart of another event', async () => {
    await expectRefusals(
      [getEventReplayPath(UNFEATURED_EVENT_ID), getLifeChartPath(UNFEATURED_EVENT_ID)],
      headers,
    );
  });
});
