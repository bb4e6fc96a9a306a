import { describe, expect, test } from 'vitest';

import {
  colorTableSchema,
  getGradientStops,
  sampleColorTable,
  type ColorTable,
} from './color-table.ts';
import { colorSetSchema, getColorTable } from './color-tables.ts';
import { builtInProductSchema } from './product.ts';

const BLACK_TO_RED: ColorTable = {
  stops: [
    { value: 0, color: '#000000FF' },
    { value: 20, color: '#C80000FF' },
  ],
  extendsBelow: false,
  rangeFoldedColor: '#800080FF',
};

describe('sampleColorTable', () => {
  test('blends linearly between stops', () => {
    expect(sampleColorTable(BLACK_TO_RED, 5)).toEqual([50, 0, 0, 255]);
  });

  test('keeps the last colour above the last stop', () => {
    expect(sampleColorTable(BLACK_TO_RED, 99)).toEqual([200, 0, 0, 255]);
  });

  test.each([
    [false, 0],
    [true, 255],
  ])('below the first stop, extendsBelow %s gives alpha %i', (extendsBelow, alpha) => {
    expect(sampleColorTable({ ...BLACK_TO_RED, extendsBelow }, -1)[3]).toBe(alpha);
  });

  test('gives a band the colour of its midpoint, from its lower edge', () => {
    const table = { ...BLACK_TO_RED, bandStep: 10 };
    expect([0, 9.9, 10].map((value) => sampleColorTable(table, value)[0])).toEqual([50, 50, 150]);
  });

  test('blends toward endColor instead of the next stop', () => {
    const stops = [{ value: 0, color: '#000000FF', endColor: '#0000C8FF' }, BLACK_TO_RED.stops[1]];
    expect(sampleColorTable({ ...BLACK_TO_RED, stops }, 10)).toEqual([0, 0, 100, 255]);
  });

  test('makes a hard edge at a repeated value', () => {
    const table = {
      ...BLACK_TO_RED,
      stops: [...BLACK_TO_RED.stops, { value: 20, color: '#00FF00FF' }],
    };
    expect(sampleColorTable(table, 19.99)).toEqual([200, 0, 0, 255]);
    expect(sampleColorTable(table, 20)).toEqual([0, 255, 0, 255]);
  });
});

test('getGradientStops draws each band as a flat step', () => {
  expect(getGradientStops({ ...BLACK_TO_RED, bandStep: 10 })).toEqual([
    { position: 0, color: '#320000FF' },
    { position: 0.5, color: '#320000FF' },
    { position: 0.5, color: '#960000FF' },
    { position: 1, color: '#960000FF' },
  ]);
});

test('the schema rejects descending stops', () => {
  const stops = BLACK_TO_RED.stops.toReversed();
  expect(() => colorTableSchema.parse({ ...BLACK_TO_RED, stops })).toThrow('ascending');
});

describe('built-in tables', () => {
  test.each(builtInProductSchema.options)('%s is valid in every set and theme', (product) => {
    for (const colorSet of colorSetSchema.options) {
      for (const scheme of ['dark', 'light'] as const) {
        expect(
          colorTableSchema.safeParse(getColorTable(product, colorSet, scheme)).error,
        ).toBeUndefined();
      }
    }
  });

  test('Classic velocity is green at 60 kt toward the radar and red at 60 kt away', () => {
    const table = getColorTable('VEL', 'classic', 'dark');
    expect(sampleColorTable(table, -30.867)).toEqual([0, 240, 0, 255]);
    expect(sampleColorTable(table, 30.867)).toEqual([255, 30, 30, 255]);
  });
});
