import { clamp } from '@tornado/model/clamp';
import { GRID_HEIGHT_M, type GridBox, type PlanePoint } from '@tornado/model/grid';
import type { OrbitCamera } from '@tornado/model/grid-view';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { getAzimuthDifferenceDeg, normalizeAzimuthDeg } from '@tornado/science/geodesy';
import { interpolatePoint, movePoint } from '@tornado/science/gridding/radar-plane';
import { mat4, vec3 } from 'gl-matrix';

import { type Point, type Size } from '../camera.ts';
import {
  getPlaneToModelMatrix,
  HEIGHT_EXAGGERATION,
  invertMatrix,
  multiplyMatrices,
} from './scene-space.ts';

/** The angle of view across the shorter side of the viewport. */
const VIEW_ANGLE_RAD = 32 * RADIANS_PER_DEGREE;
const MIN_PITCH_DEG = -60;
const MAX_PITCH_DEG = 90;
const MIN_DISTANCE_M = 12_000;
const MAX_DISTANCE_M = 700_000;
const ORBIT_DEGREES_PER_POINT = 0.35;
/** In model space. */
const NEAR_DISTANCE = 0.05;
const FAR_DISTANCE = 50;

export interface CameraMatrices {
  projectionMatrix: mat4;
  viewMatrix: mat4;
  modelMatrix: mat4;
}

export function getCameraMatrices(
  camera: OrbitCamera,
  box: GridBox,
  viewport: Size,
): CameraMatrices {
  const { eastM, northM, heightM, bearingDeg, pitchDeg, distanceM } = camera;
  const target = vec3.fromValues(eastM, northM, heightM);
  vec3.transformMat4(target, target, getPlaneToModelMatrix(box));
  const viewMatrix = mat4.fromTranslation(mat4.create(), [0, 0, (-2 * distanceM) / box.widthM]);
  mat4.rotateX(viewMatrix, viewMatrix, pitchDeg * RADIANS_PER_DEGREE);
  mat4.rotateY(viewMatrix, viewMatrix, (bearingDeg - 180) * RADIANS_PER_DEGREE);
  mat4.translate(viewMatrix, viewMatrix, vec3.negate(target, target));

  const halfHeightM = (getTargetMetersPerPoint(camera, viewport) * viewport.height) / 2;
  const projectionMatrix = mat4.perspective(
    mat4.create(),
    2 * Math.atan(halfHeightM / distanceM),
    viewport.width / viewport.height,
    NEAR_DISTANCE,
    FAR_DISTANCE,
  );
  return { projectionMatrix, viewMatrix, modelMatrix: mat4.create() };
}

export function getPlaneToClipMatrix(camera: OrbitCamera, box: GridBox, viewport: Size): mat4 {
  const { projectionMatrix, viewMatrix } = getCameraMatrices(camera, box, viewport);
  return multiplyMatrices(projectionMatrix, viewMatrix, getPlaneToModelMatrix(box));
}

/** The horizontal scale at the distance of the camera's target. */
export function getTargetMetersPerPoint({ distanceM }: OrbitCamera, viewport: Size): number {
  return (2 * distanceM * Math.tan(VIEW_ANGLE_RAD / 2)) / Math.min(viewport.width, viewport.height);
}

/** The ground under a screen position; null where the view does not meet the ground. */
export function unprojectToGround(
  point: Point,
  planeToClip: mat4,
  viewport: Size,
): PlanePoint | null {
  const clipToPlane = invertMatrix(planeToClip);
  const x = (2 * point.x) / viewport.width - 1;
  const y = 1 - (2 * point.y) / viewport.height;
  const near = vec3.transformMat4(vec3.create(), [x, y, -1], clipToPlane);
  const far = vec3.transformMat4(vec3.create(), [x, y, 1], clipToPlane);
  const fraction = near[2] / (near[2] - far[2]);
  if (!(fraction > 0 && fraction < 1)) return null;
  const ground = vec3.lerp(near, near, far, fraction);
  return { eastM: ground[0], northM: ground[1] };
}

/** Turns the storm with a drag of `translation` screen points. */
export function rotateOrbitCamera(camera: OrbitCamera, translation: Point): OrbitCamera {
  const pitchDeg = camera.pitchDeg + translation.y * ORBIT_DEGREES_PER_POINT;
  return {
    ...camera,
    bearingDeg: normalizeAzimuthDeg(camera.bearingDeg + translation.x * ORBIT_DEGREES_PER_POINT),
    pitchDeg: clamp(pitchDeg, MIN_PITCH_DEG, MAX_PITCH_DEG),
  };
}

/** A `scale` above 1 moves closer. */
export function zoomOrbitCamera(camera: OrbitCamera, scale: number): OrbitCamera {
  return { ...camera, distanceM: clamp(camera.distanceM / scale, MIN_DISTANCE_M, MAX_DISTANCE_M) };
}

/** Moves the target parallel to the screen, so that the storm follows a drag. */
export function panOrbitCamera(
  camera: OrbitCamera,
  translation: Point,
  box: GridBox,
  viewport: Size,
): OrbitCamera {
  const metersPerPoint = getTargetMetersPerPoint(camera, viewport);
  const pitchRad = camera.pitchDeg * RADIANS_PER_DEGREE;
  const upwardM = translation.y * metersPerPoint;
  const climbM = (upwardM * Math.cos(pitchRad)) / HEIGHT_EXAGGERATION[box.widthM];
  const shifted = movePoint(camera, camera.bearingDeg + 90, translation.x * metersPerPoint);
  return {
    ...movePoint(shifted, camera.bearingDeg + 180, upwardM * Math.sin(pitchRad)),
    heightM: clamp(camera.heightM + climbM, 0, GRID_HEIGHT_M),
  };
}

/** Turns the shorter way round. */
export function interpolateOrbitCamera(
  from: OrbitCamera,
  to: OrbitCamera,
  progress: number,
): OrbitCamera {
  const turnDeg = getAzimuthDifferenceDeg(from.bearingDeg, to.bearingDeg);
  return {
    ...interpolatePoint(from, to, progress),
    heightM: from.heightM + (to.heightM - from.heightM) * progress,
    bearingDeg: normalizeAzimuthDeg(from.bearingDeg + turnDeg * progress),
    pitchDeg: from.pitchDeg + (to.pitchDeg - from.pitchDeg) * progress,
    distanceM: from.distanceM * (to.distanceM / from.distanceM) ** progress,
  };
}
