import { createEmitter } from '@tornado/mobile/src/services/emitter';
import type { Store, StoreOffer, StorePurchase } from '@tornado/mobile/src/services/store';
import { TIER_NAMES, type PaidTier } from '@tornado/model/tiers';

import { showStoreDialog } from './store-dialog';

const APPROVAL_DELAY_MS = 3000;

/** Arbitrary: the real prices are set in App Store Connect and the Play Console. */
const OFFERS: StoreOffer[] = [
  { tier: 'plus', price: '$1.11', period: 'month' },
  { tier: 'pro', price: '$2.22', period: 'month' },
  { tier: 'ultra', price: '$3.33', period: 'month' },
];

/** A store whose receipts are signed by the backend's throw-away certificate authority. */
export function createStandInStore(storeUrl: string): Store {
  const { subscribe, emitEvent } = createEmitter<StorePurchase>();

  async function fetchPurchases(options?: RequestInit): Promise<StorePurchase[]> {
    const response = await fetch(`${storeUrl}/storefront/purchases`, options);
    if (!response.ok) throw new Error(`The storefront returned HTTP ${response.status}`);
    const purchases = (await response.json()) as Pick<StorePurchase, 'tier' | 'receipt'>[];
    return purchases.map((purchase) => ({
      ...purchase,
      store: 'apple',
      finishTransaction: () => Promise.resolve(),
    }));
  }

  async function createPurchase(tier: PaidTier): Promise<StorePurchase> {
    const [purchase] = await fetchPurchases({
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ tier }),
    });
    if (!purchase) throw new Error(`The storefront returned no purchase for tier ${tier}`);
    return purchase;
  }

  return {
    subscribe,
    listOffers: () => Promise.resolve(OFFERS),
    listPurchases: fetchPurchases,
    restorePurchases: fetchPurchases,
    async requestPurchase(tier) {
      const message = `Subscribe to ${TIER_NAMES[tier]}? Nothing is charged.`;
      const choice = await showStoreDialog(message, ['Subscribe', 'Ask for approval', 'Cancel']);
      if (choice === 'Subscribe') return createPurchase(tier);
      if (choice !== 'Ask for approval') return 'cancelled';
      setTimeout(() => void createPurchase(tier).then(emitEvent), APPROVAL_DELAY_MS);
      return 'pending';
    },
    async openSubscriptionSettings() {
      await showStoreDialog('A stand-in subscription ends by itself after 30 days.', ['Close']);
    },
  };
}
