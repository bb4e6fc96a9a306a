// Scores dealiasing where the answer is known: fold a true velocity field, dealias it and compare.
import { readFileSync } from 'node:fs';

import { decodeLevel3Radial } from '@tornado/formats/level3/decode';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import { CODE_BELOW_THRESHOLD, type PolarField, type Sweep } from '@tornado/model/volume';
import { dealiasSweep } from '@tornado/science/dealias/dealias';
import { getMomentField } from '@tornado/science/polar-field';

import { getRecordingPath } from './recordings.ts';

const LEVEL3_ENCODING = { scale: 2, offset: 129 };
/** Steps of 0.01 m/s, so that folding at any Nyquist velocity adds no rounding error. */
const FOLDED_ENCODING = { scale: 100, offset: 20_000 };
const TOLERANCE_MPS = 1;

interface Circle {
  centreKmEastNorth: [number, number];
  radiusKm: number;
}

/** An official Level III velocity product, with Py-ART's score on it. */
export interface RefoldCase {
  file: string;
  nyquistMs: number;
  pyartWrong: number;
  tornadoCore?: Circle & { trueDvKt: number };
}

export function readRefoldCases(): RefoldCase[] {
  const text = readFileSync(getRecordingPath('radar/expected/dealias/refold.json'), 'utf8');
  return (JSON.parse(text) as { cases: RefoldCase[] }).cases;
}

/** `file` is a Level III velocity product, relative to the radar recordings. */
export function readOfficialSweep(file: string): Sweep {
  const product = decodeLevel3Radial(readFileSync(getRecordingPath('radar', file)));
  const { azimuthsDeg, values, ...geometry } = product.field;
  return {
    elevationNumber: 1,
    elevationDeg: product.elevationDeg,
    targetElevationDeg: null,
    startTimeMs: product.volumeTimeMs,
    endTimeMs: product.volumeTimeMs,
    azimuthSpacingDeg: 360 / azimuthsDeg.length,
    azimuthsDeg,
    nyquistMps: new Float32Array(azimuthsDeg.length),
    moments: { VEL: { ...geometry, ...LEVEL3_ENCODING, codes: product.levels } },
  };
}

/** Wraps velocity into [-N, N), where N is a constant or a function of the radial's azimuth. */
export function foldSweep(sweep: Sweep, nyquist: number | ((azimuthDeg: number) => number)): Sweep {
  const { azimuthsDeg, values, ...geometry } = getMomentField(sweep, 'VEL')!;
  const nyquistMps = azimuthsDeg.map(typeof nyquist === 'number' ? () => nyquist : nyquist);
  const codes = new Uint16Array(values.length).fill(CODE_BELOW_THRESHOLD);
  values.forEach((trueMps, index) => {
    if (Number.isNaN(trueMps)) return;
    const intervalMps = 2 * nyquistMps[Math.floor(index / geometry.gateCount)]!;
    const foldedMps = trueMps - intervalMps * Math.round(trueMps / intervalMps);
    codes[index] = Math.round(foldedMps * FOLDED_ENCODING.scale + FOLDED_ENCODING.offset);
  });
  return {
    ...sweep,
    nyquistMps,
    moments: { ...sweep.moments, VEL: { ...geometry, ...FOLDED_ENCODING, codes } },
  };
}

export function countWrongGates(field: PolarField, trueSweep: Sweep): number {
  const trueValues = getMomentField(trueSweep, 'VEL')!.values;
  return field.values.reduce((count, velocityMps, index) => {
    const trueMps = trueValues[index]!;
    const isCorrect =
      Object.is(velocityMps, trueMps) || Math.abs(velocityMps - trueMps) <= TOLERANCE_MPS;
    return isCorrect ? count : count + 1;
  }, 0);
}

/** The highest minus the lowest velocity inside the circle. */
export function getDeltaVKt(field: PolarField, { centreKmEastNorth, radiusKm }: Circle): number {
  const [eastKm, northKm] = centreKmEastNorth;
  const insideMps = field.values.filter((velocityMps, index) => {
    if (Number.isNaN(velocityMps)) return false;
    const azimuthRad = field.azimuthsDeg[Math.floor(index / field.gateCount)]! * RADIANS_PER_DEGREE;
    const rangeKm = (field.firstGateM + (index % field.gateCount) * field.gateSpacingM) / 1000;
    return (
      Math.hypot(
        rangeKm * Math.sin(azimuthRad) - eastKm,
        rangeKm * Math.cos(azimuthRad) - northKm,
      ) <= radiusKm
    );
  });
  return (Math.max(...insideMps) - Math.min(...insideMps)) / MPS_PER_KNOT;
}

/** Dealiases the one sweep with no context, as Py-ART did. */
export function scoreRefoldCase({ file, nyquistMs, tornadoCore }: RefoldCase) {
  const trueSweep = readOfficialSweep(file);
  const field = dealiasSweep(foldSweep(trueSweep, nyquistMs)).field!;
  return {
    wrongGateCount: countWrongGates(field, trueSweep),
    deltaVErrorKt: tornadoCore && Math.abs(getDeltaVKt(field, tornadoCore) - tornadoCore.trueDvKt),
  };
}
