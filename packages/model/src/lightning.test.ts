import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { encodeBinaryMessage } from './binary-message.ts';
import { decodeLightningBlock, encodeLightningBlock } from './lightning.ts';

test('a flash survives encoding to within 0.0025° and one second', () => {
  const flashArbitrary = fc.record({
    lat: fc.double({ min: 30, max: 40, noNaN: true }),
    lon: fc.double({ min: -107, max: -87, noNaN: true }),
    timeMs: fc.integer({ min: 295_000, max: 600_000 }),
  });
  fc.assert(
    fc.property(flashArbitrary, (flash) => {
      const block = { startTimeMs: 300_000, flashes: [flash], gapTimesMs: [] };
      const [decoded] = decodeLightningBlock(
        encodeLightningBlock(block, { lat: 35, lon: -97 }),
      ).flashes;
      expect(Math.abs(decoded.lat - flash.lat)).toBeLessThan(0.00251);
      expect(Math.abs(decoded.lon - flash.lon)).toBeLessThan(0.00251);
      expect(Math.abs(decoded.timeMs - flash.timeMs)).toBeLessThanOrEqual(1000);
    }),
  );
});

test('a gap outside the block is refused', () => {
  const header = { lat: 35, lon: -97, startTimeMs: 0, gapIndices: [1e308], flashCount: 0 };
  const bytes = encodeBinaryMessage({ ...header, codes: new Uint8Array() });
  expect(() => decodeLightningBlock(bytes)).toThrow('Invalid lightning block header');
});
