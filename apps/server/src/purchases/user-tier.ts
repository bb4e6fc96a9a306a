import type { User } from '@tornado/model/account-api';
import { compareTiers } from '@tornado/model/tiers';

import type { AccountDatabase } from '../accounts/tables.ts';
import { getAccessEndMs } from './subscription-state.ts';

/** Stores the tier of the user's highest active subscription on their record, and returns it. */
export async function updateUserTier(
  database: AccountDatabase,
  userId: string,
  timeMs: number,
): Promise<User> {
  const subscriptions = await database
    .selectFrom('subscriptions')
    .innerJoin('subscriptionHolders', 'subscriptionId', 'id')
    .selectAll('subscriptions')
    .where('userId', '=', userId)
    .execute();
  const [highest] = subscriptions
    .map((subscription) => ({ tier: subscription.tier, endMs: getAccessEndMs(subscription) }))
    .filter(({ endMs }) => endMs > timeMs)
    .sort((first, second) => compareTiers(second.tier, first.tier) || second.endMs - first.endMs);

  const user = await database
    .updateTable('users')
    .set({ tier: highest?.tier ?? 'free', tierExpiresAt: highest ? new Date(highest.endMs) : null })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...user, tierExpiresAt: user.tierExpiresAt?.toISOString() ?? null };
}
