import { gridProductSchema, gridResolutionSchema } from '@tornado/model/grid';
import { getSectionLine, gridQuerySchema, sectionQuerySchema } from '@tornado/model/grid-api';
import { builtInProductSchema, getPatchProduct, type BuiltInProduct } from '@tornado/model/product';
import type { RevisionAddress } from '@tornado/model/radar-api';
import { MS_PER_MINUTE } from '@tornado/model/units';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import { getScanStorage } from '../cache/storage.ts';
import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { BINARY_MESSAGE_RESPONSES, sendImmutableBody } from '../http/binary-response.ts';
import { chooseContentEncoding, type ContentEncoding } from '../http/content-encoding.ts';
import type { Radar } from '../radar/radar.ts';
import { revisionParamsSchema } from '../radar/route-params.ts';
import { getScanKey, getScanPriority, type Scan } from '../radar/scan.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';
import { createTiltStackReader, type SweepSource } from './tilt-stack.ts';

/** These count only responses that are not cached yet. */
const RATE_LIMITS = {
  full: { name: 'full-grids', maxCount: 120, windowMs: MS_PER_MINUTE },
  coarse: { name: 'coarse-grids', maxCount: 480, windowMs: MS_PER_MINUTE },
  section: { name: 'cross-sections', maxCount: 900, windowMs: MS_PER_MINUTE },
};

export function registerGridRoutes(
  app: App,
  context: ServerContext,
  radar: Radar,
  analysis: VolumeAnalysis,
): void {
  const { access, workerPool, rateLimiter } = context;
  const readTiltStack = createTiltStackReader(radar);

  function getSweepSource<Name extends BuiltInProduct>(product: Name): SweepSource<Name> {
    const patchProduct = getPatchProduct(product);
    return {
      product,
      inputProducts: [patchProduct],
      readSweep: ({ scan, cutIndex }) => analysis.getProductSweep(scan, cutIndex, patchProduct),
    };
  }

  /** A subscriber is counted alone, because a carrier puts many phones behind one address. */
  async function getRateLimitSubject(request: FastifyRequest): Promise<string> {
    if ((await access.getTier(request)) === 'free') return getClientNetwork(request);
    return (await access.requireSession(request)).sub;
  }

  async function sendCachedBody(
    request: FastifyRequest<{ Params: RevisionAddress }>,
    reply: FastifyReply,
    rateLimit: RateLimit,
    createBody: (scan: Scan, encoding: ContentEncoding) => Promise<Uint8Array>,
  ) {
    const { isLive, cacheScope } = await radar.authorizeScan(request, '3d');
    const { siteId, scanId, revision, ...otherParams } = request.params;
    const scan = { siteId, scanId, revision, isLive };
    const encoding = chooseContentEncoding(request.headers['accept-encoding']);
    const key = `${getScanKey(scan)}/3d/${JSON.stringify([otherParams, request.query, encoding])}`;
    const body = await getScanStorage(context, scan).responseCache.getOrCreate(key, async () => {
      await rateLimiter.countRequest(rateLimit, await getRateLimitSubject(request));
      return createBody(scan, encoding);
    });
    return sendImmutableBody(reply, body, encoding, cacheScope);
  }

  app.get(
    '/sites/:siteId/scans/:scanId/:revision/grids/:product/:resolution',
    {
      schema: {
        summary: 'All tilts of one product on a Cartesian grid, shifted to the start of the scan',
        params: revisionParamsSchema.extend({
          product: gridProductSchema,
          resolution: gridResolutionSchema,
        }),
        querystring: gridQuerySchema,
        response: BINARY_MESSAGE_RESPONSES,
      },
      compress: false,
    },
    (request, reply) => {
      const { product, resolution } = request.params;
      const { eastM, northM, widthM } = request.query;
      return sendCachedBody(request, reply, RATE_LIMITS[resolution], async (scan, encoding) => {
        const stack = await readTiltStack(scan, request.query, getSweepSource(product));
        const input = { stack, box: { eastM, northM, widthM }, resolution, encoding };
        // A grid takes as long as many patches, so it queues behind them, with the decoding.
        return workerPool.runTask('renderGrid', input, getScanPriority(scan, 'decode'));
      });
    },
  );

  app.get(
    '/sites/:siteId/scans/:scanId/:revision/cross-sections/:product',
    {
      schema: {
        summary: 'A vertical slice through all tilts of one product',
        params: revisionParamsSchema.extend({ product: builtInProductSchema }),
        querystring: sectionQuerySchema,
        response: BINARY_MESSAGE_RESPONSES,
      },
      compress: false,
    },
    (request, reply) => {
      const line = getSectionLine(request.query);
      const source = getSweepSource(request.params.product);
      return sendCachedBody(request, reply, RATE_LIMITS.section, async (scan, encoding) => {
        const stack = await readTiltStack(scan, request.query, source);
        const priority = getScanPriority(scan, 'response');
        return workerPool.runTask('renderCrossSection', { stack, line, encoding }, priority);
      });
    },
  );
}
