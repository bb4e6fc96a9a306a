import {
  getRotationPath,
  scanRotationSchema,
  scanStormMotionSchema,
} from '@tornado/model/analysis-api';
import { apiErrorSchema } from '@tornado/model/api-error';
import { meltingLayerSchema } from '@tornado/model/hydrometeor';
import type { PatchProduct } from '@tornado/model/product';

import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { getImmutableCacheControl } from '../http/cache-control.ts';
import { SharedJsonBodies } from '../http/shared-json-bodies.ts';
import type { Radar } from '../radar/radar.ts';
import { cutParamsSchema } from '../radar/route-params.ts';
import type { Scan } from '../radar/scan.ts';
import type { GetStormMotion } from './default-storm-motion.ts';
import type { VolumeAnalysis } from './volume-analysis.ts';

const revisionParamsSchema = cutParamsSchema.omit({ cutIndex: true });

export function registerAnalysisRoutes(
  app: App,
  radar: Radar,
  analysis: VolumeAnalysis,
  getStormMotion: GetStormMotion,
): void {
  const rotationBodies = new SharedJsonBodies();

  async function requireProduct(scan: Scan, cutIndex: number, product: PatchProduct) {
    if (await analysis.getProductSweep(scan, cutIndex, product)) return;
    throw createNotFoundError(`Scan ${scan.scanId} has no ${product} in cut ${cutIndex}`);
  }

  app.get(
    '/sites/:siteId/scans/:scanId/:revision/cuts/:cutIndex/rotation',
    {
      schema: {
        summary: 'The circulations found in one cut and all earlier cuts',
        params: cutParamsSchema,
        response: { 200: scanRotationSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { isLive, cacheScope } = await radar.authorizeScan(request);
      const { cutIndex, ...address } = request.params;
      const scan = { ...address, isLive };
      reply.header('cache-control', getImmutableCacheControl(cacheScope));
      return rotationBodies.sendBody(reply, getRotationPath(request.params), async () => {
        await requireProduct(scan, cutIndex, 'RAW_VEL');
        return { frames: await analysis.getRotation(scan, cutIndex) };
      });
    },
  );

  app.get(
    '/sites/:siteId/scans/:scanId/:revision/storm-motion',
    {
      schema: {
        summary: 'The default storm motion of one volume, and its source',
        params: revisionParamsSchema,
        response: { 200: scanStormMotionSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { isLive, cacheScope } = await radar.authorizeScan(request);
      const motion = await getStormMotion({ ...request.params, isLive });
      reply.header('cache-control', `${cacheScope}, max-age=60`);
      return { motion };
    },
  );

  app.get(
    '/sites/:siteId/scans/:scanId/:revision/cuts/:cutIndex/melting-layer',
    {
      schema: {
        summary: 'The melting layer that the classes of one cut assume',
        params: cutParamsSchema,
        response: { 200: meltingLayerSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { isLive, cacheScope } = await radar.authorizeScan(request);
      const { cutIndex, ...address } = request.params;
      const scan = { ...address, isLive };
      await requireProduct(scan, cutIndex, 'CC');
      const meltingLayer = await analysis.getMeltingLayer(scan, cutIndex);
      reply.header('cache-control', getImmutableCacheControl(cacheScope));
      return meltingLayer;
    },
  );
}
