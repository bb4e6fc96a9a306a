import type { PurchaseRequest } from '@tornado/model/purchase-api';

import type { AccessClaims } from '../accounts/access-control.ts';
import { assertSessionExists } from '../accounts/session-store.ts';
import {
  getAccountDatabase,
  runOwnershipTransaction,
  type AccountDatabase,
} from '../accounts/tables.ts';
import type { ServerContext } from '../context.ts';
import { addHolder, enforceDeviceLimit, listHolders } from './ownership.ts';
import { encryptReference } from './reference-cipher.ts';
import type { VerifiedPurchase } from './store-client.ts';
import {
  getAccessEndMs,
  mergeSubscriptionStates,
  type SubscriptionState,
} from './subscription-state.ts';
import { updateUserTier } from './user-tier.ts';

interface Claimant {
  claims: AccessClaims;
  intent: PurchaseRequest['intent'];
}

export class SubscriptionStore {
  readonly #database: AccountDatabase;
  readonly #context: ServerContext;

  constructor(context: ServerContext) {
    this.#database = getAccountDatabase(context.database);
    this.#context = context;
  }

  /**
   * Records a purchase, then acknowledges it if somebody holds it. Returns whether it gives access
   * now. A report from the store has no `claimant`.
   */
  async recordPurchase(purchase: VerifiedPurchase, claimant?: Claimant): Promise<boolean> {
    const { store, reference, state, replacedSubscriptionId } = purchase;
    const timeMs = this.#context.clock.getTimeMs();
    const encryptedReference = await encryptReference(reference, this.#context.computeKeyedHash);

    const outcome = await runOwnershipTransaction(this.#database, async (transaction) => {
      const previousHolders = await listHolders(transaction, state.id);
      const mergedState = await saveState(transaction, state);
      // An existing row is kept, so that replaying a receipt cannot postpone the next check.
      await transaction
        .insertInto('subscriptionChecks')
        .values({
          subscriptionId: state.id,
          store,
          encryptedReference,
          checkedAt: new Date(timeMs),
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      if (replacedSubscriptionId)
        await replaceSubscription(transaction, replacedSubscriptionId, state);

      // A receipt for a past period proves nothing about who pays for the current one.
      const isPastPeriod =
        state.periodStartedAt < mergedState.periodStartedAt && getAccessEndMs(state) <= timeMs;
      const isActive = getAccessEndMs(mergedState) > timeMs && !isPastPeriod;
      if (isActive && claimant) await claimSubscription(transaction, state.id, claimant);

      const holders = await listHolders(transaction, state.id);
      const userIds = new Set([...previousHolders, ...holders].map(({ userId }) => userId));
      for (const userId of userIds) await updateUserTier(transaction, userId, timeMs);
      return { isActive, hasHolder: holders.length > 0 };
    });

    // Left unacknowledged, a purchase that reached nobody is refunded by the store.
    if (outcome.isActive && outcome.hasHolder) await purchase.acknowledgePurchase?.();
    return outcome.isActive;
  }
}

async function saveState(transaction: AccountDatabase, incoming: SubscriptionState) {
  const stored = await transaction
    .selectFrom('subscriptions')
    .selectAll()
    .where('id', '=', incoming.id)
    .executeTakeFirst();
  const merged = stored ? mergeSubscriptionStates(stored, incoming) : incoming;
  await transaction
    .insertInto('subscriptions')
    .values(merged)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(merged))
    .execute();
  return merged;
}

/** Ends a subscription, even one not seen yet, and passes its holders to its successor. */
async function replaceSubscription(
  transaction: AccountDatabase,
  replacedId: string,
  successor: SubscriptionState,
): Promise<void> {
  await transaction
    .insertInto('subscriptions')
    .values({ ...successor, id: replacedId, isReplaced: true })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ isReplaced: true }))
    .execute();
  const holders = await transaction
    .deleteFrom('subscriptionHolders')
    .where('subscriptionId', '=', replacedId)
    .returning('userId')
    .execute();
  for (const { userId } of holders) await addHolder(transaction, successor.id, userId);
}

async function claimSubscription(
  transaction: AccountDatabase,
  subscriptionId: string,
  { claims, intent }: Claimant,
): Promise<void> {
  if (intent === 'sync' && (await listHolders(transaction, subscriptionId)).length > 0) return;
  await assertSessionExists(transaction, claims);
  await addHolder(transaction, subscriptionId, claims.sub);
  await enforceDeviceLimit(transaction, { userId: claims.sub, sessionId: claims.sid });
}
