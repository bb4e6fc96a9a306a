import type { BoundaryTable } from './boundary-table.ts';

/**
 * One round of merging per threshold, in place of a priority queue. A confidence of 1 is about one
 * pair of adjacent gates that agree exactly.
 */
const CONFIDENCE_THRESHOLDS = [64, 32, 16, 8, 4, 3, 2, 1.5, 1, 0.7, 0.5, 0.3, 0.2, 0.1];
/**
 * A boundary must be worth this fraction of the smaller side's width (the root of its gate count),
 * so that a chain of noisy gates cannot decide the fold count of a whole storm.
 */
const MIN_CONFIDENCE_PER_WIDTH = 0.1;

/** Regions joined into echoes, as a union-find forest. Both arrays are indexed by region label. */
export interface MergedRegions {
  /** The label of the region that represents the echo. */
  roots: Int32Array;
  /** Nyquist intervals to add to the region, relative to its root. */
  foldCounts: Int32Array;
}

/** Joins regions across their most trustworthy boundaries first. Consumes `boundaries`. */
export function mergeRegions(boundaries: BoundaryTable, gateCounts: Int32Array): MergedRegions {
  const merged = {
    roots: gateCounts.map((_, label) => label),
    foldCounts: new Int32Array(gateCounts.length),
  };
  const echoGateCounts = gateCounts.slice();
  for (const threshold of CONFIDENCE_THRESHOLDS) {
    mergeConfidentBoundaries(merged, echoGateCounts, boundaries, threshold);
  }
  for (let label = 0; label < gateCounts.length; label++) resolveRoot(merged, label);
  return merged;
}

/** Leaves in `boundaries` those that were not merged, summed per pair of echoes. */
function mergeConfidentBoundaries(
  merged: MergedRegions,
  gateCounts: Int32Array,
  boundaries: BoundaryTable,
  threshold: number,
): void {
  const { roots, foldCounts } = merged;
  const { entryCount, lowLabels, highLabels, weights, differenceSums } = boundaries;
  boundaries.clear();
  for (let entry = 0; entry < entryCount; entry++) {
    const lowLabel = lowLabels[entry]!;
    const highLabel = highLabels[entry]!;
    const lowRoot = resolveRoot(merged, lowLabel);
    const highRoot = resolveRoot(merged, highLabel);
    if (lowRoot === highRoot) continue;

    const weight = weights[entry]!;
    const difference =
      differenceSums[entry]! / weight + foldCounts[lowLabel]! - foldCounts[highLabel]!;
    const foldCount = Math.round(difference);
    const confidence = weight * (1 - 2 * Math.abs(difference - foldCount));
    const isLowLarger = gateCounts[lowRoot]! >= gateCounts[highRoot]!;
    const largerRoot = isLowLarger ? lowRoot : highRoot;
    const smallerRoot = isLowLarger ? highRoot : lowRoot;
    if (
      confidence < threshold ||
      confidence < MIN_CONFIDENCE_PER_WIDTH * Math.sqrt(gateCounts[smallerRoot]!)
    ) {
      boundaries.add(lowRoot, highRoot, weight, difference);
      continue;
    }
    roots[smallerRoot] = largerRoot;
    foldCounts[smallerRoot] = isLowLarger ? foldCount : -foldCount;
    gateCounts[largerRoot]! += gateCounts[smallerRoot]!;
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
