import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { writeProduct } from '@tornado/dev/simulation/level3-writer';
import { FormatError } from '@tornado/model/problem';
import { findSite } from '@tornado/model/sites';
import { describe, expect, test } from 'vitest';

import { decodeLevel3Rainfall } from './decode.ts';

function writeNullProduct({
  flag = 2,
  productCode = 173,
  volumeTime = '2026-05-12T22:08Z',
  endMinute = 0,
}) {
  const identity = {
    productId: 'DU3',
    productCode,
    site: findSite('KTLX'),
    volumeTimeMs: Date.parse(volumeTime),
  };
  const writeParameters = (header: Buffer) => {
    header.writeUInt16BE(endMinute, 52);
    header.writeUInt8(flag, 59);
  };
  return writeProduct(identity, { packets: [], tableLines: [], writeParameters });
}

test.each([
  [1, 'unavailable'],
  [2, 'noPrecipitation'],
  [3, 'unavailable'],
  [5, 'noPrecipitation'],
  [7, 'unavailable'],
])('null product flag %i reads as %s', (flag, expected) => {
  expect(decodeLevel3Rainfall(writeNullProduct({ flag })).accumulation).toBe(expected);
});

test.each([
  ['has neither radials nor a null flag', { flag: 0 }],
  ['is not an accumulation', { productCode: 94 }],
])('refuses a product that %s', (_, options) => {
  expect(() => decodeLevel3Rainfall(writeNullProduct(options))).toThrow(FormatError);
});

test('a three-hour period can end on the day before its volume', () => {
  const file = writeNullProduct({ volumeTime: '2026-05-13T00:02Z', endMinute: 23 * 60 });
  expect(decodeLevel3Rainfall(file).endTimeMs).toBe(Date.parse('2026-05-12T23:00Z'));
});

describe.skipIf(!hasRecordings)('Moore, 2013-05-20', () => {
  const readRecording = (name: string) => readFileSync(getRecordingPath('feeds/flood', name));

  test.each([
    ['KOUN_SDUS84_DAATLX_201305202016', '20:16:43'],
    ['KOUN_SDUS84_DU3TLX_201305202008', '20:00:00'],
    ['KOUN_SDUS84_DTATLX_201305202016', '20:16:43'],
  ])('%s matches MetPy', (fileName, endTime) => {
    const expected = JSON.parse(readRecording('expected.json').toString())[fileName];
    const { productCode, endTimeMs, accumulation } = decodeLevel3Rainfall(readRecording(fileName));
    const inches = Array.from(accumulation.values, (depthM) => (depthM || 0) / 0.0254);
    const maxInches = inches.reduce((first, second) => Math.max(first, second));

    expect(expected).toMatchObject({
      productCode,
      radials: accumulation.azimuthsDeg.length,
      gates: accumulation.gateCount,
      gateKm: accumulation.gateSpacingM / 1000,
      maxInches: expect.closeTo(maxInches, 3),
      gatesOver1Inch: inches.filter((depth) => depth > 1.00001).length,
    });
    expect(inches[expected.maxAt.radialIndex * expected.gates + expected.maxAt.gateIndex]).toBe(
      maxInches,
    );
    expect(endTimeMs).toBe(Date.parse(`2013-05-20T${endTime}Z`));
  });
});
