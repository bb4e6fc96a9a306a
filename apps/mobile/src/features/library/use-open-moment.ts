import { useNavigation } from '@react-navigation/native';
import type { SavedMoment } from '@tornado/model/saved-moment';

import { useServices } from '../../services/services';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { getArchiveFeature } from './moment-access';

const REACHABILITY_TIMEOUT_MS = 3000;

/** A 3D moment needs the server's grids. Without them, or the tier for them, it opens in 2D. */
export function useOpenMoment({ id, view }: SavedMoment): () => Promise<void> {
  const navigation = useNavigation();
  const { api } = useServices();
  const { isUnlocked } = useFeatureGate(getArchiveFeature(view));
  const isServerReachable = () =>
    api.requestBytes('/health', { isAnonymous: true, timeoutMs: REACHABILITY_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );

  return async () => {
    const opensIn3d = view.mode === '3d' && isUnlocked && (await isServerReachable());
    if (opensIn3d) navigation.navigate('Player', { view });
    else navigation.navigate('Moment', { momentId: id });
  };
}
