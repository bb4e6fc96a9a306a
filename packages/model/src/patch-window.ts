import { z } from 'zod';

import { clamp } from './clamp.ts';

/** The range of a WSR-88D's longest sweep. */
export const MAX_RADAR_RANGE_M = 460_000;

/** Window edges lie on this grid, so that nearby views request the same cacheable URL. */
const AZIMUTH_STEP_DEG = 15;
const RANGE_STEP_M = 20_000;
const MAX_WINDOW_RANGE_M = 480_000;
const METERS_PER_KILOMETER = 1000;

/** A sector of a sweep, clockwise from `startAzimuthDeg`, between two slant ranges. */
export interface PatchWindow {
  startAzimuthDeg: number;
  /** The sector may cross north. */
  azimuthSpanDeg: number;
  minRangeM: number;
  maxRangeM: number;
}

/** `overview` is the whole sweep at a coarse stride; `full` and windows have every gate. */
export type PatchRegion = 'overview' | 'full' | PatchWindow;

/** Returns the smallest window on the grid that contains `window`, limited to 480 km. */
export function snapPatchWindow(window: PatchWindow): PatchWindow {
  const startDeg = roundDown(window.startAzimuthDeg, AZIMUTH_STEP_DEG);
  const endDeg = roundUp(window.startAzimuthDeg + window.azimuthSpanDeg, AZIMUTH_STEP_DEG);
  const azimuthSpanDeg = clamp(endDeg - startDeg, AZIMUTH_STEP_DEG, 360);
  const minRangeM = clamp(
    roundDown(window.minRangeM, RANGE_STEP_M),
    0,
    MAX_WINDOW_RANGE_M - RANGE_STEP_M,
  );
  const maxRangeM = roundUp(window.maxRangeM, RANGE_STEP_M);
  return {
    startAzimuthDeg: azimuthSpanDeg === 360 ? 0 : ((startDeg % 360) + 360) % 360,
    azimuthSpanDeg,
    minRangeM,
    maxRangeM: clamp(maxRangeM, minRangeM + RANGE_STEP_M, MAX_WINDOW_RANGE_M),
  };
}

/** A window is named by its edges: `az345-390_km20-60` runs from 345° across north to 30°. */
export function formatPatchRegion(region: PatchRegion): string {
  if (typeof region === 'string') return region;
  const { startAzimuthDeg, azimuthSpanDeg, minRangeM, maxRangeM } = region;
  const azimuths = `${startAzimuthDeg}-${startAzimuthDeg + azimuthSpanDeg}`;
  return `az${azimuths}_km${minRangeM / METERS_PER_KILOMETER}-${maxRangeM / METERS_PER_KILOMETER}`;
}

/** Returns null unless `name` is the canonical name of a region, so each region has one URL. */
export function parsePatchRegion(name: string): PatchRegion | null {
  if (name === 'overview' || name === 'full') return name;
  const match = /^az(\d{1,3})-(\d{1,3})_km(\d{1,3})-(\d{1,3})$/.exec(name);
  if (!match) return null;
  const window = snapPatchWindow({
    startAzimuthDeg: Number(match[1]),
    azimuthSpanDeg: Number(match[2]) - Number(match[1]),
    minRangeM: Number(match[3]) * METERS_PER_KILOMETER,
    maxRangeM: Number(match[4]) * METERS_PER_KILOMETER,
  });
  return formatPatchRegion(window) === name ? window : null;
}

/** The `region` segment of a patch URL. */
export const patchRegionNameSchema = z
  .string()
  .refine(
    (name) => parsePatchRegion(name) !== null,
    'Expected overview, full, or a window on the 15° by 20 km grid such as az240-300_km20-60',
  );

function roundDown(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}
