import { hash } from 'node:crypto';

import { apiErrorSchema } from '@tornado/model/api-error';
import { scanDetailSchema, scanListSchema } from '@tornado/model/radar-api';
import { radarSiteSchema } from '@tornado/model/site';
import { RADAR_SITES } from '@tornado/model/sites';
import { MS_PER_SECOND } from '@tornado/model/units';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { SharedJsonBodies } from '../http/shared-json-bodies.ts';
import type { Radar } from './radar.ts';
import { listDetailedScans } from './recent-scans.ts';
import { scanParamsSchema, siteParamsSchema } from './route-params.ts';

/** Equal lists of the same second share a body. Only a growing scan's detail can change. */
function getListKey(
  siteId: string,
  { serverTimeMs, scans }: z.infer<typeof scanListSchema>,
): string {
  const scanStates = scans.map(({ scanId, revision, detail }) => {
    const isGrowing = detail?.completeCutCount !== undefined;
    return [scanId, revision, isGrowing ? detail : Boolean(detail)];
  });
  return hash(
    'sha256',
    JSON.stringify([siteId, Math.floor(serverTimeMs / MS_PER_SECOND), scanStates]),
  );
}

export function registerScanRoutes(app: App, { clock }: ServerContext, radar: Radar): void {
  const { catalog, volumes, authorizeScan } = radar;
  const bodies = new SharedJsonBodies();

  app.get(
    '/sites',
    {
      schema: {
        summary: 'Every radar site',
        response: { 200: z.object({ sites: z.array(radarSiteSchema) }) },
      },
    },
    (_request, reply) => {
      reply.header('cache-control', 'public, max-age=86400');
      return bodies.sendBody(reply, 'sites', () => ({ sites: RADAR_SITES }));
    },
  );

  app.get(
    '/sites/:siteId/scans',
    {
      schema: {
        summary: 'The last 12 volumes of a site, oldest first',
        params: siteParamsSchema,
        response: { 200: scanListSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { siteId } = request.params;
      const scans = await listDetailedScans(radar, siteId);
      // A cached serverTimeMs would make old sweeps look newer than they are.
      reply.header('cache-control', 'no-store');
      const list = { serverTimeMs: clock.getTimeMs(), scans };
      return bodies.sendBody(reply, getListKey(siteId, list), () => list);
    },
  );

  app.get(
    '/sites/:siteId/scans/:scanId',
    {
      schema: {
        summary: 'The cuts and products of one volume',
        params: scanParamsSchema,
        response: { 200: scanDetailSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { isLive, cacheScope } = await authorizeScan(request);
      const { revision } = await catalog.getScan(request.params);
      const detail = await volumes.getDetail({ ...request.params, revision, isLive });
      const isGrowing = detail.completeCutCount !== undefined;
      reply.header('cache-control', isGrowing ? 'no-store' : `${cacheScope}, max-age=60`);
      return detail;
    },
  );
}
