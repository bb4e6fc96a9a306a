import { expect, it } from 'vitest';

import { getLegendTicks } from './legend-ticks';

it.each([
  [10, 75, [20, 30, 40, 50, 60, 70]],
  [-100, 100, [-60, -30, 0, 30, 60]],
  [-51.4, 51.4, [-30, -15, 0, 15, 30]],
  [-4, 8, [-2, 0, 2, 4, 6]],
  [5, 5, []],
])('labels a legend from %d to %d at %j', (min, max, expectedValues) => {
  expect(getLegendTicks(min, max).map(({ value }) => value)).toEqual(expectedValues);
});
