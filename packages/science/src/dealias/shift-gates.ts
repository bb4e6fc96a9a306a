import { findMinimumCut, type NodeCosts } from './minimum-cut.ts';
import { getNyquistMps, type VelocitySweep } from './velocity-sweep.ts';

/** One gate's part of a sum of weighted absolute velocity differences. */
export interface GateTerms {
  /** A pair's weight must be the same from both of its gates. */
  neighbors: { index: number; weight: number }[];
  background?: { velocityMps: number; weight: number };
}

interface Objective {
  getTerms: (index: number) => GateTerms;
  /** True for a gate that must keep its velocity. */
  isFixed?: (index: number) => boolean;
  /** The most gates that can move together. */
  maxGroupSize?: number;
}

/** Adds `foldCount` Nyquist intervals to the set of gates that gains most, and returns that set. */
export function shiftGates(
  sweep: VelocitySweep,
  { getTerms, isFixed, maxGroupSize }: Objective,
  seedIndices: number[],
  foldCount: number,
): number[] {
  const getShiftMps = (index: number) => 2 * foldCount * getNyquistMps(sweep, index);
  const getCosts = (index: number) => {
    const costs = getShiftCosts(sweep.values, index, getShiftMps(index), getTerms(index));
    return isFixed?.(index) ? { ...costs, selectionCost: Infinity } : costs;
  };
  const indices = findMinimumCut(seedIndices, getCosts, maxGroupSize);
  for (const index of indices) sweep.values[index]! += getShiftMps(index);
  return indices;
}

function getShiftCosts(
  values: Float32Array,
  index: number,
  shiftMps: number,
  { neighbors, background }: GateTerms,
): NodeCosts {
  const velocityMps = values[index]!;
  let selectionCost = background
    ? background.weight * getMagnitudeChange(velocityMps - background.velocityMps, shiftMps)
    : 0;

  const links = [];
  for (const neighbor of neighbors) {
    const differenceMps = velocityMps - values[neighbor.index]!;
    const ownCost = neighbor.weight * getMagnitudeChange(differenceMps, shiftMps);
    const neighborCost = neighbor.weight * getMagnitudeChange(differenceMps, -shiftMps);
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
