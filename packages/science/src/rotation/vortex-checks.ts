// Tells a storm's vortex from the other things that put fast inbound next to fast outbound.
import { getMean } from '../statistics.ts';
import { getGateAreaM2, type Couplet } from './couplet.ts';
import { getGatesAround, type WindowGate } from './gate-window.ts';
import type { VortexFit } from './vortex-fit.ts';

/** The vortex must account for most of the variation in its window. */
const MIN_EXPLAINED_VARIANCE = 0.5;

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

export function isRotationFit(fit: VortexFit): boolean {
  return (
    Math.abs(fit.rotationMps) > Math.abs(fit.divergenceMps) &&
    fit.explainedVariance >= MIN_EXPLAINED_VARIANCE &&
    fit.radiusM <= MAX_CORE_RADIUS_M
  );
}

export function isStormVortex(couplet: Couplet): boolean {
  return (
    !isShearLine(couplet) &&
    getStormAreaM2(couplet) >= MIN_STORM_AREA_M2 &&
    getRoughnessMps(couplet) <= MAX_ROUGHNESS_MPS
  );
}

export function getMaxReflectivityDbz(couplet: Couplet): number {
  return Math.max(...getSurroundingReflectivitiesDbz(couplet));
}

function getStormAreaM2(couplet: Couplet): number {
  const stormGateCount = getSurroundingReflectivitiesDbz(couplet).filter(
    (dbz) => dbz >= MIN_STORM_REFLECTIVITY_DBZ,
  ).length;
  return stormGateCount * getGateAreaM2(couplet.cut, couplet.slantRangeM);
}

function getSurroundingReflectivitiesDbz(couplet: Couplet): number[] {
  const { velocity, getReflectivityDbz } = couplet.cut;
  return getGatesAround(velocity, couplet, SURROUNDINGS_RADIUS_M).map((gate) =>
    getReflectivityDbz(gate.radialIndex, gate.slantRangeM),
  );
}

/** Each accepted gate is compared with the next gate as measured, so removed speckles count. */
function getRoughnessMps(couplet: Couplet): number {
  const { velocity, dealiased, sourceRadials } = couplet.cut;
  const changesMps = getGatesAround(velocity, couplet, SURROUNDINGS_RADIUS_M).map((gate) => {
    const nextIndex = sourceRadials[gate.radialIndex]! * dealiased.gateCount + gate.gateIndex + 1;
    return Math.abs(dealiased.values[nextIndex]! - gate.value);
  });
  return getMean(changesMps.filter((changeMps) => !Number.isNaN(changeMps)));
}

/** Whether the shear continues along the line between the two halves, as it does on a gust front. */
function isShearLine(couplet: Couplet): boolean {
  const { rotationMps, divergenceMps } = couplet.fit;
  const radiusM = Math.max(couplet.fit.radiusM, MIN_STRIP_RADIUS_M);
  const reachM = radiusM * Math.hypot(FLANK_END_RADII, STRIP_HALF_WIDTH_RADII);
  const scale = radiusM * Math.hypot(rotationMps, divergenceMps);
  const getTowardOutboundRadii = (gate: WindowGate) =>
    (gate.acrossM * rotationMps + gate.alongM * divergenceMps) / scale;
  const getAlongLineRadii = (gate: WindowGate) =>
    (gate.alongM * rotationMps - gate.acrossM * divergenceMps) / scale;
  const stripGates = getGatesAround(couplet.cut.velocity, couplet, reachM).filter(
    (gate) => Math.abs(getTowardOutboundRadii(gate)) <= STRIP_HALF_WIDTH_RADII,
  );

  function getShearMps(startRadii: number, endRadii: number): number {
    const gates = stripGates.filter(
      (gate) => getAlongLineRadii(gate) >= startRadii && getAlongLineRadii(gate) <= endRadii,
    );
    const outbound = gates.filter((gate) => getTowardOutboundRadii(gate) > 0);
    const inbound = gates.filter((gate) => getTowardOutboundRadii(gate) < 0);
    return getMean(outbound.map((gate) => gate.value)) - getMean(inbound.map((gate) => gate.value));
  }

  const flankShearsMps = [
    getShearMps(-FLANK_END_RADII, -FLANK_START_RADII),
    getShearMps(FLANK_START_RADII, FLANK_END_RADII),
  ].filter((shearMps) => !Number.isNaN(shearMps));
  if (flankShearsMps.length === 0) return false;
  return getMean(flankShearsMps) > MAX_FLANK_SHEAR_FRACTION * getShearMps(-1, 1);
}
