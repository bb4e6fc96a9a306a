import { expect, test } from 'vitest';

import { buildElevatedPoints } from './elevated-points.ts';

const SITE = { lat: 35, lon: -97 };
const BOX = { eastM: 0, northM: 0, widthM: 88_000 };
const POINT_SET = {
  positions: [
    { lat: 35.1, lon: -97 },
    { lat: 36, lon: -97 },
  ],
  color: '#FFFFFF',
  radius: 3,
};

test('only points inside the box get a mark, at the height of their set', () => {
  const [{ paths }] = buildElevatedPoints(SITE, BOX, {
    pointSets: [{ ...POINT_SET, heightM: 9000 }],
  });
  expect(paths.map(([start]) => start)).toEqual([
    { eastM: 0, northM: expect.closeTo(11_120, -2), heightM: 9000 },
  ]);
});

test('a point set without a height is left out', () => {
  expect(buildElevatedPoints(SITE, BOX, { pointSets: [POINT_SET] })).toEqual([]);
});
