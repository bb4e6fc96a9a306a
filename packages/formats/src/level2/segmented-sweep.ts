import { mapMoments, MOMENT_NAMES, type Moment, type Sweep } from '@tornado/model/volume';

import type { MomentLayout, StoredMoment, SweepSegment } from './segment.ts';

/** A moment whose gates are still in the separate buffers of the records that held them. */
export interface SegmentedMoment extends MomentLayout {
  parts: { firstRadialIndex: number; gateCount: number; gateBytes: Uint8Array }[];
}

/** Describes a whole or partial sweep without reading its gates; `segments` must not be empty. */
export function createSegmentedSweep(
  segments: SweepSegment[],
  targetElevationDeg: number | null,
): Sweep<SegmentedMoment> {
  const { elevationNumber, azimuthSpacingDeg } = segments[0]!;
  const radials = segments.flatMap((segment) => segment.radials);
  return {
    elevationNumber,
    elevationDeg: radials.reduce((sum, radial) => sum + radial.elevationDeg, 0) / radials.length,
    targetElevationDeg,
    startTimeMs: radials[0]!.timeMs,
    endTimeMs: radials.at(-1)!.timeMs,
    azimuthSpacingDeg,
    azimuthsDeg: Float32Array.from(radials, (radial) => radial.azimuthDeg),
    nyquistMps: Float32Array.from(radials, (radial) => radial.nyquistMps),
    moments: collectMoments(segments),
  };
}

/** Copies the gates of each moment into one array. */
export function joinSweep(sweep: Sweep<SegmentedMoment>): Sweep {
  const radialCount = sweep.azimuthsDeg.length;
  const moments = mapMoments(sweep.moments, (moment) =>
    convertMoment(joinMoment(moment, radialCount)),
  );
  return { ...sweep, moments };
}

/** Concatenates segments of one sweep; `segments` must not be empty. */
export function joinSegments(segments: SweepSegment[]): SweepSegment {
  const radials = segments.flatMap((segment) => segment.radials);
  const moments = mapMoments(collectMoments(segments), (moment) =>
    joinMoment(moment, radials.length),
  );
  return { ...segments[0]!, radials, moments };
}

function collectMoments(segments: SweepSegment[]): Sweep<SegmentedMoment>['moments'] {
  const moments: Sweep<SegmentedMoment>['moments'] = {};
  let firstRadialIndex = 0;
  for (const segment of segments) {
    for (const momentName of MOMENT_NAMES) {
      const storedMoment = segment.moments[momentName];
      if (!storedMoment) continue;
      const { gateCount, gateBytes } = storedMoment;
      const moment = (moments[momentName] ??= createEmptyMoment(storedMoment));
      moment.gateCount = Math.max(moment.gateCount, gateCount);
      moment.parts.push({ firstRadialIndex, gateCount, gateBytes });
    }
    firstRadialIndex += segment.radials.length;
  }
  return moments;
}

function createEmptyMoment({ gateBytes, ...layout }: StoredMoment): SegmentedMoment {
  return { ...layout, parts: [] };
}

/** Radials that are short or lack the moment are padded with the below-threshold code, 0. */
function joinMoment({ parts, ...layout }: SegmentedMoment, radialCount: number): StoredMoment {
  const rowBytes = layout.gateCount * layout.bytesPerGate;
  const gateBytes = new Uint8Array(radialCount * rowBytes);
  for (const part of parts) {
    const partRowBytes = part.gateCount * layout.bytesPerGate;
    if (partRowBytes === rowBytes) {
      gateBytes.set(part.gateBytes, part.firstRadialIndex * rowBytes);
      continue;
    }
    for (let row = 0; row * partRowBytes < part.gateBytes.length; row++) {
      const rowGates = part.gateBytes.subarray(row * partRowBytes, (row + 1) * partRowBytes);
      gateBytes.set(rowGates, (part.firstRadialIndex + row) * rowBytes);
    }
  }
  return { ...layout, gateBytes };
}

/** Swaps 16-bit gates to little-endian in place. */
function convertMoment({ bytesPerGate, gateBytes, ...layout }: StoredMoment): Moment {
  if (bytesPerGate === 1) return { ...layout, codes: gateBytes };
  Buffer.from(gateBytes.buffer).swap16();
  return { ...layout, codes: new Uint16Array(gateBytes.buffer) };
}
