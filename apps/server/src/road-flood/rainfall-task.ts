import { decodeLevel3Rainfall } from '@tornado/formats/level3/decode';
import { FormatError } from '@tornado/model/problem';
import { findRainCells, type RainCell } from '@tornado/science/flood/rain-cells';

import type { TaskPriority } from '../workers/priority-queue.ts';

/** The time of 0 puts these tasks after all of live radar, and before the archive. */
export const FLOOD_TASK_PRIORITY: TaskPriority = { level: 'live-decode', dataTimeMs: 0 };

export interface Rainfall {
  endTimeMs: number;
  /** Empty when no heavy rain fell; null when the radar could not compute the accumulation. */
  cells: RainCell[] | null;
}

export function decodeRainfall(input: { file: Uint8Array; productCode: number }): Rainfall {
  const { productCode, antenna, endTimeMs, accumulation } = decodeLevel3Rainfall(input.file);
  if (productCode !== input.productCode) {
    throw new FormatError(`Expected product code ${input.productCode}, received ${productCode}`);
  }
  if (accumulation === 'unavailable') return { endTimeMs, cells: null };
  if (accumulation === 'noPrecipitation') return { endTimeMs, cells: [] };
  return { endTimeMs, cells: findRainCells(antenna, accumulation) };
}
