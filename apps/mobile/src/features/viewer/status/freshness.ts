import { MS_PER_MINUTE } from '@tornado/model/units';

import type { FrameState } from '../frames/frame-state';
import { getLastSweepTimeMs } from '../frames/timeline';

/** The slowest scan plan takes 10 minutes, and its volume is published about a minute later. */
const MAX_FRESH_AGE_MS = 12 * MS_PER_MINUTE;
/** Two such volumes. */
const MAX_DELAYED_AGE_MS = 22 * MS_PER_MINUTE;

export type Freshness = 'fresh' | 'delayed' | 'stale';

export function getFreshness(ageMs: number): Freshness {
  if (ageMs <= MAX_FRESH_AGE_MS) return 'fresh';
  return ageMs <= MAX_DELAYED_AGE_MS ? 'delayed' : 'stale';
}

/** When the radar last scanned at any tilt, as far as the viewer knows. */
export function getNewestSweepTimeMs({ scans }: FrameState): number | undefined {
  const newestScan = scans.at(-1);
  return newestScan && getLastSweepTimeMs(newestScan);
}
