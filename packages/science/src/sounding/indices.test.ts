import { simulateProfile } from '@tornado/dev/weather/soundings/atmosphere';
import { MPS_PER_KNOT } from '@tornado/model/units';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeIndices } from './indices.ts';
import { getHelicity, getRightMoverMotion } from './kinematics.ts';

const LEVELS = simulateProfile({ lat: 35.3, lon: -97.3 });

it('measures helicity as twice the area that the hodograph sweeps', () => {
  const radiusKt = 10 / MPS_PER_KNOT;
  const semicircle = Array.from({ length: 101 }, (_, index) => ({
    pHpa: 1000 - index,
    hM: 10 * index,
    uKt: -radiusKt * Math.cos((Math.PI * index) / 100),
    vKt: radiusKt * Math.sin((Math.PI * index) / 100),
  }));
  expect(getHelicity(semicircle, 1000, { uKt: 0, vKt: 0 })).toBeCloseTo(Math.PI * 100, 0);
});

it('moves a supercell 7.5 m/s south of a straight westerly hodograph', () => {
  const levels = LEVELS.map((level) => ({ ...level, uKt: level.hM / 100, vKt: 0 }));
  expect(getRightMoverMotion(levels).vKt * MPS_PER_KNOT).toBeCloseTo(-7.5);
});

it('gives calm air no helicity', () => {
  const levels = LEVELS.map((level) => ({ ...level, uKt: 0, vKt: 0 }));
  expect(computeIndices(levels)).toMatchObject({ srh01: 0, srh03: 0, stp: 0 });
});

it('gives an isothermal profile neither CAPE nor CIN', () => {
  const levels = LEVELS.map((level) => ({ ...level, tC: 0, tdC: -10 }));
  expect(computeIndices(levels)).toMatchObject({ mlcape: 0, mlcin: 0 });
});

it('gives finite indices from saturated tropical air to dry arctic air', () => {
  fc.assert(
    fc.property(fc.integer({ min: -55, max: 15 }), fc.nat(30), (offsetC, depressionC) => {
      const levels = LEVELS.map((level) => ({
        ...level,
        tC: level.tC + offsetC,
        tdC: level.tC + offsetC - depressionC,
      }));
      expect(Object.values(computeIndices(levels)).every(Number.isFinite)).toBe(true);
    }),
  );
});
