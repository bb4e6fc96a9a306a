import {
  expandBands,
  getClassColor,
  getColorTableRange,
  isFlatStop,
  parseColor,
  type ColorStop,
  type ColorTable,
} from '@tornado/model/color-table';
import type { BuiltInProduct } from '@tornado/model/product';
import { MPS_PER_KNOT } from '@tornado/model/units';

import { CLASS_CODES, CLASS_NAMES } from './class-codes.ts';
import { PRODUCT_CODES } from './products.ts';

/** Enough for a value to survive the conversion to knots and back. */
const SIGNIFICANT_DIGIT_COUNT = 12;
const MIN_LEGEND_INTERVAL_COUNT = 3;
const KNOTS = { units: 'KTS', scale: 1 / MPS_PER_KNOT };
/** The units in which these files are usually traded. */
const FILE_UNITS: Record<Exclude<BuiltInProduct, 'HCA'>, { units: string; scale: number }> = {
  REF: { units: 'DBZ', scale: 1 },
  VEL: KNOTS,
  SRV: KNOTS,
  SW: KNOTS,
  ZDR: { units: 'DB', scale: 1 },
  CC: { units: '%', scale: 100 },
  KDP: { units: 'DEG/KM', scale: 1 },
};

/** Writes the `Key: arguments` syntax, which every version of GRLevelX and its relatives read. */
export function writePal(table: ColorTable, product: BuiltInProduct, name: string): string {
  const lines = [
    `; ${name.replaceAll(/\s+/g, ' ')}`,
    `Product: ${PRODUCT_CODES[product][0]}`,
    ...(product === 'HCA' ? formatClassRows(table) : formatScaleRows(table, FILE_UNITS[product])),
    `RF: ${formatChannels([table.rangeFoldedColor])}`,
  ];
  return lines.map((line) => `${line}\r\n`).join('');
}

function formatScaleRows(table: ColorTable, { units, scale }: typeof KNOTS): string[] {
  const { min, max } = getColorTableRange(table);
  const span = (max - min) * scale || 1;
  const labelStep = 10 ** Math.floor(Math.log10(span / MIN_LEGEND_INTERVAL_COUNT));
  return [
    `Units: ${units}`,
    `Scale: ${formatNumber(scale)}`,
    `Step: ${formatNumber(labelStep)}`,
    ...expandBands(table).map((stop) => formatStop({ ...stop, value: stop.value * scale })),
  ];
}

function formatClassRows(table: ColorTable): string[] {
  return CLASS_NAMES.map((className) => {
    const color = getClassColor(table, className);
    return formatStop({ value: CLASS_CODES[className], color, endColor: color });
  });
}

function formatStop(stop: ColorStop): string {
  const { value, color, endColor } = stop;
  const colors = endColor && !isFlatStop(stop) ? [color, endColor] : [color];
  const key = `${isFlatStop(stop) ? 'Solid' : ''}Color${hasTransparency(colors) ? '4' : ''}`;
  return `${key}: ${formatNumber(value)} ${formatChannels(colors)}`;
}

function hasTransparency(colors: string[]): boolean {
  return colors.some((color) => parseColor(color)[3] < 255);
}

function formatChannels(colors: string[]): string {
  const channelCount = hasTransparency(colors) ? 4 : 3;
  return colors.flatMap((color) => parseColor(color).slice(0, channelCount)).join(' ');
}

function formatNumber(value: number): string {
  return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}
