import { expect, test, vi } from 'vitest';

import { InputCache } from './input-cache.ts';

function createCache() {
  const clock = { getTimeMs: vi.fn(() => 0) };
  const options = { refreshIntervalMs: 3_600_000, timeoutMs: 5, maxEntryCount: 1 };
  return { clock, cache: new InputCache({ ...options, clock, logger: { warn() {} } }) };
}

test('a load that times out is a failure, and serves later calls once it ends', async () => {
  const { cache } = createCache();
  const { promise, resolve } = Promise.withResolvers();
  const loadValue = vi.fn(() => promise);

  expect(await cache.getSnapshot('key', loadValue)).toEqual({ value: undefined, hasError: true });
  resolve(42);
  expect(await cache.getSnapshot('key', loadValue)).toEqual({ value: 42, hasError: false });
  expect(loadValue).toHaveBeenCalledOnce();
});

test('a failure is retried after a minute, and not before', async () => {
  const { cache, clock } = createCache();
  await cache.getSnapshot('key', () => Promise.reject(new Error('Unavailable')));

  clock.getTimeMs.mockReturnValue(59_999);
  expect((await cache.getSnapshot('key', async () => 42)).hasError).toBe(true);
  clock.getTimeMs.mockReturnValue(60_000);
  expect((await cache.getSnapshot('key', async () => 42)).hasError).toBe(false);
});
