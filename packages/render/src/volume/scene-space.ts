// Model space is right-handed: x east, y up, z south. The grid is a disc of radius 1 around the origin.
import type { GridBox, GridWidthM, PlanePoint } from '@tornado/model/grid';
import { mat4, vec4, type ReadonlyMat4 } from 'gl-matrix';

import type { Point, Size } from '../camera.ts';

/** A position in the radar's plane, with its height above the antenna. */
export interface ScenePoint extends PlanePoint {
  heightM: number;
}

export const HEIGHT_EXAGGERATION: Record<GridWidthM, number> = {
  88_000: 1.5,
  176_000: 2.5,
  352_000: 4,
};

/** Maps (eastM, northM, heightM) to model space. */
export function getPlaneToModelMatrix({ eastM, northM, widthM }: GridBox): mat4 {
  const scale = 2 / widthM;
  const heightScale = scale * HEIGHT_EXAGGERATION[widthM];
  // prettier-ignore
  return [
    scale, 0, 0, 0,
    0, 0, -scale, 0,
    0, heightScale, 0, 0,
    -eastM * scale, 0, northM * scale, 1,
  ];
}

export function multiplyMatrices(...matrices: ReadonlyMat4[]): mat4 {
  const product = mat4.create();
  for (const matrix of matrices) mat4.multiply(product, product, matrix);
  return product;
}

export function invertMatrix(matrix: ReadonlyMat4): mat4 {
  const inverse = mat4.invert(mat4.create(), matrix);
  if (!inverse) throw new Error('Cannot invert a singular matrix');
  return inverse;
}

export interface ProjectedPoint extends Point {
  /** The horizontal scale at that position. */
  pointsPerMeter: number;
}

/** The position from the top left of `viewport`; null behind the camera. */
export function projectScenePoint(
  { eastM, northM, heightM }: ScenePoint,
  planeToClip: ReadonlyMat4,
  viewport: Size,
): ProjectedPoint | null {
  const clip = vec4.transformMat4([0, 0, 0, 0], [eastM, northM, heightM, 1], planeToClip);
  if (clip[3] <= 0) return null;
  return {
    x: ((1 + clip[0] / clip[3]) * viewport.width) / 2,
    y: ((1 - clip[1] / clip[3]) * viewport.height) / 2,
    pointsPerMeter: ((Math.hypot(planeToClip[0], planeToClip[4]) / clip[3]) * viewport.width) / 2,
  };
}
