import { MAP_THEMES } from '@tornado/render/map-theme';
import { HEIGHT_EXAGGERATION } from '@tornado/render/volume/scene-space';
import { VolumeRenderer } from '@tornado/render/volume/volume-renderer';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';

import { composeOrbitFrame } from '../../storm-3d/scene/storm-scene';
import { PRODUCT_INFO } from '../../viewer/products';
import { getPublicScene, roundPlanePoint } from '../public-view';
import type { ExportContext, ExportFrame } from './export-context';
import { createExportLegend } from './export-legend';
import { withImage } from './export-surface';
import { waitUntil } from './wait-until';

const GRID_TIMEOUT_MS = 30_000;

// A browser frees a context only on garbage collection, so all exports share one.
let offscreen: { gl: ExpoWebGLRenderingContext; renderer: VolumeRenderer } | undefined;

async function getOffscreenRenderer(): Promise<VolumeRenderer> {
  if (!offscreen || offscreen.gl.isContextLost()) {
    const gl = await GLView.createContextAsync();
    offscreen = { gl, renderer: new VolumeRenderer(gl) };
  }
  return offscreen.renderer;
}

/** `frameCount` views of the storm, evenly spaced around one orbit from the current camera. */
export async function captureOrbit(
  context: ExportContext,
  frameCount: number,
): Promise<ExportFrame[]> {
  const { drawnContent, viewerStore } = context.session;
  await waitUntil(() => drawnContent.storm !== null, GRID_TIMEOUT_MS);
  const { scene, layers = [] } = drawnContent.storm ?? {};
  const { gridView } = viewerStore.getState().view;
  if (!scene || !gridView) throw new Error('The 3D view has no loaded grid');

  const renderer = await getOffscreenRenderer();
  const { grid, colorTable } = scene.colorField ?? scene.reflectivity;
  const label = `${PRODUCT_INFO[grid.product].name} · 3D, ${scene.thresholdDbz} dBZ and up`;
  const notes = [`Heights ×${HEIGHT_EXAGGERATION[grid.box.widthM]}`, ...scene.coverageNotes];
  if (
    layers.some(({ overlay }) =>
      overlay.pointSets?.some(({ heightM, positions }) => heightM && positions.length > 0),
    )
  ) {
    notes.push('Lightning height is illustrative');
  }
  const legend = createExportLegend(grid.product, colorTable, context.format);
  const renderContext = { ...context.renderContext, theme: MAP_THEMES.dark };
  const publicScene = getPublicScene(scene);
  const quality = frameCount === 1 ? 'still' : 'moving';

  return Array.from({ length: frameCount }, (_, frameIndex) => ({
    timeMs: grid.timeMs,
    renderContext,
    mapAttribution: scene.attribution,
    panes: [
      {
        label,
        notes,
        legend,
        draw(canvas, size, pixelRatio) {
          const bearingDeg = gridView.camera.bearingDeg + (360 * frameIndex) / frameCount;
          const camera = { ...roundPlanePoint(gridView.camera), bearingDeg };
          const { volumeScene, matrices } = composeOrbitFrame(publicScene, camera, size);
          const bitmap = renderer.renderBitmap(
            volumeScene,
            { ...matrices, pixelRatio, background: 'sky', quality },
            {
              width: Math.ceil(size.width * pixelRatio),
              height: Math.ceil(size.height * pixelRatio),
            },
          );
          canvas.scale(1 / pixelRatio, 1 / pixelRatio);
          withImage(bitmap, (image) => canvas.drawImage(image, 0, 0));
        },
      },
    ],
  }));
}
