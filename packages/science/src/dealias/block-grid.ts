// A coarse polar grid, the same for every sweep, on which echoes and tilts are compared.
import { getBeamHeightM } from '../beam-geometry.ts';

export const SECTOR_WIDTH_DEG = 5;
const SECTOR_COUNT = 360 / SECTOR_WIDTH_DEG;
export const RING_WIDTH_M = 3000;
/** Covers 480 km, more than the longest range of any moment. */
export const RING_COUNT = 160;
export const BLOCK_COUNT = SECTOR_COUNT * RING_COUNT;

/** The mean dealiased velocities of one sweep. */
export interface BlockGrid {
  elevationDeg: number;
  /** Beam height above the radar, indexed by ring. */
  heightsM: number[];
  /** Indexed by getBlockIndex; NaN where there is too little echo. */
  velocitiesMps: Float32Array;
}

export function createBlockGrid(elevationDeg: number): BlockGrid {
  return {
    elevationDeg,
    heightsM: Array.from({ length: RING_COUNT }, (_, ring) =>
      getBeamHeightM(getRingRangeM(ring), elevationDeg),
    ),
    velocitiesMps: new Float32Array(BLOCK_COUNT).fill(NaN),
  };
}

export function getSector(azimuthDeg: number): number {
  return Math.floor(azimuthDeg / SECTOR_WIDTH_DEG) % SECTOR_COUNT;
}

export function getRing(slantRangeM: number): number {
  return Math.min(RING_COUNT - 1, Math.max(0, Math.floor(slantRangeM / RING_WIDTH_M)));
}

/** `sector` may lie up to one turn outside 0 to SECTOR_COUNT. */
export function getBlockIndex(sector: number, ring: number): number {
  return ((sector + SECTOR_COUNT) % SECTOR_COUNT) * RING_COUNT + ring;
}

export function getSectorAzimuthDeg(sector: number): number {
  return (sector + 0.5) * SECTOR_WIDTH_DEG;
}

export function getRingRangeM(ring: number): number {
  return (ring + 0.5) * RING_WIDTH_M;
}
