import { TIER_NAMES, type Feature } from '@tornado/model/tiers';
import Lock from 'lucide-react-native/icons/lock';

import { StateView } from '../../ui/state-view';
import { useFeatureGate } from './use-feature-gate';

/** Fills the space of content that the user's tier does not cover. */
export function LockedState({ feature }: { feature: Feature }) {
  const { requiredTier, openPaywall } = useFeatureGate(feature);
  return (
    <StateView
      state="empty"
      icon={Lock}
      title={`Included with ${TIER_NAMES[requiredTier]}`}
      action={{ label: 'See plans', onPress: openPaywall }}
    />
  );
}
