import type { Level3MarkerProduct } from '@tornado/formats/level3/decode';
import { parseDirectoryIndex, type DirectoryEntry } from '@tornado/formats/level3/directory-index';
import { MAX_PRODUCT_BYTES } from '@tornado/formats/level3/message';
import type { Clock } from '@tornado/model/clock';
import { MS_PER_DAY } from '@tornado/model/units';

import type { HttpClient } from '../upstream/http-client.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';
import { decodeMarkerProduct, isSameVolume, MAX_ISSUE_DELAY_MS } from './product-source.ts';
import type { ProductQuery, ProductSource } from './product-source.ts';
import { RequestMemo } from './request-memo.ts';

const TVS_PATH = 'SL.us008001/DF.of/DC.radar/DS.61tvs';
/** A directory is a ring of about 250 files, which the slowest scan plan fills in under two days. */
const MAX_RETENTION_MS = 2 * MS_PER_DAY;

/** The National Weather Service's file server: the only source of recent TVS products. */
export class NwsFileServer implements ProductSource {
  readonly #httpClient: HttpClient;
  readonly #baseUrl: string;
  readonly #clock: Clock;
  readonly #products: RequestMemo<Level3MarkerProduct | null>;
  readonly #indexes: RequestMemo<DirectoryEntry[]>;

  constructor(httpClient: HttpClient, baseUrl: string, clock: Clock) {
    this.#httpClient = httpClient;
    this.#baseUrl = baseUrl.replace(/\/$/, '');
    this.#clock = clock;
    this.#products = new RequestMemo(clock);
    this.#indexes = new RequestMemo(clock);
  }

  async findProduct({ siteId, kind, volumeTimeMs }: ProductQuery) {
    if (kind !== 'tvs' || this.#clock.getTimeMs() - volumeTimeMs > MAX_RETENTION_MS) return null;

    const newest = await this.findNewestProduct(siteId);
    if (!newest) return null;
    if (isSameVolume(newest.volumeTimeMs, volumeTimeMs)) return newest;
    if (newest.volumeTimeMs < volumeTimeMs) return null;
    return this.#findOlderProduct(this.#getDirectoryUrl(siteId), volumeTimeMs);
  }

  findNewestProduct(siteId: string): Promise<Level3MarkerProduct | null> {
    return this.#fetchProduct(`${this.#getDirectoryUrl(siteId)}sn.last`);
  }

  #getDirectoryUrl(siteId: string): string {
    return `${this.#baseUrl}/${TVS_PATH}/SI.${siteId.toLowerCase()}/`;
  }

  /** File names hold no time, so each file written soon after the volume is read in turn. */
  async #findOlderProduct(directoryUrl: string, volumeTimeMs: number) {
    for (const { fileName, modifiedTimeMs } of await this.#fetchIndex(directoryUrl)) {
      const delayMs = modifiedTimeMs - volumeTimeMs;
      if (delayMs <= 0 || delayMs > MAX_ISSUE_DELAY_MS) continue;
      const product = await this.#fetchProduct(directoryUrl + fileName);
      if (product && isSameVolume(product.volumeTimeMs, volumeTimeMs)) return product;
    }
    return null;
  }

  #fetchIndex(url: string): Promise<DirectoryEntry[]> {
    return this.#indexes.getOrRequest(url, async () => {
      const html = await this.#httpClient.getBytes(url, { maxBytes: MAX_PRODUCT_BYTES });
      return parseDirectoryIndex(html.toString());
    });
  }

  /** Null when the file does not exist, as for a radar that issues no TVS product. */
  #fetchProduct(url: string): Promise<Level3MarkerProduct | null> {
    return this.#products.getOrRequest(url, async () => {
      try {
        const file = await this.#httpClient.getBytes(url, { maxBytes: MAX_PRODUCT_BYTES });
        return decodeMarkerProduct(file, 'tvs');
      } catch (error) {
        if (error instanceof UpstreamError && error.upstreamStatus === 404) return null;
        throw error;
      }
    });
  }
}
