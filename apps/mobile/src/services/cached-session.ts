import { ACCESS_TOKEN_LIFETIME_MS, sessionSchema } from '@tornado/model/account-api';
import { getActiveTier, type Tier } from '@tornado/model/tiers';
import { MS_PER_DAY, MS_PER_MINUTE } from '@tornado/model/units';
import { z } from 'zod';

const OFFLINE_TIER_LIFETIME_MS = 7 * MS_PER_DAY;
const TOKEN_EXPIRY_MARGIN_MS = MS_PER_MINUTE;

const cachedSessionSchema = sessionSchema.extend({
  /** The time since the server issued the session, as of `deviceTimeMs`. */
  ageMs: z.number().nonnegative().max(Number.MAX_SAFE_INTEGER),
  deviceTimeMs: z.number(),
});
export type CachedSession = z.infer<typeof cachedSessionSchema>;

/** Returns null for missing or corrupt JSON. */
export function parseCachedSession(json: string | null): CachedSession | null {
  try {
    return cachedSessionSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/** Counts only forward movement, so setting the device's clock back never makes a session younger. */
export function advanceSessionAge(session: CachedSession, deviceTimeMs: number): CachedSession {
  const elapsedMs = Math.max(0, deviceTimeMs - session.deviceTimeMs);
  return { ...session, ageMs: session.ageMs + elapsedMs, deviceTimeMs };
}

export function getCachedTier({ user, issuedAtMs, ageMs }: CachedSession): Tier {
  return ageMs < OFFLINE_TIER_LIFETIME_MS ? getActiveTier(user, issuedAtMs + ageMs) : 'free';
}

/** A token whose tier has expired is stale too, because the subscription may have renewed. */
export function hasFreshAccessToken(session: CachedSession): boolean {
  return (
    session.ageMs < ACCESS_TOKEN_LIFETIME_MS - TOKEN_EXPIRY_MARGIN_MS &&
    getCachedTier(session) === session.user.tier
  );
}
