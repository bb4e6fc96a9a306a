import { FetchError } from 'ofetch';

import { ApiError } from '../http/api-error.ts';

/** A data provider failed. Clients get a 502; the URL and the cause are only logged. */
export class UpstreamError extends ApiError {
  override name = 'UpstreamError';
  readonly url: string;
  /** The provider's HTTP status, when it answered with an error. */
  readonly upstreamStatus: number | undefined;

  constructor(url: string, cause: unknown) {
    super(
      502,
      { code: 'upstream-unavailable', message: 'The data provider is unavailable' },
      { cause },
    );
    this.url = url;
    this.upstreamStatus = cause instanceof FetchError ? cause.status : undefined;
  }
}
