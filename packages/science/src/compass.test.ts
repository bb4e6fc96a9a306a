import { expect, test } from 'vitest';

import { formatHeading } from './compass.ts';

test.each([
  [60, 'toward 060° (ENE)'],
  [240, 'toward 240° (WSW)'],
  [5, 'toward 005° (N)'],
  [359.7, 'toward 000° (N)'],
])('formats a heading of %d°', (headingDeg, expected) => {
  expect(formatHeading(headingDeg)).toBe(expected);
});
