import { isCustomProduct, type Product } from '@tornado/model/product';
import type { StormMotion } from '@tornado/model/storm-motion';
import type { Size } from '@tornado/render/camera';
import { drawMapSnapshot } from '@tornado/render/snapshot';

import type { Format } from '../../settings/use-format';
import { formatMotion } from '../../storm-motion/motion-text';
import { getProductInfo } from '../../viewer/products';
import { roundMapCamera } from '../public-view';
import type { ExportContext, ExportFrame } from './export-context';
import { createExportLegend } from './export-legend';

/** The map loads tiles a little beyond the screen. */
const LOADED_MARGIN_POINTS = 48;

/** The map panes as they are drawn now, without the user's position. */
export function captureMapFrame(context: ExportContext): ExportFrame {
  const { session, renderContext, tileStore, format } = context;
  const { view, viewport } = session.viewerStore.getState();
  const { picture } = session.frameStore.getState();
  if (!picture) throw new Error('The viewer has no loaded frame');
  const camera = roundMapCamera(view.camera);

  return {
    timeMs: picture.timeMs,
    renderContext,
    mapAttribution: tileStore.getTileSet()?.attribution ?? '',
    panes: session.drawnContent.panes
      .filter((pane) => pane !== undefined)
      .map(({ product, colorTable, radar, layers }) => ({
        label: `${getProductInfo(product).name} · ${picture.tiltDeg.toFixed(1)}°`,
        notes: listPaneNotes(product, radar?.stormMotion, format),
        legend: createExportLegend(product, colorTable, format),
        draw(canvas, size) {
          // Scaling the canvas keeps the screen's zoom, whose tiles have loaded.
          const scale = getPaneScale(size, viewport);
          canvas.scale(scale, scale);
          const area = { width: size.width / scale, height: size.height / scale };
          const overlays = layers.flatMap((layer) => (layer.isScreenOnly ? [] : layer.overlay));
          const content = { radar, overlays, tiles: tileStore.getTileSet() };
          drawMapSnapshot(renderContext, canvas, content, camera, area);
        },
      })),
  };
}

/** Fits as much of `viewport` into `size` as is possible without showing an area that has not loaded. */
function getPaneScale(size: Size, viewport: Size): number {
  return Math.max(
    Math.min(size.width / viewport.width, size.height / viewport.height),
    size.width / (viewport.width + 2 * LOADED_MARGIN_POINTS),
    size.height / (viewport.height + 2 * LOADED_MARGIN_POINTS),
  );
}

function listPaneNotes(
  product: Product,
  motion: StormMotion | undefined,
  format: Format,
): string[] {
  if (isCustomProduct(product)) return ['Custom formula, not an official product'];
  const signNote = 'Negative is toward the radar';
  if (product !== 'SRV') return product === 'VEL' ? [signNote] : [];
  return [
    signNote,
    `Storm motion ${motion ? formatMotion(motion, format) : 'unknown, not removed'}`,
  ];
}
