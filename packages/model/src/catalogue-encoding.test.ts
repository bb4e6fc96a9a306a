import { expect, test } from 'vitest';

import { decodeEvents } from './catalogue-encoding.ts';
import { FormatError } from './problem.ts';

test.each([
  ['no tables', '{}'],
  ['half a position', '[{"paths":[[35]],"columns":[]}]'],
  ['a short column', '[{"paths":[[]],"columns":[{"name":"id","values":[]}]}]'],
  ['an infinite value', '[{"paths":[[]],"columns":[{"name":"startTimeMs","values":[1e999]}]}]'],
])('a catalogue with %s is a FormatError', (_, tables) => {
  expect(() => decodeEvents(tables)).toThrow(FormatError);
});
