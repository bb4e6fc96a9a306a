import { expect, test } from 'vitest';

import { cropPatch } from './crop.ts';

const GATE_COUNT = 100;
const WINDOW = { startAzimuthDeg: 345, azimuthSpanDeg: 30, minRangeM: 20_000, maxRangeM: 40_000 };

/** Rows of 1° and gates of 1 km, the first of them centred at 2.5 km. */
function createPatch() {
  const azimuths = { firstAzimuthDeg: 0, azimuthStepDeg: 1, azimuthCount: 360 };
  const gates = { firstGateM: 2500, gateSpacingM: 1000, gateCount: GATE_COUNT };
  return { ...azimuths, ...gates, codes: new Uint8Array(360 * GATE_COUNT) };
}

test('covers exactly the window', () => {
  expect(cropPatch(createPatch(), WINDOW)).toMatchObject({
    firstAzimuthDeg: 345,
    azimuthCount: 30,
    firstGateM: 20_500,
    gateCount: 20,
  });
});

test('keeps the position of a gate past north', () => {
  const patch = createPatch();
  patch.codes[5 * GATE_COUNT + 28] = 200; // 5°, 30.5 km
  const { codes, gateCount } = cropPatch(patch, WINDOW);
  expect(codes.indexOf(200)).toBe(20 * gateCount + 10);
});

test('starts at the first gate for a window that includes the radar', () => {
  expect(cropPatch(createPatch(), { ...WINDOW, minRangeM: 0 })).toMatchObject({
    firstGateM: 2500,
    gateCount: 38,
  });
});

test('returns the last gate for a window beyond the sweep', () => {
  const window = { ...WINDOW, minRangeM: 200_000, maxRangeM: 220_000 };
  expect(cropPatch(createPatch(), window)).toMatchObject({ firstGateM: 101_500, gateCount: 1 });
});
