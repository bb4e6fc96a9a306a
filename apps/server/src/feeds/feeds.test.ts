import { MINDEN_ALERTS, MINDEN_TIMES_MS } from '@tornado/dev/weather/alerts/minden-warning';
import { expect, it } from 'vitest';

import { startWarningBackend } from '../../test/warning-backend.ts';

const START_TIME_MS = MINDEN_TIMES_MS.issue;

function countPolls(backend) {
  return backend.weather.requestUrls.filter((url) => url.startsWith('/nws/alerts/active')).length;
}

it('polls once at start-up, and again only when the interval has passed', async () => {
  const backend = await startWarningBackend(START_TIME_MS);
  await backend.advanceTime(29_999);
  expect(countPolls(backend)).toBe(1);
  await backend.advanceTime(1);
  expect(countPolls(backend)).toBe(2);
});

it('runs a due poll as one job for two processes', async () => {
  const first = await startWarningBackend(START_TIME_MS);
  const second = await startWarningBackend(START_TIME_MS, {
    DATABASE_URL: first.environment.DATABASE_URL,
  });
  const initialPollCount = countPolls(first) + countPolls(second);

  first.setTime(START_TIME_MS + 30_000);
  second.setTime(START_TIME_MS + 30_000);
  await expect
    .poll(() => first.getJson('/warnings'), { timeout: 30_000 })
    .toMatchObject({ lastSuccessTimeMs: START_TIME_MS + 30_000 });
  await Promise.all([first.feeds.pollDueFeeds(), second.feeds.pollDueFeeds()]);

  expect(countPolls(first) + countPolls(second)).toBe(initialPollCount + 1);
});

it('keeps the last value and its time through each kind of failure', async () => {
  const backend = await startWarningBackend(START_TIME_MS);
  backend.weather.addAlerts(MINDEN_ALERTS);

  for (const faultMode of ['fail', 'corrupt', 'truncate']) {
    backend.weather.clearFaults();
    await backend.advanceTime(60_000);
    const goodResponse = await backend.getJson('/warnings');
    expect(goodResponse).toMatchObject({ hasError: false, value: [{ event: 'tornadoWarning' }] });

    backend.weather.addFault(/^\/nws/, faultMode);
    await backend.advanceTime(60_000);
    expect(await backend.getJson('/warnings')).toEqual({ ...goodResponse, hasError: true });
  }
});

it('has no value, rather than an empty one, before a poll has succeeded', async () => {
  const backend = await startWarningBackend(START_TIME_MS, { SERVER_ROLE: 'api' });
  expect(await backend.getJson('/warnings')).toEqual({
    lastSuccessTimeMs: null,
    hasError: false,
    revision: null,
  });
});

it('omits what the client already has', async () => {
  const backend = await startWarningBackend(START_TIME_MS);
  const response = await fetch(`${backend.url}/warnings`);
  const { revision } = await response.json();
  const headers = { 'if-none-match': response.headers.get('etag') };
  expect((await fetch(`${backend.url}/warnings`, { headers })).status).toBe(304);

  await backend.advanceTime(30_000);
  expect(await backend.getJson(`/warnings?revision=${revision}`)).toEqual({
    lastSuccessTimeMs: START_TIME_MS + 30_000,
    hasError: false,
    revision,
  });
});
