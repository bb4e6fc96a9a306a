import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { PaidTier } from '@tornado/model/tiers';

import { useServices } from '../../services/services';
import { useTier } from '../account/use-session';
import { buyTier, restorePurchases } from './purchase-flow';

export function useStoreOffers() {
  const { store } = useServices();
  return useQuery({
    queryKey: ['store-offers'],
    queryFn: store ? () => store.listOffers() : skipToken,
  });
}

/** Whether this device's store account pays for a plan. Undefined until the store has answered. */
export function useHasStorePurchase(): boolean | undefined {
  const { store } = useServices();
  const tier = useTier();
  return useQuery({
    queryKey: ['has-store-purchase', tier],
    queryFn: store ? async () => (await store.listPurchases()).length > 0 : skipToken,
  }).data;
}

/** Buys the given tier, or restores purchases. */
export function usePurchaseMutation() {
  const services = useServices();
  return useMutation({
    mutationFn(action: PaidTier | 'restore') {
      const { store } = services;
      if (!store) throw new Error('Purchases require services.store');
      return action === 'restore'
        ? restorePurchases(services, store)
        : buyTier(services, store, action);
    },
    onError: (error) => void services.diagnostics.recordError(error),
  });
}

export type PurchaseMutation = ReturnType<typeof usePurchaseMutation>;
