import type { VelocitySweep } from './velocity-sweep.ts';

/** 8 km of 250 m gates: far longer than the disordered core of any vortex. */
const SEGMENT_GATE_COUNT = 32;
/** In Nyquist intervals. A third of the steps in pure noise are smaller, and nearly all in rain. */
const MIN_ROUGH_STEP = 1 / 6;

interface NoiseSegment {
  startIndex: number;
  values: Float32Array;
}

/**
 * Sets to NaN, and returns, the stretches of random velocity that interference or a receiver fault
 * leaves. They have no fold count, and solving for one would take seconds and gigabytes.
 */
export function removeNoiseSegments(sweep: VelocitySweep): NoiseSegment[] {
  const { values, gateCount } = sweep;
  const segments: NoiseSegment[] = [];
  sweep.nyquistMps.forEach((nyquistMps, radial) => {
    for (let gate = 0; gate + SEGMENT_GATE_COUNT <= gateCount; gate += SEGMENT_GATE_COUNT) {
      const startIndex = radial * gateCount + gate;
      if (!isMostlyRough(values, startIndex, 2 * nyquistMps)) continue;
      const endIndex = startIndex + SEGMENT_GATE_COUNT;
      segments.push({ startIndex, values: values.slice(startIndex, endIndex) });
      values.fill(NaN, startIndex, endIndex);
    }
  });
  return segments;
}

/** A step to or from a gate without data counts as smooth. */
function isMostlyRough(values: Float32Array, startIndex: number, intervalMps: number): boolean {
  const minStepMps = MIN_ROUGH_STEP * intervalMps;
  let smoothStepCount = 0;
  for (let index = startIndex + 1; index < startIndex + SEGMENT_GATE_COUNT; index++) {
    const stepMps = Math.abs(values[index]! - values[index - 1]!);
    if (stepMps > minStepMps && stepMps < intervalMps - minStepMps) continue;
    smoothStepCount++;
    if (smoothStepCount >= SEGMENT_GATE_COUNT / 2) return false;
  }
  return true;
}
