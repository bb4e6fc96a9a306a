import { expect, it } from 'vitest';

import { matchRadials } from './match-radials.ts';

it('finds the nearest radial, also across north', () => {
  const indexes = matchRadials(Float32Array.of(0.1, 90.4), Float32Array.of(90, 90.5, 359.9, 0.5));
  expect([...indexes]).toEqual([2, 1]);
});

it('gives -1 when no radial is within a beam width', () => {
  expect([...matchRadials(Float32Array.of(10), Float32Array.of(11.1))]).toEqual([-1]);
});
