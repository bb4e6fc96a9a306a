import { packValues, writeGribMessage } from '@tornado/dev/weather/soundings/grib2-writer';
import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { RAP_GRID } from '../soundings/rap.ts';
import { readGribFields } from './fields.ts';
import { findMessageRanges } from './inventory.ts';
import { findNearestNode, getGridNode } from './lambert-grid.ts';
import { unpackCodes } from './unpack.ts';

const GRID = { ...RAP_GRID, columnCount: 32, rowCount: 32 };
const PRESSURES_PA = Array.from({ length: 32 * 32 }, (_, index) => 90_000 + 100 * (index % 97));

async function createMessage(fieldCount = 1) {
  const dataSections = await packValues(GRID, PRESSURES_PA, -2);
  const field = { parameter: [0, 3, 0], surfaceType: 1, surfaceValue: 0, dataSections };
  return writeGribMessage({ runTimeMs: 0, forecastHour: 0 }, GRID, Array(fieldCount).fill(field));
}

describe('GRIB2 fields', () => {
  it('reads a negative decimal scale as sign and magnitude', async () => {
    const [field] = readGribFields(await createMessage());
    const codes = await unpackCodes(field);
    expect(Array.from(codes, (code) => field.scale.offset + code * field.scale.step)).toEqual(
      PRESSURES_PA,
    );
  });

  it('reads both fields of a message that repeats its sections', async () => {
    expect(readGribFields(await createMessage(2)).map(({ grid }) => grid)).toEqual([GRID, GRID]);
  });

  it('unpacks simple packing across byte boundaries', async () => {
    const packedBytes = Uint8Array.of(0xab, 0xcd, 0xef);
    const codes = await unpackCodes({
      packingTemplate: 0,
      bitsPerCode: 12,
      pointCount: 2,
      packedBytes,
    });
    expect([...codes]).toEqual([0xabc, 0xdef]);
  });

  it('unpacks a field of zero bits as a constant', async () => {
    expect([
      ...(await unpackCodes({ packingTemplate: 40, bitsPerCode: 0, pointCount: 2 })),
    ]).toEqual([0, 0]);
  });

  it.each([
    [{ packingTemplate: 3 }, 'packing template 5.3'],
    [{ packingTemplate: 40, hasBitmap: true }, 'bitmap'],
    [{ packingTemplate: 40, bitsPerCode: 17 }, '17 bits'],
  ])('refuses %o', async (field, reason) => {
    await expect(unpackCodes(field)).rejects.toThrow(reason);
  });

  it('refuses a reference value that is not a number', async () => {
    const dataSections = await packValues(GRID, PRESSURES_PA, -2);
    dataSections.writeFloatBE(NaN, 11);
    const field = { parameter: [0, 3, 0], surfaceType: 1, surfaceValue: 0, dataSections };
    const message = writeGribMessage({ runTimeMs: 0, forecastHour: 0 }, GRID, [field]);
    expect(() => readGribFields(message)).toThrow('invalid offset NaN');
  });

  it.each([
    ['width', 8, 2 ** 24],
    ['tile width', 24, 1],
  ])('refuses a corrupt image %s before decoding', async (_, offset, value) => {
    const [field] = readGribFields(await createMessage());
    const packedBytes = Buffer.from(field.packedBytes);
    packedBytes.writeUInt32BE(value, offset);
    await expect(unpackCodes({ ...field, packedBytes })).rejects.toThrow('not one tile of 1024');
  });

  it('refuses a message truncated at any length', async () => {
    const message = await createMessage();
    fc.assert(
      fc.property(fc.nat(message.length - 1), (length) => {
        expect(() => readGribFields(message.subarray(0, length))).toThrow(FormatError);
      }),
    );
  });

  it('throws nothing but FormatError when any byte is corrupt', async () => {
    const message = await createMessage();
    const decodeFile = async (bytes) => await Promise.all(readGribFields(bytes).map(unpackCodes));
    await fc.assert(
      fc.asyncProperty(fc.nat(message.length - 1), fc.nat(255), async (index, byte) => {
        const result = await decodeFile(message.with(index, byte)).catch((error) => error);
        expect(Array.isArray(result) || result instanceof FormatError).toBe(true);
      }),
    );
  });
});

describe('findMessageRanges', () => {
  const inventory = [
    '1:0:d=2026051221:TMP:30-0 mb above ground:anl:',
    '2.1:100:d=2026051221:UGRD:500 mb:anl:',
    '2.2:100:d=2026051221:VGRD:500 mb:anl:',
    '3:250:d=2026051221:HGT:1000 mb:anl:',
  ].join('\n');

  it('gives paired wind components one range', () => {
    expect(findMessageRanges(inventory, ['UGRD:500 mb', 'VGRD:500 mb'])).toEqual([
      { start: 100, end: 250 },
    ]);
  });

  it('leaves the range of the last message open', () => {
    expect(findMessageRanges(inventory, ['HGT:1000 mb'])).toEqual([{ start: 250, end: undefined }]);
  });

  it('ignores a line whose offset overflows', () => {
    const corruptInventory = inventory.replace('250', '9'.repeat(400));
    expect(() => findMessageRanges(corruptInventory, ['HGT:1000 mb'])).toThrow(FormatError);
  });

  it('matches a level exactly', () => {
    expect(() => findMessageRanges(inventory, ['TMP:30-0 mb'])).toThrow(
      'does not list TMP:30-0 mb',
    );
  });
});

describe('Lambert grid', () => {
  it('finds each node from its own position', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 450 }),
        fc.integer({ min: 1, max: 336 }),
        (column, row) => {
          expect(findNearestNode(RAP_GRID, getGridNode(RAP_GRID, column, row))).toMatchObject({
            column,
            row,
          });
        },
      ),
    );
  });

  it.each([
    ['Anchorage', 61.2, -149.9],
    ['Honolulu', 21.3, -157.9],
    ['San Juan', 18.4, -66.1],
    ['the South Pole', -90, 0],
  ])('has no node for %s', (_name, lat, lon) => {
    expect(findNearestNode(RAP_GRID, { lat, lon })).toBeNull();
  });
});
