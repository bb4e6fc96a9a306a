import { setTimeout as sleep } from 'node:timers/promises';

import { getScanStartTimeMs, type ScanDetail } from '@tornado/model/radar-api';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { getPartitionBytes } from '../cache/storage.ts';
import type { ServerContext } from '../context.ts';
import type { AdvisoryLock } from '../database/advisory-locks.ts';
import { BusyError } from '../http/busy-error.ts';
import type { PackedCut } from './packed-sweep.ts';
import { PendingVolume, type CutPredicate } from './pending-volume.ts';
import { getScanKey, type Scan } from './scan.ts';
import { createVolumeCache, type VolumeCache } from './volume-cache.ts';
import type { VolumeDecoder } from './volume-decoder.ts';

/**
 * A scan is refused as busy when this process is already decoding this many volumes of any kind.
 * The steps reserve capacity for live scans, and among those for the newest.
 */
const MAX_PENDING_VOLUMES = { archive: 8, live: 32, newest: 48 };
/** A volume is uploaded up to ten minutes after it starts, and is the newest for as long again. */
const NEWEST_SCAN_MAX_AGE_MS = 20 * MS_PER_MINUTE;

/** While another process decodes a volume, its results are polled for up to 30 seconds. */
const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 600;

/** How to read one part of a volume from each of the places where it can be. */
interface VolumeQuery<Result> {
  /** Resolves to undefined on a cache miss. */
  readCached: () => Promise<Result | undefined>;
  readPending: (volume: PendingVolume) => Promise<Result>;
}

/** Decoded volumes. Each is downloaded and decoded once, however many callers or processes ask. */
export class VolumeStore {
  readonly #context: ServerContext;
  readonly #decodeVolume: VolumeDecoder;
  readonly #liveCache: VolumeCache;
  readonly #archiveCache: VolumeCache;
  readonly #pendingVolumes = new Map<string, PendingVolume>();

  constructor(context: ServerContext, decodeVolume: VolumeDecoder) {
    this.#context = context;
    this.#decodeVolume = decodeVolume;
    const maxCutBytes = getPartitionBytes(context.settings.DECODED_CUTS_MEMORY_MB);
    this.#liveCache = createVolumeCache(context.cacheTable, maxCutBytes);
    this.#archiveCache = createVolumeCache(context.archiveStorage.cacheTable, maxCutBytes);
    context.metrics.addGauge({
      name: 'tornado_decoded_cuts_memory_bytes',
      help: 'Decoded cuts in memory, which DECODED_CUTS_MEMORY_MB limits',
      readValue: () => this.#liveCache.getMemoryBytes() + this.#archiveCache.getMemoryBytes(),
    });
  }

  /** Makes no query and decodes nothing. */
  getDetailFromMemory(scan: Omit<Scan, 'isLive'>): ScanDetail | undefined {
    const key = getScanKey(scan);
    return (
      this.#liveCache.details.getFromMemory(key) ?? this.#archiveCache.details.getFromMemory(key)
    );
  }

  /** Waits for the whole volume. */
  getDetail(scan: Scan): Promise<ScanDetail> {
    return this.#runQuery(scan, {
      readCached: () => this.#getCache(scan).details.get(getScanKey(scan)),
      readPending: (volume) => volume.waitForDetail(),
    });
  }

  /**
   * Waits only for this cut, or for less of it when `isSufficient` accepts a part. Resolves to null
   * when the volume has no such cut. The result is shared, so callers must not modify it.
   */
  getCut(scan: Scan, cutIndex: number, isSufficient?: CutPredicate): Promise<PackedCut | null> {
    return this.#runQuery(scan, {
      readCached: async () => {
        const cut = await this.#getCache(scan).cuts.get(getCutKey(scan, cutIndex));
        if (cut) return cut;
        const detail = await this.#getCache(scan).details.get(getScanKey(scan));
        return detail && cutIndex >= detail.cuts.length ? null : undefined;
      },
      readPending: async (volume) => (await volume.waitForCut(cutIndex, isSufficient)) ?? null,
    });
  }

  #getCache({ isLive }: Scan): VolumeCache {
    return isLive ? this.#liveCache : this.#archiveCache;
  }

  async #runQuery<Result>(scan: Scan, query: VolumeQuery<Result>): Promise<Result> {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      const pendingVolume = this.#pendingVolumes.get(getScanKey(scan));
      if (pendingVolume) return query.readPending(pendingVolume);

      const cachedResult = await query.readCached();
      if (cachedResult !== undefined) return cachedResult;

      const lock = await this.#tryLockScan(scan);
      if (lock) return this.#runQueryWithLock(scan, query, lock);
      await sleep(POLL_INTERVAL_MS);
    }
    throw new BusyError();
  }

  async #runQueryWithLock<Result>(
    scan: Scan,
    query: VolumeQuery<Result>,
    lock: AdvisoryLock,
  ): Promise<Result> {
    // The previous holder of the lock may have finished since the cache was last read.
    const cachedResult = await query.readCached().catch(() => undefined);
    if (cachedResult !== undefined || this.#pendingVolumes.size >= this.#getPendingLimit(scan)) {
      await lock.release();
      if (cachedResult === undefined) throw new BusyError();
      return cachedResult;
    }

    const volume = new PendingVolume();
    this.#pendingVolumes.set(getScanKey(scan), volume);
    void this.#decodeAndCacheVolume(scan, volume).finally(() => {
      this.#pendingVolumes.delete(getScanKey(scan));
      return lock.release();
    });
    return query.readPending(volume);
  }

  async #tryLockScan(scan: Scan): Promise<AdvisoryLock | null> {
    try {
      return await this.#context.locks.tryAcquire(getScanKey(scan));
    } catch (error) {
      // Without the database, a duplicate download is better than no radar.
      this.#context.logger.warn({ err: error }, 'Decoding a volume without its lock');
      return { release: () => Promise.resolve() };
    }
  }

  #getPendingLimit(scan: Scan): number {
    if (!scan.isLive) return MAX_PENDING_VOLUMES.archive;
    const ageMs = this.#context.clock.getTimeMs() - getScanStartTimeMs(scan.scanId);
    return ageMs > NEWEST_SCAN_MAX_AGE_MS ? MAX_PENDING_VOLUMES.live : MAX_PENDING_VOLUMES.newest;
  }

  /** Never rejects: an error goes to the readers of `volume`. */
  async #decodeAndCacheVolume(scan: Scan, volume: PendingVolume): Promise<void> {
    const decoding = this.#decodeVolume(scan, (sweep) => volume.addSweep(sweep));
    try {
      await Promise.all([
        decoding.then((detail) => volume.finish(detail)),
        this.#cacheVolume(scan, volume),
      ]);
    } catch (error) {
      volume.fail(error);
    }
  }

  /** Stores each cut as it completes, so that other processes need not wait for the whole volume. */
  async #cacheVolume(scan: Scan, volume: PendingVolume): Promise<void> {
    let cut = await volume.waitForCut(0);
    while (cut) {
      await this.#getCache(scan).cuts.set(getCutKey(scan, cut.cutIndex), cut);
      cut = await volume.waitForCut(cut.cutIndex + 1);
    }
    await this.#getCache(scan).details.set(getScanKey(scan), await volume.waitForDetail());
  }
}

function getCutKey(scan: Scan, cutIndex: number): string {
  return `${getScanKey(scan)}/cuts/${cutIndex}`;
}
