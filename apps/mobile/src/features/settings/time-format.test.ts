import { expect, test } from 'vitest';

import { createTimeFormat } from './time-format';

// The test process runs in America/Chicago.
test.each([
  [undefined, '2013-05-20T20:16Z', '3:16 PM'],
  [undefined, '2013-05-21T05:05Z', '12:05 AM'],
  ['America/Denver', '2013-05-20T20:16Z', '2:16 PM MDT'],
  ['America/Phoenix', '2013-05-20T20:16Z', '1:16 PM MST'],
  ['America/Chicago', '2021-12-11T03:27Z', '9:27 PM CST'],
  ['UTC', '2013-05-21T00:05Z', '00:05 UTC'],
])('in zone %s, %s reads %s', (timeZone, isoTime, expected) => {
  expect(createTimeFormat(timeZone).formatTime(Date.parse(isoTime))).toBe(expected);
});

test('an evening after 00Z keeps its local date', () => {
  expect(createTimeFormat(undefined).formatDateTime(Date.parse('1999-05-04T00:23Z'))).toBe(
    'May 3, 1999 · 7:23 PM CDT',
  );
});

test.each([
  [-2, '0 s ago'],
  [59, '59 s ago'],
  [60, '1 min ago'],
  [3600, '1 h ago'],
  [7500, '2 h 5 min ago'],
  [259_200, '3 days ago'],
])('an age of %i s reads %s', (ageSeconds, expected) => {
  expect(createTimeFormat(undefined).formatAge(ageSeconds * 1000)).toBe(expected);
});
