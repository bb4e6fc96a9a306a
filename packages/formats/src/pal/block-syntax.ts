// The `Name = value` lines in the `ColorTable { }` block of GR2Analyst 3.
import type { ColorStop } from '@tornado/model/color-table';
import { FormatError } from '@tornado/model/problem';
import { Hsluv } from 'hsluv';

import type { PalEntry } from './pal-file.ts';
import { parseChannel, parseNumber, parseRgb, parseSetting, quoteText } from './tokens.ts';

const ASSIGNMENT_PATTERN = /^([a-z]+)\s*(?:\[([^\]]*)\]\s*)?=(.*)$/i;
const CALL_PATTERN = /^([a-z]+)\s*\((.*)\)$/i;

export function isAssignment(line: string): boolean {
  return ASSIGNMENT_PATTERN.test(line);
}

export function parseAssignment(line: string): PalEntry {
  const [, key = '', index, text = ''] = ASSIGNMENT_PATTERN.exec(line) ?? [];
  if (key.toLowerCase() !== 'color') {
    return parseSetting(key, text.replaceAll(/["“”]/g, '').trim(), parseColorCall);
  }
  return { stop: { value: parseNumber(index?.trim() ?? ''), ...parseBand(text) } };
}

function parseCall(text: string): { name: string; argumentText: string } {
  const [, name, argumentText = ''] = CALL_PATTERN.exec(text.trim()) ?? [];
  if (!name) throw new FormatError(`${quoteText(text.trim())} isn’t a color`);
  return { name: name.toLowerCase(), argumentText };
}

function parseBand(text: string): Omit<ColorStop, 'value'> {
  const { name, argumentText } = parseCall(text);
  if (name === 'solid') {
    const color = parseColorCall(argumentText);
    return { color, endColor: color };
  }
  if (name !== 'gradient') return { color: parseColorCall(text) };

  const [, first, second] = /^([^)]*\))\s*,(.*)$/.exec(argumentText) ?? [];
  if (!first || !second) throw new FormatError('a gradient needs two colors');
  return { color: parseColorCall(first), endColor: parseColorCall(second) };
}

function parseColorCall(text: string): string {
  const { name, argumentText } = parseCall(text);
  const tokens = argumentText.split(',').map((token) => token.trim());
  if (name === 'rgb') return parseRgb(tokens);
  if (name === 'hsluv') return parseHsluv(tokens);
  throw new FormatError(`${quoteText(name)} colors aren’t supported; use rgb or hsluv`);
}

function parseHsluv(tokens: string[]): string {
  const [hue = '', saturation = '', lightness = '', alpha = '255', ...rest] = tokens;
  if (rest.length > 0) throw new FormatError(`a color needs 3 or 4 numbers, not ${tokens.length}`);
  const converter = new Hsluv();
  converter.hsluv_h = parseNumber(hue, 0, 360);
  converter.hsluv_s = parseNumber(saturation, 0, 100);
  converter.hsluv_l = parseNumber(lightness, 0, 100);
  converter.hsluvToHex();
  return `${converter.hex}${parseChannel(alpha).toString(16).padStart(2, '0')}`.toUpperCase();
}
