import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { MS_PER_SECOND } from '@tornado/model/units';

import {
  getPollIntervalMs,
  getRetryAfterMs,
  getRetryDelayMs,
  isTransientError,
} from './retry-policy';
import type { Services } from './services';

const MAX_RETRY_COUNT = 2;
/** A screen shows its loading state between retries, so a longer wait is reported as a failure. */
const MAX_RETRY_AFTER_MS = 5 * MS_PER_SECOND;
const RECOVERY_INTERVAL_MS = 20 * MS_PER_SECOND;

function shouldRetry(failureCount: number, error: Error): boolean {
  return (
    isTransientError(error) &&
    getRetryAfterMs(error) <= MAX_RETRY_AFTER_MS &&
    onlineManager.isOnline() &&
    failureCount < MAX_RETRY_COUNT
  );
}

/** Creates a client that stops polling in the background and refetches on return or reconnection. */
export function createQueryClient({ network, foreground }: Services): QueryClient {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener(foreground.subscribe);
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses offline, which would block SQLite reads and never report an error.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        retryDelay: getRetryDelayMs,
        refetchInterval: ({ state: { error } }) =>
          isTransientError(error) && getPollIntervalMs(RECOVERY_INTERVAL_MS, error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
