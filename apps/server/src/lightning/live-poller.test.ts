import { MS_PER_MINUTE } from '@tornado/model/units';
import { afterEach, expect, test, vi } from 'vitest';

import { createLivePoller } from './live-poller.ts';

const START_TIME_MS = Date.parse('2026-05-12T22:00Z');

function createPoller() {
  vi.useFakeTimers({ now: START_TIME_MS });
  const getFlashes = vi.fn();
  return { getFlashes, poller: createLivePoller({ getFlashes }, { getTimeMs: () => Date.now() }) };
}

afterEach(() => vi.useRealTimers());

test('nothing is scheduled before the first request', () => {
  createPoller();
  expect(vi.getTimerCount()).toBe(0);
});

test('both satellites are fetched a minute after a request', () => {
  const { poller, getFlashes } = createPoller();
  poller.recordRequest();
  vi.advanceTimersByTime(MS_PER_MINUTE);
  expect(getFlashes).toHaveBeenCalledWith({ satelliteNumber: 18, startTimeMs: START_TIME_MS });
  expect(getFlashes).toHaveBeenCalledWith({ satelliteNumber: 19, startTimeMs: START_TIME_MS });
});

test('polling stops after 30 minutes without a request', () => {
  createPoller().poller.recordRequest();
  vi.advanceTimersByTime(30 * MS_PER_MINUTE);
  expect(vi.getTimerCount()).toBe(1);
  vi.advanceTimersByTime(MS_PER_MINUTE);
  expect(vi.getTimerCount()).toBe(0);
});
