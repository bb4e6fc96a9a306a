import type { PurchaseRequest } from '@tornado/model/purchase-api';
import { compareTiers, type PaidTier } from '@tornado/model/tiers';
import { z } from 'zod';

import { ApiError } from '../../services/api-client';
import type { Services } from '../../services/services';
import type { Store, StorePurchase } from '../../services/store';

type Backend = Pick<Services, 'api' | 'session'>;

export type PurchaseOutcome =
  | 'purchased'
  /** A lower tier, which starts at the next renewal. */
  | 'scheduled'
  | 'pending'
  | 'cancelled'
  /** The store has charged, but the server has not granted the tier yet. */
  | 'unconfirmed'
  | 'restored'
  | 'nothingToRestore';

/**
 * Returns whether the subscription is active. The transaction is finished only once the server has
 * recorded it, so after any earlier failure the store delivers it again.
 */
export async function submitPurchase(
  { api, session }: Backend,
  { store, receipt, finishTransaction }: StorePurchase,
  intent: PurchaseRequest['intent'],
): Promise<boolean> {
  let isActive = true;
  try {
    await api.requestJson('/purchases', z.void(), {
      method: 'POST',
      body: { store, receipt, intent },
      headers: { authorization: `Bearer ${await session.getAccessToken()}` },
    });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'subscription-inactive')) throw error;
    isActive = false;
  }
  // If finishing fails, the store redelivers the transaction, and recording it twice is harmless.
  await finishTransaction().catch(() => undefined);
  await session.refreshSession();
  return isActive;
}

export async function buyTier(
  backend: Backend,
  store: Store,
  tier: PaidTier,
): Promise<PurchaseOutcome> {
  // Fails before any charge if the server is unreachable.
  await backend.session.refreshSession();
  const isDowngrade = compareTiers(tier, backend.session.getState().tier) < 0;

  const purchase = await store.requestPurchase(tier);
  if (purchase === 'cancelled' || purchase === 'pending') return purchase;
  const isActive = await submitPurchase(backend, purchase, 'claim').catch(() => false);
  if (!isActive) return 'unconfirmed';
  return isDowngrade ? 'scheduled' : 'purchased';
}

export async function restorePurchases(backend: Backend, store: Store): Promise<PurchaseOutcome> {
  const purchases = await store.restorePurchases();
  if (purchases === 'cancelled') return purchases;
  const results = await Promise.all(
    purchases.map((purchase) => submitPurchase(backend, purchase, 'claim')),
  );
  return results.includes(true) ? 'restored' : 'nothingToRestore';
}

/** Reports what the server may have missed: an interrupted purchase or a lost renewal notice. */
export async function synchronizePurchases(backend: Backend, store: Store): Promise<void> {
  for (const purchase of await store.listPurchases()) {
    const isTierMissing = compareTiers(purchase.tier, backend.session.getState().tier) > 0;
    if (isTierMissing || purchase.needsAcknowledgement) {
      await submitPurchase(backend, purchase, 'sync');
    }
  }
}
