import type { Patch } from '@tornado/model/patch';
import type {
  NewestPatchAddress,
  PatchAddress,
  ScanDetail,
  ScanList,
  ScanSummary,
} from '@tornado/model/radar-api';
import type { z } from 'zod';

/** A volume scan. Its cuts are unknown until `detail` has loaded. */
export type Scan = ScanSummary;

/** The revision of a saved or shared moment's scan, which holds only some products of one cut. */
export const BUNDLE_REVISION = 'bundle';

/** Where a viewer's radar data comes from. Scan details and patches must be immutable. */
export interface FrameSource {
  /** Identifies this source's scan lists in the query cache. */
  key: string;
  /** A live source is polled for new scans, and its age is shown. */
  isLive: boolean;
  fetchScanList(siteId: string, signal: AbortSignal): Promise<ScanList>;
  /** An unreadable scan has no cuts. */
  fetchScanDetail(siteId: string, scan: Scan, signal: AbortSignal): Promise<ScanDetail>;
  /** Starts the download that `fetchPatch` will be asked for once the scan list has arrived. */
  prefetchNewestPatch?(address: NewestPatchAddress): void;
  fetchPatch(address: PatchAddress, signal: AbortSignal): Promise<Patch>;
  /** Fetches JSON about one scan, such as its rotation. `path` is under `/sites/:siteId/scans/:scanId`. */
  fetchAnalysis<Value>(path: string, schema: z.ZodType<Value>, signal: AbortSignal): Promise<Value>;
}
