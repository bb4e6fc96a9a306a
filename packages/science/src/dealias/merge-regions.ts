import type { BoundaryTable } from './boundary-table.ts';

/**
 * A boundary must be worth this fraction of the smaller side's width (the root of its gate count),
 * so that a chain of noisy gates cannot decide the fold count of a whole storm.
 */
const MIN_CONFIDENCE_PER_WIDTH = 0.1;
/** In Nyquist intervals: the mean jump between two gates of pure noise, which earns no confidence. */
const NOISE_JUMP = 0.25;

/** Regions joined into echoes, as a union-find forest. The arrays are indexed by region label. */
export interface MergedRegions {
  /** The label of the region that represents the echo. */
  roots: Int32Array;
  /** Nyquist intervals to add to the region, relative to its root. */
  foldCounts: Int32Array;
  /** At a root, the size of its echo. */
  gateCounts: Int32Array;
}

/**
 * Borůvka's algorithm: in each round a group of regions joins the neighbour that it agrees with
 * best, if that one is larger. Boundaries are summed again between rounds, so larger groups are
 * joined on more evidence. Consumes `boundaries`.
 */
export function mergeRegions(boundaries: BoundaryTable, gateCounts: Int32Array): MergedRegions {
  const merged = {
    roots: gateCounts.map((_, label) => label),
    foldCounts: new Int32Array(gateCounts.length),
    gateCounts: gateCounts.slice(),
  };
  let entries = findBestBoundaries(boundaries, merged.gateCounts);
  while (entries.length > 0) {
    for (const entry of entries) joinAcrossBoundary(merged, boundaries, entry);
    regroupBoundaries(merged, boundaries);
    entries = findBestBoundaries(boundaries, merged.gateCounts);
  }
  for (let label = 0; label < gateCounts.length; label++) resolveRoot(merged, label);
  return merged;
}

/** The entries that are the most confident boundary of the smaller of their two groups. */
function findBestBoundaries(boundaries: BoundaryTable, gateCounts: Int32Array): number[] {
  const { entryCount, lowLabels, highLabels, weights, differenceSums } = boundaries;
  const confidences = new Float32Array(entryCount);
  const bestConfidences = new Float32Array(gateCounts.length);
  for (let entry = 0; entry < entryCount; entry++) {
    const lowLabel = lowLabels[entry]!;
    const highLabel = highLabels[entry]!;
    const difference = differenceSums[entry]! / weights[entry]!;
    const agreement = 1 - Math.abs(difference - Math.round(difference)) / NOISE_JUMP;
    const confidence = weights[entry]! * agreement;
    const width = Math.sqrt(Math.min(gateCounts[lowLabel]!, gateCounts[highLabel]!));
    if (confidence < MIN_CONFIDENCE_PER_WIDTH * width) continue;
    confidences[entry] = confidence;
    if (confidence > bestConfidences[lowLabel]!) bestConfidences[lowLabel] = confidence;
    if (confidence > bestConfidences[highLabel]!) bestConfidences[highLabel] = confidence;
  }

  const entries = [];
  for (let entry = 0; entry < entryCount; entry++) {
    const lowLabel = lowLabels[entry]!;
    const highLabel = highLabels[entry]!;
    const smallerLabel = gateCounts[lowLabel]! < gateCounts[highLabel]! ? lowLabel : highLabel;
    const confidence = confidences[entry]!;
    if (confidence > 0 && confidence === bestConfidences[smallerLabel]) entries.push(entry);
  }
  return entries;
}

/** The mean velocity difference across a boundary, in Nyquist intervals, after unfolding so far. */
function getUnfoldedDifference(
  { foldCounts }: MergedRegions,
  boundaries: BoundaryTable,
  entry: number,
): number {
  const { lowLabels, highLabels, weights, differenceSums } = boundaries;
  return (
    differenceSums[entry]! / weights[entry]! +
    foldCounts[lowLabels[entry]!]! -
    foldCounts[highLabels[entry]!]!
  );
}

function joinAcrossBoundary(merged: MergedRegions, boundaries: BoundaryTable, entry: number): void {
  const { roots, foldCounts, gateCounts } = merged;
  const lowRoot = resolveRoot(merged, boundaries.lowLabels[entry]!);
  const highRoot = resolveRoot(merged, boundaries.highLabels[entry]!);
  if (lowRoot === highRoot) return;

  const foldCount = Math.round(getUnfoldedDifference(merged, boundaries, entry));
  const isLowLarger = gateCounts[lowRoot]! >= gateCounts[highRoot]!;
  const largerRoot = isLowLarger ? lowRoot : highRoot;
  const smallerRoot = isLowLarger ? highRoot : lowRoot;
  roots[smallerRoot] = largerRoot;
  foldCounts[smallerRoot] = isLowLarger ? foldCount : -foldCount;
  gateCounts[largerRoot]! += gateCounts[smallerRoot]!;
}

/** Drops the boundaries inside groups, and sums the rest per pair of groups. */
function regroupBoundaries(merged: MergedRegions, boundaries: BoundaryTable): void {
  const { entryCount, lowLabels, highLabels, weights } = boundaries;
  boundaries.clear();
  for (let entry = 0; entry < entryCount; entry++) {
    const lowRoot = resolveRoot(merged, lowLabels[entry]!);
    const highRoot = resolveRoot(merged, highLabels[entry]!);
    if (lowRoot === highRoot) continue;
    boundaries.add(
      lowRoot,
      highRoot,
      weights[entry]!,
      getUnfoldedDifference(merged, boundaries, entry),
    );
  }
}

/** Points `label` directly at its root, and makes its fold count relative to that root. */
function resolveRoot(merged: MergedRegions, label: number): number {
  const { roots, foldCounts } = merged;
  let parent = roots[label]!;
  while (roots[parent] !== parent) {
    foldCounts[label]! += foldCounts[parent]!;
    parent = roots[parent]!;
    roots[label] = parent;
  }
  return parent;
}
