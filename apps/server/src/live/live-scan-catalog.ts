import type { Clock } from '@tornado/model/clock';
import { getScanStartTimeMs, type ScanSummary } from '@tornado/model/radar-api';
import { MS_PER_SECOND } from '@tornado/model/units';

import { ScanCatalog } from '../radar/scan-catalog.ts';
import type { ScanAddress } from '../radar/scan.ts';
import type { S3Bucket } from '../upstream/s3-bucket.ts';
import { summarizeLoggedVolume, type LiveVolumes } from './live-volumes.ts';
import type { LoggedVolume } from './volume-log.ts';

/** In case the two buckets name one volume by slightly different times. */
const SAME_VOLUME_TOLERANCE_MS = 10 * MS_PER_SECOND;

/**
 * Adds followed volumes to the archive's. One without a gap keeps its revision when its file
 * appears, so nothing is downloaded again. One with a gap is replaced by the file.
 */
export class LiveScanCatalog extends ScanCatalog {
  readonly #liveVolumes: LiveVolumes;

  constructor(bucket: S3Bucket, clock: Clock, liveVolumes: LiveVolumes) {
    super(bucket, clock);
    this.#liveVolumes = liveVolumes;
  }

  override async listScansBetween(
    siteId: string,
    startTimeMs: number,
    endTimeMs: number,
  ): Promise<ScanSummary[]> {
    const archivedScans = await super.listScansBetween(siteId, startTimeMs, endTimeMs);
    const scansById = new Map(archivedScans.map((scan) => [scan.scanId, scan]));

    for (const logged of await this.#reconcileLog(siteId, archivedScans)) {
      const scan = summarizeLoggedVolume(logged);
      if (scan.startTimeMs < startTimeMs || scan.startTimeMs > endTimeMs) continue;
      const archivedScan = archivedScans.find(
        (other) => Math.abs(other.startTimeMs - scan.startTimeMs) < SAME_VOLUME_TOLERANCE_MS,
      );
      if (archivedScan && (archivedScan.scanId !== scan.scanId || logged.hasGap)) continue;

      if (logged.status === 'scanning') {
        const detail = (await this.#liveVolumes.loadVolume(logged))?.detail;
        if (detail?.cuts.length) scansById.set(scan.scanId, { ...scan, detail });
      } else {
        scansById.set(scan.scanId, scan);
      }
    }
    return [...scansById.values()].sort((first, second) => first.startTimeMs - second.startTimeMs);
  }

  override async getScan(address: ScanAddress): Promise<ScanSummary> {
    const startTimeMs = getScanStartTimeMs(address.scanId);
    const loggedVolumes = await this.#liveVolumes.listLoggedVolumes(address.siteId);
    if (!loggedVolumes.some(({ scanId }) => scanId === address.scanId))
      return super.getScan(address);

    const [scan] = await this.listScansBetween(address.siteId, startTimeMs, startTimeMs);
    return scan ?? super.getScan(address);
  }

  /** Closes the log of each volume that the archive has overtaken, and returns the site's log. */
  async #reconcileLog(siteId: string, archivedScans: ScanSummary[]): Promise<LoggedVolume[]> {
    const loggedVolumes = await this.#liveVolumes.listLoggedVolumes(siteId);
    const overtakenVolumes = loggedVolumes.filter(
      ({ scanId, status, hasGap }) =>
        status === 'scanning' && !hasGap && archivedScans.some((scan) => scan.scanId === scanId),
    );
    if (overtakenVolumes.length === 0) return loggedVolumes;
    await this.#liveVolumes.continueFromArchive(overtakenVolumes);
    return this.#liveVolumes.reloadLoggedVolumes(siteId);
  }
}
