import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import type { Feed } from '../feeds/feed.ts';
import type { WarningState } from '../warnings/warning-feeds.ts';
import { DeliveryStore } from './delivery-store.ts';
import { ExpoPushClient } from './expo-push-client.ts';
import { sendWarningPushes, type PushContext } from './push-dispatcher.ts';
import { checkPushReceipts, deleteOldDeliveries } from './push-receipts.ts';
import { SubscriptionStore } from './subscription-store.ts';

/** Both jobs are feeds without a value, which gives each a schedule and a single runner. */
export function addPushJobs(context: ServerContext, warningFeed: Feed<WarningState>): void {
  const { clock, logger, database, feeds, settings } = context;
  const pushContext: PushContext = {
    clock,
    logger,
    warningFeed,
    client: new ExpoPushClient(settings),
    subscriptions: new SubscriptionStore(database),
    deliveries: new DeliveryStore(database),
  };

  const deliveryJob = feeds.addFeed<void>({
    name: 'push-delivery',
    intervalMs: MS_PER_MINUTE,
    // Another process then waits for the lock, and continues as soon as this one dies.
    retryIntervalMs: MS_PER_SECOND,
    fetchValue: (_previous, signal) => sendWarningPushes(pushContext, signal),
  });
  warningFeed.addPollListener(() => void deliveryJob.pollNow());

  feeds.addFeed({
    name: 'push-receipts',
    intervalMs: 5 * MS_PER_MINUTE,
    fetchValue: async () => {
      await deleteOldDeliveries(pushContext);
      await checkPushReceipts(pushContext);
    },
  });
}
