import { MAX_EARLIER_SCAN_AGE_MS, type VolumeQuery } from '@tornado/model/grid-api';
import { getPatchProduct, type Product } from '@tornado/model/product';
import { getCompleteCutCount, getScanStartTimeMs } from '@tornado/model/radar-api';
import { selectTiltCuts } from '@tornado/science/gridding/select-tilts';
import type { TiltStack } from '@tornado/science/gridding/tilt-sampler';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import { ApiError } from '../http/api-error.ts';
import type { PackedSweep } from '../radar/packed-sweep.ts';
import type { Radar } from '../radar/radar.ts';
import type { Scan } from '../radar/scan.ts';

export interface PackedTiltStack<StackProduct extends Product = Product> extends Omit<
  TiltStack,
  'sweeps'
> {
  product: StackProduct;
  sweeps: PackedSweep[];
}

function createNotFoundError(message: string): ApiError {
  return new ApiError(404, { code: 'not-found', message });
}

export function createTiltStackReader({ catalog, volumes }: Radar, analysis: VolumeAnalysis) {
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
  return async function readTiltStack<StackProduct extends Product>(
    scan: Scan,
    product: StackProduct,
    { headingDeg, speedMps, cutCount, earlierScanId }: VolumeQuery,
  ): Promise<PackedTiltStack<StackProduct>> {
    const patchProduct = getPatchProduct(product);
    const detail = await volumes.getDetail(scan);
    if (cutCount > getCompleteCutCount(detail)) {
      throw createNotFoundError(`Scan ${scan.scanId} has fewer than ${cutCount} complete cuts`);
    }
    const cuts = selectTiltCuts(detail.cuts.slice(0, cutCount), patchProduct);
    const sources = cuts.map(({ cutIndex }) => ({ scan, cutIndex }));

    if (earlierScanId) {
      const earlierScan = await findEarlierScan(scan, earlierScanId);
      const earlierDetail = await volumes.getDetail(earlierScan);
      const earlierCuts = earlierDetail.cuts.slice(0, getCompleteCutCount(earlierDetail));
      const upperCuts = selectTiltCuts(earlierCuts, patchProduct, cuts.at(-1)?.tiltDeg);
      sources.push(...upperCuts.map(({ cutIndex }) => ({ scan: earlierScan, cutIndex })));
    }

    const results = await Promise.all(
      sources.map((source) => analysis.getProductSweep(source.scan, source.cutIndex, patchProduct)),
    );
    const sweeps = results.filter((sweep) => sweep !== null);
    if (sweeps.length === 0) throw createNotFoundError(`Scan ${scan.scanId} has no ${product}`);
    return { product, sweeps, timeMs: detail.startTimeMs, motion: { headingDeg, speedMps } };
  };
}
