import type { LatLon } from '@tornado/model/geo';
import { METERS_PER_INCH, RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { PolarField } from '@tornado/model/volume';

import { getDestination } from '../geodesy.ts';
import { getCell, getCellKey, getCircleBounds, type Cell } from './cells.ts';

/** Lighter rain is ignored, which bounds the number of guidance requests. */
const MIN_RAIN_DEPTH_M = 0.5 * METERS_PER_INCH;
const RADIAL_WIDTH_DEG = 1;

export interface RainCell extends Cell {
  depthM: number;
}

/**
 * The cells with heavy rain. `field` holds metres by ground range, and NaN where none fell.
 * A cell takes the largest depth of the gates that overlap it. A mean would hide narrow cores:
 * in KTLX's products of 2013-05-20, it left ground under 2.5 in of rain outside every risk area.
 */
export function findRainCells(radar: LatLon, field: PolarField): RainCell[] {
  const { azimuthsDeg, gateCount, firstGateM, gateSpacingM, values } = field;
  // Every point of a gate is within this circle's radius of one of its samples.
  const { north, east } = getCircleBounds(radar, gateSpacingM * Math.SQRT1_2);
  const marginDeg = { lat: north - radar.lat, lon: east - radar.lon };
  const cellsByKey = new Map<number, RainCell>();

  function addSample({ lat, lon }: LatLon, depthM: number): void {
    const first = getCell({ lat: lat - marginDeg.lat, lon: lon - marginDeg.lon });
    const last = getCell({ lat: lat + marginDeg.lat, lon: lon + marginDeg.lon });
    for (let row = first.row; row <= last.row; row++) {
      for (let column = first.column; column <= last.column; column++) {
        const key = getCellKey({ row, column });
        const cell = cellsByKey.get(key);
        if (cell) cell.depthM = Math.max(cell.depthM, depthM);
        else cellsByKey.set(key, { row, column, depthM });
      }
    }
  }

  azimuthsDeg.forEach((azimuthDeg, radialIndex) => {
    for (let gateIndex = 0; gateIndex < gateCount; gateIndex++) {
      const depthM = values[radialIndex * gateCount + gateIndex]!;
      if (Number.isNaN(depthM) || depthM < MIN_RAIN_DEPTH_M) continue;
      const rangeM = firstGateM + gateIndex * gateSpacingM;
      for (const sample of sampleGate(radar, azimuthDeg, rangeM, gateSpacingM)) {
        addSample(sample, depthM);
      }
    }
  });
  return [...cellsByKey.values()];
}

/** Positions across a gate, which is 4 km wide at full range, at most `spacingM` apart. */
function sampleGate(radar: LatLon, azimuthDeg: number, rangeM: number, spacingM: number): LatLon[] {
  const start = getDestination(radar, azimuthDeg - RADIAL_WIDTH_DEG / 2, rangeM);
  const end = getDestination(radar, azimuthDeg + RADIAL_WIDTH_DEG / 2, rangeM);
  const sampleCount = Math.ceil((rangeM * RADIAL_WIDTH_DEG * RADIANS_PER_DEGREE) / spacingM);
  const samples: LatLon[] = [];
  for (let index = 0; index < sampleCount; index++) {
    const fraction = (index + 0.5) / sampleCount;
    samples.push({
      lat: start.lat + fraction * (end.lat - start.lat),
      lon: start.lon + fraction * (end.lon - start.lon),
    });
  }
  return samples;
}
