import { describe, expect, it } from 'vitest';

import { cleanProfile, isProfileTruncated } from './clean-profile.ts';

const SURFACE = { pHpa: 1000, hM: 100, tC: 30, tdC: 20, uKt: 0, vKt: 10 };
const MIDDLE = { pHpa: 400, hM: 7400, tC: -20, tdC: -30, uKt: 40, vKt: 20 };
const TOP = { pHpa: 160, hM: 13_600, tC: -60, tdC: -70, uKt: 60, vKt: 30 };
const PROFILE = [SURFACE, MIDDLE, TOP];
const NO_WIND = { uKt: null, vKt: null };

describe('cleanProfile', () => {
  it('sorts levels and drops duplicates', () => {
    expect(cleanProfile([TOP, MIDDLE, SURFACE, MIDDLE])).toEqual(PROFILE);
  });

  it('starts at the lowest complete level', () => {
    expect(cleanProfile([{ ...SURFACE, pHpa: 1010, hM: 10, tdC: null }, ...PROFILE])).toEqual(
      PROFILE,
    );
  });

  it('fills a gap linearly in ln p', () => {
    expect(cleanProfile([SURFACE, { ...MIDDLE, tC: null }, TOP])[1].tC).toBeCloseTo(-15);
  });

  it('repeats the last wind above it', () => {
    expect(cleanProfile([SURFACE, MIDDLE, { ...TOP, ...NO_WIND }])[2]).toMatchObject({
      uKt: 40,
      vKt: 20,
    });
  });

  it('caps the dewpoint at the temperature', () => {
    expect(cleanProfile([{ ...SURFACE, tdC: 31 }, MIDDLE])[0].tdC).toBe(30);
  });

  it.each([
    ['wind', NO_WIND],
    ['temperature', { tC: null }],
  ])('refuses a profile whose %s ends below 6 km', (_name, override) => {
    expect(() => cleanProfile([SURFACE, { ...MIDDLE, ...override }])).toThrow('ends below 6 km');
  });

  it('refuses an empty profile', () => {
    expect(() => cleanProfile([])).toThrow('no complete level');
  });

  it('refuses heights in feet', () => {
    const levels = PROFILE.map((level) => ({ ...level, hM: level.hM / 0.3048 }));
    expect(() => cleanProfile(levels)).toThrow('heights in metres do not match the pressures');
  });
});

it('marks only a profile that ends below the 200 hPa level as truncated', () => {
  expect([PROFILE, [SURFACE, MIDDLE]].map(isProfileTruncated)).toEqual([false, true]);
});
