import type { PurchaseRequest } from '@tornado/model/purchase-api';
import { compareTiers, TIERS, type PaidTier, type Tier } from '@tornado/model/tiers';
import { z } from 'zod';

import { ApiError } from '../../services/api-client';
import type { StoredValue } from '../../services/key-value-store';
import type { Services } from '../../services/services';
import type { Store, StorePurchase } from '../../services/store';

type Backend = Pick<Services, 'api' | 'session' | 'keyValueStore'>;

/** The tier of a purchase that was started on this device and has not reached the server yet. */
const UNCLAIMED_TIER: StoredValue<Tier | null> = {
  key: 'unclaimed-tier',
  schema: z.enum(TIERS).nullable(),
  defaultValue: null,
};

/** Never rejects: a full disk must not stop a purchase. */
async function setUnclaimedTier({ keyValueStore }: Backend, tier: Tier | null): Promise<void> {
  await keyValueStore.setValue(UNCLAIMED_TIER, tier).catch(() => undefined);
}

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
  backend: Backend,
  { store, receipt, finishTransaction }: StorePurchase,
  intent: PurchaseRequest['intent'],
): Promise<boolean> {
  const { api, session } = backend;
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
  if (isActive && intent === 'claim') await setUnclaimedTier(backend, null);
  // If finishing fails, the store redelivers the transaction, and recording it twice is harmless.
  await finishTransaction().catch(() => undefined);
  await session.refreshSession();
  return isActive;
}

/**
 * Submits a purchase that the store delivered outside the purchase sheet. One that was started
 * here is claimed: Apple reuses a lapsed subscription's id, which an old install may still hold.
 */
export async function submitDeliveredPurchase(
  backend: Backend,
  purchase: StorePurchase,
): Promise<void> {
  const isStartedHere = backend.keyValueStore.getValue(UNCLAIMED_TIER) === purchase.tier;
  await submitPurchase(backend, purchase, isStartedHere ? 'claim' : 'sync');
}

export async function buyTier(
  backend: Backend,
  store: Store,
  tier: PaidTier,
): Promise<PurchaseOutcome> {
  // Fails before any charge if the server is unreachable.
  await backend.session.refreshSession();
  const isDowngrade = compareTiers(tier, backend.session.getState().tier) < 0;

  const earlierUnclaimedTier = backend.keyValueStore.getValue(UNCLAIMED_TIER);
  await setUnclaimedTier(backend, tier);
  const purchase = await store.requestPurchase(tier);
  if (purchase === 'cancelled') await setUnclaimedTier(backend, earlierUnclaimedTier);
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
      await submitDeliveredPurchase(backend, purchase);
    }
  }
}
