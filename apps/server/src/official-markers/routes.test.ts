import { startBackend } from '@tornado/dev/backend';
import { hasRecordings } from '@tornado/dev/recordings';
import { getLiveScene, getLiveSupercell } from '@tornado/dev/simulation/scene';
import { getStormPosition, getVortex } from '@tornado/dev/simulation/storm';
import { getOfficialMarkersPath } from '@tornado/model/official-markers';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT, MS_PER_MINUTE } from '@tornado/model/units';
import { getDistanceM } from '@tornado/science/geodesy';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

const VOLUME_TIME_MS = Date.parse('2026-05-12T22:00Z');
const NEWEST_SCAN_ID = '20260512_220000';

// Each test uses its own site, so that no test reads what another cached.
let backend;
let nowMs = VOLUME_TIME_MS;
const clock = { getTimeMs: () => nowMs };

beforeAll(async () => {
  backend = await startBackend({ clock });
});
afterAll(() => backend.stop());
beforeEach(() => {
  nowMs = VOLUME_TIME_MS + 6 * MS_PER_MINUTE;
  backend.weather.clearFaults();
  backend.weather.simulator.setSceneSource(getLiveScene);
});

async function requestMarkers(siteId, scanId = NEWEST_SCAN_ID, { url, createSession } = backend) {
  const { headers } = await createSession('pro');
  return fetch(url + getOfficialMarkersPath(siteId, scanId), { headers });
}
const fetchMarkers = async (...request) => (await requestMarkers(...request)).json();
const getStatuses = ({ mesocyclones, tvs, stormTracks }) => [
  mesocyclones.status,
  tvs.status,
  stormTracks.status,
];
const getSupercell = (siteId) => getLiveSupercell(findSite(siteId), VOLUME_TIME_MS);

describe('a simulated supercell', () => {
  it.each(['mesocyclones', 'tvs'])(
    'has a marker in %s at its vortex, with its ΔV',
    async (layer) => {
      const vortex = getVortex(getSupercell('KTLX'), VOLUME_TIME_MS);
      const { status, markers } = (await fetchMarkers('KTLX'))[layer];

      expect([status, markers.length]).toEqual(['detected', 1]);
      expect(getDistanceM(markers[0], vortex)).toBeLessThan(300);
      expect(markers[0].attributes.lowLevelDeltaVMps).toBeCloseTo(vortex.deltaVMps, 0);
    },
  );

  it('has the TVS of an earlier volume where the vortex then was', async () => {
    const vortex = getVortex(getSupercell('KINX'), Date.parse('2026-05-12T21:30Z'));
    const { tvs } = await fetchMarkers('KINX', '20260512_213000');
    expect(getDistanceM(tvs.markers[0], vortex)).toBeLessThan(300);
  });

  it('has a forecast track that leads to its later position', async () => {
    const [track] = (await fetchMarkers('KVNX')).stormTracks.markers;
    const timeMs = VOLUME_TIME_MS + 2 * track.forecastIntervalMs;
    const expectedPosition = getStormPosition(getSupercell('KVNX'), timeMs);
    expect(getDistanceM(track.forecastTrack[2], expectedPosition)).toBeLessThan(400);
  });

  it('gives its heading as the mean cell motion when it is alone', async () => {
    const supercells = [getSupercell('KFDR')];
    backend.weather.simulator.setSceneSource((site) => ({ site, supercells, cells: [] }));
    const { meanCellMotion } = await fetchMarkers('KFDR');
    expect(meanCellMotion).toEqual({ headingDeg: 60, speedMps: expect.closeTo(12, 0) });
  });
});

describe('matching by time', () => {
  it('accepts a volume stamped seconds earlier, in the previous hour', async () => {
    const markers = await fetchMarkers('KAMA', '20260512_215957');
    expect(getStatuses(markers)).toEqual(['detected', 'detected', 'detected']);
  });

  it('never substitutes a neighbouring volume', async () => {
    const markers = await fetchMarkers('KDDC', '20260512_213200');
    expect(getStatuses(markers)).toEqual(['notAvailable', 'notAvailable', 'notAvailable']);
  });
});

describe('status', () => {
  it('is noneDetected under a clear sky', async () => {
    backend.weather.simulator.setSceneSource((site) => ({ site, supercells: [], cells: [] }));
    const emptyLayer = { status: 'noneDetected', markers: [] };
    expect(await fetchMarkers('KICT')).toEqual({
      mesocyclones: emptyLayer,
      tvs: emptyLayer,
      stormTracks: emptyLayer,
      meanCellMotion: null,
    });
  });

  it('is pending until the volume ends', async () => {
    const during = await fetchMarkers('KTWX', '20260512_220500');
    nowMs += 5 * MS_PER_MINUTE;
    const after = await fetchMarkers('KTWX', '20260512_220500');

    expect(getStatuses(during)).toEqual(['pending', 'pending', 'pending']);
    expect(getStatuses(after)).toEqual(['detected', 'detected', 'detected']);
  });

  it('is notAvailable for a TVS that has left the file server', async () => {
    const markers = await fetchMarkers('KEAX', '20260511_120000');
    expect(getStatuses(markers)).toEqual(['detected', 'notAvailable', 'detected']);
  });

  it.each([
    ['fail', 'KSGF'],
    ['truncate', 'KLZK'],
    ['corrupt', 'KSHV'],
  ])('is sourceFailed when product downloads %s', async (faultMode, siteId) => {
    backend.weather.addFault(/level3\/[A-Z]|nws-files/, faultMode);
    const markers = await fetchMarkers(siteId);
    expect(getStatuses(markers)).toEqual(['sourceFailed', 'sourceFailed', 'sourceFailed']);
  });

  it('is sourceFailed when an error page replaces the directory index', async () => {
    backend.weather.addFault(/SI\.kgld\/$/, 'corrupt');
    expect((await fetchMarkers('KGLD', '20260512_213000')).tvs.status).toBe('sourceFailed');
  });

  it('recovers after the source does', async () => {
    backend.weather.addFault(/level3/, 'fail');
    const during = await fetchMarkers('KUEX');
    backend.weather.clearFaults();
    nowMs += 11_000;
    const after = await fetchMarkers('KUEX');

    expect(getStatuses(during)).toEqual(['sourceFailed', 'detected', 'sourceFailed']);
    expect(getStatuses(after)).toEqual(['detected', 'detected', 'detected']);
  });

  it('is sourceFailed for a stalled source alone', async () => {
    const stalledBackend = await startBackend({
      clock,
      environment: { OFFICIAL_MARKERS_TIMEOUT_MS: '100' },
    });
    onTestFinished(stalledBackend.stop);
    stalledBackend.weather.addFault(/nws-files/, 'stall');

    await expect
      .poll(async () => getStatuses(await fetchMarkers('KOAX', NEWEST_SCAN_ID, stalledBackend)), {
        timeout: 10_000,
      })
      .toEqual(['detected', 'sourceFailed', 'detected']);
  });
});

describe('caching', () => {
  it('sends each upstream request once for 20 viewers', async () => {
    await Promise.all(Array.from({ length: 20 }, () => fetchMarkers('KDMX')));
    const requestUrls = backend.weather.requestUrls.filter((url) => /dmx/i.test(url));

    expect(requestUrls).toContain('/level3/DMX_NMD_2026_05_12_22_00_00');
    expect(requestUrls).toEqual([...new Set(requestUrls)]);
  });

  it('shares products with another server process', async () => {
    const expected = await fetchMarkers('KDVN');
    const { DATABASE_URL } = backend.environment;
    const secondBackend = await startBackend({ clock, environment: { DATABASE_URL } });
    onTestFinished(secondBackend.stop);

    expect(await fetchMarkers('KDVN', NEWEST_SCAN_ID, secondBackend)).toEqual(expected);
    expect(secondBackend.weather.requestUrls.filter((url) => /dvn/i.test(url))).toEqual([]);
  });

  it.each([
    [NEWEST_SCAN_ID, 'public, max-age=3600'],
    ['20260512_220500', 'public, max-age=0'],
    ['20250512_220000', 'private, max-age=60'],
  ])('answers scan %s with Cache-Control: %s', async (scanId, expectedHeader) => {
    const response = await requestMarkers('KARX', scanId);
    expect(response.headers.get('cache-control')).toBe(expectedHeader);
  });
});

it.each([
  ['KZZZ', NEWEST_SCAN_ID],
  ['KTLX', '20261399_990000'],
])('rejects site %s with scan %s', async (siteId, scanId) => {
  expect((await requestMarkers(siteId, scanId)).status).toBe(400);
});

describe.skipIf(!hasRecordings)('recorded products', () => {
  it('gives the markers and mean motion of Moore 2013', async () => {
    const { mesocyclones, tvs, stormTracks, meanCellMotion } = await fetchMarkers(
      'KTLX',
      '20130520_201643',
    );

    expect([mesocyclones, tvs, stormTracks].map(({ markers }) => markers.length)).toEqual([
      6, 4, 22,
    ]);
    expect(getDistanceM(tvs.markers[0], { lat: 35.3237, lon: -97.5255 })).toBeLessThan(20);
    expect(meanCellMotion).toEqual({ headingDeg: 233 - 180, speedMps: 28 * MPS_PER_KNOT });
  });

  it('reads a TVS of 2023 from the file server', async () => {
    nowMs = Date.parse('2023-04-20T02:05Z');
    expect((await fetchMarkers('KTLX', '20230420_015559')).tvs.markers).toHaveLength(2);
  });
});
