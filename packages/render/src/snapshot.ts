import type { MapCamera } from '@tornado/model/radar-view';

import type { Size } from './camera.ts';
import type { RenderContext } from './painter.ts';
import { SceneBuilder, type MapContent } from './scene-builder.ts';
import { drawScene } from './scene.ts';
import type { SkCanvas } from './skia.ts';

/**
 * Draws the map once on any canvas, such as an off-screen surface for an exported image or video
 * frame. One canvas unit is one screen point: scale the canvas first for a higher resolution.
 */
export function drawMapSnapshot(
  context: RenderContext,
  canvas: SkCanvas,
  content: MapContent,
  camera: MapCamera,
  viewport: Size,
): void {
  const builder = new SceneBuilder();
  const { scene } = builder.buildScene(context, content, camera, viewport);
  drawScene(context.skia, canvas, scene, camera);
  builder.releasePictures().forEach((picture) => picture.dispose());
}
