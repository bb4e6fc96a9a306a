import { readGridValue } from '@tornado/science/gridding/read-grid';
import { getPlaneDistanceM, interpolatePoint } from '@tornado/science/gridding/radar-plane';
import { vec3 } from 'gl-matrix';

import type { PassFrame } from './render-pass.ts';
import { invertMatrix, type ScenePoint } from './scene-space.ts';
import type { SceneLabel, VolumeScene } from './volume-scene.ts';

const MIN_OCCLUDING_DBZ = 28;
/**
 * Distances from a label toward the camera, as fractions of the box's width. Echo right above a
 * place does not count, so a town under the storm keeps its name.
 */
const SAMPLE_DISTANCES = Array.from({ length: 24 }, (_, index) => 0.12 + 0.025 * index);

export function selectUnoccludedLabels(scene: VolumeScene, frame: PassFrame): SceneLabel[] {
  const { grid } = scene.reflectivity;
  const minDbz = Math.max(scene.thresholdDbz, MIN_OCCLUDING_DBZ);
  const position = vec3.transformMat4(
    vec3.create(),
    frame.eyePosition,
    invertMatrix(frame.planeToModel),
  );
  const eye = { eastM: position[0], northM: position[1], heightM: position[2] };

  const isOccluded = (point: ScenePoint) =>
    SAMPLE_DISTANCES.some((distance) => {
      const fraction = (distance * grid.box.widthM) / getPlaneDistanceM(point, eye);
      const heightM = point.heightM + (eye.heightM - point.heightM) * fraction;
      return (
        fraction < 1 &&
        readGridValue(grid, interpolatePoint(point, eye, fraction), heightM) >= minDbz
      );
    });
  return scene.labels.filter((label) => !label.isOccludable || !isOccluded(label.position));
}
