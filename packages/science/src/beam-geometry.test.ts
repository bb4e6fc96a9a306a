import { describe, expect, test } from 'vitest';

import { getBeamHeightM, getGroundRangeM, getSlantRangeM } from './beam-geometry.ts';

// Expected values are from Py-ART's antenna_to_cartesian.
describe.each([
  { slantRangeM: 100_000, elevationDeg: 0.5, groundRangeM: 99_981.3, heightM: 1461.13 },
  { slantRangeM: 230_000, elevationDeg: 0.5, groundRangeM: 229_880.78, heightM: 5119.28 },
  { slantRangeM: 40_000, elevationDeg: 19.5, groundRangeM: 37_646.24, heightM: 13_435.83 },
])('$slantRangeM m at $elevationDeg°', ({ slantRangeM, elevationDeg, groundRangeM, heightM }) => {
  test('beam height matches Py-ART', () => {
    expect(getBeamHeightM(slantRangeM, elevationDeg)).toBeCloseTo(heightM, 1);
  });

  test('ground range matches Py-ART', () => {
    expect(getGroundRangeM(slantRangeM, elevationDeg)).toBeCloseTo(groundRangeM, 1);
  });

  test('slant range inverts ground range', () => {
    expect(getSlantRangeM(groundRangeM, elevationDeg)).toBeCloseTo(slantRangeM, 1);
  });
});
