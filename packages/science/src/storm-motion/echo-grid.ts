import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { Sweep } from '@tornado/model/volume';

import { normalizeAzimuthDeg } from '../geodesy.ts';
import { matchRadials } from '../match-radials.ts';
import { createMomentSampler } from '../moment-sampler.ts';

export const GRID_SIZE = 401;
export const PIXEL_SIZE_M = 1000;
const CENTER_PIXEL = (GRID_SIZE - 1) / 2;

/** Weaker echo is stratiform rain, anvil or clear air, none of which moves with the cells. */
export const FLOOR_DBZ = 20;

const AZIMUTH_BINS_PER_DEGREE = 10;
/** Four 250 m gates span a pixel. */
const RANGE_OFFSETS_M = [-375, -125, 125, 375];

/** What tracking keeps of a volume: 160 kB of plain data, to store until the next one arrives. */
export interface EchoGrid {
  startTimeMs: number;
  endTimeMs: number;
  startAzimuthDeg: number;
  /** Whole dBZ, at least FLOOR_DBZ. Rows run south to north, with the radar at the centre. */
  reflectivityDbz: Uint8Array;
}

/** Grids the first reflectivity sweep, the volume's lowest; null when there is none. */
export function createEchoGrid(sweeps: Sweep[]): EchoGrid | null {
  const sweep = sweeps.find(({ moments }) => moments.REF);
  if (!sweep) return null;

  const binAzimuthsDeg = Float32Array.from(
    { length: 360 * AZIMUTH_BINS_PER_DEGREE },
    (_, bin) => (bin + 0.5) / AZIMUTH_BINS_PER_DEGREE,
  );
  const getReflectivityDbz = createMomentSampler(
    sweep.moments.REF!,
    matchRadials(binAzimuthsDeg, sweep.azimuthsDeg),
  );
  const reflectivityDbz = new Uint8Array(GRID_SIZE ** 2);
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const bin = Math.floor(getPixelAzimuthDeg(column, row) * AZIMUTH_BINS_PER_DEGREE);
      // At the lowest tilt, slant range is within 0.1% of ground range.
      const rangeM = getPixelRangeM(column, row);
      let sumDbz = 0;
      for (const offsetM of RANGE_OFFSETS_M) {
        const gateDbz = getReflectivityDbz(bin, rangeM + offsetM);
        sumDbz += gateDbz > FLOOR_DBZ ? gateDbz : FLOOR_DBZ;
      }
      reflectivityDbz[row * GRID_SIZE + column] = Math.round(sumDbz / RANGE_OFFSETS_M.length);
    }
  }
  const { startTimeMs, endTimeMs, azimuthsDeg } = sweep;
  return { startTimeMs, endTimeMs, startAzimuthDeg: azimuthsDeg[0]!, reflectivityDbz };
}

/** When the beam crossed a pixel. Sweeps start at any azimuth, which shifts this by up to 30 s. */
export function getPixelTimeMs(grid: EchoGrid, column: number, row: number): number {
  const turnedDeg = normalizeAzimuthDeg(getPixelAzimuthDeg(column, row) - grid.startAzimuthDeg);
  return grid.startTimeMs + (turnedDeg / 360) * (grid.endTimeMs - grid.startTimeMs);
}

function getPixelAzimuthDeg(column: number, row: number): number {
  return normalizeAzimuthDeg(
    Math.atan2(column - CENTER_PIXEL, row - CENTER_PIXEL) / RADIANS_PER_DEGREE,
  );
}

function getPixelRangeM(column: number, row: number): number {
  return Math.hypot(column - CENTER_PIXEL, row - CENTER_PIXEL) * PIXEL_SIZE_M;
}
