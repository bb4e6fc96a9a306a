// A scene is the map recorded as Skia pictures. Recording runs on the JavaScript thread when the
// content or the layout region changes; each frame only positions the pictures, in a worklet.
import type { MapCamera } from '@tornado/model/radar-view';

import { getVisibleWorldBox, getWorldSize, type Point, type Size } from './camera.ts';
import { drawScaleBar, type ScaleBar } from './scale-bar.ts';
import type { SkCanvas, SkiaApi, SkPicture } from './skia.ts';

export interface AnchoredPicture {
  picture: SkPicture;
  /** The world position of the picture's origin. */
  anchor: Point;
  /** The zoom at which one picture unit is one screen point; null for a constant size on screen. */
  zoom: number | null;
}

/** Plain data and pictures only, so that it can be copied to the UI thread. */
export interface MapScene {
  viewport: Size;
  backgroundColor: string;
  /** Bottom to top. */
  pictures: AnchoredPicture[];
  scaleBar: ScaleBar | null;
}

export function drawScene(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: MapScene,
  camera: MapCamera,
): void {
  'worklet';
  const { minX, minY } = getVisibleWorldBox(camera, scene.viewport);
  const worldSize = getWorldSize(camera.zoom);
  canvas.drawColor(skia.Color(scene.backgroundColor));
  for (const { picture, anchor, zoom } of scene.pictures) {
    canvas.save();
    canvas.translate((anchor.x - minX) * worldSize, (anchor.y - minY) * worldSize);
    if (zoom !== null) {
      const scale = 2 ** (camera.zoom - zoom);
      canvas.scale(scale, scale);
    }
    canvas.drawPicture(picture);
    canvas.restore();
  }
  if (scene.scaleBar) drawScaleBar(skia, canvas, scene.scaleBar, camera);
}
