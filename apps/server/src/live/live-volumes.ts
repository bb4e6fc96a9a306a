import { getScanStartTimeMs, type ScanSummary } from '@tornado/model/radar-api';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';

import { SingleFlight } from '../cache/single-flight.ts';
import type { ServerContext } from '../context.ts';
import { computeRevision } from '../radar/scan-catalog.ts';
import { LiveVolume } from './live-volume.ts';
import {
  VOLUME_LOG_TOPIC,
  VOLUME_RETENTION_MS,
  VolumeLog,
  type LoggedVolume,
} from './volume-log.ts';

/** Bounds the staleness that a missed notification can cause. */
const LISTING_TTL_MS = MS_PER_SECOND;
const IDLE_VOLUME_TTL_MS = MS_PER_MINUTE;
/** Above the number of radar sites. */
const MAX_CACHE_ENTRIES = 300;

export function summarizeLoggedVolume({ id, scanId }: LoggedVolume): ScanSummary {
  return { scanId, startTimeMs: getScanStartTimeMs(scanId), revision: computeRevision(id) };
}

/** This process's view of the volume log. Without the database it stays as it was last read. */
export class LiveVolumes {
  readonly #context: ServerContext;
  readonly #log: VolumeLog;
  readonly #loads = new SingleFlight<LiveVolume | undefined>();
  readonly #listingsBySiteId = new LRUCache<string, Promise<LoggedVolume[]>>({
    max: MAX_CACHE_ENTRIES,
    ttl: LISTING_TTL_MS,
  });
  readonly #lastListingsBySiteId = new Map<string, LoggedVolume[]>();
  readonly #volumesByRevision = new LRUCache<string, LiveVolume>({
    max: MAX_CACHE_ENTRIES,
    ttl: IDLE_VOLUME_TTL_MS,
    ttlAutopurge: true,
  });

  constructor(context: ServerContext) {
    this.#context = context;
    this.#log = new VolumeLog(context.database, context.clock);
    context.notifications.subscribe(VOLUME_LOG_TOPIC, (id) => this.#listingsBySiteId.delete(id));
  }

  /** Oldest first. */
  listLoggedVolumes(siteId: string): Promise<LoggedVolume[]> {
    return this.#listingsBySiteId.get(siteId) ?? this.reloadLoggedVolumes(siteId);
  }

  reloadLoggedVolumes(siteId: string): Promise<LoggedVolume[]> {
    const listing = this.#readListing(siteId);
    this.#listingsBySiteId.set(siteId, listing);
    return listing;
  }

  /** Spares older scans a query. */
  mayBeLogged(scanId: string): boolean {
    return this.#context.clock.getTimeMs() - getScanStartTimeMs(scanId) < VOLUME_RETENTION_MS;
  }

  /** Reads the chunks that this process lacks. Undefined when they have expired or are unreadable. */
  loadVolume(logged: LoggedVolume): Promise<LiveVolume | undefined> {
    return this.#loads.run(`${logged.id}/${logged.lastChunkNumber}/${logged.status}`, () =>
      this.#readVolume(logged).catch((error: unknown) => this.#logFailure(error)),
    );
  }

  async continueFromArchive(volumes: LoggedVolume[]): Promise<void> {
    const ids = volumes.map(({ id }) => id);
    await this.#log.continueFromArchive(ids).catch((error: unknown) => this.#logFailure(error));
  }

  async #readListing(siteId: string): Promise<LoggedVolume[]> {
    try {
      this.#lastListingsBySiteId.set(siteId, await this.#log.listVolumes(siteId));
    } catch (error) {
      // An empty log would change every revision, and every viewer would download its loop again.
      this.#logFailure(error);
    }
    // Expired rows remain while no site is followed.
    const loggedVolumes = this.#lastListingsBySiteId.get(siteId) ?? [];
    return loggedVolumes.filter(({ scanId }) => this.mayBeLogged(scanId));
  }

  async #readVolume(logged: LoggedVolume): Promise<LiveVolume | undefined> {
    const summary = summarizeLoggedVolume(logged);
    const volume = this.#volumesByRevision.get(summary.revision) ?? new LiveVolume(summary);
    // Also restarts the idle timeout.
    this.#volumesByRevision.set(summary.revision, volume);

    if (volume.lastChunkNumber < logged.lastChunkNumber) {
      const chunks = await this.#log.readChunks(logged, volume.lastChunkNumber);
      for (const { chunkNumber, records } of chunks) volume.addChunk(chunkNumber, records);
    }
    if (volume.lastChunkNumber < logged.lastChunkNumber) return undefined;
    if (logged.status === 'ended') volume.endVolume();
    return volume;
  }

  #logFailure(error: unknown): undefined {
    this.#context.logger.warn({ err: error }, 'Live volume is unavailable');
  }
}
