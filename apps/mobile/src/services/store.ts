import type { PurchaseRequest } from '@tornado/model/purchase-api';
import type { PaidTier } from '@tornado/model/tiers';

export interface StoreOffer {
  tier: PaidTier;
  /** Formatted by the store in the buyer's currency. */
  price: string;
  /** "month", "3 months" or "year". */
  period: string;
}

export interface StorePurchase extends Pick<PurchaseRequest, 'store' | 'receipt'> {
  tier: PaidTier;
  /** Google Play refunds a purchase that stays unacknowledged for three days. */
  needsAcknowledgement?: boolean;
  /** The store keeps redelivering a transaction until it is finished. */
  finishTransaction: () => Promise<void>;
}

/** The App Store or Google Play. */
export interface Store {
  listOffers(): Promise<StoreOffer[]>;
  /** Shows the purchase sheet. `pending` awaits a parent's approval or a cash payment. */
  requestPurchase(tier: PaidTier): Promise<StorePurchase | 'pending' | 'cancelled'>;
  /** The store account's active purchases. Never prompts. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Like `listPurchases`, but may ask the user to sign in to the store. */
  restorePurchases(): Promise<StorePurchase[] | 'cancelled'>;
  /** Reports renewals and completed pending purchases. Returns an unsubscribe function. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
  openSubscriptionSettings(): Promise<void>;
}
