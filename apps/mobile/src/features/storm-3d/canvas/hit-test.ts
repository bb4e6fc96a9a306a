import type { SectionLine } from '@tornado/model/cross-section';
import type { PlanePoint } from '@tornado/model/grid';
import type { OrbitCamera } from '@tornado/model/grid-view';
import type { Point, Size } from '@tornado/render/camera';
import { getPlaneToClipMatrix, unprojectToGround } from '@tornado/render/volume/orbit-camera';
import type { ColumnRing } from '@tornado/render/volume/rotation-column';
import { projectScenePoint, type ScenePoint } from '@tornado/render/volume/scene-space';
import { getPlaneDistanceM, interpolatePoint } from '@tornado/science/gridding/radar-plane';

import { getSceneCamera, type StormScene } from '../scene/storm-scene';

/** Half of a 44-point touch target. */
const TOUCH_RADIUS = 22;

export type SectionEnd = keyof SectionLine;

export interface SceneView {
  scene: StormScene;
  camera: OrbitCamera;
  viewport: Size;
}

interface Target<Value> {
  value: Value;
  center: ScenePoint;
  radiusM: number;
}

function getPlaneToClip({ scene, camera, viewport }: SceneView) {
  return getPlaneToClipMatrix(getSceneCamera(scene, camera), scene.reflectivity.grid.box, viewport);
}

function findNearestTarget<Value>(view: SceneView, point: Point, targets: Target<Value>[]) {
  const planeToClip = getPlaneToClip(view);
  const hits = targets.flatMap(({ value, center, radiusM }) => {
    const projected = projectScenePoint(center, planeToClip, view.viewport);
    if (!projected) return [];
    const gapX = Math.max(Math.abs(point.x - projected.x) - radiusM * projected.pointsPerMeter, 0);
    const distance = Math.hypot(gapX, point.y - projected.y);
    return distance <= TOUCH_RADIUS ? [{ value, distance }] : [];
  });
  return hits.sort((first, second) => first.distance - second.distance)[0]?.value;
}

export function findRingAt(view: SceneView, point: Point): ColumnRing | undefined {
  const targets = view.scene.columns
    .flat()
    .map((ring) => ({ value: ring, center: ring.center, radiusM: ring.outerRadiusM }));
  return findNearestTarget(view, point, targets);
}

export function findSectionEndAt(view: SceneView, point: Point): SectionEnd | undefined {
  const { sectionLine } = view.scene;
  if (!sectionLine) return undefined;
  const targets = (['start', 'end'] as const).map((end) => ({
    value: end,
    center: { ...sectionLine[end], heightM: 0 },
    radiusM: 0,
  }));
  return findNearestTarget(view, point, targets);
}

/** The ground under `point`, kept inside the grid; null where the view does not meet the ground. */
export function findGroundAt(view: SceneView, point: Point): PlanePoint | null {
  const { box } = view.scene.reflectivity.grid;
  const ground = unprojectToGround(point, getPlaneToClip(view), view.viewport);
  if (!ground) return null;
  return interpolatePoint(
    box,
    ground,
    Math.min(1, box.widthM / 2 / getPlaneDistanceM(box, ground)),
  );
}
