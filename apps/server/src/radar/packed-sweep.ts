// Gates leave a worker compressed, and stay so until another worker needs them. The main thread
// then copies and caches a third of the bytes, which spares it most of its garbage collections.
import { constants, zstdCompressSync, zstdDecompressSync } from 'node:zlib';

import {
  decodeRecord,
  type DecodedRecord,
  type Level2Record,
} from '@tornado/formats/level2/record';
import { releaseBuffer } from '@tornado/formats/level2/release-buffer';
import { joinSweep, type SegmentedMoment } from '@tornado/formats/level2/segmented-sweep';
import { mapMoments, type Sweep } from '@tornado/model/volume';
import type { Cut } from '@tornado/science/cuts';

/** Gates are noise between runs of zeros, so the smallest match table is as good and faster. */
const ZSTD_OPTIONS = {
  params: {
    [constants.ZSTD_c_compressionLevel]: 1,
    [constants.ZSTD_c_hashLog]: 6,
    [constants.ZSTD_c_minMatch]: 7,
    [constants.ZSTD_c_windowLog]: 15,
  },
};

/** Keeps a part's output in one chunk, and out of Buffer's shared pool, so that it can be released. */
const CHUNK_MARGIN_BYTES = Buffer.poolSize;

/** A sweep in which every `gateBytes` buffer is a Zstandard frame. */
export type PackedSweep = Sweep<SegmentedMoment>;
export type PackedCut = Cut<SegmentedMoment>;

export function getSweepBytes({ azimuthsDeg, nyquistMps, moments }: PackedSweep): number {
  const parts = Object.values(moments).flatMap((moment) => moment.parts);
  const arrays = [azimuthsDeg, nyquistMps, ...parts.map((part) => part.gateBytes)];
  return arrays.reduce((totalBytes, array) => totalBytes + array.byteLength, 0);
}

/** A worker task: decodes one Level II record and compresses its gates. */
export async function decodeAndPackRecord(record: Level2Record): Promise<DecodedRecord> {
  const decodedRecord = await decodeRecord(record);
  for (const { moments } of decodedRecord.segments) {
    // No product uses the clutter filter power.
    delete moments.CFP;
    for (const moment of Object.values(moments)) {
      const { gateBytes } = moment;
      moment.gateBytes = packGates(gateBytes);
      releaseBuffer(gateBytes);
    }
  }
  return decodedRecord;
}

export function packGates(gateBytes: Uint8Array): Uint8Array {
  // Copied, because the result is a view and cloning it would clone its whole backing buffer.
  return new Uint8Array(zstdCompressSync(gateBytes, ZSTD_OPTIONS));
}

/** Takes a few milliseconds for each moment, so call it on a worker thread. */
export function unpackSweep(sweep: PackedSweep): Sweep {
  const moments = mapMoments(sweep.moments, (moment) =>
    unpackMoment(moment, sweep.azimuthsDeg.length),
  );
  const joinedSweep = joinSweep({ ...sweep, moments });
  for (const { parts } of Object.values(moments)) {
    for (const { gateBytes } of parts) releaseBuffer(gateBytes);
  }
  return joinedSweep;
}

function unpackMoment(moment: SegmentedMoment, radialCount: number): SegmentedMoment {
  const parts = moment.parts.map((part, index) => {
    const rowCount =
      (moment.parts[index + 1]?.firstRadialIndex ?? radialCount) - part.firstRadialIndex;
    const chunkSize = rowCount * part.gateCount * moment.bytesPerGate + CHUNK_MARGIN_BYTES;
    return { ...part, gateBytes: zstdDecompressSync(part.gateBytes, { chunkSize }) };
  });
  return { ...moment, parts };
}
