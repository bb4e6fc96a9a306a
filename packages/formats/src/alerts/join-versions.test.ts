import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { joinWarningVersions } from './join-versions.ts';

const EXPIRY_TIME_MS = 100;

function createVersion(startTimeMs, endTimeMs, fields = {}) {
  return { id: 'a', startTimeMs, endTimeMs, expiryTimeMs: EXPIRY_TIME_MS, ...fields };
}

function listSpans(versions) {
  return joinWarningVersions(versions).map(({ startTimeMs, endTimeMs }) => [
    startTimeMs,
    endTimeMs,
  ]);
}

test('a version holds across a missing update', () => {
  expect(listSpans([createVersion(0, 10), createVersion(20, 100)])).toEqual([
    [0, 20],
    [20, 100],
  ]);
});

test('the last known version holds until the warning expires', () => {
  expect(listSpans([createVersion(0, 10)])).toEqual([[0, EXPIRY_TIME_MS]]);
});

test('a version does not end at the update of another warning', () => {
  const versions = [createVersion(0, 100), createVersion(20, 100, { id: 'b' })];
  expect(listSpans(versions)).toEqual([
    [0, 100],
    [20, 100],
  ]);
});

test('a correction replaces the version that it starts with', () => {
  const versions = [
    createVersion(0, 30, { level: 'emergency' }),
    createVersion(0, 0, { level: 'base' }),
  ];
  expect(joinWarningVersions(versions)).toMatchObject([{ level: 'emergency' }]);
});

test('versions in any order, with repeats, never overlap or leave a gap', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(EXPIRY_TIME_MS - 1), { minLength: 1 }), (startTimesMs) => {
      const spans = listSpans(startTimesMs.map((timeMs) => createVersion(timeMs, timeMs + 1)));
      const totalDurationMs = spans.reduce((sum, [start, end]) => sum + Math.abs(end - start), 0);
      expect(totalDurationMs).toBe(EXPIRY_TIME_MS - Math.min(...startTimesMs));
    }),
  );
});
