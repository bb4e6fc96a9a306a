import { getClockwiseAngleDeg } from './velocity-sweep.ts';
import type { VelocitySweep } from './velocity-sweep.ts';

/** A fold inside one band needs a true jump of 1.6 times the Nyquist velocity. */
const BAND_COUNT = 5;
/** Wider than the most uneven Message 1 spacing, narrower than a missing sector. */
const MAX_ADJACENT_ANGLE_DEG = 2;

/** Connected gates within one band of the Nyquist interval, which therefore share a fold count. */
export interface Regions {
  /** Per gate, from 1; 0 where there is no data. */
  labels: Int32Array;
  /** One more than the highest label. */
  labelCount: number;
}

function findRoot(parents: Int32Array, label: number): number {
  let root = label;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]!]!;
    root = parents[root]!;
  }
  return root;
}

/** Two-pass connected-component labelling. Radials with a Nyquist velocity of 0 get no labels. */
export function labelRegions(sweep: VelocitySweep, radialOrder: number[]): Regions {
  const { values, gateCount, azimuthsDeg, nyquistMps } = sweep;
  const labels = new Int32Array(values.length);
  const parents = new Int32Array(values.length + 1);
  const previousBands = new Int8Array(gateCount).fill(-1);
  let provisionalCount = 1;
  let previousRadial = radialOrder[0]!;

  for (const radial of radialOrder) {
    const nyquist = nyquistMps[radial]!;
    if (!(nyquist > 0)) continue;
    const angleDeg = getClockwiseAngleDeg(azimuthsDeg[previousRadial]!, azimuthsDeg[radial]!);
    if (angleDeg > MAX_ADJACENT_ANGLE_DEG || nyquist !== nyquistMps[previousRadial]) {
      previousBands.fill(-1);
    }
    const bandsPerMps = BAND_COUNT / (2 * nyquist);
    const start = radial * gateCount;
    const previousStart = previousRadial * gateCount;
    let runBand = -1;
    let label = 0;
    for (let gate = 0; gate < gateCount; gate++) {
      const value = values[start + gate]!;
      if (Number.isNaN(value)) {
        runBand = previousBands[gate] = -1;
        continue;
      }
      const band = Math.min(BAND_COUNT - 1, Math.max(0, ((value + nyquist) * bandsPerMps) | 0));
      const neighborLabel = previousBands[gate] === band ? labels[previousStart + gate]! : 0;
      if (band !== runBand) {
        label = neighborLabel;
        if (label === 0) {
          label = provisionalCount++;
          parents[label] = label;
        }
      } else if (neighborLabel !== 0 && neighborLabel !== label) {
        const root = findRoot(parents, label);
        const neighborRoot = findRoot(parents, neighborLabel);
        parents[Math.max(root, neighborRoot)] = Math.min(root, neighborRoot);
        label = neighborLabel;
      }
      labels[start + gate] = label;
      runBand = previousBands[gate] = band;
    }
    previousRadial = radial;
  }

  // A parent always has a lower label than its child, so one ascending pass resolves every root.
  const finalLabels = new Int32Array(provisionalCount);
  let labelCount = 1;
  for (let label = 1; label < provisionalCount; label++) {
    finalLabels[label] = parents[label] === label ? labelCount++ : finalLabels[parents[label]!]!;
  }
  for (let index = 0; index < labels.length; index++) labels[index] = finalLabels[labels[index]!]!;
  return { labels, labelCount };
}
