import type { ReadonlyMat4 } from 'gl-matrix';

import { doBoxesIntersect, NO_INSETS, type Box, type Size } from '../camera.ts';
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
  insets = NO_INSETS,
): PlacedLabel[] {
  const placedLabels: PlacedLabel[] = [];
  const canPlaceBox = (box: Box) =>
    box.minX >= insets.left &&
    box.minY >= insets.top &&
    box.maxX <= viewport.width - insets.right &&
    box.maxY <= viewport.height - insets.bottom &&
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
    if (!isOptional || canPlaceBox(box)) placedLabels.push({ image, box });
  }
  return placedLabels;
}
