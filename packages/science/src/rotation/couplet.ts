// Measures the couplet at one shear segment. Detection and vertical tracing both use it.
import type { RotationSense } from '@tornado/model/rotation';

import { KINDS_STRONGEST_FIRST, SHEAR_SIGN } from './criteria.ts';
import { findStrongestPair, type GatePair } from './gate-pair.ts';
import { addOffset, getGatesAround, type PolarPosition, type WindowGate } from './gate-window.ts';
import type { CleanCut } from './quality-control.ts';
import { getRadialSpacingM, sampleGatesAround } from './sample-gates.ts';
import type { ShearSegment } from './shear-segments.ts';
import { fitVortex, getVortexVelocityMps, type VortexFit } from './vortex-fit.ts';

/** The fit needs the flow around the core too: six gates each way, and two radials each side. */
const MIN_WINDOW_RADIUS_M = 1500;
const MIN_WINDOW_RADIUS_RADIALS = 1.7;

/** A vortex at the tip of a hook has echo on about half of its window. Clutter is patchier. */
const MIN_ECHO_COVERAGE = 0.4;

/** Real velocity peaks lie up to a few gates outside the core of the fitted, symmetric vortex. */
const CORE_MARGIN_M = 750;

/** Below this ratio of fitted to measured ΔV, the two gates are outliers and not the vortex. */
const MIN_FITTED_DELTA_V_FRACTION = 0.6;

/** The position is the fitted centre. */
export interface Vortex extends PolarPosition {
  cut: CleanCut;
  sense: RotationSense;
  fit: VortexFit;
}

/** A vortex at meso level or more. Its gates' offsets are relative to its centre. */
export interface Couplet extends Vortex, GatePair {
  coreGates: WindowGate[];
}

/** Applies the thresholds to the unsmoothed gates of the core; null below meso level. */
export function measureCouplet(vortex: Vortex): Couplet | null {
  const { cut, sense, fit } = vortex;
  const marginM = Math.max(CORE_MARGIN_M, getRadialSpacingM(cut, vortex.slantRangeM));
  const coreGates = getGatesAround(cut.velocity, vortex, fit.radiusM + marginM);
  const fittedMps = coreGates.map((gate) => getVortexVelocityMps(fit, gate));
  const fittedDeltaVMps = Math.max(...fittedMps) - Math.min(...fittedMps);

  for (const kind of KINDS_STRONGEST_FIRST) {
    const pair = findStrongestPair(coreGates, fit.backgroundMps, sense, kind);
    if (pair && fittedDeltaVMps >= MIN_FITTED_DELTA_V_FRACTION * pair.deltaVMps) {
      return { ...vortex, ...pair, coreGates };
    }
  }
  return null;
}

/** Null when the segment has too little echo around it, or the fit turns against its sense. */
export function findVortexAt(cut: CleanCut, segment: ShearSegment): Vortex | null {
  const { sense } = segment;
  const fit = fitWindow(cut, segment);
  if (!fit || Math.sign(fit.rotationMps) !== SHEAR_SIGN[sense]) return null;
  return { ...addOffset(segment, fit), cut, sense, fit };
}

function fitWindow(cut: CleanCut, segment: ShearSegment): VortexFit | null {
  const { gateSpacingM } = cut.velocity;
  const radialSpacingM = getRadialSpacingM(cut, segment.slantRangeM);
  const windowRadiusM = Math.max(
    segment.widthM,
    MIN_WINDOW_RADIUS_M,
    MIN_WINDOW_RADIUS_RADIALS * radialSpacingM,
  );
  const { gates, areaPerGateM2 } = sampleGatesAround(cut, segment, windowRadiusM);
  const echoAreaM2 = gates.length * areaPerGateM2;
  if (echoAreaM2 < MIN_ECHO_COVERAGE * Math.PI * windowRadiusM ** 2) return null;

  // A core narrower than the gate grid is not resolved.
  const minRadiusM = Math.max(radialSpacingM, gateSpacingM) / 2;
  const fitProfile = (isCompact: boolean) =>
    fitVortex(
      gates,
      { acrossM: 0, alongM: 0, radiusM: Math.max(minRadiusM, segment.widthM / 2), isCompact },
      ({ acrossM, alongM, radiusM }) =>
        radiusM >= minRadiusM &&
        radiusM <= windowRadiusM &&
        Math.hypot(acrossM, alongM) <= windowRadiusM / 2,
    );

  const rankineFit = fitProfile(false);
  if (segment.kind !== 'tvs') return rankineFit;
  const compactFit = fitProfile(true);
  return compactFit.explainedVariance > rankineFit.explainedVariance ? compactFit : rankineFit;
}
