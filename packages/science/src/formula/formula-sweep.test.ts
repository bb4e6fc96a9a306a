import { parseFormula } from '@tornado/model/formula/parse';
import { expect, it } from 'vitest';

import { createFullPatch } from '../patches/full-patch.ts';
import { samplePatch } from '../patches/sample-patch.ts';
import { createFormulaSweep } from './formula-sweep.ts';
import { summarizeFormula } from './summarize.ts';

const FLAG_CODES = { belowThreshold: 0, rangeFolded: 1 };

/** `getValue(azimuthDeg, rangeM)` returns a whole number from −100 up, or the name of a flag. */
function createInput(product, getValue, options = {}) {
  const { firstAzimuthDeg = 0.5, azimuthSpacingDeg = 1, startTimeMs = 0 } = options;
  const { firstGateM = 125, gateSpacingM = 250, gateCount = 40 } = options;
  const { radialCount = 360 / azimuthSpacingDeg } = options;
  const azimuthsDeg = Float32Array.from(
    { length: radialCount },
    (_, index) => (firstAzimuthDeg + index * azimuthSpacingDeg) % 360,
  );
  const codes = Uint16Array.from({ length: radialCount * gateCount }, (_, index) => {
    const rangeM = firstGateM + (index % gateCount) * gateSpacingM;
    const value = getValue(azimuthsDeg[Math.floor(index / gateCount)], rangeM);
    return FLAG_CODES[value] ?? value + 102;
  });
  const moments = {
    [product]: { firstGateM, gateSpacingM, gateCount, scale: 1, offset: 102, codes },
  };
  return {
    product,
    sweep: { elevationDeg: 0, startTimeMs, azimuthSpacingDeg, azimuthsDeg, moments },
  };
}

function createPatch(expression, inputs, range = { min: 0, max: 200 }) {
  return createFullPatch(createFormulaSweep(parseFormula(expression), inputs, range), 'FORMULA');
}

const getSectorIndex = (azimuthDeg) => Math.floor(azimuthDeg / 4);

it('matches sweeps that start at different azimuths and have different radial widths', () => {
  const patch = createPatch('REF + VEL', [
    createInput('REF', getSectorIndex, { firstAzimuthDeg: 100.5 }),
    createInput('VEL', getSectorIndex, { firstAzimuthDeg: 250.25, azimuthSpacingDeg: 0.5 }),
  ]);
  const values = [0.1, 99.9, 100.1, 359.9].map(
    (azimuthDeg) => samplePatch(patch, azimuthDeg, 5000).value,
  );
  expect(values).toEqual([0, 48, 50, 178]);
});

it('matches 1 km gates with 250 m gates by range', () => {
  const patch = createPatch('REF * 20 + VEL', [
    createInput('REF', (_, rangeM) => rangeM / 1000, { firstGateM: 0, gateSpacingM: 1000 }),
    createInput('VEL', (_, rangeM) => Math.floor(rangeM / 250)),
  ]);
  expect([2375, 2625].map((rangeM) => samplePatch(patch, 10, rangeM).value)).toEqual([49, 70]);
});

it('marks the ranges and azimuths that one input lacks as not scanned', () => {
  const patch = createPatch('REF + VEL', [
    createInput('REF', () => 1),
    createInput('VEL', () => 1, { gateCount: 20, radialCount: 180 }),
  ]);
  expect([
    samplePatch(patch, 179.9, 4900).value,
    samplePatch(patch, 180.1, 4900),
    samplePatch(patch, 179.9, 5100),
  ]).toEqual([2, 'notScanned', 'notScanned']);
});

it.each([
  [1, 'rangeFolded', 'rangeFolded'],
  ['belowThreshold', 'rangeFolded', 'belowThreshold'],
  [1, 'belowThreshold', 'belowThreshold'],
  [1, 0, 'belowThreshold'],
])('gives %s ÷ %s the flag %s', (reflectivity, velocity, expectedFlag) => {
  const patch = createPatch('REF / VEL', [
    createInput('REF', () => reflectivity),
    createInput('VEL', () => velocity),
  ]);
  expect(samplePatch(patch, 10, 5000)).toBe(expectedFlag);
});

it('has the time of its oldest input', () => {
  const patch = createPatch('VEL + ZDR', [
    createInput('VEL', () => 1, { startTimeMs: 20_000 }),
    createInput('ZDR', () => 1, { startTimeMs: 1000 }),
  ]);
  expect(patch.sweepTimeMs).toBe(1000);
});

/** 0 to 39 along each radial, except for one gate of 60,000 and one of −100. */
const inputWithOutliers = createInput('REF', (azimuthDeg, rangeM) => {
  if (azimuthDeg === 0.5 && rangeM < 500) return rangeM === 125 ? 60_000 : -100;
  return Math.floor(rangeM / 250);
});

it('keeps its resolution beside an outlier', () => {
  const patch = createPatch('REF / 100', [inputWithOutliers], { min: 0, max: 0.4 });
  expect(samplePatch(patch, 10, 4375).value).toBeCloseTo(0.17, 9);
});

it('gives values beyond the range the overflow codes', () => {
  const { codes } = createPatch('REF / 100', [inputWithOutliers], { min: 0, max: 0.4 });
  expect([...codes.subarray(0, 2)]).toEqual([254, 2]);
});

it('summarises the values with and without outliers', () => {
  expect(summarizeFormula(parseFormula('REF'), [inputWithOutliers]).ranges).toEqual({
    full: { min: -100, max: 60_000 },
    withoutOutliers: { min: 0, max: 39 },
  });
});

it('does not take the rare values of a mostly zero formula for outliers', () => {
  const input = createInput('REF', (azimuthDeg, rangeM) =>
    azimuthDeg < 3 ? Math.floor(rangeM / 250) : -5,
  );
  const { ranges } = summarizeFormula(parseFormula('max(0, REF)'), [input]);
  expect(ranges.withoutOutliers).toEqual({ min: 0, max: 39 });
});

it('has no ranges when no gate has a value', () => {
  expect(summarizeFormula(parseFormula('REF / 0'), [inputWithOutliers]).ranges).toBeNull();
});
