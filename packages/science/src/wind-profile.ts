// Velocity-azimuth display (VAD): a uniform wind (u east, v north) has the radial velocity
// (u sin a + v cos a) cos e at azimuth a and elevation e. Each height layer is a least-squares fit.
import { RADIANS_PER_DEGREE } from '@tornado/model/units';

const LAYER_DEPTH_M = 250;
/** Two unknowns need this many samples before the residual says anything about the fit. */
const MIN_SAMPLE_COUNT = 20;
/** See getAzimuthSpread; 0.45 is that of an evenly filled sector of about 75°. */
const MIN_AZIMUTH_SPREAD = 0.45;
/** A larger residual means that storms' own circulations, not a uniform wind, fill the layer. */
const MAX_RESIDUAL_MPS = 8;

export interface Wind {
  eastwardMps: number;
  northwardMps: number;
}

export interface WindLevel extends Wind {
  heightAboveRadarM: number;
}

/** Ascending in height. Layers without enough echo around the radar are absent. */
export type WindProfile = WindLevel[];

export interface WindSample {
  azimuthDeg: number;
  elevationDeg: number;
  heightAboveRadarM: number;
  /** Dealiased, positive away from the radar. */
  velocityMps: number;
}

/** Sums of products for one layer's normal equations; east and north are the beam's components. */
interface LayerSums {
  sampleCount: number;
  eastEast: number;
  eastNorth: number;
  northNorth: number;
  eastVelocity: number;
  northVelocity: number;
  velocityVelocity: number;
}

/** Keyed by layer index. */
export type WindSums = Map<number, LayerSums>;

/** The component of `wind` along the beam, positive away from the radar. */
export function getRadialWindMps(wind: Wind, azimuthDeg: number, elevationDeg: number): number {
  const { east, north } = getBeamDirection(azimuthDeg, elevationDeg);
  return wind.eastwardMps * east + wind.northwardMps * north;
}

function getBeamDirection(azimuthDeg: number, elevationDeg: number) {
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  const cosElevation = Math.cos(elevationDeg * RADIANS_PER_DEGREE);
  return { east: Math.sin(azimuthRad) * cosElevation, north: Math.cos(azimuthRad) * cosElevation };
}

export function addWindSample(windSums: WindSums, sample: WindSample): void {
  const layerIndex = Math.max(0, Math.floor(sample.heightAboveRadarM / LAYER_DEPTH_M));
  const sums = windSums.get(layerIndex) ?? {
    sampleCount: 0,
    eastEast: 0,
    eastNorth: 0,
    northNorth: 0,
    eastVelocity: 0,
    northVelocity: 0,
    velocityVelocity: 0,
  };
  const { east, north } = getBeamDirection(sample.azimuthDeg, sample.elevationDeg);
  sums.sampleCount++;
  sums.eastEast += east * east;
  sums.eastNorth += east * north;
  sums.northNorth += north * north;
  sums.eastVelocity += east * sample.velocityMps;
  sums.northVelocity += north * sample.velocityMps;
  sums.velocityVelocity += sample.velocityMps ** 2;
  windSums.set(layerIndex, sums);
}

function getDeterminant(sums: LayerSums): number {
  return sums.eastEast * sums.northNorth - sums.eastNorth ** 2;
}

/** 1 for samples all around the radar; 0 for samples on one line, which show only one component. */
function getAzimuthSpread(sums: LayerSums): number {
  return (4 * getDeterminant(sums)) / (sums.eastEast + sums.northNorth) ** 2;
}

function fitLayerWind(sums: LayerSums): Wind | null {
  if (sums.sampleCount < MIN_SAMPLE_COUNT || getAzimuthSpread(sums) < MIN_AZIMUTH_SPREAD)
    return null;
  const { eastEast, eastNorth, northNorth, eastVelocity, northVelocity } = sums;
  const determinant = getDeterminant(sums);
  const eastwardMps = (northNorth * eastVelocity - eastNorth * northVelocity) / determinant;
  const northwardMps = (eastEast * northVelocity - eastNorth * eastVelocity) / determinant;
  const squaredResidualSum =
    sums.velocityVelocity - eastwardMps * eastVelocity - northwardMps * northVelocity;
  if (squaredResidualSum / sums.sampleCount > MAX_RESIDUAL_MPS ** 2) return null;
  return { eastwardMps, northwardMps };
}

export function fitWindProfile(windSums: WindSums): WindProfile {
  const profile: WindProfile = [];
  for (const [layerIndex, sums] of windSums) {
    const wind = fitLayerWind(sums);
    if (wind) profile.push({ heightAboveRadarM: (layerIndex + 0.5) * LAYER_DEPTH_M, ...wind });
  }
  return profile.sort((lower, upper) => lower.heightAboveRadarM - upper.heightAboveRadarM);
}

export function findNearestWindLevel(
  profile: WindProfile,
  heightAboveRadarM: number,
): WindLevel | undefined {
  const getDistanceM = (level: WindLevel) => Math.abs(level.heightAboveRadarM - heightAboveRadarM);
  let nearest: WindLevel | undefined;
  for (const level of profile) {
    if (!nearest || getDistanceM(level) < getDistanceM(nearest)) nearest = level;
  }
  return nearest;
}
