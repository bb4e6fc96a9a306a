import { expect, test } from 'vitest';

import { samplePatch } from './sample-patch.ts';

/** Two rows on either side of north, with gates centred at 10, 11 and 12 km. */
const PATCH = {
  sweepTimeMs: 0,
  elevationDeg: 0,
  firstAzimuthDeg: 359,
  azimuthStepDeg: 1,
  azimuthCount: 2,
  firstGateM: 10_000,
  gateSpacingM: 1000,
  gateCount: 3,
  scale: 2,
  offset: 66,
  codes: Uint8Array.of(0, 1, 255, 86, 106, 126),
};

test.each([
  [359.5, 10_000, 'belowThreshold'],
  [359.5, 11_000, 'rangeFolded'],
  [359.5, 12_000, 'notScanned'],
  [0.1, 10_400, { value: 10, azimuthDeg: 0.5 }],
  [0.1, 10_600, { value: 20, azimuthDeg: 0.5 }],
  [0.1, 9400, 'notScanned'],
  [0.1, 12_600, 'notScanned'],
  [1.1, 11_000, 'notScanned'],
])('reads %d° at %d m as %j', (azimuthDeg, groundRangeM, expected) => {
  expect(samplePatch(PATCH, azimuthDeg, groundRangeM)).toEqual(expected);
});

test('converts ground range to slant range', () => {
  expect(samplePatch({ ...PATCH, elevationDeg: 60 }, 0.5, 6000).value).toBe(30);
});
