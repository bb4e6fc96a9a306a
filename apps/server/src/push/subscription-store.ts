import type { PushSubscription } from '@tornado/model/places';

import type { Database } from '../database/connection.ts';
import type { PushTables } from './tables.ts';

export class SubscriptionStore {
  readonly #database;

  constructor(database: Database) {
    this.#database = database.$extendTables<PushTables>();
  }

  async countSubscriptions(): Promise<number> {
    const { rowCount } = await this.#database
      .selectFrom('pushSubscriptions')
      .select(({ fn }) => fn.countAll().as('rowCount'))
      .executeTakeFirstOrThrow();
    return Number(rowCount);
  }

  async hasSubscription(installKey: string): Promise<boolean> {
    const row = await this.#database
      .selectFrom('pushSubscriptions')
      .select('installKey')
      .where('installKey', '=', installKey)
      .executeTakeFirst();
    return row !== undefined;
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
