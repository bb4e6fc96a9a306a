import { z } from 'zod';

import { decodeBinaryMessage } from './binary-message.ts';
import { epochMsSchema } from './clock.ts';
import { stormMotionSchema } from './storm-motion.ts';

/** Grids and cross-sections run from the antenna's height to this far above it. */
export const GRID_HEIGHT_M = 18_000;

/** One storm, a squall line, a hurricane. */
export const GRID_WIDTHS_M = [88_000, 176_000, 352_000] as const;
export type GridWidthM = (typeof GRID_WIDTHS_M)[number];

/** A position in the azimuthal equidistant plane centred on the radar. */
export const planePointSchema = z.object({ eastM: z.number(), northM: z.number() });
export type PlanePoint = z.infer<typeof planePointSchema>;

/** A square, given by its centre. Only its inscribed circle holds data. */
export const gridBoxSchema = planePointSchema.extend({ widthM: z.literal(GRID_WIDTHS_M) });
export type GridBox = z.infer<typeof gridBoxSchema>;

/** REF is in dBZ, SRV (storm-relative velocity) in m/s, and CC is a fraction. */
export const gridProductSchema = z.enum(['REF', 'SRV', 'CC']);
export type GridProduct = z.infer<typeof gridProductSchema>;

export const gridResolutionSchema = z.enum(['coarse', 'full']);
export type GridResolution = z.infer<typeof gridResolutionSchema>;

const gridHeaderSchema = z.object({
  product: gridProductSchema,
  box: gridBoxSchema,
  /** Every sweep was shifted to this time by `motion`. */
  timeMs: epochMsSchema,
  motion: stormMotionSchema,
  /** The measured elevations of the sweeps, ascending. */
  elevationsDeg: z.array(z.number()).min(1),
  /** Cells along each horizontal side. */
  sideCount: z.int().positive(),
  levelCount: z.int().positive(),
  /** Pixels along each side of the ground image, which only REF has. */
  groundSideCount: z.int().nonnegative(),
  /** Nothing above this height differs from clear air. */
  topHeightM: z.number(),
  /** A value is `(code - offset) / scale`. No code is a flag, so codes can be interpolated. */
  scale: z.number().positive(),
  offset: z.number(),
});
type GridHeader = z.infer<typeof gridHeaderSchema>;

/** One product of a volume, smoothed for display. Peaks are lower than in the gates. */
export interface Grid extends GridHeader {
  /** The voxels, then the ground image. Rows run south to north, and columns west to east. */
  codes: Uint8Array;
}

function countVoxels({ sideCount, levelCount }: GridHeader): number {
  return sideCount ** 2 * levelCount;
}

/** Indexed `(row * sideCount + column) * levelCount + level`. */
export function getVoxelCodes(grid: Grid): Uint8Array {
  return grid.codes.subarray(0, countVoxels(grid));
}

/** The lowest sweep, unsmoothed. Indexed `row * groundSideCount + column`. */
export function getGroundCodes(grid: Grid): Uint8Array {
  return grid.codes.subarray(countVoxels(grid));
}

export function decodeGrid(bytes: Uint8Array): Grid {
  return decodeBinaryMessage(bytes, {
    name: 'grid',
    headerSchema: gridHeaderSchema,
    countCodes: (header) => countVoxels(header) + header.groundSideCount ** 2,
  });
}
