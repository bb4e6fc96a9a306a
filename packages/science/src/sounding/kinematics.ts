import type { SoundingLevel, WindKt } from '@tornado/model/sounding';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';

import { normalizeAzimuthDeg } from '../geodesy.ts';
import { getLayer, getLayerMean, getLevelAtHeight, sumOverPairs } from './layers.ts';

const BUNKERS_DEVIATION_KT = 7.5 / MPS_PER_KNOT;

export function subtractWinds(first: WindKt, second: WindKt): WindKt {
  return { uKt: first.uKt - second.uKt, vKt: first.vKt - second.vKt };
}

export function getWindSpeedKt({ uKt, vKt }: WindKt): number {
  return Math.hypot(uKt, vKt);
}

export function getWindFromDeg({ uKt, vKt }: WindKt): number {
  return normalizeAzimuthDeg(Math.atan2(-uKt, -vKt) / RADIANS_PER_DEGREE);
}

export function getMeanWind(levels: SoundingLevel[], bottomAglM: number, topAglM: number): WindKt {
  const layer = getLayer(levels, bottomAglM, topAglM);
  return { uKt: getLayerMean(layer, ({ uKt }) => uKt), vKt: getLayerMean(layer, ({ vKt }) => vKt) };
}

/**
 * Bunkers' right-moving supercell: the 0-6 km mean wind, plus 7.5 m/s to the right of the shear
 * between the 0-0.5 km and 5.5-6 km means. Without shear it is the mean wind.
 */
export function getRightMoverMotion(levels: SoundingLevel[]): WindKt {
  const meanWind = getMeanWind(levels, 0, 6000);
  const shear = subtractWinds(getMeanWind(levels, 5500, 6000), getMeanWind(levels, 0, 500));
  const shearKt = getWindSpeedKt(shear);
  if (shearKt < 1e-6) return meanWind;
  const scale = BUNKERS_DEVIATION_KT / shearKt;
  return { uKt: meanWind.uKt + shear.vKt * scale, vKt: meanWind.vKt - shear.uKt * scale };
}

/** Storm-relative helicity from the ground up, in m²/s²; positive when the inflow veers with height. */
export function getHelicity(levels: SoundingLevel[], depthM: number, stormMotion: WindKt): number {
  const winds = getLayer(levels, 0, depthM).map((level) => subtractWinds(level, stormMotion));
  const helicityKt2 = sumOverPairs(
    winds,
    (lower, upper) => upper.uKt * lower.vKt - lower.uKt * upper.vKt,
  );
  return helicityKt2 * MPS_PER_KNOT ** 2;
}

export function getBulkShearKt(levels: SoundingLevel[], depthM: number): number {
  return getWindSpeedKt(subtractWinds(getLevelAtHeight(levels, depthM), levels[0]!));
}
