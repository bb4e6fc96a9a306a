import { apiErrorSchema } from '@tornado/model/api-error';
import { eventReplaySchema } from '@tornado/model/archive-api';
import { eventIdSchema } from '@tornado/model/historic-event';
import { lifeChartSchema } from '@tornado/model/life-chart';
import { getTrackPosition } from '@tornado/science/life-chart/track';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import type { LifeCharts } from '../life-chart/life-charts.ts';
import { authorizeReplay } from '../radar/scan-access.ts';
import type { GetEventReplay } from './event-replay.ts';

const params = z.object({ eventId: eventIdSchema });

export function registerEventRoutes(
  app: App,
  context: ServerContext,
  getEventReplay: GetEventReplay,
  lifeCharts: LifeCharts,
): void {
  app.get(
    '/archive/events/:eventId/replay',
    {
      schema: {
        summary: 'The site, hours and track of an event, and the moment to open it at',
        params,
        response: { 200: eventReplaySchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const cacheScope = await authorizeReplay(context, request, request.params.eventId);
      const replay = await getEventReplay(request.params.eventId);
      const { peakRotation } = (await lifeCharts.readChart(replay)).keyMoments;
      reply.header('cache-control', `${cacheScope}, max-age=60`);
      if (!('timeMs' in peakRotation)) return replay;
      const { timeMs } = peakRotation;
      return { ...replay, focus: { ...getTrackPosition(replay.track, timeMs), timeMs } };
    },
  );

  app.get(
    '/archive/events/:eventId/life-chart',
    {
      schema: {
        summary: 'A tornado’s rotation, debris, warnings and key moments, as far as analyzed',
        params,
        response: { 200: lifeChartSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { eventId } = request.params;
      const cacheScope = await authorizeReplay(context, request, eventId);
      const replay = await getEventReplay(eventId);
      if (!replay.hasLifeChart) {
        throw createNotFoundError(`${eventId} is not a tornado`);
      }
      const chart = await lifeCharts.readChart(replay);
      const isComplete = chart.status === 'complete';
      if (!isComplete) await lifeCharts.requestAnalysis(eventId);
      reply.header('cache-control', isComplete ? `${cacheScope}, max-age=3600` : 'no-store');
      return chart;
    },
  );
}
