import { hasWarningArchive, isWithinSpan, type Track } from '@tornado/model/archive-api';
import type { ChartSample, KeyMoment, WarningPeriod } from '@tornado/model/life-chart';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { getPathEnds } from '../catalogue/path-geometry.ts';
import { listDetections, type Detection } from './follow-rotation.ts';
import { getTornadoSpan, isOnTrack } from './track.ts';

/** A maximum needs a volume on each side of it. */
const MIN_PEAK_VOLUME_COUNT = 3;
/** Longer than the slowest scan plan takes for a volume. */
const MAX_SCAN_INTERVAL_MS = 11 * MS_PER_MINUTE;
/** Allows for one missing volume. A longer outage could hide the peak. */
const MAX_PEAK_GAP_MS = 2 * MAX_SCAN_INTERVAL_MS;

/** The pass with the largest low-level ΔV while the tornado was on the ground. */
export function findPeakRotation(samples: readonly ChartSample[], track: Track): KeyMoment {
  const volumeIds = new Set(selectTornadoSamples(samples, track).map(({ scanId }) => scanId));
  if (volumeIds.size < MIN_PEAK_VOLUME_COUNT || getLongestGapMs(samples, track) > MAX_PEAK_GAP_MS) {
    return { absenceReason: 'too-few-scans' };
  }

  const [peak] = listDetectionsOnTrack(samples, track).sort(compareStrength);
  return peak ? { timeMs: peak.timeMs } : { absenceReason: 'no-rotation' };
}

/** The first pass with possible debris, provided that a dual-polarization pass came shortly before. */
export function findFirstDebris(samples: readonly ChartSample[], track: Track): KeyMoment {
  const tornadoSamples = selectTornadoSamples(samples, track);
  if (tornadoSamples.length === 0) return { absenceReason: 'too-few-scans' };
  if (!tornadoSamples.some((sample) => sample.hasCorrelationData)) {
    return { absenceReason: 'no-dual-pol' };
  }

  const first = listDetectionsOnTrack(samples, track).find(
    ({ rotation }) => rotation.hasPossibleDebris,
  );
  if (!first) return { absenceReason: 'no-debris' };
  const hasPreviousPass = samples.some(
    ({ timeMs, hasCorrelationData }) =>
      hasCorrelationData && timeMs < first.timeMs && first.timeMs - timeMs <= MAX_SCAN_INTERVAL_MS,
  );
  return hasPreviousPass ? { timeMs: first.timeMs } : { absenceReason: 'too-few-scans' };
}

/** The first volume that started under a warning for the tornado. `scanTimesMs` is ascending. */
export function findWarningMoment(
  periods: readonly WarningPeriod[],
  scanTimesMs: readonly number[],
  track: Track,
): KeyMoment {
  if (!hasWarningArchive(getTornadoSpan(track))) {
    return { absenceReason: 'before-warning-archive' };
  }
  if (periods.length === 0) return { absenceReason: 'no-warning' };

  const issueTimeMs = Math.min(...periods.map(({ startTimeMs }) => startTimeMs));
  const timeMs = scanTimesMs.find(
    (scanTimeMs) => scanTimeMs >= issueTimeMs && scanTimeMs - issueTimeMs <= MAX_SCAN_INTERVAL_MS,
  );
  return timeMs === undefined ? { absenceReason: 'no-scan-at-warning' } : { timeMs };
}

function selectTornadoSamples(samples: readonly ChartSample[], track: Track): ChartSample[] {
  const span = getTornadoSpan(track);
  return samples.filter(({ timeMs }) => isWithinSpan(timeMs, span));
}

/** The longest time without a pass between the track's first point and its last. */
function getLongestGapMs(samples: readonly ChartSample[], track: Track): number {
  const { start, end } = getPathEnds(track.points);
  const passTimesMs = samples
    .map(({ timeMs }) => timeMs)
    .filter((timeMs) => timeMs > start.timeMs && timeMs < end.timeMs);
  const timesMs = [start.timeMs, ...passTimesMs, end.timeMs];
  return Math.max(...timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!));
}

function listDetectionsOnTrack(samples: readonly ChartSample[], track: Track): Detection[] {
  return listDetections(samples).filter(({ rotation, timeMs }) =>
    isOnTrack(track, rotation, timeMs),
  );
}

/** Strongest first. The passes of one volume share its upper tilts, so the lowest ring breaks ties. */
function compareStrength({ rotation: first }: Detection, { rotation: second }: Detection): number {
  return (
    second.deltaVMps - first.deltaVMps || second.rings[0]!.deltaVMps - first.rings[0]!.deltaVMps
  );
}
