import { LIVE_SCAN_COUNT, type ScanDetail } from '@tornado/model/radar-api';

import type { Scan } from './frame-source';
import { getLastSweepTimeMs, isGrowing } from './timeline';

/** One site's scan list, merged with the details that have loaded and with the live scan. */
export class ScanCatalog {
  readonly siteId: string;
  /** The readable scans, oldest first. Replaced, never mutated, on a change. */
  scans: Scan[] = [];
  private listedScans: Scan[] = [];
  private liveScan: Scan | undefined;

  constructor(siteId: string) {
    this.siteId = siteId;
  }

  getKey({ scanId, revision }: Scan): string {
    return `${this.siteId}/${scanId}/${revision}`;
  }

  setScans(scans: Scan[]): void {
    const { liveScan } = this;
    // A list can have been requested before the socket announced the newest scan.
    const lacksLiveScan = liveScan && liveScan.startTimeMs > (scans.at(-1)?.startTimeMs ?? 0);
    const allScans = lacksLiveScan ? [...scans, liveScan].slice(-LIVE_SCAN_COUNT) : scans;

    const knownScans = new Map(this.listedScans.map((scan) => [this.getKey(scan), scan]));
    this.listedScans = allScans.map((scan) => mergeScans(knownScans.get(this.getKey(scan)), scan));
    this.scans = this.listedScans.filter(({ detail }) => !detail || detail.cuts.length > 0);
  }

  setDetail(scan: Scan, detail: ScanDetail): void {
    const key = this.getKey(scan);
    this.setScans(
      this.listedScans.map((other) => (this.getKey(other) === key ? { ...other, detail } : other)),
    );
  }

  setLiveDetail(detail: ScanDetail): void {
    const { scanId, startTimeMs, revision } = detail;
    const liveScan = { scanId, startTimeMs, revision, detail };
    this.liveScan = liveScan;
    // After a database crash, the server follows the same volume again under a new revision.
    this.listedScans = this.listedScans.map((scan) =>
      scan.scanId === scanId && scan.revision !== revision && isGrowing(scan) ? liveScan : scan,
    );
    this.setDetail(liveScan, detail);
  }
}

/** Keeps the more advanced of two copies of a scan, which can arrive in either order. */
function mergeScans(known: Scan | undefined, incoming: Scan): Scan {
  if (!known?.detail) return incoming;
  if (!isGrowing(known)) return known;
  // A growing scan is always listed with its detail, so one without a detail has ended.
  const isBehind = isGrowing(incoming) && getLastSweepTimeMs(incoming) <= getLastSweepTimeMs(known);
  return isBehind ? known : incoming;
}
