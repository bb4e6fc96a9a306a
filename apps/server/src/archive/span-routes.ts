import { apiErrorSchema } from '@tornado/model/api-error';
import { MAX_SPAN_DURATION_MS, type SiteSpan, type TimeSpan } from '@tornado/model/archive-api';
import { scanListSchema } from '@tornado/model/radar-api';
import { STORM_REPORTS_ENDPOINT } from '@tornado/model/storm-report';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { ACTIVE_WARNINGS_ENDPOINT, warningTextSchema } from '@tornado/model/warning';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { getImmutableCacheControl } from '../http/cache-control.ts';
import type { Radar } from '../radar/radar.ts';
import { siteParamsSchema } from '../radar/route-params.ts';
import { authorizeSpan } from '../radar/scan-access.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';
import { fetchWarningText } from './iem-warning-client.ts';
import type { WarningArchive } from './warning-archive.ts';

const MAX_TIME_MS = Date.parse('2200-01-01T00:00Z');
/** Texts are open to every tier, and each one that is not cached costs a request to IEM. */
const TEXT_DOWNLOAD_LIMIT: RateLimit = {
  name: 'archived-warning-text',
  maxCount: 60,
  windowMs: MS_PER_MINUTE,
};

const timeMsSchema = z.coerce.number().int().min(0).max(MAX_TIME_MS);
const spanQuerySchema = z
  .object({ startTimeMs: timeMsSchema, endTimeMs: timeMsSchema })
  .refine(
    ({ startTimeMs, endTimeMs }) =>
      endTimeMs >= startTimeMs && endTimeMs - startTimeMs <= MAX_SPAN_DURATION_MS,
    `endTimeMs must be 0 to ${MAX_SPAN_DURATION_MS} ms after startTimeMs`,
  );

/** Such as `201305202009-KOUN-WWUS54-SVSOUN`, with `-RRA` or the like on a resent product. */
const productIdSchema = z.string().regex(/^\d{12}(-[A-Z0-9]{3,6}){3,4}$/);

function createSpanSchema<Response extends z.ZodType>(summary: string, response: Response) {
  return {
    summary,
    params: siteParamsSchema,
    querystring: spanQuerySchema,
    response: { 200: response, default: apiErrorSchema },
  };
}

export function registerSpanRoutes(
  app: App,
  context: ServerContext,
  { catalog, volumes }: Radar,
  warningArchive: WarningArchive,
): void {
  /** Authorizes the span before `readSpan` runs, and lets caches keep only a successful response. */
  function createSpanHandler<Body>(readSpan: (span: SiteSpan) => Promise<Body>) {
    return async (
      request: FastifyRequest<{ Params: { siteId: string }; Querystring: TimeSpan }>,
      reply: FastifyReply,
    ) => {
      const span = { ...request.params, ...request.query };
      const cacheScope = await authorizeSpan(context, request, span);
      const body = await readSpan(span);
      reply.header('cache-control', `${cacheScope}, max-age=60`);
      return body;
    };
  }

  app.get(
    '/archive/sites/:siteId/scans',
    { schema: createSpanSchema('The volumes that start in a span, oldest first', scanListSchema) },
    createSpanHandler(async ({ siteId, startTimeMs, endTimeMs }) => {
      const listedScans = await catalog.listScansBetween(siteId, startTimeMs, endTimeMs);
      const scans = listedScans.map((scan) => ({
        ...scan,
        detail: volumes.getDetailFromMemory({ siteId, ...scan }),
      }));
      return { serverTimeMs: context.clock.getTimeMs(), scans };
    }),
  );

  app.get(
    '/archive/sites/:siteId/warnings',
    {
      schema: createSpanSchema(
        'Every version of the warnings in range of a site during a span',
        ACTIVE_WARNINGS_ENDPOINT.valueSchema,
      ),
    },
    createSpanHandler((span) => warningArchive.listWarnings(span)),
  );

  app.get(
    '/archive/sites/:siteId/watches',
    {
      schema: createSpanSchema(
        'The watches in range of a site during a span, as four-sided boxes',
        ACTIVE_WARNINGS_ENDPOINT.valueSchema,
      ),
    },
    createSpanHandler((span) => warningArchive.listWatches(span)),
  );

  app.get(
    '/archive/sites/:siteId/storm-reports',
    {
      schema: createSpanSchema(
        'The reports in range of a site during a span and the three hours before it',
        STORM_REPORTS_ENDPOINT.valueSchema,
      ),
    },
    createSpanHandler((span) => warningArchive.listStormReports(span)),
  );

  app.get(
    '/archive/warning-texts/:productId',
    {
      schema: {
        summary: 'The issued text of one version of a past warning',
        params: z.object({ productId: productIdSchema }),
        response: { 200: warningTextSchema, default: apiErrorSchema },
      },
    },
    async (request, reply) => {
      const { productId } = request.params;
      const text = await context.responseCache.getOrCreate(
        `archive/text/${productId}`,
        async () => {
          await context.rateLimiter.countRequest(TEXT_DOWNLOAD_LIMIT, getClientNetwork(request));
          return fetchWarningText(context, productId);
        },
      );
      reply.header('cache-control', getImmutableCacheControl('public'));
      return { text: text.toString() };
    },
  );
}
