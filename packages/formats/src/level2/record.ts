import Bzip2 from '@foxglove/wasm-bz2';
import { FormatError, type Problem } from '@tornado/model/problem';

import { FRAME_HEADER_BYTES, MESSAGE_TYPE, readFrameHeader } from './frame.ts';
import { enforceLimit, MAX_RADIAL_COUNT, MAX_RECORD_BYTES } from './limits.ts';
import { readLegacyRadialMessage } from './message-1.ts';
import { readRadialMessage } from './message-31.ts';
import { readScanPlanMessage } from './message-5.ts';
import type { MessageContent, VolumeMetadata } from './message.ts';
import { releaseBuffer } from './release-buffer.ts';
import { haveSameLayout, validateSegment, type SweepSegment } from './segment.ts';
import { joinSegments } from './segmented-sweep.ts';

/** A run of whole messages that decodes independently of the rest of its file. */
export interface Level2Record {
  compression: 'bzip2' | 'none';
  bytes: Uint8Array;
}

/** Plain data, so that it can be returned from a worker thread. */
export interface DecodedRecord {
  metadata: VolumeMetadata;
  segments: SweepSegment[];
  expandedBytes: number;
  problems: Problem[];
}

const MESSAGE_READERS: Record<number, (body: Buffer) => MessageContent> = {
  [MESSAGE_TYPE.legacyRadial]: readLegacyRadialMessage,
  [MESSAGE_TYPE.scanPlan]: readScanPlanMessage,
  [MESSAGE_TYPE.radial]: readRadialMessage,
};

let bzip2Promise: Promise<Bzip2> | undefined;

/** Damage is reported in `problems`. Throws FormatError only for a record over a limit. */
export async function decodeRecord({ compression, bytes }: Level2Record): Promise<DecodedRecord> {
  if (compression === 'none') return readMessages(bytes);

  const messageBytes = await decompressRecord(bytes);
  if (messageBytes) {
    const decodedRecord = readMessages(messageBytes);
    releaseBuffer(messageBytes);
    return decodedRecord;
  }
  const message = `Skipped a record of ${bytes.length} bytes that is not valid bzip2 data`;
  const problems = [{ code: 'damaged-record', message }];
  return { metadata: {}, segments: [], expandedBytes: 0, problems };
}

/** Null when the data is damaged. */
async function decompressRecord(bytes: Uint8Array): Promise<Uint8Array | null> {
  const bzip2 = await (bzip2Promise ??= Bzip2.init());
  try {
    return bzip2.decompress(bytes, MAX_RECORD_BYTES);
  } catch (cause) {
    if (!String(cause).includes('BZ_OUTBUFF_FULL')) return null;
    throw new FormatError(`A record expands past the limit of ${MAX_RECORD_BYTES} bytes`, {
      cause,
    });
  }
}

function readMessages(messageBytes: Uint8Array): DecodedRecord {
  const metadata: VolumeMetadata = {};
  const radialSegments: SweepSegment[] = [];
  let damagedMessageCount = 0;

  let remaining = Buffer.from(messageBytes.buffer, messageBytes.byteOffset, messageBytes.length);
  while (remaining.length >= FRAME_HEADER_BYTES) {
    const { messageType, frameBytes } = readFrameHeader(remaining);
    const body = remaining.subarray(FRAME_HEADER_BYTES, frameBytes);
    remaining = remaining.subarray(frameBytes);
    try {
      const content = MESSAGE_READERS[messageType]?.(body);
      if (content?.segment) {
        validateSegment(content.segment);
        radialSegments.push(content.segment);
      }
      Object.assign(metadata, content?.metadata);
    } catch (error) {
      if (!(error instanceof RangeError)) throw error;
      damagedMessageCount++;
    }
    enforceLimit(
      radialSegments.length + damagedMessageCount,
      MAX_RADIAL_COUNT,
      'radials in a record',
    );
  }

  const message = `Skipped ${damagedMessageCount} message(s) with out-of-range fields`;
  return {
    metadata,
    segments: groupConsecutiveRadials(radialSegments).map(joinSegments),
    expandedBytes: messageBytes.length,
    problems: damagedMessageCount > 0 ? [{ code: 'damaged-message', message }] : [],
  };
}

/** Starts a new group wherever the elevation number or the gate layout changes. */
function groupConsecutiveRadials(segments: SweepSegment[]): SweepSegment[][] {
  const groups: SweepSegment[][] = [];
  for (const segment of segments) {
    const group = groups.at(-1) ?? [];
    const [first] = group;
    if (first?.elevationNumber === segment.elevationNumber && haveSameLayout(first, segment)) {
      group.push(segment);
    } else {
      groups.push([segment]);
    }
  }
  return groups;
}
