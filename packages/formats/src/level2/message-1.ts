import { decodeAzimuthDeg, decodeElevationDeg, decodeTimeMs } from './fields.ts';
import type { MessageContent } from './message.ts';
import type { SweepSegment } from './segment.ts';

const VELOCITY_RESOLUTION_1_MPS = 4;

/** The body offsets of each moment's fields, and its fixed code offset. */
const MOMENT_FIELDS = [
  { name: 'REF', pointerAt: 36, firstGateAt: 18, spacingAt: 22, gateCountAt: 26, offset: 66 },
  { name: 'VEL', pointerAt: 38, firstGateAt: 20, spacingAt: 24, gateCountAt: 28, offset: 129 },
  { name: 'SW', pointerAt: 40, firstGateAt: 20, spacingAt: 24, gateCountAt: 28, offset: 129 },
] as const;

/** Reads Message 1, "Digital Radar Data": one radial, in files up to 2008. */
export function readLegacyRadialMessage(body: Buffer): MessageContent {
  const velocityScale = body.readUInt16BE(42) === VELOCITY_RESOLUTION_1_MPS ? 1 : 2;
  const moments: SweepSegment['moments'] = {};
  for (const { name, pointerAt, firstGateAt, spacingAt, gateCountAt, offset } of MOMENT_FIELDS) {
    const pointer = body.readUInt16BE(pointerAt);
    const gateCount = body.readUInt16BE(gateCountAt);
    if (pointer === 0 || gateCount === 0) continue;
    moments[name] = {
      gateCount,
      firstGateM: body.readInt16BE(firstGateAt),
      gateSpacingM: body.readUInt16BE(spacingAt),
      scale: name === 'VEL' ? velocityScale : 2,
      offset,
      bytesPerGate: 1,
      gateBytes: body.subarray(pointer, pointer + gateCount),
    };
  }

  const radial = {
    azimuthNumber: body.readUInt16BE(10),
    timeMs: decodeTimeMs(body.readUInt16BE(4), body.readUInt32BE(0)),
    azimuthDeg: decodeAzimuthDeg(body.readUInt16BE(8)),
    elevationDeg: decodeElevationDeg(body.readUInt16BE(14)),
    nyquistMps: body.readUInt16BE(60) / 100,
    status: body.readUInt16BE(12),
  };
  const elevationNumber = body.readUInt16BE(16);
  return {
    metadata: { vcp: body.readUInt16BE(44) },
    segment: { elevationNumber, azimuthSpacingDeg: 1, radials: [radial], moments },
  };
}
