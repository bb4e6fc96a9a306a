import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { ChunkBucket } from './chunk-bucket.ts';

const NOW_MS = Date.parse('2026-05-12T22:00Z');
const VOLUME_DURATION_MS = 300_000;

/** A ring whose directory `newestNumber - age` holds the volume of that age, unless it is skipped. */
function createRing({ newestNumber, directoryCount, skippedAge, hasLeftovers }) {
  const agesByPrefix = new Map();
  for (let age = 0; age < directoryCount; age++) {
    const prefix = `KTLX/${((newestNumber - age + 998) % 999) + 1}/`;
    if (age !== skippedAge) agesByPrefix.set(prefix, age);
    else if (hasLeftovers) agesByPrefix.set(prefix, age + 999);
  }
  const ring = {
    requestCount: 0,
    async listObjects({ prefix, delimiter }) {
      ring.requestCount++;
      if (delimiter) return { commonPrefixes: [...agesByPrefix.keys()].sort() };
      const startTime = new Date(NOW_MS - agesByPrefix.get(prefix) * VOLUME_DURATION_MS);
      const digits = startTime.toISOString().replace(/\D/g, '');
      return { objects: [{ key: `${prefix}${digits.slice(0, 8)}-${digits.slice(8, 14)}-001-S` }] };
    },
  };
  return ring;
}

test('finds the newest volume in at most 50 requests, past an absent or stale directory', async () => {
  const ringArbitrary = fc.record({
    newestNumber: fc.integer({ min: 1, max: 999 }),
    directoryCount: fc.integer({ min: 1, max: 999 }),
    skippedAge: fc.integer({ min: 1, max: 70 }),
    hasLeftovers: fc.boolean(),
  });
  const property = fc.asyncProperty(ringArbitrary, async (options) => {
    const ring = createRing(options);
    const chunk = await new ChunkBucket(
      ring,
      { getTimeMs: () => NOW_MS },
      'KTLX',
    ).findNewestChunk();

    expect(chunk).toMatchObject({ volumeNumber: options.newestNumber, scanId: '20260512_220000' });
    expect(ring.requestCount).toBeLessThanOrEqual(50);
  });
  await fc.assert(property, { numRuns: 500 });
});
