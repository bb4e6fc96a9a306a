import { parsePatchRegion, patchRegionNameSchema } from '@tornado/model/patch-window';
import { patchProductSchema } from '@tornado/model/product';
import { getPatchPath } from '@tornado/model/radar-api';
import type { z } from 'zod';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import { getScanStorage } from '../cache/storage.ts';
import type { ServerContext } from '../context.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import {
  BINARY_MESSAGE_RESPONSES,
  sendEncodedBody,
  sendImmutableBody,
} from '../http/binary-response.ts';
import { chooseContentEncoding, type ContentEncoding } from '../http/content-encoding.ts';
import type { Radar } from './radar.ts';
import { findNewestCut, listDetailedScans } from './recent-scans.ts';
import { cutParamsSchema } from './route-params.ts';
import { getScanPriority, type Scan } from './scan.ts';

const schema = {
  summary: 'One region of one product of one cut',
  params: cutParamsSchema.extend({ product: patchProductSchema, region: patchRegionNameSchema }),
  response: BINARY_MESSAGE_RESPONSES,
};

const newestPatchSchema = {
  ...schema,
  summary: 'The newest patch of the lowest tilt. Content-Location holds its immutable path',
  params: schema.params.pick({ siteId: true, product: true, region: true }),
};

export function registerPatchRoutes(
  app: App,
  context: ServerContext,
  radar: Radar,
  analysis: VolumeAnalysis,
): void {
  const { workerPool } = context;

  async function createPatchBody(
    address: z.infer<typeof schema.params> & Scan,
    encoding: ContentEncoding,
  ) {
    const { cutIndex, product, region, ...scan } = address;
    const sweep = await analysis.getProductSweep(scan, cutIndex, product);
    if (!sweep) {
      throw createNotFoundError(`Scan ${scan.scanId} has no ${product} in cut ${cutIndex}`);
    }
    const input = { sweep, product, region: parsePatchRegion(region)!, encoding };
    return workerPool.runTask('renderPatch', input, getScanPriority(scan, 'response'));
  }

  function getPatchBody(address: z.infer<typeof schema.params> & Scan, encoding: ContentEncoding) {
    return getScanStorage(context, address).responseCache.getOrCreate(
      `${getPatchPath(address)}.${encoding}`,
      () => createPatchBody(address, encoding),
    );
  }

  // It needs nothing from the scan list, which saves the first picture a round trip.
  app.get(
    '/sites/:siteId/newest/:product/:region',
    { schema: newestPatchSchema, compress: false },
    async (request, reply) => {
      const { siteId, product } = request.params;
      const cut = findNewestCut(await listDetailedScans(radar, siteId), product);
      if (!cut) throw createNotFoundError(`No recent scan of ${siteId} has ${product}`);
      // Every listed scan is live, and so free on every tier.
      const address = { ...request.params, ...cut, isLive: true };
      const encoding = chooseContentEncoding(request.headers['accept-encoding']);
      const body = await getPatchBody(address, encoding);
      reply.header('content-location', getPatchPath(address));
      return sendEncodedBody(reply, body, encoding, 'public, max-age=2');
    },
  );

  app.get(
    '/sites/:siteId/scans/:scanId/:revision/cuts/:cutIndex/:product/:region',
    // Patches are compressed once, before they are cached.
    { schema, compress: false },
    async (request, reply) => {
      const { isLive, cacheScope } = await radar.authorizeScan(request);
      const encoding = chooseContentEncoding(request.headers['accept-encoding']);
      const body = await getPatchBody({ ...request.params, isLive }, encoding);
      return sendImmutableBody(reply, body, encoding, cacheScope);
    },
  );
}
