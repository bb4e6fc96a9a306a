// One fault fails every client at the same moment, so each delay here has a random part.
import { MS_PER_SECOND } from '@tornado/model/units';

import { ApiError, NetworkError } from './api-client';

const FIRST_RETRY_DELAY_MS = MS_PER_SECOND;
/** Spreads 10,000 clients of one server to 2,000 connections a second. */
const FIRST_RECONNECT_WINDOW_MS = 5 * MS_PER_SECOND;
const MAX_BACKOFF_MS = 30 * MS_PER_SECOND;
/** Fixed for a launch, because TanStack Query restarts a timer whenever its interval changes. */
const POLL_JITTER_FRACTION = Math.random() / 3;

/** Whether the same request can succeed later. */
export function isTransientError(error: Error | null): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  return error.status >= 500 || error.status === 429;
}

export function getRetryAfterMs(error: Error | null): number {
  return error instanceof ApiError ? error.retryAfterMs : 0;
}

/** `retryCount` is 0 before the first retry. */
export function getRetryDelayMs(retryCount: number, error: Error): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_BACKOFF_MS);
  const minDelayMs = Math.max(backoffMs / 2, getRetryAfterMs(error));
  return minDelayMs * (1 + Math.random());
}

export function getReconnectDelayMs(retryCount: number): number {
  return Math.random() * Math.min(FIRST_RECONNECT_WINDOW_MS * 2 ** retryCount, MAX_BACKOFF_MS);
}

/** At most `intervalMs`, unless the Retry-After of the last poll's `error` is longer. */
export function getPollIntervalMs(intervalMs: number | false, error: Error | null): number | false {
  if (intervalMs === false) return false;
  return Math.max(
    intervalMs * (1 - POLL_JITTER_FRACTION),
    getRetryAfterMs(error) * (1 + POLL_JITTER_FRACTION),
  );
}
