import type { PaidTier } from '@tornado/model/tiers';
import type { FastifyInstance } from 'fastify';

import type { AppleTransaction, AppStore } from './app-store.ts';

/**
 * The server side of the dev app's purchase sheet. All devices share one store account, so a
 * purchase on one can be restored on another.
 */
export function registerStorefront(app: FastifyInstance, appStore: AppStore): void {
  let subscription: { tier: PaidTier; transaction: AppleTransaction } | undefined;

  async function listPurchases() {
    if (!subscription) return [];
    const { tier, transaction } = subscription;
    return [{ tier, receipt: await appStore.signTransaction(transaction) }];
  }

  app.get('/storefront/purchases', listPurchases);
  app.post<{ Body: { tier: PaidTier } }>('/storefront/purchases', ({ body: { tier } }) => {
    const originalTransactionId = subscription?.transaction.originalTransactionId;
    subscription = { tier, transaction: appStore.createTransaction(tier, originalTransactionId) };
    return listPurchases();
  });
}
