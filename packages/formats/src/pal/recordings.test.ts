import { readdirSync, readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { sampleColorTable } from '@tornado/model/color-table';
import { describe, expect, test } from 'vitest';

import { convertPal } from './convert.ts';
import { decodePal } from './parse.ts';
import { suggestProduct } from './products.ts';

const KNOT_MPS = 0.514444;

// Each colour is [value, red, green, blue, alpha = 255], worked out from the file's rows. Those of
// the version 3 files are from HSLuv's definition: the most saturated sRGB colour of a CIELUV hue.
const SAMPLES = {
  'ref-two-colour.pal': {
    product: 'REF',
    stopCount: 8,
    colors: [
      [9.5, 0, 0, 0, 0],
      [10, 164, 164, 255],
      [35, 0, 192, 0],
      [90, 128, 128, 128],
    ],
  },
  'ref-awips-crlf.pal': {
    product: 'REF',
    stopCount: 15,
    colors: [
      [-25, 132, 110, 145, 128],
      [55, 184, 0, 0],
    ],
  },
  'ref-lowercase.pal': {
    product: 'REF',
    stopCount: 14,
    colors: [
      [-5, 15, 19, 30, 128],
      [90, 53, 0, 2],
    ],
  },
  'ref-alpha-gradients.pal': {
    product: 'REF',
    stopCount: 19,
    badLineNumbers: [1, 4],
    colors: [
      [5, 50, 51, 63, 79],
      [27, 0, 200, 90],
    ],
  },
  'ref-duplicate-stop.pal': {
    product: 'REF',
    stopCount: 13,
    colors: [
      [63, 137, 69, 132],
      [65, 10, 10, 10],
    ],
  },
  'ptype-four-ramps.pal': {
    product: 'REF',
    stopCount: 9,
    colors: [
      [5, 0, 215, 130, 128],
      [50, 203, 0, 0],
    ],
  },
  'vel-kts-no-scale.pal': {
    product: 'VEL',
    stopCount: 12,
    colors: [
      [25 * KNOT_MPS, 200, 35, 35],
      [-150 * KNOT_MPS, 255, 255, 255],
    ],
  },
  'vel-nd-rf.PAL': {
    product: 'VEL',
    stopCount: 20,
    colors: [
      [55 * KNOT_MPS, 255, 0, 0],
      [-30 * KNOT_MPS, 51, 51, 204],
    ],
  },
  'vel-plus-signs.pal': {
    product: 'VEL',
    stopCount: 15,
    colors: [
      [45 * KNOT_MPS, 195, 0, 0],
      [-90 * KNOT_MPS, 0, 255, 0],
    ],
  },
  'vel-damaged-first-line.pal': {
    product: 'VEL',
    stopCount: 17,
    badLineNumbers: [1],
    colors: [
      [25 / 2.237, 153, 48, 48],
      [-190 / 2.237, 58, 58, 90],
    ],
  },
  'vel-colour-blind.pal': {
    product: 'VEL',
    stopCount: 9,
    colors: [
      [50 / 1.9426, 222, 92, 15],
      [0, 150, 150, 150],
    ],
  },
  'cc-percent.pal': {
    product: 'CC',
    stopCount: 12,
    colors: [
      [0.1, 100, 100, 100],
      [0.99, 168, 21, 51],
      [1, 255, 180, 215],
    ],
  },
  'kdp-descending.pal': {
    product: 'KDP',
    stopCount: 14,
    colors: [
      [6, 255, 163, 75],
      [-0.5, 75, 0, 0],
    ],
  },
  'kdp-comma-dialect.pal': {
    product: 'KDP',
    stopCount: 13,
    badLineNumbers: [23],
    colors: [
      [6, 255, 163, 75],
      [0.625, 189, 40, 68],
    ],
  },
  // Our classes 7 and 11 are rain and hail.
  'hca-solid-tabs.pal': {
    product: 'HCA',
    stopCount: 15,
    colors: [
      [7, 0, 251, 144],
      [11, 255, 0, 0],
    ],
  },
  'rain-hash-comment.pal': {
    stopCount: 17,
    colors: [
      [1.1 / 0.03937, 255, 240, 0],
      [0, 60, 60, 60],
    ],
  },
  'v3-ref.pal3.txt': {
    product: 'REF',
    stopCount: 13,
    colors: [
      [40, 255, 207, 16],
      [50.5, 230, 0, 6],
      [85, 255, 255, 255],
    ],
  },
  'v3-nrot.pal3.txt': {
    stopCount: 16,
    colors: [
      [0, 0, 0, 0, 0],
      [2.1, 202, 0, 5],
      [-0.5, 108, 107, 255],
    ],
  },
};

const readSample = (fileName) => readFileSync(getRecordingPath('palettes', fileName));

describe.skipIf(!hasRecordings)('recorded colour tables', () => {
  test('every sample has a case', () => {
    const fileNames = readdirSync(getRecordingPath('palettes')).filter(
      (name) => !name.endsWith('.md'),
    );
    expect(fileNames.sort()).toEqual(Object.keys(SAMPLES).sort());
  });

  describe.each(Object.entries(SAMPLES))('%s', (fileName, sample) => {
    const { product, stopCount, badLineNumbers = [], colors } = sample;

    test('has its stops and bad lines', () => {
      const { stops, problems } = decodePal(readSample(fileName));
      expect(stops).toHaveLength(stopCount);
      expect(problems.flatMap(({ lineNumber }) => lineNumber ?? [])).toEqual(badLineNumbers);
    });

    test('suggests its product', () => {
      expect(suggestProduct(decodePal(readSample(fileName)), fileName)?.product).toBe(product);
    });

    test('has the expected colours', () => {
      // The app has no rainfall or NROT. ZDR stands for any product that the user chooses.
      const { table } = convertPal(decodePal(readSample(fileName)), product ?? 'ZDR');
      for (const [value, red, green, blue, alpha = 255] of colors) {
        expect(sampleColorTable(table, value), `at ${value}`).toEqual([red, green, blue, alpha]);
      }
    });

    test('reads the same in other encodings, line ends and letter case', () => {
      const text = readSample(fileName).toString();
      const variants = [
        Buffer.from(`\uFEFF${text}`),
        Buffer.from(`\uFEFF${text}`, 'utf16le'),
        Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
        ...['\n', '\r', '\r\n'].map((lineEnd) => Buffer.from(text.replaceAll(/\r?\n/g, lineEnd))),
        Buffer.from(text.toUpperCase()),
        Buffer.from(text.toLowerCase()),
      ];
      // A problem's message quotes its line, in that line's letter case.
      const describeFile = (bytes) => JSON.stringify(decodePal(bytes)).toUpperCase();
      for (const bytes of variants)
        expect(describeFile(bytes)).toBe(describeFile(Buffer.from(text)));
    });
  });
});
