import type { Clock } from '@tornado/model/clock';
import { MS_PER_SECOND } from '@tornado/model/units';
import { sql, type Kysely } from 'kysely';

import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import type { ComputeKeyedHash } from '../keyed-hash.ts';

export interface RateLimit {
  /** Unique among all limits. */
  name: string;
  maxCount: number;
  /** The window starts at the first request. */
  windowMs: number;
}

type RateLimitTables = {
  rateLimitCounters: { key: string; requestCount: number; expiresAt: Date };
};

/** Fixed-window counters that all server processes share. */
export class RateLimiter {
  readonly #database: Kysely<RateLimitTables>;
  readonly #computeKeyedHash: ComputeKeyedHash;
  readonly #clock: Clock;

  constructor(database: Database, computeKeyedHash: ComputeKeyedHash, clock: Clock) {
    this.#database = database.$extendTables<RateLimitTables>();
    this.#computeKeyedHash = computeKeyedHash;
    this.#clock = clock;
  }

  /** Counts one request, and rejects with 429 past the limit. `subject` is stored only hashed. */
  async countRequest({ name, maxCount, windowMs }: RateLimit, subject: string): Promise<void> {
    const timeMs = this.#clock.getTimeMs();
    const isExpired = sql`rate_limit_counters.expires_at <= ${new Date(timeMs)}`;
    const { requestCount, expiresAt } = await this.#database
      .insertInto('rateLimitCounters')
      .values({
        key: this.#computeKeyedHash('rate-limit', name, subject),
        requestCount: 1,
        expiresAt: new Date(timeMs + windowMs),
      })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          requestCount: sql`case when ${isExpired}
            then 1 else rate_limit_counters.request_count + 1 end`,
          expiresAt: sql`case when ${isExpired}
            then excluded.expires_at else rate_limit_counters.expires_at end`,
        }),
      )
      .returning(['requestCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (requestCount <= maxCount) return;

    const retryAfterSeconds = Math.ceil((expiresAt.getTime() - timeMs) / MS_PER_SECOND);
    throw new ApiError(429, {
      code: 'rate-limited',
      message: `Rate limit ${name} exceeded; retry in ${retryAfterSeconds} s`,
      details: { retryAfterSeconds },
    });
  }

  /** Reverses one `countRequest`. */
  async refundRequest({ name }: RateLimit, subject: string): Promise<void> {
    await this.#database
      .updateTable('rateLimitCounters')
      .set({ requestCount: sql`greatest(request_count - 1, 0)` })
      .where('key', '=', this.#computeKeyedHash('rate-limit', name, subject))
      .execute();
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.#database
      .deleteFrom('rateLimitCounters')
      .where('expiresAt', '<=', new Date(this.#clock.getTimeMs()))
      .execute();
  }
}
