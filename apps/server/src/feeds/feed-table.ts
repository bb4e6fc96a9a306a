import type { FeedStatus } from '@tornado/model/feed';
import type { ColumnType, Generated } from 'kysely';

import type { Database } from '../database/connection.ts';

type FeedTables = {
  feedStates: {
    name: string;
    nextPollAt: Date;
    lastSuccessAt: Date | null;
    hasError: Generated<boolean>;
    value: ColumnType<unknown, never, string>;
  };
};

/** The schedule, status and last value of each feed, shared by all processes. */
export class FeedTable {
  readonly #database;

  constructor(database: Database) {
    this.#database = database.$extendTables<FeedTables>();
  }

  async schedulePoll(name: string, timeMs: number): Promise<void> {
    const nextPollAt = new Date(timeMs);
    await this.#database
      .insertInto('feedStates')
      .values({ name, nextPollAt })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ nextPollAt }))
      .execute();
  }

  async listDueNames(nowMs: number): Promise<string[]> {
    const rows = await this.#database
      .selectFrom('feedStates')
      .select('name')
      .where('nextPollAt', '<=', new Date(nowMs))
      .execute();
    return rows.map(({ name }) => name);
  }

  async recordSuccess(name: string, timeMs: number, value: unknown): Promise<void> {
    await this.#database
      .updateTable('feedStates')
      .set({
        lastSuccessAt: new Date(timeMs),
        hasError: false,
        value: JSON.stringify(value ?? null),
      })
      .where('name', '=', name)
      .execute();
  }

  async recordFailure(name: string): Promise<void> {
    await this.#database
      .updateTable('feedStates')
      .set({ hasError: true })
      .where('name', '=', name)
      .execute();
  }

  async getStatus(name: string): Promise<FeedStatus> {
    const row = await this.#selectRow(name)
      .select(['lastSuccessAt', 'hasError'])
      .executeTakeFirst();
    return {
      lastSuccessTimeMs: row?.lastSuccessAt?.getTime() ?? null,
      hasError: row?.hasError ?? false,
    };
  }

  async getValue(name: string): Promise<unknown> {
    const row = await this.#selectRow(name).select('value').executeTakeFirst();
    return row?.value ?? undefined;
  }

  #selectRow(name: string) {
    return this.#database.selectFrom('feedStates').where('name', '=', name);
  }
}
