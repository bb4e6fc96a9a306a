import { expect, test } from 'vitest';

import { getSweepKey } from './library-schema';

test('two custom products of one sweep have different keys', () => {
  const view = { siteId: 'KTLX', frameTimeMs: 0, tiltDeg: 0.5, mode: '2d' };
  const getKey = (id) => getSweepKey({ ...view, product: { id, revision: 1 } });
  expect(getKey('first')).not.toBe(getKey('second'));
});
