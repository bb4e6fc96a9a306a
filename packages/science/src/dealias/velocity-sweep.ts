import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { PolarField, Sweep } from '@tornado/model/volume';

import { normalizeAzimuthDeg } from '../geodesy.ts';
import { getMomentField } from '../polar-field.ts';

/** Wider than the most uneven Message 1 spacing, narrower than a missing sector. */
const MAX_ADJACENT_ANGLE_DEG = 2;
/** The WSR-88D's slowest pulse rate gives 8 m/s, so a lower value means "not reported". */
const MIN_NYQUIST_MPS = 5;
/** Replaces an unreported Nyquist velocity (TDWR). No wind reaches it, so nothing is unfolded. */
const UNLIMITED_NYQUIST_MPS = 1000;

export const NO_RADIAL = -1;

/** Radial velocity in m/s, positive away from the radar, with the adjacency of its radials. */
export interface VelocitySweep extends PolarField {
  azimuthSpacingDeg: number;
  nyquistMps: Float32Array;
  /** Radial indices in ascending azimuth, which makes overlapping rays neighbours. */
  radialOrder: number[];
  /** Each radial's anticlockwise neighbour; NO_RADIAL at a gap or a change of Nyquist velocity. */
  previousRadials: Int32Array;
  /** The inverse of `previousRadials`. */
  nextRadials: Int32Array;
}

/** Null when `sweep` has no velocity. The caller owns `values` and may change it. */
export function createVelocitySweep(sweep: Sweep): VelocitySweep | null {
  const field = getMomentField(sweep, 'VEL');
  if (!field) return null;

  const { azimuthsDeg, azimuthSpacingDeg } = sweep;
  const nyquistMps = sweep.nyquistMps.map((reportedMps) =>
    reportedMps >= MIN_NYQUIST_MPS ? reportedMps : UNLIMITED_NYQUIST_MPS,
  );
  const radialOrder = [...azimuthsDeg.keys()].sort(
    (first, second) => azimuthsDeg[first]! - azimuthsDeg[second]!,
  );
  const previousRadials = new Int32Array(radialOrder.length).fill(NO_RADIAL);
  const nextRadials = previousRadials.slice();
  radialOrder.forEach((radial, orderIndex) => {
    const previous = radialOrder.at(orderIndex - 1)!;
    const angleDeg = normalizeAzimuthDeg(azimuthsDeg[radial]! - azimuthsDeg[previous]!);
    const isAdjacent = previous !== radial && angleDeg <= MAX_ADJACENT_ANGLE_DEG;
    if (isAdjacent && nyquistMps[previous] === nyquistMps[radial]) {
      previousRadials[radial] = previous;
      nextRadials[previous] = radial;
    }
  });
  return { ...field, azimuthSpacingDeg, nyquistMps, radialOrder, previousRadials, nextRadials };
}

/** The distance across the beam that `angleDeg` spans at the range of `gate`. */
export function getArcLengthM(sweep: VelocitySweep, gate: number, angleDeg: number): number {
  return Math.abs(sweep.firstGateM + gate * sweep.gateSpacingM) * angleDeg * RADIANS_PER_DEGREE;
}

export function getNyquistMps(sweep: VelocitySweep, index: number): number {
  return sweep.nyquistMps[Math.floor(index / sweep.gateCount)]!;
}

/** The equivalent of `velocityMps` within ±`nyquistMps`. */
export function wrapVelocityMps(velocityMps: number, nyquistMps: number): number {
  return velocityMps - 2 * nyquistMps * Math.round(velocityMps / (2 * nyquistMps));
}

/** The indices of the gates with data that adjoin `index` along the beam. */
export function listRangeNeighbors({ values, gateCount }: VelocitySweep, index: number): number[] {
  const gate = index % gateCount;
  const indices = [];
  if (gate > 0 && !Number.isNaN(values[index - 1])) indices.push(index - 1);
  if (gate < gateCount - 1 && !Number.isNaN(values[index + 1])) indices.push(index + 1);
  return indices;
}

/** The indices of the gates with data that adjoin `index` across the beam. */
export function listAzimuthNeighbors(sweep: VelocitySweep, index: number): number[] {
  const { values, gateCount } = sweep;
  const radial = Math.floor(index / gateCount);
  const indices = [];
  for (const neighborRadial of [sweep.previousRadials[radial]!, sweep.nextRadials[radial]!]) {
    if (neighborRadial === NO_RADIAL) continue;
    const neighborIndex = index + (neighborRadial - radial) * gateCount;
    if (!Number.isNaN(values[neighborIndex])) indices.push(neighborIndex);
  }
  return indices;
}
