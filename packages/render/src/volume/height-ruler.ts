import type { GridBox } from '@tornado/model/grid';
import type { OrbitCamera } from '@tornado/model/grid-view';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { movePoint } from '@tornado/science/gridding/radar-plane';

import type { Insets, Size } from '../camera.ts';
import { getPlaneToClipMatrix, getTargetMetersPerPoint } from './orbit-camera.ts';
import { HEIGHT_EXAGGERATION, projectScenePoint, type ScenePoint } from './scene-space.ts';
import type { LabelImage, VolumeScene } from './volume-scene.ts';

/** From a steeper view, heights are too foreshortened to read. */
const MAX_PITCH_DEG = 55;
/** In screen points. */
const LEFT_MARGIN = 14;
const TICK_LENGTH = 6;
const STROKES = [
  { color: '#0A0F1666', width: 2.5 },
  { color: '#F2F6FACC', width: 1 },
];

export interface RulerTick {
  heightM: number;
  image: LabelImage;
}

/**
 * Adds a ruler at the left edge of the view, up to the last tick whose label clears `insets.top`. It
 * is true at the distance of the camera's target.
 */
export function addHeightRuler(
  scene: VolumeScene,
  ticks: readonly RulerTick[],
  camera: OrbitCamera,
  viewport: Size,
  insets: Insets,
): VolumeScene {
  if (Math.abs(camera.pitchDeg) > MAX_PITCH_DEG) return scene;
  const { box } = scene.reflectivity.grid;
  const getPoint = (heightM: number, x: number) =>
    getRulerPoint({ heightM, x: insets.left + x }, camera, box, viewport);
  const planeToClip = getPlaneToClipMatrix(camera, box, viewport);
  const visibleTicks = ticks.filter(({ heightM, image }) => {
    const point = projectScenePoint(getPoint(heightM, LEFT_MARGIN), planeToClip, viewport);
    return point !== null && point.y + image.bounds.minY >= insets.top;
  });
  const heightsM = [0, ...visibleTicks.map((tick) => tick.heightM)];
  const paths = [
    heightsM.map((heightM) => getPoint(heightM, LEFT_MARGIN)),
    ...heightsM.map((heightM) =>
      [LEFT_MARGIN, LEFT_MARGIN + TICK_LENGTH].map((x) => getPoint(heightM, x)),
    ),
  ];
  const labels = visibleTicks.map(({ heightM, image }) => ({
    position: getPoint(heightM, LEFT_MARGIN + TICK_LENGTH),
    image,
    isOptional: true,
  }));
  return {
    ...scene,
    lines: [...scene.lines, { paths, strokes: STROKES, isUnfaded: true }],
    labels: [...labels, ...scene.labels],
  };
}

/** The point at `heightM` that appears `x` points from the left edge, level with the target. */
function getRulerPoint(
  { heightM, x }: { heightM: number; x: number },
  camera: OrbitCamera,
  box: GridBox,
  viewport: Size,
): ScenePoint {
  const riseM = (heightM - camera.heightM) * HEIGHT_EXAGGERATION[box.widthM];
  const distanceM = camera.distanceM - riseM * Math.sin(camera.pitchDeg * RADIANS_PER_DEGREE);
  const metersPerPoint = getTargetMetersPerPoint({ ...camera, distanceM }, viewport);
  const center = { eastM: camera.eastM, northM: camera.northM, heightM };
  return movePoint(center, camera.bearingDeg + 90, (viewport.width / 2 - x) * metersPerPoint);
}
