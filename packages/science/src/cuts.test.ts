import { expect, test } from 'vitest';

import { findSweepWithMoment, groupSweepsIntoCuts } from './cuts.ts';

const createSurveillanceSweep = (elevationDeg) => ({
  elevationDeg,
  targetElevationDeg: null,
  moments: { REF: {} },
});
const createDopplerSweep = (elevationDeg) => ({
  elevationDeg,
  targetElevationDeg: null,
  moments: { REF: {}, VEL: {} },
});
const createSplitCut = (elevationDeg) => [
  createSurveillanceSweep(elevationDeg),
  createDopplerSweep(elevationDeg),
];

test('joins the two sweeps of a split cut', () => {
  const cuts = groupSweepsIntoCuts([...createSplitCut(0.48), createDopplerSweep(1.8)]);
  expect(cuts.map((cut) => cut.sweeps.length)).toEqual([2, 1]);
});

test('gives a SAILS repeat its own cut at the same tilt', () => {
  const cuts = groupSweepsIntoCuts([
    ...createSplitCut(0.48),
    createDopplerSweep(1.8),
    ...createSplitCut(0.43),
  ]);
  expect(cuts.map((cut) => cut.tiltDeg)).toEqual([0.5, 1.8, 0.5]);
});

test('prefers the planned elevation to the measured one', () => {
  const [cut] = groupSweepsIntoCuts([{ ...createDopplerSweep(0.4), targetElevationDeg: 0.483 }]);
  expect(cut.tiltDeg).toBe(0.5);
});

test("takes a split cut's reflectivity from its surveillance sweep", () => {
  const sweeps = createSplitCut(0.48);
  expect(findSweepWithMoment(groupSweepsIntoCuts(sweeps)[0], 'REF')).toBe(sweeps[0]);
});
