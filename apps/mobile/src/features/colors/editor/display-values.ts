import { getColorTableRange, type ColorTable, type ValueRange } from '@tornado/model/color-table';

const SIGNIFICANT_DIGIT_COUNT = 6;
const MIN_STEPS_PER_RANGE = 100;

/** A table's value times `factor` is the number that the user reads. */
export interface DisplayUnit {
  symbol: string;
  factor: number;
}

/** Drops the rounding error of a unit conversion. */
export function formatDisplayValue(value: number, { factor }: DisplayUnit): string {
  const displayValue = Number((value * factor).toFixed(SIGNIFICANT_DIGIT_COUNT));
  return String(Number(displayValue.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

export function formatValueWithUnit(value: number, unit: DisplayUnit): string {
  return `${formatDisplayValue(value, unit)} ${unit.symbol}`.trim();
}

/** Accepts the decimal comma and the minus sign that some keypads type. */
export function parseDisplayValue(
  text: string,
  { factor }: DisplayUnit,
): { value: number } | { error: string } {
  const normalizedText = text.trim().replace(/^[−–]/, '-');
  // 1,000 is one in some countries and a thousand in others.
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(normalizedText)) return { error: 'Use a point or no comma' };
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(normalizedText)) return { error: 'Enter a number' };
  const value = Number(normalizedText.replace(',', '.')) / factor;
  return Number.isFinite(value) ? { value } : { error: 'That number is too large' };
}

/** The table's range, widened if all of its stops have one value. */
export function getEditingRange(table: ColorTable): ValueRange {
  const { min, max } = getColorTableRange(table);
  return { min, max: max > min ? max : min + 1 };
}

/** The distance by which a stop moves: 1 or 5 times a power of ten in the user's unit. */
export function getValueStep({ min, max }: ValueRange, { factor }: DisplayUnit): number {
  const maxStep = ((max - min) * factor) / MIN_STEPS_PER_RANGE;
  const magnitude = 10 ** Math.floor(Math.log10(maxStep));
  return (maxStep >= 5 * magnitude ? 5 * magnitude : magnitude) / factor;
}

export function snapValue(value: number, step: number): number {
  return Math.round(value / step) * step;
}
