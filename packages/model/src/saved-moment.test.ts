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
