import type { TornadoEvent } from '@tornado/model/historic-event';
import type { HistorySources, TornadoRecord } from '@tornado/model/historic-records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

import { getDistanceM } from '../geodesy.ts';
import { getPathEnds, projectOntoPath } from './path-geometry.ts';
import {
  followSegments,
  joinSegments,
  JOINT_TOLERANCE,
  START_TOLERANCE,
  type Tolerance,
} from './segments.ts';
import { listStatesAlong } from './state-shapes.ts';

const SPC_UTC_OFFSET_MS = -6 * MS_PER_HOUR;
/** A survey line this close to a known tornado's straight path, while it lasts, is that tornado. */
const SAME_TORNADO_DISTANCE_M = 15_000;
/** Some rows fail to name the next county, but end exactly where and when its row starts. */
const EXACT_JOINT_TOLERANCE: Tolerance = { distanceM: 200, timeMs: MS_PER_MINUTE };
const SAME_POSITION_DISTANCE_M = 2000;

export interface SourcedTornado extends TornadoRecord {
  source: TornadoEvent['source'];
}

/**
 * Every tornado of any rating: SPC's database, then NCEI's rows for the years that SPC has not
 * published, then the survey lines that NCEI does not list yet.
 */
export function listTornadoes({
  spcTornadoes,
  countySegments,
  surveyLines,
}: HistorySources): SourcedTornado[] {
  const getSpcYear = ({ startTimeMs }: TornadoRecord) =>
    new Date(startTimeMs + SPC_UTC_OFFSET_MS).getUTCFullYear();
  const lastSpcYear = spcTornadoes.reduce((year, record) => Math.max(year, getSpcYear(record)), 0);
  const isAfterSpc = (record: TornadoRecord) => getSpcYear(record) > lastSpcYear;

  const nceiTornadoes = assembleTornadoes(
    countySegments.filter(isAfterSpc),
    ({ hasOtherSegment }) => (hasOtherSegment ? JOINT_TOLERANCE : EXACT_JOINT_TOLERANCE),
  );
  const unlistedLines = surveyLines.filter(
    (line) =>
      isAfterSpc(line) &&
      !nceiTornadoes.some((tornado) => isPartOf(line, tornado) || isMistimedCopy(line, tornado)),
  );
  const surveyedTornadoes: TornadoRecord[] = [];
  for (const tornado of assembleTornadoes(unlistedLines, () => JOINT_TOLERANCE)) {
    if (!surveyedTornadoes.some((earlier) => isPartOf(tornado, earlier)))
      surveyedTornadoes.push(tornado);
  }

  return [
    ...spcTornadoes.map((record) => ({ ...record, source: 'spc' as const })),
    ...nceiTornadoes.map((record) => ({ ...record, source: 'ncei' as const })),
    ...surveyedTornadoes.map((record) => ({ ...record, source: 'dat' as const })),
  ]
    .map((record) =>
      record.states.length > 0 ? record : { ...record, states: listStatesAlong(record.path) },
    )
    .sort(compareStartTimes);
}

function assembleTornadoes<Segment extends TornadoRecord>(
  segments: Segment[],
  getJointTolerance: (segment: Segment) => Tolerance,
): TornadoRecord[] {
  const tornadoes: TornadoRecord[] = [];
  let unused = [...segments].sort(compareStartTimes);
  while (unused[0]) {
    const chain = followSegments(unused[0], unused, getJointTolerance);
    tornadoes.push(joinSegments(chain));
    unused = unused.filter((segment) => !chain.includes(segment));
  }
  return tornadoes;
}

function isPartOf(part: TornadoRecord, tornado: TornadoRecord): boolean {
  return (
    part.startTimeMs >= tornado.startTimeMs - START_TOLERANCE.timeMs &&
    part.startTimeMs <= (tornado.endTimeMs ?? tornado.startTimeMs) + START_TOLERANCE.timeMs &&
    projectOntoPath(getPathEnds(part.path).start, tornado.path).distanceM <= SAME_TORNADO_DISTANCE_M
  );
}

/** The same two ends, an hour apart: one provider used the wrong time zone. */
function isMistimedCopy(line: TornadoRecord, tornado: TornadoRecord): boolean {
  if (Math.abs(line.startTimeMs - tornado.startTimeMs) > MS_PER_HOUR + START_TOLERANCE.timeMs)
    return false;
  const lineEnds = getPathEnds(line.path);
  const { start, end } = getPathEnds(tornado.path);
  return (
    Math.max(getDistanceM(lineEnds.start, start), getDistanceM(lineEnds.end, end)) <=
    SAME_POSITION_DISTANCE_M
  );
}

function compareStartTimes(first: TornadoRecord, second: TornadoRecord): number {
  return first.startTimeMs - second.startTimeMs;
}
