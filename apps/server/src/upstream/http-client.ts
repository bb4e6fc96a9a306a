import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { ofetch, type $Fetch, type FetchOptions } from 'ofetch';

import { UpstreamError } from './upstream-error.ts';

const DEFAULT_MAX_BYTES = 64 * 2 ** 20;
/** Fewer bytes do not restart the idle timeout, so a trickle fails as soon as a stall does. */
const MIN_PROGRESS_BYTES = 64 * 2 ** 10;
const TOTAL_TIMEOUT_MS = 300_000;
/** Without a reason, every request would end by creating an exception and its stack trace. */
const FINISHED_REASON = new Error('Request has finished');

export interface RequestOptions extends Pick<FetchOptions, 'query' | 'headers'> {
  maxBytes?: number;
}

export interface Download {
  headers: Headers;
  chunks: AsyncIterable<Uint8Array>;
}

/** GET requests to data providers, retried once. Every failure is an UpstreamError. */
export class HttpClient {
  readonly #fetch: $Fetch;
  readonly #idleTimeoutMs: number;
  readonly #activeRequests = new Set<AbortController>();

  constructor(options: { userAgent: string; idleTimeoutMs: number }) {
    this.#fetch = ofetch.create({ headers: { 'user-agent': options.userAgent }, retry: 1 });
    this.#idleTimeoutMs = options.idleTimeoutMs;
  }

  async getBytes(url: string, options?: RequestOptions): Promise<Buffer> {
    const { chunks } = await this.startDownload(url, options);
    return buffer(chunks);
  }

  /** Resolves on the response headers. The body downloads at full speed however slowly it is read. */
  async startDownload(url: string, options: RequestOptions = {}): Promise<Download> {
    const { maxBytes = DEFAULT_MAX_BYTES, ...fetchOptions } = options;
    const request = this.#startRequest();

    async function* readChunks(body: ReadableStream<Uint8Array> | null) {
      let receivedBytes = 0;
      let nextProgressBytes = MIN_PROGRESS_BYTES;
      try {
        for await (const chunk of body ?? []) {
          receivedBytes += chunk.length;
          if (receivedBytes >= nextProgressBytes) {
            nextProgressBytes = receivedBytes + MIN_PROGRESS_BYTES;
            request.resetIdleTimeout();
          }
          if (receivedBytes > maxBytes) throw new Error(`Response exceeds maxBytes=${maxBytes}`);
          yield chunk;
        }
      } catch (cause) {
        throw new UpstreamError(url, cause);
      } finally {
        request.finish();
      }
    }

    try {
      const { signal } = request;
      const response = await this.#fetch.raw(url, {
        ...fetchOptions,
        responseType: 'stream',
        signal,
      });
      const chunks = Readable.from(readChunks(response.body), { highWaterMark: maxBytes });
      return { headers: response.headers, chunks };
    } catch (cause) {
      request.finish();
      throw new UpstreamError(url, cause);
    }
  }

  abortRequests(): void {
    for (const controller of this.#activeRequests)
      controller.abort(new Error('Server is stopping'));
  }

  #startRequest() {
    const controller = new AbortController();
    const abortAfter = (timeoutMs: number, message: string) =>
      setTimeout(() => controller.abort(new Error(`${message} ${timeoutMs} ms`)), timeoutMs);
    const idleTimer = abortAfter(this.#idleTimeoutMs, 'Response made no progress for');
    const totalTimer = abortAfter(TOTAL_TIMEOUT_MS, 'Response incomplete after');

    this.#activeRequests.add(controller);
    controller.signal.addEventListener('abort', () => {
      clearTimeout(idleTimer);
      clearTimeout(totalTimer);
      this.#activeRequests.delete(controller);
    });
    return {
      signal: controller.signal,
      resetIdleTimeout: () => idleTimer.refresh(),
      finish: () => controller.abort(FINISHED_REASON),
    };
  }
}
