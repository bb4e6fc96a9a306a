import type { PatchProduct } from '@tornado/model/product';
import type { CutSummary } from '@tornado/model/radar-api';

/** The first cut that has all of `products` at each tilt above `minTiltDeg`, lowest first. */
export function selectTiltCuts(
  cuts: CutSummary[],
  products: PatchProduct[],
  minTiltDeg = -Infinity,
): CutSummary[] {
  const candidates = cuts.filter(
    (cut) => products.every((product) => product in cut.sweepTimesMs) && cut.tiltDeg > minTiltDeg,
  );
  return candidates
    .filter((cut) => cut === candidates.find(({ tiltDeg }) => tiltDeg === cut.tiltDeg))
    .sort((first, second) => first.tiltDeg - second.tiltDeg);
}
