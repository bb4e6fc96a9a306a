import type { SoundingLevel } from '@tornado/model/sounding';
import { getLayer, getProfileDepthM } from '@tornado/science/sounding/layers';

import { LAYER_TOPS_KM, type LayerTopKm } from './chart-theme.ts';

interface HeightLayer {
  topKm: LayerTopKm;
  levels: SoundingLevel[];
}

/** From the ground up. A layer whose top the profile does not reach is left out. */
export function getHeightLayers(levels: SoundingLevel[]): HeightLayer[] {
  return LAYER_TOPS_KM.filter((topKm) => topKm * 1000 <= getProfileDepthM(levels)).map(
    (topKm, index) => ({
      topKm,
      levels: getLayer(levels, (LAYER_TOPS_KM[index - 1] ?? 0) * 1000, topKm * 1000),
    }),
  );
}
