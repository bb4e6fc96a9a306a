import { globSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Clock } from '@tornado/model/clock';
import { getScanStartTimeMs } from '@tornado/model/radar-api';
import { findSite } from '@tornado/model/sites';

import { getRecordingPath } from '../recordings.ts';
import { getVolumeNumber, RADIAL_RECORDS, VOLUME_INTERVAL_MS } from '../simulation/scan-plan.ts';
import type { Simulator } from '../simulation/simulator.ts';
import { getRecordedVolumes, isNearRecordedDay } from './recorded-volumes.ts';

const SIMULATED_VOLUME_COUNT = 3;

/** The chunks of one volume. */
export interface ChunkSet {
  siteId: string;
  volumeNumber: number;
  startTimeMs: number;
  chunks: {
    /** `S` for the first, `E` for the last, otherwise `I`. */
    type: string;
    /** When the chunk is published, from the start of the volume. */
    offsetMs: number;
    readBody: () => Promise<Uint8Array>;
  }[];
}

let recordedChunkSets: ChunkSet[] | undefined;

function getChunkType(chunkIndex: number, chunkCount: number): string {
  if (chunkIndex === 0) return 'S';
  return chunkIndex === chunkCount - 1 ? 'E' : 'I';
}

/** A set whose chunks are listed only once `publishChunks` has reached them. */
export function createManualChunkSet(
  clock: Clock,
  options: { siteId: string; bodies: Uint8Array[]; startTimeMs?: number; volumeNumber?: number },
) {
  const { siteId, bodies, startTimeMs = clock.getTimeMs(), volumeNumber = 1 } = options;
  const chunks = bodies.map((body, chunkIndex) => ({
    type: getChunkType(chunkIndex, bodies.length),
    offsetMs: Infinity,
    readBody: () => Promise.resolve(body),
  }));
  function publishChunks(chunkCount = chunks.length): void {
    for (const chunk of chunks.slice(0, chunkCount)) {
      chunk.offsetMs = Math.min(chunk.offsetMs, clock.getTimeMs() - startTimeMs);
    }
  }
  return { siteId, volumeNumber, startTimeMs, chunks, publishChunks };
}

/** The volume in progress at `nowMs`, and a few before it. */
export function listSimulatedChunkSets(
  simulator: Simulator,
  siteId: string,
  nowMs: number,
): ChunkSet[] {
  const site = findSite(siteId);
  if (!site || isNearRecordedDay(nowMs)) return [];

  const offsetsMs = [0, ...RADIAL_RECORDS.map((record) => record.endOffsetMs)];
  return Array.from({ length: SIMULATED_VOLUME_COUNT }, (_, age) => {
    const startTimeMs = (Math.floor(nowMs / VOLUME_INTERVAL_MS) - age) * VOLUME_INTERVAL_MS;
    const chunks = offsetsMs.map((offsetMs, chunkIndex) => ({
      type: getChunkType(chunkIndex, offsetsMs.length),
      offsetMs,
      readBody: () => simulator.readChunk(site, startTimeMs, chunkIndex),
    }));
    return { siteId, volumeNumber: getVolumeNumber(startTimeMs), startTimeMs, chunks };
  });
}

export function listRecordedChunkSets(): ChunkSet[] {
  recordedChunkSets ??= globSync(getRecordingPath('radar/level2-chunks/*/*')).map(readChunkSet);
  return recordedChunkSets;
}

/** Publication times were not recorded, so the chunks are spread evenly over the volume. */
function readChunkSet(directory: string): ChunkSet {
  const names = readdirSync(directory).sort();
  const siteId = path.basename(path.dirname(directory));
  const scanId = names[0]!.split('-', 2).join('_');
  const startTimeMs = getScanStartTimeMs(scanId);
  const { lastModifiedMs } = getRecordedVolumes().find(({ key }) => key.includes(siteId + scanId))!;
  const chunks = names.map((name, chunkIndex) => ({
    type: name.slice(-1),
    offsetMs: Math.floor(((lastModifiedMs - startTimeMs) * chunkIndex) / names.length),
    readBody: () => readFile(path.join(directory, name)),
  }));
  return { siteId, volumeNumber: Number(path.basename(directory)), startTimeMs, chunks };
}
