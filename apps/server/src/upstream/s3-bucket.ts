import { parseS3Listing } from '@tornado/formats/s3-listing';
import type { S3Listing, S3ListingPage, S3Object } from '@tornado/formats/s3-listing';

import type { HttpClient } from './http-client.ts';
import { UpstreamError } from './upstream-error.ts';

/** A page holds 1000 keys; a day at one radar has fewer than 500. */
const MAX_LISTING_PAGES = 20;

export interface ListOptions {
  prefix: string;
  delimiter?: string;
  /** Lists only the keys that sort after this one. */
  startAfter?: string;
}

type ListingParser = (xml: string, options: ListOptions) => S3ListingPage | Promise<S3ListingPage>;

/** Anonymous read access to a public S3 bucket. Every failure is an UpstreamError. */
export class S3Bucket {
  readonly #httpClient: HttpClient;
  readonly #baseUrl: string;
  readonly #parseListing: ListingParser;

  /** `baseUrl` may include a path. */
  constructor(
    httpClient: HttpClient,
    baseUrl: string,
    parseListing: ListingParser = parseS3Listing,
  ) {
    this.#parseListing = parseListing;
    this.#httpClient = httpClient;
    this.#baseUrl = baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`;
  }

  /** Returns all pages, in key order. */
  async listObjects(options: ListOptions): Promise<S3Listing> {
    const listing: S3Listing = { objects: [], commonPrefixes: [] };
    let continuationToken: string | undefined;
    for (let pageIndex = 0; pageIndex < MAX_LISTING_PAGES; pageIndex++) {
      const page = await this.#listPage(options, continuationToken);
      listing.objects.push(...page.objects);
      listing.commonPrefixes.push(...page.commonPrefixes);
      continuationToken = page.nextContinuationToken;
      if (!continuationToken) return listing;
    }
    const cause = new Error(
      `Listing of prefix=${options.prefix} exceeds ${MAX_LISTING_PAGES} pages`,
    );
    throw new UpstreamError(this.#baseUrl, cause);
  }

  /** Checks the ETag, so that a replaced object or a proxy's error page is never read as `object`. */
  async downloadObject(object: S3Object): Promise<AsyncIterable<Uint8Array>> {
    const url = this.#baseUrl + object.key.split('/').map(encodeURIComponent).join('/');
    const { headers, chunks } = await this.#httpClient.startDownload(url);
    const etag = headers.get('etag');
    if (!etag?.includes(object.etag)) {
      throw new UpstreamError(url, new Error(`Received ETag ${etag}, expected "${object.etag}"`));
    }
    return chunks;
  }

  async #listPage(options: ListOptions, continuationToken?: string): Promise<S3ListingPage> {
    const query = {
      'list-type': 2,
      prefix: options.prefix,
      delimiter: options.delimiter,
      'start-after': options.startAfter,
      'continuation-token': continuationToken,
    };
    const body = await this.#httpClient.getBytes(this.#baseUrl, { query });
    try {
      return await this.#parseListing(body.toString(), options);
    } catch (cause) {
      throw new UpstreamError(this.#baseUrl, cause);
    }
  }
}
