import type { MomentBundle } from '@tornado/model/saved-moment-bundle';
import type { MapOverlay } from '@tornado/render/overlay';

import type { MapPress } from '../map/map-view';

/** What a feature adds to the map. Memoise it: a new overlay is recorded and drawn again. */
export interface MapLayer {
  overlay: MapOverlay;
  /** Leaves the layer out of saved moments and exports. Set it on anything personal. */
  isScreenOnly?: boolean;
  /** What a saved moment needs, besides the overlay's shapes, to draw the layer again. */
  bundleContent?: Pick<MomentBundle, 'reports' | 'lightning'>;
  /** Returns true if it handled the tap. Layers are asked from the top down. */
  onPress?: (event: MapPress) => boolean;
}
