import { FEATURED_STORMS, findFeaturedStorm } from '@tornado/model/catalogue-featured';
import { EVENT_TYPES, type HistoricEvent } from '@tornado/model/historic-event';
import { buildCatalogue, type BuiltCatalogue } from '@tornado/science/catalogue/build-catalogue';

import type { Database } from '../database/connection.ts';
import { checkEvents, type ImportContext } from './check-events.ts';
import { downloadSources } from './download-sources.ts';
import { encodeCatalogue } from './encode-catalogue.ts';
import { createSourceCache } from './source-cache.ts';
import { getHistoryDatabase } from './tables.ts';

/** Revisions remove a few events. Losing more of one type means that a source is incomplete. */
const MAX_LOST_FRACTION = 0.01;
const INSERT_BATCH_SIZE = 500;

/**
 * Rebuilds the catalogue from the providers' files, keeping the ids of the last import and of
 * `bundledEvents`. If a required download or the result is faulty, it rejects and publishes nothing.
 */
export async function importHistory(
  context: ImportContext,
  bundledEvents: readonly HistoricEvent[],
): Promise<void> {
  const { database } = context;
  const sources = await downloadSources({ ...context, sourceCache: createSourceCache(database) });

  const rows = await getHistoryDatabase(database)
    .selectFrom('historyEvents')
    .select('event')
    .execute();
  // Derechos come only from the bundle, so a release can add to them.
  const importedEvents = rows.map(({ event }) => event).filter(({ type }) => type !== 'derecho');
  const previousEvents =
    rows.length > 0
      ? [...importedEvents, ...bundledEvents.filter(({ type }) => type === 'derecho')]
      : bundledEvents;
  const catalogue = buildCatalogue(sources, previousEvents);
  assertEventsAreKept(previousEvents, catalogue.events);

  await publishCatalogue(database, catalogue);
  await checkEvents(context, catalogue);
  await publishCatalogue(database, catalogue);
}

function assertEventsAreKept(
  previousEvents: readonly HistoricEvent[],
  events: HistoricEvent[],
): void {
  const ids = new Set(events.map(({ id }) => id));
  for (const type of EVENT_TYPES) {
    const previousIds = previousEvents.filter((event) => event.type === type).map(({ id }) => id);
    const lostIds = previousIds.filter((id) => !ids.has(id));
    const losesFeaturedStorm = FEATURED_STORMS.some(({ eventId }) => lostIds.includes(eventId));
    if (losesFeaturedStorm || lostIds.length > MAX_LOST_FRACTION * previousIds.length) {
      throw new Error(
        `The import would lose ${lostIds.length} events, starting with ${lostIds[0]}`,
      );
    }
  }
}

/** Replaces the catalogue in one transaction, clearing `isRadarEra` where the bucket has no scans. */
async function publishCatalogue(database: Database, catalogue: BuiltCatalogue): Promise<void> {
  await getHistoryDatabase(database)
    .transaction()
    .execute(async (transaction) => {
      const checks = await transaction
        .selectFrom('historyEventChecks')
        .select('eventId')
        .where('hasScans', '=', false)
        .execute();
      const idsWithoutScans = new Set(checks.map(({ eventId }) => eventId));
      const events = catalogue.events.map((event) =>
        idsWithoutScans.has(event.id) && !findFeaturedStorm(event.id)
          ? { ...event, isRadarEra: false }
          : event,
      );

      await transaction.deleteFrom('historyCatalogue').execute();
      await transaction.insertInto('historyCatalogue').values(encodeCatalogue(events)).execute();

      const rows = events.map((event) => ({
        id: event.id,
        event,
        survey: catalogue.surveysByEventId.get(event.id) ?? null,
      }));
      await transaction.deleteFrom('historyEvents').execute();
      for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
        await transaction
          .insertInto('historyEvents')
          .values(rows.slice(index, index + INSERT_BATCH_SIZE))
          .execute();
      }
    });
}
