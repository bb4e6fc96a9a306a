import type { GridProduct, GridResolution } from '@tornado/model/grid';

/** How one product is smoothed and encoded. */
export interface GridField {
  /** Stands in where the radar measured nothing. No surface is drawn at this value. */
  clearValue: number;
  /** Values outside this range become `clearValue`, which compresses to almost nothing. */
  minValue: number;
  maxValue: number;
  /** Codes per unit. */
  scale: Record<GridResolution, number>;
  offset: number;
  /** Whether the lowest tilt extends to the ground. Otherwise it fades out like the highest. */
  reachesGround: boolean;
  /** Beyond the outermost tilts, values fade by exp(-(distance / fadeDistanceM)²). */
  fadeDistanceM: number;
  /** The standard deviation of the blur, in cells of the full grid. */
  sigmaCells: number;
  /** Whether weak values get a wider blur, which gives the outer shells smooth outlines. */
  smoothsWeakEcho: boolean;
}

export const GRID_FIELDS: Record<GridProduct, GridField> = {
  REF: {
    clearValue: 0,
    minValue: 4,
    maxValue: Infinity,
    scale: { coarse: 1.5, full: 3 },
    offset: 0,
    reachesGround: true,
    fadeDistanceM: 2000,
    sigmaCells: 1.2,
    smoothsWeakEcho: true,
  },
  SRV: {
    clearValue: 0,
    minValue: -Infinity,
    maxValue: Infinity,
    scale: { coarse: 1, full: 2 },
    offset: 128,
    reachesGround: false,
    fadeDistanceM: 1000,
    sigmaCells: 1,
    smoothsWeakEcho: false,
  },
  CC: {
    clearValue: 0.96,
    minValue: -Infinity,
    maxValue: 0.96,
    scale: { coarse: 50, full: 150 },
    offset: 0,
    reachesGround: false,
    fadeDistanceM: 1000,
    sigmaCells: 0.8,
    smoothsWeakEcho: false,
  },
};

export const WEAK_ECHO_SIGMA_CELLS = { horizontal: 3.2, vertical: 1.8 };
const WEAK_ECHO_DBZ = 15;
const STRONG_ECHO_DBZ = 38;

/** Eases from the wide blur's value in weak echo to the narrow blur's in strong echo. */
export function blendBlurs(narrowDbz: number, wideDbz: number): number {
  const fraction = (narrowDbz - WEAK_ECHO_DBZ) / (STRONG_ECHO_DBZ - WEAK_ECHO_DBZ);
  if (fraction <= 0) return wideDbz;
  if (fraction >= 1) return narrowDbz;
  return wideDbz + (narrowDbz - wideDbz) * fraction * fraction * (3 - 2 * fraction);
}
