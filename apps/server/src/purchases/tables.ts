import type { StoreName } from './store-client.ts';
import type { SubscriptionState } from './subscription-state.ts';

export type PurchaseTables = {
  subscriptions: SubscriptionState;
  /** At most one holder of a subscription has an email address. */
  subscriptionHolders: { subscriptionId: string; userId: string };
  /** How to ask the store about a subscription, and when it was last asked. */
  subscriptionChecks: {
    subscriptionId: string;
    store: StoreName;
    encryptedReference: string;
    checkedAt: Date;
  };
};
