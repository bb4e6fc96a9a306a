import { useNavigation } from '@react-navigation/native';
import type { LatLon } from '@tornado/model/geo';

import { useIsOnline } from '../../services/use-device-status';
import { useFeatureGate } from '../paywall/use-feature-gate';

/**
 * Opens the sounding at a position, or the Paywall when it is locked. `timeMs` defaults to now.
 * Undefined while offline.
 */
export function useOpenSounding(): ((position: LatLon, timeMs?: number) => void) | undefined {
  const navigation = useNavigation();
  const { runIfUnlocked } = useFeatureGate('soundings');
  const isOnline = useIsOnline();
  if (!isOnline) return undefined;
  return ({ lat, lon }, timeMs) =>
    runIfUnlocked(() => navigation.navigate('Sounding', { lat, lon, timeMs }));
}
