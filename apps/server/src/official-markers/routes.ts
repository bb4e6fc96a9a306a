import { apiErrorSchema } from '@tornado/model/api-error';
import { officialMarkersSchema, type OfficialStatus } from '@tornado/model/official-markers';

import type { App } from '../http/app.ts';
import type { Radar } from '../radar/radar.ts';
import { scanParamsSchema } from '../radar/route-params.ts';
import type { OfficialMarkerStore } from './official-marker-store.ts';

const MAX_AGE_SECONDS: Record<OfficialStatus, number> = {
  detected: 3600,
  noneDetected: 3600,
  notAvailable: 60,
  pending: 0,
  sourceFailed: 0,
};

export function registerOfficialMarkerRoutes(
  app: App,
  radar: Radar,
  store: OfficialMarkerStore,
): void {
  app.get(
    '/sites/:siteId/scans/:scanId/official-markers',
    {
      schema: {
        summary: 'The official mesocyclones, TVS and storm tracks of one volume',
        params: scanParamsSchema,
        response: { 200: officialMarkersSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { cacheScope } = await radar.authorizeScan(request);
      const markers = await store.getMarkers(request.params);
      const layers = [markers.mesocyclones, markers.tvs, markers.stormTracks];
      const maxAgeSeconds = Math.min(...layers.map(({ status }) => MAX_AGE_SECONDS[status]));
      reply.header('cache-control', `${cacheScope}, max-age=${maxAgeSeconds}`);
      return markers;
    },
  );
}
