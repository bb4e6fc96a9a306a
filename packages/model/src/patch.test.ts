import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodePatch, encodePatch } from './patch.ts';
import { FormatError } from './problem.ts';

const patchArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 8 }))
  .chain(([azimuthCount, gateCount]) =>
    fc
      .uint8Array({ minLength: azimuthCount * gateCount, maxLength: azimuthCount * gateCount })
      .map((codes) => ({
        sweepTimeMs: Date.UTC(1999, 4, 3, 23, 56, 21),
        elevationDeg: 0.5,
        firstAzimuthDeg: 350,
        azimuthStepDeg: 0.5,
        azimuthCount,
        firstGateM: 2125,
        gateSpacingM: 250,
        gateCount,
        scale: 2,
        offset: 66,
        codes,
      })),
  );

test('decoding an encoded patch returns the same patch', () => {
  fc.assert(
    fc.property(patchArbitrary, (patch) => {
      expect(decodePatch(encodePatch(patch))).toEqual(patch);
    }),
  );
});

test('a patch truncated at any byte is rejected', () => {
  fc.assert(
    fc.property(patchArbitrary, fc.nat(), (patch, length) => {
      const bytes = encodePatch(patch);
      expect(() => decodePatch(bytes.subarray(0, length % bytes.length))).toThrow(FormatError);
    }),
  );
});
