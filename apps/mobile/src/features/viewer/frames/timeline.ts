import { getFormulaQuery } from '@tornado/model/formula-api';
import {
  getPatchProduct,
  isCustomProduct,
  listInputProducts,
  type Product,
} from '@tornado/model/product';
import type { CutSummary } from '@tornado/model/radar-api';

import { BUNDLE_REVISION, type Scan } from './frame-source';

/** No scan plan starts above this angle, so a tilt up to it is shown by cut 0. */
const MAX_BASE_TILT_DEG = 0.6;
/** Less than the smallest step between the tilts of a scan plan. */
const SAME_TILT_TOLERANCE_DEG = 0.3;

/** One stop on the timeline: one pass of the antenna at the selected tilt. */
export interface Frame {
  scan: Scan;
  /** Null while the scan's detail is needed to tell which cut has the selected tilt. */
  cutIndex: number | null;
  /** The sweep's start time, or the volume's while the scan's detail is loading. */
  timeMs: number;
}

/**
 * Lists the frames of `scans` in time order, with every SAILS and MRLE repeat. Each volume
 * contributes its tilt nearest `tiltDeg`; one that ended below that tilt or lacks `product` is a gap.
 */
export function buildFrames(scans: Scan[], product: Product, tiltDeg: number): Frame[] {
  const allTiltsDeg = scans.flatMap((scan) => getTiltsDeg(scan, product));
  const targetTiltDeg = findNearest(allTiltsDeg, tiltDeg) ?? tiltDeg;

  return scans.flatMap((scan): Frame[] => {
    if (!scan.detail) {
      const cutIndex = tiltDeg <= MAX_BASE_TILT_DEG ? 0 : null;
      return [{ scan, cutIndex, timeMs: scan.startTimeMs }];
    }
    const tiltsDeg = getTiltsDeg(scan, product);
    if (Math.max(...tiltsDeg) < targetTiltDeg - SAME_TILT_TOLERANCE_DEG) return [];
    const scanTiltDeg = findNearest(tiltsDeg, tiltDeg);
    return scan.detail.cuts.flatMap((cut) => {
      const timeMs = getSweepTimeMs(scan, cut, product);
      const isMatch = timeMs !== undefined && cut.tiltDeg === scanTiltDeg;
      return isMatch ? [{ scan, cutIndex: cut.cutIndex, timeMs }] : [];
    });
  });
}

/**
 * Returns the index of the frame nearest `frameTimeMs`, or -1 if there are no frames. Frames of the
 * volume that contains that time are preferred, so a change of tilt or product stays in the volume.
 */
export function findFrameIndex(frames: Frame[], frameTimeMs: number | 'live'): number {
  if (frameTimeMs === 'live') return frames.length - 1;
  const volumeFrames = frames.filter(
    ({ scan }) => scan.startTimeMs <= frameTimeMs && frameTimeMs <= getLastSweepTimeMs(scan),
  );
  const candidates = volumeFrames.length > 0 ? volumeFrames : frames;
  const candidateTimesMs = candidates.map((frame) => frame.timeMs);
  const nearestTimeMs = findNearest(candidateTimesMs, frameTimeMs);
  return frames.findIndex((frame) => frame.timeMs === nearestTimeMs);
}

export function findNearestFrameIndex(frames: Frame[], timeMs: number): number {
  const offsetsMs = frames.map((frame) => Math.abs(frame.timeMs - timeMs));
  return offsetsMs.indexOf(Math.min(...offsetsMs));
}

/** Undefined if `cut` lacks `product`. A custom product is as old as its oldest input. */
export function getSweepTimeMs(scan: Scan, cut: CutSummary, product: Product): number | undefined {
  if (!isCustomProduct(product)) return cut.sweepTimesMs[getPatchProduct(product)];
  // A bundle cannot evaluate a formula, so it has only the custom products that it lists.
  if (scan.revision === BUNDLE_REVISION) return cut.formulaTimesMs?.[getFormulaQuery(product)];
  const timesMs = listInputProducts(product).map((input) => cut.sweepTimesMs[input]);
  return timesMs.every((timeMs) => timeMs !== undefined) ? Math.min(...timesMs) : undefined;
}

/** The distinct tilts at which `scan` has `product`, ascending. */
export function getTiltsDeg(scan: Scan, product: Product): number[] {
  const cuts =
    scan.detail?.cuts.filter((cut) => getSweepTimeMs(scan, cut, product) !== undefined) ?? [];
  return [...new Set(cuts.map((cut) => cut.tiltDeg))].sort((first, second) => first - second);
}

export function findCut({ scan, cutIndex }: Frame): CutSummary | undefined {
  return scan.detail?.cuts.find((cut) => cut.cutIndex === cutIndex);
}

export function getLastSweepTimeMs(scan: Scan): number {
  const lastCutTimesMs = Object.values(scan.detail?.cuts.at(-1)?.sweepTimesMs ?? {});
  return Math.max(scan.startTimeMs, ...lastCutTimesMs);
}

/** Whether the radar is still scanning this volume. */
export function isGrowing(scan: Scan): boolean {
  return scan.detail?.completeCutCount !== undefined;
}

/** Whether the frame's volume is still to supply `product` for it. */
export function isAwaitingProduct(frame: Frame, product: Product): boolean {
  const cut = findCut(frame);
  return isGrowing(frame.scan) && (!cut || getSweepTimeMs(frame.scan, cut, product) === undefined);
}

/** A growing volume lacks tilts and products that it will have, so its predecessor stands in. */
export function findRepresentativeScan(scans: Scan[], scan: Scan | undefined): Scan | undefined {
  return scan && isGrowing(scan) ? (scans.findLast((other) => !isGrowing(other)) ?? scan) : scan;
}

function findNearest(values: number[], target: number): number | undefined {
  const distances = values.map((value) => Math.abs(value - target));
  return values[distances.indexOf(Math.min(...distances))];
}
