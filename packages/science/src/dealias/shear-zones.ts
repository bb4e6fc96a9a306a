// Where true gate-to-gate shear exceeds the Nyquist velocity, as in a tornado, every solution has a
// jump, and region merging leaves it in an arbitrary place. This step moves it to where
//   Σ weight x |v - neighbour| + Σ weight x |v - local mean|
// is least. The second term stops one side of a couplet from growing into the other.
import { MIN_VALUE_CODE, type Moment } from '@tornado/model/volume';

import { shiftGates, type GateTerms } from './shift-gates.ts';
import {
  getArcLengthM,
  getNyquistMps,
  listAzimuthNeighbors,
  listRangeNeighbors,
  NO_RADIAL,
  wrapVelocityMps,
  type VelocitySweep,
} from './velocity-sweep.ts';

/** Relative to a pair along the beam. Rotation puts its sharpest shear across the beam. */
const AZIMUTH_WEIGHT = 0.25;
/** Along the beam even a tornado is sampled finely enough that a moderate step is real. */
const SMOOTH_STEP_FRACTION = 0.6;
const SMOOTH_STEP_WEIGHT = 2;
/** Half the weight of a gate's four neighbours together. */
const BACKGROUND_WEIGHT = 1.25;
/** The local mean spans both sides of a tornado's couplet, which then cancel. */
const BACKGROUND_HALF_WIDTH_M = 1000;
const BACKGROUND_HALF_LENGTH_M = 1500;
const MAX_BACKGROUND_RADIALS_PER_SIDE = 4;
/** A wider spectrum means strong shear inside the gate, so a jump beside it is more likely. */
const ORDINARY_SPECTRUM_WIDTH_MPS = 4;
/** A round moves a gate by one fold at most. */
const MAX_ROUND_COUNT = 3;
/** Larger than any tornado core. It bounds the work that one search spends in noise. */
const MAX_GROUP_SIZE = 300;

/** Corrects `sweep.values` in place, around the gates of `jumpIndices`. */
export function resolveShearZones(
  sweep: VelocitySweep,
  jumpIndices: number[],
  spectrumWidth: Moment | undefined,
): void {
  const widths = spectrumWidth?.gateCount === sweep.gateCount ? spectrumWidth : undefined;
  const objective = {
    getTerms: (index: number) => getGateTerms(sweep, widths, index),
    maxGroupSize: MAX_GROUP_SIZE,
  };
  let seedIndices = jumpIndices;
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const raisedIndices = shiftGates(sweep, objective, seedIndices, 1);
    const loweredIndices = shiftGates(sweep, objective, seedIndices, -1);
    seedIndices = [...raisedIndices, ...loweredIndices].flatMap((index) => [
      index,
      ...listNeighbors(sweep, index).map((neighbor) => neighbor.index),
    ]);
  }
}

function getGateTerms(sweep: VelocitySweep, widths: Moment | undefined, index: number): GateTerms {
  const widthMps = getSpectrumWidthMps(widths, index);
  const neighbors = listNeighbors(sweep, index);
  for (const neighbor of neighbors) {
    neighbor.weight /= (widthMps + getSpectrumWidthMps(widths, neighbor.index)) / 2;
  }
  const background = {
    velocityMps: getBackgroundMps(sweep, index),
    weight: getBackgroundWeight(sweep, index % sweep.gateCount) / widthMps,
  };
  return { neighbors, background };
}

/** At least ORDINARY_SPECTRUM_WIDTH_MPS, which also stands in for a missing value. */
function getSpectrumWidthMps(widths: Moment | undefined, index: number): number {
  if (!widths || widths.codes[index]! < MIN_VALUE_CODE) return ORDINARY_SPECTRUM_WIDTH_MPS;
  return Math.max(
    ORDINARY_SPECTRUM_WIDTH_MPS,
    (widths.codes[index]! - widths.offset) / widths.scale,
  );
}

/** The adjacent gates that have data, weighted by the inverse of their distance. */
function listNeighbors(sweep: VelocitySweep, index: number): GateTerms['neighbors'] {
  const radialSpacingM = getArcLengthM(sweep, index % sweep.gateCount, sweep.azimuthSpacingDeg);
  const azimuthWeight = AZIMUTH_WEIGHT * Math.min(1, sweep.gateSpacingM / radialSpacingM);

  const neighbors = [];
  for (const neighborIndex of listRangeNeighbors(sweep, index)) {
    const differenceMps = sweep.values[index]! - sweep.values[neighborIndex]!;
    const weight = getRangeWeight(differenceMps, getNyquistMps(sweep, index));
    neighbors.push({ index: neighborIndex, weight });
  }
  for (const neighborIndex of listAzimuthNeighbors(sweep, index)) {
    neighbors.push({ index: neighborIndex, weight: azimuthWeight });
  }
  return neighbors;
}

function getRangeWeight(differenceMps: number, nyquistMps: number): number {
  const stepMps = wrapVelocityMps(differenceMps, nyquistMps);
  return Math.abs(stepMps) < SMOOTH_STEP_FRACTION * nyquistMps ? SMOOTH_STEP_WEIGHT : 1;
}

/** Falls off at long range, where a whole side of a couplet lies on one radial and is no outlier. */
function getBackgroundWeight(sweep: VelocitySweep, gate: number): number {
  const radialSpacingM = getArcLengthM(sweep, gate, sweep.azimuthSpacingDeg);
  return BACKGROUND_WEIGHT * Math.min(1, BACKGROUND_HALF_WIDTH_M / (2 * radialSpacingM));
}

/** The mean of the other gates around `index`; the gate's own velocity where there are none. */
function getBackgroundMps(sweep: VelocitySweep, index: number): number {
  const { values, gateCount } = sweep;
  const centerGate = index % gateCount;
  const gatesPerSide = Math.round(BACKGROUND_HALF_LENGTH_M / sweep.gateSpacingM);
  const firstGate = Math.max(0, centerGate - gatesPerSide);
  const lastGate = Math.min(gateCount - 1, centerGate + gatesPerSide);

  let sumMps = 0;
  let count = 0;
  for (const radial of listBackgroundRadials(sweep, Math.floor(index / gateCount), centerGate)) {
    for (let gate = firstGate; gate <= lastGate; gate++) {
      const velocityMps = values[radial * gateCount + gate]!;
      if (Number.isNaN(velocityMps)) continue;
      sumMps += velocityMps;
      count++;
    }
  }
  return count > 1 ? (sumMps - values[index]!) / (count - 1) : sumMps;
}

function listBackgroundRadials(sweep: VelocitySweep, centerRadial: number, gate: number): number[] {
  const radialSpacingM = getArcLengthM(sweep, gate, sweep.azimuthSpacingDeg);
  const radialsPerSide = Math.min(
    MAX_BACKGROUND_RADIALS_PER_SIDE,
    Math.max(1, Math.floor(BACKGROUND_HALF_WIDTH_M / radialSpacingM)),
  );
  const radials = [centerRadial];
  for (const adjacentRadials of [sweep.previousRadials, sweep.nextRadials]) {
    let radial = adjacentRadials[centerRadial]!;
    for (let step = 0; step < radialsPerSide && radial !== NO_RADIAL; step++) {
      radials.push(radial);
      radial = adjacentRadials[radial]!;
    }
  }
  return radials;
}
