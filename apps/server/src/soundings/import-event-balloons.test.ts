import { createClockStartingAt } from '@tornado/dev/clock';
import { hasRecordings } from '@tornado/dev/recordings';
import { getEventBalloonPath } from '@tornado/model/sounding';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';

import { startSoundingBackend } from '../../test/sounding-backend.ts';
import { connectDatabase } from '../database/connection.ts';
import { loadBundledEvents } from '../history/event-record.ts';
import { parseSettings } from '../settings.ts';
import { HttpClient } from '../upstream/http-client.ts';
import { importEventBalloons } from './import-event-balloons.ts';

const BRIDGE_CREEK_ID = 'tornado-19990503-2326-ok';

let backend;
let context;
beforeAll(async () => {
  backend = await startSoundingBackend({ HISTORY_REQUEST_INTERVAL_MS: '0' });
  const logger = pino({ level: 'silent' });
  context = {
    logger,
    settings: parseSettings(backend.environment),
    clock: createClockStartingAt(Date.parse('2026-05-12T22:06Z')),
    httpClient: new HttpClient({ userAgent: 'test', idleTimeoutMs: 30_000 }),
    database: connectDatabase(backend.environment.DATABASE_URL, logger),
  };
});
afterEach(() => backend.weather.clearFaults());
afterAll(() => context.database.destroy().then(backend.stop));

function createTornado(id, time) {
  return {
    id,
    type: 'tornado',
    timeMs: Date.parse(time),
    endTimeMs: null,
    lengthM: 0,
    path: [{ lat: 35.3, lon: -97.3 }],
  };
}

async function importEvent(event) {
  await context.database.insertInto('historyEvents').values({ id: event.id, event }).execute();
  await importEventBalloons(context);
}

async function fetchBalloon(eventId, headers = backend.headers) {
  return (await fetch(backend.url + getEventBalloonPath(eventId), { headers })).json();
}

it('stores the nearest launch’s indices, without its levels', async () => {
  const event = createTornado('tornado-20260510-2200-ok', '2026-05-10T22:00Z');
  await importEvent(event);
  const { balloon } = await fetchBalloon(event.id);
  expect(balloon).toMatchObject({
    validTimeMs: Date.parse('2026-05-11T00:00Z'),
    shear06Kt: expect.closeTo(50, 0),
  });
  expect(balloon).not.toHaveProperty('levels');
});

it('stores null for an event with no launch', async () => {
  const event = createTornado('tornado-19800203-1800-ks', '1980-02-03T18:00Z');
  await importEvent(event);
  const rows = await context.database.selectFrom('eventBalloons').selectAll().execute();
  expect(rows).toContainEqual({ eventId: event.id, balloon: null });
});

it('searches again in the next run after the archive failed', async () => {
  const event = createTornado('tornado-20260511-1300-ok', '2026-05-11T13:00Z');
  backend.weather.addFault(/raob\.py/, 'fail');
  await importEvent(event);
  backend.weather.clearFaults();
  await importEventBalloons(context);
  expect((await fetchBalloon(event.id)).balloon.validTimeMs).toBe(Date.parse('2026-05-11T12:00Z'));
});

it('refuses Free the balloon of an event that is not featured', async () => {
  expect(await fetchBalloon('tornado-19740403-1930-oh', {})).toMatchObject({
    code: 'tier-required',
  });
});

it.skipIf(!hasRecordings)(
  'gives anyone Norman’s balloon for the featured Bridge Creek tornado',
  async () => {
    await importEvent((await loadBundledEvents()).find(({ id }) => id === BRIDGE_CREEK_ID));
    expect((await fetchBalloon(BRIDGE_CREEK_ID, {})).balloon.source.stationId).toBe('KOUN');
  },
);
