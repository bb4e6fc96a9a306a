// The Storm Prediction Center's convective outlooks and mesoscale discussions.
import { z } from 'zod';

import type { FeedEndpoint } from './feed.ts';
import { polygonsSchema } from './polygons.ts';
import { MS_PER_DAY } from './units.ts';

export const outlookProductSchema = z.object({
  day: z.literal([1, 2, 3]),
  kind: z.enum(['tornado', 'categorical']),
});
export type OutlookProduct = z.infer<typeof outlookProductSchema>;

/** Day 3 has no tornado probabilities. */
export const OUTLOOK_PRODUCTS: readonly OutlookProduct[] = [
  { day: 1, kind: 'tornado' },
  { day: 1, kind: 'categorical' },
  { day: 2, kind: 'tornado' },
  { day: 2, kind: 'categorical' },
  { day: 3, kind: 'categorical' },
];

const outlookAreaSchema = z.object({
  /** As issued, and not a closed set: `SLGT`, `0.05`, `CIG1`. */
  label: z.string(),
  /** As issued: "Slight Risk". */
  name: z.string(),
  polygons: polygonsSchema,
});
export type OutlookArea = z.infer<typeof outlookAreaSchema>;

const outlookSchema = outlookProductSchema.extend({
  issueTimeMs: z.number(),
  startTimeMs: z.number(),
  expiryTimeMs: z.number(),
  /** Empty when the risk is below the lowest level everywhere. */
  areas: z.array(outlookAreaSchema),
  /** True when the intensity areas of a tornado outlook could not be read. */
  isIntensityMissing: z.boolean(),
  /** True when the latest poll failed for this product, so a newer issue may exist. */
  isStale: z.boolean(),
});
export type Outlook = z.infer<typeof outlookSchema>;

const discussionSchema = z.object({
  /** Identifies the issued text: `202611191841-KWNS-ACUS11-SWOMCD`. */
  productId: z.string(),
  number: z.number(),
  issueTimeMs: z.number(),
  expiryTimeMs: z.number(),
  /** As issued: "SEVERE POTENTIAL...WATCH UNLIKELY". */
  subject: z.string(),
  watchProbabilityPercent: z.number().nullable(),
  polygons: polygonsSchema,
});
export type Discussion = z.infer<typeof discussionSchema>;

/** In the order of OUTLOOK_PRODUCTS. A product that has never been read is absent. */
export const OUTLOOKS_ENDPOINT: FeedEndpoint<Outlook[]> = {
  path: '/outlooks',
  valueSchema: z.array(outlookSchema),
};

export const DISCUSSIONS_ENDPOINT: FeedEndpoint<Discussion[]> = {
  path: '/discussions',
  valueSchema: z.array(discussionSchema),
};

export function getOutlookTextPath({ day, issueTimeMs }: Outlook): string {
  return `/outlooks/${day}/texts/${issueTimeMs}`;
}

export function getDiscussionTextPath({ productId }: Discussion): string {
  return `/archive/warning-texts/${productId}`;
}

export function isSameProduct(first: OutlookProduct, second: OutlookProduct): boolean {
  return first.day === second.day && first.kind === second.kind;
}

/**
 * Never an expired outlook. The result's `day` is as issued, and can exceed `product.day`: each
 * outlook moves up a day when the next day 1 outlook is issued or its period begins.
 */
export function selectOutlook(
  outlooks: readonly Outlook[],
  product: OutlookProduct,
  nowMs: number,
): Outlook | undefined {
  const candidates = outlooks.filter(({ kind }) => kind === product.kind);
  // Day 1 is first issued six hours before its period, and up to three hours before days 2 and 3.
  const dayOneStartTimeMs = candidates.find(({ day }) => day === 1)?.startTimeMs ?? nowMs;
  const referenceTimeMs = Math.max(nowMs, dayOneStartTimeMs);
  return candidates.find(({ day, expiryTimeMs }) => {
    const remainingDayCount = Math.ceil((expiryTimeMs - referenceTimeMs) / MS_PER_DAY);
    return Math.min(day, remainingDayCount) === product.day;
  });
}
