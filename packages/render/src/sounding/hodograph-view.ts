import { clamp } from '@tornado/model/clamp';
import type { SoundingLevel, WindKt } from '@tornado/model/sounding';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import {
  getRightMoverMotion,
  getWindSpeedKt,
  subtractWinds,
} from '@tornado/science/sounding/kinematics';

import { type Point, type Size } from '../camera.ts';
import { getHeightLayers } from './height-layers.ts';

export const CALM_WIND: WindKt = { uKt: 0, vKt: 0 };
/** Keeps light winds from filling the chart as strong ones do. */
const MIN_RADIUS_KT = 25;
/** This height is drawn as tall as the hodograph's radius. */
export const HEIGHT_PER_RADIUS_M = 6500;
const PADDING = 12;
/** Kept free at the bottom for the key and the compass. */
const KEY_HEIGHT = 30;
const ORBIT_DEGREES_PER_POINT = 0.7;
const MIN_PITCH_DEG = 10;

export interface HodographCamera {
  /** The direction that points away from the viewer. */
  headingDeg: number;
  /** 90 looks straight down, and shows the conventional flat hodograph. */
  pitchDeg: number;
}

export const OBLIQUE_CAMERA: HodographCamera = { headingDeg: 0, pitchDeg: 42 };
export const OVERHEAD_CAMERA: HodographCamera = { headingDeg: 0, pitchDeg: 90 };

export interface HodographView {
  size: Size;
  levels: SoundingLevel[];
  stormMotion: WindKt;
  /** Of the circle that holds every wind drawn, the storm motion and the origin. */
  radiusKt: number;
  projectWind: (wind: WindKt, heightAglM?: number) => Point;
}

/** Turns the hodograph with a drag of `translation` screen points. */
export function orbitCamera(camera: HodographCamera, translation: Point): HodographCamera {
  return {
    headingDeg: camera.headingDeg + translation.x * ORBIT_DEGREES_PER_POINT,
    pitchDeg: clamp(camera.pitchDeg + translation.y * ORBIT_DEGREES_PER_POINT, MIN_PITCH_DEG, 90),
  };
}

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** An orthographic view, so that speeds have one scale at every height. */
export function createHodographView(
  levels: SoundingLevel[],
  camera: HodographCamera,
  size: Size,
): HodographView {
  const stormMotion = getRightMoverMotion(levels);
  const drawnLevels = getHeightLayers(levels).flatMap((layer) => layer.levels);
  const winds = [CALM_WIND, stormMotion, ...drawnLevels];
  const center = {
    uKt: getMidrange(winds.map(({ uKt }) => uKt)),
    vKt: getMidrange(winds.map(({ vKt }) => vKt)),
  };
  const radiusKt = Math.max(
    MIN_RADIUS_KT,
    ...winds.map((wind) => getWindSpeedKt(subtractWinds(wind, center))),
  );
  const headingRad = camera.headingDeg * RADIANS_PER_DEGREE;
  const pitchRad = camera.pitchDeg * RADIANS_PER_DEGREE;

  function rotateWind(wind: WindKt, heightAglM = 0) {
    const { uKt, vKt } = subtractWinds(wind, center);
    const forwardKt = uKt * Math.sin(headingRad) + vKt * Math.cos(headingRad);
    const heightKt = (heightAglM / HEIGHT_PER_RADIUS_M) * radiusKt;
    return {
      rightKt: uKt * Math.cos(headingRad) - vKt * Math.sin(headingRad),
      upKt: forwardKt * Math.sin(pitchRad) + heightKt * Math.cos(pitchRad),
    };
  }

  const verticalOffsetsKt = [
    rotateWind(CALM_WIND),
    rotateWind(stormMotion),
    ...drawnLevels.map((level) => rotateWind(level, level.hM - levels[0]!.hM)),
  ].map(({ upKt }) => upKt);
  const centerY = (size.height - KEY_HEIGHT) / 2;
  const middleKt = getMidrange(verticalOffsetsKt);
  const halfHeightKt = Math.max(...verticalOffsetsKt) - middleKt;
  const pointsPerKt = Math.min(
    (size.width / 2 - PADDING) / radiusKt,
    (centerY - PADDING) / halfHeightKt,
  );

  function projectWind(wind: WindKt, heightAglM?: number): Point {
    const { rightKt, upKt } = rotateWind(wind, heightAglM);
    return {
      x: size.width / 2 + rightKt * pointsPerKt,
      y: centerY - (upKt - middleKt) * pointsPerKt,
    };
  }
  return { size, levels, stormMotion, radiusKt, projectWind };
}
