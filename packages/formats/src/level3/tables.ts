// The text tables of the marker products. Their units are degrees, nautical miles, knots and kft.
import type { BoundedLength } from '@tornado/model/official-markers';
import {
  convertOfficialMotion,
  stormMotionSchema,
  type StormMotion,
} from '@tornado/model/storm-motion';
import {
  METERS_PER_FOOT,
  METERS_PER_NAUTICAL_MILE,
  MPS_PER_KNOT,
  MS_PER_MINUTE,
  RADIANS_PER_DEGREE,
} from '@tornado/model/units';

import { BLOCK_DIVIDER, HEADER_BYTES, type Level3Message } from './message.ts';
import type { RadarOffset } from './symbols.ts';

const MAX_LINE_LENGTH = 80;
const MAX_LINE_COUNT = 2000;

const MESOCYCLONE_ROW = /^ *\d+ +\d+\/ *\d+ /;
const TVS_ROW = /^ *E?TVS +\S+ +\d+\/ *\d+ /;
const STORM_ROW = /^ *[A-Z]\d +\d+\/ *\d+ /;
const MEAN_MOTION = /AVG SPEED *(\d+) KTS +AVG DIRECTION *(\d+) DEG/;
const FORECAST_INTERVAL = /MOVEMENT +(\d+) MIN/;

export interface TableRow<Attributes> {
  /** The same text as the label of the row's symbol. */
  label: string;
  offset: RadarOffset;
  attributes: Attributes;
}

/** Returns the lines of every page, up to the first fault in the tabular block. */
export function readTableLines({ bytes, tabularOffset }: Level3Message) {
  const lines: string[] = [];
  if (tabularOffset === 0) return { lines, isComplete: true };

  // The block header is followed by a second product header, a divider and the page count.
  let offset = tabularOffset + 8 + HEADER_BYTES + 4;
  if (offset > bytes.length) return { lines, isComplete: false };
  let remainingPageCount = bytes.readUInt16BE(offset - 2);
  while (remainingPageCount > 0 && offset + 2 <= bytes.length && lines.length < MAX_LINE_COUNT) {
    const lineLength = bytes.readInt16BE(offset);
    offset += 2;
    if (lineLength === BLOCK_DIVIDER) {
      remainingPageCount--;
      continue;
    }
    if (lineLength < 0 || lineLength > MAX_LINE_LENGTH || offset + lineLength > bytes.length) break;
    lines.push(bytes.toString('latin1', offset, offset + lineLength));
    offset += lineLength;
  }
  return { lines, isComplete: remainingPageCount === 0 };
}

/** Splits at spaces and slashes, and keeps a `<` or `>` with the number after it. */
function splitColumns(line: string): string[] {
  return line
    .replace(/([<>]) */g, ' $1')
    .trim()
    .split(/[ /]+/);
}

function areNumbers(columns: string[]): boolean {
  return columns.every((column) => /^[<>]?\d+(\.\d+)?$/.test(column));
}

function parseSpeedMps(knots: string | undefined): number {
  return Number(knots) * MPS_PER_KNOT;
}

function parseLength(kilofeet = ''): BoundedLength {
  const valueM = Number(kilofeet.replace(/[<>]/, '')) * 1000 * METERS_PER_FOOT;
  if (kilofeet.startsWith('<')) return { valueM, bound: 'atMost' };
  if (kilofeet.startsWith('>')) return { valueM, bound: 'atLeast' };
  return { valueM, bound: 'exact' };
}

function parseOffset(azimuthDeg: string | undefined, rangeNm: string | undefined): RadarOffset {
  const azimuthRad = Number(azimuthDeg) * RADIANS_PER_DEGREE;
  const rangeM = Number(rangeNm) * METERS_PER_NAUTICAL_MILE;
  return { eastM: rangeM * Math.sin(azimuthRad), northM: rangeM * Math.cos(azimuthRad) };
}

/** Converts the tables' from-direction to a heading. Null for `NEW`, blank or implausible motion. */
function parseMotion(fromDeg: string | undefined, knots: string | undefined): StormMotion | null {
  const motion = convertOfficialMotion(Number(fromDeg), Number(knots));
  return stormMotionSchema.safeParse(motion).data ?? null;
}

/** ` 992  214/ 92  6  Y1  37   32  <11   >22   81      11     37  N  266/  5  3354` */
export function parseMesocycloneRow(line: string) {
  if (!MESOCYCLONE_ROW.test(line)) return null;
  const [circulationId = '', azimuth, range, rank = '', stormId = '', ...rest] = splitColumns(line);
  const measurements = rest.slice(0, 7);
  const [lowRotation, lowDeltaV, base, depth, , maxRotationHeight, maxRotation] = measurements;
  // The motion, when there is one, stands between the TVS flag and the strength index.
  const [fromDirection, speed] = rest.slice(8, -1);
  // A rank can end in L (low core) or S (shallow).
  const strengthRank = Number.parseInt(rank, 10);
  if (!maxRotation || !areNumbers(measurements) || Number.isNaN(strengthRank)) return null;

  return {
    label: circulationId,
    offset: parseOffset(azimuth, range),
    attributes: {
      circulationId,
      stormId,
      strengthRank,
      lowLevelRotationalVelocityMps: parseSpeedMps(lowRotation),
      lowLevelDeltaVMps: parseSpeedMps(lowDeltaV),
      maxRotationalVelocityMps: parseSpeedMps(maxRotation),
      maxRotationHeightM: parseLength(maxRotationHeight).valueM,
      baseHeight: parseLength(base),
      depth: parseLength(depth),
      motion: parseMotion(fromDirection, speed),
    },
  };
}

/** `  TVS    M0   268/ 12    79   126   126/ 0.8   >19.1  < 0.8/>19.8   179/ 6.2` */
export function parseTvsRow(line: string) {
  if (!TVS_ROW.test(line)) return null;
  const [, stormId = '', azimuth, range, ...measurements] = splitColumns(line);
  const [meanDeltaV, lowDeltaV, maxDeltaV, maxDeltaVHeight, depth, base, top] = measurements;
  if (!top || !areNumbers(measurements)) return null;

  return {
    label: stormId,
    offset: parseOffset(azimuth, range),
    attributes: {
      stormId,
      lowLevelDeltaVMps: parseSpeedMps(lowDeltaV),
      meanDeltaVMps: parseSpeedMps(meanDeltaV),
      maxDeltaVMps: parseSpeedMps(maxDeltaV),
      maxDeltaVHeightM: parseLength(maxDeltaVHeight).valueM,
      baseHeight: parseLength(base),
      topHeight: parseLength(top),
      depth: parseLength(depth),
    },
  };
}

/** `  O3     344/205   261/ 36     347/204   NO DATA   NO DATA   NO DATA    1.9/ 1.6` */
export function parseStormRow(line: string) {
  if (!STORM_ROW.test(line)) return null;
  const [stormId = '', azimuth, range, fromDirection, speed] = splitColumns(line);
  return {
    label: stormId,
    offset: parseOffset(azimuth, range),
    attributes: { motion: parseMotion(fromDirection, speed) },
  };
}

export function parseMeanCellMotion(lines: string[]): StormMotion | null {
  const match = MEAN_MOTION.exec(lines.join('\n'));
  return match && parseMotion(match[2], match[1]);
}

export function parseForecastIntervalMs(lines: string[]): number | null {
  const match = FORECAST_INTERVAL.exec(lines.join('\n'));
  return match && Number(match[1]) * MS_PER_MINUTE;
}
