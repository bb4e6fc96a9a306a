import type { Sweep } from '@tornado/model/volume';

import type { ByteSource } from './byte-reader.ts';
import { openContainer } from './container.ts';
import { decodeRecord, type DecodedRecord, type Level2Record } from './record.ts';
import { joinSweep, type SegmentedMoment } from './segmented-sweep.ts';
import { VolumeAssembler, type DecodedVolume } from './volume-assembler.ts';

export interface StreamOptions {
  /** Decodes one record, for example on a worker thread. Defaults to the calling thread. */
  recordDecoder?: (record: Level2Record) => Promise<DecodedRecord>;
  /** How many records may be in `recordDecoder` at once. */
  concurrency?: number;
  /** Called with each sweep in scan order, without waiting for the rest of the source. */
  onSweep?: (sweep: Sweep<SegmentedMoment>) => void;
}

/**
 * Decodes a NEXRAD or TDWR Archive II file, or real-time chunks joined in order. A truncated or
 * damaged file yields its readable sweeps and a list of problems. Throws FormatError for a file that
 * is empty, in another format, or over one of the limits in limits.ts.
 */
export async function decodeLevel2(bytes: Uint8Array): Promise<DecodedVolume> {
  const { volume, problems } = await decodeLevel2Stream([bytes]);
  return { volume: { ...volume, sweeps: volume.sweeps.map(joinSweep) }, problems };
}

/**
 * Like decodeLevel2, for bytes that are still arriving. The gate buffers from `recordDecoder` are
 * passed on unread. An error from `source` is rethrown.
 */
export async function decodeLevel2Stream(
  source: ByteSource,
  { recordDecoder = decodeRecord, concurrency = 1, onSweep }: StreamOptions = {},
): Promise<DecodedVolume<SegmentedMoment>> {
  const assembler = new VolumeAssembler(onSweep);
  const { siteId, records } = await openContainer(source, (problem) =>
    assembler.addProblem(problem),
  );
  if (siteId) assembler.addMetadata({ siteId });

  // Records decode in any order, but each is assembled only after the one before it.
  const pendingAssemblies: Promise<void>[] = [];
  for await (const record of records) {
    const assembly = Promise.all([recordDecoder(record), pendingAssemblies.at(-1)]).then(
      ([decodedRecord]) => assembler.addRecord(decodedRecord),
    );
    // A rejection is rethrown by a later await; until then it must not count as unhandled.
    assembly.catch(() => {});
    pendingAssemblies.push(assembly);
    if (pendingAssemblies.length >= concurrency) await pendingAssemblies.shift();
  }
  await pendingAssemblies.at(-1);
  return assembler.finish();
}
