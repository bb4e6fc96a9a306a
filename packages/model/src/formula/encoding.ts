// A formula's values have no natural range, and its rare extremes are often what it looks for. So
// the byte codes span the range that the user coloured, and the data has no say in the resolution.
import type { ValueRange } from '../color-table.ts';
import { MAX_VALUE_CODE } from '../patch.ts';
import { MIN_VALUE_CODE, type GateEncoding } from '../volume.ts';

/** These two codes say only that the value is beyond the others. */
export const CODE_BELOW_RANGE = MIN_VALUE_CODE;
export const CODE_ABOVE_RANGE = MAX_VALUE_CODE;

const STEP_COUNT = CODE_ABOVE_RANGE - CODE_BELOW_RANGE - 2;
const STEP_FACTORS = [1, 2, 5, 10];
const MIN_STEP = 1e-9;

/** `min` and `max` are the extremes that have a code of their own. */
interface FormulaEncoding extends GateEncoding, ValueRange {
  /** Enough to print every step exactly. */
  fractionDigits: number;
}

/** The finest steps of 1, 2 or 5 times a power of ten that cover `range`, centred on it. */
export function getFormulaEncoding({ min, max }: ValueRange): FormulaEncoding {
  // One step is spare, because the first is rounded to a multiple of the step.
  const minStep = Math.max((max - min || 1) / (STEP_COUNT - 1), MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_FACTORS.find((factor) => factor * magnitude >= minStep)!;
  const firstStepIndex = Math.round((min + max) / 2 / step - STEP_COUNT / 2);
  const scale = 1 / step;
  return {
    scale,
    offset: CODE_BELOW_RANGE + 1 - firstStepIndex,
    min: firstStepIndex / scale,
    max: (firstStepIndex + STEP_COUNT) / scale,
    fractionDigits: Math.max(0, -Number(step.toExponential(0).split('e')[1])),
  };
}
