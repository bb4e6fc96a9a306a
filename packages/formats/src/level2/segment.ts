import { MOMENT_NAMES } from '@tornado/model/volume';
import type { GateEncoding, GateGeometry, MomentName } from '@tornado/model/volume';

import { MAX_GATE_COUNT } from './limits.ts';

export const RADIAL_STATUS = { sweepEnd: 2, volumeEnd: 4 } as const;

interface RadialHeader {
  /** The 1-based position in the sweep. */
  azimuthNumber: number;
  timeMs: number;
  azimuthDeg: number;
  elevationDeg: number;
  nyquistMps: number;
  status: number;
}

export interface MomentLayout extends GateGeometry, GateEncoding {
  bytesPerGate: number;
}

/** A moment whose gates are still big-endian bytes, radial after radial. */
export interface StoredMoment extends MomentLayout {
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
