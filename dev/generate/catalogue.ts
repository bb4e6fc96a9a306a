// Builds the bundled catalogue by running the server's importer against the recordings.
import { writeFileSync } from 'node:fs';

import { BUNDLED_CATALOGUE } from '@tornado/model/catalogue-bundle';
import { decodeEvents } from '@tornado/model/catalogue-encoding';
import { buildCatalogue } from '@tornado/science/catalogue/build-catalogue';
import { downloadSources } from '@tornado/server/history/download-sources';
import { encodeCatalogue } from '@tornado/server/history/encode-catalogue';
import { historySettings } from '@tornado/server/history/settings';
import { systemClock } from '@tornado/server/system-clock';
import { HttpClient } from '@tornado/server/upstream/http-client';
import Fastify from 'fastify';
import { z } from 'zod';

import { readDerechos } from '../weather/history/derechos.ts';
import { getHistoryEnvironment, registerHistoryProviders } from '../weather/history/providers.ts';

const app = Fastify({ forceCloseConnections: true });
registerHistoryProviders(app);
const url = await app.listen({ host: '127.0.0.1', port: 0 });

const sources = await downloadSources({
  settings: z.object(historySettings).parse(getHistoryEnvironment(url)),
  clock: systemClock,
  httpClient: new HttpClient({ userAgent: 'generate-catalogue', idleTimeoutMs: 120_000 }),
  logger: console,
  sourceCache: {
    getOrLoad: (_name, _version, loadItems) => loadItems(),
    // The bundle is never built from an incomplete download.
    getStoredItems: (name) => Promise.reject(new Error(`Could not download ${name}`)),
  },
}).finally(() => app.close());

const { events } = buildCatalogue(
  { ...sources, derechos: readDerechos() },
  decodeEvents(BUNDLED_CATALOGUE.tables),
);
writeFileSync(
  new URL('../../packages/model/src/catalogue.generated.json', import.meta.url),
  JSON.stringify(encodeCatalogue(events)),
);
