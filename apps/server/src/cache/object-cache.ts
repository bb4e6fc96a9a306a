import { deserialize, serialize } from 'node:v8';

import type { LRUCache } from 'lru-cache';

import type { CacheTable } from './cache-table.ts';
import { SingleFlight } from './single-flight.ts';

/** Immutable cloneable values, typed arrays included: objects in memory, serialised in the table. */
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
    await this.#table.set(key, serialize(value));
  }

  /** A null result or a failure is not cached. Concurrent callers each run `createValue`. */
  async getOrCreate<Result extends Value | null>(
    key: string,
    createValue: () => Promise<Result>,
  ): Promise<Value | Result> {
    const cachedValue = await this.get(key);
    if (cachedValue) return cachedValue;

    const value = await createValue();
    if (value) await this.set(key, value);
    return value;
  }

  async #loadValue(key: string): Promise<Value | undefined> {
    const bytes = await this.#table.get(key);
    if (!bytes) return undefined;
    const value = deserialize(bytes) as Value;
    this.#values.set(key, value);
    return value;
  }
}
