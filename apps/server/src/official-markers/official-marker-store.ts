import type { Level3MarkerProduct } from '@tornado/formats/level3/decode';
import type { MarkerKind } from '@tornado/formats/level3/marker-products';
import type { OfficialMarkers, OfficialStatus } from '@tornado/model/official-markers';
import { getScanStartTimeMs } from '@tornado/model/radar-api';
import type { StormMotion } from '@tornado/model/storm-motion';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';

import { IDLE_EXPIRY } from '../cache/idle-expiry.ts';
import { ObjectCache } from '../cache/object-cache.ts';
import type { ServerContext } from '../context.ts';
import type { ScanAddress } from '../radar/scan.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import { Level3Bucket } from './level3-bucket.ts';
import { NwsFileServer } from './nws-file-server.ts';
import { MAX_ISSUE_DELAY_MS, type ProductQuery, type ProductSource } from './product-source.ts';
import { RequestMemo } from './request-memo.ts';

/** Increment when the same file would decode to a different value. */
const CACHE_VERSION = 1;
const MAX_PRODUCTS_IN_MEMORY = 1000;

interface Lookup {
  status: OfficialStatus;
  product?: Level3MarkerProduct;
}

type LookupOfKind<Kind extends MarkerKind> = Lookup & { product?: { kind: Kind } };

function describeProduct(product: Level3MarkerProduct): Lookup {
  return { status: product.markers.length > 0 ? 'detected' : 'noneDetected', product };
}

/** The official products of each scan, fetched on first use. A failed source never rejects a call. */
export class OfficialMarkerStore {
  readonly #context: ServerContext;
  readonly #sources: ProductSource[];
  readonly #products: ObjectCache<Level3MarkerProduct>;
  readonly #lookups: RequestMemo<Lookup>;

  constructor(context: ServerContext) {
    const { settings, httpClient, clock, cacheTable } = context;
    this.#context = context;
    this.#sources = [
      new NwsFileServer(httpClient, settings.NWS_FILE_SERVER_URL, clock),
      new Level3Bucket(new S3Bucket(httpClient, settings.LEVEL3_BUCKET_URL), clock),
    ];
    this.#products = new ObjectCache(
      cacheTable,
      new LRUCache({ max: MAX_PRODUCTS_IN_MEMORY, ...IDLE_EXPIRY }),
    );
    this.#lookups = new RequestMemo(clock);
  }

  async getMarkers(scan: ScanAddress): Promise<OfficialMarkers> {
    const [mesocyclones, tvs, tracks] = await Promise.all([
      this.#lookUpProduct(scan, 'mesocyclones'),
      this.#lookUpProduct(scan, 'tvs'),
      this.#lookUpProduct(scan, 'stormTracks'),
    ]);
    return {
      mesocyclones: { status: mesocyclones.status, markers: mesocyclones.product?.markers ?? [] },
      tvs: { status: tvs.status, markers: tvs.product?.markers ?? [] },
      stormTracks: { status: tracks.status, markers: tracks.product?.markers ?? [] },
      meanCellMotion: tracks.product?.meanCellMotion ?? null,
    };
  }

  /** Null when no cell is tracked, and while the storm track product is missing for any reason. */
  async getMeanCellMotion(scan: ScanAddress): Promise<StormMotion | null> {
    const { product } = await this.#lookUpProduct(scan, 'stormTracks');
    return product?.meanCellMotion ?? null;
  }

  #lookUpProduct<Kind extends MarkerKind>({ siteId, scanId }: ScanAddress, kind: Kind) {
    const key = `official-markers/${CACHE_VERSION}/${siteId}/${scanId}/${kind}`;
    const query = { siteId, kind, volumeTimeMs: getScanStartTimeMs(scanId) };
    const lookup = this.#lookups.getOrRequest(key, () =>
      this.#context.locks.loadExclusively(key, () => this.#loadProduct(key, query)),
    );
    // A stalled source must not hold back the other products. Its request goes on, for later calls.
    return pTimeout(lookup as Promise<LookupOfKind<Kind>>, {
      milliseconds: this.#context.settings.OFFICIAL_MARKERS_TIMEOUT_MS,
      fallback: (): LookupOfKind<Kind> => ({ status: 'sourceFailed' }),
    });
  }

  async #loadProduct(key: string, query: ProductQuery): Promise<Lookup> {
    const { clock, logger } = this.#context;
    const cachedProduct = await this.#products.get(key);
    if (cachedProduct) return describeProduct(cachedProduct);

    let hasSourceFailed = false;
    for (const source of this.#sources) {
      try {
        const product = await source.findProduct(query);
        if (!product) continue;
        if (product.problems.length === 0) await this.#products.set(key, product);
        return describeProduct(product);
      } catch (error) {
        logger.warn({ err: error, ...query }, 'Official marker source failed');
        hasSourceFailed = true;
      }
    }
    if (hasSourceFailed) return { status: 'sourceFailed' };
    const isRecent = clock.getTimeMs() - query.volumeTimeMs < MAX_ISSUE_DELAY_MS;
    return { status: isRecent ? 'pending' : 'notAvailable' };
  }
}
