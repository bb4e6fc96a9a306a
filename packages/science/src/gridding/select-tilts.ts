import type { PatchProduct } from '@tornado/model/product';
import type { CutSummary } from '@tornado/model/radar-api';

/** The first cut that has `product` at each tilt above `minTiltDeg`, lowest first. */
export function selectTiltCuts(
  cuts: CutSummary[],
  product: PatchProduct,
  minTiltDeg = -Infinity,
): CutSummary[] {
  const candidates = cuts.filter((cut) => product in cut.sweepTimesMs && cut.tiltDeg > minTiltDeg);
  return candidates
    .filter((cut) => cut === candidates.find(({ tiltDeg }) => tiltDeg === cut.tiltDeg))
    .sort((first, second) => first.tiltDeg - second.tiltDeg);
}
