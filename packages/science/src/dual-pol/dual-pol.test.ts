import { HYDROMETEOR_CLASSES } from '@tornado/model/hydrometeor';
import { describe, expect, it } from 'vitest';

import { computeClassField, markPossibleDebris } from './dual-pol.ts';
import { createCut, createSweep, getValuesAtRange } from './test/sweeps.ts';

// At 4° and 50 km the beam centre is 3.6 km up.
const LAYERS = {
  below: { bottomHeightM: 4500, topHeightM: 5000 },
  inside: { bottomHeightM: 3300, topHeightM: 4000 },
  above: { bottomHeightM: 1500, topHeightM: 2000 },
};
const CLUTTER = { REF: 45, ZDR: -1, RHO: 0.7, phaseNoiseDeg: 45, noiseDb: 8 };

const createTestCut = (describeGate) => createCut(createSweep(describeGate, { elevationDeg: 4 }));

/** The commonest class at 50 km. */
function classifyEcho(describeGate, meltingLayer) {
  const classes = computeClassField(createTestCut(describeGate), meltingLayer);
  const values = getValuesAtRange(classes, 50);
  const countGates = (name) =>
    values.filter((value) => value === HYDROMETEOR_CLASSES[name].value).length;
  return Object.keys(HYDROMETEOR_CLASSES).sort(
    (first, second) => countGates(second) - countGates(first),
  )[0];
}

describe('classification', () => {
  it.each([
    ['rain', 'below', { REF: 30, ZDR: 0.8, RHO: 0.99 }],
    ['bigDrops', 'below', { REF: 30, ZDR: 3.2, RHO: 0.97 }],
    ['hail', 'below', { REF: 63, ZDR: 0.2, RHO: 0.93 }],
    ['biological', 'below', { REF: 12, ZDR: 5, RHO: 0.6, phaseNoiseDeg: 20, noiseDb: 3 }],
    ['clutter', 'below', { ...CLUTTER, VEL: 0 }],
    ['unknown', 'below', { REF: -10, ZDR: -6, RHO: 1.05 }],
    ['wetSnow', 'inside', { REF: 38, ZDR: 1.7, RHO: 0.93 }],
    ['drySnow', 'above', { REF: 30, ZDR: 0.8, RHO: 0.99 }],
    ['iceCrystals', 'above', { REF: 10, ZDR: 2.5, RHO: 0.99 }],
    ['graupel', 'above', { REF: 44, ZDR: 0.3, RHO: 0.99 }],
  ])('finds %s %s the melting layer', (expectedClass, position, gate) => {
    expect(classifyEcho(() => gate, LAYERS[position])).toBe(expectedClass);
  });

  it('tells heavy rain from hail by its KDP', () => {
    const classifyCore = (kdp) =>
      classifyEcho(
        (rangeKm) => ({
          REF: 54,
          ZDR: 1.9,
          RHO: 0.97,
          PHI: 60 + 2 * kdp * Math.max(0, rangeKm - 44),
        }),
        LAYERS.below,
      );
    expect([classifyCore(2.5), classifyCore(0.5)]).toEqual(['heavyRain', 'hail']);
  });

  it('never calls moving echo clutter', () => {
    expect(classifyEcho(() => ({ ...CLUTTER, VEL: 20 }), LAYERS.below)).not.toBe('clutter');
  });

  it('corrects for the attenuation behind 200° of phase', () => {
    const attenuatedHail = { REF: 53 - 8, ZDR: 0.5 - 0.8, RHO: 0.97, PHI: 260 };
    const describeGate = (rangeKm) =>
      rangeKm < 40 ? { REF: 50, PHI: 60 + 5 * rangeKm } : attenuatedHail;
    expect(classifyEcho(describeGate, LAYERS.below)).toBe('hail');
  });

  it('leaves gates without echo empty', () => {
    const classes = computeClassField(
      createTestCut(() => null),
      LAYERS.below,
    );
    expect(classes.values.every(Number.isNaN)).toBe(true);
  });

  it('returns null for a cut without dual-pol moments', () => {
    const cut = createTestCut(() => ({}));
    delete cut.sweeps[0].moments.PHI;
    expect(computeClassField(cut, LAYERS.below)).toBeNull();
  });
});

describe('possible debris', () => {
  const { hail, possibleDebris } = HYDROMETEOR_CLASSES;
  const classes = { values: Float32Array.of(hail.value, hail.value) };

  it('replaces the class of the listed gates only', () => {
    const { values } = markPossibleDebris(classes, [1]);
    expect([...values]).toEqual([hail.value, possibleDebris.value]);
  });
});
