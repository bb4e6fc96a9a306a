import { computeKdp } from './kdp.ts';
import {
  computePhaseTexture,
  findPrecipitationSegments,
  smoothCorrelation,
  unwrapPhase,
} from './phase.ts';
import {
  computeRunningMean,
  computeRunningRms,
  createGateArray,
  getHalfWidth,
} from './radial-filters.ts';
import type { DualPolRadial } from './radials.ts';

const REFLECTIVITY_WINDOW_M = 500;
const REFLECTIVITY_TEXTURE_WINDOW_M = 1000;
const ZDR_WINDOW_M = 1000;
const ATTENUATION_WINDOW_M = 6000;
/** S-band losses in rain per degree of propagation phase. */
const REFLECTIVITY_LOSS_DB_PER_DEG = 0.04;
const ZDR_LOSS_DB_PER_DEG = 0.004;
/** The lower quartile of phase texture / sqrt(1 / correlation² - 1) in recorded lowest sweeps. */
const PHASE_NOISE_SCALE_DEG = 15;
const MIN_PHASE_NOISE_DEG = 1;

/** The six variables that the classifier scores, along one radial. */
export interface ClassifierInputs {
  reflectivityDbz: number[];
  zdrDb: number[];
  correlation: number[];
  kdpDegPerKm: number[];
  reflectivityTextureDb: number[];
  phaseTextureDeg: number[];
}

/** The root mean square departure of reflectivity from its running mean. */
function computeReflectivityTexture(radial: DualPolRadial): number[] {
  const halfWidth = getHalfWidth(REFLECTIVITY_TEXTURE_WINDOW_M, radial.gateSpacingM);
  const departuresDb = computeRunningMean(radial.reflectivityDbz, halfWidth);
  for (let gate = 0; gate < departuresDb.length; gate++) {
    departuresDb[gate]! -= radial.reflectivityDbz[gate]!;
  }
  return computeRunningRms(departuresDb, halfWidth);
}

/**
 * Raises the texture to the sampling noise that the correlation implies. A texture measured on the
 * two or three gates of a speck of echo is often far too low, which makes insects look like rain.
 */
function applyPhaseNoiseFloor(textureDeg: number[], correlation: number[]): number[] {
  const flooredDeg = createGateArray(textureDeg.length);
  for (let gate = 0; gate < textureDeg.length; gate++) {
    const decorrelation = Math.max(0, 1 / (correlation[gate]! * correlation[gate]!) - 1);
    const noiseDeg = Math.max(
      MIN_PHASE_NOISE_DEG,
      PHASE_NOISE_SCALE_DEG * Math.sqrt(decorrelation),
    );
    flooredDeg[gate] = textureDeg[gate]! > noiseDeg ? textureDeg[gate]! : noiseDeg;
  }
  return flooredDeg;
}

/** Adds back the power lost in the rain between the radar and each gate. */
function correctAttenuation(inputs: ClassifierInputs, smoothedPhaseDeg: number[]): void {
  let pathPhaseDeg = 0;
  for (let gate = 0; gate < smoothedPhaseDeg.length; gate++) {
    if (!Number.isNaN(smoothedPhaseDeg[gate])) pathPhaseDeg = Math.max(0, smoothedPhaseDeg[gate]!);
    inputs.reflectivityDbz[gate]! += REFLECTIVITY_LOSS_DB_PER_DEG * pathPhaseDeg;
    inputs.zdrDb[gate]! += ZDR_LOSS_DB_PER_DEG * pathPhaseDeg;
  }
}

/** Smooths one radial, corrects it for attenuation, and derives KDP and the textures. */
export function preprocessRadial(radial: DualPolRadial, systemPhaseDeg: number): ClassifierInputs {
  const smoothValues = (values: number[], windowM: number) =>
    computeRunningMean(values, getHalfWidth(windowM, radial.gateSpacingM));

  const correlation = smoothCorrelation(radial);
  const phaseTextureDeg = computePhaseTexture(radial);
  const segments = findPrecipitationSegments(radial, correlation, phaseTextureDeg);
  const propagationPhaseDeg = unwrapPhase(radial, segments, systemPhaseDeg);
  const inputs = {
    reflectivityDbz: smoothValues(radial.reflectivityDbz, REFLECTIVITY_WINDOW_M),
    zdrDb: smoothValues(radial.zdrDb, ZDR_WINDOW_M),
    correlation,
    kdpDegPerKm: computeKdp(radial, propagationPhaseDeg, phaseTextureDeg),
    reflectivityTextureDb: computeReflectivityTexture(radial),
    phaseTextureDeg: applyPhaseNoiseFloor(phaseTextureDeg, correlation),
  };
  correctAttenuation(inputs, smoothValues(propagationPhaseDeg, ATTENUATION_WINDOW_M));
  return inputs;
}
