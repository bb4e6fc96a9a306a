import { clamp } from '@tornado/model/clamp';
import type { LatLon } from '@tornado/model/geo';
import { FLOOD_RANGE_M } from '@tornado/model/road-flood';
import { METERS_PER_INCH, RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { PolarField } from '@tornado/model/volume';

import { getBearingDeg, normalizeAzimuthDeg } from '../geodesy.ts';
import { matchRadials } from '../match-radials.ts';
import { getCellCenter, iterateCellsInCircle, type Cell } from './cells.ts';

/** Lighter rain is ignored, which bounds the number of guidance requests. */
const MIN_RAIN_DEPTH_M = 0.5 * METERS_PER_INCH;
/** Guidance applies to a basin's mean rainfall, so a cell averages 4 by 4 samples over 1 km². */
const SAMPLE_OFFSETS_M = [-375, -125, 125, 375];
const BIN_AZIMUTHS_DEG = Float32Array.from({ length: 360 }, (_, index) => index + 0.5);

export interface RainCell extends Cell {
  depthM: number;
}

/** The cells with heavy rain. `field` holds metres by ground range, and NaN where none fell. */
export function findRainCells(radar: LatLon, field: PolarField): RainCell[] {
  const { azimuthsDeg, gateCount, firstGateM, gateSpacingM, values } = field;
  const radialIndexes = matchRadials(BIN_AZIMUTHS_DEG, azimuthsDeg);

  function getDepthM(azimuthDeg: number, rangeM: number): number {
    const radialIndex = radialIndexes[Math.floor(normalizeAzimuthDeg(azimuthDeg))]!;
    const gateIndex = clamp(Math.round((rangeM - firstGateM) / gateSpacingM), 0, gateCount - 1);
    return radialIndex < 0 ? 0 : values[radialIndex * gateCount + gateIndex]! || 0;
  }

  const rainCells: RainCell[] = [];
  for (const { cell, distanceM } of iterateCellsInCircle(radar, FLOOD_RANGE_M)) {
    const bearingDeg = getBearingDeg(radar, getCellCenter(cell));
    let sumM = 0;
    for (const acrossM of SAMPLE_OFFSETS_M) {
      const azimuthDeg = bearingDeg + Math.atan2(acrossM, distanceM) / RADIANS_PER_DEGREE;
      for (const alongM of SAMPLE_OFFSETS_M) sumM += getDepthM(azimuthDeg, distanceM + alongM);
    }
    const depthM = sumM / SAMPLE_OFFSETS_M.length ** 2;
    if (depthM >= MIN_RAIN_DEPTH_M) rainCells.push({ ...cell, depthM });
  }
  return rainCells;
}
