import { MPS_PER_KNOT } from '@tornado/model/units';
import { describe, expect, it } from 'vitest';

import { computeStp, findLimitingIngredient, rateStp } from './stp.ts';

const createShear = (shearMps) => ({ shear06Kt: shearMps / MPS_PER_KNOT });
/** Every term is 1. */
const NEUTRAL_INPUTS = { mlcape: 1500, lclM: 1000, srh01: 150, mlcin: -50, ...createShear(20) };

describe('check 8: STP on both sides of every clamp', () => {
  it.each([
    ['an LCL of 990 m', { lclM: 990 }, 1],
    ['an LCL of 1010 m', { lclM: 1010 }, 0.99],
    ['an LCL of 1990 m', { lclM: 1990 }, 0.01],
    ['an LCL of 2010 m', { lclM: 2010 }, 0],
    ['shear of 12.4 m/s', createShear(12.4), 0],
    ['shear of 12.6 m/s', createShear(12.6), 0.63],
    ['shear of 29.8 m/s', createShear(29.8), 1.49],
    ['shear of 30.2 m/s', createShear(30.2), 1.5],
    ['CIN of -47 J/kg', { mlcin: -47 }, 1],
    ['CIN of -53 J/kg', { mlcin: -53 }, 0.98],
    ['CIN of -197 J/kg', { mlcin: -197 }, 0.02],
    ['CIN of -203 J/kg', { mlcin: -203 }, 0],
    ['helicity of 3 m²/s²', { srh01: 3 }, 0.02],
    ['helicity of -3 m²/s²', { srh01: -3 }, 0],
    ['two terms that would be negative', { srh01: -150, mlcin: -350 }, 0],
    ['CAPE and helicity, which have no cap', { mlcape: 6000, srh01: 600 }, 16],
  ])('%s', (_name, override, expectedStp) => {
    expect(computeStp({ ...NEUTRAL_INPUTS, ...override })).toBeCloseTo(expectedStp, 9);
  });
});

it.each([
  [0.24, 'unfavourable'],
  [0.26, 'marginal'],
  [0.94, 'marginal'],
  [0.96, 'supportive'],
])('rates an STP of %s, by its displayed value, as %s', (stp, rating) => {
  expect(rateStp(stp)).toBe(rating);
});

describe('findLimitingIngredient', () => {
  it('returns the ingredient with the smallest term', () => {
    expect(findLimitingIngredient({ ...NEUTRAL_INPUTS, mlcape: 900, lclM: 1700 })).toBe('lclM');
  });

  it('returns null when no term is below 1', () => {
    expect(findLimitingIngredient({ ...NEUTRAL_INPUTS, ...createShear(25) })).toBeNull();
  });
});
