import type { ScanDetail } from '@tornado/model/radar-api';

import type { Scan } from './frame-source';

/** One site's scan list, merged with the details that have loaded. */
export class ScanCatalog {
  readonly siteId: string;
  /** The readable scans, oldest first. Replaced, never mutated, on a change. */
  scans: Scan[] = [];
  private readonly unreadableKeys = new Set<string>();

  constructor(siteId: string) {
    this.siteId = siteId;
  }

  getKey({ scanId, revision }: Scan): string {
    return `${this.siteId}/${scanId}/${revision}`;
  }

  setScans(scans: Scan[]): void {
    const details = new Map(this.scans.map((scan) => [this.getKey(scan), scan.detail]));
    this.scans = scans
      .filter((scan) => !this.unreadableKeys.has(this.getKey(scan)))
      .map((scan) => ({ ...scan, detail: scan.detail ?? details.get(this.getKey(scan)) }));
  }

  /** A null `detail` removes the scan until its revision changes. */
  setDetail(scan: Scan, detail: ScanDetail | null): void {
    const key = this.getKey(scan);
    if (!detail) this.unreadableKeys.add(key);
    this.scans = this.scans.flatMap((other) => {
      if (this.getKey(other) !== key) return other;
      return detail ? { ...other, detail } : [];
    });
  }
}
