import { FormatError } from '@tornado/model/problem';
import { MOMENT_NAMES } from '@tornado/model/volume';
import type { GateEncoding, GateGeometry, Moment, MomentName, Sweep } from '@tornado/model/volume';

import { MAX_GATE_COUNT, MAX_RADIAL_COUNT } from './limits.ts';

export const RADIAL_STATUS = { sweepEnd: 2, volumeEnd: 4 } as const;

interface RadialHeader {
  timeMs: number;
  azimuthDeg: number;
  elevationDeg: number;
  nyquistMps: number;
  status: number;
}

/** A moment whose gates are still big-endian bytes, radial after radial. */
export interface StoredMoment extends GateGeometry, GateEncoding {
  bytesPerGate: number;
  gateBytes: Uint8Array;
}

/** One or more consecutive radials of one sweep. */
export interface SweepSegment {
  elevationNumber: number;
  azimuthSpacingDeg: number;
  radials: RadialHeader[];
  moments: Partial<Record<MomentName, StoredMoment>>;
}

/** Throws RangeError for values that no radar produces. */
export function validateSegment({ radials, moments }: SweepSegment): void {
  for (const { azimuthDeg, elevationDeg } of radials) {
    if (!(azimuthDeg >= 0 && azimuthDeg <= 360 && Math.abs(elevationDeg) <= 90)) {
      throw new RangeError(`Invalid azimuth ${azimuthDeg}° or elevation ${elevationDeg}°`);
    }
  }
  for (const [momentName, moment] of Object.entries(moments)) {
    const { gateCount, gateSpacingM, bytesPerGate, gateBytes, scale, offset } = moment;
    const isValid =
      (bytesPerGate === 1 || bytesPerGate === 2) &&
      gateCount <= MAX_GATE_COUNT &&
      gateBytes.length === radials.length * gateCount * bytesPerGate &&
      gateSpacingM > 0 &&
      scale > 0 &&
      Number.isFinite(scale + offset);
    if (!isValid) throw new RangeError(`Invalid ${momentName} block of ${gateCount} gates`);
  }
}

/** Concatenates segments of one sweep; `segments` must not be empty. */
export function joinSegments(segments: SweepSegment[]): SweepSegment {
  const radials = segments.flatMap((segment) => segment.radials);
  if (radials.length > MAX_RADIAL_COUNT) {
    throw new FormatError(`A sweep exceeds the limit of ${MAX_RADIAL_COUNT} radials`);
  }
  const moments: SweepSegment['moments'] = {};
  for (const momentName of MOMENT_NAMES) {
    const moment = joinMoment(segments, momentName, radials.length);
    if (moment) moments[momentName] = moment;
  }
  return { ...segments[0]!, radials, moments };
}

/** Whether the moments that both segments have share their gate positions and encoding. */
export function haveSameLayout(first: SweepSegment, second: SweepSegment): boolean {
  return MOMENT_NAMES.every((momentName) => {
    const firstMoment = first.moments[momentName];
    const secondMoment = second.moments[momentName];
    if (!firstMoment || !secondMoment) return true;
    return (
      firstMoment.bytesPerGate === secondMoment.bytesPerGate &&
      firstMoment.firstGateM === secondMoment.firstGateM &&
      firstMoment.gateSpacingM === secondMoment.gateSpacingM &&
      firstMoment.scale === secondMoment.scale &&
      firstMoment.offset === secondMoment.offset
    );
  });
}

/** Radials that are short or lack the moment are padded with the below-threshold code, 0. */
function joinMoment(
  segments: SweepSegment[],
  momentName: MomentName,
  radialCount: number,
): StoredMoment | null {
  const parts = segments.flatMap((segment) => segment.moments[momentName] ?? []);
  const [firstPart] = parts;
  if (!firstPart) return null;

  const gateCount = Math.max(...parts.map((part) => part.gateCount));
  const rowBytes = gateCount * firstPart.bytesPerGate;
  const gateBytes = new Uint8Array(radialCount * rowBytes);
  let rowIndex = 0;
  for (const { radials, moments } of segments) {
    const part = moments[momentName];
    if (part) copyRows(part, gateBytes.subarray(rowIndex * rowBytes), rowBytes);
    rowIndex += radials.length;
  }
  return { ...firstPart, gateCount, gateBytes };
}

function copyRows(source: StoredMoment, target: Uint8Array, targetRowBytes: number): void {
  const sourceRowBytes = source.gateCount * source.bytesPerGate;
  for (let row = 0; row * sourceRowBytes < source.gateBytes.length; row++) {
    const rowStart = row * sourceRowBytes;
    target.set(
      source.gateBytes.subarray(rowStart, rowStart + sourceRowBytes),
      row * targetRowBytes,
    );
  }
}

/** Builds a whole or partial sweep from its segments, which stay unchanged. */
export function buildSweep(segments: SweepSegment[], targetElevationDeg: number | null): Sweep {
  const { elevationNumber, azimuthSpacingDeg, radials, moments } = joinSegments(segments);
  return {
    elevationNumber,
    elevationDeg: radials.reduce((sum, radial) => sum + radial.elevationDeg, 0) / radials.length,
    targetElevationDeg,
    startTimeMs: radials[0]!.timeMs,
    endTimeMs: radials.at(-1)!.timeMs,
    azimuthSpacingDeg,
    azimuthsDeg: Float32Array.from(radials, (radial) => radial.azimuthDeg),
    nyquistMps: Float32Array.from(radials, (radial) => radial.nyquistMps),
    moments: Object.fromEntries(
      Object.entries(moments).map(([momentName, moment]) => [momentName, convertMoment(moment)]),
    ),
  };
}

/** Swaps 16-bit gates to little-endian in place. */
function convertMoment({ bytesPerGate, gateBytes, ...layout }: StoredMoment): Moment {
  if (bytesPerGate === 1) return { ...layout, codes: gateBytes };
  Buffer.from(gateBytes.buffer).swap16();
  return { ...layout, codes: new Uint16Array(gateBytes.buffer) };
}
