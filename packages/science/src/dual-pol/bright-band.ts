// Melting snow lowers the correlation of precipitation in a thin layer: the bright band.
import { getBeamHeightM } from '../beam-geometry.ts';
import { samplePrecipitation } from './phase.ts';
import type { DualPolSweep } from './radials.ts';

/** Separates wet snow from rain and dry snow, as in the operational melting layer algorithm. */
const MAX_WET_SNOW_CORRELATION = 0.97;
/** Graupel and dry hail also lower the correlation, but have a ZDR near 0. */
const MIN_WET_SNOW_ZDR_DB = 0.8;
/** Weaker echo loses correlation to noise, and stronger echo to hail. */
const MIN_REFLECTIVITY_DBZ = 20;
const MAX_REFLECTIVITY_DBZ = 47;

const LAYER_DEPTH_M = 250;
const LAYER_COUNT = 36;
const MAX_BAND_HEIGHT_M = 6000;
const MIN_LAYER_GATE_COUNT = 100;
const MIN_PEAK_WET_FRACTION = 0.15;
/** The band ends where its wet fraction falls to this share of the peak. */
const BAND_EDGE_RATIO = 2 / 3;

/** Per height layer, the share of precipitation that looks like wet snow; NaN with too little echo. */
function computeWetFractions(sweeps: DualPolSweep[]): number[] {
  const layers = Array.from({ length: LAYER_COUNT }, () => ({ gateCount: 0, wetGateCount: 0 }));
  for (const sweep of sweeps) {
    const { gateCount, firstGateM, gateSpacingM } = sweep.moments.RHO;
    const layerByGate = Array.from({ length: gateCount }, (_, gate) => {
      const heightM = getBeamHeightM(firstGateM + gate * gateSpacingM, sweep.elevationDeg);
      return layers[Math.floor(heightM / LAYER_DEPTH_M)];
    });
    for (const { radial, smoothedCorrelation, segments } of samplePrecipitation(sweep)) {
      for (const { startGate, endGate } of segments) {
        for (let gate = startGate; gate < endGate; gate++) {
          const dbz = radial.reflectivityDbz[gate]!;
          const layer = layerByGate[gate];
          if (!layer || !(dbz >= MIN_REFLECTIVITY_DBZ && dbz <= MAX_REFLECTIVITY_DBZ)) continue;
          layer.gateCount++;
          const isWet =
            smoothedCorrelation[gate]! < MAX_WET_SNOW_CORRELATION &&
            radial.zdrDb[gate]! >= MIN_WET_SNOW_ZDR_DB;
          if (isWet) layer.wetGateCount++;
        }
      }
    }
  }
  return layers.map(({ gateCount, wetGateCount }) =>
    gateCount >= MIN_LAYER_GATE_COUNT ? wetGateCount / gateCount : NaN,
  );
}

/**
 * The height above the antenna of the middle of the bright band. Null unless the band has purer
 * precipitation both below and above it, which clutter near the ground and hail aloft do not.
 */
export function findBrightBandHeightM(sweeps: DualPolSweep[]): number | null {
  const fractions = computeWetFractions(sweeps);
  const peaks = fractions
    .map((fraction, layerIndex) => ({ fraction, layerIndex }))
    .filter(({ fraction }) => fraction >= MIN_PEAK_WET_FRACTION)
    .sort((first, second) => second.fraction - first.fraction);

  for (const { fraction, layerIndex } of peaks) {
    const edgeFraction = BAND_EDGE_RATIO * fraction;
    const getFraction = (index: number) => fractions[index] ?? NaN;
    let belowIndex = layerIndex;
    let aboveIndex = layerIndex;
    while (getFraction(belowIndex) >= edgeFraction) belowIndex--;
    while (getFraction(aboveIndex) >= edgeFraction) aboveIndex++;

    const hasEdges = !Number.isNaN(getFraction(belowIndex) + getFraction(aboveIndex));
    const heightM = ((belowIndex + 1 + aboveIndex) / 2) * LAYER_DEPTH_M;
    if (hasEdges && heightM <= MAX_BAND_HEIGHT_M) return heightM;
  }
  return null;
}
