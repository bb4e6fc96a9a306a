import {
  BLOCK_DURATION_MS,
  isInSatelliteView,
  LIGHTNING_ARCHIVE_START_MS,
} from '@tornado/model/lightning';
import { findSite } from '@tornado/model/sites';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { BINARY_MESSAGE_RESPONSES, sendImmutableBody } from '../http/binary-response.ts';
import { siteParamsSchema } from '../radar/route-params.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';
import { FlashStore } from './flash-store.ts';
import { createLivePoller } from './live-poller.ts';
import { createSiteBlockReader, listBlockFiles } from './site-block.ts';

/** Longer than any live loop. */
const MAX_LIVE_AGE_MS = 3 * MS_PER_HOUR;
/** Per user: ten hours of archived lightning that nobody has opened before. */
const ARCHIVE_DOWNLOAD_LIMIT: RateLimit = {
  name: 'lightning-download',
  maxCount: 120,
  windowMs: 10 * MS_PER_MINUTE,
};

const paramsSchema = siteParamsSchema.extend({
  startTimeMs: z.coerce
    .number()
    .min(LIGHTNING_ARCHIVE_START_MS)
    .refine(
      (timeMs) => timeMs % BLOCK_DURATION_MS === 0,
      `Must be a multiple of ${BLOCK_DURATION_MS}`,
    ),
});

export function registerLightningRoutes(app: App, context: ServerContext): void {
  const { access, clock, rateLimiter } = context;
  const store = new FlashStore(context);
  const readSiteBlock = createSiteBlockReader(store);
  const poller = createLivePoller(store, clock);
  context.cleanup.defer(() => store.close());
  context.cleanup.defer(poller.stopPolling);

  app.get(
    '/sites/:siteId/lightning/:startTimeMs',
    {
      compress: false,
      schema: {
        summary:
          'Five minutes of satellite lightning in range of a site, four bytes for each flash',
        params: paramsSchema,
        response: BINARY_MESSAGE_RESPONSES,
      },
    },
    async (request, reply) => {
      await access.requireFeature(request, 'lightning');
      const { siteId, startTimeMs } = request.params;
      const site = findSite(siteId)!;
      const ageMs = clock.getTimeMs() - startTimeMs;
      if (ageMs < -BLOCK_DURATION_MS || !isInSatelliteView(site, startTimeMs)) {
        throw createNotFoundError(
          `No satellite covers siteId=${siteId} at startTimeMs=${startTimeMs}`,
        );
      }

      if (ageMs < MAX_LIVE_AGE_MS) {
        poller.recordRequest();
      } else if (!(await store.hasFile(listBlockFiles(site, startTimeMs)[0]!.address))) {
        const { sub: userId } = await access.requireSession(request);
        await rateLimiter.countRequest(ARCHIVE_DOWNLOAD_LIMIT, userId);
      }

      const { body, isComplete } = await readSiteBlock(site, startTimeMs);
      if (isComplete) return sendImmutableBody(reply, body, 'identity', 'private');
      return reply.header('cache-control', 'no-store').send(body);
    },
  );
}
