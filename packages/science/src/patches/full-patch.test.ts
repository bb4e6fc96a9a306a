import { CODE_NOT_SCANNED } from '@tornado/model/patch';
import { expect, test } from 'vitest';

import { createFullPatch } from './full-patch.ts';

const GEOMETRY = { firstGateM: 2125, gateSpacingM: 250 };

/** Radial `index` has the two gates [2 + hundreds of index, 2 + remainder]. */
function createNumberedSweep(azimuthsDeg, azimuthSpacingDeg) {
  const codes = Uint8Array.from(
    azimuthsDeg.flatMap((_, index) => [2 + Math.floor(index / 100), 2 + (index % 100)]),
  );
  return {
    azimuthsDeg: Float32Array.from(azimuthsDeg),
    azimuthSpacingDeg,
    moments: { REF: { ...GEOMETRY, gateCount: 2, scale: 2, offset: 66, codes } },
  };
}

function listAzimuths(count, firstDeg, stepDeg) {
  return Array.from({ length: count }, (_, index) => (firstDeg + index * stepDeg) % 360);
}

function getRadialIndexAt({ codes, azimuthStepDeg }, azimuthDeg) {
  const [hundreds, remainder] = codes.subarray(2 * Math.floor(azimuthDeg / azimuthStepDeg));
  return hundreds === CODE_NOT_SCANNED ? null : (hundreds - 2) * 100 + remainder - 2;
}

function convertRadial(product, momentName, moment) {
  const gateCount = moment.codes.length;
  const moments = { [momentName]: { ...GEOMETRY, gateCount, ...moment } };
  const patch = createFullPatch(
    { azimuthsDeg: Float32Array.of(0.5), azimuthSpacingDeg: 1, moments },
    product,
  );
  return { ...patch, codes: [...patch.codes.subarray(0, gateCount)] };
}

test('puts each radial in the row that covers its azimuth, on both sides of north', () => {
  const patch = createFullPatch(createNumberedSweep(listAzimuths(720, 350.25, 0.5), 0.5), 'REF');
  expect(
    [350.1, 359.9, 0.1, 349.9].map((azimuthDeg) => getRadialIndexAt(patch, azimuthDeg)),
  ).toEqual([0, 19, 20, 719]);
});

test('uses 360 rows for indexed 1° radials', () => {
  expect(
    createFullPatch(createNumberedSweep(listAzimuths(360, 0.5, 1), 1), 'REF').azimuthCount,
  ).toBe(360);
});

test('keeps every radial of a legacy sweep that has more than 360', () => {
  const patch = createFullPatch(createNumberedSweep(listAzimuths(367, 10, 0.98), 1), 'REF');
  const radialIndexes = new Set(
    listAzimuths(720, 0.25, 0.5).map((azimuthDeg) => getRadialIndexAt(patch, azimuthDeg)),
  );
  expect(radialIndexes).toEqual(new Set(Array(367).keys()));
});

test('marks a lost radial as not scanned', () => {
  const azimuthsDeg = listAzimuths(720, 0.25, 0.5).toSpliced(100, 1);
  const patch = createFullPatch(createNumberedSweep(azimuthsDeg, 0.5), 'REF');
  expect([49.75, 50.25, 50.75].map((azimuthDeg) => getRadialIndexAt(patch, azimuthDeg))).toEqual([
    99,
    null,
    100,
  ]);
});

test('keeps the flags, and never turns the highest value into the not-scanned code', () => {
  const moment = { scale: 300, offset: -60.5, codes: Uint8Array.of(0, 1, 2, 200, 255) };
  expect(convertRadial('CC', 'RHO', moment).codes).toEqual([0, 1, 2, 200, 254]);
});

test('re-encodes 16-bit ZDR, clamped on both sides', () => {
  const valuesDb = [-13, 1.5, 20];
  const moment = {
    scale: 32,
    offset: 418,
    codes: Uint16Array.from(valuesDb, (value) => value * 32 + 418),
  };
  const { codes, scale, offset } = convertRadial('ZDR', 'ZDR', moment);
  expect(codes.map((code) => (code - offset) / scale)).toEqual([-7.875, 1.5, 7.875]);
});
