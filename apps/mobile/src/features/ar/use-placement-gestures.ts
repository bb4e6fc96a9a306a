import {
  useCompetingGestures,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { PlacementStore } from './placement-store';

/** In screen points. */
const MAX_TAP_DISTANCE = 12;

/** A pinch resizes the storm and a twist turns it, both at once. */
export function usePlacementGestures(store: PlacementStore, onTap: () => void) {
  const { scaleStorm, rotateStorm } = store.getState();
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => scaleStorm(scaleChange),
  });
  const twist = useRotationGesture({
    runOnJS: true,
    onUpdate: ({ rotationChange }) => rotateStorm(rotationChange),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => onTap(),
  });
  return useCompetingGestures(useSimultaneousGestures(pinch, twist), tap);
}
