import { buffer } from 'node:stream/consumers';

import { MARKER_PRODUCTS, type MarkerKind } from '@tornado/formats/level3/marker-products';
import type { S3Listing, S3Object } from '@tornado/formats/s3-listing';
import type { Clock } from '@tornado/model/clock';
import { MS_PER_HOUR } from '@tornado/model/units';

import type { S3Bucket } from '../upstream/s3-bucket.ts';
import { decodeMarkerProduct, isSameVolume, VOLUME_TIME_TOLERANCE_MS } from './product-source.ts';
import type { ProductQuery, ProductSource } from './product-source.ts';
import { RequestMemo } from './request-memo.ts';

/** Returns NaN for a key of another form. */
function parseKeyTimeMs(key: string): number {
  const [year, month, day, hour, minute, second] = key.split('_').slice(2);
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
}

function formatHourPrefix(
  { siteId, kind }: Omit<ProductQuery, 'volumeTimeMs'>,
  timeMs: number,
): string {
  const hour = new Date(timeMs).toISOString().slice(0, 13).replace(/[-T]/g, '_');
  return `${siteId.slice(1)}_${MARKER_PRODUCTS[kind].productId}_${hour}_`;
}

/** Unidata's bucket, with keys such as `TLX_NMD_2026_07_10_05_08_45`. It has no TVS after 2022. */
export class Level3Bucket implements ProductSource {
  readonly #bucket: S3Bucket;
  readonly #listings: RequestMemo<S3Listing>;

  constructor(bucket: S3Bucket, clock: Clock) {
    this.#bucket = bucket;
    this.#listings = new RequestMemo(clock);
  }

  async findProduct(query: ProductQuery) {
    const object = await this.#findObject(query);
    if (!object) return null;

    const product = await this.#downloadProduct(object, query.kind);
    return isSameVolume(product.volumeTimeMs, query.volumeTimeMs) ? product : null;
  }

  /** Searches the hour of `nowMs` and the one before it. */
  async findNewestProduct(siteId: string, kind: MarkerKind, nowMs: number) {
    for (const timeMs of [nowMs, nowMs - MS_PER_HOUR]) {
      const prefix = formatHourPrefix({ siteId, kind }, timeMs);
      const object = (await this.#bucket.listObjects({ prefix })).objects.at(-1);
      if (object) return this.#downloadProduct(object, kind);
    }
    return null;
  }

  async #downloadProduct(object: S3Object, kind: MarkerKind) {
    return decodeMarkerProduct(await buffer(await this.#bucket.downloadObject(object)), kind);
  }

  async #findObject(query: ProductQuery): Promise<S3Object | undefined> {
    const prefixes = new Set([
      formatHourPrefix(query, query.volumeTimeMs - VOLUME_TIME_TOLERANCE_MS),
      formatHourPrefix(query, query.volumeTimeMs + VOLUME_TIME_TOLERANCE_MS),
    ]);
    const listings = await Promise.all(
      [...prefixes].map((prefix) =>
        this.#listings.getOrRequest(prefix, () => this.#bucket.listObjects({ prefix })),
      ),
    );
    return listings
      .flatMap(({ objects }) => objects)
      .find(({ key }) => isSameVolume(parseKeyTimeMs(key), query.volumeTimeMs));
  }
}
