import type { PushSubscription } from '@tornado/model/places';
import { sql } from 'kysely';

import type { Database } from '../database/connection.ts';
import type { PushTables } from './tables.ts';

export class SubscriptionStore {
  readonly #database;

  constructor(database: Database) {
    this.#database = database.$extendTables<PushTables>();
  }

  /** Uses the row count that autovacuum maintains, because counting millions of rows is slow. */
  async hasCapacityFor(installKey: string, maxCount: number): Promise<boolean> {
    const { rows } = await sql`
      select from pg_class
      where oid = 'push_subscriptions'::regclass and (
        reltuples < ${maxCount}
        or exists (select from push_subscriptions where install_key = ${installKey})
      )
    `.execute(this.#database);
    return rows.length > 0;
  }

  async saveSubscription(
    installKey: string,
    { places, ...fields }: PushSubscription,
  ): Promise<void> {
    await this.#database.transaction().execute(async (transaction) => {
      // A reinstalled app can get its old token, whose earlier places nobody can edit any more.
      await transaction
        .deleteFrom('pushSubscriptions')
        .where('pushToken', '=', fields.pushToken)
        .where('installKey', '!=', installKey)
        .execute();
      await transaction
        .insertInto('pushSubscriptions')
        .values({ installKey, ...fields })
        .onConflict((conflict) => conflict.column('installKey').doUpdateSet(fields))
        .execute();
      await transaction.deleteFrom('pushPlaces').where('installKey', '=', installKey).execute();
      await transaction
        .insertInto('pushPlaces')
        .values(
          places.map(({ name, lat, lon }) => ({ installKey, name, position: `(${lon},${lat})` })),
        )
        .execute();
    });
  }

  async deleteSubscription(installKey: string): Promise<void> {
    await this.#database
      .deleteFrom('pushSubscriptions')
      .where('installKey', '=', installKey)
      .execute();
  }

  async deleteByTokens(pushTokens: string[]): Promise<void> {
    if (pushTokens.length === 0) return;
    await this.#database
      .deleteFrom('pushSubscriptions')
      .where('pushToken', 'in', pushTokens)
      .execute();
  }
}
