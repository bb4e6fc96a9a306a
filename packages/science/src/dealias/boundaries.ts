import { BoundaryTable } from './boundary-table.ts';
import { NO_LABEL, type Regions } from './regions.ts';
import { getArcLengthM, NO_RADIAL, type VelocitySweep } from './velocity-sweep.ts';

/** Beyond the width of a storm's updraft, one gate says little about another. */
const MAX_GAP_M = 5000;
/** Over this angle the radial component of a 50 m/s wind changes by at most 9 m/s. */
const MAX_GAP_DEG = 10;
/** The separation at which a pair's weight halves: the size of a storm's larger eddies. */
const CORRELATION_LENGTH_M = 1000;
/** Ground clutter stands still whatever the wind, so it must not link two parts of a storm. */
const MAX_CLUTTER_SPEED_MPS = 1;
const CLUTTER_WEIGHT = 0.1;

/** Compares each gate with the nearest one before it in range and in azimuth, across short gaps. */
export function measureBoundaries(sweep: VelocitySweep, regions: Regions): BoundaryTable {
  const boundaries = new BoundaryTable(regions.gateCounts.length);
  for (const radial of sweep.radialOrder) {
    addRangePairs(boundaries, sweep, regions.labels, radial);
    addAzimuthPairs(boundaries, sweep, regions.labels, radial);
  }
  return boundaries;
}

/** `stepCount` is 1 for adjacent gates. Gates beside a gap have weak signal and count for less. */
function getDistanceWeight(distanceM: number, stepCount: number): number {
  return CORRELATION_LENGTH_M / ((CORRELATION_LENGTH_M + distanceM) * Math.sqrt(stepCount));
}

function getClutterWeight(firstMps: number, secondMps: number): number {
  const mayBeClutter =
    Math.abs(firstMps) <= MAX_CLUTTER_SPEED_MPS || Math.abs(secondMps) <= MAX_CLUTTER_SPEED_MPS;
  return mayBeClutter ? CLUTTER_WEIGHT : 1;
}

function addRangePairs(
  boundaries: BoundaryTable,
  sweep: VelocitySweep,
  labels: Int32Array,
  radial: number,
): void {
  const { values, gateCount, gateSpacingM } = sweep;
  const intervalMps = 2 * sweep.nyquistMps[radial]!;
  const end = (radial + 1) * gateCount;
  let neighborIndex = 0;
  let neighborLabel = NO_LABEL;
  for (let index = radial * gateCount; index < end; index++) {
    const label = labels[index]!;
    if (label === NO_LABEL) continue;
    if (label !== neighborLabel && neighborLabel !== NO_LABEL) {
      const stepCount = index - neighborIndex;
      const distanceM = stepCount * gateSpacingM;
      if (distanceM <= MAX_GAP_M) {
        const velocityMps = values[index]!;
        const neighborMps = values[neighborIndex]!;
        const weight =
          getDistanceWeight(distanceM, stepCount) * getClutterWeight(velocityMps, neighborMps);
        boundaries.add(label, neighborLabel, weight, (velocityMps - neighborMps) / intervalMps);
      }
    }
    neighborIndex = index;
    neighborLabel = label;
  }
}

function addAzimuthPairs(
  boundaries: BoundaryTable,
  sweep: VelocitySweep,
  labels: Int32Array,
  radial: number,
): void {
  const { values, gateCount, azimuthSpacingDeg, previousRadials } = sweep;
  const previousRadial = previousRadials[radial]!;
  if (previousRadial === NO_RADIAL) return;
  const intervalMps = 2 * sweep.nyquistMps[radial]!;
  const start = radial * gateCount;
  const previousStart = previousRadial * gateCount;
  for (let gate = 0; gate < gateCount; gate++) {
    const label = labels[start + gate]!;
    if (label === labels[previousStart + gate] || label === NO_LABEL) continue;

    let neighborRadial = previousRadial;
    for (let stepCount = 1; neighborRadial !== NO_RADIAL; stepCount++) {
      const angleDeg = stepCount * azimuthSpacingDeg;
      const distanceM = getArcLengthM(sweep, gate, angleDeg);
      if (stepCount > 1 && (distanceM > MAX_GAP_M || angleDeg > MAX_GAP_DEG)) break;
      const neighborIndex = neighborRadial * gateCount + gate;
      const neighborLabel = labels[neighborIndex]!;
      if (neighborLabel === label) break;
      if (neighborLabel !== NO_LABEL) {
        const velocityMps = values[start + gate]!;
        const neighborMps = values[neighborIndex]!;
        const weight =
          getDistanceWeight(distanceM, stepCount) * getClutterWeight(velocityMps, neighborMps);
        boundaries.add(label, neighborLabel, weight, (velocityMps - neighborMps) / intervalMps);
        break;
      }
      neighborRadial = previousRadials[neighborRadial]!;
    }
  }
}
