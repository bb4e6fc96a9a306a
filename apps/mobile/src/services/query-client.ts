import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { ApiError, NetworkError } from './api-client';
import type { Services } from './services';

const MAX_RETRY_COUNT = 2;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient =
    error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
  return isTransient && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

/** Creates a client that stops polling in the background and refetches on return or reconnection. */
export function createQueryClient({ network, foreground }: Services): QueryClient {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener(foreground.subscribe);
  return new QueryClient({
    defaultOptions: {
      // The default mode pauses offline, which would block SQLite reads and never report an error.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always' },
    },
  });
}
