import { isWithinSpan, type TimeSpan, type Track } from '@tornado/model/archive-api';
import type { LatLon } from '@tornado/model/geo';
import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import { getPathEnds, interpolateTrackPoint, projectOntoPath } from '../catalogue/path-geometry.ts';
import { getBearingDeg, getDestination, getDistanceM } from '../geodesy.ts';

/** Times are recorded to the minute, so a shorter track gives no usable speed. */
const MIN_MOTION_DURATION_MS = 3 * MS_PER_MINUTE;
/** Recorded times are themselves estimates, often taken from the nearest scan. */
const TIME_TOLERANCE_MS = 3 * MS_PER_MINUTE;
/** A tornado whose end time is estimated may have lasted this many times as long. */
const MAX_DURATION_RATIO = 1.5;

/** A vortex leans, so the beam sees it some kilometres from the damage path. */
const BASE_TOLERANCE_M = 6000;
/** As fractions of the length: most paths are only a straight line between their ends. */
const CROSS_TRACK_TOLERANCE = 0.05;
const ALONG_TRACK_TOLERANCE = 0.15;
/** How far a tornado's speed may be from the assumed one. */
const SPEED_TOLERANCE_MPS = 17;

/** The mean motion from end to end; null when the track is too short to give one. */
export function getTrackMotion({ points }: Track): StormMotion | null {
  const { start, end } = getPathEnds(points);
  const durationMs = end.timeMs - start.timeMs;
  const distanceM = getDistanceM(start, end);
  if (durationMs < MIN_MOTION_DURATION_MS || distanceM === 0) return null;
  return {
    headingDeg: getBearingDeg(start, end),
    speedMps: distanceM / (durationMs / MS_PER_SECOND),
  };
}

/** `durationMs` may be negative. An unknown motion leaves the position unchanged. */
export function extrapolatePosition(
  position: LatLon,
  motion: StormMotion | null,
  durationMs: number,
): LatLon {
  const { headingDeg = 0, speedMps = 0 } = motion ?? {};
  return getDestination(position, headingDeg, (speedMps * durationMs) / MS_PER_SECOND);
}

/** Interpolated between the track's points, and extrapolated by its mean motion beyond its ends. */
export function getTrackPosition(track: Track, timeMs: number): LatLon {
  const previous = track.points.findLast((point) => point.timeMs <= timeMs);
  const next = track.points.find((point) => point.timeMs > timeMs);
  if (previous && next) {
    const fraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
    const { lat, lon } = interpolateTrackPoint(previous, next, fraction);
    return { lat, lon };
  }
  const nearestEnd = (previous ?? next)!;
  return extrapolatePosition(nearestEnd, getTrackMotion(track), timeMs - nearestEnd.timeMs);
}

/** When the tornado can have been on the ground. */
export function getTornadoSpan({ points, isTimeEstimated }: Track): TimeSpan {
  const { start, end } = getPathEnds(points);
  const durationMs = (end.timeMs - start.timeMs) * (isTimeEstimated ? MAX_DURATION_RATIO : 1);
  return {
    startTimeMs: start.timeMs - TIME_TOLERANCE_MS,
    endTimeMs: start.timeMs + durationMs + TIME_TOLERANCE_MS,
  };
}

/** Whether a circulation at this position and time can be the recorded tornado's. */
export function isOnTrack(track: Track, position: LatLon, timeMs: number): boolean {
  if (!isWithinSpan(timeMs, getTornadoSpan(track))) return false;

  const { start, end } = getPathEnds(track.points);
  const lengthM = getDistanceM(start, end);
  const timingToleranceM = track.isTimeEstimated
    ? (SPEED_TOLERANCE_MPS * Math.abs(timeMs - start.timeMs)) / MS_PER_SECOND
    : ALONG_TRACK_TOLERANCE * lengthM;
  const crossTrackM = projectOntoPath(position, track.points).distanceM;
  const offsetM = getDistanceM(position, getTrackPosition(track, timeMs));
  return (
    crossTrackM <= BASE_TOLERANCE_M + CROSS_TRACK_TOLERANCE * lengthM &&
    offsetM <= BASE_TOLERANCE_M + timingToleranceM
  );
}
