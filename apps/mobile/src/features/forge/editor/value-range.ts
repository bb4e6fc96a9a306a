import type { ValueRange } from '@tornado/model/color-table';

/** A narrower range is only rounding error, as in REF ÷ 3 × 3 − REF. */
const MIN_WIDTH = 1e-7;
const MIN_STEP_COUNT = 5;

/** Widens `range` to multiples of a power of ten. A single value gets a width of 1. */
export function roundRangeOutward({ min, max }: ValueRange): ValueRange {
  const width = max - min > MIN_WIDTH ? max - min : 1;
  const step = 10 ** Math.floor(Math.log10(width / MIN_STEP_COUNT));
  // Removes the binary error of a product such as 3 × 0.05.
  const getMultiple = (count: number) => Number((count * step).toPrecision(15));
  return {
    min: getMultiple(Math.floor(min / step)),
    max: getMultiple(Math.ceil((min + width) / step)),
  };
}
