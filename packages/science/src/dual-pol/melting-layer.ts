import type { MeltingLayer } from '@tornado/model/hydrometeor';
import { MS_PER_DAY } from '@tornado/model/units';
import type { AntennaLocation, Sweep } from '@tornado/model/volume';

import { findBrightBandHeightM } from './bright-band.ts';
import { isDualPolSweep } from './radials.ts';

const LAYER_DEPTH_M = 750;
/** Correlation is lowest in the lower half of the layer, where most flakes are wet. */
const TOP_ABOVE_BAND_M = 500;
/** Lower beams meet the layer so far out that they are several times deeper than it. */
const MIN_STEEP_ELEVATION_DEG = 2;

const MS_PER_YEAR = 365.25 * MS_PER_DAY;
const MIDSUMMER_MS = Date.UTC(2000, 6, 25);

/**
 * A rough seasonal 0 °C height above sea level for North America. In summer it is 4.8 km up to 35° N
 * and 2.8 km at 65° N; in winter 4.4 km up to 25° N, reaching sea level at 45° N.
 */
function getSeasonalFreezingLevelM(latitudeDeg: number, timeMs: number): number {
  const summerM = 4800 - 67 * Math.max(0, latitudeDeg - 35);
  const winterM = 4400 - 220 * Math.max(0, latitudeDeg - 25);
  const summerWeight = (1 + Math.cos((2 * Math.PI * (timeMs - MIDSUMMER_MS)) / MS_PER_YEAR)) / 2;
  return winterM + summerWeight * (summerM - winterM);
}

export interface MeltingLayerInputs {
  /** The sweeps of one volume that have been scanned so far. The lowest alone often suffices. */
  sweeps: Sweep[];
  antenna: AntennaLocation;
  /** The start of the volume. */
  timeMs: number;
}

/** Prefers the bright band on steep tilts, then on low tilts, then the seasonal freezing level. */
export function estimateMeltingLayer(inputs: MeltingLayerInputs): MeltingLayer {
  const { antenna, timeMs } = inputs;
  const createLayer = (topHeightM: number, source: MeltingLayer['source']): MeltingLayer => ({
    bottomHeightM: topHeightM - LAYER_DEPTH_M,
    topHeightM,
    source,
    timeMs,
  });
  const measureLayer = (isSelected: (sweep: Sweep) => boolean) => {
    const heightM = findBrightBandHeightM(inputs.sweeps.filter(isSelected).filter(isDualPolSweep));
    return heightM === null ? null : createLayer(heightM + TOP_ABOVE_BAND_M, 'brightBand');
  };
  const isSteep = (sweep: Sweep) => sweep.elevationDeg >= MIN_STEEP_ELEVATION_DEG;

  return (
    measureLayer(isSteep) ??
    measureLayer((sweep) => !isSteep(sweep)) ??
    createLayer(getSeasonalFreezingLevelM(antenna.lat, timeMs) - antenna.elevationM, 'climatology')
  );
}
