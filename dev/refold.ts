// Scores dealiasing where the answer is known: fold a true velocity field, dealias it and compare.
import { readFileSync } from 'node:fs';

import { decodeLevel3Radial } from '@tornado/formats/level3/decode';
import { MPS_PER_KNOT, RADIANS_PER_DEGREE } from '@tornado/model/units';
import {
  CODE_BELOW_THRESHOLD,
  type Moment,
  type PolarField,
  type Sweep,
} from '@tornado/model/volume';
import { dealiasSweep } from '@tornado/science/dealias/dealias';
import { getMomentField } from '@tornado/science/polar-field';

import { getRecordingPath } from './recordings.ts';

/** Steps of 0.01 m/s, so that folding at any Nyquist velocity adds no rounding error. */
const ENCODING = { scale: 100, offset: 20_000 };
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

function encodeMoment({ gateCount, firstGateM, gateSpacingM, values }: PolarField): Moment {
  const codes = values.map((value) =>
    Number.isNaN(value)
      ? CODE_BELOW_THRESHOLD
      : Math.round(value * ENCODING.scale + ENCODING.offset),
  );
  return { gateCount, firstGateM, gateSpacingM, ...ENCODING, codes: new Uint16Array(codes) };
}

/** `file` is a Level III velocity product, relative to the radar recordings. */
export function readOfficialSweep(file: string): Sweep {
  const product = decodeLevel3Radial(readFileSync(getRecordingPath('radar', file)));
  const { azimuthsDeg } = product.field;
  return {
    elevationNumber: 1,
    elevationDeg: product.elevationDeg,
    targetElevationDeg: null,
    startTimeMs: product.volumeTimeMs,
    endTimeMs: product.volumeTimeMs,
    azimuthSpacingDeg: 360 / azimuthsDeg.length,
    azimuthsDeg,
    nyquistMps: new Float32Array(azimuthsDeg.length),
    moments: { VEL: encodeMoment(product.field) },
  };
}

/** Wraps velocity into [-N, N), where N is a constant or a function of the radial's azimuth. */
export function foldSweep(sweep: Sweep, nyquist: number | ((azimuthDeg: number) => number)): Sweep {
  const field = getMomentField(sweep, 'VEL')!;
  const nyquistMps = field.azimuthsDeg.map(typeof nyquist === 'number' ? () => nyquist : nyquist);
  const values = field.values.map((trueMps, index) => {
    const intervalMps = 2 * nyquistMps[Math.floor(index / field.gateCount)]!;
    return trueMps - intervalMps * Math.round(trueMps / intervalMps);
  });
  return {
    ...sweep,
    nyquistMps,
    moments: { ...sweep.moments, VEL: encodeMoment({ ...field, values }) },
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
