import { MS_PER_MINUTE } from '@tornado/model/units';
import { sql } from 'kysely';
import PQueue from 'p-queue';

import { getAccountDatabase, type AccountDatabase } from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import type { Purchases } from './purchases.ts';
import { decryptReference } from './reference-cipher.ts';

const MAX_CHECKS_PER_RUN = 100;
const CHECK_CONCURRENCY = 4;

/**
 * The delay after a check equals its distance from the expiry, between 5 minutes and a day. Checks
 * therefore run daily, at the expiry, and then with exponential backoff until the stores have
 * stopped retrying the payment.
 */
function listDueChecks(database: AccountDatabase, timeMs: number) {
  const delay = sql`least(
    greatest(expires_at - checked_at, checked_at - expires_at, interval '5 minutes'),
    interval '24 hours'
  )`;
  return database
    .selectFrom('subscriptionChecks')
    .innerJoin('subscriptions', 'id', 'subscriptionId')
    .select(['subscriptionId', 'store', 'encryptedReference', 'isSandbox'])
    .where('id', 'in', database.selectFrom('subscriptionHolders').select('subscriptionId'))
    .where(sql<boolean>`checked_at < expires_at + interval '60 days'`)
    .where(sql<boolean>`checked_at + ${delay} <= ${new Date(timeMs)}`)
    .orderBy('checkedAt')
    .limit(MAX_CHECKS_PER_RUN)
    .execute();
}

type DueCheck = Awaited<ReturnType<typeof listDueChecks>>[number];

/** Reads held subscriptions from the stores, to apply changes whose notification was lost. */
export function addReconciliationJob(
  context: ServerContext,
  { stores, subscriptions }: Purchases,
): void {
  const { clock, computeKeyedHash, feeds, logger } = context;
  const database = getAccountDatabase(context.database);

  async function checkSubscription({
    subscriptionId,
    store,
    encryptedReference,
    isSandbox,
  }: DueCheck) {
    try {
      // A failed check counts too, so that failing rows cannot starve the others.
      await database
        .updateTable('subscriptionChecks')
        .set({ checkedAt: new Date(clock.getTimeMs()) })
        .where('subscriptionId', '=', subscriptionId)
        .execute();
      const reference = await decryptReference(encryptedReference, computeKeyedHash);
      const purchase = await stores[store].fetchPurchase(reference, isSandbox);
      if (purchase) await subscriptions.recordPurchase(purchase);
    } catch (error) {
      logger.warn({ err: error, store }, 'Subscription check failed');
    }
  }

  // A feed without a value, which gives the job a schedule and a single runner.
  feeds.addFeed<void>({
    name: 'subscription-checks',
    intervalMs: MS_PER_MINUTE,
    async fetchValue(_previous, signal) {
      const checks = await listDueChecks(database, clock.getTimeMs());
      await new PQueue({ concurrency: CHECK_CONCURRENCY }).addAll(
        checks.map((check) => () => (signal.aborted ? undefined : checkSubscription(check))),
      );
    },
  });
}
