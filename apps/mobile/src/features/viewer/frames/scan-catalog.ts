import type { ScanDetail } from '@tornado/model/radar-api';

import type { Scan } from './frame-source';

/** One site's scan list, merged with the details that have loaded. */
export class ScanCatalog {
  readonly siteId: string;
  /** The readable scans, oldest first. Replaced, never mutated, on a change. */
  scans: Scan[] = [];
  private listedScans: Scan[] = [];

  constructor(siteId: string) {
    this.siteId = siteId;
  }

  getKey({ scanId, revision }: Scan): string {
    return `${this.siteId}/${scanId}/${revision}`;
  }

  setScans(scans: Scan[]): void {
    const details = new Map(this.listedScans.map((scan) => [this.getKey(scan), scan.detail]));
    this.listedScans = scans.map((scan) => ({
      ...scan,
      detail: scan.detail ?? details.get(this.getKey(scan)),
    }));
    this.scans = this.listedScans.filter(({ detail }) => !detail || detail.cuts.length > 0);
  }

  setDetail({ scanId }: Scan, detail: ScanDetail): void {
    this.setScans(
      this.listedScans.map((scan) => (scan.scanId === scanId ? { ...scan, detail } : scan)),
    );
  }
}
