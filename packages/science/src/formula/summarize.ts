import type { FormulaSummary } from '@tornado/model/formula-api';
import type { ValueRange } from '@tornado/model/color-table';
import type { Formula } from '@tornado/model/formula/syntax';

import { createRowEvaluator } from './evaluate-rows.ts';
import { matchInputs, type InputSweep } from './match-inputs.ts';

const TAIL_FRACTION = 0.02;
const MAX_SAMPLE_COUNT = 20_000;

/** The range of a formula's values on one cut, to which an editor can fit its colours. */
export function summarizeFormula(formula: Formula, inputSweeps: InputSweep[]): FormulaSummary {
  const grid = matchInputs(inputSweeps);
  const evaluateRow = createRowEvaluator(formula, grid);
  const valueBuffer = new Float64Array(grid.rows.length * grid.gateCount);
  let valueCount = 0;
  for (const row of grid.rows) {
    const rowValues = evaluateRow(row).values;
    valueBuffer.set(rowValues, valueCount);
    valueCount += rowValues.length;
  }
  const values = valueBuffer.subarray(0, valueCount);
  const full = findFiniteRange(values);
  return { ranges: full && { full, withoutOutliers: excludeOutliers(values, full) } };
}

function findFiniteRange(values: Float64Array): ValueRange | null {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    if (!Number.isFinite(value)) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

/** An even sample of the values strictly inside `range`, ascending. Overwrites `values`. */
function sampleInnerValues(values: Float64Array, { min, max }: ValueRange): Float64Array {
  let innerCount = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    if (value > min && value < max) values[innerCount++] = value;
  }
  const stride = Math.max(1, Math.ceil(innerCount / MAX_SAMPLE_COUNT));
  return new Float64Array(Math.ceil(innerCount / stride))
    .map((_, index) => values[index * stride]!)
    .sort();
}

/**
 * An extreme is replaced by the nearer of the 2nd and 98th percentiles when it lies farther from it
 * than they lie apart. Values equal to an extreme do not count toward the percentiles: a formula
 * such as max(0, REF − 55) is at its minimum nearly everywhere, and its other values are no outliers.
 */
function excludeOutliers(values: Float64Array, full: ValueRange): ValueRange {
  const samples = sampleInnerValues(values, full);
  const tailCount = Math.floor(samples.length * TAIL_FRACTION);
  if (tailCount === 0) return full;
  const low = samples[tailCount]!;
  const high = samples[samples.length - 1 - tailCount]!;
  if (low === high) return full;
  return {
    min: low - full.min > high - low ? low : full.min,
    max: full.max - high > high - low ? high : full.max,
  };
}
