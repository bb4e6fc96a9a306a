import { CODE_NOT_SCANNED } from '@tornado/model/patch';
import { CODE_BELOW_THRESHOLD } from '@tornado/model/volume';
import { expect, it } from 'vitest';

import { createCrossSection } from './create-cross-section.ts';
import { dropRadials, scanField } from './test/constructed-stack.ts';

/** From the radar to 80 km east of it. */
const LINE = { start: { eastM: 0, northM: 0 }, end: { eastM: 80_000, northM: 0 } };

const stack = scanField('REF', ({ eastM, heightM }) =>
  eastM > 30_000 && eastM < 40_000 && heightM < 5000 ? 50 : NaN,
);

function readCode({ codes, columnCount, levelCount }, eastM, heightM) {
  const level = Math.floor((heightM / 18_000) * levelCount);
  return codes[level * columnCount + Math.floor((eastM / 80_000) * columnCount)];
}

it('has the unsmoothed value of the gates', () => {
  const section = createCrossSection(stack, LINE);
  expect((readCode(section, 31_000, 2000) - section.offset) / section.scale).toBe(50);
});

it.each([
  ['beside the echo', 45_000, 2000, CODE_BELOW_THRESHOLD],
  ['above the echo', 35_000, 7500, CODE_BELOW_THRESHOLD],
  ['above the highest beam', 35_000, 10_000, CODE_NOT_SCANNED],
  ['under the lowest beam', 55_000, 50, CODE_NOT_SCANNED],
  ['beyond the last gate', 70_000, 2000, CODE_NOT_SCANNED],
])('tells clear air from unscanned space %s', (_, eastM, heightM, expectedCode) => {
  expect(readCode(createCrossSection(stack, LINE), eastM, heightM)).toBe(expectedCode);
});

it('marks a lost sector as not scanned', () => {
  const section = createCrossSection(dropRadials(stack, 80, 100), LINE);
  expect(readCode(section, 35_000, 2000)).toBe(CODE_NOT_SCANNED);
});

it('invents no values between the gates of a product other than reflectivity', () => {
  const layers = scanField('CC', ({ heightM }) => (heightM < 3000 ? 0.5 : 0.99));
  const codes = new Set(createCrossSection(layers, LINE).codes);
  codes.delete(CODE_NOT_SCANNED);
  expect(codes.size).toBe(2);
});
