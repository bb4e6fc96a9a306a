import { apiErrorSchema } from '@tornado/model/api-error';
import { DISCUSSIONS_ENDPOINT, OUTLOOKS_ENDPOINT, type Outlook } from '@tornado/model/outlook';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { warningTextSchema } from '@tornado/model/warning';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { registerFeedRoute } from '../feeds/feed-route.ts';
import { FeedTable } from '../feeds/feed-table.ts';
import { Feed, type FeedDefinition, type FeedSnapshot } from '../feeds/feed.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import type { RateLimit } from '../rate-limit/rate-limiter.ts';
import { fetchDiscussions, fetchOutlooks, fetchOutlookText } from './outlook-client.ts';

const POLL_INTERVAL_MS = 5 * MS_PER_MINUTE;
/** Per network. Only a text that is not cached is counted. */
const TEXT_DOWNLOAD_LIMIT: RateLimit = {
  name: 'outlook-text',
  maxCount: 30,
  windowMs: MS_PER_MINUTE,
};

export function registerOutlookRoutes(app: App, context: ServerContext): void {
  const getOutlooks = createSnapshotReader<Outlook[]>(context, {
    name: 'outlooks',
    intervalMs: POLL_INTERVAL_MS,
    fetchValue: (previous) => fetchOutlooks(context, previous.value),
  });
  registerFeedRoute(app, {
    endpoint: OUTLOOKS_ENDPOINT,
    summary: 'The categorical outlooks for days 1 to 3, and the tornado outlooks for days 1 and 2',
    getSnapshot: getOutlooks,
  });

  registerFeedRoute(app, {
    endpoint: DISCUSSIONS_ENDPOINT,
    summary: 'The mesoscale discussions in force',
    getSnapshot: createSnapshotReader(context, {
      name: 'discussions',
      intervalMs: POLL_INTERVAL_MS,
      fetchValue: () => fetchDiscussions(context),
    }),
  });

  app.get(
    '/outlooks/:day/texts/:issueTimeMs',
    {
      schema: {
        summary: 'The issued text of a current outlook',
        params: z.object({ day: z.coerce.number(), issueTimeMs: z.coerce.number() }),
        response: { 200: warningTextSchema, default: apiErrorSchema },
      },
    },
    async (request) => {
      const { day, issueTimeMs } = request.params;
      const text = await context.responseCache.getOrCreate(
        `outlook-text/${day}/${issueTimeMs}`,
        async () => {
          const { value: outlooks = [] } = await getOutlooks();
          const outlook = outlooks.find(
            (item) => item.day === day && item.issueTimeMs === issueTimeMs,
          );
          if (!outlook) {
            throw createNotFoundError(
              `No current outlook has day=${day} and issueTimeMs=${issueTimeMs}`,
            );
          }
          await context.rateLimiter.countRequest(TEXT_DOWNLOAD_LIMIT, getClientNetwork(request));
          return Buffer.from(await fetchOutlookText(context, outlook));
        },
      );
      return { text: text.toString() };
    },
  );
}

function createSnapshotReader<Value>(
  context: ServerContext,
  definition: FeedDefinition<Value>,
): () => Promise<FeedSnapshot<Value>> {
  if (context.settings.OUTLOOK_PREFETCH_ENABLED) {
    const scheduledFeed = context.feeds.addFeed(definition);
    return () => scheduledFeed.getSnapshot();
  }

  const feed = new Feed(definition, context, new FeedTable(context.database));
  context.cleanup.defer(() => feed.stopPolling());
  let firstPoll: Promise<void> | undefined;
  return async () => {
    firstPoll ??= feed.pollNow();
    await firstPoll;
    await feed.pollIfDue();
    return feed.getSnapshot();
  };
}
