import { constants, gzipSync } from 'node:zlib';

import { writeMetadataRecord, writeRadialMessage, writeVolumeHeader } from './archive2-writer.ts';
import { createBeam, createSceneFields, traceBeam } from './beam.ts';
import { compressLdmRecord } from './ldm-record.ts';
import { createRandomSource } from './noise.ts';
import { Receiver } from './receiver.ts';
import { RADIAL_RECORDS, type PlannedRecord } from './scan-plan.ts';
import type { Scene } from './scene.ts';

/** Scans `scene` into a gzipped Archive II file. The same arguments give the same bytes. */
export function simulateVolume(scene: Scene, startTimeMs: number): Uint8Array {
  const file = Buffer.concat([
    writeVolumeHeader(scene.site.id, startTimeMs),
    writeMetadataRecord(startTimeMs),
    ...RADIAL_RECORDS.flatMap((record) => simulateRecord(scene, startTimeMs, record)),
  ]);
  return gzipSync(file, { level: constants.Z_BEST_SPEED });
}

/**
 * One bzip2 chunk of the live feed, with the same gates as `simulateVolume`. Index 0 is the start
 * chunk, and index n holds `RADIAL_RECORDS[n - 1]`.
 */
export async function simulateChunk(
  scene: Scene,
  startTimeMs: number,
  chunkIndex: number,
): Promise<Uint8Array> {
  if (chunkIndex === 0) {
    const metadata = await compressLdmRecord(writeMetadataRecord(startTimeMs));
    return Buffer.concat([writeVolumeHeader(scene.site.id, startTimeMs), metadata]);
  }
  const record = RADIAL_RECORDS[chunkIndex - 1];
  if (!record) {
    throw new RangeError(`chunkIndex must be 0 to ${RADIAL_RECORDS.length}, got ${chunkIndex}`);
  }
  return compressLdmRecord(Buffer.concat(simulateRecord(scene, startTimeMs, record)));
}

function simulateRecord(scene: Scene, startTimeMs: number, record: PlannedRecord): Buffer[] {
  // Storms hold still for the four seconds of a record, in which they move less than a gate.
  const recordTimeMs = startTimeMs + (record.startOffsetMs + record.endOffsetMs) / 2;
  const fields = createSceneFields(scene, recordTimeMs);
  const beam = createBeam(record.cut);
  const random = createRandomSource(`record ${scene.site.id} ${recordTimeMs}`);
  const receiver = new Receiver(record.cut, beam, random);

  return record.radials.flatMap((radial) => {
    traceBeam(beam, radial.azimuthDeg, fields);
    const moments = receiver.measureRadial(radial.azimuthDeg);
    return writeRadialMessage(scene.site, startTimeMs + radial.offsetMs, radial, moments);
  });
}
