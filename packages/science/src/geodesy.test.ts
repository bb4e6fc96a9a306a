import { expect, test } from 'vitest';

import { getAzimuthDifferenceDeg, getBearingDeg, getDestination, getDistanceM } from './geodesy.ts';

// 38 km toward 254°, from Py-ART's cartesian_to_geographic_aeqd.
const ORIGIN = { lat: 35.3334, lon: -97.2778 };
const TARGET = { lat: 35.2385369, lon: -97.68000529 };

test('destination matches Py-ART', () => {
  expect(getDestination(ORIGIN, 254, 38_000)).toEqual({
    lat: expect.closeTo(TARGET.lat, 6),
    lon: expect.closeTo(TARGET.lon, 6),
  });
});

test('distance matches Py-ART', () => {
  expect(getDistanceM(ORIGIN, TARGET)).toBeCloseTo(38_000, 1);
});

test('a westward bearing is positive', () => {
  expect(getBearingDeg(ORIGIN, TARGET)).toBeCloseTo(254, 4);
});

test('azimuth difference takes the shorter rotation across north', () => {
  expect(getAzimuthDifferenceDeg(350, 10)).toBe(20);
  expect(getAzimuthDifferenceDeg(10, 350)).toBe(-20);
});
