import { expect, it } from 'vitest';

import { getFeedFreshness } from './feed-freshness';

const GOOD_RESPONSE = { lastSuccessTimeMs: 0, hasError: false, revision: 'a', value: [] };
const EMPTY_RESPONSE = { lastSuccessTimeMs: null, hasError: false, revision: null };

it.each([
  ['fresh', 'ten minutes after the server’s last good poll', { nowMs: 600_000 }],
  ['stale', 'just after ten minutes', { nowMs: 600_001 }],
  ['stale', 'when the server’s poll failed', { response: { ...GOOD_RESPONSE, hasError: true } }],
  ['stale', 'when the app’s request failed', { hasRequestFailed: true }],
  ['loading', 'while a stored response is unconfirmed', { isConfirmed: false }],
  ['loading', 'during the server’s first poll', { response: EMPTY_RESPONSE }],
  ['unavailable', 'when that poll failed', { response: { ...EMPTY_RESPONSE, hasError: true } }],
  ['unavailable', 'offline with nothing stored', { response: undefined, hasRequestFailed: true }],
])('is %s %s', (expectedFreshness, _, changes) => {
  const inputs = { response: GOOD_RESPONSE, isConfirmed: true, hasRequestFailed: false, nowMs: 0 };
  expect(getFeedFreshness({ ...inputs, ...changes })).toBe(expectedFreshness);
});
