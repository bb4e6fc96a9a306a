import type { PatchProduct } from '@tornado/model/product';
import type { ScanSummary } from '@tornado/model/radar-api';

import type { Radar } from './radar.ts';

/** Oldest first, with the details that are in memory. Decodes nothing. */
export async function listDetailedScans(
  { catalog, volumes }: Radar,
  siteId: string,
): Promise<ScanSummary[]> {
  return (await catalog.listRecentScans(siteId)).map((summary) => ({
    ...summary,
    detail: summary.detail ?? volumes.getDetailFromMemory({ siteId, ...summary }),
  }));
}

/** The last pass at the lowest tilt that has `product`. A scan without a detail offers its cut 0. */
export function findNewestCut(scans: ScanSummary[], product: PatchProduct) {
  for (const { scanId, revision, detail } of scans.toReversed()) {
    if (!detail) return { scanId, revision, cutIndex: 0 };
    const cut = detail.cuts.findLast(
      ({ tiltDeg, sweepTimesMs }) => tiltDeg === detail.cuts[0]!.tiltDeg && product in sweepTimesMs,
    );
    if (cut) return { scanId, revision, cutIndex: cut.cutIndex };
  }
  return undefined;
}
