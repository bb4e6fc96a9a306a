import { getBeamHeightM, getGroundRangeM } from '../../beam-geometry.ts';

const TILTS_DEG = [0.5, 1.5, 2.4, 3.4, 4.3, 5.3, 6.2, 7.5, 8.7, 10, 12, 14];
const SWEEP_DURATION_MS = 20_000;
const GATES = { gateCount: 240, firstGateM: 125, gateSpacingM: 250 };
const ENCODINGS = {
  REF: { momentName: 'REF', scale: 2, offset: 66 },
  SRV: { momentName: 'VEL', scale: 2, offset: 129 },
  CC: { momentName: 'RHO', scale: 300, offset: -60.5 },
};

export const NO_MOTION = { headingDeg: 0, speedMps: 0 };

/**
 * Scans a field out to 60 km, starting at time 0. `getValue` receives a gate's position and time,
 * and returns NaN for no echo.
 */
export function scanField(product, getValue, motion = NO_MOTION) {
  const { momentName, scale, offset } = ENCODINGS[product];
  const azimuthsDeg = Float32Array.from({ length: 360 }, (_, index) => index + 0.5);
  const sweeps = TILTS_DEG.map((elevationDeg, sweepIndex) => {
    const startTimeMs = sweepIndex * SWEEP_DURATION_MS;
    const codes = new Uint8Array(360 * GATES.gateCount);
    for (let gate = 0; gate < GATES.gateCount; gate++) {
      const slantRangeM = GATES.firstGateM + gate * GATES.gateSpacingM;
      const rangeM = getGroundRangeM(slantRangeM, elevationDeg);
      const heightM = getBeamHeightM(slantRangeM, elevationDeg);
      azimuthsDeg.forEach((azimuthDeg, radial) => {
        const value = getValue({
          eastM: rangeM * Math.sin((azimuthDeg * Math.PI) / 180),
          northM: rangeM * Math.cos((azimuthDeg * Math.PI) / 180),
          heightM,
          azimuthDeg,
          seconds: (startTimeMs + (SWEEP_DURATION_MS * radial) / 360) / 1000,
        });
        codes[radial * GATES.gateCount + gate] = Math.round(value * scale + offset);
      });
    }
    return {
      elevationNumber: sweepIndex + 1,
      elevationDeg,
      targetElevationDeg: elevationDeg,
      startTimeMs,
      endTimeMs: startTimeMs + SWEEP_DURATION_MS,
      azimuthSpacingDeg: 1,
      azimuthsDeg,
      nyquistMps: new Float32Array(360),
      moments: { [momentName]: { ...GATES, scale, offset, codes } },
    };
  });
  return { product, sweeps, timeMs: 0, motion };
}

/** Removes the reflectivity radials from `startDeg` up to `endDeg` from every sweep. */
export function dropRadials(stack, startDeg, endDeg) {
  const isKept = (radial) => radial < startDeg || radial >= endDeg;
  const sweeps = stack.sweeps.map((sweep) => {
    const { REF } = sweep.moments;
    const codes = REF.codes.filter((_, index) => isKept(Math.floor(index / GATES.gateCount)));
    const azimuthsDeg = sweep.azimuthsDeg.filter((_, radial) => isKept(radial));
    return { ...sweep, azimuthsDeg, moments: { REF: { ...REF, codes } } };
  });
  return { ...stack, sweeps };
}
