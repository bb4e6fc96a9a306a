// Edits of a colour table. Each returns a new, valid table.
import {
  countStopsUpTo,
  createClassStops,
  formatColor,
  getClassColor,
  getColorTableRange,
  isFlatStop,
  sampleColorTable,
  type ColorStop,
  type ColorTable,
  type ValueRange,
} from './color-table.ts';
import type { HydrometeorClass } from './hydrometeor.ts';

export const MIN_EDITED_STOP_COUNT = 2;

/** A table, and the index in it of the stop that was edited or that took its position. */
export interface StopSelection {
  table: ColorTable;
  index: number;
}

/** `stepped` cuts the blend into bands of equal width; `banded` has one flat band for each stop. */
export type BlendMode = 'blended' | 'stepped' | 'banded';

export function getBlendMode({ stops, bandStep }: ColorTable): BlendMode {
  if (bandStep) return 'stepped';
  return stops.length > 1 && stops.slice(0, -1).every(isFlatStop) ? 'banded' : 'blended';
}

/** `bandStep` is used only by the `stepped` mode. */
export function setBlendMode(table: ColorTable, mode: BlendMode, bandStep: number): ColorTable {
  const stops = table.stops.map((stop) => {
    if (mode === 'banded') return { ...stop, endColor: stop.color };
    return isFlatStop(stop) ? { value: stop.value, color: stop.color } : stop;
  });
  return { ...table, stops, bandStep: mode === 'stepped' ? bandStep : undefined };
}

/** Adds a stop in the colour that `value` already has, so that the picture does not change. */
export function addStop(table: ColorTable, value: number): StopSelection {
  const index = countStopsUpTo(table.stops, value);
  const color = formatColor(sampleColorTable({ ...table, bandStep: undefined }, value));
  const stops = [...table.stops];
  const lower = stops[index - 1];
  if (lower && !isFlatStop(lower)) stops[index - 1] = { value: lower.value, color: lower.color };
  stops.splice(index, 0, { value, color, endColor: lower?.endColor });
  return { table: { ...table, stops }, index };
}

/** The stop may pass its neighbours. */
export function moveStop(table: ColorTable, index: number, value: number): StopSelection {
  const movedStop = { ...table.stops[index]!, value };
  const { stops } = replaceStop(table, index, movedStop);
  stops.sort((first, second) => first.value - second.value);
  return { table: { ...table, stops }, index: stops.indexOf(movedStop) };
}

export function deleteStop(table: ColorTable, index: number): StopSelection {
  const stops = table.stops.filter((_, otherIndex) => otherIndex !== index);
  return { table: { ...table, stops }, index: Math.min(index, stops.length - 1) };
}

/** A flat band stays flat. */
export function setStopColor(table: ColorTable, index: number, color: string): ColorTable {
  const stop = table.stops[index]!;
  const endColor = isFlatStop(stop) ? color : stop.endColor;
  return replaceStop(table, index, { ...stop, color, endColor });
}

/** An undefined `endColor` blends the stop into the next one. */
export function setEndColor(table: ColorTable, index: number, endColor?: string): ColorTable {
  return replaceStop(table, index, { ...table.stops[index]!, endColor });
}

export function setClassColor(
  table: ColorTable,
  className: HydrometeorClass,
  color: string,
): ColorTable {
  const stops = createClassStops((name) =>
    name === className ? color : getClassColor(table, name),
  );
  return { ...table, stops };
}

/** Stretches the table so that its first and last stops lie at the ends of `range`. */
export function rescaleColorTable(table: ColorTable, range: ValueRange): ColorTable {
  const { min, max } = getColorTableRange(table);
  const gain = max > min ? (range.max - range.min) / (max - min) : 1;
  return {
    ...table,
    stops: table.stops.map((stop) => ({ ...stop, value: range.min + (stop.value - min) * gain })),
    bandStep: table.bandStep && table.bandStep * gain,
  };
}

function replaceStop(table: ColorTable, index: number, newStop: ColorStop): ColorTable {
  const stops = table.stops.map((stop, otherIndex) => (otherIndex === index ? newStop : stop));
  return { ...table, stops };
}
