import { eventBalloonSchema } from '@tornado/model/sounding';
import { getRadarTarget } from '@tornado/science/catalogue/radar-target';
import PQueue from 'p-queue';

import { createStorage } from '../cache/storage.ts';
import type { ImportContext } from '../history/check-events.ts';
import { processEvents } from '../history/event-queue.ts';
import { getHistoryDatabase } from '../history/tables.ts';
import { BalloonSoundings } from './balloon-soundings.ts';
import { getSoundingDatabase } from './tables.ts';

const MEMORY_CACHE_MB = 8;

function createBalloonSource(context: ImportContext): BalloonSoundings {
  const { database, settings, logger } = context;
  const { responseCache } = createStorage('archive', database, {
    logger,
    settings: { ...settings, CACHE_MEMORY_MB: MEMORY_CACHE_MB },
  });
  const requestQueue = new PQueue({
    concurrency: 1,
    intervalCap: 1,
    interval: settings.HISTORY_REQUEST_INTERVAL_MS,
  });
  return new BalloonSoundings({ ...context, responseCache }, requestQueue);
}

/** Stores the nearest balloon's indices for each imported event that has not been searched yet. */
export async function importEventBalloons(context: ImportContext): Promise<void> {
  const tables = getSoundingDatabase(context.database);
  const eventRows = await getHistoryDatabase(context.database)
    .selectFrom('historyEvents')
    .select('event')
    .execute();
  const searchedRows = await tables.selectFrom('eventBalloons').select('eventId').execute();
  const searchedIds = new Set(searchedRows.map(({ eventId }) => eventId));
  const pendingEvents = eventRows
    .map(({ event }) => event)
    .filter(({ id }) => !searchedIds.has(id));

  const balloons = createBalloonSource(context);
  await processEvents(context, pendingEvents, async (event) => {
    const { focus } = getRadarTarget(event);
    const sounding = await balloons.fetchSounding(focus, focus.timeMs);
    const balloon = sounding && eventBalloonSchema.parse({ ...sounding, focus });
    await tables.insertInto('eventBalloons').values({ eventId: event.id, balloon }).execute();
  });
}
