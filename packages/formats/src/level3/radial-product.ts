// Radial products: packet 16 (one byte per gate) and packet 0xAF1F (run-length encoded).
import { FormatError } from '@tornado/model/problem';
import { METERS_PER_INCH, MPS_PER_KNOT } from '@tornado/model/units';
import { MIN_VALUE_CODE, type PolarField } from '@tornado/model/volume';

import { MAX_PRODUCT_BYTES, readSymbologyLayers, type Level3Message } from './message.ts';

/**
 * Units: REF dBZ; VEL and SRV m/s; ZDR dB; RHO a fraction; KDP °/km; HCA the class level / 10;
 * RAIN metres.
 */
export type Level3Quantity = 'REF' | 'VEL' | 'SRV' | 'ZDR' | 'RHO' | 'KDP' | 'HCA' | 'RAIN';

export interface RadialContent {
  kind: 'radial';
  quantity: Level3Quantity;
  elevationDeg: number;
  /** Physical values on beam centres, in file order. Velocity is already dealiased. */
  field: PolarField;
  /** The stored data levels, indexed like `field.values`. */
  levels: Uint8Array;
  /** The motion subtracted from a storm-relative product, as stored; null for other products. */
  subtractedMotion: { fromDeg: number; speedKt: number } | null;
}

/** Converts a data level to its value with the thresholds in the product header; NaN for flags. */
type LevelDecoder = (level: number, header: Buffer) => number;

const THRESHOLDS_OFFSET = 60;
const DIGITAL_PACKET_CODE = 16;
const RUN_LENGTH_PACKET_CODE = 0xaf1f;
const RANGE_FOLDED_CLASS_LEVEL = 150;

const decodeIncrementLevel: LevelDecoder = (level, header) => {
  if (level < MIN_VALUE_CODE) return NaN;
  const minimumTenths = header.readInt16BE(THRESHOLDS_OFFSET);
  const incrementTenths = header.readInt16BE(THRESHOLDS_OFFSET + 2);
  return (minimumTenths + (level - MIN_VALUE_CODE) * incrementTenths) / 10;
};

const applyScale: LevelDecoder = (level, header) => {
  const scale = header.readFloatBE(THRESHOLDS_OFFSET);
  const offset = header.readFloatBE(THRESHOLDS_OFFSET + 4);
  const value = (level - offset) / scale;
  // NaN would read as no echo or no rain.
  if (!Number.isFinite(scale) || !Number.isFinite(Math.fround(value))) {
    throw new FormatError(`Level III product has an invalid scale ${scale} or offset ${offset}`);
  }
  return value;
};

const decodeScaledLevel: LevelDecoder = (level, header) =>
  level < MIN_VALUE_CODE ? NaN : applyScale(level, header);

/** Scaled to hundredths of an inch. Level 0, no rain, is the only flag. */
const decodeRainLevel: LevelDecoder = (level, header) =>
  level === 0 ? NaN : (applyScale(level, header) / 100) * METERS_PER_INCH;

const decodeClassLevel: LevelDecoder = (level) =>
  level === 0 || level === RANGE_FOLDED_CLASS_LEVEL ? NaN : level / 10;

/** Sixteen threshold halfwords: bit 15 marks a flag and bit 8 a negative value. */
const decodeThresholdLevel: LevelDecoder = (level, header) => {
  if (level >= 16) return NaN;
  const threshold = header.readUInt16BE(THRESHOLDS_OFFSET + 2 * level);
  if (threshold & 0x8000) return NaN;
  return (threshold & 0x0100 ? -1 : 1) * (threshold & 0xff);
};

const decodeKnotThresholdLevel: LevelDecoder = (level, header) =>
  decodeThresholdLevel(level, header) * MPS_PER_KNOT;

interface RadialFormat {
  quantity: Level3Quantity;
  /** Not stored in the file. */
  gateSpacingM: number;
  decodeLevel: LevelDecoder;
}

export const RADIAL_FORMATS: Partial<Record<number, RadialFormat>> = {
  19: { quantity: 'REF', gateSpacingM: 1000, decodeLevel: decodeThresholdLevel },
  27: { quantity: 'VEL', gateSpacingM: 1000, decodeLevel: decodeKnotThresholdLevel },
  56: { quantity: 'SRV', gateSpacingM: 1000, decodeLevel: decodeKnotThresholdLevel },
  94: { quantity: 'REF', gateSpacingM: 1000, decodeLevel: decodeIncrementLevel },
  99: { quantity: 'VEL', gateSpacingM: 250, decodeLevel: decodeIncrementLevel },
  153: { quantity: 'REF', gateSpacingM: 250, decodeLevel: decodeIncrementLevel },
  154: { quantity: 'VEL', gateSpacingM: 250, decodeLevel: decodeIncrementLevel },
  159: { quantity: 'ZDR', gateSpacingM: 250, decodeLevel: decodeScaledLevel },
  161: { quantity: 'RHO', gateSpacingM: 250, decodeLevel: decodeScaledLevel },
  163: { quantity: 'KDP', gateSpacingM: 250, decodeLevel: decodeScaledLevel },
  165: { quantity: 'HCA', gateSpacingM: 250, decodeLevel: decodeClassLevel },
  170: { quantity: 'RAIN', gateSpacingM: 250, decodeLevel: decodeRainLevel },
  172: { quantity: 'RAIN', gateSpacingM: 250, decodeLevel: decodeRainLevel },
  173: { quantity: 'RAIN', gateSpacingM: 250, decodeLevel: decodeRainLevel },
  177: { quantity: 'HCA', gateSpacingM: 250, decodeLevel: decodeClassLevel },
};

/** Each byte holds a run length in its high nibble and a level in its low nibble. */
function expandRuns(runs: Buffer, radialLevels: Uint8Array): void {
  let gateIndex = 0;
  for (const run of runs) {
    const runLength = run >> 4;
    radialLevels.fill(run & 0x0f, gateIndex, gateIndex + runLength);
    gateIndex += runLength;
  }
}

function readRadialPacket(packet: Buffer) {
  const packetCode = packet.readUInt16BE(0);
  if (packetCode !== DIGITAL_PACKET_CODE && packetCode !== RUN_LENGTH_PACKET_CODE) {
    throw new FormatError(`Expected a Level III radial packet, found packet code ${packetCode}`);
  }
  const isRunLengthEncoded = packetCode === RUN_LENGTH_PACKET_CODE;
  const firstGateIndex = packet.readUInt16BE(2);
  const gateCount = packet.readUInt16BE(4);
  const radialCount = packet.readUInt16BE(12);
  if (radialCount * gateCount > MAX_PRODUCT_BYTES) {
    throw new FormatError(
      `Level III sweep has ${radialCount} x ${gateCount} gates; the limit is ${MAX_PRODUCT_BYTES}`,
    );
  }

  const azimuthsDeg = new Float32Array(radialCount);
  const levels = new Uint8Array(radialCount * gateCount);
  let offset = 14;
  for (let radialIndex = 0; radialIndex < radialCount; radialIndex++) {
    const byteCount = packet.readUInt16BE(offset) * (isRunLengthEncoded ? 2 : 1);
    const startAzimuthDeg = packet.readUInt16BE(offset + 2) / 10;
    const widthDeg = packet.readUInt16BE(offset + 4) / 10;
    azimuthsDeg[radialIndex] = (startAzimuthDeg + widthDeg / 2) % 360;

    const data = packet.subarray(offset + 6, offset + 6 + byteCount);
    if (data.length < byteCount) {
      throw new FormatError(`Level III radial ${radialIndex} is truncated`);
    }
    const radialLevels = levels.subarray(radialIndex * gateCount, (radialIndex + 1) * gateCount);
    if (isRunLengthEncoded) expandRuns(data, radialLevels);
    else radialLevels.set(data.subarray(0, gateCount));
    offset += 6 + byteCount;
  }
  return { firstGateIndex, gateCount, azimuthsDeg, levels };
}

export function readRadialContent(message: Level3Message, format: RadialFormat): RadialContent {
  const { bytes } = message;
  const { quantity, gateSpacingM, decodeLevel } = format;
  const [packet] = readSymbologyLayers(message);
  if (!packet) throw new FormatError('Level III radial product has no symbology layer');

  const { firstGateIndex, gateCount, azimuthsDeg, levels } = readRadialPacket(packet);
  const valueByLevel = Float32Array.from({ length: 256 }, (_, level) => decodeLevel(level, bytes));
  const values = new Float32Array(levels.length);
  for (let index = 0; index < levels.length; index++) values[index] = valueByLevel[levels[index]!]!;

  const firstGateM = (firstGateIndex + 0.5) * gateSpacingM;
  return {
    kind: 'radial',
    quantity,
    elevationDeg: bytes.readInt16BE(58) / 10,
    field: { azimuthsDeg, gateCount, firstGateM, gateSpacingM, values },
    levels,
    subtractedMotion:
      quantity === 'SRV'
        ? { fromDeg: bytes.readInt16BE(102) / 10, speedKt: bytes.readInt16BE(100) / 10 }
        : null,
  };
}
