import { getScanStartTimeMs } from '@tornado/model/radar-api';

import type { TaskPriority } from '../workers/priority-queue.ts';

export interface ScanAddress {
  siteId: string;
  scanId: string;
}

/** One revision of one volume. Everything derived from it is immutable. */
export interface Scan extends ScanAddress {
  revision: string;
  /** Work on live scans runs before work on archived ones. */
  isLive: boolean;
  /** Set by jobs that no response waits for, whose work runs after all other. */
  isBackground?: boolean;
}

/** The prefix of the cache key of everything derived from a scan. */
export function getScanKey({ siteId, scanId, revision }: Omit<Scan, 'isLive'>): string {
  return `scan/${siteId}/${scanId}/${revision}`;
}

export function getScanPriority(scan: Scan, stage: 'response' | 'decode'): TaskPriority {
  return {
    level: scan.isBackground ? 'background' : `${scan.isLive ? 'live' : 'archive'}-${stage}`,
    dataTimeMs: getScanStartTimeMs(scan.scanId),
  };
}
