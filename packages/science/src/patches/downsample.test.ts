import { expect, test } from 'vitest';

import { downsamplePatch } from './downsample.ts';

/** Merges blocks of 2 rows by 2 gates. Code 100 is zero, and one code is one unit. */
function downsampleRows(rows, method) {
  const patch = {
    azimuthStepDeg: 0.5,
    azimuthCount: rows.length,
    firstGateM: 2125,
    gateSpacingM: 250,
    gateCount: rows[0].length,
    scale: 1,
    offset: 100,
    codes: Uint8Array.from(rows.flat()),
  };
  const downsampled = downsamplePatch(patch, { azimuthStepDeg: 1, gateSpacingM: 500 }, method);
  return { ...downsampled, codes: [...downsampled.codes] };
}

function downsampleVelocities(velocitiesMps) {
  const rows = velocitiesMps.map((velocityMps) => [100 + velocityMps]);
  return downsampleRows(rows, 'maximum-magnitude').codes.map((code) => code - 100);
}

test('centres each merged gate on the gates that it replaces', () => {
  expect(downsampleRows([[2, 2, 2]], 'maximum')).toMatchObject({
    firstGateM: 2250,
    gateSpacingM: 500,
    gateCount: 2,
  });
});

test('keeps a core of a single gate', () => {
  expect(downsampleRows([[110, 170, 0, 120]], 'maximum').codes).toEqual([170, 120]);
});

test('averages only the gates that hold a value', () => {
  const rows = [[110, 120, 0, 120, 1, 120], Array(6).fill(255)];
  expect(downsampleRows(rows, 'mean').codes).toEqual([115, 120, 120]);
});

test('keeps below threshold, range folded and not scanned distinct', () => {
  const unscannedRow = Array(4).fill(255);
  const rows = [[0, 0, 1, 0], unscannedRow, unscannedRow, unscannedRow];
  expect(downsampleRows(rows, 'maximum').codes).toEqual([0, 1, 255, 255]);
});

test('keeps the fastest velocity of either sign', () => {
  expect(downsampleVelocities([-5, -30, 35, 5])).toEqual([-30, 35]);
});

test('keeps both sides of a couplet inside one cell, in their order', () => {
  expect(downsampleVelocities([2, 2, -30, 35, 2, 2])).toEqual([-30, 35, 2]);
  expect(downsampleVelocities([2, 2, -35, 30, 2, 2])).toEqual([2, -35, 30]);
});

test('keeps both sides of a couplet across north', () => {
  expect(downsampleVelocities([-30, 35, 2, 2, 2, 2])).toEqual([35, 2, -30]);
});

test('does not overwrite a stronger neighbour with the weaker side of a couplet', () => {
  expect(downsampleVelocities([2, -40, -30, 35, 2, 2])).toEqual([-40, 35, 2]);
});
