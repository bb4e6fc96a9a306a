import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { FormatError } from './problem.ts';
import { decodeMomentBundle, encodeMomentBundle } from './saved-moment-bundle.ts';
import { momentTextSchema } from './saved-moment.ts';
import { createMomentBundle } from './test/moment-bundle.ts';

test.each([
  ['title', 60, 'a'],
  ['title', 60, '🌪️'],
  ['note', 500, 'a'],
  ['note', 500, '👨‍👩‍👧‍👦'],
  ['note', 500, '🇺🇸'],
])('a %s holds exactly %i of %s', (field, maxLength, character) => {
  const isValid = (length) =>
    momentTextSchema.shape[field].safeParse(character.repeat(length)).success;
  expect([isValid(maxLength), isValid(maxLength + 1)]).toEqual([true, false]);
});

test('a bundle survives encoding', () => {
  const bundle = createMomentBundle();
  expect(decodeMomentBundle(encodeMomentBundle(bundle))).toEqual(bundle);
});

test('lightning keeps its flashes, to 500 m, and its gaps', () => {
  const startTimeMs = Date.parse('2024-04-28T03:00Z');
  const flash = { lat: 34.51, lon: -96.97, timeMs: startTimeMs + 60_000 };
  const block = { startTimeMs, flashes: [flash], gapTimesMs: [startTimeMs] };
  const lightning = { mapTimeMs: startTimeMs + 120_000, isComplete: false, blocks: [block] };

  const bundle = decodeMomentBundle(encodeMomentBundle({ ...createMomentBundle(), lightning }));

  const flashes = [{ ...flash, lat: expect.closeTo(34.51, 2), lon: expect.closeTo(-96.97, 2) }];
  expect(bundle.lightning).toEqual({ ...lightning, blocks: [{ ...block, flashes }] });
});

// Libraries and links hold this format. If this fails, change the schema and not the file.
test('a stored bundle of version 1 decodes', () => {
  const bytes = readFileSync(new URL('test/moment-version-1.zip', import.meta.url));
  const { view, overlays, patches } = decodeMomentBundle(bytes);
  expect(view).toMatchObject({ siteId: 'KTLX', gridView: { thresholdDbz: 10 } });
  expect(overlays[0].shapes).toHaveLength(1);
  expect([...patches[0].patch.codes]).toEqual([0, 1, 150, 255]);
});

test('a bundle that could not be decoded is refused when it is encoded', () => {
  expect(() => encodeMomentBundle({ ...createMomentBundle(), patches: [] })).toThrow(
    /patchProducts/,
  );
});

test('a damaged bundle decodes or throws FormatError', () => {
  const bytes = encodeMomentBundle(createMomentBundle());
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, value) => {
      try {
        decodeMomentBundle(bytes.with(index, value));
      } catch (error) {
        expect(error).toBeInstanceOf(FormatError);
      }
    }),
  );
});

test('a bundle that expands past the limit is refused', () => {
  const entries = unzipSync(encodeMomentBundle(createMomentBundle()));
  const bytes = zipSync({ ...entries, extra: new Uint8Array(17_000_000) }, { level: 1 });
  expect(() => decodeMomentBundle(bytes)).toThrow(FormatError);
});

const matchCause = (text) =>
  expect.objectContaining({
    cause: expect.objectContaining({ message: expect.stringContaining(text) }),
  });

test('an entry that understates its size stops expanding at the limit', () => {
  const bytes = Buffer.from(zipSync({ extra: new Uint8Array(17_000_000) }, { level: 1 }));
  // The uncompressed size, in the local header and in the central directory.
  for (const offset of [22, bytes.lastIndexOf('PK\x01\x02') + 24]) bytes.writeUInt32LE(1, offset);
  expect(() => decodeMomentBundle(bytes)).toThrow(matchCause('expands past'));
});

test('an oversized manifest is refused before it is parsed', () => {
  const bytes = zipSync({ 'moment.json': new Uint8Array(5_000_000) }, { level: 0 });
  expect(() => decodeMomentBundle(bytes)).toThrow(matchCause('has 5000000 bytes'));
});

test('a bundle whose sweep time cannot be formatted is refused', () => {
  const bundle = createMomentBundle();
  bundle.patches[0].patch.sweepTimeMs = 1e308;
  expect(() => decodeMomentBundle(encodeMomentBundle(bundle))).toThrow(FormatError);
});
