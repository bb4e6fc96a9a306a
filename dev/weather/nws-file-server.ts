// The TVS directories of the NWS file server: a ring of numbered files, `sn.last` and an HTML index.
import type { Clock } from '@tornado/model/clock';
import { findSite } from '@tornado/model/sites';
import type { FastifyInstance } from 'fastify';

import { VOLUME_INTERVAL_MS } from '../simulation/scan-plan.ts';
import type { Level3File, ListLevel3Files } from './level3-files.ts';

export const NWS_FILE_SERVER_PATH = '/nws-files';
const RING_FILE_COUNT = 251;

function getFileName({ volumeTimeMs }: Level3File): string {
  const fileNumber = Math.floor(volumeTimeMs / VOLUME_INTERVAL_MS) % RING_FILE_COUNT;
  return `sn.${String(fileNumber).padStart(4, '0')}`;
}

function formatIndexRow([fileName, file]: [string, Level3File]): string {
  const [, day, month, year, time = ''] = new Date(file.lastModifiedMs).toUTCString().split(' ');
  return (
    `<tr><td><a href="${fileName}">${fileName}</a></td>` +
    `<td align="right">${day}-${month}-${year} ${time.slice(0, 5)}  </td>` +
    `<td align="right">${(file.sizeBytes / 1024).toFixed(1)}K</td></tr>`
  );
}

export function registerNwsFileServer(
  app: FastifyInstance,
  clock: Clock,
  listFiles: ListLevel3Files,
): void {
  app.get<{ Params: { directory: string; '*': string } }>(
    `${NWS_FILE_SERVER_PATH}/SL.us008001/DF.of/DC.radar/DS.61tvs/:directory/*`,
    async ({ params: { directory, '*': fileName } }, reply) => {
      const site = findSite(directory.replace('SI.', '').toUpperCase());
      const oldestTimeMs = clock.getTimeMs() - RING_FILE_COUNT * VOLUME_INTERVAL_MS;
      const files = site ? listFiles(site, 'tvs', oldestTimeMs) : [];
      const newestFile = files.at(-1);
      if (!newestFile) return reply.code(404).send('Not Found');

      const filesByName = new Map(files.map((file) => [getFileName(file), file]));
      filesByName.set('sn.last', newestFile);
      if (!fileName) {
        const rows = [...filesByName].map(formatIndexRow).sort().join('\n');
        return reply.type('text/html').send(`<html><body><table>\n${rows}\n</table></body></html>`);
      }

      const file = filesByName.get(fileName);
      if (!file) return reply.code(404).send('Not Found');
      return reply.type('application/octet-stream').send(await file.readBody());
    },
  );
}
