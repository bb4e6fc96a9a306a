// Quality control and unwrapping of differential phase.
import {
  computeRunningMean,
  computeRunningRms,
  createGateArray,
  getHalfWidth,
} from './radial-filters.ts';
import { readDualPolRadial, type DualPolRadial, type DualPolSweep } from './radials.ts';

const TEXTURE_WINDOW_M = 2000;
const CORRELATION_WINDOW_M = 1000;
/** Precipitation has a phase noise of 2 to 6°; insects, clutter and receiver noise exceed 10°. */
const WEAK_ECHO_LIMITS = { minCorrelation: 0.9, maxTextureDeg: 10 };
/** Too strong for insects, so the limits admit the noisier mixtures of rain, hail and wet snow. */
const STRONG_ECHO_LIMITS = { minCorrelation: 0.85, maxTextureDeg: 15 };
const MIN_STRONG_ECHO_DBZ = 35;
const MIN_SEGMENT_M = 1250;
/** A short segment this far from the phase before it is a stray target, not propagation. */
const MAX_SHORT_SEGMENT_JUMP_DEG = 30;
const MIN_LONG_SEGMENT_M = 4000;

/** The WSR-88D's nominal initial phase, assumed when a sweep has no precipitation to measure. */
const NOMINAL_SYSTEM_PHASE_DEG = 60;
const SAMPLED_RADIAL_COUNT = 90;

interface Segment {
  startGate: number;
  /** Exclusive. */
  endGate: number;
}

/** Wraps a phase difference into [-180, 180). */
function wrapPhaseDeg(differenceDeg: number): number {
  return differenceDeg - 360 * Math.floor(differenceDeg / 360 + 0.5);
}

/** The standard deviation of phase, from gate-to-gate differences so that wrapping has no effect. */
export function computePhaseTexture({ phaseDeg, gateSpacingM }: DualPolRadial): number[] {
  const deviationsDeg = createGateArray(phaseDeg.length);
  for (let gate = 0; gate < phaseDeg.length; gate++) {
    const hasPrevious = gate > 0 && !Number.isNaN(phaseDeg[gate - 1]);
    const nextDeg = gate + 1 < phaseDeg.length ? phaseDeg[gate + 1]! : NaN;
    const neighbourDeg = hasPrevious ? phaseDeg[gate - 1]! : nextDeg;
    // The difference of two independent samples has twice the variance of one.
    deviationsDeg[gate] = wrapPhaseDeg(phaseDeg[gate]! - neighbourDeg) * Math.SQRT1_2;
  }
  return computeRunningRms(deviationsDeg, getHalfWidth(TEXTURE_WINDOW_M, gateSpacingM));
}

export function smoothCorrelation({ correlation, gateSpacingM }: DualPolRadial): number[] {
  return computeRunningMean(correlation, getHalfWidth(CORRELATION_WINDOW_M, gateSpacingM));
}

function isPrecipitation(dbz: number, correlation: number, textureDeg: number): boolean {
  const limits = dbz >= MIN_STRONG_ECHO_DBZ ? STRONG_ECHO_LIMITS : WEAK_ECHO_LIMITS;
  return correlation >= limits.minCorrelation && textureDeg <= limits.maxTextureDeg;
}

/** Runs of gates whose phase is a measurement of precipitation. */
export function findPrecipitationSegments(
  { reflectivityDbz, gateSpacingM }: DualPolRadial,
  smoothedCorrelation: number[],
  phaseTextureDeg: number[],
): Segment[] {
  const segments: Segment[] = [];
  let startGate = 0;
  for (let gate = 0; gate <= phaseTextureDeg.length; gate++) {
    const isInSegment =
      gate < phaseTextureDeg.length &&
      isPrecipitation(reflectivityDbz[gate]!, smoothedCorrelation[gate]!, phaseTextureDeg[gate]!);
    if (isInSegment) continue;
    if ((gate - startGate) * gateSpacingM >= MIN_SEGMENT_M) {
      segments.push({ startGate, endGate: gate });
    }
    startGate = gate + 1;
  }
  return segments;
}

function isLongSegment({ startGate, endGate }: Segment, gateSpacingM: number): boolean {
  return (endGate - startGate) * gateSpacingM >= MIN_LONG_SEGMENT_M;
}

/** The mean phase over the first gates of a segment. */
function getStartPhaseDeg({ phaseDeg, gateSpacingM }: DualPolRadial, segment: Segment): number {
  const gateCount = Math.ceil(MIN_SEGMENT_M / gateSpacingM);
  const firstDeg = phaseDeg[segment.startGate]!;
  let sumDeg = 0;
  for (let index = 0; index < gateCount; index++) {
    sumDeg += wrapPhaseDeg(phaseDeg[segment.startGate + index]! - firstDeg);
  }
  return firstDeg + sumDeg / gateCount;
}

/** The sample with the least total angular distance to the others. */
function getCircularMedianDeg(samplesDeg: number[]): number | undefined {
  const distancesDeg = samplesDeg.map((candidateDeg) =>
    samplesDeg.reduce(
      (sum, sampleDeg) => sum + Math.abs(wrapPhaseDeg(sampleDeg - candidateDeg)),
      0,
    ),
  );
  return samplesDeg[distancesDeg.indexOf(Math.min(...distancesDeg))];
}

/** Evenly spaced radials of a sweep, each with its long runs of precipitation. */
export function* samplePrecipitation(sweep: DualPolSweep) {
  const radialCount = sweep.azimuthsDeg.length;
  const stride = Math.ceil(radialCount / SAMPLED_RADIAL_COUNT);
  for (let radialIndex = 0; radialIndex < radialCount; radialIndex += stride) {
    const radial = readDualPolRadial(sweep, radialIndex);
    const smoothedCorrelation = smoothCorrelation(radial);
    const segments = findPrecipitationSegments(
      radial,
      smoothedCorrelation,
      computePhaseTexture(radial),
    ).filter((segment) => isLongSegment(segment, radial.gateSpacingM));
    yield { radial, smoothedCorrelation, segments };
  }
}

/** The phase that the radar itself adds: the median phase at which radials enter precipitation. */
export function estimateSystemPhaseDeg(sweep: DualPolSweep): number {
  const samplesDeg: number[] = [];
  for (const { radial, segments } of samplePrecipitation(sweep)) {
    if (segments[0]) samplesDeg.push(getStartPhaseDeg(radial, segments[0]));
  }
  return getCircularMedianDeg(samplesDeg) ?? NOMINAL_SYSTEM_PHASE_DEG;
}

/** The propagation phase: unwrapped, less the system phase, and NaN outside precipitation. */
export function unwrapPhase(
  radial: DualPolRadial,
  segments: Segment[],
  systemPhaseDeg: number,
): number[] {
  const unwrappedDeg = createGateArray(radial.phaseDeg.length);
  let previousDeg = systemPhaseDeg;
  for (const segment of segments) {
    const jumpDeg = Math.abs(wrapPhaseDeg(getStartPhaseDeg(radial, segment) - previousDeg));
    const isPhaseOutlier =
      jumpDeg > MAX_SHORT_SEGMENT_JUMP_DEG && !isLongSegment(segment, radial.gateSpacingM);
    if (isPhaseOutlier) continue;
    for (let gate = segment.startGate; gate < segment.endGate; gate++) {
      previousDeg += wrapPhaseDeg(radial.phaseDeg[gate]! - previousDeg);
      unwrappedDeg[gate] = previousDeg - systemPhaseDeg;
    }
  }
  return unwrappedDeg;
}
