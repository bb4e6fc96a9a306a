import Pointer from 'lucide-react-native/icons/pointer';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useStore } from 'zustand';

import type { TrackingStatus } from '../../services/ar-service';
import { Banner } from '../../ui/banner';
import type { PlacementStore } from './placement-store';

const TRACKING_PROBLEMS: Partial<Record<TrackingStatus, string>> = {
  excessiveMotion: 'Move your phone more slowly.',
  insufficientFeatures: 'Aim at a surface with more pattern or light.',
  insufficientLight: 'It’s too dark here. Turn on a light.',
  interrupted: 'The camera is paused. Another app may be using it.',
  lost: 'Tracking lost. Point your phone back where it was.',
};
/** In new surroundings ARKit never relocalizes, and only Move resets its tracking. */
const LOST_STORM_MESSAGE = 'Tracking lost. Aim where the storm was, or tap Move.';

/** Tells the user the next step, or how to restore tracking. */
export function Coaching({ store }: { store: PlacementStore }) {
  const trackingStatus = useStore(store, (state) => state.trackingStatus);
  const hasSurface = useStore(store, (state) => state.candidate !== null);
  const isPlaced = useStore(store, (state) => state.placement !== null);
  const hasAdjusted = useStore(store, (state) => state.hasAdjusted);

  // ARCore initializes again after each pause, and the storm is hidden until it has.
  const isStormLost = isPlaced && (trackingStatus === 'lost' || trackingStatus === 'initializing');
  const problem = isStormLost ? LOST_STORM_MESSAGE : TRACKING_PROBLEMS[trackingStatus];
  if (problem) return <Banner tone="caution" message={problem} />;
  if (hasSurface) return <Banner icon={Pointer} message="Tap to place the storm in the ring." />;
  if (!isPlaced) {
    return <Banner icon={ScanLine} message="Aim at a table or the floor, and move slowly." />;
  }
  if (hasAdjusted) return null;
  return <Banner icon={Rotate3d} message="Pinch to resize, twist to turn, or walk around it." />;
}
