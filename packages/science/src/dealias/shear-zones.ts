// Where true gate-to-gate shear exceeds the Nyquist velocity, as in a tornado, every solution has a
// jump, and region merging leaves it in an arbitrary place. This step moves it to where
//   Σ weight x |v - neighbour| + Σ weight x |v - local mean|
// is least. The second term stops one side of a couplet from growing into the other.
import { MIN_VALUE_CODE, type Moment } from '@tornado/model/volume';

import { findMinimumCut, type NodeCosts } from './minimum-cut.ts';
import { getArcLengthM, NO_RADIAL, type VelocitySweep } from './velocity-sweep.ts';

/** A jump of this fraction of the Nyquist velocity is nearly as likely in the other direction. */
const AMBIGUOUS_JUMP_FRACTION = 0.8;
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

/** Corrects `sweep.values` in place, around the large jumps that remain in it. */
export function resolveShearZones(sweep: VelocitySweep, spectrumWidth: Moment | undefined): void {
  const widths = spectrumWidth?.gateCount === sweep.gateCount ? spectrumWidth : undefined;
  let seedIndices = sweep.radialOrder.flatMap((radial) => findJumps(sweep, radial));
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const raisedIndices = shiftGates(sweep, widths, seedIndices, 1);
    const loweredIndices = shiftGates(sweep, widths, seedIndices, -1);
    seedIndices = [...raisedIndices, ...loweredIndices].flatMap((index) => [
      index,
      ...listNeighbors(sweep, index).map((neighbor) => neighbor.index),
    ]);
  }
}

/** The indices of both gates of each ambiguous pair along `radial`, or between it and the next. */
function findJumps(sweep: VelocitySweep, radial: number): number[] {
  const { values, gateCount } = sweep;
  const minJumpMps = AMBIGUOUS_JUMP_FRACTION * sweep.nyquistMps[radial]!;
  const nextRadial = sweep.nextRadials[radial]!;
  const nextOffset = nextRadial === NO_RADIAL ? 0 : (nextRadial - radial) * gateCount;
  const end = (radial + 1) * gateCount;
  const indices = [];
  let nearerMps = NaN;
  for (let index = radial * gateCount; index < end; index++) {
    const velocityMps = values[index]!;
    if (Math.abs(velocityMps - nearerMps) > minJumpMps) indices.push(index, index - 1);
    if (Math.abs(velocityMps - values[index + nextOffset]!) > minJumpMps) {
      indices.push(index, index + nextOffset);
    }
    nearerMps = velocityMps;
  }
  return indices;
}

/** Adds `foldCount` Nyquist intervals to the set of gates that gains most, and returns that set. */
function shiftGates(
  sweep: VelocitySweep,
  widths: Moment | undefined,
  seedIndices: number[],
  foldCount: number,
): number[] {
  const getShiftMps = (index: number) =>
    2 * foldCount * sweep.nyquistMps[Math.floor(index / sweep.gateCount)]!;
  const indices = findMinimumCut(seedIndices, (index) =>
    getShiftCosts(sweep, widths, index, getShiftMps(index)),
  );
  for (const index of indices) sweep.values[index]! += getShiftMps(index);
  return indices;
}

function getShiftCosts(
  sweep: VelocitySweep,
  widths: Moment | undefined,
  index: number,
  shiftMps: number,
): NodeCosts {
  const velocityMps = sweep.values[index]!;
  const widthMps = getSpectrumWidthMps(widths, index);
  const anomalyMps = velocityMps - getBackgroundMps(sweep, index);
  const backgroundWeight = getBackgroundWeight(sweep, index % sweep.gateCount) / widthMps;
  let selectionCost = backgroundWeight * getMagnitudeChange(anomalyMps, shiftMps);

  const links = [];
  for (const neighbor of listNeighbors(sweep, index)) {
    const meanWidthMps = (widthMps + getSpectrumWidthMps(widths, neighbor.index)) / 2;
    const weight = neighbor.weight / meanWidthMps;
    const differenceMps = velocityMps - sweep.values[neighbor.index]!;
    const ownCost = weight * getMagnitudeChange(differenceMps, shiftMps);
    const neighborCost = weight * getMagnitudeChange(differenceMps, -shiftMps);
    // A link's cost cannot be negative, so a gain moves into the two gates' selection costs.
    const transferredCost = Math.min(0, ownCost) - Math.min(0, neighborCost);
    selectionCost += transferredCost;
    links.push({ neighborId: neighbor.index, cost: ownCost - transferredCost });
  }
  return { selectionCost, links };
}

function getMagnitudeChange(value: number, shift: number): number {
  return Math.abs(value + shift) - Math.abs(value);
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
function listNeighbors(sweep: VelocitySweep, index: number): { index: number; weight: number }[] {
  const { gateCount, gateSpacingM } = sweep;
  const radial = Math.floor(index / gateCount);
  const gate = index % gateCount;
  const radialSpacingM = getArcLengthM(sweep, gate, sweep.azimuthSpacingDeg);
  const azimuthWeight = AZIMUTH_WEIGHT * Math.min(1, gateSpacingM / radialSpacingM);

  const neighbors = [];
  for (const neighborGate of [gate - 1, gate + 1]) {
    if (neighborGate < 0 || neighborGate >= gateCount) continue;
    const neighborIndex = radial * gateCount + neighborGate;
    const weight = getRangeWeight(
      sweep.values[index]! - sweep.values[neighborIndex]!,
      sweep.nyquistMps[radial]!,
    );
    neighbors.push({ index: neighborIndex, weight });
  }
  for (const neighborRadial of [sweep.previousRadials[radial]!, sweep.nextRadials[radial]!]) {
    if (neighborRadial === NO_RADIAL) continue;
    neighbors.push({ index: neighborRadial * gateCount + gate, weight: azimuthWeight });
  }
  return neighbors.filter((neighbor) => !Number.isNaN(sweep.values[neighbor.index]));
}

function getRangeWeight(differenceMps: number, nyquistMps: number): number {
  const stepMps = differenceMps - 2 * nyquistMps * Math.round(differenceMps / (2 * nyquistMps));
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
