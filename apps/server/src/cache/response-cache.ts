import { LRUCache } from 'lru-cache';

import type { CacheTable } from './cache-table.ts';
import { SingleFlight } from './single-flight.ts';

/** Approximates the key, the Buffer object and the LRU's own bookkeeping. */
const ENTRY_OVERHEAD_BYTES = 500;

export function getEntryBytes(body: Buffer): number {
  return body.buffer.byteLength + ENTRY_OVERHEAD_BYTES;
}

/** Immutable response bodies: an in-process LRU in front of the shared cache table. */
export class ResponseCache {
  readonly #table: CacheTable;
  readonly #bodies: LRUCache<string, Buffer>;
  readonly #loads = new SingleFlight<Buffer>();

  constructor(table: CacheTable, maxMemoryBytes: number) {
    this.#table = table;
    this.#bodies = new LRUCache({
      maxSize: maxMemoryBytes,
      sizeCalculation: getEntryBytes,
    });
  }

  get memoryBytes(): number {
    return this.#bodies.calculatedSize;
  }

  /** Concurrent calls for one key share one `createBody` call. A failure is not cached. */
  async getOrCreate(key: string, createBody: () => Promise<Uint8Array>): Promise<Buffer> {
    let body = this.#bodies.get(key);
    if (!body) {
      body = await this.#loads.run(key, () => this.#loadBody(key, createBody));
      this.#bodies.set(key, body);
    }
    return body;
  }

  /** Reads this process's memory only, and creates nothing. */
  getIfLoaded(key: string): Buffer | undefined {
    return this.#bodies.get(key);
  }

  async #loadBody(key: string, createBody: () => Promise<Uint8Array>): Promise<Buffer> {
    const storedBody = await this.#table.get(key);
    if (storedBody) return storedBody;

    const body = Buffer.from(await createBody());
    // The response does not wait for the write, which never rejects.
    void this.#table.set(key, body);
    return body;
  }
}
