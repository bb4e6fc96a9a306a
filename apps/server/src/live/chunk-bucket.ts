import { buffer } from 'node:stream/consumers';

import type { S3Object } from '@tornado/formats/s3-listing';
import type { Clock } from '@tornado/model/clock';
import { getScanStartTimeMs } from '@tornado/model/radar-api';
import { MS_PER_MINUTE } from '@tornado/model/units';

import type { S3Bucket } from '../upstream/s3-bucket.ts';

const MAX_VOLUME_NUMBER = 999;
/** `SITE/VOLUME/YYYYMMDD-HHMMSS-NNN-T`, where T is Start, Intermediate or End. */
const CHUNK_KEY_PATTERN = /\/(\d{8}-\d{6})-(\d{3})-([SIE])$/;
/** A volume dated further ahead would hide every real one until that time. */
const MAX_CLOCK_SKEW_MS = 5 * MS_PER_MINUTE;
/** Searches 999 directories in three rounds of parallel requests. */
const SAMPLES_PER_ROUND = 16;

export interface Chunk {
  scanId: string;
  volumeNumber: number;
  /** The 1-based position in the volume. */
  chunkNumber: number;
  isLast: boolean;
  object: S3Object;
}

export function getNextVolumeNumber(volumeNumber: number): number {
  return (volumeNumber % MAX_VOLUME_NUMBER) + 1;
}

/**
 * One site's part of the real-time bucket: a ring of numbered directories, one for each volume. A
 * directory may be absent, or may still hold chunks from the previous lap.
 */
export class ChunkBucket {
  readonly #bucket: S3Bucket;
  readonly #clock: Clock;
  readonly #siteId: string;

  constructor(bucket: S3Bucket, clock: Clock, siteId: string) {
    this.#bucket = bucket;
    this.#clock = clock;
    this.#siteId = siteId;
  }

  /** A directory's chunks that are later than `after`, in time order. */
  async listChunks(
    volumeNumber: number,
    after?: Pick<Chunk, 'scanId' | 'chunkNumber'>,
  ): Promise<Chunk[]> {
    const prefix = `${this.#siteId}/${volumeNumber}/`;
    const { objects } = await this.#bucket.listObjects({
      prefix,
      // Z sorts after each of the chunk types.
      startAfter: after && `${prefix}${formatChunkName(after.scanId, after.chunkNumber)}-Z`,
    });
    const maxStartTimeMs = this.#clock.getTimeMs() + MAX_CLOCK_SKEW_MS;
    return objects
      .flatMap((object) => parseChunk(volumeNumber, object) ?? [])
      .filter(({ scanId }) => getScanStartTimeMs(scanId) <= maxStartTimeMs);
  }

  /** One stale directory misleads a binary search, so each round compares many. */
  async findNewestChunk(): Promise<Chunk | undefined> {
    const ring = await this.#listVolumeNumbers();
    let newest: { ringIndex: number; chunk?: Chunk } = { ringIndex: 0 };
    let candidateCount = ring.length;

    while (candidateCount > 0) {
      const stride = Math.ceil(candidateCount / SAMPLES_PER_ROUND);
      const firstIndex = newest.ringIndex;
      const samples = Array.from(
        { length: Math.ceil(candidateCount / stride) },
        async (_, step) => {
          const ringIndex = (firstIndex + step * stride) % ring.length;
          return { ringIndex, chunk: (await this.listChunks(ring[ringIndex]!)).at(-1) };
        },
      );
      for (const sample of await Promise.all(samples)) {
        if ((sample.chunk?.scanId ?? '') > (newest.chunk?.scanId ?? '')) newest = sample;
      }
      // Two strides, in case the sample after the newest is a stale directory.
      candidateCount = stride === 1 ? 0 : 2 * stride;
    }
    return newest.chunk;
  }

  async downloadChunk({ object }: Chunk): Promise<Buffer> {
    return buffer(await this.#bucket.downloadObject(object));
  }

  async #listVolumeNumbers(): Promise<number[]> {
    const prefix = `${this.#siteId}/`;
    const { commonPrefixes } = await this.#bucket.listObjects({ prefix, delimiter: '/' });
    return commonPrefixes
      .map((directory) => Number(directory.slice(prefix.length, -1)))
      .filter(Number.isInteger)
      .sort((first, second) => first - second);
  }
}

function formatChunkName(scanId: string, chunkNumber: number): string {
  return `${scanId.replace('_', '-')}-${String(chunkNumber).padStart(3, '0')}`;
}

function parseChunk(volumeNumber: number, object: S3Object): Chunk | undefined {
  const [, timestamp, chunkNumber, type] = CHUNK_KEY_PATTERN.exec(object.key) ?? [];
  if (!timestamp) return undefined;
  const scanId = timestamp.replace('-', '_');
  return { scanId, volumeNumber, chunkNumber: Number(chunkNumber), isLast: type === 'E', object };
}
