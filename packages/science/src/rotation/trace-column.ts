// Follows a detected circulation through the other tilts. Its existence is settled, so a ring needs
// only meso-level rotation, both fitted and measured, however strong the divergence around it.
import { getBeamHeightM } from '../beam-geometry.ts';
import { getCoupletHeightM, getMaxDriftM, projectOntoCut } from './couplet-geometry.ts';
import type { CoupletStack } from './couplet-stacks.ts';
import { findVortexAt, measureCouplet, type Couplet } from './couplet.ts';
import { COUPLET_CRITERIA } from './criteria.ts';
import { getPolarDistanceM } from './gate-window.ts';
import type { CleanCut, VelocityCut } from './quality-control.ts';
import { findShearSegments, selectPeakSegments } from './shear-segments.ts';

/** About one mesocyclone radius. It widens to allow a 45° lean, or the storm's travel. */
const MIN_SEARCH_RADIUS_M = 2200;

/** Upper tilts can be 10 km apart in height, and rotation that far aside is another updraft's. */
const MAX_LEAN_M = 4000;

/** One tilt may lack a ring, in the weak-echo vault or under range folding. */
export const MAX_SKIPPED_TILT_COUNT = 1;

/** `cuts` holds one cut per tilt, ascending. Returns at most one couplet for each, in that order. */
export function traceColumn(
  stack: CoupletStack,
  cuts: VelocityCut[],
  getCleanCut: (cut: VelocityCut) => CleanCut,
): Couplet[] {
  const [lowest] = stack;

  function traceThrough(orderedCuts: VelocityCut[]): Couplet[] {
    const couplets: Couplet[] = [];
    let skippedCount = 0;
    for (const cut of orderedCuts) {
      const couplet =
        stack.find((detected) => detected.cut.cutIndex === cut.cutIndex) ??
        findContinuation(couplets.at(-1) ?? lowest, getCleanCut(cut));
      if (couplet) couplets.push(couplet);
      skippedCount = couplet ? 0 : skippedCount + 1;
      if (skippedCount > MAX_SKIPPED_TILT_COUNT) break;
    }
    return couplets;
  }

  const below = traceThrough(cuts.filter((cut) => cut.tiltDeg < lowest.cut.tiltDeg).reverse());
  const above = traceThrough(cuts.filter((cut) => cut.tiltDeg > lowest.cut.tiltDeg));
  return [...below.reverse(), lowest, ...above];
}

function findContinuation(previous: Couplet, cut: CleanCut): Couplet | null {
  const expected = projectOntoCut(previous, cut);
  const heightM = getBeamHeightM(expected.slantRangeM, cut.velocitySweep.elevationDeg);
  const leanM = Math.min(MAX_LEAN_M, Math.abs(heightM - getCoupletHeightM(previous)));
  const searchRadiusM = Math.max(MIN_SEARCH_RADIUS_M, leanM + getMaxDriftM(previous.cut, cut));
  const segments = findShearSegments(
    cut.velocity,
    Math.max(0, expected.slantRangeM - searchRadiusM),
    expected.slantRangeM + searchRadiusM,
  ).filter(
    (segment) =>
      segment.sense === previous.sense && getPolarDistanceM(expected, segment) <= searchRadiusM,
  );

  for (const segment of selectPeakSegments(segments)) {
    const vortex = findVortexAt(cut, segment);
    if (!vortex || 2 * Math.abs(vortex.fit.rotationMps) < COUPLET_CRITERIA.meso.minDeltaVMps)
      continue;
    const couplet = measureCouplet(vortex);
    if (couplet) return couplet;
  }
  return null;
}
