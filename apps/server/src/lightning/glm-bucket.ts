import { buffer } from 'node:stream/consumers';

import type { S3Object } from '@tornado/formats/s3-listing';
import { GLM_FILE_DURATION_MS } from '@tornado/model/lightning';
import { MS_PER_DAY } from '@tornado/model/units';
import { LRUCache } from 'lru-cache';

import type { ProviderContext } from '../upstream/provider-context.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import { SATELLITE_PLACEHOLDER } from './settings.ts';

const MAX_CACHED_LISTINGS = 16;

export interface GlmFileAddress {
  satelliteNumber: number;
  startTimeMs: number;
}

/** A key ends with the file's creation time, so only its start can be computed. */
function getKeyPrefixes({ satelliteNumber, startTimeMs }: GlmFileAddress) {
  const [year, , , hour, minute, second] = new Date(startTimeMs).toISOString().split(/\D/);
  const dayIndex = Math.floor((startTimeMs - Date.UTC(Number(year))) / MS_PER_DAY);
  const day = String(dayIndex + 1).padStart(3, '0');
  const hourPrefix = `GLM-L2-LCFA/${year}/${day}/${hour}/`;
  const filePrefix = `${hourPrefix}OR_GLM-L2-LCFA_G${satelliteNumber}_s${year}${day}${hour}${minute}${second}`;
  return { hourPrefix, filePrefix };
}

/** The GLM files in NOAA's public buckets, of which each satellite has one. */
export class GlmBucket {
  readonly #context: ProviderContext;
  readonly #listings = new LRUCache<string, Promise<S3Object[]>>({ max: MAX_CACHED_LISTINGS });

  constructor(context: ProviderContext) {
    this.#context = context;
  }

  /** Lists an hour at most once in each 20-second period, whether or not that succeeds. */
  async findObject(address: GlmFileAddress): Promise<S3Object | undefined> {
    const { hourPrefix, filePrefix } = getKeyPrefixes(address);
    const periodIndex = Math.floor(this.#context.clock.getTimeMs() / GLM_FILE_DURATION_MS);
    const cacheKey = `${address.satelliteNumber}/${hourPrefix}${periodIndex}`;
    const listing =
      this.#listings.get(cacheKey) ??
      this.#getBucket(address)
        .listObjects({ prefix: hourPrefix })
        .then(({ objects }) => objects);
    this.#listings.set(cacheKey, listing);
    return (await listing).find(({ key }) => key.startsWith(filePrefix));
  }

  async downloadObject(address: GlmFileAddress, object: S3Object): Promise<Uint8Array> {
    return buffer(await this.#getBucket(address).downloadObject(object));
  }

  #getBucket({ satelliteNumber }: GlmFileAddress): S3Bucket {
    const { httpClient, settings } = this.#context;
    const url = settings.GOES_BUCKET_URL_TEMPLATE.replace(
      SATELLITE_PLACEHOLDER,
      String(satelliteNumber),
    );
    return new S3Bucket(httpClient, url);
  }
}
