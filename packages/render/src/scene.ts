// A scene is the map recorded as Skia pictures. Recording runs on the JavaScript thread when the
// content or the layout region changes; each frame only positions the pictures, in a worklet.
import type { MapCamera } from '@tornado/model/radar-view';
import type { StormMotion } from '@tornado/model/storm-motion';

import { getVisibleWorldBox, getWorldSize, type Box, type Point, type Size } from './camera.ts';
import { getObjectId } from './object-id.ts';
import { createProgramShader, fillWithShader, type RadarProgram } from './radar-program.ts';
import { drawScaleBar, type ScaleBar } from './scale-bar.ts';
import type { SkCanvas, SkiaApi, SkPicture, SkRect } from './skia.ts';

export interface AnchoredPicture {
  picture: SkPicture;
  /** The world position of the picture's origin. */
  anchor: Point;
  /** The zoom at which one picture unit is one screen point; null for a constant size on screen. */
  zoom: number | null;
  /** Drawn in place of the picture while the storm motion is dragged. */
  draggableRadar?: { program: RadarProgram; bounds: SkRect };
  /** In screen points from the anchor. The picture is left out while a control overlaps this box. */
  labelBox?: Box;
}

/** Plain data and Skia objects only, so that it can be copied to the UI thread. */
export interface MapScene {
  viewport: Size;
  backgroundColor: string;
  /** Bottom to top. */
  pictures: AnchoredPicture[];
  scaleBar: ScaleBar | null;
  /** What the scale bar and floating controls cover, in screen points. */
  controlBoxes?: Box[];
}

/** Equal for two scenes that draw the same pixels. */
export function getSceneKey(scene: MapScene): string {
  const { pictures, scaleBar } = scene;
  const layerKeys = pictures.map(({ picture, anchor, draggableRadar }) => [
    getObjectId(picture),
    getObjectId(draggableRadar?.program.effect),
    anchor,
  ]);
  const scaleBarKey = scaleBar && [
    scaleBar.origin,
    getObjectId(scaleBar.attribution),
    scaleBar.steps.map(({ label }) => getObjectId(label)),
  ];
  return JSON.stringify({ ...scene, pictures: layerKeys, scaleBar: scaleBarKey });
}

function isUnderControl(scene: MapScene, labelBox: Box, x: number, y: number): boolean {
  'worklet';
  return (scene.controlBoxes ?? []).some(
    ({ minX, minY, maxX, maxY }) =>
      x + labelBox.maxX > minX &&
      x + labelBox.minX < maxX &&
      y + labelBox.maxY > minY &&
      y + labelBox.minY < maxY,
  );
}

export function drawScene(
  skia: SkiaApi,
  canvas: SkCanvas,
  scene: MapScene,
  camera: MapCamera,
  draggedMotion?: StormMotion | null,
): void {
  'worklet';
  const { minX, minY } = getVisibleWorldBox(camera, scene.viewport);
  const worldSize = getWorldSize(camera.zoom);
  canvas.drawColor(skia.Color(scene.backgroundColor));
  for (const { picture, anchor, zoom, labelBox, draggableRadar } of scene.pictures) {
    const x = (anchor.x - minX) * worldSize;
    const y = (anchor.y - minY) * worldSize;
    if (labelBox && isUnderControl(scene, labelBox, x, y)) continue;
    canvas.save();
    canvas.translate(x, y);
    if (zoom !== null) {
      const scale = 2 ** (camera.zoom - zoom);
      canvas.scale(scale, scale);
    }
    if (draggableRadar && draggedMotion) {
      const shader = createProgramShader(skia, draggableRadar.program, draggedMotion);
      fillWithShader(skia, canvas, draggableRadar.bounds, shader);
    } else {
      canvas.drawPicture(picture);
    }
    canvas.restore();
  }
  if (scene.scaleBar) drawScaleBar(skia, canvas, scene.scaleBar, camera);
}
