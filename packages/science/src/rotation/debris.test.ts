import { describe, expect, it } from 'vitest';

import { groupSweepsIntoCuts } from '../cuts.ts';
import { getAzimuthDifferenceDeg, getBearingDeg, getDistanceM } from '../geodesy.ts';
import { getMomentField } from '../polar-field.ts';
import { findDebrisGateIndexes } from './debris.ts';
import {
  ANTENNA,
  createDisc,
  createLocalField,
  createRankineFlow,
  createSweep,
  detectFrames,
  detectOnOneTilt,
  type SweepOptions,
} from './test/constructed-sweep.ts';

const center = { azimuthDeg: 0, rangeM: 28_750 };
const velocity = createRankineFlow(center, 100, 1500);

/** Two radials, one each side of north, by three gates. */
function createPatch(correlation: number, offsetM = 0) {
  return createLocalField(center, (acrossM, alongM) =>
    Math.abs(acrossM) < 400 && Math.abs(alongM - offsetM) < 300 ? correlation : 0.99,
  );
}

function detectDebris(options: Partial<SweepOptions>) {
  return detectOnOneTilt({ center, velocity, correlation: createPatch(0.5), ...options })[0]
    .possibleDebris;
}

describe('possible debris', () => {
  it.each([
    { name: 'CC of 0.79', options: { correlation: createPatch(0.79) } },
    { name: '35 dBZ', options: { reflectivity: () => 35 } },
    { name: 'a patch 2.5 km away', options: { correlation: createPatch(0.5, 2500) } },
  ])('is set by $name', ({ options }) => {
    expect(detectDebris(options)).toMatchObject([{ gateCount: 6 }]);
  });

  it.each([
    { name: 'CC of 0.80', options: { correlation: createPatch(0.8) } },
    { name: '34.5 dBZ', options: { reflectivity: () => 34.5 } },
    { name: 'a patch 3.5 km away', options: { correlation: createPatch(0.5, 3500) } },
    { name: 'a meso-level couplet', options: { velocity: createRankineFlow(center, 65, 1500) } },
    { name: 'missing CC gates', options: { correlation: createPatch(NaN) } },
    { name: 'two isolated gates', options: { correlation: createDisc(center, 300, 0.5, 0.99) } },
  ])('is not set by $name', ({ options }) => {
    expect(detectDebris(options)).toEqual([]);
  });

  it('says when the radar has no CC to judge by', () => {
    expect(detectOnOneTilt({ center, velocity })).toMatchObject([
      { possibleDebris: [], evidence: { hasCorrelationData: false } },
    ]);
  });

  it('is outlined by one closed ring along the gate edges, across north', () => {
    const [{ outline }] = detectDebris({});
    const [ring] = outline;
    const rangesM = ring.map((point) => getDistanceM(ANTENNA, point));
    const azimuthsDeg = ring.map((point) =>
      getAzimuthDifferenceDeg(0, getBearingDeg(ANTENNA, point)),
    );

    expect(outline).toHaveLength(1);
    expect(ring.at(-1)).toEqual(ring[0]);
    expect(Math.min(...rangesM)).toBeCloseTo(28_375, -1);
    expect(Math.max(...rangesM)).toBeCloseTo(29_125, -1);
    expect(Math.min(...azimuthsDeg)).toBeCloseTo(-1);
    expect(Math.max(...azimuthsDeg)).toBeCloseTo(1);
  });

  it('outlines a hole with a second ring', () => {
    const [{ outline }] = detectDebris({
      correlation: createDisc(center, 1500, 0.5, 0.99),
      reflectivity: createDisc(center, 300, 25, 50),
    });
    expect(outline).toHaveLength(2);
  });

  it('follows a plume upward only while it is unbroken', () => {
    const sweeps = [0.5, 0.5, 0.5, 0.5, 0.99, 0.5].map((correlation, index) =>
      createSweep({
        center,
        velocity,
        elevationDeg: index + 1,
        correlation: createPatch(correlation),
      }),
    );
    const [{ possibleDebris }] = detectFrames(sweeps)[0].circulations;

    expect(possibleDebris.map((debris) => debris.tiltDeg)).toEqual([1, 2, 3, 4]);
  });

  it("indexes its gates on a split cut's surveillance sweep", () => {
    const surveillance = createSweep({
      center,
      correlation: createPatch(0.5),
      startAzimuthDeg: 200,
    });
    const sweeps = [surveillance, createSweep({ center, velocity })];
    const [cut] = groupSweepsIntoCuts(sweeps);
    const { values } = getMomentField(surveillance, 'RHO');

    const gateIndexes = findDebrisGateIndexes(cut, detectFrames(sweeps), ANTENNA);

    expect(gateIndexes.map((index) => values[index])).toEqual(Array(6).fill(0.5));
  });
});
