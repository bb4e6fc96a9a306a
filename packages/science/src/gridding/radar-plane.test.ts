import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { getDestination } from '../geodesy.ts';
import { getPlaneDistanceM, movePoint, projectToPlane, RADAR_ORIGIN } from './radar-plane.ts';

it('keeps the azimuth and range of any position to within a metre', () => {
  fc.assert(
    fc.property(
      fc.record({
        lat: fc.integer({ min: 10, max: 66 }),
        lon: fc.integer({ min: -170, max: 170 }),
      }),
      fc.integer({ min: 0, max: 359 }),
      fc.integer({ min: 0, max: 460_000 }),
      (site, azimuthDeg, rangeM) => {
        const point = projectToPlane(site, getDestination(site, azimuthDeg, rangeM));
        expect(getPlaneDistanceM(point, movePoint(RADAR_ORIGIN, azimuthDeg, rangeM))).toBeLessThan(
          1,
        );
      },
    ),
  );
});
