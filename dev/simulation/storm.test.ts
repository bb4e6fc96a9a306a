import { MS_PER_MINUTE } from '@tornado/model/units';
import { expect, it } from 'vitest';

import { createSupercell, getDebrisFraction, getVortex } from './storm.ts';

const METERS_PER_DEGREE = 111_195;

const storm = createSupercell({
  position: { lat: 0, lon: 0 },
  motion: { headingDeg: 90, speedMps: 20 },
  tilt: { headingDeg: 0, slope: 0.5 },
  mesocycloneDeltaVMps: 30,
  peakDeltaVMps: 70,
  tornadoStartTimeMs: -20 * MS_PER_MINUTE,
  debrisStartTimeMs: -10 * MS_PER_MINUTE,
  peakTimeMs: 0,
  tornadoEndTimeMs: 10 * MS_PER_MINUTE,
});

it.each([-10, 10])('moves the vortex along its heading, %i minutes from the peak', (minutes) => {
  const { lat, lon } = getVortex(storm, minutes * MS_PER_MINUTE);

  expect(lat).toBeCloseTo(0);
  expect(lon * METERS_PER_DEGREE).toBeCloseTo(20 * 60 * minutes, 0);
});

it('leans the vortex by its tilt', () => {
  expect(getVortex(storm, 0, 4000).lat * METERS_PER_DEGREE).toBeCloseTo(2000, 0);
});

it.each([
  [-70, 0],
  [-20, 30],
  [-10, 50],
  [0, 70],
  [5, 50],
  [10, 30],
  [60, 0],
])('has a ΔV, %i minutes from the peak, of %i m/s', (minutes, expectedMps) => {
  expect(getVortex(storm, minutes * MS_PER_MINUTE).deltaVMps).toBeCloseTo(expectedMps);
});

it('has debris from its debris start time to the end of the tornado', () => {
  const fractions = [-11, -10, 10, 11].map((minutes) =>
    getDebrisFraction(storm, minutes * MS_PER_MINUTE),
  );

  expect(fractions).toEqual([0, 1, 1, 0]);
});
