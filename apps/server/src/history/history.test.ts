import { startBackend } from '@tornado/dev/backend';
import { createClockStartingAt } from '@tornado/dev/clock';
import { hasRecordings } from '@tornado/dev/recordings';
import { readHistoryFile } from '@tornado/dev/weather/history/recorded-files';
import { startMemoryBucket } from '@tornado/dev/weather/memory-bucket';
import { decodeEvents } from '@tornado/model/catalogue-encoding';
import { FEATURED_STORMS } from '@tornado/model/catalogue-featured';
import { CATALOGUE_PATH, getDossierPath } from '@tornado/model/dossier';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createHistoryFiles, SPC_HEADER } from '../../test/history-files.ts';
import { connectDatabase } from '../database/connection.ts';
import { parseSettings } from '../settings.ts';
import { HttpClient } from '../upstream/http-client.ts';
import { loadBundledEvents } from './event-record.ts';
import { importHistory } from './import-history.ts';

const MOORE_ID = 'tornado-20130520-1956-ok';
const XENIA_ID = 'tornado-19740403-1930-oh';
const FIRST_ROW = '1,1980,1980-02-03,12:00:00,3,KS,3,0,0,38,-99,38,-98.9,5,100,1,1';
const SECOND_ROW = '1,2024,2024-02-03,12:00:00,3,KS,4,0,0,38,-99,38,-98.9,5,100,1,1';
const EARLY_RADAR_ROW = '1,1993,1993-02-03,12:00:00,3,KS,3,0,0,38,-99,38,-98.9,5,100,1,1';

const clock = createClockStartingAt(Date.parse('2026-05-12T22:06Z'));
let backend;
let context;
let emptyBucket;

beforeAll(async () => {
  emptyBucket = await startMemoryBucket();
  const environment = {
    HISTORY_IMPORT_ENABLED: 'true',
    HISTORY_IMPORT_DELAY_SECONDS: '0',
    SPC_DATABASE_URL: emptyBucket.url,
  };
  backend = await startBackend({ clock, environment });
  // The server's own import shares the tables under test. It ends when the oldest edition is missing.
  await vi.waitUntil(() => countRequests(/2023_torn/, emptyBucket) > 0, { timeout: 100_000 });
  const settings = parseSettings({ ...backend.environment, ...backend.weather.environment });
  const logger = pino({ level: 'silent' });
  const httpClient = new HttpClient({ userAgent: 'test', idleTimeoutMs: 30_000 });
  context = {
    settings,
    clock,
    logger,
    httpClient,
    database: connectDatabase(settings.DATABASE_URL, logger),
  };
}, 120_000);
afterAll(async () => {
  await context.database.destroy();
  await backend.stop();
  await emptyBucket.stop();
});
beforeEach(async () => {
  backend.weather.clearFaults();
  backend.weather.requestUrls.length = 0;
  for (const table of [
    'historySources',
    'historyCatalogue',
    'historyEvents',
    'historyEventChecks',
  ]) {
    await context.database.deleteFrom(table).execute();
  }
});

function importEdition(editionYear, ...rows) {
  backend.weather.setHistoryFiles(createHistoryFiles(editionYear, [SPC_HEADER, ...rows]));
  return importHistory(context, []);
}

const fetchUpdate = async (revision = '') =>
  (await (await fetch(`${backend.url}${CATALOGUE_PATH}?revision=${revision}`)).json()).update;
const fetchEvents = async () => decodeEvents((await fetchUpdate()).tables);
const requestDossier = (eventId, headers = {}) =>
  fetch(backend.url + getDossierPath(eventId), { headers });
const countRequests = (pattern, server = backend.weather) =>
  server.requestUrls.filter((url) => pattern.test(url)).length;

describe('dossiers', () => {
  it.each(FEATURED_STORMS)(
    'gives anyone the sourced summaries of $eventId',
    async ({ eventId }) => {
      const { summary } = await (await requestDossier(eventId)).json();
      const sourcedText = {
        text: expect.stringMatching(/\.$/),
        source: expect.stringMatching(/\w/),
      };
      expect(summary).toEqual({ setup: sourcedText, survey: sourcedText });
    },
  );

  it('refuses any other dossier to Free', async () => {
    const response = await requestDossier(XENIA_ID, (await backend.createSession('free')).headers);
    expect(await response.json()).toMatchObject({
      code: 'tier-required',
      details: { requiredTier: 'plus' },
    });
  });

  it('gives it to Plus, and keeps it out of shared caches', async () => {
    const response = await requestDossier(XENIA_ID, (await backend.createSession('plus')).headers);
    expect([response.status, response.headers.get('cache-control')]).toEqual([
      200,
      'private, max-age=60',
    ]);
  });

  it('answers 404 for an unknown event', async () => {
    const response = await requestDossier(
      'tornado-unknown',
      (await backend.createSession('plus')).headers,
    );
    expect(response.status).toBe(404);
  });
});

describe('importHistory', () => {
  it('adds the tornadoes of a new edition', async () => {
    await importEdition(2023, FIRST_ROW);
    await importEdition(2024, FIRST_ROW, SECOND_ROW);
    expect(await fetchEvents()).toMatchObject([
      { rating: 'F3', isRadarEra: false },
      { rating: 'EF4', isRadarEra: true },
    ]);
  });

  it('sends no catalogue to a client that has the current revision', async () => {
    await importEdition(2023, FIRST_ROW);
    expect(await fetchUpdate((await fetchUpdate()).revision)).toBeNull();
  });

  it('keeps the id of a tornado whose time was revised', async () => {
    await importEdition(2023, FIRST_ROW);
    await importEdition(2024, FIRST_ROW.replace('12:00', '12:07'));
    expect(await fetchEvents()).toMatchObject([
      { id: 'tornado-19800203-1800-ks', timeMs: Date.parse('1980-02-03T18:07Z') },
    ]);
  });

  it.each(['fail', 'truncate', 'corrupt'])(
    'publishes nothing when a provider’s replies %s',
    async (mode) => {
      await importEdition(2023, FIRST_ROW);
      backend.weather.addFault(/storm-events/, mode);
      await expect(importEdition(2024, FIRST_ROW, SECOND_ROW)).rejects.toThrow();
      expect(await fetchEvents()).toHaveLength(1);
    },
  );

  it('refuses an edition that has lost events', async () => {
    await importEdition(2024, FIRST_ROW, SECOND_ROW);
    await expect(importEdition(2025, SECOND_ROW)).rejects.toThrow(/would lose 1 events/);
    expect(await fetchEvents()).toHaveLength(2);
  });

  it('resumes after a failure without downloading finished files again', async () => {
    backend.weather.addFault(/storm-events/, 'fail');
    await expect(importEdition(2023, FIRST_ROW)).rejects.toThrow();
    backend.weather.clearFaults();
    await importEdition(2023, FIRST_ROW);
    expect(
      [/2023_torn/, /hurdat2-/, /StormEvents_/].map((pattern) => countRequests(pattern)),
    ).toEqual([1, 1, 1]);
  });

  it('asks the warning archive about each tornado once', async () => {
    await importEdition(2024, SECOND_ROW);
    await importEdition(2024, SECOND_ROW);
    expect(countRequests(/sbw_by_line/)).toBe(1);
  });

  it('does not take a failing radar bucket for an empty one', async () => {
    backend.weather.addFault(/level2/, 'fail');
    await importEdition(2024, EARLY_RADAR_ROW);
    expect(await fetchEvents()).toMatchObject([{ isRadarEra: true }]);
  });

  it('clears isRadarEra for lack of scans only while the network was being built', async () => {
    const settings = { ...context.settings, LEVEL2_BUCKET_URL: emptyBucket.url };
    backend.weather.setHistoryFiles(
      createHistoryFiles(2024, [SPC_HEADER, EARLY_RADAR_ROW, SECOND_ROW]),
    );
    await importHistory({ ...context, settings }, []);
    expect(await fetchEvents()).toMatchObject([{ isRadarEra: false }, { isRadarEra: true }]);
  });

  it.each(['fail', 'corrupt'])('publishes when the damage surveys’ replies %s', async (mode) => {
    backend.weather.addFault(/damage-lines.*2024-01-01/, mode);
    await importEdition(2024, SECOND_ROW);
    expect(await fetchEvents()).toHaveLength(1);
  });

  it('keeps the bundle’s surveyed tornadoes when the damage surveys have never loaded', async () => {
    const bundledEvents = (await loadBundledEvents()).filter(({ source }) => source === 'dat');
    backend.weather.setHistoryFiles(createHistoryFiles(2023, [SPC_HEADER, FIRST_ROW]));
    backend.weather.addFault(/damage-lines/, 'fail');
    await importHistory(context, bundledEvents);
    expect((await fetchEvents()).map(({ id }) => id)).toContain('tornado-20260506-2322-ms');
  });

  it('keeps a surveyed tornado while the damage surveys fail', async () => {
    const starttime = Date.parse('2026-04-01T22:00Z');
    const line = {
      type: 'Feature',
      geometry: {
        type: 'LineString',
        coordinates: [
          [-99, 38],
          [-98.9, 38],
        ],
      },
      properties: {
        starttime,
        endtime: starttime + 600_000,
        efscale: 'EF3',
        maxwind: 150,
        length: 5,
        width: 100,
        fatalities: 0,
        injuries: 0,
      },
    };
    const files = createHistoryFiles(2023, [SPC_HEADER, FIRST_ROW]);
    backend.weather.setHistoryFiles({ ...files, damageLines: [line] });
    await importHistory(context, []);

    backend.weather.addFault(/damage-lines/, 'fail');
    const nextDayClock = createClockStartingAt(Date.parse('2026-05-13T22:06Z'));
    await importHistory({ ...context, clock: nextDayClock }, []);
    expect(await fetchEvents()).toMatchObject([{ source: 'spc' }, { source: 'dat' }]);
  });
});

it('starts the first import by itself after start-up', () => {
  expect(countRequests(/2025_torn/, emptyBucket)).toBe(1);
});

describe.skipIf(!hasRecordings)('with recordings', () => {
  async function importMooreDay() {
    const [header, ...rows] = readHistoryFile('spc/1950-2022_torn.csv.gz')
      .toString()
      .split(/\r?\n/);
    const spcLines = [header, ...rows.filter((row) => row.includes(',2013-05-20,'))];
    backend.weather.setHistoryFiles(
      createHistoryFiles(
        2023,
        spcLines,
        readHistoryFile('ncei/bulk_tornado_OK_May2013_transcribed.csv'),
      ),
    );
    await importHistory(context, []);
    return (await requestDossier(MOORE_ID)).json();
  }

  it('imports Moore’s survey', async () => {
    const { survey } = await importMooreDay();
    expect(survey.narrative).toContain('Plaza Towers');
  });

  it('finds Moore’s 16 minutes of lead time', async () => {
    const { warningTimeline } = await importMooreDay();
    expect(warningTimeline.leadTimeMs).toBe(16 * 60_000);
  });
});
