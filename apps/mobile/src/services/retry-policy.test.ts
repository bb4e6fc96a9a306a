import { expect, test } from 'vitest';

import { ApiError, NetworkError } from './api-client';
import { getPollIntervalMs, getReconnectDelayMs, getRetryDelayMs } from './retry-policy';

const CLIENT_COUNT = 10_000;

const sampleDelaysMs = (getDelayMs) => Array.from({ length: CLIENT_COUNT }, () => getDelayMs());
const createBusyError = (retryAfterMs) =>
  new ApiError(503, { code: 'busy', message: '' }, { retryAfterMs });

function getPeakCountPerSecond(timesMs) {
  const groups = Map.groupBy(timesMs, (timeMs) => Math.floor(timeMs / 1000));
  return Math.max(...[...groups.values()].map((group) => group.length));
}

test('10,000 dropped sockets reconnect at about 2,000 a second', () => {
  expect(getPeakCountPerSecond(sampleDelaysMs(() => getReconnectDelayMs(0)))).toBeLessThan(2300);
});

test('after a long outage, 10,000 sockets return over 30 seconds', () => {
  const delaysMs = sampleDelaysMs(() => getReconnectDelayMs(2000));
  expect(Math.max(...delaysMs)).toBeLessThan(30_000);
  expect(getPeakCountPerSecond(delaysMs)).toBeLessThan(500);
});

test('no retry precedes Retry-After', () => {
  const error = createBusyError(4000);
  expect(Math.min(...sampleDelaysMs(() => getRetryDelayMs(0, error)))).toBeGreaterThanOrEqual(4000);
});

test('retries after one Retry-After are spread over as long again', () => {
  const error = createBusyError(4000);
  expect(getPeakCountPerSecond(sampleDelaysMs(() => getRetryDelayMs(0, error)))).toBeLessThan(2800);
});

test('each retry waits longer than the last', () => {
  const error = new NetworkError();
  expect(getRetryDelayMs(1, error)).toBeGreaterThan(getRetryDelayMs(0, error));
});

test('jitter never lengthens a poll interval', () => {
  expect(getPollIntervalMs(10_000, null)).toBeLessThanOrEqual(10_000);
});

test('a poll waits for a Retry-After that exceeds its interval', () => {
  expect(getPollIntervalMs(10_000, createBusyError(90_000))).toBeGreaterThanOrEqual(90_000);
});
