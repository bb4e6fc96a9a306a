import { parsePatchRegion, patchRegionNameSchema } from '@tornado/model/patch-window';
import { patchProductSchema } from '@tornado/model/product';
import { getPatchPath } from '@tornado/model/radar-api';
import type { z } from 'zod';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import { getScanStorage } from '../cache/storage.ts';
import type { ServerContext } from '../context.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { BINARY_MESSAGE_RESPONSES, sendImmutableBody } from '../http/binary-response.ts';
import { chooseContentEncoding, type ContentEncoding } from '../http/content-encoding.ts';
import type { Radar } from './radar.ts';
import { cutParamsSchema } from './route-params.ts';
import { getScanPriority, type Scan } from './scan.ts';

const schema = {
  summary: 'One region of one product of one cut',
  params: cutParamsSchema.extend({ product: patchProductSchema, region: patchRegionNameSchema }),
  response: BINARY_MESSAGE_RESPONSES,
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

  app.get(
    '/sites/:siteId/scans/:scanId/:revision/cuts/:cutIndex/:product/:region',
    // Patches are compressed once, before they are cached.
    { schema, compress: false },
    async (request, reply) => {
      const { isLive, cacheScope } = await radar.authorizeScan(request);
      const encoding = chooseContentEncoding(request.headers['accept-encoding']);
      const { responseCache } = getScanStorage(context, { isLive });
      const body = await responseCache.getOrCreate(
        `${getPatchPath(request.params)}.${encoding}`,
        () => createPatchBody({ ...request.params, isLive }, encoding),
      );
      return sendImmutableBody(reply, body, encoding, cacheScope);
    },
  );
}
