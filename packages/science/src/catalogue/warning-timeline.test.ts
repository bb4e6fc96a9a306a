import { MS_PER_MINUTE } from '@tornado/model/units';
import { expect, it } from 'vitest';

import { createWarningTimeline } from './warning-timeline.ts';

const toMs = (minutes) => minutes * MS_PER_MINUTE;
const TRACK = [
  { lat: 35.5, lon: -97.9, timeMs: toMs(20) },
  { lat: 35.5, lon: -97.1, timeMs: toMs(60) },
];

function createVersion(issueMinute, startMinute, endMinute, { west = -98, ...overrides } = {}) {
  return {
    id: `issued-${issueMinute}`,
    event: 'tornadoWarning',
    level: 'base',
    issueTimeMs: toMs(issueMinute),
    startTimeMs: toMs(startMinute),
    endTimeMs: toMs(endMinute),
    expiryTimeMs: toMs(endMinute),
    polygons: [
      [
        [
          [west, 35],
          [-97, 35],
          [-97, 36],
          [west, 36],
          [west, 35],
        ],
      ],
    ],
    ...overrides,
  };
}

it('measures the lead time from the issue of the warning over the touchdown point', () => {
  expect(createWarningTimeline(TRACK, [createVersion(4, 15, 50)]).leadTimeMs).toBe(toMs(16));
});

it('gives no lead time for a warning that covered only a later part of the path', () => {
  const timeline = createWarningTimeline(TRACK, [createVersion(4, 4, 60, { west: -97.5 })]);
  expect(timeline).toMatchObject({
    leadTimeMs: null,
    items: [{ kind: 'warning' }, { kind: 'expiry' }],
  });
});

it('ignores a warning that ended before touchdown, and a severe thunderstorm warning', () => {
  const versions = [
    createVersion(0, 0, 19),
    createVersion(5, 5, 60, { event: 'severeThunderstormWarning' }),
  ];
  expect(createWarningTimeline(TRACK, versions).items).toEqual([]);
});

it.each([
  [30, true],
  [25, false],
])(
  'after a version ending at minute %i, an upgrade at 30 has isTimeExact=%s',
  (endMinute, isTimeExact) => {
    const versions = [
      createVersion(4, 4, endMinute),
      createVersion(4, 30, 60, { level: 'emergency' }),
    ];
    expect(createWarningTimeline(TRACK, versions).items[1]).toEqual({
      kind: 'emergency',
      timeMs: toMs(30),
      isTimeExact,
    });
  },
);
