import { decodeLevel2Stream } from '@tornado/formats/level2/decode';
import { FormatError } from '@tornado/model/problem';
import type { ScanDetail } from '@tornado/model/radar-api';
import { groupSweepsIntoCuts } from '@tornado/science/cuts';
import { summarizeCut } from '@tornado/science/patches/products';

import { ApiError } from '../http/api-error.ts';
import type { S3Bucket } from '../upstream/s3-bucket.ts';
import type { WorkerPool } from '../workers/worker-pool.ts';
import type { PackedSweep } from './packed-sweep.ts';
import type { ScanCatalog } from './scan-catalog.ts';
import { getScanPriority, type Scan } from './scan.ts';

/** Enough to keep every worker busy, while bounding the decoded records that wait in memory. */
const CONCURRENT_RECORDS = 12;

/** Produces a scan's sweeps in scan order, then its detail. */
export type VolumeDecoder = (
  scan: Scan,
  onSweep: (sweep: PackedSweep) => void,
) => Promise<ScanDetail>;

/** Decodes a file from the bucket on worker threads while it is still downloading. */
export function createVolumeDecoder(
  catalog: ScanCatalog,
  bucket: S3Bucket,
  workerPool: WorkerPool,
): VolumeDecoder {
  return async (scan, onSweep) => {
    const { object, ...summary } = await catalog.getArchivedScan(scan);
    if (summary.revision !== scan.revision) {
      const message = `Scan ${scan.scanId} is at revision ${summary.revision}, not ${scan.revision}`;
      throw new ApiError(404, { code: 'stale-revision', message });
    }

    const priority = getScanPriority(scan, 'decode');
    try {
      const { volume, problems } = await decodeLevel2Stream(await bucket.downloadObject(object), {
        recordDecoder: (record) => workerPool.runTask('decodeAndPackRecord', record, priority),
        concurrency: CONCURRENT_RECORDS,
        onSweep,
      });
      const cuts = groupSweepsIntoCuts(volume.sweeps).map(summarizeCut);
      return { ...summary, vcp: volume.vcp, cuts, problems };
    } catch (error) {
      if (!(error instanceof FormatError)) throw error;
      // A result, not an error, so that it is cached and the file is not downloaded again.
      const problems = [{ code: 'unreadable-file', message: error.message }];
      return { ...summary, vcp: null, cuts: [], problems };
    }
  };
}
