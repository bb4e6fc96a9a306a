import type { Patch } from '@tornado/model/patch';
import type { PatchAddress, ScanDetail, ScanList, ScanSummary } from '@tornado/model/radar-api';

/** A volume scan. Its cuts are unknown until `detail` has loaded. */
export type Scan = ScanSummary;

/** Where a viewer's radar data comes from. Scan details and patches must be immutable. */
export interface FrameSource {
  /** Identifies this source's scan lists in the query cache. */
  key: string;
  /** A live source is polled for new scans, and its age is shown. */
  isLive: boolean;
  fetchScanList(siteId: string, signal: AbortSignal): Promise<ScanList>;
  /** An unreadable scan has no cuts. */
  fetchScanDetail(siteId: string, scan: Scan, signal: AbortSignal): Promise<ScanDetail>;
  fetchPatch(address: PatchAddress, signal: AbortSignal): Promise<Patch>;
}
