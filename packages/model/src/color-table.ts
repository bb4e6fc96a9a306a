import { z } from 'zod';

import { clamp } from './clamp.ts';
import { HYDROMETEOR_CLASSES, type HydrometeorClass } from './hydrometeor.ts';

export const MAX_STOP_COUNT = 1024;

const colorSchema = z.string().regex(/^#[0-9A-F]{8}$/i, 'Expected a colour as #RRGGBBAA');

const colorStopSchema = z.object({
  value: z.number(),
  color: colorSchema,
  /** The colour just below the next stop; defaults to that stop's. Equal to `color` for a flat band. */
  endColor: colorSchema.optional(),
});
export type ColorStop = z.infer<typeof colorStopSchema>;

/** Maps values in a product's unit (see product.ts) to colours. */
export const colorTableSchema = z.object({
  /** Ascending by value. A repeated value makes a hard edge. The last colour extends upward. */
  stops: z
    .array(colorStopSchema)
    .min(1)
    .max(MAX_STOP_COUNT)
    .refine(isAscending, 'Stops must be in ascending order of value'),
  /** Quantises values to bands of this width, each in the colour of its midpoint. */
  bandStep: z.number().positive().optional(),
  /** Whether values below the first stop take its colour. Otherwise they are not drawn. */
  extendsBelow: z.boolean(),
  rangeFoldedColor: colorSchema,
});
export type ColorTable = z.infer<typeof colorTableSchema>;

/** Channels from 0 to 255, not premultiplied. */
export type Rgba = [red: number, green: number, blue: number, alpha: number];

export interface ValueRange {
  min: number;
  max: number;
}

export function isFlatStop({ color, endColor }: ColorStop): boolean {
  return endColor === color;
}

function isAscending(stops: { value: number }[]): boolean {
  return stops.every((stop, index) => stop.value >= (stops[index - 1]?.value ?? -Infinity));
}

export function parseColor(color: string): Rgba {
  const packed = Number.parseInt(color.slice(1), 16);
  return [packed >>> 24, (packed >>> 16) & 0xff, (packed >>> 8) & 0xff, packed & 0xff];
}

export function formatColor(rgba: Rgba): string {
  return `#${rgba.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

function mixColors(from: Rgba, to: Rgba, fraction: number): Rgba {
  const mixChannel = (index: 0 | 1 | 2 | 3) =>
    Math.round(from[index] + (to[index] - from[index]) * fraction);
  return [mixChannel(0), mixChannel(1), mixChannel(2), mixChannel(3)];
}

export function getColorTableRange({ stops }: ColorTable): ValueRange {
  const values = stops.map((stop) => stop.value);
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** A binary search, because every edit samples the table for each of a palette's entries. */
export function countStopsUpTo(stops: ColorStop[], value: number): number {
  let low = 0;
  let high = stops.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (stops[middle]!.value <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function sampleColorTable(table: ColorTable, value: number): Rgba {
  const { stops, bandStep } = table;
  const firstStop = stops[0];
  if (!firstStop || (value < firstStop.value && !table.extendsBelow)) return [0, 0, 0, 0];

  const bandValue = bandStep ? (Math.floor(value / bandStep) + 0.5) * bandStep : value;
  const sampledValue = Math.max(bandValue, firstStop.value);
  const index = countStopsUpTo(stops, sampledValue) - 1;
  const lower = stops[index] ?? firstStop;
  const upper = stops[index + 1];
  if (!upper) return parseColor(lower.color);

  const fraction = (sampledValue - lower.value) / (upper.value - lower.value);
  return mixColors(parseColor(lower.color), parseColor(lower.endColor ?? upper.color), fraction);
}

/** One flat band around the value of each class. */
export function createClassStops(getColor: (className: HydrometeorClass) => string): ColorStop[] {
  return Object.entries(HYDROMETEOR_CLASSES).flatMap(([className, { value }]) => {
    const color = getColor(className as HydrometeorClass);
    return [
      { value: value - 0.5, color },
      { value: value + 0.5, color },
    ];
  });
}

export function getClassColor(table: ColorTable, className: HydrometeorClass): string {
  return formatColor(sampleColorTable(table, HYDROMETEOR_CLASSES[className].value));
}

/** Stops that give every value the table's colour without a `bandStep`. */
export function expandBands(table: ColorTable): ColorStop[] {
  const { stops, bandStep, extendsBelow } = table;
  if (!bandStep) return stops;
  const { min, max } = getColorTableRange(table);
  // A band beyond an end has the colour that extends from there.
  const firstBand = Math.floor(min / bandStep) - (extendsBelow ? 1 : 0);
  const bandCount = Math.ceil(max / bandStep) - firstBand + 1;
  if (bandCount > MAX_STOP_COUNT) return stops;
  return Array.from({ length: bandCount }, (_, index) => {
    const startValue = (firstBand + index) * bandStep;
    const lowestValue = extendsBelow ? startValue : min;
    const color = formatColor(
      sampleColorTable(table, Math.max(lowestValue, startValue + bandStep / 2)),
    );
    return { value: Math.max(lowestValue, startValue), color, endColor: color };
  });
}

/** The table over its range as a linear gradient; a hard edge is two stops at one position. */
export function getGradientStops(table: ColorTable): { position: number; color: string }[] {
  const { min, max } = getColorTableRange(table);
  // A native gradient needs two positions.
  if (max === min)
    return [0, 1].map((position) => ({ position, color: table.stops.at(-1)!.color }));
  const stops = expandBands(table);
  const getPosition = (value: number) => clamp((value - min) / (max - min), 0, 1);
  return stops.flatMap(({ value, color, endColor }, index) => {
    const start = { position: getPosition(value), color };
    const nextStop = stops[index + 1];
    // After a band with its own end colour, the last stop would have no width.
    if (!nextStop) return stops[index - 1]?.endColor ? [] : [start];
    return endColor ? [start, { position: getPosition(nextStop.value), color: endColor }] : [start];
  });
}
