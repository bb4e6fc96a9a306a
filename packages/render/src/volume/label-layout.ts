import type { ReadonlyMat4 } from 'gl-matrix';

import { doBoxesIntersect, type Box, type Size } from '../camera.ts';
import { projectScenePoint } from './scene-space.ts';
import type { LabelImage, SceneLabel } from './volume-scene.ts';

interface PlacedLabel {
  image: LabelImage;
  /** In screen points from the top left. */
  box: Box;
}

export function layOutLabels(
  labels: readonly SceneLabel[],
  planeToClip: ReadonlyMat4,
  viewport: Size,
): PlacedLabel[] {
  const placedLabels: PlacedLabel[] = [];
  const hasRoom = (box: Box) =>
    Math.min(box.minX, box.minY, viewport.width - box.maxX, viewport.height - box.maxY) >= 0 &&
    !placedLabels.some((placed) => doBoxesIntersect(placed.box, box));

  for (const { position, image, clearanceM = 0, isOptional } of labels) {
    const point = projectScenePoint(position, planeToClip, viewport);
    if (!point) continue;
    const x = point.x + clearanceM * point.pointsPerMeter;
    const box = {
      minX: x + image.bounds.minX,
      minY: point.y + image.bounds.minY,
      maxX: x + image.bounds.maxX,
      maxY: point.y + image.bounds.maxY,
    };
    if (!isOptional || hasRoom(box)) placedLabels.push({ image, box });
  }
  return placedLabels;
}
