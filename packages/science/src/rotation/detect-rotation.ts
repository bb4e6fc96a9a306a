import type { LatLon } from '@tornado/model/geo';
import type { Circulation, RotationFrame, RotationRing } from '@tornado/model/rotation';
import type { PolarField, Sweep } from '@tornado/model/volume';

import { getIntervalMs } from './couplet-geometry.ts';
import { stackCouplets } from './couplet-stacks.ts';
import { compareStrength } from './criteria.ts';
import { describeCirculation } from './describe-circulation.ts';
import { detectCouplets } from './detect-couplets.ts';
import { applyQualityControl, getVelocityCuts, type VelocityCut } from './quality-control.ts';
import { MAX_SKIPPED_TILT_COUNT, traceColumn } from './trace-column.ts';

const SEARCHED_TILT_COUNT = 3;

/**
 * One frame of markers for each pass at the lowest tilt, in scan order. `dealiasedFields[i]` is the
 * velocity of `sweeps[i]`. For a live volume, call it again with the completed sweeps as each one
 * arrives: the first velocity sweep already gives markers, and later ones add evidence and rings.
 * A volume without velocity gives no frames, which differs from a frame without circulations.
 */
export function detectRotation(
  sweeps: Sweep[],
  dealiasedFields: (PolarField | null)[],
  antenna: LatLon,
): RotationFrame[] {
  const allCuts = getVelocityCuts(sweeps, dealiasedFields);
  const lowestTiltDeg = Math.min(...allCuts.map((cut) => cut.tiltDeg));
  // Frames share cuts, and an upper tilt is not read at all unless a column reaches it.
  const getCleanCut = memoizeByCut(applyQualityControl);
  const getCouplets = memoizeByCut((cut) => detectCouplets(getCleanCut(cut)));

  return allCuts
    .filter((cut) => cut.tiltDeg === lowestTiltDeg)
    .map((baseCut) => {
      const cuts = selectNearestCuts(allCuts, baseCut);
      const searchedCuts = cuts.slice(0, SEARCHED_TILT_COUNT);
      const circulations = stackCouplets(searchedCuts.map(getCouplets)).map((stack) =>
        describeCirculation(stack, traceColumn(stack, cuts, getCleanCut), searchedCuts, antenna),
      );
      return {
        cutIndex: baseCut.cutIndex,
        timeMs: baseCut.velocitySweep.startTimeMs,
        circulations: circulations.sort(compareSignificance),
      };
    });
}

/**
 * False when `frames`, detected in cuts at `earlierTiltsDeg`, stay the same with one more cut at
 * `tiltDeg`: it is above the searched tilts, and every column ends too far below to reach it.
 */
export function canCutChangeRotation(
  frames: RotationFrame[],
  earlierTiltsDeg: number[],
  tiltDeg: number,
): boolean {
  const lowerTiltsDeg = [...new Set(earlierTiltsDeg)].filter((otherDeg) => otherDeg < tiltDeg);
  const isWithinReach = (ring: RotationRing) =>
    lowerTiltsDeg.filter((otherDeg) => otherDeg > ring.tiltDeg).length <= MAX_SKIPPED_TILT_COUNT;
  const circulations = frames.flatMap((frame) => frame.circulations);
  return (
    lowerTiltsDeg.length < SEARCHED_TILT_COUNT ||
    circulations.some(({ rings }) => rings.some(isWithinReach))
  );
}

/** For each distinct tilt, ascending, its cut nearest in time to `baseCut`. */
function selectNearestCuts(cuts: VelocityCut[], baseCut: VelocityCut): VelocityCut[] {
  return [...cuts]
    .sort(
      (first, second) =>
        first.tiltDeg - second.tiltDeg ||
        getIntervalMs(first, baseCut) - getIntervalMs(second, baseCut),
    )
    .filter((cut, index, sorted) => cut.tiltDeg !== sorted[index - 1]?.tiltDeg);
}

function compareSignificance(first: Circulation, second: Circulation): number {
  const debrisOrder =
    Math.sign(second.possibleDebris.length) - Math.sign(first.possibleDebris.length);
  return debrisOrder || compareStrength(first, second);
}

function memoizeByCut<Result>(compute: (cut: VelocityCut) => Result): (cut: VelocityCut) => Result {
  const results = new Map<VelocityCut, Result>();
  return (cut) => {
    if (!results.has(cut)) results.set(cut, compute(cut));
    return results.get(cut)!;
  };
}
