import type { MapOverlay } from '@tornado/render/overlay';

import type { MapPress } from '../map/map-view';

/** What a feature adds to the map. Memoise it: a new overlay is recorded and drawn again. */
export interface MapLayer {
  overlay: MapOverlay;
  /** Returns true if it handled the tap. Layers are asked from the top down. */
  onPress?: (event: MapPress) => boolean;
}
