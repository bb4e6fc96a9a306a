import { skipToken, useQuery } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { useEffect } from 'react';

import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices } from '../../services/services';
import { useTier } from '../account/use-session';
import { submitDeliveredPurchase, synchronizePurchases } from './purchase-flow';

const SYNCHRONIZATION_INTERVAL_MS = 10 * MS_PER_MINUTE;

/** Delivers renewals, approved pending purchases and interrupted purchases to the server. */
export function usePurchaseSynchronization(): void {
  const services = useServices();
  const { store, diagnostics } = services;
  const tier = useTier();

  useEffect(
    () =>
      store?.subscribe((purchase) => {
        submitDeliveredPurchase(services, purchase).catch(diagnostics.recordError);
      }),
    [diagnostics, services, store],
  );

  useQuery({
    // Keyed by tier, so that a lapse is checked against the store at once.
    queryKey: ['purchase-synchronization', tier],
    queryFn: store ? () => synchronizePurchases(services, store).then(() => true) : skipToken,
    refetchInterval: ({ state }) =>
      getPollIntervalMs(state.error ? MS_PER_MINUTE : SYNCHRONIZATION_INTERVAL_MS, state.error),
    notifyOnChangeProps: [],
  });
}
