import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { coalesceCalls } from './coalesce-calls.ts';

test('callers that arrive during a call share one later call', async () => {
  let callCount = 0;
  const readCallNumber = coalesceCalls(() => setImmediate(++callCount));
  const firstCall = readCallNumber();
  await Promise.resolve();

  expect(await Promise.all([firstCall, readCallNumber(), readCallNumber()])).toEqual([1, 2, 2]);
});

test('a failed call does not fail the next one', async () => {
  const load = vi.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue('value');
  const readValue = coalesceCalls(load);

  await expect(readValue()).rejects.toThrow('Timeout');
  expect(await readValue()).toBe('value');
});
