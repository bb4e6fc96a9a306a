// Every function here runs inside `runOwnershipTransaction`.
import { MAX_DEVICES_PER_SUBSCRIPTION } from '@tornado/model/purchase-api';

import type { AccountDatabase } from '../accounts/tables.ts';

export function listHolders(transaction: AccountDatabase, subscriptionId: string) {
  return transaction
    .selectFrom('subscriptionHolders')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'email'])
    .where('subscriptionId', '=', subscriptionId)
    .execute();
}

async function listSubscriptionIds(transaction: AccountDatabase, userId: string) {
  const rows = await transaction
    .selectFrom('subscriptionHolders')
    .select('subscriptionId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ subscriptionId }) => subscriptionId);
}

async function removeHolder(transaction: AccountDatabase, subscriptionId: string, userId: string) {
  await transaction
    .deleteFrom('subscriptionHolders')
    .where('subscriptionId', '=', subscriptionId)
    .where('userId', '=', userId)
    .execute();
}

/**
 * An email account takes the subscription from any other email account. Anonymous holders keep
 * it, because each is one more phone on the buyer's store account.
 */
export async function addHolder(
  transaction: AccountDatabase,
  subscriptionId: string,
  userId: string,
): Promise<void> {
  await transaction
    .insertInto('subscriptionHolders')
    .values({ subscriptionId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const holders = await listHolders(transaction, subscriptionId);
  const accountIds = holders.filter(({ email }) => email !== null).map((holder) => holder.userId);
  if (!accountIds.includes(userId)) return;
  for (const accountId of accountIds) {
    if (accountId !== userId) await removeHolder(transaction, subscriptionId, accountId);
  }
}

export async function transferSubscriptions(
  transaction: AccountDatabase,
  { fromUserId, toUserId }: { fromUserId: string; toUserId: string },
): Promise<void> {
  for (const subscriptionId of await listSubscriptionIds(transaction, fromUserId)) {
    await removeHolder(transaction, subscriptionId, fromUserId);
    await addHolder(transaction, subscriptionId, toUserId);
  }
}

/**
 * Keeps `sessionId` within the limit on each of the user's subscriptions. The least recently used
 * devices lose access, so that sessions abandoned by reinstalls never lock a buyer out.
 */
export async function enforceDeviceLimit(
  transaction: AccountDatabase,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<void> {
  for (const subscriptionId of await listSubscriptionIds(transaction, userId)) {
    const excessSessions = await transaction
      .selectFrom('subscriptionHolders')
      .innerJoin('users', 'users.id', 'subscriptionHolders.userId')
      .innerJoin('sessions', 'sessions.userId', 'users.id')
      .select(['sessions.id', 'sessions.userId', 'email'])
      .where('subscriptionId', '=', subscriptionId)
      .where('sessions.id', '!=', sessionId)
      .orderBy('rotatedAt', 'desc')
      .offset(MAX_DEVICES_PER_SUBSCRIPTION - 1)
      .execute();

    for (const session of excessSessions) {
      if (session.email === null) await removeHolder(transaction, subscriptionId, session.userId);
      else await transaction.deleteFrom('sessions').where('id', '=', session.id).execute();
    }
  }
}
