import type { Track } from '@tornado/model/archive-api';
import type { ChartRotation, ChartSample, RotationPass } from '@tornado/model/life-chart';
import type { StormMotion } from '@tornado/model/storm-motion';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import { projectOntoPath } from '../catalogue/path-geometry.ts';
import { getDistanceM } from '../geodesy.ts';
import { extrapolatePosition, getTrackMotion, isOnTrack } from './track.ts';

/** The search radius starts at the scatter of a fitted centre, and grows with the motion's error. */
const BASE_SEARCH_RADIUS_M = 3000;
const MOTION_ERROR_MPS = 15;
const UNKNOWN_MOTION_ERROR_MPS = 30;
/** After this long without a detection, a circulation near the last one may be another. */
const MAX_GAP_MS = 16 * MS_PER_MINUTE;
/** A candidate this far from where it is expected counts as half as strong. */
const HALF_SCORE_DISTANCE_M = 4000;

export interface Detection {
  timeMs: number;
  rotation: ChartRotation;
}

/** Follows `seed` forward and backward through `passes`, which are in time order. */
export function followRotation(
  passes: readonly RotationPass[],
  seed: Detection,
  motion: StormMotion | null,
): ChartSample[] {
  const earlierPasses = passes.filter(({ timeMs }) => timeMs < seed.timeMs).reverse();
  const laterPasses = passes.filter(({ timeMs }) => timeMs >= seed.timeMs);
  return [
    ...followInOrder(earlierPasses, seed, motion).reverse(),
    ...followInOrder(laterPasses, seed, motion),
  ];
}

/**
 * The circulation of a recorded tornado in each pass. Between its first and last detection on the
 * track, the track identifies it. Before and after, it is followed from those two detections.
 */
export function followTornado(passes: readonly RotationPass[], track: Track): ChartSample[] {
  const samples = passes.map((pass) => createSample(pass, findRotationOnTrack(pass, track)));
  const detections = listDetections(samples);
  const [first, last] = [detections[0], detections.at(-1)];
  if (!first || !last) return samples;

  const motion = getTrackMotion(track);
  return [
    ...followRotation(passes, first, motion).filter(({ timeMs }) => timeMs < first.timeMs),
    ...samples.filter(({ timeMs }) => timeMs >= first.timeMs && timeMs <= last.timeMs),
    ...followRotation(passes, last, motion).filter(({ timeMs }) => timeMs > last.timeMs),
  ];
}

export function listDetections(samples: readonly ChartSample[]): Detection[] {
  return samples.flatMap(({ timeMs, rotation }) => (rotation ? [{ timeMs, rotation }] : []));
}

function findRotationOnTrack({ rotations, timeMs }: RotationPass, track: Track) {
  const candidates = rotations.filter(
    (rotation) => rotation.isCyclonic && isOnTrack(track, rotation, timeMs),
  );
  return selectBestRotation(
    candidates,
    (rotation) => projectOntoPath(rotation, track.points).distanceM,
  );
}

function followInOrder(
  passes: RotationPass[],
  seed: Detection,
  motion: StormMotion | null,
): ChartSample[] {
  let latest = seed;
  return passes.map((pass) => {
    const rotation = findSuccessor(pass, latest, motion);
    if (rotation) latest = { timeMs: pass.timeMs, rotation };
    return createSample(pass, rotation);
  });
}

function findSuccessor(pass: RotationPass, latest: Detection, motion: StormMotion | null) {
  const intervalMs = pass.timeMs - latest.timeMs;
  if (Math.abs(intervalMs) > MAX_GAP_MS) return null;

  const expectedPosition = extrapolatePosition(latest.rotation, motion, intervalMs);
  const errorMps = motion ? MOTION_ERROR_MPS : UNKNOWN_MOTION_ERROR_MPS;
  const radiusM = BASE_SEARCH_RADIUS_M + (errorMps * Math.abs(intervalMs)) / MS_PER_SECOND;
  const getOffsetM = (rotation: ChartRotation) => getDistanceM(rotation, expectedPosition);
  const candidates = pass.rotations.filter(
    (rotation) =>
      rotation.isCyclonic === latest.rotation.isCyclonic && getOffsetM(rotation) <= radiusM,
  );
  return selectBestRotation(candidates, getOffsetM);
}

function selectBestRotation(
  candidates: ChartRotation[],
  getOffsetM: (rotation: ChartRotation) => number,
): ChartRotation | null {
  const scores = candidates.map(
    (rotation) => rotation.deltaVMps / (1 + (getOffsetM(rotation) / HALF_SCORE_DISTANCE_M) ** 2),
  );
  return candidates[scores.indexOf(Math.max(...scores))] ?? null;
}

function createSample(
  { scanId, timeMs, hasCorrelationData }: RotationPass,
  rotation: ChartRotation | null,
): ChartSample {
  return { scanId, timeMs, hasCorrelationData, rotation };
}
