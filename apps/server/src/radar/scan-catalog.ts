import { hash } from 'node:crypto';

import type { S3Object } from '@tornado/formats/s3-listing';
import type { Clock } from '@tornado/model/clock';
import { getScanStartTimeMs, LIVE_SCAN_COUNT, type ScanSummary } from '@tornado/model/radar-api';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';

import { SingleFlight } from '../cache/single-flight.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { S3Bucket } from '../upstream/s3-bucket.ts';
import type { ScanAddress } from './scan.ts';

/** Increment when the same file would give different cuts or patches: it changes every revision. */
const PROCESSING_VERSION = 2;
const REVISION_LENGTH = 10;

const LIVE_DURATION_MS = 2 * MS_PER_HOUR;
/** How far back to look for the last volumes of a radar that has stopped reporting. */
const MAX_LOOKBACK_DAYS = 14;

/** A day's last volume is uploaded after that day has ended. */
const MAX_UPLOAD_DELAY_MS = MS_PER_HOUR;
const OPEN_DAY_MAX_AGE_MS = 10 * MS_PER_SECOND;
const CLOSED_DAY_MAX_AGE_MS = MS_PER_HOUR;
/** Another process may have listed a new scan first, so an unknown one forces an earlier refresh. */
const UNKNOWN_SCAN_MAX_AGE_MS = MS_PER_SECOND;
const MAX_CACHED_SCANS = 100_000;

/** Excludes model data (`_MDM`), `.tar` bundles and `.Z` files. */
const VOLUME_KEY_PATTERN = /\/[A-Z0-9]{4}(\d{8}_\d{6})(_V\d\d)?(\.gz)?$/;

interface ListedScan extends ScanSummary {
  object: S3Object;
}

interface DayListing {
  listedAtMs: number;
  scans: ListedScan[];
}

/** Which volumes exist. Lists are oldest first; a failed listing throws UpstreamError. */
export class ScanCatalog {
  readonly #bucket: S3Bucket;
  readonly #clock: Clock;
  readonly #listingRequests = new SingleFlight<DayListing>();
  readonly #listings = new LRUCache<string, DayListing>({
    maxSize: MAX_CACHED_SCANS,
    sizeCalculation: ({ scans }) => scans.length + 1,
  });

  constructor(bucket: S3Bucket, clock: Clock) {
    this.#bucket = bucket;
    this.#clock = clock;
  }

  /** The last 12 volumes, however old they are within the lookback period. */
  async listRecentScans(siteId: string): Promise<ScanSummary[]> {
    const nowMs = this.#clock.getTimeMs();
    let scans: ScanSummary[] = [];
    for (const lookbackDays of [0, 1, MAX_LOOKBACK_DAYS]) {
      const startTimeMs = getDayStartMs(nowMs) - lookbackDays * MS_PER_DAY;
      scans = await this.listScansBetween(siteId, startTimeMs, nowMs);
      if (scans.length >= LIVE_SCAN_COUNT) break;
    }
    return scans.slice(-LIVE_SCAN_COUNT);
  }

  /** The volumes that start within the inclusive range. Makes one request for each UTC day. */
  async listScansBetween(
    siteId: string,
    startTimeMs: number,
    endTimeMs: number,
  ): Promise<ScanSummary[]> {
    const pendingDays: Promise<ListedScan[]>[] = [];
    for (let dayMs = getDayStartMs(startTimeMs); dayMs <= endTimeMs; dayMs += MS_PER_DAY) {
      pendingDays.push(this.#listDay(siteId, dayMs, OPEN_DAY_MAX_AGE_MS));
    }
    const scans = (await Promise.all(pendingDays)).flat();
    return scans.filter((scan) => scan.startTimeMs >= startTimeMs && scan.startTimeMs <= endTimeMs);
  }

  /** Throws a 404 ApiError when there is no such volume. */
  getScan(address: ScanAddress): Promise<ScanSummary> {
    return this.getArchivedScan(address);
  }

  /** Throws a 404 ApiError when the bucket has no such file. */
  async getArchivedScan({ siteId, scanId }: ScanAddress): Promise<ListedScan> {
    const dayStartMs = getDayStartMs(getScanStartTimeMs(scanId));
    // A scan that is already known needs no fresh listing.
    for (const maxAgeMs of [CLOSED_DAY_MAX_AGE_MS, UNKNOWN_SCAN_MAX_AGE_MS]) {
      const scans = await this.#listDay(siteId, dayStartMs, maxAgeMs);
      const scan = scans.find((candidate) => candidate.scanId === scanId);
      if (scan) return scan;
    }
    throw createNotFoundError(`${siteId} has no scan ${scanId}`);
  }

  /** Live means the last 12 volumes or the last two hours, whichever is longer. */
  async isLiveScan({ siteId, scanId }: ScanAddress): Promise<boolean> {
    const ageMs = this.#clock.getTimeMs() - getScanStartTimeMs(scanId);
    if (ageMs <= LIVE_DURATION_MS) return true;
    if (ageMs > (MAX_LOOKBACK_DAYS + 1) * MS_PER_DAY) return false;
    const recentScans = await this.listRecentScans(siteId);
    return recentScans.some((scan) => scan.scanId === scanId);
  }

  /** The volumes of today and yesterday, as they were last listed. Makes no request. */
  protected listCachedScans(siteId: string): ScanSummary[] {
    const nowMs = this.#clock.getTimeMs();
    return [nowMs - MS_PER_DAY, nowMs].flatMap(
      (timeMs) => this.#listings.get(getDayPrefix(siteId, timeMs))?.scans ?? [],
    );
  }

  async #listDay(
    siteId: string,
    dayStartMs: number,
    openDayMaxAgeMs: number,
  ): Promise<ListedScan[]> {
    const prefix = getDayPrefix(siteId, dayStartMs);
    const cached = this.#listings.get(prefix);
    if (cached) {
      const isDayClosed = cached.listedAtMs > dayStartMs + MS_PER_DAY + MAX_UPLOAD_DELAY_MS;
      const maxAgeMs = isDayClosed ? CLOSED_DAY_MAX_AGE_MS : openDayMaxAgeMs;
      if (this.#clock.getTimeMs() - cached.listedAtMs < maxAgeMs) return cached.scans;
    }
    const listing = await this.#listingRequests.run(prefix, () => this.#fetchListing(prefix));
    this.#listings.set(prefix, listing);
    return listing.scans;
  }

  async #fetchListing(prefix: string): Promise<DayListing> {
    const { objects } = await this.#bucket.listObjects({ prefix });
    // Keyed by scan, in case one volume is stored under two suffixes.
    const scansById = new Map<string, ListedScan>();
    for (const object of objects) {
      const scanId = VOLUME_KEY_PATTERN.exec(object.key)?.[1];
      if (!scanId) continue;
      const revision = computeRevision(object.etag);
      scansById.set(scanId, { scanId, startTimeMs: getScanStartTimeMs(scanId), revision, object });
    }
    return { listedAtMs: this.#clock.getTimeMs(), scans: [...scansById.values()] };
  }
}

/** `sourceId` identifies the bytes from which a scan is decoded. */
export function computeRevision(sourceId: string): string {
  return hash('sha256', `${PROCESSING_VERSION}:${sourceId}`).slice(0, REVISION_LENGTH);
}

function getDayPrefix(siteId: string, timeMs: number): string {
  const date = new Date(timeMs).toISOString().slice(0, 10);
  return `${date.replaceAll('-', '/')}/${siteId}/`;
}

function getDayStartMs(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_DAY) * MS_PER_DAY;
}
