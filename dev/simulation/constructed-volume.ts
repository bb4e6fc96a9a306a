// A Level II volume sampled from exact fields, with no beam smoothing and no noise.
import { constants, gzipSync } from 'node:zlib';

import type { RadarSite } from '@tornado/model/site';
import { MS_PER_SECOND, RADIANS_PER_DEGREE } from '@tornado/model/units';
import { CODE_BELOW_THRESHOLD, CODE_RANGE_FOLDED } from '@tornado/model/volume';

import { writeRadialMessage, writeVolumeHeader, type RadialMoment } from './archive2-writer.ts';
import { FIRST_GATE_M, GATE_SPACING_M } from './scan-plan.ts';

/** A field returns this for a range-folded gate, and NaN for no echo. */
export const RANGE_FOLDED = Infinity;

const RADIAL_COUNT = 720;
const SWEEP_DURATION_MS = 18 * MS_PER_SECOND;
const UNAMBIGUOUS_RANGE_M = 300_000;
const ENCODINGS = {
  REF: { scale: 2, offset: 66 },
  VEL: { scale: 2, offset: 129 },
  ZDR: { scale: 16, offset: 128 },
  PHI: { scale: 2.8361, offset: 2 },
  RHO: { scale: 300, offset: -60.5 },
};
/** Above this Nyquist velocity, steps of 0.5 m/s no longer fit in a byte. */
const MAX_FINE_VELOCITY_MPS = 63;
const COARSE_VELOCITY_ENCODING = { scale: 1, offset: 129 };

type FieldName = keyof typeof ENCODINGS;
/** A physical value at a point east and north of the radar. */
type Field = (eastM: number, northM: number) => number;

interface ConstructedVolume {
  site: RadarSite;
  startTimeMs: number;
  /** The same on every tilt. */
  fields: Partial<Record<FieldName, Field>>;
  tiltsDeg?: number[];
  gateCount?: number;
  /** Velocity is folded at this speed, as a radar would measure it. */
  nyquistMps?: number;
}

export function writeConstructedVolume(volume: ConstructedVolume): Uint8Array {
  const { site, startTimeMs, fields } = volume;
  const { tiltsDeg = [0.5, 0.9, 1.3], gateCount = 240, nyquistMps = 28 } = volume;
  const radials = Array.from({ length: RADIAL_COUNT }, (_, radialIndex) => {
    const azimuthDeg = ((radialIndex + 0.5) * 360) / RADIAL_COUNT;
    const moments = Object.entries(fields).map(([name, field]) =>
      encodeMoment(name as FieldName, sampleField(field, azimuthDeg, gateCount), nyquistMps),
    );
    return { radialIndex, azimuthDeg, moments };
  });

  const plan = { vcp: 212, cutCount: tiltsDeg.length };
  const messages = tiltsDeg.flatMap((elevationDeg, cutIndex) => {
    const cut = {
      elevationNumber: cutIndex + 1,
      elevationDeg,
      radialCount: RADIAL_COUNT,
      nyquistMps,
      unambiguousRangeM: UNAMBIGUOUS_RANGE_M,
    };
    return radials.flatMap(({ moments, ...radial }) => {
      const offsetMs = (cutIndex + radial.radialIndex / RADIAL_COUNT) * SWEEP_DURATION_MS;
      return writeRadialMessage(
        site,
        startTimeMs + Math.round(offsetMs),
        { ...radial, cut },
        moments,
        plan,
      );
    });
  });
  const file = Buffer.concat([writeVolumeHeader(site.id, startTimeMs), ...messages]);
  return gzipSync(file, { level: constants.Z_BEST_SPEED });
}

function sampleField(field: Field, azimuthDeg: number, gateCount: number): number[] {
  const sin = Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(azimuthDeg * RADIANS_PER_DEGREE);
  return Array.from({ length: gateCount }, (_, gate) => {
    const rangeM = FIRST_GATE_M + gate * GATE_SPACING_M;
    return field(rangeM * sin, rangeM * cos);
  });
}

function encodeMoment(name: FieldName, values: number[], nyquistMps: number): RadialMoment {
  const isCoarseVelocity = name === 'VEL' && nyquistMps > MAX_FINE_VELOCITY_MPS;
  const { scale, offset } = isCoarseVelocity ? COARSE_VELOCITY_ENCODING : ENCODINGS[name];
  const codes = values.map((value) => {
    if (Number.isNaN(value)) return CODE_BELOW_THRESHOLD;
    if (value === RANGE_FOLDED) return CODE_RANGE_FOLDED;
    const foldCount = name === 'VEL' ? Math.round(value / (2 * nyquistMps)) : 0;
    return Math.round((value - foldCount * 2 * nyquistMps) * scale + offset);
  });
  return {
    name,
    scale,
    offset,
    codes: name === 'PHI' ? new Uint16Array(codes) : new Uint8Array(codes),
  };
}
