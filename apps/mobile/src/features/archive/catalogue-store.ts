import { decodeEvents, type EncodedCatalogue } from '@tornado/model/catalogue-encoding';
import { CATALOGUE_PATH, catalogueUpdateSchema } from '@tornado/model/dossier';
import type { HistoricEvent, TornadoEvent } from '@tornado/model/historic-event';

import type { Services } from '../../services/services';

// The revision of the bundle is the key, so a release with a newer bundle ignores an older update.
const CATALOGUE_SCHEMA = {
  feature: 'catalogue',
  migrations: [
    'CREATE TABLE catalogue_updates (bundled_revision TEXT PRIMARY KEY, revision TEXT, tables TEXT)',
  ],
};

export interface Catalogue {
  revision: string;
  events: HistoricEvent[];
  findEvent: (eventId: string | null) => HistoricEvent | undefined;
  /** The catalogued tornadoes of an outbreak. Empty for any other event. */
  listTornadoes: (event: HistoricEvent) => TornadoEvent[];
}

function createCatalogue({ revision, tables }: EncodedCatalogue): Catalogue {
  const events = decodeEvents(tables);
  return {
    revision,
    events,
    findEvent: (eventId) => events.find(({ id }) => id === eventId),
    listTornadoes: ({ id, type }) =>
      type === 'outbreak'
        ? events.filter(
            (event): event is TornadoEvent => event.type === 'tornado' && event.outbreakId === id,
          )
        : [],
  };
}

/** A static import from two lazy screens would move it into the web's start-up bundle. */
async function loadBundledCatalogue(): Promise<EncodedCatalogue> {
  return (await import('@tornado/model/catalogue-bundle')).BUNDLED_CATALOGUE;
}

/** The last downloaded catalogue or, if there is none or it cannot be read, the bundled one. */
export async function loadCatalogue({ storage }: Pick<Services, 'storage'>): Promise<Catalogue> {
  const bundled = await loadBundledCatalogue();
  const stored = await storage
    .getDatabase(CATALOGUE_SCHEMA)
    .getRows<EncodedCatalogue>(
      'SELECT revision, tables FROM catalogue_updates WHERE bundled_revision = ?',
      [bundled.revision],
    )
    .then(([row]) => row && createCatalogue(row))
    .catch(() => undefined);
  return stored ?? createCatalogue(bundled);
}

/** Downloads and stores the server's catalogue. Null when it has the same `revision`, or none. */
export async function fetchCatalogueUpdate(
  { api, storage }: Pick<Services, 'api' | 'storage'>,
  revision: string,
): Promise<Catalogue | null> {
  const { update } = await api.requestJson(CATALOGUE_PATH, catalogueUpdateSchema, {
    query: { revision },
    isAnonymous: true,
  });
  if (!update) return null;
  const catalogue = createCatalogue(update);
  const bundled = await loadBundledCatalogue();
  await storage.getDatabase(CATALOGUE_SCHEMA).runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM catalogue_updates');
    await transaction.runStatement('INSERT INTO catalogue_updates VALUES (?, ?, ?)', [
      bundled.revision,
      update.revision,
      update.tables,
    ]);
  });
  return catalogue;
}
