import { gzipSync } from 'node:zlib';

import {
  writeMetadataRecord,
  writeRadialMessage,
  writeVolumeHeader,
} from '@tornado/dev/simulation/archive2-writer';
import { compressLdmRecord } from '@tornado/dev/simulation/ldm-record';
import { RADIAL_RECORDS } from '@tornado/dev/simulation/scan-plan';
import { decodeLevel2, decodeLevel2Stream } from '@tornado/formats/level2/decode';
import { FRAME_HEADER_BYTES, MESSAGE_TYPE, readFrameHeader } from '@tornado/formats/level2/frame';
import { findSite } from '@tornado/model/sites';
import { decodeChunk } from '@tornado/server/live/chunk-reader';
import { decodeAndPackRecord, unpackSweep } from '@tornado/server/radar/packed-sweep';

import { createSeed, readRecordings, wrapSeeds, type Seed } from '../seed.ts';
import type { Target } from '../target.ts';

const SITE = findSite('KTLX');
const TIME_MS = Date.parse('2024-05-06T23:00Z');
const VOLUME_HEADER = writeVolumeHeader(SITE.id, TIME_MS);
const LEGACY_FRAME_BYTES = 2432;
/** A prime, so that the pieces split headers at varying offsets. */
const STREAM_PIECE_BYTES = 509;
const MOMENTS = [
  { name: 'REF', scale: 2, offset: 66, codes: Uint8Array.of(0, 1, 86, 166) },
  { name: 'ZDR', scale: 32, offset: 418, codes: Uint16Array.of(0, 1, 450, 802) },
];

/** The first `count` frames that hold one of `messageTypes`. */
function findFrames(messages: Buffer, messageTypes: number[], count: number): Buffer[] {
  const frames: Buffer[] = [];
  for (let offset = 0; frames.length < count;) {
    const { messageType, frameBytes } = readFrameHeader(messages.subarray(offset));
    const frame = messages.subarray(offset, offset + frameBytes);
    if (messageTypes.includes(messageType)) frames.push(frame);
    offset += frameBytes;
  }
  return frames;
}

/** Message 1 with four reflectivity gates. */
function writeLegacyFrame(): Buffer {
  const frame = Buffer.alloc(LEGACY_FRAME_BYTES);
  frame.writeUInt8(MESSAGE_TYPE.legacyRadial, 15);
  const body = frame.subarray(FRAME_HEADER_BYTES);
  const [gateSpacingM, gateCount, gatePointer] = [1000, 4, 100];
  body.writeUInt16BE(gateSpacingM, 22);
  body.writeUInt16BE(gateCount, 26);
  body.writeUInt16BE(gatePointer, 36);
  return frame;
}

/** Only a few radials, so that most mutations change a header field. */
function createFrameSeeds(): Seed[] {
  const radials = [...RADIAL_RECORDS[0].radials.slice(0, 2), RADIAL_RECORDS.at(-1).radials.at(-1)];
  return [
    ...findFrames(writeMetadataRecord(TIME_MS), [MESSAGE_TYPE.scanPlan], 1),
    ...radials.map((radial) => Buffer.concat(writeRadialMessage(SITE, TIME_MS, radial, MOMENTS))),
    writeLegacyFrame(),
  ].map(createSeed);
}

const joinFile = (...parts: Buffer[]) => Buffer.concat([VOLUME_HEADER, ...parts]);

function createRecordSeed(frames: Seed[]): Promise<Seed> {
  return wrapSeeds(frames, (...parts) => compressLdmRecord(Buffer.concat(parts)));
}

async function createFileSeeds() {
  const frames = createFrameSeeds();
  const records = await Promise.all([frames.slice(0, 2), frames.slice(2)].map(createRecordSeed));
  const files = [await wrapSeeds(records, joinFile), await wrapSeeds(frames, joinFile)];
  return [...files, ...files.map((file) => wrapSeeds([file], (bytes) => gzipSync(bytes)))];
}

function readRecordedFileSeeds() {
  const radialTypes = [MESSAGE_TYPE.legacyRadial, MESSAGE_TYPE.radial];
  return readRecordings('radar/level2', /^(KLOT1995|KLTX2005|KDOX2011)/).map((file) => {
    const frames = findFrames(file.subarray(VOLUME_HEADER.length), radialTypes, 4);
    return wrapSeeds(frames.map(createSeed), joinFile);
  });
}

function* splitBytes(bytes: Uint8Array) {
  for (let offset = 0; offset < bytes.length; offset += STREAM_PIECE_BYTES) {
    yield bytes.subarray(offset, offset + STREAM_PIECE_BYTES);
  }
}

async function decodeStream(bytes: Uint8Array) {
  const options = { recordDecoder: decodeAndPackRecord, concurrency: 2 };
  const { volume, problems } = await decodeLevel2Stream(splitBytes(bytes), options);
  return { ...volume, sweeps: volume.sweeps.map(unpackSweep), problems };
}

const inlineWorkerPool = { runTask: (_taskName, record) => decodeAndPackRecord(record) };

export const LEVEL2_TARGETS: Target[] = [
  {
    name: 'level2',
    parse: decodeLevel2,
    createSeeds: createFileSeeds,
    readRecordedSeeds: readRecordedFileSeeds,
  },
  { name: 'level2-stream', parse: decodeStream, createSeeds: createFileSeeds },
  {
    name: 'level2-chunk',
    parse: (bytes) => decodeChunk(inlineWorkerPool, { object: { lastModifiedMs: TIME_MS } }, bytes),
    createSeeds: () => [createRecordSeed(createFrameSeeds())],
    readRecordedSeeds: () =>
      readRecordings('radar/level2-chunks/KLOT/901', /-(001-S|009-I)$/).map(createSeed),
  },
];
