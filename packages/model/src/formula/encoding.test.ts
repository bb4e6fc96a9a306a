import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { getFormulaEncoding } from './encoding.ts';

const ranges = fc
  .tuple(
    fc.integer({ min: -9999, max: 9999 }),
    fc.integer({ min: 1, max: 9999 }),
    fc.integer({ min: -6, max: 6 }),
  )
  .map(([min, width, exponent]) => ({
    min: min * 10 ** exponent,
    max: (min + width) * 10 ** exponent,
  }));

it('encodes 0 to 100 in steps of 0.5', () => {
  expect(getFormulaEncoding({ min: 0, max: 100 })).toMatchObject({ scale: 2, fractionDigits: 1 });
});

it('gives both ends of any range a code that is not an overflow code', () => {
  fc.assert(
    fc.property(ranges, (range) => {
      const { scale, offset } = getFormulaEncoding(range);
      expect(Math.round(range.min * scale + offset)).toBeGreaterThanOrEqual(3);
      expect(Math.round(range.max * scale + offset)).toBeLessThanOrEqual(253);
    }),
  );
});

it('divides any range into at least 99 steps', () => {
  fc.assert(
    fc.property(ranges, (range) => {
      expect((range.max - range.min) * getFormulaEncoding(range).scale).toBeGreaterThanOrEqual(99);
    }),
  );
});

it('encodes the range of a table with one stop', () => {
  const { min, max } = getFormulaEncoding({ min: 5, max: 5 });
  expect([min < 5, max > 5]).toEqual([true, true]);
});
