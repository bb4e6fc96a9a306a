import { simulateProfile } from '@tornado/dev/weather/soundings/atmosphere';
import { getSoundingPath } from '@tornado/model/sounding';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { startSoundingBackend } from '../../test/sounding-backend.ts';

const NORMAN = { lat: 35.22, lon: -97.35 };
const SEATTLE = { lat: 47.61, lon: -122.33 };
const LEADVILLE = { lat: 39.25, lon: -106.29 };
const HONOLULU = { lat: 21.31, lon: -157.86 };

// A test that counts downloads or injects a fault uses a day of its own.
let backend;
beforeAll(async () => {
  backend = await startSoundingBackend();
});
afterEach(() => backend.weather.clearFaults());
afterAll(() => backend.stop());

describe('model soundings', () => {
  it('uses the previous run’s first forecast for the current hour', async () => {
    const { body } = await backend.requestSounding(NORMAN);
    expect(body).toMatchObject({
      placeName: 'Norman, OK',
      timeZone: 'America/Chicago',
      validTimeMs: Date.parse('2026-05-12T22:00Z'),
      source: { kind: 'model', runTimeMs: Date.parse('2026-05-12T21:00Z'), forecastHour: 1 },
    });
  });

  it('uses the analysis of the nearest hour for a past time', async () => {
    const { body } = await backend.requestSounding(NORMAN, '2026-05-01T18:40Z');
    expect(body.source).toEqual({
      kind: 'model',
      runTimeMs: Date.parse('2026-05-01T19:00Z'),
      forecastHour: 0,
    });
  });

  it('turns grid-relative winds back to east and north', async () => {
    const { body } = await backend.requestSounding(SEATTLE);
    const [{ uKt, vKt }] = simulateProfile(body);
    expect(body.levels[0]).toMatchObject({
      uKt: expect.closeTo(uKt, 0),
      vKt: expect.closeTo(vKt, 0),
    });
  });

  it('leaves out the pressure levels under the ground', async () => {
    const { body } = await backend.requestSounding(LEADVILLE);
    const [surface] = simulateProfile(body);
    expect(body.levels.slice(0, 2).map(({ pHpa }) => pHpa)).toEqual([
      expect.closeTo(surface.pHpa, 0),
      800,
    ]);
  });

  it('downloads an hour once for concurrent and later requests', async () => {
    const time = '2026-05-02T18:00Z';
    const responses = await Promise.all(
      [NORMAN, SEATTLE].map((position) => backend.requestSounding(position, time)),
    );
    responses.push(await backend.requestSounding(LEADVILLE, time));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(backend.listModelDownloads().filter((url) => url.includes('20260502'))).toHaveLength(1);
  });

  it('imports an hour again after the cache has evicted it', async () => {
    const { body: expected } = await backend.requestSounding(NORMAN);
    const pool = new pg.Pool({ connectionString: backend.environment.DATABASE_URL });
    await pool.query('delete from cache_entries').finally(() => pool.end());
    expect((await backend.requestSounding(NORMAN)).body).toEqual(expected);
  });

  it.each(['fail', 'truncate', 'corrupt'])(
    'answers 502 when the download’s fault is %s',
    async (mode) => {
      backend.weather.addFault(/grib2$/, mode);
      expect((await backend.requestSounding(NORMAN, '2026-05-03T18:00Z')).status).toBe(502);
    },
  );
});

describe('balloon soundings', () => {
  it('uses the latest launch of the nearest station off the model’s grid', async () => {
    const { body } = await backend.requestSounding(HONOLULU);
    expect(body).toMatchObject({
      validTimeMs: Date.parse('2026-05-12T12:00Z'),
      source: { kind: 'balloon' },
    });
    // The simulated station is at the Molokai radar.
    expect(body.source.distanceM / 1000).toBeCloseTo(73, -1);
  });

  it('answers 404 far from every station', async () => {
    expect((await backend.requestSounding({ lat: 0, lon: -140 })).status).toBe(404);
  });

  it.each(['fail', 'corrupt'])(
    'answers 502, not 404, when the archive’s fault is %s',
    async (mode) => {
      backend.weather.addFault(/raob\.py/, mode);
      expect((await backend.requestSounding(NORMAN, '2005-06-01T00:00Z')).status).toBe(502);
    },
  );
});

describe('requests', () => {
  it('refuses a tier below Pro', async () => {
    const { headers } = await backend.createSession('plus');
    const response = await fetch(backend.url + getSoundingPath(NORMAN), { headers });
    expect(await response.json()).toMatchObject({
      code: 'tier-required',
      details: { requiredTier: 'pro' },
    });
  });

  it.each(['lat=91&lon=0', 'lat=&lon=-97', 'lat=35', 'lat=35&lon=-97&timeMs=9999999999999'])(
    'answers 400 to %s',
    async (query) => {
      const response = await fetch(`${backend.url}/sounding?${query}`, {
        headers: backend.headers,
      });
      expect(response.status).toBe(400);
    },
  );
});

it('decodes the next hour before it begins when prefetching is enabled', async () => {
  const prefetchingBackend = await startSoundingBackend(
    { RAP_PREFETCH_ENABLED: 'true' },
    '2026-05-12T22:58Z',
  );
  onTestFinished(prefetchingBackend.stop);
  await prefetchingBackend.feeds.pollFeeds(['model-hour', 'model-hour']);
  expect(prefetchingBackend.listModelDownloads()).toEqual([
    '/rap/rap.20260512/rap.t22z.awp130pgrbf01.grib2',
  ]);
});
