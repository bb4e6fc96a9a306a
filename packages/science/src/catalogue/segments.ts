// The providers share no tornado id, so their records are joined by time and place.
import type { TornadoRecord } from '@tornado/model/historic-records';
import type { LatLon } from '@tornado/model/geo';
import { MS_PER_DAY, MS_PER_MINUTE } from '@tornado/model/units';

import { getDistanceM } from '../geodesy.ts';
import { getPathEnds } from './path-geometry.ts';

export interface Tolerance {
  distanceM: number;
  timeMs: number;
}

/** Between two providers' records of one touchdown. */
export const START_TOLERANCE: Tolerance = { distanceM: 6000, timeMs: 10 * MS_PER_MINUTE };
/** Between the end of one segment and the start of the next. */
export const JOINT_TOLERANCE: Tolerance = { distanceM: 3000, timeMs: 6 * MS_PER_MINUTE };

/** Positions given to two decimals are off by up to 700 m. */
const END_TOLERANCE_M = 1500;

/** Returns a look-up of the records that start within a UTC day of a given time. */
export function indexByDay<Item extends TornadoRecord>(
  records: readonly Item[],
): (timeMs: number) => Item[] {
  const getDay = (timeMs: number) => Math.floor(timeMs / MS_PER_DAY);
  const recordsByDay = Map.groupBy(records, ({ startTimeMs }) => getDay(startTimeMs));
  return (timeMs) =>
    [-1, 0, 1].flatMap((offset) => recordsByDay.get(getDay(timeMs) + offset) ?? []);
}

/** The record that starts nearest to a position and time, within `tolerance` of both. */
function findRecordStartingAt<Item extends Pick<TornadoRecord, 'startTimeMs' | 'path'>>(
  records: readonly Item[],
  position: LatLon,
  timeMs: number,
  tolerance: Tolerance,
): Item | undefined {
  return records
    .filter((record) => Math.abs(record.startTimeMs - timeMs) <= tolerance.timeMs)
    .map((record) => ({
      record,
      timeError: Math.abs(record.startTimeMs - timeMs) / tolerance.timeMs,
      distanceError: getDistanceM(getPathEnds(record.path).start, position) / tolerance.distanceM,
    }))
    .filter(({ distanceError }) => distanceError <= 1)
    .sort(
      (first, second) =>
        first.timeError + first.distanceError - second.timeError - second.distanceError,
    )[0]?.record;
}

/** `first` and the segments that join on to it, until `getJointTolerance` gives null for one. */
export function followSegments<Segment extends TornadoRecord>(
  first: Segment,
  segments: readonly Segment[],
  getJointTolerance: (segment: Segment) => Tolerance | null,
): Segment[] {
  const chain: Segment[] = [];
  let segment: Segment | undefined = first;
  while (segment) {
    chain.push(segment);
    const tolerance = getJointTolerance(segment);
    if (!tolerance || segment.endTimeMs === null) break;
    const unused = segments.filter((candidate) => !chain.includes(candidate));
    segment = findRecordStartingAt(
      unused,
      getPathEnds(segment.path).end,
      segment.endTimeMs,
      tolerance,
    );
  }
  return chain;
}

export interface SegmentMatch<Segment> {
  chain: Segment[];
  /** Whether the chain reaches the tornado's end. */
  isComplete: boolean;
}

/** The segments of `tornado`, followed from its touchdown. Any that lie beyond a gap are left out. */
export function matchSegments<Segment extends TornadoRecord>(
  tornado: TornadoRecord,
  segments: readonly Segment[],
): SegmentMatch<Segment> {
  const { start, end } = getPathEnds(tornado.path);
  const first = findRecordStartingAt(segments, start, tornado.startTimeMs, START_TOLERANCE);
  const reachesEnd = (segment: Segment) =>
    getDistanceM(getPathEnds(segment.path).end, end) <= END_TOLERANCE_M;
  const chain = first
    ? followSegments(first, segments, (segment) =>
        tornado.path.length > 1 && !reachesEnd(segment) ? JOINT_TOLERANCE : null,
      )
    : [];
  return { chain, isComplete: tornado.path.length > 1 && chain.some(reachesEnd) };
}

/** Combines the consecutive segments of one tornado. `chain` must not be empty. */
export function joinSegments(chain: TornadoRecord[]): TornadoRecord {
  const reduceSegments = (
    getValue: (segment: TornadoRecord) => number | null,
    reduce: (first: number, second: number) => number,
  ) => {
    const values = chain.flatMap((segment) => getValue(segment) ?? []);
    return values.length > 0 ? values.reduce((total, value) => reduce(total, value)) : null;
  };
  const addValues = (first: number, second: number) => first + second;
  const { start, end } = getPathEnds(chain.flatMap(({ path }) => path));
  return {
    startTimeMs: Math.min(...chain.map(({ startTimeMs }) => startTimeMs)),
    endTimeMs: chain.at(-1)?.endTimeMs ?? null,
    path: start === end ? [start] : [start, end],
    magnitude: reduceSegments(({ magnitude }) => magnitude, Math.max),
    states: [...new Set(chain.flatMap(({ states }) => states))],
    deathCount: reduceSegments(({ deathCount }) => deathCount, addValues),
    injuryCount: reduceSegments(({ injuryCount }) => injuryCount, addValues),
    lengthM: reduceSegments(({ lengthM }) => lengthM, addValues),
    widthM: reduceSegments(({ widthM }) => widthM, Math.max),
  };
}
