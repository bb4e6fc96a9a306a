import { environmentManager, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { ApiError } from './api-client';
import { createQueryClient } from './query-client';

// TanStack Query starts no timer where it finds no window.
environmentManager.setIsServer(() => false);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function observeFailingQuery(status, retryAfterMs = 0) {
  const statusSource = { subscribe: () => () => undefined };
  const client = createQueryClient({ network: statusSource, foreground: statusSource });
  const error = new ApiError(status, { code: 'failure', message: '' }, { retryAfterMs });
  const queryFn = vi.fn().mockRejectedValue(error);
  const observer = new QueryObserver(client, { queryKey: ['value'], queryFn });
  onTestFinished(observer.subscribe(() => undefined));
  return { observer, queryFn };
}

test('a query recovers from a server fault without user action', async () => {
  const { observer, queryFn } = observeFailingQuery(502);
  await vi.advanceTimersByTimeAsync(5000);
  expect(observer.getCurrentResult().isError).toBe(true);

  queryFn.mockResolvedValue('loaded');
  await vi.advanceTimersByTimeAsync(30_000);
  expect(observer.getCurrentResult().data).toBe('loaded');
});

test('a query is not repeated after a 404', async () => {
  const { queryFn } = observeFailingQuery(404);
  await vi.advanceTimersByTimeAsync(120_000);
  expect(queryFn).toHaveBeenCalledOnce();
});

test('a long Retry-After is reported at once', async () => {
  const { observer } = observeFailingQuery(503, 120_000);
  await vi.advanceTimersByTimeAsync(1);
  expect(observer.getCurrentResult().isError).toBe(true);
});

test('a rate-limited query is repeated only after its Retry-After', async () => {
  const { queryFn } = observeFailingQuery(429, 120_000);
  await vi.advanceTimersByTimeAsync(119_000);
  expect(queryFn).toHaveBeenCalledOnce();

  await vi.advanceTimersByTimeAsync(60_000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
