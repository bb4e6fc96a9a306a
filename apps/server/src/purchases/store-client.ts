import { ApiError } from '../http/api-error.ts';
import type { SubscriptionState } from './subscription-state.ts';

export interface VerifiedPurchase {
  state: SubscriptionState;
  replacedSubscriptionId?: string;
  /** Present while the store waits for an acknowledgement. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreClient {
  /**
   * Returns undefined for an authentic purchase that is not one of the tiers. Rejects with
   * `InvalidReceiptError` or `StoreUnavailableError`.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | undefined>;
}

export class InvalidReceiptError extends ApiError {
  override name = 'InvalidReceiptError';

  constructor(reason: string) {
    super(400, { code: 'invalid-receipt', message: `Receipt verification failed: ${reason}` });
  }
}

/** Takes no cause, because the store libraries' errors hold receipts, which must not be logged. */
export class StoreUnavailableError extends ApiError {
  override name = 'StoreUnavailableError';

  constructor(reason: string) {
    super(502, { code: 'store-unavailable', message: `The store is unavailable: ${reason}` });
  }
}
