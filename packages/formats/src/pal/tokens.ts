// What both syntaxes share. Each function throws a FormatError that says why its line is unreadable.
import { formatColor } from '@tornado/model/color-table';
import { FormatError } from '@tornado/model/problem';

import type { PalEntry } from './pal-file.ts';

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const DECIMAL_COMMA_PATTERN = /^[+-]?\d*,\d+$/;
/** These two keep every value finite after it is scaled. */
const MAX_MAGNITUDE = 1e15;
const MIN_SCALE = 1e-15;
const MAX_QUOTED_LENGTH = 24;
const MAX_CHANNEL = 255;

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export function isNumber(token: string): boolean {
  return NUMBER_PATTERN.test(token);
}

export function hasDecimalComma(token: string): boolean {
  return DECIMAL_COMMA_PATTERN.test(token);
}

export function parseNumber(token: string, min = -MAX_MAGNITUDE, max = MAX_MAGNITUDE): number {
  if (token === '') throw new FormatError('a number is missing');
  if (hasDecimalComma(token)) {
    throw new FormatError(`${quoteText(token)} has a comma; write decimals with a point`);
  }
  if (!isNumber(token)) throw new FormatError(`${quoteText(token)} isn’t a number`);
  const value = Number(token);
  if (value < min) throw new FormatError(`${quoteText(token)} is too small`);
  if (value > max) throw new FormatError(`${quoteText(token)} is above ${max}`);
  return value;
}

export function parseChannel(token: string): number {
  return Math.round(parseNumber(token, 0, MAX_CHANNEL));
}

/** Red, green, blue and an optional alpha. */
export function parseRgb(tokens: string[]): string {
  const [red, green, blue, alpha = MAX_CHANNEL, ...rest] = tokens.map(parseChannel);
  if (red === undefined || green === undefined || blue === undefined || rest.length > 0) {
    throw new FormatError(`a color needs 3 or 4 numbers, not ${tokens.length}`);
  }
  return formatColor([red, green, blue, alpha]);
}

/** `parseColor` reads `text` as a colour in the syntax of its line. */
export function parseSetting(
  key: string,
  text: string,
  parseColor: (text: string) => string,
): PalEntry {
  switch (key.toLowerCase()) {
    case 'product':
    case 'category':
      return { productCode: text.toUpperCase() };
    case 'units':
      return { units: text.toUpperCase() };
    case 'scale':
      return { scale: parseNumber(text, MIN_SCALE) };
    case 'offset':
      return { offset: parseNumber(text) };
    case 'rf':
      return { rangeFoldedColor: parseColor(text) };
    // The legend chooses its own labels, and gates without data are never painted.
    case 'step':
    case 'decimals':
    case 'nd':
      return {};
    default:
      throw new FormatError(`${quoteText(key)} isn’t a known setting`);
  }
}
