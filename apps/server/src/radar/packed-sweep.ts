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

/** A sweep in which every `gateBytes` buffer is a Zstandard frame. */
export type PackedSweep = Sweep<SegmentedMoment>;
export type PackedCut = Cut<SegmentedMoment>;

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
  const moments = mapMoments(sweep.moments, (moment) => ({
    ...moment,
    parts: moment.parts.map((part) => ({ ...part, gateBytes: zstdDecompressSync(part.gateBytes) })),
  }));
  return joinSweep({ ...sweep, moments });
}
