import type { SiteSpan } from '@tornado/model/archive-api';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

/** Nearby times share one span, and so one cached scan list. */
const SNAP_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** About an hour on each side of `timeMs`. */
export function getSpanAround(siteId: string, timeMs: number): SiteSpan {
  const centerTimeMs = Math.round(timeMs / SNAP_INTERVAL_MS) * SNAP_INTERVAL_MS;
  return { siteId, startTimeMs: centerTimeMs - MS_PER_HOUR, endTimeMs: centerTimeMs + MS_PER_HOUR };
}
