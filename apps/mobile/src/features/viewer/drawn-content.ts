import type { ColorTable } from '@tornado/model/color-table';
import type { Product } from '@tornado/model/product';
import type { RadarLayer } from '@tornado/render/radar-layer';

import type { StormScene } from '../storm-3d/scene/storm-scene';
import type { MapLayer } from './map-layer';

interface DrawnPane {
  product: Product;
  colorTable: ColorTable;
  radar: RadarLayer | undefined;
  layers: MapLayer[];
}

/** What a viewer has on screen, for exports to draw again. Each setter returns an effect's cleanup. */
export class DrawnContent {
  readonly panes: (DrawnPane | undefined)[] = [];
  storm: { scene: StormScene; layers: MapLayer[] } | null = null;

  setPane(paneIndex: number, pane: DrawnPane): () => void {
    this.panes[paneIndex] = pane;
    return () => {
      this.panes[paneIndex] = undefined;
    };
  }

  setStorm(scene: StormScene | null, layers: MapLayer[]): () => void {
    this.storm = scene && { scene, layers };
    return () => {
      this.storm = null;
    };
  }
}
