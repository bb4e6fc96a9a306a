import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addStop,
  deleteStop,
  getBlendMode,
  moveStop,
  rescaleColorTable,
  setBlendMode,
  setClassColor,
  setStopColor,
} from './color-table-edits.ts';
import {
  colorTableSchema,
  getClassColor,
  getGradientStops,
  sampleColorTable,
} from './color-table.ts';
import { getColorTable } from './color-tables.ts';
import { colorTableArbitrary, valueArbitrary } from './test/color-table-arbitrary.ts';

const TABLE = {
  stops: [
    { value: 0, color: '#000000FF' },
    { value: 10, color: '#C80000FF' },
    { value: 20, color: '#00C800FF' },
  ],
  extendsBelow: true,
  rangeFoldedColor: '#800080FF',
};

test('adding a stop changes no colour by more than rounding', () => {
  fc.assert(
    fc.property(colorTableArbitrary, valueArbitrary, valueArbitrary, (table, stopValue, value) => {
      fc.pre(stopValue > table.stops[0].value && stopValue < table.stops.at(-1).value);
      const expected = sampleColorTable(table, value);
      sampleColorTable(addStop(table, stopValue).table, value).forEach((channel, index) => {
        expect(Math.abs(channel - expected[index])).toBeLessThanOrEqual(1);
      });
    }),
  );
});

test('a moved stop leaves a valid table and stays selected', () => {
  fc.assert(
    fc.property(colorTableArbitrary, fc.nat(), valueArbitrary, (table, seed, value) => {
      const index = seed % table.stops.length;
      const moved = moveStop(table, index, value);
      const { stops } = colorTableSchema.parse(moved.table);
      expect(stops[moved.index]).toEqual({ ...table.stops[index], value });
    }),
  );
});

test('a gradient has at least two positions, ascending from 0 to 1', () => {
  fc.assert(
    fc.property(colorTableArbitrary, (table) => {
      const positions = getGradientStops(table).map(({ position }) => position);
      expect([positions[0], positions.at(-1)]).toEqual([0, 1]);
      expect(positions).toEqual(positions.toSorted((first, second) => first - second));
    }),
  );
});

test('deleting the last stop selects the new last one', () => {
  expect(deleteStop(TABLE, 2)).toMatchObject({
    index: 1,
    table: { stops: TABLE.stops.slice(0, 2) },
  });
});

test.each([
  { mode: 'blended', red: 180 },
  { mode: 'stepped', red: 150 },
  { mode: 'banded', red: 0 },
])('the $mode mode gives the value 9 a red of $red', ({ mode, red }) => {
  const table = setBlendMode(setBlendMode(TABLE, 'banded', 5), mode, 5);
  expect(getBlendMode(table)).toBe(mode);
  expect(sampleColorTable(table, 9)[0]).toBe(red);
});

test('a recoloured band stays flat', () => {
  const table = setStopColor(setBlendMode(TABLE, 'banded', 5), 0, '#0000FF80');
  expect(sampleColorTable(table, 9)).toEqual([0, 0, 255, 128]);
});

test('rescaling stretches the stops and the band step', () => {
  const table = rescaleColorTable({ ...TABLE, bandStep: 5 }, { min: -1, max: 1 });
  expect(table).toMatchObject({
    stops: [{ value: -1 }, { value: 0 }, { value: 1 }],
    bandStep: 0.5,
  });
});

test('recolouring a class leaves its neighbour alone', () => {
  const table = setClassColor(getColorTable('HCA', 'classic', 'dark'), 'hail', '#123456FF');
  expect(getClassColor(table, 'hail')).toBe('#123456FF');
  expect(getClassColor(table, 'heavyRain')).toBe('#00A000FF');
});
