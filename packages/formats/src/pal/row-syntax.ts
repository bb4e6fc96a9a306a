// `Key: arguments` lines, and their comma form `Key,arguments`.
import { FormatError } from '@tornado/model/problem';

import type { PalEntry } from './pal-file.ts';
import {
  hasDecimalComma,
  isNumber,
  parseNumber,
  parseRgb,
  parseSetting,
  quoteText,
} from './tokens.ts';

const ROW_PATTERN = /^([a-z]+4?)\b\s*([:,]?)\s*(.*)$/i;
const STOP_KEY_PATTERN = /^(solid)?color4?$/i;
const RAMP_NAME_PATTERN = /^(RAIN|SNOW|SLEET|FRZR)$/i;

export function parseRow(line: string): PalEntry {
  const [, key = '', separator, text = ''] = ROW_PATTERN.exec(line) ?? [];
  if (STOP_KEY_PATTERN.test(key)) return parseStop(key, text, separator === ',');
  // Without a separator, a title such as "Product of NWS Norman" would read as a setting.
  if (!separator) throw new FormatError(`${quoteText(line)} isn’t a color or a setting`);
  return parseSetting(key, text, (colorText) => parseRgb(splitArguments(colorText)));
}

function parseStop(key: string, text: string, isCommaForm: boolean): PalEntry {
  const tokens = splitArguments(text);
  const hasRampName = RAMP_NAME_PATTERN.test(tokens.at(-1) ?? '');
  const rampName = hasRampName ? tokens.pop()?.toUpperCase() : undefined;
  // A row in the comma form may end with a category label.
  const numberCount = isCommaForm ? tokens.findLastIndex(isNumber) + 1 : tokens.length;
  const [valueToken = '', ...channels] = tokens.slice(0, numberCount);

  const value = parseNumber(valueToken);
  const { color, endColor } = parseColors(channels, key.endsWith('4'));
  const isSolid = key.toLowerCase().startsWith('solid');
  return { stop: { value, color, endColor: isSolid ? color : endColor }, rampName };
}

/** "17,5" stays one token, so that it is reported instead of shifting every channel. */
function splitArguments(text: string): string[] {
  return text
    .split(/\s+/)
    .flatMap((word) => (hasDecimalComma(word) ? word : word.split(',')))
    .filter((token) => token !== '');
}

function parseColors(channels: string[], hasAlpha: boolean): { color: string; endColor?: string } {
  const validCounts = hasAlpha ? [3, 4, 8] : [3, 4, 6, 8];
  const count = channels.length;
  if (!validCounts.includes(count)) {
    const expectedCounts = hasAlpha ? '4 or 8' : '3 or 6';
    throw new FormatError(`expected ${expectedCounts} numbers after the value, not ${count}`);
  }
  if (count <= 4) return { color: parseRgb(channels) };
  return {
    color: parseRgb(channels.slice(0, count / 2)),
    endColor: parseRgb(channels.slice(count / 2)),
  };
}
