import { describe, expect, it } from 'vitest';

import { selectStormMotion } from './default-motion.ts';

const official = { headingDeg: 53, speedMps: 14 };
const tracked = { headingDeg: 70, speedMps: 11 };

/** A west wind that gains 5 m/s per km, so that its 0-6 km mean is 15 m/s. */
function createProfile(heightsM: number[]) {
  return heightsM.map((heightAboveRadarM) => ({
    heightAboveRadarM,
    eastwardMps: heightAboveRadarM / 200,
    northwardMps: 0,
  }));
}

function estimateFromHeights(heightsM: number[]) {
  return selectStormMotion({ official: null, tracked: null, windProfile: createProfile(heightsM) });
}

describe('selectStormMotion', () => {
  const windProfile = createProfile([1000, 3000, 5000]);

  it('prefers the official motion', () => {
    expect(selectStormMotion({ official, tracked, windProfile })).toEqual({
      ...official,
      source: 'official',
    });
  });

  it('prefers tracking to the wind profile', () => {
    expect(selectStormMotion({ official: null, tracked, windProfile })).toEqual({
      ...tracked,
      source: 'tracked',
    });
  });

  it('falls back on the mean wind below 6 km', () => {
    expect(estimateFromHeights([1000, 3000, 5000, 9000])).toEqual({
      headingDeg: 90,
      speedMps: 15,
      source: 'windProfile',
    });
  });

  it('gives no extra weight to densely measured heights', () => {
    expect(
      estimateFromHeights([250, 500, 750, 1000, 1250, 1500, 2500, 3500, 4500, 5500]).speedMps,
    ).toBeCloseTo(15, 0);
  });

  it('is unknown when the profile covers only the boundary layer', () => {
    expect(estimateFromHeights([500, 1000, 1500, 2000])).toBeNull();
  });

  it('is unknown without any source', () => {
    expect(estimateFromHeights([])).toBeNull();
  });
});
