import { useNavigation } from '@react-navigation/native';
import { FEATURE_TIERS, type Feature } from '@tornado/model/tiers';
import { useCallback, useEffect } from 'react';

import { useServices } from '../../services/services';

/** Every lock and every server refusal ends here, on the tier that unlocks the feature. */
export function useOpenPaywall(): (feature: Feature) => void {
  const navigation = useNavigation();
  return useCallback(
    (feature) => navigation.navigate('Paywall', { tier: FEATURE_TIERS[feature] }),
    [navigation],
  );
}

/** Mounted once, at the root of the app. */
export function usePaywallOnRefusal(): void {
  const { session, tierRefusals } = useServices();
  const openPaywall = useOpenPaywall();

  useEffect(() => {
    let isRefreshing = false;
    return tierRefusals.subscribe((feature) => {
      // A radar loop is refused a dozen times at once.
      if (isRefreshing) return;
      isRefreshing = true;
      openPaywall(feature);
      // The cached tier may be out of date, for example after a refund.
      session
        .refreshSession()
        .catch(() => undefined)
        .finally(() => {
          isRefreshing = false;
        });
    });
  }, [openPaywall, session, tierRefusals]);
}
