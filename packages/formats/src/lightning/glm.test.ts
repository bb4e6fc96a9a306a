import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { writeGlmFile } from '@tornado/dev/weather/lightning/glm-writer';
import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseGlmFile } from './glm.ts';

const START_TIME_MS = Date.parse('2026-05-12T22:00Z');
const LATE_FLASH = { lat: 35.5, lon: -97.25, timeMs: START_TIME_MS + 19_000 };

test('a time code above 32767 is read as unsigned', async () => {
  const bytes = await writeGlmFile([LATE_FLASH], START_TIME_MS);
  expect(await parseGlmFile(bytes)).toMatchObject([LATE_FLASH]);
});

test('a file without flashes is empty, not invalid', async () => {
  expect(await parseGlmFile(await writeGlmFile([], START_TIME_MS))).toEqual([]);
});

test('a flash without a position is skipped', async () => {
  const bytes = await writeGlmFile([{ ...LATE_FLASH, lon: NaN }, LATE_FLASH], START_TIME_MS);
  expect(await parseGlmFile(bytes)).toMatchObject([LATE_FLASH]);
});

test('a file truncated at any length is a FormatError', async () => {
  const bytes = await writeGlmFile([LATE_FLASH], START_TIME_MS);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
      await expect(parseGlmFile(bytes.subarray(0, length))).rejects.toThrow(FormatError);
    }),
  );
  expect(await parseGlmFile(bytes)).toHaveLength(1);
});

describe.skipIf(!hasRecordings)('recordings', () => {
  test.each([0, 1, 2, 3, 4])('file %i matches the values read by netCDF4', async (fileIndex) => {
    const readFile = (name: string) => readFileSync(getRecordingPath('feeds/lightning', name));
    const [fileName, expected] = Object.entries(JSON.parse(readFile('expected.json').toString()))[
      fileIndex
    ];

    const flashes = await parseGlmFile(readFile(fileName));

    const timesMs = flashes.map(({ timeMs }) => timeMs);
    // The reference truncates to a millisecond, and the parser rounds.
    const matchTime = (time: string) => expect.toBeOneOf([Date.parse(time), Date.parse(time) + 1]);
    const totalEnergyJ = flashes.reduce((sum, { energyJ }) => sum + energyJ, 0);
    expect(flashes).toHaveLength(expected.flashCount);
    expect(flashes.filter(({ qualityFlag }) => qualityFlag === 0)).toHaveLength(
      expected.goodQualityCount,
    );
    expect(
      flashes.filter(({ lat, lon }) => lat >= 25 && lat <= 49 && lon >= -125 && lon <= -67),
    ).toHaveLength(expected.countInBox_25N_49N_125W_67W);
    expect(Math.min(...timesMs)).toEqual(matchTime(expected.earliest));
    expect(Math.max(...timesMs)).toEqual(matchTime(expected.latest));
    expect(totalEnergyJ / expected.totalEnergyJ).toBeCloseTo(1, 5);
    expect(flashes.slice(0, 20)).toEqual(
      expected.first20.map(({ id, lat, lon, time, energyJ, quality }) => ({
        id,
        lat: expect.closeTo(lat, 4),
        lon: expect.closeTo(lon, 4),
        timeMs: matchTime(time),
        energyJ: expect.closeTo(energyJ, 16),
        qualityFlag: quality,
      })),
    );
  });
});
