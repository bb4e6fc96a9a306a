import { expect, test } from 'vitest';

import { groupFlashesByAge } from './flash-overlay';

test('flashes are grouped in two-minute steps, without those after the frame or too old', () => {
  const flashes = [-1, 0, 119, 120, 599, 600].map((age) => ({ age, timeMs: 1e6 - age * 1000 }));
  const groups = groupFlashesByAge([{ flashes }], 1e6);
  expect(groups.map((group) => group.map(({ age }) => age))).toEqual([
    [0, 119],
    [120],
    [],
    [],
    [599],
  ]);
});
