import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { constants, zstdCompress, zstdDecompress } from 'node:zlib';

import type { LRUCache } from 'lru-cache';

import type { CacheTable } from './cache-table.ts';
import { SingleFlight } from './single-flight.ts';

const ZSTD_CHUNK_BYTES = 256 * 1024;
const ZSTD_PARAMETERS = { [constants.ZSTD_c_compressionLevel]: 1 };

const compress = promisify(zstdCompress);
const decompress = promisify(zstdDecompress);

/** Immutable cloneable values, typed arrays included: as objects in memory, compressed in the table. */
export class ObjectCache<Value extends object> {
  readonly #table: CacheTable;
  readonly #values: LRUCache<string, Value>;
  readonly #loads = new SingleFlight<Value | undefined>();

  constructor(table: CacheTable, memoryCache: LRUCache<string, Value>) {
    this.#table = table;
    this.#values = memoryCache;
  }

  getFromMemory(key: string): Value | undefined {
    return this.#values.get(key);
  }

  async get(key: string): Promise<Value | undefined> {
    return this.#values.get(key) ?? this.#loads.run(key, () => this.#loadValue(key));
  }

  async set(key: string, value: Value): Promise<void> {
    this.#values.set(key, value);
    const options = { chunkSize: ZSTD_CHUNK_BYTES, params: ZSTD_PARAMETERS };
    await this.#table.set(key, await compress(serialize(value), options));
  }

  async #loadValue(key: string): Promise<Value | undefined> {
    const bytes = await this.#table.get(key);
    if (!bytes) return undefined;
    const value = deserialize(await decompress(bytes, { chunkSize: ZSTD_CHUNK_BYTES })) as Value;
    this.#values.set(key, value);
    return value;
  }
}
