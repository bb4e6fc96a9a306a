// Sweeps built from analytic wind fields, with known answers.
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { Moment, Sweep } from '@tornado/model/volume';

import { getDestination } from '../../geodesy.ts';
import { getMomentField } from '../../polar-field.ts';
import { detectRotation } from '../detect-rotation.ts';

export const ANTENNA = { lat: 35, lon: -97 };
const GATE_SPACING_M = 250;
/** Steps of 0.01, so that rounding never decides a threshold test. */
const ENCODING = { scale: 100, offset: 20_000 };

/** A value at a point east and north of the radar; NaN for no data. */
export type Field = (eastM: number, northM: number) => number;

export interface Position {
  azimuthDeg: number;
  rangeM: number;
}

export function toLatLon({ azimuthDeg, rangeM }: Position) {
  return getDestination(ANTENNA, azimuthDeg, rangeM);
}

/** A field defined by the offset from `position`, clockwise across the beam and outward along it. */
export function createLocalField(
  { azimuthDeg, rangeM }: Position,
  getValue: (acrossM: number, alongM: number) => number,
): Field {
  const sin = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
  return (eastM, northM) =>
    getValue(eastM * cos - northM * sin, eastM * sin + northM * cos - rangeM);
}

export function createDisc(
  position: Position,
  radiusM: number,
  inside: number,
  outside: number,
): Field {
  return createLocalField(position, (acrossM, alongM) =>
    acrossM ** 2 + alongM ** 2 <= radiusM ** 2 ? inside : outside,
  );
}

/**
 * The radial velocity of a Rankine flow. `flowAngleDeg` turns the wind from the outward direction:
 * 0 is divergence, 90 cyclonic rotation, 180 convergence and 270 anticyclonic rotation.
 */
export function createRankineFlow(
  position: Position,
  deltaVKt: number,
  widthM: number,
  flowAngleDeg = 90,
): Field {
  const sin = Math.sin(flowAngleDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(flowAngleDeg * RADIANS_PER_DEGREE);
  return createLocalField(position, (acrossM, alongM) => {
    const distanceM = Math.sqrt(acrossM ** 2 + alongM ** 2) || 1;
    const speedMps =
      ((deltaVKt * MPS_PER_KNOT) / 2) *
      Math.min((2 * distanceM) / widthM, widthM / (2 * distanceM));
    const acrossMps = (speedMps * (acrossM * cos - alongM * sin)) / distanceM;
    const alongMps = (speedMps * (acrossM * sin + alongM * cos)) / distanceM;
    const outwardM = position.rangeM + alongM;
    return (acrossMps * acrossM + alongMps * outwardM) / Math.sqrt(acrossM ** 2 + outwardM ** 2);
  });
}

export function createUniformWind(headingDeg: number, speedKt: number): Field {
  const eastwardMps = speedKt * MPS_PER_KNOT * Math.sin(headingDeg * RADIANS_PER_DEGREE);
  const northwardMps = speedKt * MPS_PER_KNOT * Math.cos(headingDeg * RADIANS_PER_DEGREE);
  return (eastM, northM) =>
    (eastwardMps * eastM + northwardMps * northM) / Math.sqrt(eastM ** 2 + northM ** 2);
}

/** Uniform between -amplitude and amplitude, and the same on every run. */
export function createNoise(amplitude: number): Field {
  let state = 1;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return amplitude * ((2 * state) / 2_147_483_647 - 1);
  };
}

export function addFields(first: Field, second: Field): Field {
  return (eastM, northM) => first(eastM, northM) + second(eastM, northM);
}

export interface SweepOptions {
  /** Echo fills the ranges within `echoRadiusM` of this position, over at least as wide an arc. */
  center: Position;
  echoRadiusM?: number;
  velocity?: Field;
  reflectivity?: Field;
  correlation?: Field;
  spectrumWidth?: Field;
  elevationDeg?: number;
  azimuthSpacingDeg?: number;
  startAzimuthDeg?: number;
  radialCount?: number;
  startTimeMs?: number;
}

/** Radials are centred half a spacing past whole multiples of it, and gates on multiples of 250 m. */
export function createSweep(options: SweepOptions): Sweep {
  const { center, echoRadiusM = 15_000, elevationDeg = 0.5, azimuthSpacingDeg = 1 } = options;
  const { startAzimuthDeg = 100, radialCount = 360 / azimuthSpacingDeg, startTimeMs = 0 } = options;
  const azimuthsDeg = Float32Array.from(
    { length: radialCount },
    (_, index) => (startAzimuthDeg + (index + 0.5) * azimuthSpacingDeg) % 360,
  );
  const firstEchoGate = Math.max(0, Math.floor((center.rangeM - echoRadiusM) / GATE_SPACING_M));
  const gateCount = Math.ceil((center.rangeM + echoRadiusM) / GATE_SPACING_M);
  const minCosine =
    echoRadiusM < center.rangeM ? Math.cos(Math.asin(echoRadiusM / center.rangeM)) : -1;

  function createMoment(field: Field | undefined): Moment | undefined {
    if (!field) return undefined;
    const codes = new Uint16Array(radialCount * gateCount);
    azimuthsDeg.forEach((azimuthDeg, radialIndex) => {
      if (Math.cos((azimuthDeg - center.azimuthDeg) * RADIANS_PER_DEGREE) < minCosine) return;
      const sin = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
      const cos = Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
      for (let gateIndex = firstEchoGate; gateIndex < gateCount; gateIndex++) {
        const rangeM = (gateIndex + 1) * GATE_SPACING_M;
        const value = field(rangeM * sin, rangeM * cos);
        codes[radialIndex * gateCount + gateIndex] = Math.round(
          value * ENCODING.scale + ENCODING.offset,
        );
      }
    });
    return {
      ...ENCODING,
      gateCount,
      firstGateM: GATE_SPACING_M,
      gateSpacingM: GATE_SPACING_M,
      codes,
    };
  }

  return {
    elevationNumber: 1,
    elevationDeg,
    targetElevationDeg: elevationDeg,
    startTimeMs,
    endTimeMs: startTimeMs + 18_000,
    azimuthSpacingDeg,
    azimuthsDeg,
    nyquistMps: new Float32Array(radialCount).fill(26),
    moments: {
      REF: createMoment(options.reflectivity ?? (() => 45)),
      VEL: createMoment(options.velocity),
      RHO: createMoment(options.correlation),
      SW: createMoment(options.spectrumWidth),
    },
  };
}

/** Constructed velocities are not folded, so they are used as the dealiased fields. */
export function detectFrames(sweeps: Sweep[]) {
  return detectRotation(
    sweeps,
    sweeps.map((sweep) => getMomentField(sweep, 'VEL')),
    ANTENNA,
  );
}

export function detectOnOneTilt(options: SweepOptions) {
  return detectFrames([createSweep(options)])[0].circulations;
}
