import { decodeEvents } from '@tornado/model/catalogue-encoding';
import type { Survey } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { getRadarTarget, type RadarTarget } from '@tornado/science/catalogue/radar-target';

import type { Database } from '../database/connection.ts';
import { createNotFoundError } from '../http/api-error.ts';
import { getHistoryDatabase } from './tables.ts';

export interface EventRecord {
  event: HistoricEvent;
  survey: Survey | null;
  radarTarget: RadarTarget;
}

let bundledEvents: Promise<HistoricEvent[]> | undefined;

/** Loaded on first use, so that an idle server does not hold the catalogue. */
export function loadBundledEvents(): Promise<HistoricEvent[]> {
  bundledEvents ??= import('@tornado/model/catalogue-bundle').then(({ BUNDLED_CATALOGUE }) =>
    decodeEvents(BUNDLED_CATALOGUE.tables),
  );
  return bundledEvents;
}

/** The imported event or, before the first import, the bundled one. Throws a 404 ApiError. */
export async function getEventRecord(database: Database, eventId: string): Promise<EventRecord> {
  const row = await getHistoryDatabase(database)
    .selectFrom('historyEvents')
    .select(['event', 'survey'])
    .where('id', '=', eventId)
    .executeTakeFirst();
  const event = row?.event ?? (await loadBundledEvents()).find(({ id }) => id === eventId);
  if (!event) throw createNotFoundError(`No event has id ${eventId}`);

  const survey = row?.survey ?? null;
  return { event, survey, radarTarget: getRadarTarget(event, survey?.track) };
}
