import { describe, expect, it } from 'vitest';

import { computeKdpField } from './dual-pol.ts';
import { estimateSystemPhaseDeg } from './phase.ts';
import { createSweep, getValuesAtRange } from './test/sweeps.ts';

const computeKdp = (describeGate) => computeKdpField(createSweep(describeGate));
const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const dropMissing = (values) => values.filter((value) => !Number.isNaN(value));

describe('KDP', () => {
  it.each([
    { kdp: 0, dbz: 25, phaseNoiseDeg: 3 },
    { kdp: 1, dbz: 38, phaseNoiseDeg: 5 },
    { kdp: 2, dbz: 48, phaseNoiseDeg: 3 },
    { kdp: 6, dbz: 55, phaseNoiseDeg: 5 },
  ])('recovers a wrapped ramp of $kdp °/km with $phaseNoiseDeg ° of noise', (ramp) => {
    const { kdp, dbz, phaseNoiseDeg } = ramp;
    const { values } = computeKdp((rangeKm) => ({
      REF: dbz,
      PHI: 358 + 2 * kdp * rangeKm,
      phaseNoiseDeg,
    }));
    const errors = dropMissing(values).map((value) => value - kdp);

    expect(errors.length / values.length).toBeGreaterThan(0.97);
    expect(Math.sqrt(getMean(errors.map((error) => error ** 2)))).toBeLessThan(0.3);
  });

  it('keeps most of the peak of a core 3 km wide', () => {
    const kdp = computeKdp((rangeKm) => ({
      REF: 55,
      PHI: 60 + 2 * 5 * Math.min(3, Math.max(0, rangeKm - 48.5)),
    }));
    expect(getMean(getValuesAtRange(kdp, 50))).toBeGreaterThan(4);
  });

  it('has no value in insects', () => {
    const { values } = computeKdp(() => ({ REF: 10, RHO: 0.6, phaseNoiseDeg: 25 }));
    expect(dropMissing(values)).toHaveLength(0);
  });

  it('ignores a short target with a stray phase', () => {
    const kdp = computeKdp((rangeKm) => {
      if (rangeKm <= 50) return {};
      return rangeKm >= 51 && rangeKm <= 53 ? { PHI: 200 } : null;
    });
    expect(Math.abs(getMean(getValuesAtRange(kdp, 49)))).toBeLessThan(0.1);
  });
});

describe('system phase', () => {
  it.each([25, 60, 355])('is measured at %d° from the near edge of the rain', (systemPhaseDeg) => {
    const sweep = createSweep((rangeKm) =>
      rangeKm < 30 ? null : { PHI: systemPhaseDeg + rangeKm - 30 },
    );
    expect(Math.abs(estimateSystemPhaseDeg(sweep) - systemPhaseDeg)).toBeLessThan(2);
  });
});
