import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_STOP_COUNT, type ColorStop } from '@tornado/model/color-table';
import { FormatError } from '@tornado/model/problem';

import { isAssignment, parseAssignment } from './block-syntax.ts';
import {
  MAX_PAL_BYTES,
  type PalEntry,
  type PalFile,
  type PalProblem,
  type PalSettings,
} from './pal-file.ts';
import { parseRow } from './row-syntax.ts';

const MAX_LINE_COUNT = 5000;
/** Not counting its comment. */
const MAX_LINE_LENGTH = 500;
const COMMENT_START_PATTERN = /;|#|\/\//;
const BLOCK_DELIMITER_PATTERN = /^\s*ColorTable\b|[{}]/gi;

/** Throws FormatError if a file of this size is over the limit. */
export function checkPalSize(byteCount: number): void {
  if (byteCount <= MAX_PAL_BYTES) return;
  throw new FormatError(
    `This is too large for a color table. The limit is ${MAX_PAL_BYTES / 1000} kB.`,
  );
}

/** Reads UTF-8, or the encoding that a byte order mark names. */
export function decodePal(bytes: Uint8Array): PalFile {
  checkPalSize(bytes.length);
  return parsePal(legacyHookDecode(bytes, 'utf-8'));
}

/** Skips and lists unreadable lines. Throws FormatError if no stop remains or a limit is exceeded. */
export function parsePal(text: string): PalFile {
  checkPalSize(text.length);
  const lines = text.split(/\r\n|\r|\n/);
  if (lines.length > MAX_LINE_COUNT) {
    throw new FormatError(`This has ${lines.length} lines. The limit is ${MAX_LINE_COUNT}.`);
  }

  const settings: PalSettings = {};
  const stops: ColorStop[] = [];
  const problems: PalProblem[] = [];
  const skippedRampNames = new Set<string>();
  for (const [index, line] of lines.entries()) {
    try {
      const { stop, rampName = 'RAIN', ...lineSettings } = parseLine(line);
      Object.assign(settings, lineSettings);
      if (rampName !== 'RAIN') skippedRampNames.add(rampName);
      else if (stop) stops.push(stop);
    } catch (error) {
      if (!(error instanceof FormatError)) throw error;
      const lineNumber = index + 1;
      const message = `Line ${lineNumber}: ${error.message}.`;
      problems.push({ code: 'unreadable-line', lineNumber, message });
    }
  }

  checkStopCount(stops.length, problems, text);
  if (skippedRampNames.size > 0) {
    const message = `Only the rain colors are used, not ${[...skippedRampNames].join(', ')}.`;
    problems.push({ code: 'skipped-ramps', message });
  }
  return { ...settings, stops: sortStops(stops), problems };
}

function parseLine(line: string): PalEntry {
  const [code = ''] = line.split(COMMENT_START_PATTERN, 1);
  // Word processors and web pages replace the hyphen of a negative number.
  const content = code.replaceAll(BLOCK_DELIMITER_PATTERN, '').replaceAll(/[−–]/g, '-').trim();
  if (content === '') return {};
  if (content.length > MAX_LINE_LENGTH) {
    throw new FormatError(`it’s longer than ${MAX_LINE_LENGTH} characters`);
  }
  return isAssignment(content) ? parseAssignment(content) : parseRow(content);
}

function checkStopCount(stopCount: number, problems: PalProblem[], text: string): void {
  if (stopCount > MAX_STOP_COUNT) {
    throw new FormatError(`This table has ${stopCount} colors. The limit is ${MAX_STOP_COUNT}.`);
  }
  if (stopCount > 0) return;
  const cause = text.includes('\0')
    ? 'This isn’t plain text; save it as UTF-8.'
    : (problems[0]?.message ?? 'A table has lines like “Color: 50 255 0 0”.');
  throw new FormatError(`No colors found. ${cause}`);
}

/** A falling file is reversed first, so that a repeated value keeps each colour on its own side. */
function sortStops(stops: ColorStop[]): ColorStop[] {
  const trend = stops.reduce(
    (sum, stop, index) => sum + Math.sign(stop.value - (stops[index - 1] ?? stop).value),
    0,
  );
  const risingStops = trend < 0 ? [...stops].reverse() : [...stops];
  return risingStops.sort((first, second) => first.value - second.value);
}
