import type { Clock } from '@tornado/model/clock';
import { getScanStartTimeMs, LIVE_SCAN_COUNT, type ScanSummary } from '@tornado/model/radar-api';
import { MS_PER_SECOND } from '@tornado/model/units';
import pTimeout, { TimeoutError } from 'p-timeout';

import { ScanCatalog } from '../radar/scan-catalog.ts';
import type { ScanAddress } from '../radar/scan.ts';
import type { S3Bucket } from '../upstream/s3-bucket.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';
import { summarizeLoggedVolume, type LiveVolumes } from './live-volumes.ts';
import { CHUNK_RETENTION_MS, type LoggedVolume } from './volume-log.ts';

/** In case the two buckets name one volume by slightly different times. */
const SAME_VOLUME_TOLERANCE_MS = 10 * MS_PER_SECOND;
/** The app waits 10 seconds for a scan list, and then reports that it is offline. */
const RECENT_LISTING_TIMEOUT_MS = 7 * MS_PER_SECOND;

/**
 * Adds followed volumes to the archive's. One without a gap keeps its revision when its file
 * appears, so nothing is downloaded again. One with a gap is replaced by the file.
 */
export class LiveScanCatalog extends ScanCatalog {
  readonly #clock: Clock;
  readonly #liveVolumes: LiveVolumes;

  constructor(bucket: S3Bucket, clock: Clock, liveVolumes: LiveVolumes) {
    super(bucket, clock);
    this.#clock = clock;
    this.#liveVolumes = liveVolumes;
  }

  /** While chunks are arriving, the newest volumes are known even if the archive bucket fails. */
  override async listRecentScans(siteId: string): Promise<ScanSummary[]> {
    try {
      return await pTimeout(super.listRecentScans(siteId), {
        milliseconds: RECENT_LISTING_TIMEOUT_MS,
      });
    } catch (error) {
      const scans = await this.#addLoggedScans(siteId, this.listCachedScans(siteId), 0, Infinity);
      const isCurrent = scans.length > 0 && (await this.#hasRecentChunks(siteId));
      if (isCurrent) return scans.slice(-LIVE_SCAN_COUNT);
      throw error instanceof TimeoutError ? new UpstreamError('LEVEL2_BUCKET_URL', error) : error;
    }
  }

  override async listScansBetween(
    siteId: string,
    startTimeMs: number,
    endTimeMs: number,
  ): Promise<ScanSummary[]> {
    const archivedScans = await super.listScansBetween(siteId, startTimeMs, endTimeMs);
    return this.#addLoggedScans(siteId, archivedScans, startTimeMs, endTimeMs);
  }

  override async getScan(address: ScanAddress): Promise<ScanSummary> {
    const startTimeMs = getScanStartTimeMs(address.scanId);
    const loggedVolumes = await this.#liveVolumes.listLoggedVolumes(address.siteId);
    const logged = loggedVolumes.find(({ scanId }) => scanId === address.scanId);
    if (!logged) return super.getScan(address);

    const [scan] = await this.listScansBetween(address.siteId, startTimeMs, startTimeMs).catch(
      () => [summarizeLoggedVolume(logged)],
    );
    return scan ?? super.getScan(address);
  }

  async #hasRecentChunks(siteId: string): Promise<boolean> {
    const minTimeMs = this.#clock.getTimeMs() - CHUNK_RETENTION_MS;
    const loggedVolumes = await this.#liveVolumes.listLoggedVolumes(siteId);
    return loggedVolumes.some(({ updatedAt }) => updatedAt.getTime() > minTimeMs);
  }

  async #addLoggedScans(
    siteId: string,
    archivedScans: ScanSummary[],
    startTimeMs: number,
    endTimeMs: number,
  ): Promise<ScanSummary[]> {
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

  /** Closes the log of each volume that the archive has superseded, and returns the site's log. */
  async #reconcileLog(siteId: string, archivedScans: ScanSummary[]): Promise<LoggedVolume[]> {
    const loggedVolumes = await this.#liveVolumes.listLoggedVolumes(siteId);
    const supersededVolumes = loggedVolumes.filter(
      ({ scanId, status, hasGap }) =>
        status === 'scanning' && !hasGap && archivedScans.some((scan) => scan.scanId === scanId),
    );
    if (supersededVolumes.length === 0) return loggedVolumes;
    await this.#liveVolumes.continueFromArchive(supersededVolumes);
    return this.#liveVolumes.reloadLoggedVolumes(siteId);
  }
}
