import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import type { PolarField } from '@tornado/model/volume';

import { normalizeAzimuthDeg } from '../geodesy.ts';

export interface PolarPosition {
  azimuthDeg: number;
  slantRangeM: number;
}

/** An offset in the plane of a sweep: clockwise across the beam, and outward along it. */
export interface BeamOffset {
  acrossM: number;
  alongM: number;
}

export interface WindowGate extends BeamOffset {
  radialIndex: number;
  gateIndex: number;
  slantRangeM: number;
  value: number;
}

/** The gates with data within `radiusM` of `center`, with their offsets from it. */
export function getGatesAround(
  field: Omit<PolarField, 'values'> & { values: ArrayLike<number> },
  center: PolarPosition,
  radiusM: number,
  stride = { radials: 1, gates: 1 },
): WindowGate[] {
  const { azimuthsDeg, values, gateCount, firstGateM, gateSpacingM } = field;
  const centerGate = (center.slantRangeM - firstGateM) / gateSpacingM;
  const firstGate = Math.max(0, Math.ceil(centerGate - radiusM / gateSpacingM));
  const lastGate = Math.min(gateCount - 1, Math.floor(centerGate + radiusM / gateSpacingM));
  const maxAngleDeg =
    radiusM < center.slantRangeM
      ? Math.asin(radiusM / center.slantRangeM) / RADIANS_PER_DEGREE
      : 180;

  const gates: WindowGate[] = [];
  for (let radialIndex = 0; radialIndex < azimuthsDeg.length; radialIndex += stride.radials) {
    const angleDeg = azimuthsDeg[radialIndex]! - center.azimuthDeg;
    if (Math.abs(angleDeg) > maxAngleDeg && Math.abs(angleDeg) < 360 - maxAngleDeg) continue;
    const sinAngle = Math.sin(angleDeg * RADIANS_PER_DEGREE);
    const cosAngle = Math.cos(angleDeg * RADIANS_PER_DEGREE);
    for (let gateIndex = firstGate; gateIndex <= lastGate; gateIndex += stride.gates) {
      const value = values[radialIndex * gateCount + gateIndex]!;
      const slantRangeM = firstGateM + gateIndex * gateSpacingM;
      const acrossM = slantRangeM * sinAngle;
      const alongM = slantRangeM * cosAngle - center.slantRangeM;
      if (Number.isNaN(value) || acrossM ** 2 + alongM ** 2 > radiusM ** 2) continue;
      gates.push({ acrossM, alongM, radialIndex, gateIndex, slantRangeM, value });
    }
  }
  return gates;
}

export function addOffset(center: PolarPosition, { acrossM, alongM }: BeamOffset): PolarPosition {
  const outwardM = center.slantRangeM + alongM;
  const angleDeg = Math.atan2(acrossM, outwardM) / RADIANS_PER_DEGREE;
  return {
    azimuthDeg: normalizeAzimuthDeg(center.azimuthDeg + angleDeg),
    slantRangeM: Math.hypot(acrossM, outwardM),
  };
}

export function getOffsetDistanceM(first: BeamOffset, second: BeamOffset): number {
  return Math.sqrt((first.acrossM - second.acrossM) ** 2 + (first.alongM - second.alongM) ** 2);
}

/** The distance between two positions on one sweep. */
export function getPolarDistanceM(first: PolarPosition, second: PolarPosition): number {
  const angleRad = (second.azimuthDeg - first.azimuthDeg) * RADIANS_PER_DEGREE;
  const chordM = 2 * Math.sqrt(first.slantRangeM * second.slantRangeM) * Math.sin(angleRad / 2);
  return Math.sqrt((second.slantRangeM - first.slantRangeM) ** 2 + chordM ** 2);
}
