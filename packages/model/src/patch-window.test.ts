import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  formatPatchRegion,
  parsePatchRegion,
  patchRegionNameSchema,
  snapPatchWindow,
} from './patch-window.ts';

const arbitraryWindow = fc
  .record({
    startAzimuthDeg: fc.integer({ min: -360, max: 720 }),
    azimuthSpanDeg: fc.integer({ min: 0, max: 360 }),
    minRangeM: fc.integer({ min: 0, max: 600_000 }),
    depthM: fc.integer({ min: 0, max: 600_000 }),
  })
  .map(({ depthM, ...window }) => ({ ...window, maxRangeM: window.minRangeM + depthM }));

describe('patch windows', () => {
  it('expands a window across north to the grid', () => {
    const window = { startAzimuthDeg: 352, azimuthSpanDeg: 25, minRangeM: 31e3, maxRangeM: 47e3 };
    expect(formatPatchRegion(snapPatchWindow(window))).toBe('az345-390_km20-60');
  });

  it('starts every full circle at north', () => {
    const window = { startAzimuthDeg: 100, azimuthSpanDeg: 355, minRangeM: 0, maxRangeM: 10e3 };
    expect(formatPatchRegion(snapPatchWindow(window))).toBe('az0-360_km0-20');
  });

  it('parses the name of any snapped window back to that window', () => {
    fc.assert(
      fc.property(arbitraryWindow, (window) => {
        const snapped = snapPatchWindow(window);
        expect(parsePatchRegion(formatPatchRegion(snapped))).toEqual(snapped);
      }),
    );
  });

  it.each([
    '',
    'FULL',
    'az241-300_km20-60',
    'az300-240_km20-60',
    'az015-30_km0-20',
    'az0-15_km0-500',
  ])('rejects the region name %j', (name) => {
    expect(patchRegionNameSchema.safeParse(name).success).toBe(false);
  });
});
