import { expect, test } from 'vitest';

import { selectOutlook } from './outlook.ts';

const OUTLOOKS = [
  { kind: 'tornado', day: 1, expiryTimeMs: Date.parse('2026-05-13T12:00Z') },
  { kind: 'tornado', day: 2, expiryTimeMs: Date.parse('2026-05-14T12:00Z') },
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
