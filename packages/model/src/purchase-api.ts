import { z } from 'zod';

import type { PaidTier } from './tiers.ts';

export const MAX_DEVICES_PER_SUBSCRIPTION = 5;

/** The subscription product of each tier. The identifiers are the same in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  plus: 'tornado_radar_plus',
  pro: 'tornado_radar_pro',
  ultra: 'tornado_radar_ultra',
};

export function findProductTier(productId: string | null | undefined): PaidTier | undefined {
  return (Object.keys(PRODUCT_IDS) as PaidTier[]).find((tier) => PRODUCT_IDS[tier] === productId);
}

export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: z.string().min(1).max(20_000),
  /**
   * `claim` follows a tap on Buy or Restore, and gives the subscription to the caller. `sync`
   * reports what the store delivered unasked, and claims only a subscription that nobody holds.
   */
  intent: z.enum(['claim', 'sync']),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
