// KDP and hydrometeor classes, which Level II does not hold, for one cut at a time.
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import type { PolarField } from '@tornado/model/volume';

import { findSweepWithMoment, type Cut } from '../cuts.ts';
import { matchRadials } from '../match-radials.ts';
import { classifyRadial, getCandidatesByGate, type MeltingHeights } from './classify.ts';
import { estimateSystemPhaseDeg } from './phase.ts';
import { preprocessRadial } from './preprocess.ts';
import { isDualPolSweep, readDualPolRadial, sampleRadial, type DualPolSweep } from './radials.ts';

/** On the radials and gates of the sweep's RHO moment. */
function createEmptyField({ azimuthsDeg, moments }: DualPolSweep): PolarField {
  const { gateCount, firstGateM, gateSpacingM, codes } = moments.RHO;
  const values = new Float32Array(codes.length).fill(NaN);
  return { azimuthsDeg, gateCount, firstGateM, gateSpacingM, values };
}

/** Reads the cut's velocity on the first `gateCount` gates of a dual-pol radial, if it has any. */
function createVelocityReader(cut: Cut, { azimuthsDeg, moments }: DualPolSweep) {
  const sweep = findSweepWithMoment(cut, 'VEL');
  if (!sweep) return () => null;

  const { firstGateM, gateSpacingM } = moments.RHO;
  const sourceIndexes = matchRadials(azimuthsDeg, sweep.azimuthsDeg);
  return (radialIndex: number, gateCount: number) => {
    const sourceIndex = sourceIndexes[radialIndex]!;
    if (sourceIndex < 0) return null;
    return sampleRadial(sweep.moments.VEL!, sourceIndex, { firstGateM, gateSpacingM, gateCount });
  };
}

/**
 * Values of HYDROMETEOR_CLASSES, NaN without echo; null when the cut has no dual-pol moments. Needs
 * no later cut, and accepts a cut that is still being scanned: the Doppler sweep only serves to rule
 * out ground clutter.
 */
export function computeClassField(cut: Cut, meltingLayer: MeltingHeights): PolarField | null {
  const sweep = cut.sweeps.find(isDualPolSweep);
  if (!sweep) return null;

  const systemPhaseDeg = estimateSystemPhaseDeg(sweep);
  const readVelocity = createVelocityReader(cut, sweep);
  const candidatesByGate = getCandidatesByGate(sweep.moments.RHO, sweep.elevationDeg, meltingLayer);
  const classes = createEmptyField(sweep);
  for (let radialIndex = 0; radialIndex < sweep.azimuthsDeg.length; radialIndex++) {
    const inputs = preprocessRadial(readDualPolRadial(sweep, radialIndex), systemPhaseDeg);
    const velocityMps = readVelocity(radialIndex, inputs.correlation.length);
    const rowOffset = radialIndex * classes.gateCount;
    classes.values.set(classifyRadial(inputs, velocityMps, candidatesByGate), rowOffset);
  }
  return classes;
}

/** °/km; NaN outside precipitation. */
export function computeKdpField(sweep: DualPolSweep): PolarField {
  const systemPhaseDeg = estimateSystemPhaseDeg(sweep);
  const kdp = createEmptyField(sweep);
  for (let radialIndex = 0; radialIndex < sweep.azimuthsDeg.length; radialIndex++) {
    const inputs = preprocessRadial(readDualPolRadial(sweep, radialIndex), systemPhaseDeg);
    kdp.values.set(inputs.kdpDegPerKm, radialIndex * kdp.gateCount);
  }
  return kdp;
}

/** A copy of `classes` with possible debris at `gateIndexes`, as findDebrisGateIndexes gives them. */
export function markPossibleDebris(classes: PolarField, gateIndexes: Iterable<number>): PolarField {
  const values = classes.values.slice();
  for (const index of gateIndexes) values[index] = HYDROMETEOR_CLASSES.possibleDebris.value;
  return { ...classes, values };
}
