// Decides which velocity gates may take part in a couplet. Gates are removed, never smoothed, so
// that a vortex as narrow as two radials keeps its full ΔV.
import type { GateGeometry, Moment, PolarField, Sweep } from '@tornado/model/volume';

import { findSweepWithMoment, groupSweepsIntoCuts, type Cut } from '../cuts.ts';
import { getAzimuthDifferenceDeg } from '../geodesy.ts';
import { matchRadials } from '../match-radials.ts';
import { createMomentSampler, type MomentSampler } from '../moment-sampler.ts';

/** Weaker echo is easily outweighed by insects, clutter and the side lobes of a nearby core. */
const MIN_REFLECTIVITY_DBZ = 20;

/** Even a tornado's peak has neighbours on its own side of the vortex within this difference. */
const MAX_NEIGHBOR_DIFFERENCE_MPS = 15;

/** White noise has a spectrum width of Nyquist / √3, or 0.58 Nyquist. */
const NOISE_WIDTH_PER_NYQUIST = 0.45;

/** A cut that has both of the moments that detection needs. */
export interface VelocityCut extends Cut {
  velocitySweep: Sweep;
  reflectivitySweep: Sweep;
  dealiased: PolarField;
}

export interface CleanCut extends VelocityCut {
  /** The accepted gates of `dealiased`, as one turn of radials in ascending azimuth. */
  velocity: PolarField;
  /** For each radial of `velocity`, its index in `velocitySweep`. */
  sourceRadials: Int32Array;
  /** Takes the radial indices of `velocity`. */
  getReflectivityDbz: MomentSampler;
}

/** `dealiasedFields[i]` belongs to `sweeps[i]`. */
export function getVelocityCuts(
  sweeps: Sweep[],
  dealiasedFields: (PolarField | null)[],
): VelocityCut[] {
  return groupSweepsIntoCuts(sweeps).flatMap((cut) => {
    const velocitySweep = findSweepWithMoment(cut, 'VEL');
    if (!velocitySweep) return [];
    // The Doppler sweep's own reflectivity is simultaneous with its velocity; Message 1 has none.
    const reflectivitySweep = velocitySweep.moments.REF
      ? velocitySweep
      : findSweepWithMoment(cut, 'REF');
    const dealiased = dealiasedFields[sweeps.indexOf(velocitySweep)];
    return reflectivitySweep && dealiased
      ? [{ ...cut, velocitySweep, reflectivitySweep, dealiased }]
      : [];
  });
}

export function applyQualityControl(cut: VelocityCut): CleanCut {
  const { velocitySweep, reflectivitySweep, dealiased } = cut;
  const sourceRadials = selectOneTurn(velocitySweep);
  const azimuthsDeg = Float32Array.from(sourceRadials, (index) => dealiased.azimuthsDeg[index]!);
  const reflectivity = reflectivitySweep.moments.REF!;
  const reflectivityRadials = matchRadials(azimuthsDeg, reflectivitySweep.azimuthsDeg);

  const { gateCount, firstGateM, gateSpacingM } = dealiased;
  const isLegacyResolution = velocitySweep.azimuthSpacingDeg === 1;
  const values = new Float32Array(sourceRadials.length * gateCount);
  sourceRadials.forEach((sourceRadial, radialIndex) => {
    const radialMps = values.subarray(radialIndex * gateCount, (radialIndex + 1) * gateCount);
    radialMps.set(
      dealiased.values.subarray(sourceRadial * gateCount, (sourceRadial + 1) * gateCount),
    );
    removeWeakEcho(radialMps, dealiased, reflectivity, reflectivityRadials[radialIndex]!);
    if (isLegacyResolution) removeBlankedGates(radialMps, velocitySweep, sourceRadial);
  });
  const velocity = { azimuthsDeg, gateCount, firstGateM, gateSpacingM, values };
  for (const index of findSpeckles(velocity)) values[index] = NaN;
  const getReflectivityDbz = createMomentSampler(reflectivity, reflectivityRadials);
  return { ...cut, velocity, sourceRadials, getReflectivityDbz };
}

/** Radial indices in ascending azimuth, without those that overlap the start of the sweep. */
function selectOneTurn({ azimuthsDeg, azimuthSpacingDeg }: Sweep): Int32Array {
  const radialIndices: number[] = [];
  let turnedDeg = 0;
  for (const [index, azimuthDeg] of azimuthsDeg.entries()) {
    turnedDeg += getAzimuthDifferenceDeg(azimuthsDeg[index - 1] ?? azimuthDeg, azimuthDeg);
    if (Math.abs(turnedDeg) > 360 - azimuthSpacingDeg / 2) break;
    radialIndices.push(index);
  }
  return Int32Array.from(
    radialIndices.sort((first, second) => azimuthsDeg[first]! - azimuthsDeg[second]!),
  );
}

/** Compares stored codes, because this loop visits every gate of a sweep. */
function removeWeakEcho(
  radialMps: Float32Array,
  geometry: GateGeometry,
  reflectivity: Moment,
  reflectivityRadial: number,
): void {
  if (reflectivityRadial < 0) {
    radialMps.fill(NaN);
    return;
  }
  const { codes, scale, offset, gateCount, firstGateM, gateSpacingM } = reflectivity;
  const minCode = MIN_REFLECTIVITY_DBZ * scale + offset;
  const firstPosition = (geometry.firstGateM - firstGateM) / gateSpacingM + 0.5;
  const positionStep = geometry.gateSpacingM / gateSpacingM;
  for (let gateIndex = 0; gateIndex < radialMps.length; gateIndex++) {
    if (Number.isNaN(radialMps[gateIndex])) continue;
    const reflectivityGate = Math.floor(firstPosition + gateIndex * positionStep);
    const isInRange = reflectivityGate >= 0 && reflectivityGate < gateCount;
    if (!isInRange || codes[reflectivityRadial * gateCount + reflectivityGate]! < minCode) {
      radialMps[gateIndex] = NaN;
    }
  }
}

/**
 * Message 1 radars fill the five gates around the next transmitted pulse with copies of one noise
 * estimate, at zero or at the Nyquist velocity. Adjacent radials then look like a 50 kt couplet.
 */
function removeBlankedGates(radialMps: Float32Array, sweep: Sweep, radialIndex: number): void {
  const { VEL: velocity, SW: width } = sweep.moments;
  const nyquistMps = sweep.nyquistMps[radialIndex]!;
  if (!velocity || width?.gateCount !== velocity.gateCount || nyquistMps === 0) return;

  const minNoiseCode = NOISE_WIDTH_PER_NYQUIST * nyquistMps * width.scale + width.offset;
  const isCopy = (first: number, second: number) =>
    velocity.codes[first] === velocity.codes[second] && width.codes[first] === width.codes[second];
  for (let gateIndex = 0; gateIndex < radialMps.length; gateIndex++) {
    const index = radialIndex * velocity.gateCount + gateIndex;
    if (width.codes[index]! < minNoiseCode) continue;
    const speedMps = Math.abs(velocity.codes[index]! - velocity.offset) / velocity.scale;
    const isAtLimit = speedMps === 0 || speedMps > nyquistMps - 1 / velocity.scale;
    if (isAtLimit && (isCopy(index, index - 1) || isCopy(index, index + 1)))
      radialMps[gateIndex] = NaN;
  }
}

/** The indexes of gates that fewer than two of their eight neighbours agree with. */
function findSpeckles({ values, gateCount }: PolarField): number[] {
  const neighborOffsets = [-gateCount, 0, gateCount]
    .flatMap((offset) => [offset - 1, offset, offset + 1])
    .filter((offset) => offset !== 0);
  const speckleIndexes: number[] = [];
  for (let index = 1; index < values.length - 1; index++) {
    const velocityMps = values[index]!;
    if (Number.isNaN(velocityMps)) continue;
    if (isSimilar(velocityMps, values[index - 1]!) && isSimilar(velocityMps, values[index + 1]!))
      continue;

    let agreeingCount = 0;
    for (const offset of neighborOffsets) {
      if (isSimilar(velocityMps, values[(index + offset + values.length) % values.length]!))
        agreeingCount++;
    }
    if (agreeingCount < 2) speckleIndexes.push(index);
  }
  return speckleIndexes;
}

function isSimilar(firstMps: number, secondMps: number): boolean {
  return Math.abs(firstMps - secondMps) <= MAX_NEIGHBOR_DIFFERENCE_MPS;
}
