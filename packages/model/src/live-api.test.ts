import { randomBytes } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { decodeWedge, encodeWedge } from './live-api.ts';
import { encodePatch } from './patch.ts';
import { FormatError } from './problem.ts';
import { createMomentBundle } from './test/moment-bundle.ts';

function createWedge(codes) {
  const [{ patch }] = createMomentBundle().patches;
  const patchBytes = encodePatch({ ...patch, azimuthCount: 1, gateCount: codes.length, codes });
  return encodeWedge({ siteId: 'KTLX', product: 'REF', tiltDeg: 0.5 }, deflateRawSync(patchBytes));
}

test('a wedge of many DEFLATE slices keeps its codes', () => {
  const codes = randomBytes(400_000).map((byte) => byte % 16);
  expect(codes.equals(decodeWedge(createWedge(codes)).patch.codes)).toBe(true);
});

test('a wedge that expands past the limit is refused', () => {
  expect(() => decodeWedge(createWedge(new Uint8Array(5_000_000)))).toThrow(FormatError);
});

test('a truncated wedge is a FormatError', () => {
  expect(() => decodeWedge(createWedge(new Uint8Array(4)).subarray(0, -9))).toThrow(FormatError);
});
