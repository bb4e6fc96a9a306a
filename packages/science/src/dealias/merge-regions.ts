import type { BoundaryTable } from './boundary-table.ts';

const CONFIDENCE_THRESHOLDS = [64, 32, 16, 8, 4, 3, 2, 1.5, 1, 0.7, 0.5, 0.3, 0.2, 0.1, 0.05, 0.02];

/** Regions joined into echoes. Both arrays are indexed by region label. */
export interface MergedRegions {
  /** The label of the region that represents the echo. */
  roots: Int32Array;
  /** Nyquist intervals to add to the region, relative to its root. */
  folds: Int32Array;
}

function findRoot(merged: MergedRegions, label: number): number {
  const { roots, folds } = merged;
  const parent = roots[label]!;
  if (roots[parent] === parent) return parent;
  const root = findRoot(merged, parent);
  folds[label]! += folds[parent]!;
  roots[label] = root;
  return root;
}

/** Joins regions across their most trustworthy boundaries first. Consumes `boundaries`. */
export function mergeRegions(boundaries: BoundaryTable, labelCount: number): MergedRegions {
  const roots = new Int32Array(labelCount).map((_, label) => label);
  const folds = new Int32Array(labelCount);
  const sizes = new Int32Array(labelCount).fill(1);
  const merged = { roots, folds };
  const { lowLabels, highLabels, weights, differenceSums } = boundaries;
  for (const threshold of CONFIDENCE_THRESHOLDS) {
    const entryCount = boundaries.count;
    boundaries.clear();
    for (let entry = 0; entry < entryCount; entry++) {
      const low = lowLabels[entry]!;
      const high = highLabels[entry]!;
      const lowRoot = findRoot(merged, low);
      const highRoot = findRoot(merged, high);
      if (lowRoot === highRoot) continue;
      const weight = weights[entry]!;
      const difference = differenceSums[entry]! / weight + folds[low]! - folds[high]!;
      const fold = Math.round(difference);
      if (weight * (1 - 2 * Math.abs(difference - fold)) < threshold) {
        boundaries.add(lowRoot, highRoot, weight, weight * difference);
      } else if (sizes[lowRoot]! >= sizes[highRoot]!) {
        roots[highRoot] = lowRoot;
        folds[highRoot] = fold;
        sizes[lowRoot]! += sizes[highRoot]!;
      } else {
        roots[lowRoot] = highRoot;
        folds[lowRoot] = -fold;
        sizes[highRoot]! += sizes[lowRoot]!;
      }
    }
  }
  for (let label = 0; label < labelCount; label++) findRoot(merged, label);
  return merged;
}
