import type { SubscriptionState } from './subscription-state.ts';

export type PurchaseTables = {
  subscriptions: SubscriptionState;
  /** At most one holder of a subscription has an email address. */
  subscriptionHolders: { subscriptionId: string; userId: string };
};
