import { expect, test } from 'vitest';

import { selectOutlook } from './outlook.ts';
import { MS_PER_DAY } from './units.ts';

function createOutlook(kind: string, day: number, startDate: string) {
  const startTimeMs = Date.parse(`${startDate}T12:00Z`);
  return { kind, day, startTimeMs, expiryTimeMs: startTimeMs + MS_PER_DAY };
}

const OUTLOOKS = [
  createOutlook('tornado', 1, '2026-05-12'),
  createOutlook('tornado', 2, '2026-05-13'),
];

test.each([
  ['2026-05-12T05:50Z', 1],
  ['2026-05-13T11:59Z', 1],
  ['2026-05-13T12:00Z', 2],
  ['2026-05-14T12:00Z', undefined],
])('at %s, the outlook for today is the one issued as day %s', (time, expectedDay) => {
  const outlook = selectOutlook(OUTLOOKS, { kind: 'tornado', day: 1 }, Date.parse(time));
  expect(outlook?.day).toBe(expectedDay);
});

test('after a new day 1 is issued, the previous days 2 and 3 move up a day', () => {
  const kind = 'categorical';
  const outlooks = [
    createOutlook(kind, 1, '2026-12-10'),
    createOutlook(kind, 2, '2026-12-10'),
    createOutlook(kind, 3, '2026-12-11'),
  ];
  const nowMs = Date.parse('2026-12-10T06:15Z');
  const issuedDays = [1, 2, 3].map((day) => selectOutlook(outlooks, { kind, day }, nowMs)?.day);
  expect(issuedDays).toEqual([1, 3, undefined]);
});
