// Tells a storm's vortex from the other things that put fast inbound next to fast outbound.
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

import { getMean, getMedian } from '../statistics.ts';
import type { Couplet, Vortex } from './couplet.ts';
import { COUPLET_CRITERIA, MAX_SPAN_DEG, SHEAR_SIGN } from './criteria.ts';
import type { WindowGate } from './gate-window.ts';
import { sampleGatesAround } from './sample-gates.ts';

/** The vortex must account for most of the variation in its window. */
const MIN_EXPLAINED_VARIANCE = 0.5;

/** A fit this good leaves little but measurement noise unexplained. */
const CLEAR_EXPLAINED_VARIANCE = 0.85;

/** Of ΔV: one half in a symmetric vortex, and only the noise beside a one-sided feature. */
const MIN_WEAKER_HALF_FRACTION = 0.15;

/** Mesocyclones are at most 9.2 km across (Lee and White 1998). A hurricane's eye is larger. */
const MAX_CORE_RADIUS_M = 4600;

const SURROUNDINGS_RADIUS_M = 4000;

/** A rotating updraft has convective rain beside it: at the least a hook echo of 1 by 5 km. */
const MIN_STORM_REFLECTIVITY_DBZ = 30;
const MIN_STORM_AREA_M2 = 5e6;

/**
 * The mean change between consecutive gates is 1 to 3 m/s in storms, tornadic ones included, and
 * two thirds of the Nyquist velocity in pure noise, such as badly recovered second-trip echo.
 */
const MAX_ROUGHNESS_MPS = 4;

/** In units of the core radius. There a vortex keeps a third of its shear, and a front all of it. */
const FLANK_START_RADII = 2;
const FLANK_END_RADII = 3.5;
const STRIP_HALF_WIDTH_RADII = 2;
const MAX_FLANK_SHEAR_FRACTION = 0.6;
/** Keeps several gates in each flank of a very small core. */
const MIN_STRIP_RADIUS_M = 500;

export function isStormVortex(vortex: Vortex): boolean {
  const { fit } = vortex;
  return (
    Math.abs(fit.rotationMps) > Math.abs(fit.divergenceMps) &&
    fit.explainedVariance >= MIN_EXPLAINED_VARIANCE &&
    fit.radiusM <= MAX_CORE_RADIUS_M &&
    getCoreSpanDeg(vortex) <= MAX_SPAN_DEG &&
    !isShearLine(vortex) &&
    !isLargeScaleShear(vortex) &&
    getStormAreaM2(vortex) >= MIN_STORM_AREA_M2 &&
    getRoughnessMps(vortex) <= MAX_ROUGHNESS_MPS
  );
}

/**
 * Whether one tilt alone is convincing. The edge of a jet, of clutter or of a wrongly dealiased
 * patch also fits a vortex well, but only one of its halves differs from the surrounding flow.
 */
export function isClearVortex(couplet: Couplet): boolean {
  const { cut, kind, fit, inbound, outbound, deltaVMps } = couplet;
  if (kind !== 'tvs' && fit.explainedVariance < CLEAR_EXPLAINED_VARIANCE) return false;

  const { gates } = sampleGatesAround(cut, couplet, SURROUNDINGS_RADIUS_M);
  const medianMps = getMedian(gates.map((gate) => gate.value));
  const weakerHalfMps = Math.min(outbound.value - medianMps, medianMps - inbound.value);
  return weakerHalfMps >= MIN_WEAKER_HALF_FRACTION * deltaVMps;
}

function getCoreSpanDeg({ fit, slantRangeM }: Vortex): number {
  return (2 * fit.radiusM) / slantRangeM / RADIANS_PER_DEGREE;
}

function getStormAreaM2(vortex: Vortex): number {
  const { gates, areaPerGateM2 } = sampleGatesAround(vortex.cut, vortex, SURROUNDINGS_RADIUS_M);
  const stormGates = gates.filter(
    (gate) =>
      vortex.cut.getReflectivityDbz(gate.radialIndex, gate.slantRangeM) >=
      MIN_STORM_REFLECTIVITY_DBZ,
  );
  return stormGates.length * areaPerGateM2;
}

/** Each accepted gate is compared with the next gate as measured, so removed speckles count. */
function getRoughnessMps(vortex: Vortex): number {
  const { dealiased, sourceRadials } = vortex.cut;
  const { gates } = sampleGatesAround(vortex.cut, vortex, SURROUNDINGS_RADIUS_M);
  const changesMps = gates.map((gate) => {
    const nextIndex = sourceRadials[gate.radialIndex]! * dealiased.gateCount + gate.gateIndex + 1;
    return Math.abs(dealiased.values[nextIndex]! - gate.value);
  });
  return getMean(changesMps.filter((changeMps) => !Number.isNaN(changeMps)));
}

/** Whether the shear continues along the line between the two halves, as it does on a gust front. */
function isShearLine(vortex: Vortex): boolean {
  const { rotationMps, divergenceMps } = vortex.fit;
  const radiusM = Math.max(vortex.fit.radiusM, MIN_STRIP_RADIUS_M);
  const reachM = radiusM * Math.hypot(FLANK_END_RADII, STRIP_HALF_WIDTH_RADII);
  const scale = radiusM * Math.hypot(rotationMps, divergenceMps);
  const getTowardOutboundRadii = (gate: WindowGate) =>
    (gate.acrossM * rotationMps + gate.alongM * divergenceMps) / scale;
  const getAlongLineRadii = (gate: WindowGate) =>
    (gate.alongM * rotationMps - gate.acrossM * divergenceMps) / scale;
  const stripGates = sampleGatesAround(vortex.cut, vortex, reachM).gates.filter(
    (gate) => Math.abs(getTowardOutboundRadii(gate)) <= STRIP_HALF_WIDTH_RADII,
  );

  function getShearMps(startRadii: number, endRadii: number): number {
    const gates = stripGates.filter(
      (gate) => getAlongLineRadii(gate) >= startRadii && getAlongLineRadii(gate) <= endRadii,
    );
    return getMeanDifferenceMps(gates, getTowardOutboundRadii);
  }

  const flankShearsMps = [
    getShearMps(-FLANK_END_RADII, -FLANK_START_RADII),
    getShearMps(FLANK_START_RADII, FLANK_END_RADII),
  ].filter((shearMps) => !Number.isNaN(shearMps));
  if (flankShearsMps.length === 0) return false;
  return getMean(flankShearsMps) > MAX_FLANK_SHEAR_FRACTION * getShearMps(-1, 1);
}

/** Whether the wind keeps rising beyond a core over 5 km wide, as it does across a hurricane. */
function isLargeScaleShear(vortex: Vortex): boolean {
  const { radiusM } = vortex.fit;
  if (2 * radiusM <= COUPLET_CRITERIA.meso.maxWidthM) return false;

  const { gates } = sampleGatesAround(vortex.cut, vortex, 2.5 * radiusM);
  const getDifferenceAtMps = (distanceRadii: number) =>
    getMeanDifferenceMps(
      gates.filter(
        (gate) =>
          Math.abs(gate.alongM) <= radiusM &&
          Math.round(Math.abs(gate.acrossM) / radiusM) === distanceRadii,
      ),
      (gate) => SHEAR_SIGN[vortex.sense] * gate.acrossM,
    );
  return getDifferenceAtMps(2) > getDifferenceAtMps(1);
}

/** The mean velocity where `getSide` is positive, minus the mean where it is negative. */
function getMeanDifferenceMps(gates: WindowGate[], getSide: (gate: WindowGate) => number): number {
  const getSideMeanMps = (sign: number) =>
    getMean(gates.filter((gate) => Math.sign(getSide(gate)) === sign).map((gate) => gate.value));
  return getSideMeanMps(1) - getSideMeanMps(-1);
}
