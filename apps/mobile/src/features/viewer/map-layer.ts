import type { MapOverlay } from '@tornado/render/overlay';

import type { MapPress } from '../map/map-view';

/** What a feature adds to the map. Memoise it: a new overlay is recorded and drawn again. */
export interface MapLayer {
  overlay: MapOverlay;
  /** Leaves the layer out of saved moments and exports. Set it on anything personal. */
  isScreenOnly?: boolean;
  /** Returns true if it handled the tap. Layers are asked from the top down. */
  onPress?: (event: MapPress) => boolean;
}
