import { MS_PER_MINUTE } from '@tornado/model/units';

/** Longer than a request can stay in flight, so a duplicate always arrives within it. */
export const ROTATION_GRACE_MS = 2 * MS_PER_MINUTE;

interface RotationState {
  tokenNumber: number;
  previousTokenNumber: number | null;
  rotatedAt: Date;
}

/**
 * Decides what an authentic refresh token earns.
 *
 * The previous token stays valid until its successor is used, however long that takes, because the
 * reply that carried the successor may have been lost. Within the grace period it gets the same
 * successor, so concurrent requests agree. Later it gets a new one, so two devices cannot share a
 * session unnoticed. Any other token is a delayed duplicate within the grace period, and a copy
 * after it.
 */
export function selectRotationAction(
  { tokenNumber, previousTokenNumber, rotatedAt }: RotationState,
  presentedTokenNumber: number,
  timeMs: number,
): 'rotate' | 'repeat' | 'refuse' | 'revoke' {
  if (presentedTokenNumber === tokenNumber) return 'rotate';
  const isWithinGrace = timeMs - rotatedAt.getTime() < ROTATION_GRACE_MS;
  if (presentedTokenNumber === previousTokenNumber) return isWithinGrace ? 'repeat' : 'rotate';
  return isWithinGrace ? 'refuse' : 'revoke';
}
