import { MAX_EARLIER_SCAN_AGE_MS, type VolumeQuery } from '@tornado/model/grid-api';
import type { PatchProduct } from '@tornado/model/product';
import { getCompleteCutCount, getScanStartTimeMs } from '@tornado/model/radar-api';
import { selectTiltCuts } from '@tornado/science/gridding/select-tilts';
import type { TiltStack } from '@tornado/science/gridding/tilt-sampler';

import { createNotFoundError } from '../http/api-error.ts';
import type { PackedSweep } from '../radar/packed-sweep.ts';
import type { Radar } from '../radar/radar.ts';
import type { Scan } from '../radar/scan.ts';

export interface PackedTiltStack<
  StackProduct extends TiltStack['product'] = TiltStack['product'],
> extends Omit<TiltStack, 'sweeps'> {
  product: StackProduct;
  sweeps: PackedSweep[];
}

/** How to get one product's sweeps. */
export interface SweepSource<StackProduct> {
  product: StackProduct;
  /** What a cut must have to supply a sweep. */
  inputProducts: PatchProduct[];
  readSweep: (cut: { scan: Scan; cutIndex: number }) => Promise<PackedSweep | null>;
}

export function createTiltStackReader({ catalog, volumes }: Radar) {
  async function findEarlierScan(scan: Scan, earlierScanId: string): Promise<Scan> {
    const startTimeMs = getScanStartTimeMs(scan.scanId);
    // Access to an archived scan does not imply access to the one before it.
    const candidates = scan.isLive
      ? await catalog.listScansBetween(
          scan.siteId,
          startTimeMs - MAX_EARLIER_SCAN_AGE_MS,
          startTimeMs,
        )
      : [];
    const earlierScan = candidates.find(({ scanId }) => scanId === earlierScanId);
    if (!earlierScan || earlierScanId === scan.scanId) {
      throw createNotFoundError(`earlierScanId ${earlierScanId} does not precede a live scan`);
    }
    return { ...scan, scanId: earlierScanId, revision: earlierScan.revision };
  }

  /** Reads one sweep for each tilt. Rejects with 404 when `query` names data that does not exist. */
  return async function readTiltStack<StackProduct extends TiltStack['product']>(
    scan: Scan,
    { headingDeg, speedMps, cutCount, earlierScanId }: VolumeQuery,
    { product, inputProducts, readSweep }: SweepSource<StackProduct>,
  ): Promise<PackedTiltStack<StackProduct>> {
    const detail = await volumes.getDetail(scan);
    if (cutCount > getCompleteCutCount(detail)) {
      throw createNotFoundError(`Scan ${scan.scanId} has fewer than ${cutCount} complete cuts`);
    }
    const cuts = selectTiltCuts(detail.cuts.slice(0, cutCount), inputProducts);
    const sources = cuts.map(({ cutIndex }) => ({ scan, cutIndex }));

    if (earlierScanId) {
      const earlierScan = await findEarlierScan(scan, earlierScanId);
      const earlierDetail = await volumes.getDetail(earlierScan);
      const earlierCuts = earlierDetail.cuts.slice(0, getCompleteCutCount(earlierDetail));
      const upperCuts = selectTiltCuts(earlierCuts, inputProducts, cuts.at(-1)?.tiltDeg);
      sources.push(...upperCuts.map(({ cutIndex }) => ({ scan: earlierScan, cutIndex })));
    }

    const results = await Promise.all(sources.map(readSweep));
    const sweeps = results.filter((sweep) => sweep !== null);
    if (sweeps.length === 0) throw createNotFoundError(`Scan ${scan.scanId} has no ${product}`);
    return { product, sweeps, timeMs: detail.startTimeMs, motion: { headingDeg, speedMps } };
  };
}
