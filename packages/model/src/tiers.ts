import { z } from 'zod';

/** In ascending order: each tier includes everything in the ones before it. */
export const TIERS = ['free', 'plus', 'pro', 'ultra'] as const;
const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;
export type PaidTier = Exclude<Tier, 'free'>;

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  plus: 'Plus',
  pro: 'Pro',
  ultra: 'Ultra',
};

/** The lowest tier that unlocks each feature. The server and the app both read this table. */
export const FEATURE_TIERS = {
  liveRadar: 'free',
  warnings: 'free',
  stormReports: 'free',
  /** The dossier, radar and 3D view of a featured historic storm. */
  featuredStorms: 'free',
  allDossiers: 'plus',
  lightning: 'plus',
  /** The 3D view of any scan outside a featured storm. */
  radar3d: 'pro',
  /** Scans that are neither live nor part of a featured storm. */
  archivedRadar: 'pro',
  liveAr: 'pro',
  soundings: 'pro',
  customProducts: 'ultra',
  archivedAr: 'ultra',
  roadFlood: 'ultra',
} as const satisfies Record<string, Tier>;
export type Feature = keyof typeof FEATURE_TIERS;

export function compareTiers(first: Tier, second: Tier): number {
  return TIERS.indexOf(first) - TIERS.indexOf(second);
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return compareTiers(tier, FEATURE_TIERS[feature]) >= 0;
}

export const entitlementSchema = z.object({
  tier: tierSchema,
  /** Null for Free. */
  tierExpiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Returns Free from `tierExpiresAt` onward. */
export function getActiveTier({ tier, tierExpiresAt }: Entitlement, timeMs: number): Tier {
  return tierExpiresAt !== null && timeMs < Date.parse(tierExpiresAt) ? tier : 'free';
}

/** The part of the 403 error body with which a paid route refuses a lower tier. */
export const tierRefusalSchema = z.object({
  code: z.literal('tier-required'),
  details: z.object({
    feature: z.enum(Object.keys(FEATURE_TIERS) as Feature[]),
    requiredTier: tierSchema,
  }),
});
export type TierRefusal = z.infer<typeof tierRefusalSchema>;
