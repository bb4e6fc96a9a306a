import { findSite } from '@tornado/model/sites';
import { unprojectFromScreen } from '@tornado/render/camera';
import { getSlantRangeM } from '@tornado/science/beam-geometry';
import { getBearingDeg, getDestination, getDistanceM } from '@tornado/science/geodesy';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getVisibleWindow, isWindowInside } from './visible-window';

const KTLX = findSite('KTLX');
const VIEWPORT = { width: 390, height: 660 };

describe('getVisibleWindow', () => {
  it('contains the gate under any point of the screen', () => {
    const arbitraryView = fc.record({
      bearingDeg: fc.integer({ min: 0, max: 359 }),
      distanceM: fc.integer({ min: 0, max: 200_000 }),
      zoom: fc.integer({ min: 8, max: 13 }),
      tiltDeg: fc.constantFrom(0.5, 19.5),
      x: fc.integer({ min: 1, max: VIEWPORT.width - 1 }),
      y: fc.integer({ min: 1, max: VIEWPORT.height - 1 }),
    });
    fc.assert(
      fc.property(arbitraryView, ({ bearingDeg, distanceM, zoom, tiltDeg, x, y }) => {
        const camera = { ...getDestination(KTLX, bearingDeg, distanceM), zoom };
        const position = unprojectFromScreen({ x, y }, camera, VIEWPORT);
        const rangeM = getSlantRangeM(getDistanceM(KTLX, position), tiltDeg);
        const gate = {
          startAzimuthDeg: getBearingDeg(KTLX, position),
          azimuthSpanDeg: 0,
          minRangeM: rangeM,
          maxRangeM: rangeM,
        };
        expect(isWindowInside(gate, getVisibleWindow(KTLX, tiltDeg, camera, VIEWPORT))).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });

  it('is null when zoomed out', () => {
    expect(getVisibleWindow(KTLX, 0.5, { ...KTLX, zoom: 6 }, VIEWPORT)).toBeNull();
  });

  it('is null beyond the range of the radar', () => {
    expect(getVisibleWindow(KTLX, 0.5, { lat: 42, lon: -88, zoom: 10 }, VIEWPORT)).toBeNull();
  });
});
