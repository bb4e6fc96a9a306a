// Merges the couplets of the searched tilts into one stack per circulation, and weighs the evidence.
import type { RotationSense } from '@tornado/model/rotation';

import { getHorizontalDistanceM, getMaxDriftM } from './couplet-geometry.ts';
import type { Couplet } from './couplet.ts';
import { compareStrength } from './criteria.ts';
import { getMergeDistanceM } from './detect-couplets.ts';
import { isClearVortex } from './vortex-checks.ts';

/**
 * A tilt scores 2 when its couplet is a clear vortex, else 1. Nearly all tornadoes are
 * cyclonic, while anticyclonic shear flanks every outflow jet, so that sense needs twice the score.
 */
const MIN_EVIDENCE_SCORE: Record<RotationSense, number> = { cyclonic: 2, anticyclonic: 4 };

/** One circulation's couplets: one per tilt, lowest first. */
export type CoupletStack = [Couplet, ...Couplet[]];

/** `coupletsByTilt` is in ascending tilt, each tilt's couplets strongest first. */
export function stackCouplets(coupletsByTilt: Couplet[][]): CoupletStack[] {
  const stacks: CoupletStack[] = [];
  for (const couplet of coupletsByTilt.flat()) {
    const [nearest] = stacks
      .filter((stack) => canExtend(stack, couplet))
      .sort(
        (first, second) => getDistanceToTopM(first, couplet) - getDistanceToTopM(second, couplet),
      );
    if (nearest) nearest.push(couplet);
    else stacks.push([couplet]);
  }
  return removeOverlappingStacks(stacks.filter(hasEnoughEvidence));
}

export function getStrongestCouplet(couplets: Couplet[]): Couplet {
  return couplets.reduce((best, couplet) => (compareStrength(couplet, best) < 0 ? couplet : best));
}

function getDistanceToTopM(stack: CoupletStack, couplet: Couplet): number {
  return getHorizontalDistanceM(stack.at(-1)!, couplet);
}

function canExtend(stack: CoupletStack, couplet: Couplet): boolean {
  const top = stack.at(-1)!;
  const maxDistanceM = getMergeDistanceM(top, couplet) + getMaxDriftM(top.cut, couplet.cut);
  return (
    top.cut !== couplet.cut &&
    top.sense === couplet.sense &&
    getDistanceToTopM(stack, couplet) <= maxDistanceM
  );
}

function hasEnoughEvidence(stack: CoupletStack): boolean {
  return stack.length + stack.filter(isClearVortex).length >= MIN_EVIDENCE_SCORE[stack[0].sense];
}

/** Ignores the sense: the outer side of a vortex's velocity peak is shear of the opposite sense. */
function removeOverlappingStacks(stacks: CoupletStack[]): CoupletStack[] {
  const kept: CoupletStack[] = [];
  const strongestFirst = [...stacks].sort((first, second) =>
    compareStrength(getStrongestCouplet(first), getStrongestCouplet(second)),
  );
  for (const stack of strongestFirst) {
    const isOverlapping = kept.some(
      ([lowest]) => getHorizontalDistanceM(lowest, stack[0]) < getMergeDistanceM(lowest, stack[0]),
    );
    if (!isOverlapping) kept.push(stack);
  }
  return kept;
}
