import type { LatLon } from '@tornado/model/geo';
import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useViewerSession, useViewerState } from '../viewer/viewer-context';

/** Figures that change faster than this cannot be read. */
const MIN_UPDATE_INTERVAL_MS = 80;

/** The position at the centre of the panes, also while the map moves. */
export function useCrosshair(): { position: LatLon; isMoving: boolean } {
  const { current, settled } = useViewerSession().camera.state;
  const settledCamera = useViewerState((state) => state.view.camera);
  const [movingPosition, setMovingPosition] = useState<LatLon | null>(null);
  const lastUpdateTimeMs = useSharedValue(0);

  useAnimatedReaction(
    () => {
      const { lat, lon } = current.get();
      return lat === settled.get().lat && lon === settled.get().lon ? null : { lat, lon };
    },
    (position) => {
      const timeMs = performance.now();
      if (position && timeMs - lastUpdateTimeMs.get() < MIN_UPDATE_INTERVAL_MS) return;
      lastUpdateTimeMs.set(timeMs);
      scheduleOnRN(setMovingPosition, position);
    },
  );
  return { position: movingPosition ?? settledCamera, isMoving: movingPosition !== null };
}
