import { PUSH_SUBSCRIPTION_PATH, pushSubscriptionSchema } from '@tornado/model/places';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';
import { getInstallKey } from '../installs/install-key.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { SubscriptionStore } from './subscription-store.ts';

/** Generous, because a mobile carrier puts many phones behind one address. */
const SUBSCRIPTION_LIMIT = {
  name: 'push-subscriptions-per-network',
  maxCount: 40_000,
  windowMs: MS_PER_HOUR,
};

export function registerPushRoutes(app: App, context: ServerContext): void {
  const subscriptions = new SubscriptionStore(context.database);
  // Counting millions of rows is too slow for each request, so one process does it each minute.
  const countFeed = context.feeds.addFeed({
    name: 'push-subscription-count',
    intervalMs: MS_PER_MINUTE,
    fetchValue: () => subscriptions.countSubscriptions(),
  });

  app.put(
    PUSH_SUBSCRIPTION_PATH,
    {
      schema: {
        summary: 'Set the places that this install is notified about',
        body: pushSubscriptionSchema,
      },
    },
    async (request, reply) => {
      const installKey = getInstallKey(context, request, 'push');
      await context.rateLimiter.countRequest(SUBSCRIPTION_LIMIT, getClientNetwork(request));
      const { value: subscriptionCount = 0 } = await countFeed.getSnapshot();
      const isFull = subscriptionCount >= context.settings.MAX_PUSH_SUBSCRIPTIONS;
      if (isFull && !(await subscriptions.hasSubscription(installKey))) {
        const message = 'Push subscriptions have reached MAX_PUSH_SUBSCRIPTIONS';
        throw new ApiError(507, { code: 'storage-full', message });
      }
      await subscriptions.saveSubscription(installKey, request.body);
      return reply.code(204).send();
    },
  );

  app.delete(
    PUSH_SUBSCRIPTION_PATH,
    { schema: { summary: 'Delete this install’s places and push token' } },
    async (request, reply) => {
      await subscriptions.deleteSubscription(getInstallKey(context, request, 'push'));
      return reply.code(204).send();
    },
  );
}
