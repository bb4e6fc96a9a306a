import { buffer } from 'node:stream/consumers';

import { RAINFALL_PRODUCTS } from '@tornado/formats/level3/rainfall-product';
import type { S3Object } from '@tornado/formats/s3-listing';
import {
  MAX_FLOOD_DATA_AGE_MS,
  type FloodInput,
  type RainDurationHours,
} from '@tornado/model/road-flood';
import { MS_PER_MINUTE } from '@tornado/model/units';
import type { RainCell } from '@tornado/science/flood/rain-cells';
import { LRUCache } from 'lru-cache';

import { ObjectCache } from '../cache/object-cache.ts';
import type { ServerContext } from '../context.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import { InputCache } from './input-cache.ts';
import { FLOOD_TASK_PRIORITY, type Rainfall } from './rainfall-task.ts';

/** Increment when the same file would decode to a different value. */
const CACHE_VERSION = 2;
/** Both products of every WSR-88D. */
const MAX_PRODUCTS_IN_MEMORY = 400;
/** DAA follows each volume, which takes up to 10 minutes. DU3 follows each hour. */
export const RAINFALL_STALE_AGES_MS = { 1: 25 * MS_PER_MINUTE, 3: 90 * MS_PER_MINUTE };

interface RainfallInput {
  durationHours: RainDurationHours;
  input: FloodInput;
  cells: RainCell[];
}

/** Each radar's newest accumulations, from the Level III bucket. */
export class RainfallSource {
  readonly #context: ServerContext;
  readonly #bucket: S3Bucket;
  readonly #decodedFiles: ObjectCache<Rainfall>;
  readonly #newestRainfalls: InputCache<Rainfall | null>;

  constructor(context: ServerContext) {
    const { settings, httpClient, cacheTable, clock, logger } = context;
    this.#context = context;
    this.#bucket = new S3Bucket(httpClient, settings.LEVEL3_BUCKET_URL);
    this.#decodedFiles = new ObjectCache(cacheTable, new LRUCache({ max: MAX_PRODUCTS_IN_MEMORY }));
    this.#newestRainfalls = new InputCache({
      clock,
      logger,
      refreshIntervalMs: MS_PER_MINUTE,
      timeoutMs: settings.ROAD_FLOOD_TIMEOUT_MS,
      maxEntryCount: MAX_PRODUCTS_IN_MEMORY,
    });
  }

  /** Never rejects. */
  async getRainfall(siteId: string, durationHours: RainDurationHours): Promise<RainfallInput> {
    const { value, hasError } = await this.#newestRainfalls.getSnapshot(
      `rainfall/${siteId}/${durationHours}`,
      () => this.#loadNewestRainfall(siteId, durationHours),
    );
    const ageMs = this.#context.clock.getTimeMs() - (value?.endTimeMs ?? -Infinity);
    if (!value?.cells || ageMs > MAX_FLOOD_DATA_AGE_MS) {
      const input: FloodInput = { status: hasError ? 'failed' : 'missing', timeMs: null };
      return { durationHours, input, cells: [] };
    }
    const ageStatus = ageMs > RAINFALL_STALE_AGES_MS[durationHours] ? 'stale' : 'current';
    const input: FloodInput = { status: hasError ? 'failed' : ageStatus, timeMs: value.endTimeMs };
    return { durationHours, input, cells: value.cells };
  }

  async #loadNewestRainfall(siteId: string, durationHours: RainDurationHours) {
    const { clock, locks, workerPool } = this.#context;
    const object = await findRainfallObject(this.#bucket, siteId, durationHours, clock.getTimeMs());
    if (!object) return null;

    const cacheKey = `rainfall/${CACHE_VERSION}/${object.key}/${object.etag}`;
    const decodeFile = async () => {
      const file = await buffer(await this.#bucket.downloadObject(object));
      const input = { file, productCode: RAINFALL_PRODUCTS[durationHours].productCode };
      return workerPool.runTask('decodeRainfall', input, FLOOD_TASK_PRIORITY);
    };
    const loadRainfall = () => this.#decodedFiles.getOrCreate(cacheKey, decodeFile);
    return (
      this.#decodedFiles.getFromMemory(cacheKey) ?? locks.loadExclusively(cacheKey, loadRainfall)
    );
  }
}

/** The newest product of the last three hours. Keys read `TLX_DAA_2026_07_10_05_08_45`. */
export async function findRainfallObject(
  bucket: S3Bucket,
  siteId: string,
  durationHours: RainDurationHours,
  nowMs: number,
): Promise<S3Object | undefined> {
  const formatKey = (timeMs: number) => {
    const time = new Date(timeMs).toISOString().slice(0, 19).replace(/\D/g, '_');
    return `${siteId.slice(1)}_${RAINFALL_PRODUCTS[durationHours].productId}_${time}`;
  };
  const startAfter = formatKey(nowMs - MAX_FLOOD_DATA_AGE_MS);
  const dayPrefixes = [formatKey(nowMs), startAfter].map((key) => key.slice(0, -'HH_MM_SS'.length));
  for (const prefix of new Set(dayPrefixes)) {
    const { objects } = await bucket.listObjects({ prefix, startAfter });
    if (objects.length > 0) return objects.at(-1);
  }
  return undefined;
}
