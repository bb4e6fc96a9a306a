import type { Patch } from '@tornado/model/patch';
import type { PatchAddress, ScanDetail, ScanSummary } from '@tornado/model/radar-api';

/** A volume scan. Its cuts are unknown until `detail` has loaded. */
export interface Scan extends ScanSummary {
  detail?: ScanDetail;
}

/** Where a viewer's radar data comes from. Scan details and patches must be immutable. */
export interface FrameSource {
  /** Identifies this source's scan lists in the query cache. */
  key: string;
  /** A live source is polled for new scans, and its age is shown. */
  isLive: boolean;
  /** Oldest first. */
  fetchScans(siteId: string, signal: AbortSignal): Promise<Scan[]>;
  /** Resolves to null if the scan is missing or unreadable; rejects if a retry could succeed. */
  fetchScanDetail(siteId: string, scan: Scan, signal: AbortSignal): Promise<ScanDetail | null>;
  fetchPatch(address: PatchAddress, signal: AbortSignal): Promise<Patch>;
}
