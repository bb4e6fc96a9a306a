import { NO_RADIAL, type VelocitySweep } from './velocity-sweep.ts';

/** With five bands, a fold can hide inside one only at a true jump of 1.6 times the Nyquist. */
const BAND_COUNT = 5;
const NO_BAND = -1;

export const NO_LABEL = 0;

/** Connected gates within one band of the Nyquist interval, which therefore share a fold count. */
export interface Regions {
  /** Per gate; NO_LABEL where there is no data. */
  labels: Int32Array;
  /** Indexed by label. */
  gateCounts: Int32Array;
}

/** Two-pass connected-component labelling. */
export function labelRegions(sweep: VelocitySweep): Regions {
  const labels = new Int32Array(sweep.values.length);
  const parents = [NO_LABEL];
  const bands = new Int8Array(sweep.gateCount).fill(NO_BAND);
  for (const radial of sweep.radialOrder) {
    if (sweep.previousRadials[radial] === NO_RADIAL) bands.fill(NO_BAND);
    labelRadial(sweep, radial, bands, labels, parents);
  }
  return resolveLabels(labels, parents);
}

/** `bands` holds the previous radial's bands on entry, and this radial's on return. */
function labelRadial(
  sweep: VelocitySweep,
  radial: number,
  bands: Int8Array,
  labels: Int32Array,
  parents: number[],
): void {
  const { values, gateCount } = sweep;
  const nyquistMps = sweep.nyquistMps[radial]!;
  const bandsPerMps = BAND_COUNT / (2 * nyquistMps);
  const start = radial * gateCount;
  const previousStart = sweep.previousRadials[radial]! * gateCount;
  let runBand = NO_BAND;
  let label = NO_LABEL;
  for (let gate = 0; gate < gateCount; gate++) {
    const velocityMps = values[start + gate]!;
    if (Number.isNaN(velocityMps)) {
      runBand = NO_BAND;
      bands[gate] = NO_BAND;
      continue;
    }
    const unclampedBand = ((velocityMps + nyquistMps) * bandsPerMps) | 0;
    const band = Math.min(BAND_COUNT - 1, Math.max(0, unclampedBand));
    if (bands[gate] === band) {
      const neighborLabel = labels[previousStart + gate]!;
      if (band === runBand && neighborLabel !== label) joinLabels(parents, label, neighborLabel);
      label = neighborLabel;
    } else if (band !== runBand) {
      label = parents.length;
      parents.push(label);
    }
    labels[start + gate] = label;
    runBand = band;
    bands[gate] = band;
  }
}

function findRoot(parents: number[], label: number): number {
  let root = label;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]!]!;
    root = parents[root]!;
  }
  return root;
}

function joinLabels(parents: number[], firstLabel: number, secondLabel: number): void {
  const firstRoot = findRoot(parents, firstLabel);
  const secondRoot = findRoot(parents, secondLabel);
  parents[Math.max(firstRoot, secondRoot)] = Math.min(firstRoot, secondRoot);
}

/** Replaces provisional labels, in place, by consecutive final ones. */
function resolveLabels(labels: Int32Array, parents: number[]): Regions {
  const finalLabels = new Int32Array(parents.length);
  let labelCount = 0;
  // A parent's label is lower than its child's, so one ascending pass resolves every root.
  parents.forEach((parent, label) => {
    finalLabels[label] = parent === label ? labelCount++ : finalLabels[parent]!;
  });

  const gateCounts = new Int32Array(labelCount);
  for (let index = 0; index < labels.length; index++) {
    if (labels[index] === NO_LABEL) continue;
    const label = finalLabels[labels[index]!]!;
    labels[index] = label;
    gateCounts[label]!++;
  }
  return { labels, gateCounts };
}
