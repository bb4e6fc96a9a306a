import { expect, test } from 'vitest';

import { parseDisplayValue } from './display-values';

const UNIT = { symbol: 'dBZ', factor: 1 };

test('refuses a number that overflows', () => {
  expect(parseDisplayValue('9'.repeat(400), UNIT)).toEqual({ error: 'That number is too large' });
});

test('does not backtrack through a long run of digits', () => {
  expect(parseDisplayValue(`${'9'.repeat(1e6)}!`, UNIT)).toEqual({ error: 'Enter a number' });
});
