import { clamp } from '@tornado/model/clamp';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { invertMatrix } from '@tornado/render/volume/scene-space';
import { mat4, vec3, type ReadonlyMat4 } from 'gl-matrix';

import type { ArPose, WorldPosition } from '../../services/ar-service';

/** From a coaster to a storm that one can walk under. */
export const RADIUS_LIMITS_M = { min: 0.05, max: 10 };
/** A new placement spans this fraction of the view's shorter side. */
const VIEW_FRACTION = 0.85;

/** Where the storm's disc lies in the room. */
export interface Placement {
  position: WorldPosition;
  radiusM: number;
  /** The direction that the storm's front faces: anticlockwise from +z, seen from above. */
  yawRad: number;
}

/** A placement at the pose's hit that fits the view and faces the camera; null without a hit. */
export function createPlacement({
  hitPosition,
  viewMatrix,
  projectionMatrix,
}: ArPose): Placement | null {
  if (!hitPosition) return null;
  const cameraOffset = mat4.getTranslation(vec3.create(), invertMatrix(viewMatrix));
  vec3.subtract(cameraOffset, cameraOffset, hitPosition);
  // Elements 0 and 5 are the cotangents of half the horizontal and vertical fields of view.
  const halfViewM = vec3.length(cameraOffset) / Math.max(projectionMatrix[0], projectionMatrix[5]);
  return {
    position: hitPosition,
    radiusM: clampRadius(halfViewM * VIEW_FRACTION),
    yawRad: Math.atan2(cameraOffset[0], cameraOffset[2]),
  };
}

export function clampRadius(radiusM: number): number {
  return clamp(radiusM, RADIUS_LIMITS_M.min, RADIUS_LIMITS_M.max);
}

/**
 * Maps the renderer's unit disc to world space. `frontBearingDeg` is the compass direction from
 * the storm to a viewer in front of it.
 */
export function getModelMatrix(
  { position, radiusM, yawRad }: Placement,
  frontBearingDeg = 180,
  anchorMatrix: ReadonlyMat4 = mat4.fromTranslation(mat4.create(), position),
): mat4 {
  const angleRad = yawRad + (frontBearingDeg - 180) * RADIANS_PER_DEGREE;
  const matrix = mat4.rotateY(mat4.create(), anchorMatrix, angleRad);
  return mat4.scale(matrix, matrix, [radiusM, radiusM, radiusM]);
}
