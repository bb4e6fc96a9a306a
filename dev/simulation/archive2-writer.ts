// Writes uncompressed Archive II structures, big-endian, as in NOAA's interface control documents
// 2620010 (Archive II) and 2620002 (Messages 5 and 31). Calibration fields are left at zero.
import type { RadarSite } from '@tornado/model/site';
import { MS_PER_DAY } from '@tornado/model/units';
import type { GateEncoding, MomentName } from '@tornado/model/volume';

import {
  CUTS,
  FIRST_GATE_M,
  GATE_SPACING_M,
  VCP_NUMBER,
  getVolumeNumber,
  type Cut,
  type Waveform,
} from './scan-plan.ts';

const FRAME_PREFIX_BYTES = 12;
const MESSAGE_HEADER_BYTES = 16;
const FIXED_FRAME_BYTES = 2432;
const METADATA_FRAME_COUNT = 134;
const SCAN_PLAN_FRAME_INDEX = 132;
const SCAN_PLAN_HEADER_BYTES = 22;
const SCAN_PLAN_CUT_BYTES = 46;
const RADIAL_HEADER_BYTES = 68;
const FEEDHORN_HEIGHT_M = 20;

const MESSAGE_TYPE = { scanPlan: 5, radial: 31 };
const RADIAL_STATUS = {
  sweepStart: 0,
  intermediate: 1,
  sweepEnd: 2,
  volumeStart: 3,
  volumeEnd: 4,
  lastSweepStart: 5,
};
const WAVEFORM_CODES: Record<Waveform, number> = { surveillance: 1, doppler: 2, batch: 4 };
/** Bit 0 marks a SAILS cut and bits 1 to 3 hold its sequence number. */
const FIRST_SAILS_CUT_FLAGS = 0b11;

/** What each radial records of its volume's scan plan. */
export interface PlanSummary {
  vcp: number;
  cutCount: number;
}

const SIMULATED_PLAN: PlanSummary = { vcp: VCP_NUMBER, cutCount: CUTS.length };

interface Radial {
  cut: Pick<
    Cut,
    'elevationNumber' | 'elevationDeg' | 'radialCount' | 'nyquistMps' | 'unambiguousRangeM'
  >;
  radialIndex: number;
  azimuthDeg: number;
}

export interface RadialMoment extends GateEncoding {
  name: MomentName;
  codes: Uint8Array | Uint16Array;
  firstGateM?: number;
  gateSpacingM?: number;
}

export function writeVolumeHeader(siteId: string, startTimeMs: number): Buffer {
  const header = Buffer.alloc(24);
  header.write(`AR2V0006.${String(getVolumeNumber(startTimeMs)).padStart(3, '0')}`);
  header.writeUInt32BE(getArchiveDate(startTimeMs), 12);
  header.writeUInt32BE(startTimeMs % MS_PER_DAY, 16);
  header.write(siteId, 20);
  return header;
}

/** The first record of a volume: Message 5 among empty frames. */
export function writeMetadataRecord(startTimeMs: number): Buffer {
  const body = writeScanPlan();
  const header = writeMessageHeader(MESSAGE_TYPE.scanPlan, startTimeMs, body.length);
  const record = Buffer.alloc(METADATA_FRAME_COUNT * FIXED_FRAME_BYTES);
  record.set(Buffer.concat([header, body]), SCAN_PLAN_FRAME_INDEX * FIXED_FRAME_BYTES);
  return record;
}

/** One Message 31 frame, in parts, so that a record is concatenated only once. */
export function writeRadialMessage(
  site: RadarSite,
  timeMs: number,
  radial: Radial,
  moments: RadialMoment[],
  plan = SIMULATED_PLAN,
): Buffer[] {
  const blocks = [
    writeVolumeBlock(site, plan.vcp),
    createConstantsBlock('RELV', 12),
    writeRadialBlock(radial),
    ...moments.map(writeMomentBlock),
  ];

  const header = allocateZeroed(RADIAL_HEADER_BYTES);
  let bodyLength = header.length;
  blocks.forEach((block, blockIndex) => {
    header.writeUInt32BE(bodyLength, 32 + 4 * blockIndex);
    bodyLength += block.length;
  });
  header.write(site.id);
  header.writeUInt32BE(timeMs % MS_PER_DAY, 4);
  header.writeUInt16BE(getArchiveDate(timeMs), 8);
  header.writeUInt16BE(radial.radialIndex + 1, 10);
  header.writeFloatBE(radial.azimuthDeg, 12);
  header.writeUInt16BE(bodyLength, 18);
  header.writeUInt8(720 / radial.cut.radialCount, 20); // Azimuth spacing in half degrees.
  header.writeUInt8(getRadialStatus(radial, plan.cutCount), 21);
  header.writeUInt8(radial.cut.elevationNumber, 22);
  header.writeFloatBE(radial.cut.elevationDeg, 24);
  header.writeUInt16BE(blocks.length, 30);

  return [writeMessageHeader(MESSAGE_TYPE.radial, timeMs, bodyLength), header, ...blocks];
}

/** Unlike Buffer.alloc, this takes small buffers from Node's pool; a volume needs 90,000. */
function allocateZeroed(byteLength: number): Buffer {
  return Buffer.allocUnsafe(byteLength).fill(0);
}

/** Day 1 is 1970-01-01. */
function getArchiveDate(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_DAY) + 1;
}

function getRadialStatus({ cut, radialIndex }: Radial, cutCount: number): number {
  const isLastCut = cut.elevationNumber === cutCount;
  if (radialIndex === cut.radialCount - 1) {
    return isLastCut ? RADIAL_STATUS.volumeEnd : RADIAL_STATUS.sweepEnd;
  }
  if (radialIndex > 0) return RADIAL_STATUS.intermediate;
  if (cut.elevationNumber === 1) return RADIAL_STATUS.volumeStart;
  return isLastCut ? RADIAL_STATUS.lastSweepStart : RADIAL_STATUS.sweepStart;
}

function writeMessageHeader(messageType: number, timeMs: number, bodyLength: number): Buffer {
  const header = allocateZeroed(FRAME_PREFIX_BYTES + MESSAGE_HEADER_BYTES);
  header.writeUInt16BE((MESSAGE_HEADER_BYTES + bodyLength) / 2, 12);
  header.writeUInt8(messageType, 15);
  header.writeUInt16BE(getArchiveDate(timeMs), 18);
  header.writeUInt32BE(timeMs % MS_PER_DAY, 20);
  header.writeUInt16BE(1, 24); // Segment count.
  header.writeUInt16BE(1, 26); // Segment number.
  return header;
}

function writeScanPlan(): Buffer {
  const body = Buffer.alloc(SCAN_PLAN_HEADER_BYTES + SCAN_PLAN_CUT_BYTES * CUTS.length);
  body.writeUInt16BE(body.length / 2, 0);
  body.writeUInt16BE(2, 2); // Pattern type: constant elevation cuts.
  body.writeUInt16BE(VCP_NUMBER, 4);
  body.writeUInt16BE(CUTS.length, 6);
  body.writeUInt8(2, 10); // Velocity resolution: 0.5 m/s.
  body.writeUInt8(2, 11); // Pulse width: short.
  CUTS.forEach((cut, cutIndex) => {
    const entry = body.subarray(SCAN_PLAN_HEADER_BYTES + SCAN_PLAN_CUT_BYTES * cutIndex);
    entry.writeUInt16BE(Math.round((cut.elevationDeg * 65_536) / 360), 0);
    entry.writeUInt8(WAVEFORM_CODES[cut.waveform], 3);
    entry.writeUInt16BE(cut.isSails ? FIRST_SAILS_CUT_FLAGS : 0, 28);
  });
  return body;
}

function createConstantsBlock(name: string, byteLength: number): Buffer {
  const block = allocateZeroed(byteLength);
  block.write(name);
  block.writeUInt16BE(byteLength, 4);
  return block;
}

function writeVolumeBlock(site: RadarSite, vcp: number): Buffer {
  const block = createConstantsBlock('RVOL', 44);
  block.writeUInt8(2, 6); // Major version.
  block.writeFloatBE(site.lat, 8);
  block.writeFloatBE(site.lon, 12);
  block.writeInt16BE(Math.round(site.elevationM) - FEEDHORN_HEIGHT_M, 16);
  block.writeUInt16BE(FEEDHORN_HEIGHT_M, 18);
  block.writeUInt16BE(vcp, 40);
  return block;
}

function writeRadialBlock({ cut }: Radial): Buffer {
  const block = createConstantsBlock('RRAD', 28);
  block.writeUInt16BE(Math.round(cut.unambiguousRangeM / 100), 6);
  block.writeUInt16BE(Math.round(cut.nyquistMps * 100), 16);
  return block;
}

function writeMomentBlock({
  name,
  codes,
  scale,
  offset,
  firstGateM = FIRST_GATE_M,
  gateSpacingM = GATE_SPACING_M,
}: RadialMoment): Buffer {
  const block = allocateZeroed(28 + codes.byteLength);
  block.write(`D${name.padEnd(3)}`);
  block.writeUInt16BE(codes.length, 8);
  block.writeInt16BE(firstGateM, 10);
  block.writeUInt16BE(gateSpacingM, 12);
  block.writeUInt8(8 * codes.BYTES_PER_ELEMENT, 19);
  block.writeFloatBE(scale, 20);
  block.writeFloatBE(offset, 24);
  block.set(new Uint8Array(codes.buffer, codes.byteOffset, codes.byteLength), 28);
  if (codes instanceof Uint16Array) block.subarray(28).swap16();
  return block;
}
