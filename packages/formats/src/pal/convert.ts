// From a file's own unit to a product's.
import type { ColorStop, ColorTable } from '@tornado/model/color-table';
import { setClassColor } from '@tornado/model/color-table-edits';
import { getColorTable, RANGE_FOLDED_COLOR } from '@tornado/model/color-tables';
import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { isVelocityProduct, type BuiltInProduct } from '@tornado/model/product';

import { CLASS_CODES, CLASS_NAMES } from './class-codes.ts';
import type { PalFile, PalProblem } from './pal-file.ts';
import { SPEED_SCALES } from './products.ts';
import { quoteText } from './tokens.ts';

/** A correlation table with a higher stop is in percent. */
const MAX_CORRELATION_FRACTION = 2;
const MAX_RELATIVE_ROUNDING_ERROR = 1e-10;

/** An edge at 20.00000000001 would miss the gates whose value is exactly 20. */
function removeRoundingError(value: number): number {
  const rounded = Number(value.toPrecision(6));
  return Math.abs(rounded - value) < MAX_RELATIVE_ROUNDING_ERROR * Math.abs(value)
    ? rounded
    : value;
}

function getScale({ scale, units = '', stops }: PalFile, product?: BuiltInProduct): number {
  const isPercent = product === 'CC' && stops.some(({ value }) => value > MAX_CORRELATION_FRACTION);
  return scale ?? SPEED_SCALES[units] ?? (isPercent ? 100 : 1);
}

/** One stop for each colour row, in the measured unit. Classes keep the file's codes. */
export function getMeasuredStops(file: PalFile, product?: BuiltInProduct): ColorStop[] {
  const scale = getScale(file, product);
  return file.stops.map((stop) => {
    const value = (stop.value - (file.offset ?? 0)) / scale;
    return { ...stop, value: removeRoundingError(value) };
  });
}

/** Most velocity tables are in knots, so m/s by default may be wrong by a factor of two. */
function findUnitProblems({ scale, units = '' }: PalFile, product: BuiltInProduct): PalProblem[] {
  const isSpeed = isVelocityProduct(product) || product === 'SW';
  if (!isSpeed || scale !== undefined || SPEED_SCALES[units]) return [];
  const cause = units ? `${quoteText(units)} isn’t a known speed unit` : 'This table names no unit';
  const message = `${cause}, so values are read as m/s. For knots, give it the line “Units: KTS”.`;
  return [{ code: 'unknown-speed-unit', message }];
}

/** `problems` includes the file's own. */
export function convertPal(
  file: PalFile,
  product: BuiltInProduct,
): { table: ColorTable; problems: PalProblem[] } {
  const stops = getMeasuredStops(file, product);
  const { rangeFoldedColor = RANGE_FOLDED_COLOR } = file;
  const problems = [...file.problems, ...findUnitProblems(file, product)];
  if (product !== 'HCA') {
    // Weak reflectivity is noise, but the lowest values of the other products can be the tornado.
    return { table: { stops, extendsBelow: product !== 'REF', rangeFoldedColor }, problems };
  }

  let table = { ...getColorTable('HCA', 'classic', 'dark'), rangeFoldedColor };
  const missingLabels: string[] = [];
  for (const className of CLASS_NAMES) {
    const stop = stops.findLast(({ value }) => value === CLASS_CODES[className]);
    if (stop) table = setClassColor(table, className, stop.color);
    else missingLabels.push(HYDROMETEOR_CLASSES[className].label.toLowerCase());
  }
  if (missingLabels.length === 0) return { table, problems };
  const message = `Classic colors fill in for what this table lacks: ${missingLabels.join(', ')}.`;
  return { table, problems: [...problems, { code: 'missing-classes', message }] };
}
