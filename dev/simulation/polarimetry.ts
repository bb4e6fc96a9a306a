// Typical S-band dual-polarization values of precipitation, from its reflectivity and height.
import { interpolate, smoothstep } from './interpolation.ts';

const MELTING_LAYER_BOTTOM_KM = 3.2;
const MELTING_LAYER_TOP_KM = 4;
const ICE_ZDR_DB = 0.2;
/** Reflectivity beyond this comes from hail, which tumbles and so shifts no phase. */
const MAX_RAIN_DBZ = 54;

function getLiquidFraction(heightKm: number): number {
  return smoothstep(MELTING_LAYER_TOP_KM, MELTING_LAYER_BOTTOM_KM, heightKm);
}

function getHailFraction(dbz: number): number {
  return smoothstep(MAX_RAIN_DBZ - 1, 61, dbz);
}

/** Heavier rain has larger, flatter drops; hail and snow look round. */
export function getPrecipitationZdrDb(dbz: number, heightKm: number): number {
  if (dbz < 0) return ICE_ZDR_DB;
  const rainZdrDb = 0.2 + 0.00095 * dbz * dbz;
  const rainFraction = getLiquidFraction(heightKm) * (1 - getHailFraction(dbz));
  return interpolate(ICE_ZDR_DB, rainZdrDb, rainFraction);
}

/** Correlation drops where ice and water mix: in wet hail and in the melting layer. */
export function getPrecipitationCorrelation(dbz: number, heightKm: number): number {
  const liquidFraction = getLiquidFraction(heightKm);
  const meltingLoss = 0.18 * liquidFraction * (1 - liquidFraction);
  const hailLoss = getHailFraction(dbz) * interpolate(0.025, 0.06, liquidFraction);
  return 0.992 - meltingLoss - hailLoss;
}

/** 1°/km at 48 dBZ, and ten times as much for each further 15 dB. */
export function getKdpDegPerKm(dbz: number, heightKm: number): number {
  if (dbz < 20) return 0;
  return (
    getLiquidFraction(heightKm) * Math.exp((Math.LN10 * (Math.min(dbz, MAX_RAIN_DBZ) - 48)) / 15)
  );
}
