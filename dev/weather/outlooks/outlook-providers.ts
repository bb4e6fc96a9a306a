import type { FastifyInstance } from 'fastify';

import { IEM_PATH } from '../alerts/iem-api.ts';
import type { AlertSources } from '../alerts/nws-api.ts';
import { isNearRecordedAlerts } from '../alerts/recorded-alerts.ts';
import { isNearRecordedDay } from '../recorded-volumes.ts';
import { getRecordedLayers, listRecordedDiscussions } from './recorded-outlooks.ts';
import {
  DISCUSSION_ID_SUFFIX,
  LEVELS_BY_LAYER,
  simulateDiscussion,
  simulateOutlookLayer,
} from './simulated-outlooks.ts';

export const SPC_OUTLOOK_PATH = '/spc-outlooks';

const CENTRAL_OKLAHOMA = { lat: 35.3, lon: -97.3 };
const FILE_NAME_PATTERN = /^(day([123])otlk_(\w+))\.nolyr\.geojson$/;
const SIMULATED_TEXT = `...SUMMARY...
Supercells with tornadoes and very large hail are expected from late
afternoon into the evening.

This text was written for a simulated storm. It is not real.`;
const UNRECORDED_TEXT = 'The recording has the areas and times of this product, but not its text.';

/** SPC's outlook files, and IEM's discussions and texts. A recorded day gets nothing simulated. */
export function registerOutlookProviders(
  app: FastifyInstance,
  { clock, watchedSites }: Pick<AlertSources, 'clock' | 'watchedSites'>,
): void {
  const getOrigin = () => watchedSites.listSites().at(-1) ?? CENTRAL_OKLAHOMA;
  const getText = () => (isRecordedTime(clock.getTimeMs()) ? UNRECORDED_TEXT : SIMULATED_TEXT);

  app.get<{ Params: { fileName: string } }>(
    `${SPC_OUTLOOK_PATH}/:fileName`,
    ({ params }, reply) => {
      const [, name = '', day, layerName = ''] = FILE_NAME_PATTERN.exec(params.fileName) ?? [];
      const levels = LEVELS_BY_LAYER[layerName];
      const nowMs = clock.getTimeMs();
      const layer = isRecordedTime(nowMs)
        ? getRecordedLayers(nowMs).get(name)
        : levels && simulateOutlookLayer(getOrigin(), Number(day), levels, nowMs);
      return layer ?? reply.code(404).send('Not Found');
    },
  );

  app.get(`${IEM_PATH}/api/1/nws/spc_mcd.geojson`, () => {
    const nowMs = clock.getTimeMs();
    const features = isRecordedTime(nowMs)
      ? listRecordedDiscussions(nowMs)
      : [simulateDiscussion(getOrigin(), nowMs)];
    return { type: 'FeatureCollection', features };
  });

  app.get(
    `${IEM_PATH}/api/1/nwstext/:time(^\\d+)${DISCUSSION_ID_SUFFIX}`,
    () => `Mesoscale Discussion\n\n${getText()}`,
  );

  app.get<{ Querystring: { pil: string } }>(
    `${IEM_PATH}/cgi-bin/afos/retrieve.py`,
    ({ query: { pil } }) =>
      `\x01\n${pil}\n\nDay ${pil.at(-1)} Convective Outlook\n\n${getText()}\n\x03\n`,
  );
}

function isRecordedTime(timeMs: number): boolean {
  return (
    getRecordedLayers(timeMs).size > 0 || isNearRecordedDay(timeMs) || isNearRecordedAlerts(timeMs)
  );
}
