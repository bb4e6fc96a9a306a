import type { Clock } from '@tornado/model/clock';
import { MS_PER_HOUR } from '@tornado/model/units';
import type { FastifyInstance } from 'fastify';

import { IEM_PATH } from '../alerts/iem-api.ts';
import { isNearRecordedDay } from '../recorded-volumes.ts';

const ISSUE_INTERVAL_MS = 6 * MS_PER_HOUR;
const MEAN_DEPTHS = [
  { hour: 1, depthMm: 46 },
  { hour: 3, depthMm: 58 },
  { hour: 6, depthMm: 72 },
];

/** Flash flood guidance that varies by 10% with position. A recorded day has none. */
export function registerIemGuidance(app: FastifyInstance, clock: Clock): void {
  app.get<{ Querystring: { lat: string; lon: string } }>(
    `${IEM_PATH}/api/1/ffg_bypoint.json`,
    ({ query }, reply) => {
      const nowMs = clock.getTimeMs();
      if (isNearRecordedDay(nowMs)) return reply.code(404).send({ detail: 'No guidance grid' });

      const factor = 1 + 0.1 * Math.sin(2 * Number(query.lat)) * Math.cos(2 * Number(query.lon));
      return reply.send({
        forecast_initial_time: new Date(nowMs - (nowMs % ISSUE_INTERVAL_MS)).toISOString(),
        ffg: MEAN_DEPTHS.map(({ hour, depthMm }) => ({
          stepRange: `0-${hour}`,
          hour,
          ffg_mm: depthMm * factor,
        })),
      });
    },
  );
}
