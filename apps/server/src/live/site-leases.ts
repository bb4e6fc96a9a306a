import { sql, type Generated, type Kysely } from 'kysely';

import type { Database } from '../database/connection.ts';

/** A watch outlasts a short visit to another screen, so that the viewer returns to a live sweep. */
const WATCH_LEASE_INTERVALS = 15;
const FOLLOWER_LEASE_INTERVALS = 3;

type LeaseTables = {
  liveSites: {
    siteId: string;
    watchedUntil: Date;
    followerId: string | null;
    followedUntil: Generated<Date>;
  };
};

/**
 * Which sites have viewers, and which have a follower. Leases run on the database's clock, so that
 * machines whose clocks disagree still agree on whether a process is alive.
 */
export class SiteLeases {
  readonly #database: Kysely<LeaseTables>;
  readonly #intervalMs: number;

  constructor(database: Database, intervalMs: number) {
    this.#database = database.$extendTables<LeaseTables>();
    this.#intervalMs = intervalMs;
  }

  /** Returns those of `siteIds` that have no follower. */
  async renewWatches(siteIds: string[]): Promise<string[]> {
    if (siteIds.length === 0) return [];
    const watchedUntil = this.#getExpiry(WATCH_LEASE_INTERVALS);
    const rows = await this.#database
      .insertInto('liveSites')
      // Sorted, so that two processes lock the rows in the same order and cannot deadlock.
      .values(siteIds.toSorted().map((siteId) => ({ siteId, watchedUntil })))
      .onConflict((conflict) => conflict.column('siteId').doUpdateSet({ watchedUntil }))
      .returning(['siteId', sql<boolean>`followed_until > now()`.as('isFollowed')])
      .execute();
    return rows.filter(({ isFollowed }) => !isFollowed).map(({ siteId }) => siteId);
  }

  async assignFollower(siteId: string, followerId: string): Promise<void> {
    await this.#database
      .updateTable('liveSites')
      .set({ followerId, followedUntil: this.#getExpiry(FOLLOWER_LEASE_INTERVALS) })
      .where('siteId', '=', siteId)
      .execute();
  }

  /** False when nobody watches the site, or when another follower has replaced this one. */
  async renewFollower(followerId: string): Promise<boolean> {
    const { numUpdatedRows } = await this.#database
      .updateTable('liveSites')
      .set({ followedUntil: this.#getExpiry(FOLLOWER_LEASE_INTERVALS) })
      .where('followerId', '=', followerId)
      .where('watchedUntil', '>', this.#getExpiry(0))
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  async removeFollower(followerId: string): Promise<void> {
    await this.#database
      .updateTable('liveSites')
      .set({ followerId: null, followedUntil: this.#getExpiry(0) })
      .where('followerId', '=', followerId)
      .execute();
  }

  #getExpiry(intervalCount: number) {
    return sql<Date>`now() + ${intervalCount * this.#intervalMs} * interval '1 millisecond'`;
  }
}
