import { expect, test } from 'vitest';

import { createUnitFormat } from '../settings/unit-format';
import { formatScale } from './scale-text';

test.each([
  [0.44, 'metric', '1 cm = 1 km'],
  [0.44, 'imperial', '1 in = 1.6 mi'],
  [10, 'metric', '1 cm = 44 m'],
  [10, 'imperial', '1 in = 367 ft'],
])('88 km on a disc of radius %d m reads in %s units as %s', (radiusM, unitSystem, expected) => {
  expect(formatScale(88_000, radiusM, createUnitFormat(unitSystem))).toBe(expected);
});
