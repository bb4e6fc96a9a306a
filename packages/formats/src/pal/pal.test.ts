import { colorTableSchema, sampleColorTable } from '@tornado/model/color-table';
import { colorSetSchema, getColorTable } from '@tornado/model/color-tables';
import { FormatError } from '@tornado/model/problem';
import { builtInProductSchema } from '@tornado/model/product';
import { colorTableArbitrary } from '@tornado/model/test/color-table-arbitrary';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { convertPal } from './convert.ts';
import { decodePal, parsePal } from './parse.ts';
import { suggestProduct } from './products.ts';
import { writePal } from './write.ts';

const GOOD_ROW = 'Color: 99 1 2 3';
const GATE_VALUES = Array.from({ length: 401 }, (_, index) => index / 4 - 50);

const readTable = (text, product = 'REF') => convertPal(parsePal(text), product).table;
const sampleGates = (table) => GATE_VALUES.map((value) => sampleColorTable(table, value)).join(' ');

describe('rows', () => {
  test.each([
    ['Color: +70 095 000 255', { value: 70, color: '#5F00FFFF' }],
    ['Color: .5 1 2 3 4', { value: 0.5, color: '#01020304' }],
    ['Color: −5 1 2 3 4 5 6', { value: -5, color: '#010203FF', endColor: '#040506FF' }],
    ['Color4: 5 1 2 3 4 5 6 7 8', { value: 5, color: '#01020304', endColor: '#05060708' }],
    ['SolidColor:\t5\t1\t2\t3 ; hail', { value: 5, color: '#010203FF', endColor: '#010203FF' }],
    ['SolidColor4: 5 1 2 3 4 5 6 7 8', { value: 5, color: '#01020304', endColor: '#01020304' }],
    ['Color,5,1,2,3,4,5,6,Big drops', { value: 5, color: '#010203FF', endColor: '#040506FF' }],
    ['Color: 5, 1, 2, 3 // note', { value: 5, color: '#010203FF' }],
    ['Color 5\u00A01 2 3 # note', { value: 5, color: '#010203FF' }],
    ['\u200BColor: 5 1 2 3\u200E', { value: 5, color: '#010203FF' }],
    ['Color[5] = rgb(1, 2, 3, 4)', { value: 5, color: '#01020304' }],
    ['Color[5] = solid( rgb(1,2,3) )', { value: 5, color: '#010203FF', endColor: '#010203FF' }],
    // The HSLuv coordinates of pure red.
    [
      'ColorTable { Color[-5] = gradient(hsluv(12.177, 100, 53.237), hsluv(0,0,100,0)) }',
      { value: -5, color: '#FF0000FF', endColor: '#FFFFFF00' },
    ],
  ])('reads %j', (row, stop) => {
    expect(parsePal(row)).toEqual({ stops: [stop], problems: [] });
  });

  test.each([
    ['Color: 5 1 2', 'expected 3 or 6 numbers after the value, not 2'],
    ['Color4: 5 1 2 3 4 5 6', 'expected 4 or 8'],
    ['Color: 5 1 2 256', '“256” is above 255'],
    ['Color: 5 1 2 3O', '“3O” isn’t a number'],
    ['Color: 17,5 1 2 3', 'write decimals with a point'],
    ['Color: 1e999 1 2 3', 'is above'],
    ['Scale: 0', 'too small'],
    ['Steps: 5', '“Steps” isn’t a known setting'],
    ['Product of NWS Norman', 'isn’t a color or a setting'],
    ['Color[5] = lab(1,2,3)', '“lab” colors aren’t supported'],
    ['Color[5] = gradient(rgb(1,2,3))', 'two colors'],
    ['Color[5] = hsluv(1,2)', 'a number is missing'],
  ])('skips %j and reports its line', (row, reason) => {
    const { stops, problems } = parsePal(`; title\r\n\r\n${row}\r\n${GOOD_ROW}`);
    expect(stops).toHaveLength(1);
    expect(problems).toMatchObject([{ lineNumber: 3, message: expect.stringContaining(reason) }]);
  });

  test('the commas with which a spreadsheet pads its rows are ignored', () => {
    expect(parsePal('Units,KTS,,,\nScale,2,,,\n,,,,\nColor,5,1,2,3')).toEqual(
      parsePal('Units: KTS\nScale: 2\nColor: 5 1 2 3'),
    );
  });

  test('only the rain ramp of a precipitation type table is read', () => {
    const { stops, problems } = parsePal('Color: 0 1 1 1 rain\nColor: 5 2 2 2 SNOW');
    expect(stops).toMatchObject([{ value: 0 }]);
    expect(problems).toMatchObject([{ code: 'skipped-ramps' }]);
  });
});

describe('values', () => {
  test.each([
    ['Scale: 2\nOffset: 10', 'REF', 40],
    ['Units: KTS', 'VEL', 46.3],
    ['Units: mph', 'VEL', 40.2336],
    ['Units: KPH', 'VEL', 25],
    ['Units: KTS\nScale: 1', 'VEL', 90],
    ['', 'CC', 0.9],
  ])('with %j, a %s stop at 90 means %d', (header, product, expected) => {
    expect(readTable(`${header}\nColor: 90 1 2 3`, product).stops[0].value).toBe(expected);
  });

  test.each([
    ['', 'names no unit'],
    ['Units: noeuds', '“NOEUDS” isn’t a known speed unit'],
  ])('with %j, a velocity table says that it is read as m/s', (header, expectedCause) => {
    expect(convertPal(parsePal(`${header}\n${GOOD_ROW}`), 'VEL').problems).toEqual([
      { code: 'unknown-speed-unit', message: expect.stringContaining(expectedCause) },
    ]);
  });

  test('a correlation table in fractions is not scaled', () => {
    expect(readTable('Color: 1.05 1 2 3', 'CC').stops[0].value).toBe(1.05);
  });

  test.each([
    ['REF', 0],
    ['VEL', 255],
    ['CC', 255],
  ])('below its lowest stop, %s has an alpha of %d', (product, alpha) => {
    expect(sampleColorTable(readTable('Color: 1 1 2 3', product), 0)[3]).toBe(alpha);
  });

  test('a repeated value makes the same edge in a rising and a falling file', () => {
    const rows = ['Color: 0 0 0 0', 'Color: 10 100 0 0', 'Color: 10 0 0 100', 'Color: 20 0 0 0'];
    for (const table of [rows, rows.toReversed()].map((lines) => readTable(lines.join('\n')))) {
      expect(sampleColorTable(table, 9)).toEqual([90, 0, 0, 255]);
      expect(sampleColorTable(table, 10)).toEqual([0, 0, 100, 255]);
    }
  });
});

test.each([
  ['Product: srv\nUnits: KTS', '', { product: 'SRV', source: 'productCode' }],
  ['Units: KT\nColor: -5 1 2 3', '', { product: 'VEL', source: 'units' }],
  ['Units: KT', '', { product: 'SW', source: 'units' }],
  ['', 'My_ZDR_2.pal', { product: 'ZDR', source: 'fileName' }],
  ['Product: VIL', 'colors.pal', undefined],
])('%j in a file named %j suggests %j', (header, fileName, expected) => {
  expect(suggestProduct(parsePal(`${header}\n${GOOD_ROW}`), fileName)).toEqual(expected);
});

test.each([
  ['an empty file', Buffer.from(''), 'No colors found'],
  ['a web page', Buffer.from('<!DOCTYPE html>'), 'Line 1: “<!DOCTYPE html>”'],
  ['UTF-16 without a byte order mark', Buffer.from(GOOD_ROW, 'utf16le'), 'save it as UTF-8'],
  ['rich text', Buffer.from(`{\\rtf1\\ansi\n${GOOD_ROW}\\\n${GOOD_ROW}}`), 'rich text (RTF)'],
  ['a paste without line ends', Buffer.from(`Product: BR ${GOOD_ROW}`), 'one on each line'],
  [
    'two tables',
    Buffer.from(`Product: BR\n${GOOD_ROW}\nProduct: BV\n${GOOD_ROW}`),
    'second table starts on line 3',
  ],
  ['a file over the size limit', Buffer.alloc(256_001), '256 kB'],
  ['too many lines', Buffer.from('x\n'.repeat(5000)), 'The limit is 5000'],
  ['too many stops', Buffer.from(`${GOOD_ROW}\n`.repeat(1025)), 'The limit is 1024'],
])('refuses %s', (_, bytes, message) => {
  expect(() => decodePal(bytes)).toThrow(message);
});

describe('writing', () => {
  test('velocity is written in knots', () => {
    const table = readTable(
      'Units: KT\nColor4: -50 0 255 0 128\nSolidColor: 50 255 0 0\nRF: 1 2 3',
    );
    expect(writePal(table, 'VEL', 'Mine').split('\r\n')).toEqual([
      '; Mine',
      'Product: BV',
      'Units: KTS',
      'Scale: 1.94384449244',
      'Step: 10',
      'Color4: -50 0 255 0 128',
      'SolidColor: 50 255 0 0',
      'RF: 1 2 3',
      '',
    ]);
  });

  test('a name cannot add a row', () => {
    const text = writePal(readTable(GOOD_ROW), 'REF', 'Mine\nColor: 0 0 0 0');
    expect(parsePal(text).stops).toHaveLength(1);
  });

  test.each(builtInProductSchema.options)('every built-in %s table round-trips', (product) => {
    for (const colorSet of colorSetSchema.options) {
      const table = getColorTable(product, colorSet, 'dark');
      const file = parsePal(writePal(table, product, colorSet));
      const converted = convertPal(file, suggestProduct(file).product);
      expect(converted.problems).toEqual([]);
      expect(sampleGates(converted.table)).toEqual(sampleGates(table));
    }
  });
});

describe('properties', () => {
  test('an exported table imports with the same colour at every gate value', () => {
    const productArbitrary = fc.constantFrom('REF', 'VEL', 'CC');
    fc.assert(
      fc.property(colorTableArbitrary, productArbitrary, (anyTable, product) => {
        const table = { ...anyTable, extendsBelow: product !== 'REF' };
        const imported = readTable(writePal(table, product, 'Name'), product);
        expect(sampleGates(imported)).toEqual(sampleGates(table));
        expect(imported.rangeFoldedColor).toBe(table.rangeFoldedColor);
      }),
    );
  });

  test('encoding, line ends and letter case do not change what is read', () => {
    const encoders = fc.constantFrom(
      (text) => Buffer.from(text),
      (text) => Buffer.from(text, 'latin1'),
      (text) => Buffer.from(`\uFEFF${text}`),
      (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
      (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
    );
    const lineEnds = fc.constantFrom('\n', '\r', '\r\n');
    const caseMethods = fc.constantFrom('toUpperCase', 'toLowerCase');
    fc.assert(
      fc.property(
        colorTableArbitrary,
        encoders,
        lineEnds,
        caseMethods,
        (table, encodeText, lineEnd, caseMethod) => {
          const text = writePal(table, 'VEL', 'Météo');
          const bytes = encodeText(text.replaceAll('\r\n', lineEnd)[caseMethod]());
          expect(decodePal(bytes)).toEqual(parsePal(text));
        },
      ),
    );
  });

  test('a damaged file gives a valid table or a FormatError', () => {
    const insertions = fc.array(
      fc.tuple(
        fc.nat(600),
        fc.oneof(fc.string(), fc.constantFrom('\n', '-', 'e99', ',', '=', '[')),
      ),
    );
    const products = fc.constantFrom(...builtInProductSchema.options);
    fc.assert(
      fc.property(colorTableArbitrary, insertions, products, (table, edits, product) => {
        const text = edits.reduce(
          (result, [index, inserted]) => result.slice(0, index) + inserted + result.slice(index),
          writePal(table, 'VEL', 'Name'),
        );
        try {
          colorTableSchema.parse(readTable(text, product));
        } catch (error) {
          expect(error).toBeInstanceOf(FormatError);
        }
      }),
    );
  });
});
