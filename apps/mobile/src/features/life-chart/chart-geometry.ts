import type { TimeSpan } from '@tornado/model/archive-api';
import { clamp } from '@tornado/model/clamp';
import type { ChartRotation, ChartSample } from '@tornado/model/life-chart';
import { METERS_PER_FOOT, MPS_PER_KNOT, MS_PER_MINUTE } from '@tornado/model/units';

export const ROW_COUNT = 8;
export const TOP_HEIGHT_M = 20_000 * METERS_PER_FOOT;
export const DELTA_V_RANGE_MPS = { min: 40 * MPS_PER_KNOT, max: 160 * MPS_PER_KNOT };

/** A longer interval between passes is drawn as a gap. */
const MAX_HALF_COLUMN_MS = 3 * MS_PER_MINUTE;
const TICK_INTERVALS_MS = [15, 30, 60, 120].map((minutes) => minutes * MS_PER_MINUTE);
const MAX_TICK_COUNT = 6;

export interface ChartColumn extends TimeSpan {
  sample: ChartSample;
}

/** Leaves room for the columns of passes at both ends of `span`. */
export function createTimeAxis({ startTimeMs, endTimeMs }: TimeSpan): TimeSpan {
  return {
    startTimeMs: startTimeMs - MAX_HALF_COLUMN_MS,
    endTimeMs: endTimeMs + 2 * MAX_HALF_COLUMN_MS,
  };
}

/** From 0 at the left of the axis to 1 at its right, clamped. */
export function getAxisFraction({ startTimeMs, endTimeMs }: TimeSpan, timeMs: number): number {
  return clamp((timeMs - startTimeMs) / (endTimeMs - startTimeMs), 0, 1);
}

export function getAxisTimeMs({ startTimeMs, endTimeMs }: TimeSpan, fraction: number): number {
  return startTimeMs + fraction * (endTimeMs - startTimeMs);
}

export function listTickTimesMs({ startTimeMs, endTimeMs }: TimeSpan): number[] {
  const minIntervalMs = (endTimeMs - startTimeMs) / MAX_TICK_COUNT;
  const intervalMs = TICK_INTERVALS_MS.find((value) => value >= minIntervalMs) ?? minIntervalMs;
  const firstIndex = Math.ceil(startTimeMs / intervalMs);
  const length = Math.floor(endTimeMs / intervalMs) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * intervalMs);
}

/** Each column reaches halfway to its neighbours. The first and last are symmetric. */
export function layOutColumns(samples: readonly ChartSample[]): ChartColumn[] {
  return samples.map((sample, index) => {
    const [previous, next] = [samples[index - 1], samples[index + 1]];
    const getHalfWidthMs = (neighbor: ChartSample | undefined) =>
      Math.min(MAX_HALF_COLUMN_MS, Math.abs((neighbor?.timeMs ?? Infinity) - sample.timeMs) / 2);
    return {
      sample,
      startTimeMs: sample.timeMs - getHalfWidthMs(previous ?? next),
      endTimeMs: sample.timeMs + getHalfWidthMs(next ?? previous),
    };
  });
}

/** Joins spans that touch or overlap. */
export function mergeSpans(spans: readonly TimeSpan[]): TimeSpan[] {
  const mergedSpans: TimeSpan[] = [];
  const sortedSpans = [...spans].sort((first, second) => first.startTimeMs - second.startTimeMs);
  for (const { startTimeMs, endTimeMs } of sortedSpans) {
    const last = mergedSpans.at(-1);
    if (last && startTimeMs <= last.endTimeMs) last.endTimeMs = Math.max(last.endTimeMs, endTimeMs);
    else mergedSpans.push({ startTimeMs, endTimeMs });
  }
  return mergedSpans;
}

/**
 * The strongest ring in a row, where row 0 is the lowest. A row between two rings is interpolated.
 * Null above the highest ring and below the lowest, where nothing was measured.
 */
export function getRowDeltaVMps({ rings }: ChartRotation, rowIndex: number): number | null {
  const rowHeightM = TOP_HEIGHT_M / ROW_COUNT;
  const rowRings = rings.filter((ring) => Math.floor(ring.beamHeightM / rowHeightM) === rowIndex);
  if (rowRings.length > 0) return Math.max(...rowRings.map((ring) => ring.deltaVMps));

  const heightM = (rowIndex + 0.5) * rowHeightM;
  const below = rings.findLast((ring) => ring.beamHeightM < heightM);
  const above = rings.find((ring) => ring.beamHeightM > heightM);
  if (!below || !above) return null;
  const fraction = (heightM - below.beamHeightM) / (above.beamHeightM - below.beamHeightM);
  return below.deltaVMps + fraction * (above.deltaVMps - below.deltaVMps);
}
