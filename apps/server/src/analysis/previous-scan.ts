import { getScanStartTimeMs } from '@tornado/model/radar-api';
import { MS_PER_MINUTE } from '@tornado/model/units';

import type { ScanCatalog } from '../radar/scan-catalog.ts';
import type { Scan } from '../radar/scan.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';

/** Twice the duration of the slowest scan plan. An older volume describes other weather. */
const MAX_INTERVAL_MS = 20 * MS_PER_MINUTE;
/** Shorter than any scan plan, so this skips only a volume that was aborted. */
const MIN_INTERVAL_MS = 2 * MS_PER_MINUTE;

export async function findPreviousScan(catalog: ScanCatalog, scan: Scan): Promise<Scan | null> {
  const startTimeMs = getScanStartTimeMs(scan.scanId);
  const earlierScans = await catalog.listScansBetween(
    scan.siteId,
    startTimeMs - MAX_INTERVAL_MS,
    startTimeMs - MIN_INTERVAL_MS,
  );
  const previous = earlierScans.at(-1);
  return previous ? { ...scan, scanId: previous.scanId, revision: previous.revision } : null;
}

/** The previous scan only improves a result, so one that cannot be fetched counts as absent. */
export function ignoreUpstreamError(error: unknown): null {
  if (error instanceof UpstreamError) return null;
  throw error;
}
