import { expect, it } from 'vitest';

import { roundRangeOutward } from './value-range';

it.each([
  [-72.5, 40.5, { min: -80, max: 50 }],
  [0.208, 1.052, { min: 0.2, max: 1.1 }],
  [3, 3, { min: 3, max: 4 }],
])('rounds %d to %d outward', (min, max, expectedRange) => {
  expect(roundRangeOutward({ min, max })).toEqual(expectedRange);
});
