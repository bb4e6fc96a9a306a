import { MOMENT_NAMES, type AntennaLocation } from '@tornado/model/volume';

import { decodeTimeMs, readSiteId } from './fields.ts';
import type { MessageContent, VolumeMetadata } from './message.ts';
import type { StoredMoment, SweepSegment } from './segment.ts';

const BLOCK_POINTERS_OFFSET = 32;
const MOMENT_HEADER_BYTES = 28;
const AZIMUTH_SPACING_HALF_DEGREE = 1;
const TDWR_VCPS = new Set([80, 90]);

/** A block starts with four ASCII characters, compared here as one integer. */
const encodeBlockName = (blockName: string) => Buffer.from(blockName.padEnd(4)).readUInt32BE();

const VOLUME_BLOCK = encodeBlockName('RVOL');
const RADIAL_BLOCK = encodeBlockName('RRAD');
const MOMENT_NAME_BY_BLOCK = new Map(
  MOMENT_NAMES.map((momentName) => [encodeBlockName(`D${momentName}`), momentName]),
);

/**
 * Reads Message 31, "Digital Radar Data Generic Format": one radial, in files from 2008. Blocks are
 * identified by name, because their number, order and size change between radar builds.
 */
export function readRadialMessage(body: Buffer): MessageContent {
  const metadata: VolumeMetadata = {};
  const moments: SweepSegment['moments'] = {};
  let nyquistMps = 0;

  const siteId = readSiteId(body, 0);
  if (siteId) metadata.siteId = siteId;

  const blockCount = body.readUInt16BE(30);
  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const pointer = body.readUInt32BE(BLOCK_POINTERS_OFFSET + 4 * blockIndex);
    if (pointer === 0) continue;
    const block = body.subarray(pointer);
    const blockName = block.readUInt32BE(0);
    const momentName = MOMENT_NAME_BY_BLOCK.get(blockName);
    if (momentName) {
      const moment = readMomentBlock(block);
      if (moment.gateCount > 0) moments[momentName] = moment;
    } else if (blockName === RADIAL_BLOCK) {
      nyquistMps = block.readUInt16BE(16) / 100;
    } else if (blockName === VOLUME_BLOCK) {
      const antenna = readAntennaLocation(block);
      if (Math.abs(antenna.lat) <= 90 && Math.abs(antenna.lon) <= 180) metadata.antenna = antenna;
      metadata.vcp = block.readUInt16BE(40);
    }
  }

  const radial = {
    azimuthNumber: body.readUInt16BE(10),
    timeMs: decodeTimeMs(body.readUInt16BE(8), body.readUInt32BE(4)),
    azimuthDeg: body.readFloatBE(12),
    elevationDeg: body.readFloatBE(24),
    nyquistMps,
    status: body.readUInt8(21),
  };
  const elevationNumber = body.readUInt8(22);
  const azimuthSpacingDeg = body.readUInt8(20) === AZIMUTH_SPACING_HALF_DEGREE ? 0.5 : 1;
  return { metadata, segment: { elevationNumber, azimuthSpacingDeg, radials: [radial], moments } };
}

function readMomentBlock(block: Buffer): StoredMoment {
  const gateCount = block.readUInt16BE(8);
  const bytesPerGate = block.readUInt8(19) / 8;
  return {
    gateCount,
    firstGateM: block.readInt16BE(10),
    gateSpacingM: block.readUInt16BE(12),
    scale: block.readFloatBE(20),
    offset: block.readFloatBE(24),
    bytesPerGate,
    gateBytes: block.subarray(MOMENT_HEADER_BYTES, MOMENT_HEADER_BYTES + gateCount * bytesPerGate),
  };
}

function readAntennaLocation(block: Buffer): AntennaLocation {
  const storedLat = block.readFloatBE(8);
  // Some TDWR files store thousandths of a degree.
  const unitsPerDegree = Math.abs(storedLat) > 90 ? 1000 : 1;
  const siteHeightM = block.readInt16BE(16);
  const feedhornHeightM = block.readUInt16BE(18);
  // TDWR files repeat the antenna's height above sea level in both fields.
  const isHeightRepeated = feedhornHeightM === siteHeightM && TDWR_VCPS.has(block.readUInt16BE(40));
  return {
    lat: storedLat / unitsPerDegree,
    lon: block.readFloatBE(12) / unitsPerDegree,
    elevationM: isHeightRepeated ? siteHeightM : siteHeightM + feedhornHeightM,
  };
}
