import { findVortexAt, measureCouplet, type Couplet } from './couplet.ts';
import { compareStrength } from './criteria.ts';
import { getPolarDistanceM } from './gate-window.ts';
import type { CleanCut } from './quality-control.ts';
import { findShearSegments, selectPeakSegments } from './shear-segments.ts';
import { isStormVortex } from './vortex-checks.ts';

/** Nearer than this, a couplet overlaps the radar's blind zone. */
const MIN_RANGE_M = 3000;

/** Here the beam is 4 km wide, as wide as a mesocyclone, and 5 km above the ground. */
const MAX_RANGE_M = 230_000;

/** Cores with a smaller gap between their edges are parts of one circulation. */
const MIN_CORE_GAP_M = 2000;

/** The couplets of one cut, one per circulation, strongest first. */
export function detectCouplets(cut: CleanCut): Couplet[] {
  const segments = selectPeakSegments(findShearSegments(cut.velocity, MIN_RANGE_M, MAX_RANGE_M));
  const candidates: Couplet[] = [];
  for (const segment of segments) {
    const isMeasured = candidates.some(
      (candidate) =>
        candidate.sense === segment.sense && getPolarDistanceM(candidate, segment) < MIN_CORE_GAP_M,
    );
    if (isMeasured) continue;
    const vortex = findVortexAt(cut, segment);
    const couplet = vortex && isStormVortex(vortex) ? measureCouplet(vortex) : null;
    if (couplet) candidates.push(couplet);
  }

  const couplets: Couplet[] = [];
  for (const candidate of candidates.sort(compareStrength)) {
    const isDuplicate = couplets.some(
      (stronger) =>
        stronger.sense === candidate.sense &&
        getPolarDistanceM(stronger, candidate) < getMergeDistanceM(stronger, candidate),
    );
    if (!isDuplicate) couplets.push(candidate);
  }
  return couplets;
}

/** Two simultaneous couplets with centres closer than this belong to one circulation. */
export function getMergeDistanceM(first: Couplet, second: Couplet): number {
  return first.fit.radiusM + second.fit.radiusM + MIN_CORE_GAP_M;
}
