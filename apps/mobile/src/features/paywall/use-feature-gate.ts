import { FEATURE_TIERS, hasFeature, type Feature, type Tier } from '@tornado/model/tiers';
import { useMemo } from 'react';

import { useTier } from '../account/use-session';
import { useOpenPaywall } from './use-open-paywall';

interface FeatureGate {
  isUnlocked: boolean;
  requiredTier: Tier;
  openPaywall: () => void;
  /** Opens the Paywall instead when the feature is locked. */
  runIfUnlocked: (action: () => void) => void;
}

export function useFeatureGate(feature: Feature): FeatureGate {
  const isUnlocked = hasFeature(useTier(), feature);
  const openPaywall = useOpenPaywall();
  return useMemo(
    () => ({
      isUnlocked,
      requiredTier: FEATURE_TIERS[feature],
      openPaywall: () => openPaywall(feature),
      runIfUnlocked: (action) => (isUnlocked ? action() : openPaywall(feature)),
    }),
    [feature, isUnlocked, openPaywall],
  );
}
