import type { ServerContext } from '../context.ts';
import { AppStoreClient } from './app-store-client.ts';
import { GooglePlayClient } from './google-play-client.ts';
import { SubscriptionStore } from './subscription-store.ts';

export type Purchases = ReturnType<typeof createPurchases>;

export function createPurchases(context: ServerContext) {
  return {
    subscriptions: new SubscriptionStore(context),
    stores: { apple: new AppStoreClient(context.settings), google: new GooglePlayClient(context) },
  };
}
