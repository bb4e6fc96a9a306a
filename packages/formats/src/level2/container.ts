import { FormatError, type Problem } from '@tornado/model/problem';

import { ByteReader, type ByteSource } from './byte-reader.ts';
import { readSiteId } from './fields.ts';
import { FRAME_HEADER_BYTES, readFrameHeader } from './frame.ts';
import { openGzip } from './gunzip.ts';
import { MAX_RADIAL_COUNT, MAX_RECORD_BYTES } from './limits.ts';
import type { Level2Record } from './record.ts';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const VOLUME_HEADER_BYTES = 24;
const VOLUME_HEADER_PATTERN = /^(ARCHIVE2|AR2V\d{4})/;
const SITE_ID_OFFSET = 20;

const RECORD_SIZE_BYTES = 4;
/** A record's size, then the bzip2 stream header and the signature of its first block. */
const RECORD_START_PATTERN = /.{4}BZh[1-9]1AY&SY/s;
const RECORD_START_BYTES = 14;
/** Holds the first two records of a compressed file: the metadata record is a few kilobytes. */
const RECORD_SEARCH_BYTES = 32 * 1024;
const UNCOMPRESSED_RECORD_BYTES = 2 ** 20;

type ReportProblem = (problem: Problem) => void;

export interface Level2Container {
  /** From the volume header; null in ARCHIVE2 files and in chunks after the first. */
  siteId: string | null;
  records: AsyncGenerator<Level2Record>;
}

/**
 * Opens an Archive II file or real-time chunk, and yields each record as soon as its bytes have
 * arrived; a gzipped file must arrive whole. Throws FormatError when the source is empty or in
 * another format.
 */
export async function openContainer(
  source: ByteSource,
  reportProblem: ReportProblem,
): Promise<Level2Container> {
  let reader = new ByteReader(source);
  const signature = await reader.peek(GZIP_SIGNATURE.length);
  if (signature.length === 0) throw new FormatError('The file is empty');
  const gzip = signature.equals(GZIP_SIGNATURE) ? await openGzip(reader.readRemaining()) : null;
  if (gzip) reader = new ByteReader(gzip.chunks);
  if (gzip?.problem) reportProblem(gzip.problem);

  const start = await reader.peek(VOLUME_HEADER_BYTES);
  const hasVolumeHeader = startsWithVolumeHeader(start);
  if (!hasVolumeHeader && findRecordStart(start) !== 0) {
    throw new FormatError('Not a NEXRAD Level II file: it starts with no volume header or record');
  }

  if (hasVolumeHeader) await reader.read(VOLUME_HEADER_BYTES);
  // The wider search recognises a compressed file whose first record is damaged.
  const isCompressed =
    findRecordStart(await reader.peek(RECORD_START_BYTES)) === 0 ||
    findRecordStart(await reader.peek(RECORD_SEARCH_BYTES)) >= 0;
  // A bzip2 record has its own checksum. Plain messages from corrupt gzip data could hold wrong gates.
  if (gzip?.problem && !isCompressed) reader = new ByteReader([]);
  const readRecords = isCompressed ? readCompressedRecords : readUncompressedRecords;
  return {
    siteId: hasVolumeHeader ? readSiteId(start, SITE_ID_OFFSET) : null,
    records: readRecords(reader, reportProblem),
  };
}

/** Whether `bytes` starts as a Level II file does. Any gzip file passes. */
export function hasLevel2Signature(bytes: Buffer): boolean {
  const start = bytes.subarray(0, VOLUME_HEADER_BYTES);
  return (
    start.indexOf(GZIP_SIGNATURE) === 0 ||
    startsWithVolumeHeader(start) ||
    findRecordStart(start) === 0
  );
}

function startsWithVolumeHeader(bytes: Buffer): boolean {
  return VOLUME_HEADER_PATTERN.test(bytes.toString('latin1', 0, VOLUME_HEADER_BYTES));
}

function findRecordStart(bytes: Buffer): number {
  return bytes.toString('latin1').search(RECORD_START_PATTERN);
}

async function* readCompressedRecords(
  reader: ByteReader,
  reportProblem: ReportProblem,
): AsyncGenerator<Level2Record> {
  while (true) {
    const start = await reader.peek(RECORD_START_BYTES);
    if (start.length === 0) return;

    // A negative size should mark the last record, but some files negate every size.
    const recordBytes = findRecordStart(start) === 0 ? Math.abs(start.readInt32BE()) : null;
    if (recordBytes === null || recordBytes > MAX_RECORD_BYTES) {
      const skippedBytes = await skipToNextRecord(reader);
      const message = `Skipped ${skippedBytes} bytes that have no valid record header`;
      reportProblem({ code: 'damaged-record', message });
      continue;
    }

    await reader.read(RECORD_SIZE_BYTES);
    const bytes = await reader.read(recordBytes);
    if (bytes.length < recordBytes) {
      const message = `The file ends ${bytes.length} bytes into a record of ${recordBytes} bytes`;
      return reportProblem({ code: 'truncated-record', message });
    }
    yield createRecord('bzip2', bytes);
  }
}

/** Returns the number of bytes skipped, which is at least 1. */
async function skipToNextRecord(reader: ByteReader): Promise<number> {
  let skippedBytes = (await reader.read(1)).length;
  while (true) {
    const window = await reader.peek(RECORD_SEARCH_BYTES);
    const recordOffset = findRecordStart(window);
    if (recordOffset >= 0 || window.length < RECORD_SEARCH_BYTES) {
      const lastBytes = await reader.read(recordOffset >= 0 ? recordOffset : window.length);
      return skippedBytes + lastBytes.length;
    }
    // Windows overlap so that a record start on their boundary is found.
    skippedBytes += (await reader.read(window.length - RECORD_START_BYTES)).length;
  }
}

/** Older files are a plain run of message frames, which are batched here into records. */
async function* readUncompressedRecords(
  reader: ByteReader,
  reportProblem: ReportProblem,
): AsyncGenerator<Level2Record> {
  while (true) {
    const recordBytes = measureFrames(await reader.peek(UNCOMPRESSED_RECORD_BYTES));
    if (recordBytes === 0) return;

    const bytes = await reader.read(recordBytes);
    if (bytes.length < recordBytes) {
      const message = `The file ends ${recordBytes - bytes.length} bytes before the end of a message`;
      reportProblem({ code: 'truncated-message', message });
    }
    yield createRecord('none', bytes);
  }
}

/** The total length of the frames whose headers are in `window`; the last may end beyond it. */
function measureFrames(window: Buffer): number {
  let offset = 0;
  for (let frameCount = 0; frameCount < MAX_RADIAL_COUNT; frameCount++) {
    if (offset + FRAME_HEADER_BYTES > window.length) break;
    offset += readFrameHeader(window.subarray(offset)).frameBytes;
  }
  return offset;
}

function createRecord(compression: Level2Record['compression'], bytes: Buffer): Level2Record {
  // Copied, because posting a view to a worker thread would clone its whole backing buffer.
  return { compression, bytes: new Uint8Array(bytes) };
}
