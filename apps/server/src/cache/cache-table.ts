import { sql, type Generated, type Kysely } from 'kysely';
import type { Logger } from 'pino';

import type { Database } from '../database/connection.ts';

/** Each process evicts after writing this fraction of the limit, which bounds the overshoot. */
const EVICTION_INTERVAL_FRACTION = 0.02;

export type CachePartition = 'live' | 'archive';

type CacheTables = {
  cacheEntries: {
    key: string;
    partition: CachePartition;
    value: Buffer;
    lastUsedAt: Generated<Date>;
  };
};

/**
 * A size-bounded, least-recently-used store of immutable values, shared by all processes. A
 * database failure is logged and treated as a miss, so that callers keep working without it.
 * The size limit and eviction cover one partition. A read finds a value in either.
 */
export class CacheTable {
  readonly #database: Kysely<CacheTables>;
  readonly #partition: CachePartition;
  readonly #maxBytes: number;
  readonly #logger: Logger;
  /** Starts at infinity so that the first write evicts, however often the process restarts. */
  #bytesSinceEviction = Infinity;
  #isClosed = false;

  constructor(database: Database, partition: CachePartition, maxBytes: number, logger: Logger) {
    this.#database = database.$extendTables<CacheTables>();
    this.#partition = partition;
    this.#maxBytes = maxBytes;
    this.#logger = logger;
  }

  async get(key: string): Promise<Buffer | undefined> {
    if (this.#isClosed) return undefined;
    try {
      const row = await this.#database
        .updateTable('cacheEntries')
        .set({ lastUsedAt: sql`now()` })
        .where('key', '=', key)
        .returning('value')
        .executeTakeFirst();
      return row?.value;
    } catch (error) {
      this.#logger.warn({ err: error, key }, 'Cache read failed');
      return undefined;
    }
  }

  async set(key: string, value: Buffer): Promise<void> {
    if (this.#isClosed) return;
    try {
      await this.#database
        .insertInto('cacheEntries')
        .values({ key, partition: this.#partition, value })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      this.#bytesSinceEviction += value.length;
      if (this.#bytesSinceEviction > this.#maxBytes * EVICTION_INTERVAL_FRACTION) {
        this.#bytesSinceEviction = 0;
        await this.#evictEntries();
      }
    } catch (error) {
      this.#logger.warn({ err: error, key }, 'Cache write failed');
    }
  }

  /** Makes later calls do nothing, because background work can outlive the database connection. */
  close(): void {
    this.#isClosed = true;
  }

  async #evictEntries(): Promise<void> {
    await sql`
      delete from cache_entries where key in (
        select key from (
          select key, sum(octet_length(value)) over (order by last_used_at desc, key) as total_bytes
          from cache_entries where partition = ${this.#partition}
        ) as ranked_entries
        where total_bytes > ${this.#maxBytes}
      )
    `.execute(this.#database);
  }
}
