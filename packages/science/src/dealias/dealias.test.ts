import { countWrongGates, foldSweep } from '@tornado/dev/refold';
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED } from '@tornado/model/volume';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getMomentField } from '../polar-field.ts';
import {
  addFields,
  createDisc,
  createLocalField,
  createNoise,
  createRankineFlow,
  createSweep,
  createUniformWind,
} from '../rotation/test/constructed-sweep.ts';
import { dealiasSweep, dealiasVolume, INITIAL_DEALIAS_STATE } from './dealias.ts';

const NYQUIST_MPS = 26;
const RADAR = { azimuthDeg: 0, rangeM: 0 };
/** 41 m/s toward the east. */
const STRONG_WIND = createUniformWind(90, 80);

function createFullSweep(velocity, options = {}) {
  return createSweep({ center: RADAR, echoRadiusM: 40_000, velocity, ...options });
}

function countErrors(trueSweep, nyquist = NYQUIST_MPS, state = INITIAL_DEALIAS_STATE) {
  return countWrongGates(dealiasSweep(foldSweep(trueSweep, nyquist), state).field, trueSweep);
}

describe('a single sweep', () => {
  it('unfolds a noisy uniform wind', () => {
    expect(countErrors(createFullSweep(addFields(STRONG_WIND, createNoise(5))))).toBe(0);
  });

  it('unfolds three folds at the lowest clear-air Nyquist velocity', () => {
    expect(countErrors(createFullSweep(STRONG_WIND), 8)).toBe(0);
  });

  it('unfolds both sides of a hurricane twice', () => {
    const hurricane = createRankineFlow({ azimuthDeg: 170, rangeM: 70_000 }, 330, 40_000);
    expect(countErrors(createFullSweep(hurricane, { echoRadiusM: 120_000 }))).toBe(0);
  });

  it('keeps a jump of a whole Nyquist interval on its turbulent shear line', () => {
    const center = { azimuthDeg: 180, rangeM: 120_000 };
    const noise = createNoise(1);
    // The velocity changes by 52 m/s: abruptly along 8 km of the line, and over 20 km elsewhere.
    const velocity = createLocalField(center, (acrossM, alongM) => {
      const isAbrupt = Math.abs(alongM) < 4000;
      const shearMps = NYQUIST_MPS * (isAbrupt ? Math.sign(acrossM) : Math.tanh(acrossM / 10_000));
      const turbulenceMps = isAbrupt && Math.abs(acrossM) < 1000 ? 8 : 1;
      const backgroundMps = 2 + acrossM / 2000;
      return backgroundMps + shearMps + turbulenceMps * noise();
    });
    const sweep = createSweep({ center, velocity, azimuthSpacingDeg: 0.5, echoRadiusM: 40_000 });
    expect(countErrors(sweep)).toBe(0);
  });

  it('unfolds a half sweep in which most gates are folded', () => {
    expect(
      countErrors(createFullSweep(STRONG_WIND, { startAzimuthDeg: 0, radialCount: 180 })),
    ).toBe(0);
  });

  it('unfolds rays that overlap unevenly over two rotations', () => {
    expect(
      countErrors(createFullSweep(STRONG_WIND, { azimuthSpacingDeg: 0.97, radialCount: 700 })),
    ).toBe(0);
  });

  it('unfolds each sector by its own Nyquist velocity', () => {
    const getNyquistMps = (azimuthDeg) => (azimuthDeg > 70 && azimuthDeg < 110 ? 21 : 30);
    expect(countErrors(createFullSweep(STRONG_WIND), getNyquistMps)).toBe(0);
  });

  it('unfolds a distant, wholly folded cell from the wind near the radar', () => {
    const nearEcho = createDisc(RADAR, 40_000, 1, 0);
    const cell = createDisc({ azimuthDeg: 90, rangeM: 110_000 }, 5000, 1, 0);
    const velocity = (eastM, northM) =>
      nearEcho(eastM, northM) || cell(eastM, northM) ? STRONG_WIND(eastM, northM) : NaN;
    expect(countErrors(createFullSweep(velocity, { echoRadiusM: 120_000 }))).toBe(0);
  });

  it('leaves a sweep with no Nyquist velocity as stored', () => {
    const sweep = { ...createFullSweep(createNoise(60)), nyquistMps: new Float32Array(360) };
    expect(countWrongGates(dealiasSweep(sweep).field, sweep)).toBe(0);
  });

  it('leaves 99% of pure noise as stored', () => {
    const noise = createFullSweep(createNoise(NYQUIST_MPS));
    expect(countErrors(noise) / noise.moments.VEL.codes.length).toBeLessThan(0.01);
  });

  it.each([CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED])(
    'gives no value to gates of code %i',
    (code) => {
      const sweep = foldSweep(createFullSweep(STRONG_WIND), NYQUIST_MPS);
      sweep.moments.VEL.codes.fill(code);
      expect(dealiasSweep(sweep).field.values.every(Number.isNaN)).toBe(true);
    },
  );

  it('changes any small sweep only by whole Nyquist intervals', () => {
    const options = fc.record({
      radialCount: fc.nat(12),
      azimuthSpacingDeg: fc.constantFrom(0.5, 1, 40),
      echoRadiusM: fc.nat(5000),
      startAzimuthDeg: fc.nat(359),
    });
    fc.assert(
      fc.property(options, fc.integer({ min: 8, max: 35 }), (sweepOptions, nyquistMps) => {
        const sweep = foldSweep(createFullSweep(createNoise(60), sweepOptions), nyquistMps);
        const stored = getMomentField(sweep, 'VEL').values;
        const foldCounts = dealiasSweep(sweep).field.values.map(
          (velocityMps, index) => (velocityMps - stored[index]) / (2 * nyquistMps),
        );
        expect(foldCounts.every((count) => Math.abs(count - Math.round(count)) < 1e-4)).toBe(true);
      }),
    );
  });
});

describe('a vortex in a 20 kt wind', () => {
  it.each([
    { deltaVKt: 140, widthM: 1400, rangeM: 35_000, azimuthSpacingDeg: 0.5 },
    { deltaVKt: 200, widthM: 1000, rangeM: 20_000, azimuthSpacingDeg: 0.5 },
    { deltaVKt: 160, widthM: 1000, rangeM: 55_000, azimuthSpacingDeg: 1 },
    { deltaVKt: 160, widthM: 2000, rangeM: 115_000, azimuthSpacingDeg: 1 },
    { deltaVKt: 180, widthM: 1000, rangeM: 110_000, azimuthSpacingDeg: 0.5 },
  ])(
    'recovers every gate of $deltaVKt kt across $widthM m at $rangeM m',
    ({ deltaVKt, widthM, rangeM, azimuthSpacingDeg }) => {
      const center = { azimuthDeg: 0, rangeM };
      const velocity = addFields(
        createRankineFlow(center, deltaVKt, widthM),
        createUniformWind(45, 20),
      );
      expect(countErrors(createSweep({ center, velocity, azimuthSpacingDeg }))).toBe(0);
    },
  );
});

describe('the state carried between sweeps', () => {
  const center = { azimuthDeg: 90, rangeM: 30_000 };
  const getStateAfter = (trueSweep) => dealiasSweep(foldSweep(trueSweep, NYQUIST_MPS)).state;
  const createCell = (options) =>
    createSweep({
      center,
      echoRadiusM: 3000,
      elevationDeg: 1.5,
      velocity: STRONG_WIND,
      ...options,
    });

  it('is needed for a wholly folded cell', () => {
    expect(countErrors(createCell())).toBeGreaterThan(0);
  });

  it('unfolds a cell beyond the tilt below from the wind profile', () => {
    const cell = createCell({ center: { azimuthDeg: 90, rangeM: 50_000 } });
    expect(countErrors(cell, NYQUIST_MPS, getStateAfter(createFullSweep(STRONG_WIND)))).toBe(0);
  });

  it('unfolds a cell in a local jet from the tilt below', () => {
    const jet = (eastM, northM) =>
      41 * Math.exp(-((Math.hypot(eastM - 30_000, northM) / 8000) ** 2));
    expect(
      countErrors(createCell({ velocity: jet }), NYQUIST_MPS, getStateAfter(createFullSweep(jet))),
    ).toBe(0);
  });

  it('is not modified by the next sweep', () => {
    const state = getStateAfter(createFullSweep(STRONG_WIND));
    const expectedState = structuredClone(state);
    dealiasSweep(createCell(), state);
    expect(state).toEqual(expectedState);
  });

  it('passes through a sweep without velocity', () => {
    const sweeps = [
      foldSweep(createFullSweep(STRONG_WIND), NYQUIST_MPS),
      { ...createCell(), moments: {} },
      foldSweep(createCell(), NYQUIST_MPS),
    ];
    expect(countWrongGates(dealiasVolume(sweeps).fields[2], createCell())).toBe(0);
  });
});
