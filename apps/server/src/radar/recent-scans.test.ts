import { expect, test } from 'vitest';

import { findNewestCut } from './recent-scans.ts';

function createScan(scanId, tiltsDeg, sweepTimesMs) {
  const cuts = tiltsDeg.map((tiltDeg, cutIndex) => ({ cutIndex, tiltDeg, sweepTimesMs }));
  return { scanId, detail: { cuts } };
}

const FINISHED_SCAN = createScan('finished', [0.5, 0.9, 0.5, 1.3], { REF: 1, VEL: 2 });
const GROWING_SCAN = createScan('growing', [0.5], { REF: 3 });

test.each([
  ['a SAILS repeat', [FINISHED_SCAN], 'REF', { scanId: 'finished', cutIndex: 2 }],
  ['a growing scan', [FINISHED_SCAN, GROWING_SCAN], 'REF', { scanId: 'growing', cutIndex: 0 }],
  [
    'the last scan with the product',
    [FINISHED_SCAN, GROWING_SCAN],
    'VEL',
    { scanId: 'finished', cutIndex: 2 },
  ],
  [
    'cut 0 of an undecoded scan',
    [FINISHED_SCAN, { scanId: 'new' }],
    'REF',
    { scanId: 'new', cutIndex: 0 },
  ],
  ['nothing when no scan has the product', [FINISHED_SCAN], 'CC', undefined],
])('finds %s', (_, scans, product, expectedCut) => {
  expect(findNewestCut(scans, product)).toEqual(expectedCut);
});
