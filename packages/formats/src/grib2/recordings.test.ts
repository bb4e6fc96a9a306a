import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { describe, expect, it } from 'vitest';

import { findRapFieldName, RAP_FIELDS } from '../soundings/rap.ts';
import { readGribFields } from './fields.ts';
import { findMessageRanges } from './inventory.ts';
import { findNearestNode } from './lambert-grid.ts';
import { unpackCodes } from './unpack.ts';

const LAMBERT_FILES = ['eta_2004120812_f24_grid211', 'rap-shaped-standin'];
const OTHER_FILES = ['ncep_safrica_20100308_jpeg2000', 'gfs_20220210_hgt500_jpeg2000'];

const readRecording = (path) => readFileSync(getRecordingPath('soundings', path));

function readCase(name) {
  const expected = JSON.parse(readRecording(`expected/grib-${name}.json`).toString());
  return { expected, fields: readGribFields(readRecording(expected.file)) };
}

/** The fields that a sounding uses, from the template values in NCEP's dump of a real RAP file. */
function readRapHeaders() {
  const dump = readRecording('model/real/rap.20221117.t00z.awp130pgrbf00.headers.txt').toString();
  return dump
    .split('PRODUCT TEMPLATE')
    .slice(1)
    .map((text) => {
      const parseValues = (pattern) => pattern.exec(text)[1].trim().split(/ +/).map(Number);
      const [surfaceType, surfaceScale, scaledSurfaceValue] = parseValues(/ \) (.*)/).slice(9);
      const name = findRapFieldName({
        parameter: parseValues(/(\d+ \d+ \d+) \)/),
        surfaceType,
        surfaceValue: scaledSurfaceValue / 10 ** surfaceScale,
      });
      return {
        name,
        packingTemplate: parseValues(/DRS TEMPLATE 5\.( *\d+)/)[0],
        bitsPerCode: parseValues(/DRS TEMPLATE.*:(.*)/)[3],
        hasBitmap: !text.includes('NO BIT-MAP'),
      };
    })
    .filter(({ name }) => name !== undefined);
}

describe.skipIf(!hasRecordings)('recorded GRIB2 files', () => {
  it.each([...LAMBERT_FILES, ...OTHER_FILES])(
    'decodes every field of %s as ecCodes does',
    async (name) => {
      const { expected, fields } = readCase(name);
      expect(fields).toHaveLength(expected.fields.length);

      for (const [fieldIndex, field] of fields.entries()) {
        const { param, mean, values } = expected.fields[fieldIndex];
        const codes = await unpackCodes(field);
        const convertCode = (code) => field.scale.offset + code * field.scale.step;
        expect(field.parameter).toEqual(param);
        expect(convertCode(codes.reduce((sum, code) => sum + code) / codes.length)).toBeCloseTo(
          mean,
          5,
        );
        expect(expected.points.map(({ index }) => convertCode(codes[index]))).toEqual(
          values.map((value) => expect.closeTo(value, 5)),
        );
      }
    },
  );

  it.each(LAMBERT_FILES)('locates the nodes of %s as PROJ does', (name) => {
    const { expected, fields } = readCase(name);
    for (const point of expected.points) {
      expect(findNearestNode(fields[0].grid, point)).toEqual({
        column: point.i,
        row: point.j,
        lat: expect.closeTo(point.nodeLat, 4),
        lon: expect.closeTo(point.nodeLon, 4),
        windRotationDeg: expect.closeTo(point.windRotationDeg, 3),
      });
    }
  });

  it('refuses the complex packing of HRRR by name', async () => {
    const { fields } = readCase('hrrr_2026021912_tmp700');
    await expect(unpackCodes(fields[0])).rejects.toThrow('packing template 5.3');
  });

  it('identifies each field exactly once in the headers of a real RAP file', () => {
    const listNames = (fields) => fields.map(({ name }) => name).sort();
    expect(listNames(readRapHeaders())).toEqual(listNames(RAP_FIELDS));
  });

  it('supports the packing in the headers of a real RAP file', () => {
    for (const header of readRapHeaders()) {
      expect(header).toMatchObject({ packingTemplate: 40, hasBitmap: false });
      expect(header.bitsPerCode).toBeLessThanOrEqual(16);
    }
  });

  it('finds the 191 fields in 153 messages of a real RAP inventory', () => {
    const inventory = readRecording(
      'model/real/rap.20231201.t00z.awp130pgrbf00.grib2.idx',
    ).toString();
    const fieldNames = RAP_FIELDS.map(({ name }) => name);
    expect(fieldNames).toHaveLength(191);
    expect(findMessageRanges(inventory, fieldNames)).toHaveLength(153);
  });
});
