import type { FastifyInstance } from 'fastify';
import { Piscina } from 'piscina';

import { hasRecordings } from '../../recordings.ts';
import type { ProviderFiles } from './provider-files.ts';

const HISTORY_PATH = '/history';

type DamageLineQuery = Record<'where' | 'resultOffset' | 'resultRecordCount', string>;

/** The import job is off: `npm run dev` turns it on, and so does a test that needs it. */
export function getHistoryEnvironment(weatherUrl: string) {
  const baseUrl = weatherUrl + HISTORY_PATH;
  return {
    SPC_DATABASE_URL: `${baseUrl}/spc`,
    STORM_EVENTS_URL: `${baseUrl}/storm-events`,
    HURDAT_URL: `${baseUrl}/hurdat`,
    DAMAGE_LINES_URL: `${baseUrl}/damage-lines`,
    HISTORY_IMPORT_ENABLED: 'false',
    HISTORY_REQUEST_INTERVAL_MS: '0',
  };
}

/** SPC's tornado database, NCEI Storm Events, HURDAT2 and the damage lines. All 404 in a bare clone. */
export function registerHistoryProviders(app: FastifyInstance) {
  let pendingFiles: Promise<ProviderFiles | null> | undefined;
  const getFiles = () => (pendingFiles ??= loadRecordedFiles());

  app.get<{ Querystring: DamageLineQuery }>(
    `${HISTORY_PATH}/damage-lines/query`,
    async ({ query }, reply) => {
      const files = await getFiles();
      if (!files) return reply.callNotFound();
      const [, start, end] =
        /^starttime >= DATE '(.+)' AND starttime < DATE '(.+)'$/.exec(query.where) ?? [];
      if (!start || !end) return { error: { code: 400, message: 'Unable to complete operation.' } };

      const features = files.damageLines
        .filter(
          ({ properties: { starttime } }) =>
            starttime >= Date.parse(start) && starttime < Date.parse(end),
        )
        .slice(Number(query.resultOffset))
        .slice(0, Number(query.resultRecordCount));
      return { type: 'FeatureCollection', features };
    },
  );

  app.get<{ Params: Record<'directory' | 'fileName', string> }>(
    `${HISTORY_PATH}/:directory/:fileName`,
    async ({ params }, reply) => {
      const directory = (await getFiles())?.directories[params.directory];
      if (directory && params.fileName === '') {
        const links = [...directory.keys()].map((name) => `<a href="${name}">${name}</a>`);
        return reply.type('text/html').send(links.join('\n'));
      }
      const bytes = directory?.get(params.fileName);
      return bytes ? reply.type('application/octet-stream').send(bytes) : reply.callNotFound();
    },
  );

  return {
    /** Serves `files` in place of the recordings. */
    setHistoryFiles(this: void, files: ProviderFiles): void {
      pendingFiles = Promise.resolve(files);
    },
  };
}

async function loadRecordedFiles(): Promise<ProviderFiles | null> {
  if (!hasRecordings) return null;
  const pool = new Piscina<undefined, ProviderFiles>({
    filename: new URL('./provider-files.ts', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
  });
  try {
    return await pool.run(undefined);
  } finally {
    await pool.destroy();
  }
}
