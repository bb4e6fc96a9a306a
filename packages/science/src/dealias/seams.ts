// Where the wind changes by about a whole Nyquist interval, as at the edge of a hurricane's eye, the
// two sides look alike and can share a region. The fold then ends in a seam: a line of jumps through
// gates that are smooth as stored. Real shear is turbulent, so this step moves each seam to where
//   Σ |v - neighbour| / (distance x texture)
// is least.
import { normalizeAzimuthDeg } from '../geodesy.ts';
import { shiftGates } from './shift-gates.ts';
import {
  getArcLengthM,
  getNyquistMps,
  listAzimuthNeighbors,
  listRangeNeighbors,
  wrapVelocityMps,
  type VelocitySweep,
} from './velocity-sweep.ts';

/** Both sides of a line of 3 km, which is longer than the jump across any tornado. */
const MIN_SEAM_GATE_COUNT = 24;
/** Of the Nyquist velocity. A jump this large is a step of under half of it as stored. */
const MIN_JUMP_FRACTION = 1.5;
/** The standard error of a WSR-88D velocity. */
const MIN_TEXTURE_MPS = 1;
/** A seam moves within this window around its middle: at 140 km, the size of a hurricane's eye. */
const WINDOW_HALF_LENGTH_M = 15_000;
const WINDOW_HALF_WIDTH_DEG = 6;
/** Bounds the work on one sweep. */
const MAX_SEAM_COUNT = 4;

/** Corrects `sweep.values` in place, and returns the number of gates that it changed. */
export function moveSeams(sweep: VelocitySweep, jumpIndices: number[]): number {
  let changedCount = 0;
  for (const seam of findSeams(sweep, jumpIndices).slice(0, MAX_SEAM_COUNT)) {
    const centerIndex = seam[Math.floor(seam.length / 2)]!;
    const objective = {
      getTerms: (index: number) => ({ neighbors: listNeighbors(sweep, index) }),
      isFixed: (index: number) => !isInWindow(sweep, centerIndex, index),
    };
    changedCount += shiftGates(sweep, objective, seam, 1).length;
    changedCount += shiftGates(sweep, objective, seam, -1).length;
  }
  return changedCount;
}

/** The gates on both sides of each seam, longest first. */
function findSeams(sweep: VelocitySweep, jumpIndices: number[]): number[][] {
  const remaining = new Set(jumpIndices.filter((index) => hasFullJump(sweep, index)));
  const seams = [];
  for (const seedIndex of remaining) {
    const group = [seedIndex];
    remaining.delete(seedIndex);
    for (const index of group) {
      for (const neighbor of listAdjacentGates(sweep, index)) {
        if (remaining.delete(neighbor)) group.push(neighbor);
      }
    }
    if (group.length >= MIN_SEAM_GATE_COUNT) seams.push(group);
  }
  return seams.sort((first, second) => second.length - first.length);
}

function isInWindow(sweep: VelocitySweep, centerIndex: number, index: number): boolean {
  const { azimuthsDeg, gateCount, gateSpacingM } = sweep;
  const rangeOffsetM = ((index % gateCount) - (centerIndex % gateCount)) * gateSpacingM;
  const clockwiseDeg = normalizeAzimuthDeg(
    azimuthsDeg[Math.floor(index / gateCount)]! - azimuthsDeg[Math.floor(centerIndex / gateCount)]!,
  );
  return (
    Math.abs(rangeOffsetM) <= WINDOW_HALF_LENGTH_M &&
    Math.min(clockwiseDeg, 360 - clockwiseDeg) <= WINDOW_HALF_WIDTH_DEG
  );
}

function hasFullJump(sweep: VelocitySweep, index: number): boolean {
  const minJumpMps = MIN_JUMP_FRACTION * getNyquistMps(sweep, index);
  return listAdjacentGates(sweep, index).some(
    (neighbor) => Math.abs(sweep.values[index]! - sweep.values[neighbor]!) > minJumpMps,
  );
}

function listNeighbors(sweep: VelocitySweep, index: number) {
  const radialSpacingM = getArcLengthM(sweep, index % sweep.gateCount, sweep.azimuthSpacingDeg);
  const textureMps = getTextureMps(sweep, index);
  const weighNeighbor = (neighborIndex: number, distanceM: number) => ({
    index: neighborIndex,
    weight: sweep.gateSpacingM / distanceM / (textureMps + getTextureMps(sweep, neighborIndex)),
  });
  return [
    ...listRangeNeighbors(sweep, index).map((neighbor) =>
      weighNeighbor(neighbor, sweep.gateSpacingM),
    ),
    ...listAzimuthNeighbors(sweep, index).map((neighbor) =>
      weighNeighbor(neighbor, Math.max(sweep.gateSpacingM, radialSpacingM)),
    ),
  ];
}

/** The mean step to the adjacent gates as stored, which no choice of folds changes. */
function getTextureMps(sweep: VelocitySweep, index: number): number {
  const neighbors = listAdjacentGates(sweep, index);
  let sumMps = 0;
  for (const neighbor of neighbors) {
    const differenceMps = sweep.values[index]! - sweep.values[neighbor]!;
    sumMps += Math.abs(wrapVelocityMps(differenceMps, getNyquistMps(sweep, index)));
  }
  return Math.max(MIN_TEXTURE_MPS, sumMps / neighbors.length);
}

function listAdjacentGates(sweep: VelocitySweep, index: number): number[] {
  return [...listRangeNeighbors(sweep, index), ...listAzimuthNeighbors(sweep, index)];
}
