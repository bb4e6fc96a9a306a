import { openContainer } from '@tornado/formats/level2/container';
import { enforceLimit } from '@tornado/formats/level2/limits';
import type { DecodedRecord } from '@tornado/formats/level2/record';
import { FormatError } from '@tornado/model/problem';

import type { ServerContext } from '../context.ts';
import type { WorkerPool } from '../workers/worker-pool.ts';
import type { Chunk, ChunkBucket } from './chunk-bucket.ts';

/** Hides the bucket's latency when a follower joins in the middle of a volume. */
const READ_AHEAD_COUNT = 4;
/** A chunk normally holds one record. Its records are all decoded before any volume limit applies. */
const MAX_CHUNK_RECORD_COUNT = 16;

export async function decodeChunk(
  workerPool: WorkerPool,
  chunk: Chunk,
  bytes: Uint8Array,
): Promise<DecodedRecord[]> {
  const priority = { level: 'live-response', dataTimeMs: chunk.object.lastModifiedMs } as const;
  const { records } = await openContainer([bytes], ({ message }) => {
    throw new FormatError(message);
  });
  return Array.fromAsync(records, (record, index) => {
    enforceLimit(index + 1, MAX_CHUNK_RECORD_COUNT, 'records in a chunk');
    return workerPool.runTask('decodeAndPackRecord', record, priority);
  });
}

/** Downloads and decodes chunks. One that was read ahead is kept until it is taken. */
export class ChunkReader {
  readonly #context: ServerContext;
  readonly #bucket: ChunkBucket;
  readonly #readsByKey = new Map<string, Promise<DecodedRecord[] | null>>();

  constructor(context: ServerContext, bucket: ChunkBucket) {
    this.#context = context;
    this.#bucket = bucket;
  }

  /** Starts on the first few of `chunks`, and discards the results for any others. */
  readAhead(chunks: Chunk[]): void {
    for (const key of this.#readsByKey.keys()) {
      if (!chunks.some(({ object }) => object.key === key)) this.#readsByKey.delete(key);
    }
    for (const chunk of chunks.slice(0, READ_AHEAD_COUNT)) {
      const { key } = chunk.object;
      if (!this.#readsByKey.has(key)) this.#readsByKey.set(key, this.#readRecords(chunk));
    }
  }

  /** Resolves to null if the chunk is unavailable or invalid. A later call tries again. */
  takeRecords(chunk: Chunk): Promise<DecodedRecord[] | null> {
    const read = this.#readsByKey.get(chunk.object.key) ?? this.#readRecords(chunk);
    this.#readsByKey.delete(chunk.object.key);
    return read;
  }

  async #readRecords(chunk: Chunk): Promise<DecodedRecord[] | null> {
    const { workerPool, logger } = this.#context;
    try {
      return await decodeChunk(workerPool, chunk, await this.#bucket.downloadChunk(chunk));
    } catch (error) {
      logger.warn({ err: error, key: chunk.object.key }, 'Chunk is unreadable');
      return null;
    }
  }
}
