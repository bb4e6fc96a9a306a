import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import type { SocketOptions } from './watchdog.ts';

const LOCK_RETRY_DELAY_MS = 100;
/** PostgreSQL then frees the locks of a machine that has lost power after 8 seconds, not 2 hours. */
const KEEPALIVE_OPTIONS =
  '-c tcp_keepalives_idle=4 -c tcp_keepalives_interval=2 -c tcp_keepalives_count=2';

export interface AdvisoryLock {
  /** Never rejects. */
  release: () => Promise<void>;
}

/**
 * Named locks across all server processes. They share one dedicated connection, so holding many
 * does not drain the query pool, and PostgreSQL frees them all if this process dies. They are also
 * lost if that connection drops, so the work that they guard must be safe to repeat.
 */
export class AdvisoryLocks {
  readonly #pool: pg.Pool;
  readonly #logger: Logger;
  /** PostgreSQL grants a session the same lock again, so holders in this process are tracked here. */
  readonly #heldNames = new Set<string>();

  constructor(databaseUrl: string, logger: Logger, socketOptions?: SocketOptions) {
    this.#logger = logger;
    // No connection timeout: a release that timed out in the pool's queue would leave its lock held.
    this.#pool = new pg.Pool({
      connectionString: databaseUrl,
      ...socketOptions,
      options: KEEPALIVE_OPTIONS,
      max: 1,
      idleTimeoutMillis: 0,
    });
    this.#pool.on('error', (error) => logger.warn(`Lock connection failed: ${error.message}`));
  }

  /** Resolves to null when another caller, in any process, holds the lock. */
  async tryAcquire(name: string): Promise<AdvisoryLock | null> {
    if (this.#heldNames.has(name)) return null;

    this.#heldNames.add(name);
    let isAcquired = false;
    try {
      const { rows } = await this.#pool.query<{ acquired: boolean }>(
        'select pg_try_advisory_lock(hashtextextended($1, 0)) as acquired',
        [name],
      );
      isAcquired = rows[0]!.acquired;
    } finally {
      if (!isAcquired) this.#heldNames.delete(name);
    }
    return isAcquired ? { release: () => this.#releaseLock(name) } : null;
  }

  /**
   * Runs `loadValue` after any other process that is loading `name`, so it must read the shared
   * cache first. Without the database it runs at once: a duplicate download is better than none.
   */
  async loadExclusively<Value>(name: string, loadValue: () => Promise<Value>): Promise<Value> {
    for (;;) {
      let lock: AdvisoryLock | null;
      try {
        lock = await this.tryAcquire(name);
      } catch {
        return loadValue();
      }
      if (lock) return loadValue().finally(lock.release);
      await sleep(LOCK_RETRY_DELAY_MS);
    }
  }

  close(): Promise<void> {
    return this.#pool.end();
  }

  async #releaseLock(name: string): Promise<void> {
    // Closing the connection has released every lock.
    if (this.#pool.ending) return;
    try {
      await this.#pool.query('select pg_advisory_unlock(hashtextextended($1, 0))', [name]);
    } catch (error) {
      this.#logger.warn({ err: error, lockName: name }, 'Lock release failed');
    } finally {
      this.#heldNames.delete(name);
    }
  }
}
