import type { S3Object } from '@tornado/formats/s3-listing';
import type { Flash } from '@tornado/model/lightning';
import { MS_PER_SECOND } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { ObjectCache } from '../cache/object-cache.ts';
import { SingleFlight } from '../cache/single-flight.ts';
import type { ServerContext } from '../context.ts';
import { GlmBucket, type GlmFileAddress } from './glm-bucket.ts';
import { GlmDecoder } from './glm-decoder.ts';

/** About 16 MB. */
const MAX_CACHED_FLASHES = 150_000;
const MAX_CONCURRENT_DOWNLOADS = 8;

function getCacheKey({ satelliteNumber, startTimeMs }: GlmFileAddress): string {
  return `lightning/${satelliteNumber}/${startTimeMs}`;
}

/** Downloads and decodes each GLM file once, for all sites and all processes. */
export class FlashStore {
  readonly #context: ServerContext;
  readonly #bucket: GlmBucket;
  readonly #cache: ObjectCache<Flash[]>;
  readonly #loads = new SingleFlight<Flash[] | undefined>();
  readonly #downloads = new PQueue({ concurrency: MAX_CONCURRENT_DOWNLOADS });
  readonly #stopController = new AbortController();
  readonly #newestFileTimesMsBySatellite = new Map<number, number>();
  readonly #decoder: GlmDecoder;

  constructor(context: ServerContext) {
    this.#context = context;
    this.#bucket = new GlmBucket(context);
    this.#decoder = new GlmDecoder((error) =>
      context.logger.error({ err: error }, 'GLM decoder failed'),
    );
    this.#cache = new ObjectCache(
      context.cacheTable,
      new LRUCache<string, Flash[]>({
        maxSize: MAX_CACHED_FLASHES,
        sizeCalculation: (flashes) => flashes.length + 1,
      }),
    );
    context.metrics.addGauge({
      name: 'tornado_lightning_age_seconds',
      help: 'Age of the newest GLM file that this process has read; files are read only on demand',
      labelName: 'satellite',
      readValues: () =>
        Object.fromEntries(
          [...this.#newestFileTimesMsBySatellite].map(([satelliteNumber, timeMs]) => [
            satelliteNumber,
            (context.clock.getTimeMs() - timeMs) / MS_PER_SECOND,
          ]),
        ),
    });
  }

  close(): Promise<void> {
    this.#stopController.abort();
    return this.#decoder.close();
  }

  async hasFile(address: GlmFileAddress): Promise<boolean> {
    return (await this.#cache.get(getCacheKey(address))) !== undefined;
  }

  /** Undefined when the file is absent or unreadable, which is not cached. Never rejects. */
  getFlashes(address: GlmFileAddress): Promise<Flash[] | undefined> {
    const key = getCacheKey(address);
    return this.#loads.run(key, async () => {
      try {
        const flashes = (await this.#cache.get(key)) ?? (await this.#fetchFlashes(address));
        if (flashes) this.#recordFileTime(address);
        return flashes;
      } catch (error) {
        this.#context.logger.warn({ err: error, ...address }, 'GLM file is unavailable');
        return undefined;
      }
    });
  }

  #recordFileTime({ satelliteNumber, startTimeMs }: GlmFileAddress): void {
    const newestTimeMs = this.#newestFileTimesMsBySatellite.get(satelliteNumber) ?? 0;
    this.#newestFileTimesMsBySatellite.set(satelliteNumber, Math.max(newestTimeMs, startTimeMs));
  }

  async #fetchFlashes(address: GlmFileAddress): Promise<Flash[] | undefined> {
    const object = await this.#bucket.findObject(address);
    if (!object) return undefined;

    const loadFile = () => this.#loadFile(address, object);
    return this.#downloads.add(
      () => this.#context.locks.loadExclusively(getCacheKey(address), loadFile),
      // Newest first, so that a replay never delays live lightning.
      { priority: address.startTimeMs },
    );
  }

  async #loadFile(address: GlmFileAddress, object: S3Object): Promise<Flash[]> {
    this.#stopController.signal.throwIfAborted();
    return await this.#cache.getOrCreate(getCacheKey(address), async () =>
      this.#decoder.decodeFile(await this.#bucket.downloadObject(address, object)),
    );
  }
}
