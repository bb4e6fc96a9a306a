import type { Tier } from '@tornado/model/tiers';
import { sql, type Generated, type Kysely } from 'kysely';

import type { Database } from '../database/connection.ts';
import type { PurchaseTables } from '../purchases/tables.ts';

type AccountTables = {
  users: {
    id: Generated<string>;
    email: string | null;
    tier: Generated<Tier>;
    tierExpiresAt: Date | null;
  };
  /** One row per device. An anonymous user has exactly one. */
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenNumber: Generated<number>;
    previousTokenNumber: number | null;
    rotatedAt: Date;
  };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Date };
};

export type AccountDatabase = Kysely<AccountTables & PurchaseTables>;

export function getAccountDatabase(database: Database): AccountDatabase {
  return database.$extendTables<AccountTables & PurchaseTables>();
}

/**
 * Runs a transaction that changes who holds a subscription. One change can touch several users and
 * subscriptions, so all take one lock: they are rare and short, and row locks could deadlock.
 */
export function runOwnershipTransaction<Result>(
  database: AccountDatabase,
  run: (transaction: AccountDatabase) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtext('subscription-ownership'))`.execute(
      transaction,
    );
    return run(transaction);
  });
}
