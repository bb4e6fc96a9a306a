import { createRandomSource, pickGaussianNoise } from '@tornado/dev/simulation/noise';

export const GATE_COUNT = 400;
export const GATES_PER_KM = 4;

const ENCODINGS = {
  REF: { scale: 2, offset: 66 },
  VEL: { scale: 2, offset: 129 },
  ZDR: { scale: 32, offset: 418 },
  PHI: { scale: 2.8361, offset: 2 },
  RHO: { scale: 300, offset: -60.5 },
};
const LIGHT_RAIN = { REF: 33, VEL: 10, ZDR: 1, PHI: 60, RHO: 0.99, phaseNoiseDeg: 3, noiseDb: 1 };

/** `describeGate(rangeKm)` returns how a gate differs from light rain, or null for no echo. */
export function createSweep(describeGate, { elevationDeg = 0.5, radialCount = 36 } = {}) {
  const random = createRandomSource('dual-pol');
  const profile = Array.from({ length: GATE_COUNT }, (_, gate) =>
    describeGate(gate / GATES_PER_KM),
  );
  const gates = Array.from({ length: radialCount }).flatMap(() => {
    const phaseNoise = pickGaussianNoise(random, GATE_COUNT);
    const powerNoise = pickGaussianNoise(random, GATE_COUNT);
    return profile.map((overrides, index) => {
      if (!overrides) return null;
      const gate = { ...LIGHT_RAIN, ...overrides };
      gate.PHI = (gate.PHI + gate.phaseNoiseDeg * phaseNoise[index] + 720) % 360;
      gate.REF += gate.noiseDb * powerNoise[index];
      return gate;
    });
  });
  const moments = Object.entries(ENCODINGS).map(([name, { scale, offset }]) => {
    const codes = Uint16Array.from(gates, (gate) =>
      gate ? Math.round(gate[name] * scale + offset) : 0,
    );
    return [
      name,
      { gateCount: GATE_COUNT, firstGateM: 0, gateSpacingM: 250, scale, offset, codes },
    ];
  });
  return {
    elevationDeg,
    azimuthsDeg: Float32Array.from({ length: radialCount }, (_, index) => index + 0.5),
    moments: Object.fromEntries(moments),
  };
}

export function createCut(...sweeps) {
  return { cutIndex: 0, tiltDeg: sweeps[0].elevationDeg, sweeps };
}

/** The value at `rangeKm` on each radial. */
export function getValuesAtRange({ values }, rangeKm) {
  return [...values.filter((_, index) => index % GATE_COUNT === rangeKm * GATES_PER_KM)];
}
