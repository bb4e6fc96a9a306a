import type { PaidTier } from '@tornado/model/tiers';

/** What a store reported about a subscription at one moment. */
export interface SubscriptionState {
  /** Prefixed with the store, and constant across renewals. */
  id: string;
  tier: PaidTier;
  /** The start of the billing period that the report describes. */
  periodStartedAt: Date;
  reportedAt: Date;
  expiresAt: Date;
  /** Access continues until then while the store retries a failed renewal. */
  graceExpiresAt: Date | null;
  /** The period gives no access whatever its expiry: refunded, unpaid, paused or upgraded. */
  isRevoked: boolean;
  /** Another subscription has permanently taken its place. */
  isReplaced: boolean;
  isSandbox: boolean;
}

export function getAccessEndMs(state: SubscriptionState): number {
  if (state.isRevoked || state.isReplaced) return -Infinity;
  return Math.max(state.expiresAt.getTime(), getGraceEndMs(state));
}

function getGraceEndMs({ graceExpiresAt }: SubscriptionState): number {
  return graceExpiresAt?.getTime() ?? -Infinity;
}

/**
 * Combines two reports so that neither repetition nor order of arrival changes the result. The
 * later billing period wins, so a refund of an old period leaves the current one alone. Within a
 * period the later report wins, so a receipt saved before a refund cannot undo it.
 */
export function mergeSubscriptionStates(
  stored: SubscriptionState,
  incoming: SubscriptionState,
): SubscriptionState {
  const isReplaced = stored.isReplaced || incoming.isReplaced;
  if (incoming.periodStartedAt > stored.periodStartedAt) return { ...incoming, isReplaced };
  if (incoming.periodStartedAt < stored.periodStartedAt) return { ...stored, isReplaced };

  const latest = incoming.reportedAt >= stored.reportedAt ? incoming : stored;
  // Only notifications mention a grace period, so a later receipt must not erase it.
  const { graceExpiresAt } = getGraceEndMs(incoming) > getGraceEndMs(stored) ? incoming : stored;
  return { ...latest, graceExpiresAt, isReplaced };
}
