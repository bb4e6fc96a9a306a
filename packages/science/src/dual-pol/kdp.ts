import {
  computeRunningMean,
  computeRunningSlope,
  createGateArray,
  getHalfWidth,
} from './radial-filters.ts';
import type { DualPolRadial } from './radials.ts';

// The two window lengths and the reflectivity that separates them follow Park et al. (2009).
const LONG_WINDOW_M = 6000;
const SHORT_WINDOW_M = 2000;
const MIN_CORE_REFLECTIVITY_DBZ = 40;
/** The short window's detail counts only beyond this many of its standard errors. */
const DETAIL_SIGNIFICANCE = 2.5;
/** Averaging least-squares slopes over their own window leaves this share of their error. */
const SMOOTHED_SLOPE_ERROR_RATIO = 0.5;
/** Echo under 30 dBZ holds too little water or ice for a KDP this large. */
const LIGHT_ECHO_LIMIT = { maxDbz: 30, maxKdpDegPerKm: 1.5 };
/** The lower end of the official product's scale. */
const MIN_KDP_DEG_PER_KM = -2;

/** Implausible slopes come from backscatter phase and from noise at the edges of echo. */
function isPlausibleKdp(kdpDegPerKm: number, dbz: number): boolean {
  const isTooLarge = dbz < LIGHT_ECHO_LIMIT.maxDbz && kdpDegPerKm > LIGHT_ECHO_LIMIT.maxKdpDegPerKm;
  return kdpDegPerKm >= MIN_KDP_DEG_PER_KM && !isTooLarge;
}

function computeSmoothedSlope(phaseDeg: number[], halfWidth: number): number[] {
  return computeRunningMean(computeRunningSlope(phaseDeg, halfWidth), halfWidth);
}

/** The standard error of a smoothed slope, in degrees per gate, for 1° of phase noise. */
function getSlopeError(halfWidth: number): number {
  const gateCount = 2 * halfWidth + 1;
  return SMOOTHED_SLOPE_ERROR_RATIO * Math.sqrt(12 / (gateCount * (gateCount ** 2 - 1)));
}

/**
 * Specific differential phase in °/km: half the range derivative of the propagation phase. The
 * slope comes from a long window. In cores, a short window's departure from it is added as far as it
 * exceeds the phase noise, which keeps narrow peaks without speckling uniform rain.
 * NaN outside precipitation, where it fills under half the long window, and where implausible.
 */
export function computeKdp(
  { reflectivityDbz, gateSpacingM }: DualPolRadial,
  propagationPhaseDeg: number[],
  phaseTextureDeg: number[],
): number[] {
  const longHalfWidth = getHalfWidth(LONG_WINDOW_M, gateSpacingM);
  const shortHalfWidth = getHalfWidth(SHORT_WINDOW_M, gateSpacingM);
  const longSlopes = computeSmoothedSlope(propagationPhaseDeg, longHalfWidth);
  const thresholdPerDegree = DETAIL_SIGNIFICANCE * getSlopeError(shortHalfWidth);
  const kdpPerSlope = 1000 / gateSpacingM / 2;

  const kdpDegPerKm = createGateArray(longSlopes.length);
  // Most radials cross no core, and never need the short window.
  let shortSlopes: number[] | undefined;
  for (let gate = 0; gate < longSlopes.length; gate++) {
    let slope = longSlopes[gate]!;
    if (reflectivityDbz[gate]! >= MIN_CORE_REFLECTIVITY_DBZ) {
      shortSlopes ??= computeSmoothedSlope(propagationPhaseDeg, shortHalfWidth);
      const detail = shortSlopes[gate]! - slope;
      const threshold = thresholdPerDegree * phaseTextureDeg[gate]!;
      if (Math.abs(detail) > threshold) slope += detail - (threshold * threshold) / detail;
    }
    const kdp = slope * kdpPerSlope;
    kdpDegPerKm[gate] = isPlausibleKdp(kdp, reflectivityDbz[gate]!) ? kdp : NaN;
  }
  return kdpDegPerKm;
}
