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
/** One of these, repeated after a stop, begins another table. */
const HEADER_KEYS = ['productCode', 'units'];
const COMMENT_START_PATTERN = /;|#|\/\//;
const BLOCK_DELIMITER_PATTERN = /^\s*ColorTable\b|[{}]/gi;
/** Zero-width characters and direction marks, which come with text copied from a web page. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g;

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

/** Skips and lists unreadable lines. Throws FormatError unless `text` is one table within the limits. */
export function parsePal(text: string): PalFile {
  checkPalSize(text.length);
  // TextEdit's default format. Its last row would read, as a table of one colour.
  if (text.startsWith('{\\rtf')) {
    throw new FormatError('This is a rich text (RTF) file. Save it as plain text.');
  }
  const lines = text.replaceAll(INVISIBLE_PATTERN, '').split(/\r\n|\r|\n/);
  if (lines.length > MAX_LINE_COUNT) {
    throw new FormatError(`This has ${lines.length} lines. The limit is ${MAX_LINE_COUNT}.`);
  }

  const { entries, problems } = parseLines(lines);
  const settings: PalSettings = {};
  const stops: ColorStop[] = [];
  const skippedRampNames = new Set<string>();
  for (const { lineNumber, stop, rampName = 'RAIN', ...lineSettings } of entries) {
    if (stops.length > 0 && HEADER_KEYS.some((key) => key in settings && key in lineSettings)) {
      throw new FormatError(`A second table starts on line ${lineNumber}. Import one at a time.`);
    }
    Object.assign(settings, lineSettings);
    if (rampName !== 'RAIN') skippedRampNames.add(rampName);
    else if (stop) stops.push(stop);
  }

  checkStopCount(stops.length, problems, text);
  if (skippedRampNames.size > 0) {
    const message = `Only the rain colors are used, not ${[...skippedRampNames].join(', ')}.`;
    problems.push({ code: 'skipped-ramps', message });
  }
  return { ...settings, stops: sortStops(stops), problems };
}

function parseLines(lines: string[]) {
  const entries: (PalEntry & { lineNumber: number })[] = [];
  const problems: PalProblem[] = [];
  for (const [index, line] of lines.entries()) {
    const lineNumber = index + 1;
    try {
      entries.push({ ...parseLine(line), lineNumber });
    } catch (error) {
      if (!(error instanceof FormatError)) throw error;
      const message = `Line ${lineNumber}: ${error.message}.`;
      problems.push({ code: 'unreadable-line', lineNumber, message });
    }
  }
  return { entries, problems };
}

function parseLine(line: string): PalEntry {
  const [code = ''] = line.split(COMMENT_START_PATTERN, 1);
  // Word processors and web pages replace the hyphen of a negative number.
  const content = code.replaceAll(BLOCK_DELIMITER_PATTERN, '').replaceAll(/[−–]/g, '-').trim();
  if (content.length > MAX_LINE_LENGTH) {
    throw new FormatError(`it’s longer than ${MAX_LINE_LENGTH} characters`);
  }
  // A spreadsheet pads its shorter rows with commas.
  const entry = content.replace(/[\s,]+$/, '');
  if (entry === '') return {};
  return isAssignment(entry) ? parseAssignment(entry) : parseRow(entry);
}

function checkStopCount(stopCount: number, problems: PalProblem[], text: string): void {
  if (stopCount > MAX_STOP_COUNT) {
    throw new FormatError(`This table has ${stopCount} colors. The limit is ${MAX_STOP_COUNT}.`);
  }
  if (stopCount > 0) return;
  const cause = text.includes('\0')
    ? 'This isn’t plain text; save it as UTF-8.'
    : (problems[0]?.message ?? 'A table has one on each line, like “Color: 50 255 0 0”.');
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
