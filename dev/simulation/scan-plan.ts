// VCP 212 with one SAILS cut. Angles, rotation times and Nyquist velocities follow a real volume.
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

export const VCP_NUMBER = 212;
/** Volumes start at every multiple of this interval since the epoch. */
export const VOLUME_INTERVAL_MS = 5 * MS_PER_MINUTE;
export const FIRST_GATE_M = 2125;
export const GATE_SPACING_M = 250;

const RADIALS_PER_RECORD = 120;
const TRANSITION_DURATION_MS = 800;
/** The antenna keeps turning while it changes elevation. */
const TRANSITION_ROTATION_DEG = 23;
/** Unambiguous range times Nyquist velocity, cλ/8, for a wavelength of 10.4 cm. */
const RANGE_VELOCITY_PRODUCT = 3_897_000;

export type Waveform = 'surveillance' | 'doppler' | 'batch';

const ROTATION_DURATION_MS: Record<Waveform, number> = {
  surveillance: 16 * MS_PER_SECOND,
  doppler: 20 * MS_PER_SECOND,
  batch: 12.5 * MS_PER_SECOND,
};

/** Gates end at 230 km, or near 16 km of height: a real radar's further gates would be empty. */
const CUT_TABLE: [elevationDeg: number, Waveform, nyquistMps: number, gateCount: number][] = [
  [0.483, 'surveillance', 8.32, 912],
  [0.483, 'doppler', 28.34, 912],
  [0.879, 'surveillance', 8.32, 912],
  [0.879, 'doppler', 28.34, 912],
  [1.318, 'surveillance', 9.04, 912],
  [1.318, 'doppler', 28.34, 912],
  [1.802, 'batch', 26.24, 912],
  [2.417, 'batch', 26.24, 912],
  [3.12, 'batch', 26.24, 912],
  [0.483, 'surveillance', 8.32, 912],
  [0.483, 'doppler', 28.34, 912],
  [3.999, 'batch', 26.24, 776],
  [5.098, 'batch', 26.24, 644],
  [6.416, 'batch', 26.24, 528],
  [7.998, 'batch', 28.34, 432],
  [10.02, 'batch', 30.6, 352],
  [12.48, 'batch', 33.21, 284],
  [15.601, 'batch', 33.21, 228],
  [19.512, 'batch', 33.21, 184],
];
const SAILS_ELEVATION_NUMBERS = [10, 11];

export interface Cut {
  /** The 1-based position in the plan. */
  elevationNumber: number;
  elevationDeg: number;
  waveform: Waveform;
  isSails: boolean;
  nyquistMps: number;
  unambiguousRangeM: number;
  gateCount: number;
  radialCount: number;
  /** From the start of the volume. */
  startOffsetMs: number;
}

export const CUTS: Cut[] = CUT_TABLE.map(
  ([elevationDeg, waveform, nyquistMps, gateCount], index) => ({
    elevationNumber: index + 1,
    elevationDeg,
    waveform,
    isSails: SAILS_ELEVATION_NUMBERS.includes(index + 1),
    nyquistMps,
    unambiguousRangeM: RANGE_VELOCITY_PRODUCT / nyquistMps,
    gateCount,
    radialCount: waveform === 'batch' ? 360 : 720,
    startOffsetMs: CUT_TABLE.slice(0, index).reduce(
      (totalMs, [, earlierWaveform]) =>
        totalMs + ROTATION_DURATION_MS[earlierWaveform] + TRANSITION_DURATION_MS,
      0,
    ),
  }),
);

export interface PlannedRadial {
  cut: Cut;
  radialIndex: number;
  azimuthDeg: number;
  /** From the start of the volume. */
  offsetMs: number;
}

/** The 120 radials that a live feed sends as one chunk. */
export interface PlannedRecord {
  cut: Cut;
  radials: PlannedRadial[];
  startOffsetMs: number;
  endOffsetMs: number;
}

export const RADIAL_RECORDS: PlannedRecord[] = CUTS.flatMap((cut) =>
  Array.from({ length: cut.radialCount / RADIALS_PER_RECORD }, (_, recordIndex) =>
    planRecord(cut, recordIndex * RADIALS_PER_RECORD),
  ),
);

function planRecord(cut: Cut, firstRadialIndex: number): PlannedRecord {
  const radials = Array.from({ length: RADIALS_PER_RECORD }, (_, index) =>
    planRadial(cut, firstRadialIndex + index),
  );
  return {
    cut,
    radials,
    startOffsetMs: radials[0]!.offsetMs,
    endOffsetMs: radials.at(-1)!.offsetMs,
  };
}

function planRadial(cut: Cut, radialIndex: number): PlannedRadial {
  const startAzimuthDeg = cut.elevationNumber * TRANSITION_ROTATION_DEG;
  const elapsedMs = (ROTATION_DURATION_MS[cut.waveform] * radialIndex) / cut.radialCount;
  return {
    cut,
    radialIndex,
    azimuthDeg: (startAzimuthDeg + (360 * (radialIndex + 0.5)) / cut.radialCount) % 360,
    offsetMs: cut.startOffsetMs + Math.round(elapsedMs),
  };
}

/** The number in the volume header and in live chunk keys. It runs from 1 to 999, then repeats. */
export function getVolumeNumber(startTimeMs: number): number {
  return (Math.floor(startTimeMs / VOLUME_INTERVAL_MS) % 999) + 1;
}
