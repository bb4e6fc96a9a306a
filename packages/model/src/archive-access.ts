// Which feature, and so which tier, each piece of radar data belongs to. The server enforces it.
import { isWithinSpan, type SiteSpan } from './archive-api.ts';
import { FEATURED_STORMS, findFeaturedStorm, type FeaturedStorm } from './catalogue-featured.ts';
import type { Feature } from './tiers.ts';

/** The featured storm whose free site and hours include this time. */
export function findFeaturedStormAt(siteId: string, timeMs: number): FeaturedStorm | undefined {
  return FEATURED_STORMS.find((storm) => storm.siteId === siteId && isWithinSpan(timeMs, storm));
}

/** `mode` is `3d` for grids and cross-sections. */
export function getScanFeature(
  scan: { siteId: string; startTimeMs: number; isLive: boolean },
  mode: '2d' | '3d',
): Feature {
  if (findFeaturedStormAt(scan.siteId, scan.startTimeMs)) return 'featuredStorms';
  if (!scan.isLive) return 'archivedRadar';
  return mode === '3d' ? 'radar3d' : 'liveRadar';
}

/** A span is free only when all of it lies within one featured storm's. */
export function getSpanFeature({ siteId, startTimeMs, endTimeMs }: SiteSpan): Feature {
  const storm = findFeaturedStormAt(siteId, startTimeMs);
  return storm && isWithinSpan(endTimeMs, storm) ? 'featuredStorms' : 'archivedRadar';
}

export function getReplayFeature(eventId: string): Feature {
  return findFeaturedStorm(eventId) ? 'featuredStorms' : 'archivedRadar';
}
