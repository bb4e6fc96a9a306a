import type { PurchaseRequest } from '@tornado/model/purchase-api';

import { ApiError } from '../http/api-error.ts';
import type { SubscriptionState } from './subscription-state.ts';

export type StoreName = PurchaseRequest['store'];

export interface VerifiedPurchase {
  store: StoreName;
  /** Names the subscription to the store: an original transaction id or a purchase token. */
  reference: string;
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
  /** Reads the current state of a subscription that was verified earlier. */
  fetchPurchase(reference: string, isSandbox: boolean): Promise<VerifiedPurchase | undefined>;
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

export function toUnavailableError(error: unknown, source: string): StoreUnavailableError {
  const { name, status = 'none' } = error as Error & { status?: number };
  return new StoreUnavailableError(`${name} from ${source}, HTTP status ${status}`);
}
