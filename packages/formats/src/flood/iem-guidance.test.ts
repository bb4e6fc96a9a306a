import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseIemGuidance } from './iem-guidance.ts';

const parseRows = (ffg) => parseIemGuidance({ forecast_initial_time: '2026-05-12T18:00:00Z', ffg });

test('reads millimetres by duration, in any order', () => {
  const rows = [6, 3, 1].map((hour) => ({ hour, ffg_mm: 40 + hour }));
  expect(parseRows(rows)).toEqual({
    issueTimeMs: Date.parse('2026-05-12T18:00Z'),
    depthsM: { 1: 0.041, 3: 0.043 },
  });
});

test.each([null, -9999])('a value of %s is missing, not zero', (value) => {
  expect(parseRows([{ hour: 1, ffg_mm: value }]).depthsM).toEqual({ 1: null, 3: null });
});

test('refuses arbitrary JSON with a FormatError', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (json) => {
      expect(() => parseIemGuidance(json)).toThrow(FormatError);
    }),
  );
});
