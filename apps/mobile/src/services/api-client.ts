import { apiErrorSchema, type ApiErrorBody } from '@tornado/model/api-error';
import { MS_PER_SECOND } from '@tornado/model/units';
import { ofetch, type FetchOptions } from 'ofetch';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30_000;

interface ApiErrorOptions extends ErrorOptions {
  retryAfterMs?: number;
}

/** The server refused the request, or sent a response that breaks the API contract. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly details: ApiErrorBody['details'];
  /** From the Retry-After header; 0 without one. */
  readonly retryAfterMs: number;

  constructor(status: number, body: ApiErrorBody, options?: ApiErrorOptions) {
    super(body.message, options);
    this.status = status;
    this.code = body.code;
    this.details = body.details;
    this.retryAfterMs = options?.retryAfterMs ?? 0;
  }
}

/** No complete response arrived: the connection failed, was cut off or timed out. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

interface RequestOptions extends Pick<FetchOptions, 'query' | 'body'> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Covers the response body as well as the headers. */
  timeoutMs?: number;
  /** Sends no bearer token, so that the request is neither linked to a user nor waits for one. */
  isAnonymous?: boolean;
  onResponseHeaders?: (headers: Headers) => void;
}

interface TokenProvider {
  getAccessToken(): Promise<string | undefined>;
  /** Called after a 401 response. The request is repeated once if a token is returned. */
  refreshAccessToken(): Promise<string | undefined>;
}

/** Requests reject with `ApiError`, `NetworkError`, or the abort error of `options.signal`. */
export interface ApiClient {
  serverUrl: string;
  /** An empty response body is parsed as `undefined`: use `z.void()` for it. */
  requestJson<Value>(
    path: string,
    schema: z.ZodType<Value>,
    options?: RequestOptions,
  ): Promise<Value>;
  requestBytes(path: string, options?: RequestOptions): Promise<Uint8Array<ArrayBuffer>>;
  setTokenProvider(provider: TokenProvider | undefined): void;
}

export interface RawResponse {
  status: number;
  bytes: Uint8Array<ArrayBuffer>;
  retryAfterMs?: number;
}

export function parseJsonBody<Value>(
  { status, bytes, retryAfterMs }: RawResponse,
  schema: z.ZodType<Value>,
): Value {
  try {
    return schema.parse(bytes.length > 0 ? JSON.parse(new TextDecoder().decode(bytes)) : undefined);
  } catch (cause) {
    const message = `Unexpected response body with HTTP status ${status}`;
    throw new ApiError(status, { code: 'invalid-response', message }, { cause, retryAfterMs });
  }
}

export function createApiClient(serverUrl: string): ApiClient {
  let tokenProvider: TokenProvider | undefined;

  async function sendRequest(
    path: string,
    options: RequestOptions,
    accessToken?: string,
  ): Promise<RawResponse> {
    const { method, query, body, headers, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    // ofetch ignores its own timeout when given a signal, and stops it once the headers arrive.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    try {
      const response = await ofetch.raw(path, {
        baseURL: serverUrl,
        method,
        query,
        body,
        headers: accessToken ? { ...headers, authorization: `Bearer ${accessToken}` } : headers,
        signal: controller.signal,
        responseType: 'arrayBuffer',
        ignoreResponseError: true,
        // TanStack Query retries, with backoff.
        retry: false,
      });
      options.onResponseHeaders?.(response.headers);
      return {
        status: response.status,
        bytes: new Uint8Array(response._data ?? new ArrayBuffer(0)),
        retryAfterMs: (Number(response.headers.get('retry-after')) || 0) * MS_PER_SECOND,
      };
    } catch (cause) {
      if (signal?.aborted) throw cause;
      throw new NetworkError('The server is unreachable', { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function sendAuthorizedRequest(path: string, options: RequestOptions = {}) {
    // An absolute URL, such as a map tile's, may name another host and never gets the token.
    const provider = path.startsWith('/') && !options.isAnonymous ? tokenProvider : undefined;
    let response = await sendRequest(path, options, await provider?.getAccessToken());
    if (response.status === 401) {
      const refreshedToken = await provider?.refreshAccessToken();
      if (refreshedToken) response = await sendRequest(path, options, refreshedToken);
    }
    const { status, retryAfterMs } = response;
    if (status < 400) return response;
    throw new ApiError(status, parseJsonBody(response, apiErrorSchema), { retryAfterMs });
  }

  return {
    serverUrl,
    async requestJson(path, schema, options) {
      return parseJsonBody(await sendAuthorizedRequest(path, options), schema);
    },
    async requestBytes(path, options) {
      return (await sendAuthorizedRequest(path, options)).bytes;
    },
    setTokenProvider(provider) {
      tokenProvider = provider;
    },
  };
}
