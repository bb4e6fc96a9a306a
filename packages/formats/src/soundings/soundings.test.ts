import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseBalloonProfiles } from './iem-balloons.ts';
import { parseLevelList } from './level-list.ts';
import { getRapKey } from './rap.ts';

const LEVEL = { pHpa: 960, hM: 350, tC: 26, tdC: 20, uKt: -5, vKt: 15 };
const UPPER_LEVEL = { ...LEVEL, pHpa: 925, hM: 670 };
const ROW = { pres: 960, hght: 350, tmpc: 26, dwpc: 20, drct: 270, sknt: 10 };

const createResponse = (row) => JSON.stringify({ profiles: [{ station: 'KOUN', profile: [row] }] });
const parseFirstLevel = (text) => parseBalloonProfiles(text)[0].levels[0];

describe('parseBalloonProfiles', () => {
  it('converts a wind from the west to a positive eastward component', () => {
    expect(parseFirstLevel(createResponse(ROW))).toEqual({
      ...LEVEL,
      uKt: 10,
      vKt: expect.closeTo(0),
    });
  });

  it('reads a bare NaN as missing', () => {
    const text = createResponse(ROW).replace('270', 'NaN');
    expect(parseFirstLevel(text)).toMatchObject({ uKt: null, vKt: null });
  });

  it('reads an impossible temperature as missing', () => {
    expect(parseFirstLevel(createResponse({ ...ROW, tmpc: 999.9 })).tC).toBeNull();
  });
});

describe('parseLevelList', () => {
  it.each([null, -9999])('reads %s as missing', (tdC) => {
    expect(parseLevelList(JSON.stringify([LEVEL, { ...UPPER_LEVEL, tdC }]))[1].tdC).toBeNull();
  });

  it('reads a number written as text', () => {
    expect(parseLevelList(JSON.stringify([{ ...LEVEL, uKt: '-5.0' }]))).toEqual([LEVEL]);
  });

  it.each(['pHpa', 'hM', 'tdC'])('refuses a surface level without %s', (field) => {
    const text = JSON.stringify([UPPER_LEVEL, { ...LEVEL, [field]: null }]);
    expect(() => parseLevelList(text)).toThrow(`lowest level has no ${field}`);
  });

  it.each([
    ['a temperature in kelvin', { tC: 299 }, 'at [1].tC: 299 is outside -120 to 60 °C'],
    ['a pressure in pascals', { pHpa: 96_000 }, 'at [1].pHpa: 96000 is outside 0.1 to 1100 hPa'],
    ['an absent key', { uKt: undefined }, 'at [1].uKt'],
  ])('locates %s', (_name, override, message) => {
    expect(() => parseLevelList(JSON.stringify([LEVEL, { ...LEVEL, ...override }]))).toThrow(
      message,
    );
  });
});

it.each([
  ['parseBalloonProfiles', parseBalloonProfiles, createResponse(ROW)],
  ['parseLevelList', parseLevelList, JSON.stringify([LEVEL])],
])('%s refuses text truncated at any length', (_name, parseText, text) => {
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(() => parseText(text.slice(0, length))).toThrow(FormatError);
    }),
  );
});

it('names a RAP file by its run in UTC', () => {
  expect(getRapKey({ runTimeMs: Date.parse('2024-05-07T02:00Z'), forecastHour: 1 })).toBe(
    'rap.20240507/rap.t02z.awp130pgrbf01.grib2',
  );
});
