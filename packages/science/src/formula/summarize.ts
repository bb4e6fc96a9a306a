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
  const values: number[] = [];
  const full = { min: Infinity, max: -Infinity };
  for (const row of grid.rows) {
    for (const value of evaluateRow(row).values) {
      if (!Number.isFinite(value)) continue;
      values.push(value);
      full.min = Math.min(full.min, value);
      full.max = Math.max(full.max, value);
    }
  }
  if (values.length === 0) return { ranges: null };
  return { ranges: { full, withoutOutliers: excludeOutliers(values, full) } };
}

/**
 * An extreme is replaced by the nearer of the 2nd and 98th percentiles when it lies farther from it
 * than they lie apart. Values equal to an extreme do not count toward the percentiles: a formula
 * such as max(0, REF − 55) is at its minimum nearly everywhere, and its other values are no outliers.
 */
function excludeOutliers(values: number[], full: ValueRange): ValueRange {
  const innerValues = values.filter((value) => value > full.min && value < full.max);
  if (innerValues.length * TAIL_FRACTION < 1) return full;

  const stride = Math.ceil(innerValues.length / MAX_SAMPLE_COUNT);
  const samples = Float64Array.from(innerValues.filter((_, index) => index % stride === 0)).sort();
  const tailCount = Math.floor(samples.length * TAIL_FRACTION);
  const low = samples[tailCount]!;
  const high = samples[samples.length - 1 - tailCount]!;
  if (low === high) return full;
  return {
    min: low - full.min > high - low ? low : full.min,
    max: full.max - high > high - low ? high : full.max,
  };
}
