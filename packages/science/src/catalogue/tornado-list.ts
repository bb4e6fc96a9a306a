import type { TornadoEvent } from '@tornado/model/historic-event';
import type { HistorySources, TornadoRecord } from '@tornado/model/historic-records';
import { MS_PER_HOUR } from '@tornado/model/units';

import { getPathEnds, projectOntoPath } from './path-geometry.ts';
import { followSegments, joinSegments, START_TOLERANCE } from './segments.ts';

const SPC_UTC_OFFSET_MS = -6 * MS_PER_HOUR;
/** A survey line this close to a known tornado's straight path, while it lasts, is that tornado. */
const SAME_TORNADO_DISTANCE_M = 15_000;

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
    ({ hasOtherSegment }) => hasOtherSegment,
  );
  const unlistedLines = surveyLines.filter(
    (line) => isAfterSpc(line) && !nceiTornadoes.some((tornado) => isPartOf(line, tornado)),
  );
  const surveyedTornadoes: TornadoRecord[] = [];
  for (const tornado of assembleTornadoes(unlistedLines, () => true)) {
    if (!surveyedTornadoes.some((earlier) => isPartOf(tornado, earlier)))
      surveyedTornadoes.push(tornado);
  }

  return [
    ...spcTornadoes.map((record) => ({ ...record, source: 'spc' as const })),
    ...nceiTornadoes.map((record) => ({ ...record, source: 'ncei' as const })),
    ...surveyedTornadoes.map((record) => ({ ...record, source: 'dat' as const })),
  ].sort(compareStartTimes);
}

function assembleTornadoes<Segment extends TornadoRecord>(
  segments: Segment[],
  hasNext: (segment: Segment) => boolean,
): TornadoRecord[] {
  const tornadoes: TornadoRecord[] = [];
  let unused = [...segments].sort(compareStartTimes);
  while (unused[0]) {
    const chain = followSegments(unused[0], unused, hasNext);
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

function compareStartTimes(first: TornadoRecord, second: TornadoRecord): number {
  return first.startTimeMs - second.startTimeMs;
}
