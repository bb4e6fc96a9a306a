import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { BoundaryTable } from './boundary-table.ts';
import type { Regions } from './regions.ts';
import { getClockwiseAngleDeg } from './velocity-sweep.ts';
import type { VelocitySweep } from './velocity-sweep.ts';

/** Beyond the width of a storm's updraft, one gate says little about another. */
const MAX_GAP_M = 5000;
const CORRELATION_LENGTH_M = 1000;

function getPairWeight(distanceM: number, stepCount: number): number {
  return CORRELATION_LENGTH_M / (CORRELATION_LENGTH_M + distanceM) / Math.sqrt(stepCount);
}

/** Compares each gate with the nearest one before it in range and in azimuth, across short gaps. */
export function measureBoundaries(
  sweep: VelocitySweep,
  radialOrder: number[],
  { labels, labelCount }: Regions,
): BoundaryTable {
  const { values, gateCount, firstGateM, gateSpacingM, azimuthsDeg, nyquistMps } = sweep;
  const boundaries = new BoundaryTable(labelCount, 2 * values.length);
  const lastPositions = new Int32Array(gateCount).fill(-1);
  const radialCount = radialOrder.length;
  for (let position = Math.max(0, radialCount - 10); position < radialCount; position++) {
    for (let gate = 0; gate < gateCount; gate++) {
      if (labels[radialOrder[position]! * gateCount + gate] !== 0) lastPositions[gate] = position;
    }
  }

  for (let position = 0; position < radialCount; position++) {
    const radial = radialOrder[position]!;
    const nyquist = nyquistMps[radial]!;
    const start = radial * gateCount;
    let lastGate = -1;
    for (let gate = 0; gate < gateCount; gate++) {
      const label = labels[start + gate]!;
      if (label === 0) continue;
      if (lastGate >= 0 && labels[start + lastGate] !== label) {
        const distanceM = (gate - lastGate) * gateSpacingM;
        if (distanceM <= MAX_GAP_M) {
          const weight = getPairWeight(distanceM, gate - lastGate);
          const difference = (values[start + gate]! - values[start + lastGate]!) / (2 * nyquist);
          boundaries.add(label, labels[start + lastGate]!, weight, weight * difference);
        }
      }
      lastGate = gate;

      const lastPosition = lastPositions[gate]!;
      lastPositions[gate] = position;
      if (lastPosition < 0) continue;
      const lastRadial = radialOrder[lastPosition]!;
      const neighbor = lastRadial * gateCount + gate;
      if (labels[neighbor] === label || nyquistMps[lastRadial] !== nyquist) continue;
      const angleDeg = getClockwiseAngleDeg(azimuthsDeg[lastRadial]!, azimuthsDeg[radial]!);
      const distanceM = angleDeg * RADIANS_PER_DEGREE * Math.abs(firstGateM + gate * gateSpacingM);
      if (distanceM <= MAX_GAP_M && angleDeg <= 10) {
        const weight = getPairWeight(
          distanceM,
          (position - lastPosition + radialCount) % radialCount,
        );
        const difference = (values[start + gate]! - values[neighbor]!) / (2 * nyquist);
        boundaries.add(label, labels[neighbor]!, weight, weight * difference);
      }
    }
  }
  return boundaries;
}
