import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { getGatesAround, type PolarPosition, type WindowGate } from './gate-window.ts';
import type { CleanCut } from './quality-control.ts';

/** Gives about 300 gates, ample for a fit or a mean. Near the radar a window holds thousands. */
const SAMPLES_PER_RADIUS = 10;

/** The distance between adjacent radials at `slantRangeM`. */
export function getRadialSpacingM(cut: CleanCut, slantRangeM: number): number {
  return slantRangeM * cut.velocitySweep.azimuthSpacingDeg * RADIANS_PER_DEGREE;
}

/** An even sample of the accepted gates in a circle, and the area that each one stands for. */
export function sampleGatesAround(
  cut: CleanCut,
  center: PolarPosition,
  radiusM: number,
): { gates: WindowGate[]; areaPerGateM2: number } {
  const { gateSpacingM } = cut.velocity;
  const radialSpacingM = getRadialSpacingM(cut, center.slantRangeM);
  const getStride = (spacingM: number) =>
    Math.max(1, Math.round(radiusM / SAMPLES_PER_RADIUS / spacingM));
  const stride = { radials: getStride(radialSpacingM), gates: getStride(gateSpacingM) };
  return {
    gates: getGatesAround(cut.velocity, center, radiusM, stride),
    areaPerGateM2: stride.radials * radialSpacingM * stride.gates * gateSpacingM,
  };
}
