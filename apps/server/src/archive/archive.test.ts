import { hasRecordings } from '@tornado/dev/recordings';
import { formatLevel2Key } from '@tornado/dev/weather/level2-key';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import {
  getArchivedWarningTextPath,
  getEventReplayPath,
  getSiteSpanPath,
} from '@tornado/model/archive-api';
import { findFeaturedStorm } from '@tornado/model/catalogue-featured';
import { selectWarningsAt } from '@tornado/model/warning';
import { isInsidePolygons } from '@tornado/science/polygons';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { startArchiveBackend } from '../../test/archive-backend.ts';
import { readError, smallVolume } from '../../test/radar-backend.ts';

const bucket = await startMemoryBucket();
const backend = await startArchiveBackend({ LEVEL2_BUCKET_URL: bucket.url });
afterAll(() => Promise.all([backend.stop(), bucket.stop()]));
afterEach(() => {
  bucket.clearFaults();
  backend.weather.clearFaults();
});

function addScan(siteId, time) {
  bucket.putObject(formatLevel2Key(siteId, Date.parse(time), '_V06'), smallVolume.file);
}

function createSpan(siteId, startTime, endTime) {
  return { siteId, startTimeMs: Date.parse(startTime), endTimeMs: Date.parse(endTime) };
}

const requestSpan = (span, resource) => backend.request(getSiteSpanPath(span, resource));
const fetchSpan = (span, resource) => backend.fetchJson(getSiteSpanPath(span, resource));

describe('scan list', () => {
  test('crosses 00Z and keeps to its span', async () => {
    for (const time of ['01T22:55', '01T23:55', '02T00:05', '02T01:05'])
      addScan('KTLX', `2015-06-${time}Z`);
    const { scans } = await fetchSpan(
      createSpan('KTLX', '2015-06-01T23:00Z', '2015-06-02T01:00Z'),
      'scans',
    );
    expect(scans.map(({ scanId }) => scanId)).toEqual(['20150601_235500', '20150602_000500']);
  });

  test('is an error, not an empty list, when the bucket fails', async () => {
    bucket.addFault(/KICT/, 'fail');
    const response = await requestSpan(
      createSpan('KICT', '2015-06-01T20:00Z', '2015-06-01T22:00Z'),
      'scans',
    );
    expect(await readError(response)).toEqual({ status: 502, code: 'upstream-unavailable' });
  });

  test.each([
    ['is over eight hours long', '2015-06-01T20:01Z'],
    ['ends before it starts', '2015-06-01T11:00Z'],
    ['has no valid end', 'never'],
  ])('refuses a span that %s', async (_description, endTime) => {
    const response = await requestSpan(createSpan('KTLX', '2015-06-01T12:00Z', endTime), 'scans');
    expect(await readError(response)).toEqual({ status: 400, code: 'invalid-request' });
  });
});

describe('event replay', () => {
  test('uses the next nearest site when the nearest was down during the tornado', async () => {
    addScan('KBMX', '2021-01-26T04:12Z');
    addScan('KHTX', '2021-01-26T04:46Z');
    expect(await backend.fetchReplay('tornado-20210126-0440-al')).toMatchObject({
      siteId: 'KHTX',
      focus: { timeMs: Date.parse('2021-01-26T04:46Z') },
    });
  });

  test('names the nearest site when none has scans', async () => {
    expect(await backend.fetchReplay('tornado-20220323-0021-la')).toMatchObject({ siteId: 'KLIX' });
  });

  test.each([
    ['Xenia 1974, which is before the radar era', 'tornado-19740403-1930-oh'],
    ['an unknown event', 'tornado-unknown'],
  ])('does not exist for %s', async (_description, eventId) => {
    const response = await backend.request(getEventReplayPath(eventId));
    expect(await readError(response)).toEqual({ status: 404, code: 'not-found' });
  });
});

describe('past warnings', () => {
  // The simulated warning for this tornado is issued at 22:08 and updated at 22:18 and 22:28.
  const ODESSA_SPAN = createSpan('KMAF', '2019-05-20T22:00Z', '2019-05-20T22:20Z');
  const countPolygonRequests = () =>
    backend.weather.requestUrls.filter((url) => url.includes('sbw.geojson')).length;

  test('include each update', async () => {
    const versions = await fetchSpan(ODESSA_SPAN, 'warnings');
    expect(versions.map(({ startTimeMs }) => new Date(startTimeMs).getUTCMinutes())).toEqual([
      8, 18, 28,
    ]);
  });

  test('leave out those beyond the range of the site', async () => {
    expect(await fetchSpan({ ...ODESSA_SPAN, siteId: 'KBOX' }, 'warnings')).toEqual([]);
  });

  test('are fetched once for all sites', async () => {
    await fetchSpan(ODESSA_SPAN, 'warnings');
    const requestCount = countPolygonRequests();
    await fetchSpan({ ...ODESSA_SPAN, siteId: 'KLBB' }, 'warnings');
    expect(countPolygonRequests()).toBe(requestCount);
  });

  test('have their issued text', async () => {
    const [{ textIds }] = await fetchSpan(ODESSA_SPAN, 'warnings');
    const { text } = await backend.fetchJson(getArchivedWarningTextPath(textIds[0]));
    expect(text).toContain('simulated storm');
  });

  test.each(['fail', 'corrupt'])(
    'are an error, not an empty list, on a "%s" fault',
    async (faultMode) => {
      backend.weather.addFault(/sbw/, faultMode);
      const response = await requestSpan(
        createSpan('KTLX', '2016-05-09T21:00Z', '2016-05-09T21:30Z'),
        'warnings',
      );
      expect(response.status).toBeGreaterThanOrEqual(500);
    },
  );
});

describe('past watches', () => {
  test.skipIf(!hasRecordings)('include one that is issued during the span', async () => {
    const span = createSpan('KFSD', '2024-04-26T17:10Z', '2024-04-26T17:48Z');
    expect(await fetchSpan(span, 'watches')).toMatchObject([
      {
        id: '2024-SPC-TO-A-0140',
        event: 'tornadoWatch',
        startTimeMs: Date.parse('2024-04-26T17:55Z'),
        endTimeMs: Date.parse('2024-04-27T00:03Z'),
        hailDiameterM: expect.closeTo(0.0762, 4),
      },
    ]);
  });

  test('are an error, not an empty list, when IEM fails', async () => {
    backend.weather.addFault(/spcwatch/, 'corrupt');
    const span = createSpan('KTLX', '2016-05-09T21:00Z', '2016-05-09T21:30Z');
    expect((await requestSpan(span, 'watches')).status).toBeGreaterThanOrEqual(500);
  });
});

describe.skipIf(!hasRecordings)('Moore 2013, from recordings', () => {
  const span = findFeaturedStorm('tornado-20130520-1956-ok');

  test('is under tornado emergency 26 at 20:17', async () => {
    const versions = await fetchSpan(span, 'warnings');
    const [worstWarning] = selectWarningsAt(versions, Date.parse('2013-05-20T20:17Z'));
    expect(worstWarning).toMatchObject({ id: '2013-OUN-TO-W-0026', level: 'emergency' });
    expect(isInsidePolygons({ lat: 35.34, lon: -97.49 }, worstWarning.polygons)).toBe(true);
  });

  test('has the tornado report of 19:56', async () => {
    expect(await fetchSpan(span, 'storm-reports')).toContainEqual(
      expect.objectContaining({ type: 'tornado', timeMs: Date.parse('2013-05-20T19:56Z') }),
    );
  });
});
