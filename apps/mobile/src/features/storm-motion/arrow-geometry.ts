// The storm motion arrow starts at the centre of the pane. Points are screen offsets from there.
import type { StormMotion } from '@tornado/model/storm-motion';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { Point } from '@tornado/render/camera';

/** Faster than the fastest tornadic storms, which reach about 65 kt. */
export const MAX_SPEED_KT = 80;
export const STATIONARY_MOTION: StormMotion = { headingDeg: 0, speedMps: 0 };

export function getArrowTip({ headingDeg, speedMps }: StormMotion, pointsPerKnot: number): Point {
  'worklet';
  const length = (speedMps / MPS_PER_KNOT) * pointsPerKnot;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { x: length * Math.sin(headingRad), y: -length * Math.cos(headingRad) };
}

/** Rounds to whole degrees and knots, so that the motion applied is exactly the one shown. */
export function getMotionAtTip({ x, y }: Point, pointsPerKnot: number): StormMotion {
  'worklet';
  const speedKt = Math.min(Math.round(Math.hypot(x, y) / pointsPerKnot), MAX_SPEED_KT);
  return {
    headingDeg: (Math.round(Math.atan2(x, -y) / RADIANS_PER_DEGREE) + 360) % 360,
    speedMps: speedKt * MPS_PER_KNOT,
  };
}
