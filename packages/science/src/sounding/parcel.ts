import type { SoundingLevel } from '@tornado/model/sounding';

import {
  getLayer,
  getLayerMean,
  getLevelAtPressure,
  subdivideLevels,
  sumOverPairs,
} from './layers.ts';
import {
  DRY_AIR_GAS_CONSTANT,
  followDryAdiabat,
  followMoistAdiabat,
  getLclPressureHpa,
  getMixingRatio,
  getVirtualTemperatureC,
} from './thermodynamics.ts';

const MIXED_LAYER_DEPTH_HPA = 100;
const MAX_STEP_HPA = 10;
/** Negative buoyancy counts as inhibition up to this level or the LCL, whichever is higher. */
const INHIBITION_TOP_HPA = 500;

/** Both temperatures are virtual, so their difference is proportional to buoyancy. */
export interface ParcelPoint {
  pHpa: number;
  parcelC: number;
  environmentC: number;
}

export interface Parcel {
  lcl: SoundingLevel;
  /** From the ground to the top of the profile. */
  path: ParcelPoint[];
  /** The runs of the path that count toward CAPE and toward CIN. */
  capeLayers: ParcelPoint[][];
  cinLayers: ParcelPoint[][];
}

/**
 * Lifts air with the mean potential temperature and mixing ratio of the lowest 100 hPa. CAPE is
 * every positive area above the LCL. A parcel without CAPE has no CIN.
 */
export function liftMixedLayerParcel(levels: SoundingLevel[]): Parcel {
  const surface = levels[0]!;
  const mixedLayerTop = getLevelAtPressure(levels, surface.pHpa - MIXED_LAYER_DEPTH_HPA);
  const mixedLayer = getLayer(levels, 0, mixedLayerTop.hM - surface.hM);
  const startC = getLayerMean(mixedLayer, ({ tC, pHpa }) =>
    followDryAdiabat(tC, pHpa, surface.pHpa),
  );
  const mixingRatio = getLayerMean(mixedLayer, ({ pHpa, tdC }) => getMixingRatio(pHpa, tdC));
  const lcl = getLevelAtPressure(levels, getLclPressureHpa(surface.pHpa, startC, mixingRatio));

  const path = insertNeutralPoints(tracePath(levels, lcl, startC, mixingRatio));
  const inhibitionTopHpa = Math.min(lcl.pHpa, INHIBITION_TOP_HPA);
  const capeLayers = findBuoyancyLayers(
    path.filter(({ pHpa }) => pHpa <= lcl.pHpa),
    1,
  );
  const cinLayers = findBuoyancyLayers(
    path.filter(({ pHpa }) => pHpa >= inhibitionTopHpa),
    -1,
  );
  return { lcl, path, capeLayers, cinLayers: capeLayers.length > 0 ? cinLayers : [] };
}

/** Rd ∫ (Tv parcel - Tv environment) d(-ln p) over the layers, in J/kg. */
export function integrateBuoyancy(layers: ParcelPoint[][]): number {
  const getArea = (lower: ParcelPoint, upper: ParcelPoint) =>
    ((getExcessC(lower) + getExcessC(upper)) / 2) * Math.log(lower.pHpa / upper.pHpa);
  return (
    DRY_AIR_GAS_CONSTANT * layers.reduce((sum, layer) => sum + sumOverPairs(layer, getArea), 0)
  );
}

export function getExcessC({ parcelC, environmentC }: ParcelPoint): number {
  return parcelC - environmentC;
}

function tracePath(
  levels: SoundingLevel[],
  lcl: SoundingLevel,
  startC: number,
  startMixingRatio: number,
): ParcelPoint[] {
  const lowerLevels = levels.filter(({ pHpa }) => pHpa > lcl.pHpa);
  const upperLevels = levels.filter(({ pHpa }) => pHpa < lcl.pHpa);
  const pathLevels = upperLevels.length > 0 ? [...lowerLevels, lcl, ...upperLevels] : levels;

  let parcelC = startC;
  let previousHpa = levels[0]!.pHpa;
  return subdivideLevels(pathLevels, MAX_STEP_HPA).map(({ pHpa, tC, tdC }) => {
    const isSaturated = pHpa < lcl.pHpa;
    const followAdiabat = isSaturated ? followMoistAdiabat : followDryAdiabat;
    parcelC = followAdiabat(parcelC, previousHpa, pHpa);
    previousHpa = pHpa;
    const mixingRatio = isSaturated ? getMixingRatio(pHpa, parcelC) : startMixingRatio;
    return {
      pHpa,
      parcelC: getVirtualTemperatureC(parcelC, mixingRatio),
      environmentC: getVirtualTemperatureC(tC, getMixingRatio(pHpa, tdC)),
    };
  });
}

/** Adds a point wherever the buoyancy changes sign, so that each step has one sign. */
function insertNeutralPoints(path: ParcelPoint[]): ParcelPoint[] {
  return path.flatMap((upper, index) => {
    const lower = path[index - 1];
    if (!lower || getExcessC(lower) * getExcessC(upper) >= 0) return upper;
    const fraction = getExcessC(lower) / (getExcessC(lower) - getExcessC(upper));
    const pHpa = lower.pHpa * (upper.pHpa / lower.pHpa) ** fraction;
    const parcelC = lower.parcelC + (upper.parcelC - lower.parcelC) * fraction;
    return [{ pHpa, parcelC, environmentC: parcelC }, upper];
  });
}

function findBuoyancyLayers(path: ParcelPoint[], sign: 1 | -1): ParcelPoint[][] {
  const layers: ParcelPoint[][] = [];
  for (let index = 1; index < path.length; index++) {
    const lower = path[index - 1]!;
    const upper = path[index]!;
    if (Math.sign(getExcessC(lower) + getExcessC(upper)) !== sign) continue;
    const lastLayer = layers.at(-1);
    if (lastLayer?.at(-1) === lower) lastLayer.push(upper);
    else layers.push([lower, upper]);
  }
  return layers;
}
