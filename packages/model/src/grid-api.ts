// The URLs of grids and cross-sections. Each names all of its inputs, so responses are immutable.
import { z } from 'zod';

import { clamp } from './clamp.ts';
import type { SectionLine } from './cross-section.ts';
import { getFormulaQuery } from './formula-api.ts';
import {
  GRID_WIDTHS_M,
  type GridBox,
  type GridProduct,
  type GridResolution,
  type PlanePoint,
} from './grid.ts';
import { isCustomProduct, type Product } from './product.ts';
import { getRevisionPath, scanIdSchema, type RevisionAddress } from './radar-api.ts';
import type { StormMotion } from './storm-motion.ts';
import { MS_PER_MINUTE } from './units.ts';

/** Positions snap to these steps, so that nearby views request the same cacheable URL. */
const BOX_STEP_M = 2000;
const SECTION_STEP_M = 100;
/** A radar's range plus half of the widest box. */
const MAX_COORDINATE_M = 640_000;

/** Longer than the slowest scan plan. */
export const MAX_EARLIER_SCAN_AGE_MS = 12 * MS_PER_MINUTE;

function createCoordinateSchema(stepM: number) {
  return z.coerce.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M).multipleOf(stepM);
}

const volumeQuerySchema = z.object({
  headingDeg: z.coerce.number().int().min(0).max(359),
  speedMps: z.coerce.number().min(0).max(100).multipleOf(0.5),
  cutCount: z.coerce.number().int().min(1).max(100),
  earlierScanId: scanIdSchema.optional(),
});
export type VolumeQuery = z.infer<typeof volumeQuerySchema>;

export const gridQuerySchema = volumeQuerySchema.extend({
  eastM: createCoordinateSchema(BOX_STEP_M),
  northM: createCoordinateSchema(BOX_STEP_M),
  widthM: z.coerce.number().pipe(z.literal(GRID_WIDTHS_M)),
});

export const sectionQuerySchema = volumeQuerySchema.extend({
  startEastM: createCoordinateSchema(SECTION_STEP_M),
  startNorthM: createCoordinateSchema(SECTION_STEP_M),
  endEastM: createCoordinateSchema(SECTION_STEP_M),
  endNorthM: createCoordinateSchema(SECTION_STEP_M),
});

export function getSectionLine(query: z.infer<typeof sectionQuerySchema>): SectionLine {
  return {
    start: { eastM: query.startEastM, northM: query.startNorthM },
    end: { eastM: query.endEastM, northM: query.endNorthM },
  };
}

export interface VolumeAddress extends RevisionAddress {
  /** Shifts every sweep to the start time of the scan. */
  motion: StormMotion;
  /** How many of the scan's cuts to use, so that the URL stays valid as a volume grows. */
  cutCount: number;
  /** For a live scan in progress: a recent scan that supplies the tilts not reached yet. */
  earlierScanId?: string;
}

function snapPoint({ eastM, northM }: PlanePoint, stepM: number): PlanePoint {
  const snapCoordinate = (valueM: number) =>
    Math.round(clamp(valueM, -MAX_COORDINATE_M, MAX_COORDINATE_M) / stepM) * stepM;
  return { eastM: snapCoordinate(eastM), northM: snapCoordinate(northM) };
}

function formatQuery({ motion, cutCount, earlierScanId }: VolumeAddress, geometry: object): string {
  const query: VolumeQuery = {
    ...geometry,
    headingDeg: Math.round(motion.headingDeg) % 360,
    speedMps: Math.round(motion.speedMps * 2) / 2,
    cutCount,
    ...(earlierScanId && { earlierScanId }),
  };
  return Object.entries(query)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
}

export function getGridPath(
  volume: VolumeAddress,
  product: GridProduct,
  resolution: GridResolution,
  box: GridBox,
): string {
  const query = formatQuery(volume, { ...snapPoint(box, BOX_STEP_M), widthM: box.widthM });
  return `${getRevisionPath(volume)}/grids/${product}/${resolution}?${query}`;
}

export function getCrossSectionPath(
  volume: VolumeAddress,
  product: Product,
  line: SectionLine,
): string {
  const start = snapPoint(line.start, SECTION_STEP_M);
  const end = snapPoint(line.end, SECTION_STEP_M);
  const query = formatQuery(volume, {
    startEastM: start.eastM,
    startNorthM: start.northM,
    endEastM: end.eastM,
    endNorthM: end.northM,
  });
  const basePath = `${getRevisionPath(volume)}/cross-sections`;
  return isCustomProduct(product)
    ? `${basePath}/formula?${getFormulaQuery(product)}&${query}`
    : `${basePath}/${product}?${query}`;
}
