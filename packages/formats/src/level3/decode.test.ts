import { deflateSync } from 'node:zlib';

import { simulateMarkerProduct } from '@tornado/dev/simulation/level3-products';
import {
  writeHalfwords,
  writeMarkerProduct,
  writePacket,
} from '@tornado/dev/simulation/level3-writer';
import { getLiveScene } from '@tornado/dev/simulation/scene';
import { officialMarkersSchema } from '@tornado/model/official-markers';
import { FormatError } from '@tornado/model/problem';
import { findSite } from '@tornado/model/sites';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { decodeLevel3 } from './decode.ts';
import { MAX_PRODUCT_BYTES } from './message.ts';

const HEADING_BYTES = 30;
const site = findSite('KTLX');
const volumeTimeMs = Date.parse('2026-05-12T22:00Z');

const simulateProduct = (kind) =>
  simulateMarkerProduct(getLiveScene(site, volumeTimeMs), volumeTimeMs, kind);
const createProduct = (kind, packets, tableLines = []) =>
  writeMarkerProduct({ kind, site, volumeTimeMs }, { packets, tableLines });

/** Product 99 with one radial of four gates, from 359.5° to 0.5°. */
function createVelocityProduct({ gateCount = 4, radialCount = 1 } = {}) {
  const packetHeader = writeHalfwords(16, 0, gateCount, 0, 0, 999, radialCount);
  const file = createProduct('tvs', [
    packetHeader,
    writeHalfwords(4, 3595, 10),
    Buffer.of(0, 1, 2, 255),
  ]);
  const message = file.subarray(HEADING_BYTES);
  message.writeInt16BE(99, 0);
  message.writeInt16BE(99, 30);
  message.set(writeHalfwords(-635, 5), 60);
  return file;
}

/** Null for a FormatError; any other error fails the test. */
function tryDecode(file) {
  try {
    return decodeLevel3(file);
  } catch (error) {
    if (error instanceof FormatError) return null;
    throw error;
  }
}

describe('well-formed products', () => {
  it('converts radial levels to values on beam and gate centres', () => {
    expect(decodeLevel3(createVelocityProduct()).field).toEqual({
      azimuthsDeg: Float32Array.of(0),
      gateCount: 4,
      firstGateM: 125,
      gateSpacingM: 250,
      values: Float32Array.of(NaN, NaN, -63.5, 63),
    });
  });

  it('converts motion from 240° at 30 kt to a heading of 60°', () => {
    const cell = writePacket(2, writeHalfwords(0, 148), Buffer.from('" '));
    const file = createProduct('stormTracks', [cell], ['  A1       0/ 20   240/ 30     NO DATA']);
    expect(decodeLevel3(file).markers[0].motion).toEqual({
      headingDeg: 60,
      speedMps: expect.closeTo(15.43),
    });
  });

  it('reads an elevated TVS', () => {
    const file = createProduct('tvs', [writePacket(26, writeHalfwords(10, 10))]);
    expect(decodeLevel3(file).markers).toMatchObject([{ isElevated: true }]);
  });

  it('reads a product without its WMO heading', () => {
    const file = simulateProduct('tvs');
    expect(decodeLevel3(file.subarray(HEADING_BYTES))).toEqual(decodeLevel3(file));
  });

  it('reads a product split into zlib streams', () => {
    const file = simulateProduct('stormTracks');
    const streams = [file.subarray(0, 500), file.subarray(500)].map((part) => deflateSync(part));
    const broadcast = Buffer.concat([file.subarray(0, HEADING_BYTES), ...streams]);
    expect(decodeLevel3(broadcast)).toEqual(decodeLevel3(file));
  });
});

describe('damaged products', () => {
  it('keeps the markers of a truncated table, and reports it', () => {
    expect(decodeLevel3(simulateProduct('tvs').subarray(0, -20))).toMatchObject({
      markers: [{ attributes: null }],
      problems: [{ code: 'truncated-table' }],
    });
  });

  it('reports a table row whose symbol is missing', () => {
    const row = '  TVS    A1   100/ 20    50    60    70/ 2.0   >10.0  < 1.0/ 11.0    90/ 2.0';
    expect(decodeLevel3(createProduct('tvs', [], [row])).problems).toMatchObject([
      { code: 'missing-symbol' },
    ]);
  });

  it.each(['mesocyclones', 'tvs', 'stormTracks'])(
    'never reads truncated %s as complete',
    (kind) => {
      const file = simulateProduct(kind);
      for (let length = 0; length < file.length; length++) {
        expect(tryDecode(file.subarray(0, length))?.problems).not.toEqual([]);
      }
    },
  );

  it('rejects arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (bytes) => {
        expect(() => decodeLevel3(bytes)).toThrow(FormatError);
      }),
    );
  });

  const corruptFile = (file) =>
    fc
      .array(fc.tuple(fc.noBias(fc.nat(file.length - 1)), fc.nat(255)), { minLength: 1 })
      .map((edits) => {
        const copy = Buffer.from(file);
        for (const [offset, byte] of edits) copy[offset] = byte;
        return copy;
      });

  it.each(['mesocyclones', 'tvs', 'stormTracks'])(
    'reads corrupt %s as valid markers or not at all',
    (kind) => {
      const property = fc.property(corruptFile(simulateProduct(kind)), (file) => {
        const markersSchema = officialMarkersSchema.shape[kind].shape.markers;
        expect(markersSchema.safeParse(tryDecode(file)?.markers ?? []).error).toBeUndefined();
      });
      fc.assert(property, { numRuns: 500 });
    },
  );

  it('reads a corrupt radial product as a consistent field or not at all', () => {
    const property = fc.property(corruptFile(createVelocityProduct()), (file) => {
      const field = tryDecode(file)?.field;
      if (field) expect(field.values).toHaveLength(field.azimuthsDeg.length * field.gateCount);
    });
    fc.assert(property, { numRuns: 500 });
  });
});

describe('limits', () => {
  const oversized = Buffer.alloc(MAX_PRODUCT_BYTES + 1);

  it.each([
    ['file size', () => oversized, 'the limit is'],
    ['expanded size', () => deflateSync(oversized), 'expands past'],
    [
      'gate count',
      () => createVelocityProduct({ gateCount: 30_000, radialCount: 30_000 }),
      '30000 x 30000',
    ],
    [
      'symbol count',
      () => createProduct('tvs', [writePacket(12, Buffer.alloc(4 * 501))]),
      '500 symbols',
    ],
  ])('refuses an excessive %s', (_limit, createFile, expectedMessage) => {
    expect(() => decodeLevel3(createFile())).toThrow(expectedMessage);
  });
});

it('refuses a product of thousands of zlib streams', () => {
  const streams = [deflateSync(createVelocityProduct()), ...Array(2000).fill(deflateSync('a'))];
  expect(() => decodeLevel3(Buffer.concat(streams))).toThrow(FormatError);
});

it.each([0, NaN, Infinity])('refuses an accumulation whose scale is %d', (scale) => {
  const message = createVelocityProduct().subarray(HEADING_BYTES);
  for (const offset of [0, 30]) message.writeInt16BE(170, offset);
  message.writeFloatBE(scale, 60);
  expect(() => decodeLevel3(message)).toThrow('invalid scale');
});
